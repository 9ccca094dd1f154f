import { apportion, splitPool, type Claim } from './split';

/** How one holder's amount comes about. The quota is `wholeUnits` and `remainder` ÷ `outstanding` of a unit. */
export type Derivation = Readonly<{
  shares: number;
  outstanding: number;
  wholeUnits: number;
  remainder: number;
  /** The holder's place in the queue for leftover units, from 1. */
  rank: number;
  holders: number;
  leftover: number;
  /** Present if the leftover units ran out among holders with this remainder. */
  decidedBy?: 'balance' | 'number';
}>;

export function derivationOf(pool: number, holders: readonly Claim[], index: number): Derivation {
  const { floors, remainders, outstanding, leftover, byPriority } = apportion(pool, holders);
  const amounts = splitPool(pool, holders);
  const extraFor = (holder: number): number => amounts[holder] - floors[holder];
  const { shares } = holders[index];

  const rivals = holders.filter(
    (_, other) => remainders[other] === remainders[index] && extraFor(other) !== extraFor(index),
  );
  const tieRule = rivals.some((rival) => rival.shares === shares) ? 'number' : 'balance';
  return {
    shares,
    outstanding,
    wholeUnits: floors[index],
    remainder: remainders[index],
    rank: 1 + holders.filter((_, other) => byPriority(other, index) < 0).length,
    holders: holders.length,
    leftover,
    decidedBy: rivals.length > 0 ? tieRule : undefined,
  };
}
