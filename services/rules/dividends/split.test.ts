import * as fc from 'fast-check';

import { slowSplit } from '@/tests/oracle';

import { formatPercentage, splitPool } from '..';

const MOST = Number.MAX_SAFE_INTEGER;
const upTo = (max) => fc.bigInt({ min: 1n, max: BigInt(max) }).map(Number);
const pools = fc.oneof(upTo(50), upTo(1e9), upTo(MOST), fc.constant(MOST));
const holdings = fc.oneof(
  fc.array(upTo(3), { minLength: 1, maxLength: 40 }),
  fc.array(upTo(30), { minLength: 1, maxLength: 200, size: 'max' }),
  fc.array(upTo(1e9), { minLength: 1, maxLength: 40 }),
  fc.array(upTo(Math.floor(MOST / 8)), { minLength: 1, maxLength: 8 }),
  upTo(MOST - 1).map((first) => [first, MOST - first]),
);
const holdersOf = (shares) =>
  shares.map((count, index) => ({ shares: count, registrationNumber: `RN-${index}` }));

test('payouts match the oracle, sum to the pool, and are each the floor or ceiling of their quota', () => {
  const property = fc.property(pools, holdings, (pool, shares) => {
    const amounts = splitPool(pool, holdersOf(shares));
    expect(amounts).toEqual(slowSplit(pool, shares));
    expect(amounts.reduce((sum, amount) => sum + BigInt(amount), 0n)).toBe(BigInt(pool));
    const outstanding = shares.reduce((sum, count) => sum + count);
    amounts.forEach((amountMinor, index) => {
      const excess = BigInt(amountMinor) * BigInt(outstanding) - BigInt(pool) * BigInt(shares[index]);
      expect(-outstanding < excess && excess < outstanding).toBe(true);
    });
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('the order of holders does not matter', () => {
  const shuffled = holdings
    .map(holdersOf)
    .chain((all) => fc.tuple(fc.constant(all), fc.shuffledSubarray(all, { minLength: all.length })));
  const property = fc.property(pools, shuffled, (pool, [holders, others]) => {
    const amounts = splitPool(pool, holders);
    expect(splitPool(pool, others)).toEqual(others.map((holder) => amounts[holders.indexOf(holder)]));
  });
  fc.assert(property, { seed: 2, numRuns: 300 });
});

test('every pool gets its own split, whatever was done with the last', () => {
  const property = fc.property(fc.array(pools, { minLength: 5 }), holdings, (somePools, shares) => {
    const holders = holdersOf(shares);
    for (const pool of [...somePools, 0]) {
      const amounts = splitPool(pool, holders);
      expect(amounts).toEqual(slowSplit(pool, shares));
      amounts.fill(-1);
    }
  });
  fc.assert(property, { seed: 4, numRuns: 150 });
});

test('every remainder that three small holdings can have is ranked as the oracle ranks it', () => {
  const counts = [1, 2, 3, 4, 5, 6, 7];
  for (const shares of counts.flatMap((a) => counts.flatMap((b) => counts.map((c) => [a, b, c])))) {
    const everyPool = Array.from({ length: shares[0] + shares[1] + shares[2] }, (_, pool) => pool);
    expect(everyPool.map((pool) => splitPool(pool, holdersOf(shares)))).toEqual(
      everyPool.map((pool) => slowSplit(pool, shares)),
    );
  }
});

test('thousands of holders, most of them tied, are split as the oracle splits them', () => {
  const shares = Array.from({ length: 3000 }, (_, index) => 1 + (index % 7 === 0));
  expect(splitPool(1_234_567, holdersOf(shares))).toEqual(slowSplit(1_234_567, shares));
});

test('a percentage is within half of its last decimal, and a half rounds up', () => {
  const property = fc.property(holdings, (shares) => {
    const outstanding = shares.reduce((sum, count) => sum + count);
    const millionths = (2_000_000n * BigInt(shares[0]) + BigInt(outstanding)) / (2n * BigInt(outstanding));
    expect(BigInt(formatPercentage(shares[0], outstanding).replace('.', ''))).toBe(millionths);
  });
  fc.assert(property, { seed: 3, numRuns: 500 });
});

test.each([
  [1.5, [1]],
  [100, []],
  [100, [MOST, 1]],
])('a pool of %d over %j is no split', (pool, shares) => {
  expect(() => splitPool(pool, holdersOf(shares))).toThrow(RangeError);
});
