// The orders and filters of the list of shareholders.
import { compareText, inOrder, registrationSortKey, type Compare, type SearchTerms } from '@/services/rules';

import type { RegisterState } from '../base/state';
import { listedHolders } from './directory';
import { byBalance, holdingsByName, type Holding } from './holdings';
import { holderTermsOf } from './search';

export type HolderSort = 'name' | 'number' | 'balance' | 'created';
export type HolderFilter = 'all' | 'current' | 'withoutShares' | 'archived';

const ORDERS: Record<HolderSort, Compare<Holding>> = {
  name: () => 0,
  number: (a, b) =>
    compareText(registrationSortKey(a.registrationNumber), registrationSortKey(b.registrationNumber)),
  balance: byBalance,
  created: (a, b) => compareText(b.holder.createdAt, a.holder.createdAt),
};

export const sortedHoldings = (state: RegisterState, sort: HolderSort): readonly Holding[] =>
  inOrder(holdingsByName(listedHolders(state.shareholders), state.position), ORDERS[sort]);

export const holdingTermsOf = ({ holder }: Holding): SearchTerms => holderTermsOf(holder);

export function isUnder(filter: HolderFilter, { holder, shares }: Holding): boolean {
  return (
    filter === 'all' || filter === (holder.archived ? 'archived' : shares > 0 ? 'current' : 'withoutShares')
  );
}
