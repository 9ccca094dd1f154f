// The largest remainder method. Amounts are in minor units.
import quickselect from 'quickselect';

import { registrationSortKey } from '../holders/registrationNumber';
import { compareText, type Compare } from '../ordering';
import { quotas } from './proportion';

export type Claim = Readonly<{ registrationNumber: string; shares: number }>;

/** The one split. The amounts are in the order given, and sum to the pool. */
export function splitPool(pool: number, holders: readonly Claim[]): number[] {
  const count = holders.length;
  const shares = new Array<number>(count);
  let outstanding = 0;
  for (let i = 0; i < count; i++) outstanding += shares[i] = holders[i].shares;
  if (!Number.isSafeInteger(pool) || pool < 0 || !Number.isSafeInteger(outstanding) || outstanding < 1) {
    throw new RangeError('A split needs a whole pool and outstanding shares, both within the limit');
  }

  const { floors: amounts, remainders } = quotas(pool, shares, outstanding);
  let leftover = pool;
  for (let i = 0; i < count; i++) leftover -= amounts[i];
  if (leftover === 0) return amounts;

  const numberOf = (holder: number): string => registrationSortKey(holders[holder].registrationNumber);
  const byPriority: Compare<number> = (a, b) =>
    remainders[b] - remainders[a] || shares[b] - shares[a] || compareText(numberOf(a), numberOf(b)) || a - b;
  const queue = new Array<number>(count);
  for (let i = 0; i < count; i++) queue[i] = i;
  // Only who is among the first matters, not their order, so a selection stands in for a sort.
  quickselect(queue, leftover - 1, 0, count - 1, byPriority);
  for (let i = 0; i < leftover; i++) amounts[queue[i]]++;
  return amounts;
}
