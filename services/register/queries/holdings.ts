import {
  countThrough,
  largestFirst,
  replayPostings,
  type Position,
  type Shareholder,
} from '@/services/rules';

import type { RegisterState } from '../state';
import { derived } from './derived';
import { newestHoldersFirst, searchHolders } from './directory';

export type Holding = Readonly<{ holder: Shareholder; registrationNumber: string; shares: number }>;

export const balanceOf = (position: Position, id: string): number => position.balances.get(id) ?? 0;

export const hasTransactions = (state: RegisterState, id: string): boolean => state.position.balances.has(id);

// One date is enough: a form and its pickers all ask for the same one.
const lastAsked = derived((_current: Position): { count?: number; position?: Position } => ({}));

/** The position at the close of a date. */
export function positionOn(state: RegisterState, date: string): Position {
  const count = countThrough(state.transactions, date);
  if (count === state.transactions.length) return state.position;
  const last = lastAsked(state.position);
  if (last.position && last.count === count) return last.position;
  const position = replayPostings(state.postings, state.authorized, date);
  if (!position.ok) throw new Error('The start of a valid ledger failed to replay');
  return Object.assign(last, { count, position }).position;
}

const rankings = derived((holders: readonly Shareholder[]) =>
  derived((position: Position) => {
    const held: Holding[] = [];
    const empty: Shareholder[] = [];
    holders.forEach((holder) => {
      const shares = balanceOf(position, holder.id);
      if (shares > 0) held.push({ holder, registrationNumber: holder.registrationNumber, shares });
      else empty.push(holder);
    });
    const holdings = largestFirst(held, ({ shares }) => shares);
    return { holdings, everyone: holdings.map(({ holder }) => holder).concat(empty) };
  }),
);

/** Those who hold shares: the most first, then by name. */
export const capTable = (state: RegisterState, position: Position): readonly Holding[] =>
  rankings(state.shareholders)(position).holdings;

export type HolderSort = 'name' | 'balance' | 'created';
export type HolderFilter = 'all' | 'current' | 'withoutShares' | 'archived';
export type HolderGroups = Record<HolderFilter, readonly Shareholder[]>;

function sorted({ shareholders, position }: RegisterState, sort: HolderSort): readonly Shareholder[] {
  if (sort === 'balance') return rankings(shareholders)(position).everyone;
  return sort === 'created' ? newestHoldersFirst(shareholders) : shareholders;
}

/** The holders who match a search, sorted, under each filter. */
export function groupHolders(state: RegisterState, query: string, sort: HolderSort): HolderGroups {
  const all = searchHolders(sorted(state, sort), query);
  const current: Shareholder[] = [];
  const withoutShares: Shareholder[] = [];
  const archived: Shareholder[] = [];
  all.forEach((holder) => {
    if (holder.archived) archived.push(holder);
    else (balanceOf(state.position, holder.id) > 0 ? current : withoutShares).push(holder);
  });
  return { all, current, withoutShares, archived };
}
