import {
  balanceOf,
  countThrough,
  inOrder,
  replay,
  type Compare,
  type Position,
  type Replay,
  type Shareholder,
} from '@/services/rules';

import type { Holders, RegisterState } from '../base/state';

export type Holding = Readonly<{ holder: Shareholder; registrationNumber: string; shares: number }>;

/** A stage in the replay of a ledger that is known to be valid. */
export function validPosition(stage: Replay): Position {
  if (!stage.ok) throw new Error('The start of a valid ledger failed to replay');
  return stage;
}

/** The position at the close of a date. */
export function positionOn({ transactions, authorized, position }: RegisterState, date: string): Position {
  const isAfterAll = countThrough(transactions, date) === transactions.length;
  return isAfterAll ? position : validPosition(replay(transactions, authorized, date));
}

/** Every holder with their balance, by name. */
export const holdingsByName = (holders: Holders, position: Position): Holding[] =>
  holders.map((holder) => ({
    holder,
    registrationNumber: holder.registrationNumber,
    shares: balanceOf(position, holder.id),
  }));

export const byBalance: Compare<Holding> = (a, b) => b.shares - a.shares;

/** Those who hold shares: the most first, then by name. */
export function capTable({ shareholders }: RegisterState, position: Position): readonly Holding[] {
  const active = holdingsByName(shareholders, position).filter(({ shares }) => shares > 0);
  return inOrder(active, byBalance);
}

export const hasTransactions = ({ position }: RegisterState, id: string): boolean =>
  position.balances.has(id);
