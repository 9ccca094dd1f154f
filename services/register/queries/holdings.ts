import {
  countWhile,
  countThrough,
  largestFirst,
  replayPostings,
  type Position,
  type Shareholder,
} from '@/services/rules';

import type { RegisterState } from '../state';
import { cachedBy, cachedByPair } from './cached';
import type { Holders } from './directory';

export type Holding = Readonly<{ holder: Shareholder; registrationNumber: string; shares: number }>;

export const balanceOf = (position: Position, id: string): number => position.balances.get(id) ?? 0;

export const hasTransactions = (state: RegisterState, id: string): boolean => state.position.balances.has(id);

// One date is enough: a form and its pickers all ask for the same one.
const lastAsked = cachedBy((_current: Position): { count?: number; position?: Position } => ({}));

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

/** Each holder's balance, by the holder's index. */
export const sharesByIndex = cachedByPair((holders: Holders, position: Position) =>
  holders.map(({ id }) => balanceOf(position, id)),
);

/** The holders' indexes: the most shares first, then by name. */
export const balanceOrder = cachedByPair((holders: Holders, position: Position) =>
  largestFirst(sharesByIndex(holders, position)),
);

/** Those who hold shares: the most first, then by name. A screen asks only for the rows in view. */
export type CapTable = Readonly<{ count: number; holdingAt(rank: number): Holding }>;

const capTableOf = cachedByPair((holders: Holders, position: Position): CapTable => {
  const shares = sharesByIndex(holders, position);
  const order = balanceOrder(holders, position);
  return {
    count: countWhile(order, (index) => shares[index] > 0),
    holdingAt(rank) {
      const holder = holders[order[rank]];
      return { holder, registrationNumber: holder.registrationNumber, shares: shares[order[rank]] };
    },
  };
});

export const capTable = (state: RegisterState, position: Position): CapTable =>
  capTableOf(state.shareholders, position);
