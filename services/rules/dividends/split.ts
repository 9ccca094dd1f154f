// The largest remainder method. Amounts are in minor units.
import quickselect from 'quickselect';

import { registrationSortKey } from '../holders/registrationNumber';
import { compareText, type Compare } from '../ordering';
import { quotas, type Quotas } from './proportion';

export type Claim = Readonly<{ registrationNumber: string; shares: number }>;

/** Holders are known by their index among the claims. */
export type Apportionment = Quotas & { outstanding: number; leftover: number; byPriority: Compare<number> };

/** Each holder's quota rounded down, the units that leaves over, and the order in which they are handed out. */
export function apportion(pool: number, holders: readonly Claim[]): Apportionment {
  const count = holders.length;
  const shares = new Array<number>(count);
  let outstanding = 0;
  for (let i = 0; i < count; i++) outstanding += shares[i] = holders[i].shares;
  if (!Number.isSafeInteger(pool) || pool < 0 || !Number.isSafeInteger(outstanding) || outstanding < 1) {
    throw new RangeError('A split needs a whole pool and outstanding shares, both within the limit');
  }

  const { floors, remainders } = quotas(pool, shares, outstanding);
  let leftover = pool;
  for (let i = 0; i < count; i++) leftover -= floors[i];

  const numberOf = (holder: number): string => registrationSortKey(holders[holder].registrationNumber);
  const byPriority: Compare<number> = (a, b) =>
    remainders[b] - remainders[a] || shares[b] - shares[a] || compareText(numberOf(a), numberOf(b)) || a - b;

  return { floors, remainders, outstanding, leftover, byPriority };
}

/** The one split. The amounts are in the order given, and sum to the pool. */
export function splitPool(pool: number, holders: readonly Claim[]): number[] {
  const { floors: amounts, leftover, byPriority } = apportion(pool, holders);
  if (leftover === 0) return amounts;

  const queue = new Array<number>(amounts.length);
  for (let i = 0, count = queue.length; i < count; i++) queue[i] = i;
  // Only who is among the first matters, not their order, so a selection stands in for a sort.
  quickselect(queue, leftover - 1, 0, queue.length - 1, byPriority);
  for (let i = 0; i < leftover; i++) amounts[queue[i]]++;
  return amounts;
}
