import * as fc from 'fast-check';

import { entitlementsOf, LIMITS } from '..';

test('12 for 10 on 119 shares gives 142', () => {
  expect(entitlementsOf([119], { newShares: 12, perHeld: 10 })).toEqual([142]);
});

test('each entitlement is the exact floor', () => {
  const upTo = (max) => fc.oneof(fc.integer({ min: 1, max: 200 }), fc.bigInt(1n, BigInt(max)).map(Number));
  const balances = fc.array(upTo(Math.floor(LIMITS.count / 8)), { minLength: 1, maxLength: 8 });
  const property = fc.property(
    balances,
    upTo(LIMITS.count),
    upTo(LIMITS.count),
    (held, newShares, perHeld) => {
      const products = held.map((count) => BigInt(count) * BigInt(newShares));
      const inAll = products.reduce((sum, product) => sum + product);
      const result = entitlementsOf(held, { newShares, perHeld });
      if (inAll / BigInt(perHeld) > LIMITS.count) return expect(result).toBeUndefined();
      const left = result.map((shares, index) => products[index] - BigInt(shares) * BigInt(perHeld));
      expect(left.filter((part) => part < 0 || part >= perHeld)).toEqual([]);
    },
  );
  fc.assert(property, { seed: 14, numRuns: 2000 });
});
