// Who can be archived or deleted. The commands and the screens both ask here.
import { balanceOf, partiesOf, type Shareholder } from '@/services/rules';

import type { Refusal } from '../refusal';
import { allSetAside } from '../salvage/gaps';
import { isWhole, type FirstFigures } from '../state';

export function obstacleToArchiving({ position }: FirstFigures, holder: Shareholder): Refusal | undefined {
  const shares = balanceOf(position, holder.id);
  return shares > 0 ? { rule: 'holds-shares', holder, shares } : undefined;
}

export const hasTransactions = ({ position }: FirstFigures, id: string): boolean => position.balances.has(id);

export function obstacleToDeleting(state: FirstFigures, holder: Shareholder): Refusal | undefined {
  const isNamedAside =
    isWhole(state) && allSetAside(state).some(({ entry }) => partiesOf(entry).includes(holder.id));
  return hasTransactions(state, holder.id) || isNamedAside ? { rule: 'has-transactions', holder } : undefined;
}
