import {
  balanceOf,
  countThrough,
  inOrder,
  replay,
  type Position,
  type Replay,
  type Shareholder,
} from '@/services/rules';

import type { Holders, RegisterState } from '../state';
import { cachedBy, cachedByPair } from './cached';

/** `nameRank` is the holder's place in name order, which spares a sort from comparing names. */
export type Holding = Readonly<{
  holder: Shareholder;
  registrationNumber: string;
  shares: number;
  nameRank: number;
}>;

/** A stage in the replay of a ledger that is known to be valid. */
export function validPosition(stage: Replay): Position {
  if (!stage.ok) throw new Error('The start of a valid ledger failed to replay');
  return stage;
}

// One date is enough: a form and its pickers all ask for the same one.
const lastAsked = cachedBy((_current: Position): { count?: number; position?: Position } => ({}));

/** The position at the close of a date. */
export function positionOn(state: RegisterState, date: string): Position {
  const count = countThrough(state.transactions, date);
  if (count === state.transactions.length) return state.position;
  const last = lastAsked(state.position);
  if (last.position && last.count === count) return last.position;
  const position = validPosition(replay(state.transactions, state.authorized, date));
  return Object.assign(last, { count, position }).position;
}

/** Every holder with their balance, by name. */
export const holdingsByName = cachedByPair((holders: Holders, position: Position): readonly Holding[] =>
  holders.map((holder, nameRank) => ({
    holder,
    registrationNumber: holder.registrationNumber,
    shares: balanceOf(position, holder.id),
    nameRank,
  })),
);

/** Every holder with their balance: the most shares first, then by name. */
export const holdingsByBalance = cachedByPair((holders: Holders, position: Position) =>
  inOrder(holdingsByName(holders, position), (a, b) => b.shares - a.shares || a.nameRank - b.nameRank),
);

const activeHoldings = cachedBy((holdings: readonly Holding[]): readonly Holding[] =>
  holdings.filter(({ shares }) => shares > 0),
);

/** Those who hold shares: the most first, then by name. */
export const capTable = (state: RegisterState, position: Position): readonly Holding[] =>
  activeHoldings(holdingsByBalance(state.shareholders, position));
