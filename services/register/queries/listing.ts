// The orders and filters of the list of shareholders.
import { compareText, type Position, type SearchTerms } from '@/services/rules';

import type { Holders, RegisterState } from '../state';
import { cachedByPair } from './cached';
import { holderTermsOf } from './directory';
import { holdingsByBalance, holdingsByName, type Holding } from './holdings';

type Standing = 'current' | 'withoutShares' | 'archived';

export type HolderSort = 'name' | 'balance' | 'created';
export type HolderFilter = 'all' | Standing;

const ORDERS: Record<HolderSort, (holders: Holders, position: Position) => readonly Holding[]> = {
  name: holdingsByName,
  balance: holdingsByBalance,
  created: cachedByPair((holders: Holders, position: Position) =>
    holdingsByName(holders, position)
      .slice()
      .sort((a, b) => compareText(b.holder.createdAt, a.holder.createdAt) || a.nameRank - b.nameRank),
  ),
};

export const sortedHoldings = (
  { shareholders, position }: RegisterState,
  sort: HolderSort,
): readonly Holding[] => ORDERS[sort](shareholders, position);

export const holdingTermsOf = ({ holder }: Holding): SearchTerms => holderTermsOf(holder);

const standingOf = ({ holder, shares }: Holding): Standing =>
  holder.archived ? 'archived' : shares > 0 ? 'current' : 'withoutShares';

/** The holdings under each filter, in the order given. */
export function groupByStanding(holdings: readonly Holding[]): Record<HolderFilter, readonly Holding[]> {
  const groups: Record<Standing, Holding[]> = { current: [], withoutShares: [], archived: [] };
  holdings.forEach((holding) => groups[standingOf(holding)].push(holding));
  return { all: holdings, ...groups };
}
