import * as fc from 'fast-check';

import { ENGLISH, GERMAN } from '@/tests/samples';

import { amountPerShare, amountsAtRate, readRate } from '..';
import { fromUnits } from '../money/decimal';

test.each([
  ['0.07', [100], 'USD', ENGLISH, 700],
  ['0,125', [333], 'EUR', GERMAN, 4162],
  ['0,375', [3], 'KWD', GERMAN, 1125],
  ['2.5', [3, 3], 'JPY', ENGLISH, 14],
  ['0.045', [25, 25], 'USD', ENGLISH, 224],
  ['0.01', [Number.MAX_SAFE_INTEGER], 'USD', ENGLISH, Number.MAX_SAFE_INTEGER],
])(
  'a rate of %s on holdings of %j in %s makes the sum of its lines',
  (text, holdings, currency, marks, pool) => {
    expect(readRate(text, holdings, currency, marks).value.poolMinor).toBe(pool);
  },
);

test.each([
  ['0', [5], 'no one gets as much as USD 0.01'],
  ['0.009', [1, 1, 1], 'no one gets as much as USD 0.01'],
  ['0.02', [Number.MAX_SAFE_INTEGER], 'The pool can be at most'],
  ['0.02', [2 ** 51, 2 ** 51], 'The pool can be at most'],
  ['9'.repeat(40), [5], 'The pool can be at most'],
])('a rate of %s on holdings of %j is refused: %s', (text, holdings, cause) => {
  expect(readRate(text, holdings, 'USD', ENGLISH).message).toContain(cause);
});

test.each([
  [10_000, 1000, '0.1', true],
  [1000, 6, '1.666667', false],
  [1, 3_000_000, '0.000000003333', false],
])('%d cents over %d shares is %s a share', (pool, outstanding, amount, isExact) => {
  expect(amountPerShare(pool, outstanding, 2)).toEqual({ amount, isExact });
});

test('at a rate, each line is less than a minor unit below rate × shares, whatever the others hold', () => {
  const units = fc.oneof(fc.bigInt(1n, 9999n), fc.bigInt(1n, 10n ** 18n));
  const held = fc.oneof(fc.integer({ min: 1, max: 9 }), fc.integer({ min: 1, max: 1e10 }));
  const property = fc.property(
    units,
    fc.nat(10),
    fc.array(held, { minLength: 1 }),
    fc.constantFrom(0, 2, 3),
    (rate, places, shares, decimals) => {
      const lines = amountsAtRate(fromUnits(rate, places), decimals, shares);
      fc.pre(lines.every(Number.isSafeInteger));
      const per = 10n ** BigInt(places);
      shares.forEach((count, index) => {
        const short = BigInt(count) * rate * 10n ** BigInt(decimals) - BigInt(lines[index]) * per;
        expect(short >= 0n && short < per).toBe(true);
      });
    },
  );
  fc.assert(property, { seed: 20, numRuns: 500 });
});
