// Who can be archived or deleted. The commands and the screens both ask here.
import { balanceOf, type Shareholder } from '@/services/rules';

import type { Refusal } from '../refusal';
import type { FirstFigures } from '../state';

export function obstacleToArchiving({ position }: FirstFigures, holder: Shareholder): Refusal | undefined {
  const shares = balanceOf(position, holder.id);
  return shares > 0 ? { rule: 'holds-shares', holder, shares } : undefined;
}

export const hasTransactions = ({ position }: FirstFigures, id: string): boolean => position.balances.has(id);

export const obstacleToDeleting = (state: FirstFigures, holder: Shareholder): Refusal | undefined =>
  hasTransactions(state, holder.id) ? { rule: 'has-transactions', holder } : undefined;
