import quickselect from 'quickselect';

import { quotas } from './proportion';
import { registrationSortKey } from './registrationNumber';

type Claim = Readonly<{ registrationNumber: string; shares: number }>;

/** Splits a pool by largest remainder. The amounts are in minor units, in the order given, and sum to the pool. */
export function splitPool(poolMinor: number, holders: readonly Claim[]): number[] {
  const count = holders.length;
  const shares = new Array<number>(count);
  let outstanding = 0;
  for (let i = 0; i < count; i++) outstanding += shares[i] = holders[i].shares;
  if (
    !Number.isSafeInteger(poolMinor) ||
    poolMinor < 0 ||
    !Number.isSafeInteger(outstanding) ||
    outstanding < 1
  ) {
    throw new RangeError('A split needs a whole pool and outstanding shares, both within the limit');
  }

  const { floors: amounts, remainders } = quotas(poolMinor, shares, outstanding);
  const queue = new Array<number>(count);
  let leftover = poolMinor;
  for (let i = 0; i < count; i++) {
    leftover -= amounts[i];
    queue[i] = i;
  }
  if (leftover === 0) return amounts;

  const sortKeys = new Array<string | undefined>(count);
  // Only who is among the first matters, not their order, so a selection stands in for a sort.
  quickselect(queue, leftover - 1, 0, count - 1, (a, b) => {
    const lead = remainders[b] - remainders[a] || shares[b] - shares[a];
    if (lead !== 0) return lead;
    const first = (sortKeys[a] ??= registrationSortKey(holders[a].registrationNumber));
    const second = (sortKeys[b] ??= registrationSortKey(holders[b].registrationNumber));
    return first < second ? -1 : first === second ? a - b : 1;
  });
  for (let i = 0; i < leftover; i++) amounts[queue[i]]++;
  return amounts;
}

export function gotLeftoverUnit(
  line: Readonly<{ shares: number; amountMinor: number }>,
  poolMinor: number,
  outstanding: number,
): boolean {
  return line.amountMinor > quotas(poolMinor, [line.shares], outstanding).floors[0];
}
