// The orders and filters of the list of shareholders.
import { compareText, inOrder, registrationSortKey, type Compare, type SearchTerms } from '@/services/rules';

import type { RegisterState } from '../base/state';
import { listedHolders } from './directory';
import { byBalance, holdingsByName, type Holding } from './holdings';
import { holderTermsOf } from './search';

type Standing = 'current' | 'withoutShares' | 'archived';

export type HolderSort = 'name' | 'number' | 'balance' | 'created';
export type HolderFilter = 'all' | Standing;

const ORDERS: Record<HolderSort, Compare<Holding>> = {
  name: () => 0,
  number: (a, b) =>
    compareText(registrationSortKey(a.registrationNumber), registrationSortKey(b.registrationNumber)),
  balance: byBalance,
  created: (a, b) => compareText(b.holder.createdAt, a.holder.createdAt) || a.nameRank - b.nameRank,
};

export const sortedHoldings = (state: RegisterState, sort: HolderSort): readonly Holding[] =>
  inOrder(holdingsByName(listedHolders(state.shareholders), state.position), ORDERS[sort]);

export const holdingTermsOf = ({ holder }: Holding): SearchTerms => holderTermsOf(holder);

const standingOf = ({ holder, shares }: Holding): Standing =>
  holder.archived ? 'archived' : shares > 0 ? 'current' : 'withoutShares';

/** The holdings under each filter, in the order given. */
export function groupByStanding(holdings: readonly Holding[]): Record<HolderFilter, readonly Holding[]> {
  const groups: Record<Standing, Holding[]> = { current: [], withoutShares: [], archived: [] };
  holdings.forEach((holding) => groups[standingOf(holding)].push(holding));
  return { all: holdings, ...groups };
}
