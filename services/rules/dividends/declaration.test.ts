import * as fc from 'fast-check';

import { ENGLISH, GERMAN } from '@/tests/samples';

import { amountPerShare, readRate } from '..';
import { currencyDecimals } from '../money/currencies';
import { fromUnits } from '../money/decimal';
import { rateInMinorUnits } from './declaration';
import { splitPool } from './split';

test.each([
  ['0.07', 100, 'USD', ENGLISH, { poolMinor: 700, unrounded: undefined }],
  ['0,125', 333, 'EUR', GERMAN, { poolMinor: 4162, unrounded: '41.625' }],
  ['0,375', 3, 'KWD', GERMAN, { poolMinor: 1125, unrounded: undefined }],
  ['2.5', 3, 'JPY', ENGLISH, { poolMinor: 7, unrounded: '7.5' }],
  ['0.01', Number.MAX_SAFE_INTEGER, 'USD', ENGLISH, { poolMinor: Number.MAX_SAFE_INTEGER }],
])('a rate of %s on %d shares in %s makes its pool exactly', (text, outstanding, currency, marks, pool) => {
  expect(readRate(text, outstanding, currency, marks).value).toMatchObject(pool);
});

test.each([
  ['0', 5, 'less than USD 0.01'],
  ['0.02', Number.MAX_SAFE_INTEGER, 'The pool can be at most'],
])('a rate of %s on %d shares is refused: %s', (text, outstanding, cause) => {
  expect(readRate(text, outstanding, 'USD', ENGLISH).message).toContain(cause);
});

test.each([
  [10_000, 1000, '0.1', true],
  [1000, 6, '1.666667', false],
  [1, 3_000_000, '0.000000003333', false],
])('%d cents over %d shares is %s a share', (pool, outstanding, amount, isExact) => {
  expect(amountPerShare(pool, outstanding, 2)).toEqual({ amount, isExact });
});

function linesAt(rate, shares, currency = 'USD') {
  const pool = readRate(
    rate,
    shares.reduce((a, b) => a + b),
    currency,
    ENGLISH,
  );
  const claims = shares.map((held, index) => ({ shares: held, registrationNumber: `${index}` }));
  return (
    pool.ok && splitPool(pool.value.poolMinor, claims, rateInMinorUnits(rate, currencyDecimals(currency)))
  );
}

test('an exact entitlement at a rate is paid exactly', () => {
  expect(linesAt('0.0375', [1000, 1])).toEqual([3750, 3]);
});

test('at a rate, the lines sum to the pool, and each is within a minor unit of rate × shares', () => {
  const rate = fc.tuple(
    fc.oneof(fc.bigInt(1n, 9999n), fc.bigInt(1n, 10n ** 18n)),
    fc.integer({ min: 0, max: 10 }),
  );
  const held = fc.oneof(
    fc.integer({ min: 1, max: 9 }),
    fc.constantFrom(200, 1000, 1e10),
    fc.integer({ min: 1, max: 1e9 }),
  );
  const property = fc.property(
    rate,
    fc.array(held, { minLength: 1 }),
    fc.constantFrom('USD', 'JPY', 'KWD'),
    ([units, places], shares, currency) => {
      const lines = linesAt(fromUnits(units, places), shares, currency);
      fc.pre(lines !== false);
      const per = 10n ** BigInt(places);
      const exact = shares.map((count) => BigInt(count) * units * 10n ** BigInt(currencyDecimals(currency)));
      expect(BigInt(lines.reduce((a, b) => a + b))).toBe(exact.reduce((a, b) => a + b) / per);
      exact.forEach((quota, index) =>
        expect(quota % per ? [0n, 1n] : [0n]).toContain(BigInt(lines[index]) - quota / per),
      );
    },
  );
  fc.assert(property, { seed: 20, numRuns: 1000 });
});
