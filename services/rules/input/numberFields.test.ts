import * as fc from 'fast-check';

import { ENGLISH, FRENCH, GERMAN } from '@/tests/samples';

import * as rules from '..';

const PHONES = [ENGLISH, GERMAN, FRENCH, { decimal: '.', group: '’' }, { decimal: '٫', group: '٬' }];

test('a displayed figure reads back as itself on every phone', () => {
  const units = fc.oneof(fc.bigInt(1n, 999_999n), fc.bigInt(1n, BigInt(rules.LIMITS.count)));
  const currencies = fc.constantFrom(...rules.CURRENCIES.map(({ code }) => code));
  const property = fc.property(
    units,
    fc.nat(10),
    currencies,
    fc.constantFrom(...PHONES),
    (count, places, code, marks) => {
      const decimal = rules.fromUnits(count, places);
      const pool = rules.formatMoney(rules.fromUnits(count, rules.currencyDecimals(code)), code, marks);
      expect(rules.readQuantity(rules.formatCount(Number(count), marks), marks).value).toBe(Number(count));
      expect(rules.readPool(pool, code, marks).value).toBe(Number(count));
      expect(rules.readDecimal(rules.formatMoney(decimal, code, marks), marks, code).value).toBe(decimal);
      expect(rules.readCapital(rules.typeableAmount(decimal, code, marks), code, marks).value).toBe(decimal);
    },
  );
  fc.assert(property, { seed: 4, numRuns: 1000 });
});

test.each([
  ['Rs.500', 'INR', '500'],
  ['₹ 1,00,000', 'INR', '100000'],
  ['$.50', 'USD', '0.5'],
  ['us$ 5', 'USD', '5'],
  ['１，０００円', 'JPY', '1000'],
  ['￥５００', 'JPY', '500'],
  ['\u200f۱۲۳٫۵', 'IRR', '123.5'],
  ['1\u00a0234.50\n', 'USD', '1234.5'],
  ['5.', 'USD', '5'],
  ['1.125', 'USD', '1.125'],
])('the price %j of %s is %s', (text, currency, value) => {
  expect(rules.readDecimal(text, ENGLISH, currency)).toEqual({ ok: true, value });
});

test.each([
  ['10²', 'USD', '“²” is not part'],
  ['10k', 'MMK', '“k” is not part'],
  ['R.50', 'ZAR', '“r” is not part'],
  ['(5)', 'USD', '“(” is not part'],
  ['−5', 'USD', 'minus sign'],
  ['$', 'USD', 'Enter a number'],
  [',500', 'USD', 'separators'],
  ['1 234,567', 'USD', 'separators'],
  ['1.234,5.6', 'USD', 'separators'],
  ['0.00000000001', 'USD', 'at most 10 decimals'],
  ['1'.repeat(41), 'USD', 'at most 40 characters'],
])('the price %j of %s is refused: %s', (text, currency, cause) => {
  expect(rules.readDecimal(text, ENGLISH, currency).message).toContain(cause);
});

test('an ambiguous figure is refused with both of its readings', () => {
  expect(rules.readDecimal('1.250', FRENCH).message).toBe('1.250 is ambiguous. Type 1250 or 1,2500');
  expect(rules.readCapital('50.000', 'EUR', ENGLISH).message).toBe(
    '50.000 is ambiguous in EUR. Type 50000 or 50.00',
  );
});

test.each([
  [null, null, ENGLISH],
  [',', '', GERMAN],
  [',', ',', GERMAN],
  ['٫', '١', { decimal: '٫', group: ',' }],
  [',', '\u202f', FRENCH],
])('a phone that reports the marks %j and %j uses %j', (decimal, group, marks) => {
  expect(rules.usableMarks(decimal, group)).toEqual(marks);
});
