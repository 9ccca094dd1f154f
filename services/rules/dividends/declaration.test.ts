import { ENGLISH, GERMAN } from '@/tests/samples';

import { amountPerShare, readRate } from '..';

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
