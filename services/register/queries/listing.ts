// The lists of holders that a search narrows.
import { largestFirst, type Position, type Shareholder, type ShareTransaction } from '@/services/rules';

import type { RegisterState } from '../state';
import { cachedBy, cachedByPair } from './cached';
import { searchByIndex, type Holders } from './directory';
import { isSelectable } from './entries';
import { balanceOrder, sharesByIndex } from './holdings';

type Standing = 'current' | 'withoutShares' | 'archived';

export type HolderSort = 'name' | 'balance' | 'created';
export type HolderFilter = 'all' | Standing;
export type HolderGroups = Record<HolderFilter, Holders>;

const ORDERS: Record<HolderSort, (holders: Holders, position: Position) => readonly number[]> = {
  name: cachedBy((holders: Holders) => holders.map((_, index) => index)),
  balance: balanceOrder,
  created: cachedBy((holders: Holders) =>
    largestFirst(holders.map(({ createdAt }) => Date.parse(createdAt))),
  ),
};

const standingsByIndex = cachedByPair((holders: Holders, position: Position) => {
  const shares = sharesByIndex(holders, position);
  return holders.map(({ archived }, index): Standing =>
    archived ? 'archived' : shares[index] > 0 ? 'current' : 'withoutShares',
  );
});

/** The holders who match a search, sorted, under each filter. */
export function groupHolders(
  { shareholders, position }: RegisterState,
  query: string,
  sort: HolderSort,
): HolderGroups {
  const standings = standingsByIndex(shareholders, position);
  const groups: Record<HolderFilter, Shareholder[]> = {
    all: [],
    current: [],
    withoutShares: [],
    archived: [],
  };
  const found = ORDERS[sort](shareholders, position).filter(searchByIndex(shareholders, query));
  found.forEach((index) => {
    groups.all.push(shareholders[index]);
    groups[standings[index]].push(shareholders[index]);
  });
  return groups;
}

/** Those who match a search and can be a party of a new entry, or of the one being edited. */
export function selectableHolders(holders: Holders, query: string, edited?: ShareTransaction): Holders {
  const matches = searchByIndex(holders, query);
  return holders.filter((holder, index) => matches(index) && isSelectable(holder, edited));
}
