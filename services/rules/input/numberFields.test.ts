import * as fc from 'fast-check';

import { ENGLISH, FRENCH, GERMAN } from '@/tests/samples';

import * as rules from '..';
import { readParValue } from './numberFields';

const INDIAN = { ...ENGLISH, inLakhs: true };
const PHONES = [ENGLISH, INDIAN, GERMAN, FRENCH, { decimal: '.', group: '’' }, { decimal: '٫', group: '٬' }];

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
  ['£.50', 'GBP', '0.5'],
  ['₹ .50', 'INR', '0.5'],
  ['$100 USD', 'USD', '100'],
  ['100 kr.', 'DKK', '100'],
  ['Rs. 12.50/-', 'INR', '12.5'],
  ['1.125', 'USD', '1.125'],
])('the price %j of %s is %s', (text, currency, value) => {
  expect(rules.readDecimal(text, ENGLISH, currency)).toEqual({ ok: true, value });
});

test.each([
  ['10²', 'USD', '“²” is not part'],
  ['10k', 'MMK', '“k” is not part'],
  ['10K', 'USD', '“K” is not part'],
  ['EUR 5', 'USD', '“EUR” is not part'],
  ['R.50', 'ZAR', 'The dot after “R” is unclear'],
  ['Usd.50', 'USD', 'The dot after “Usd” is unclear'],
  ['₹.5000', 'INR', 'The dot after “₹” is unclear'],
  ['¥．500', 'JPY', 'The dot after “¥” is unclear'],
  ['5000 грн.', 'UAH', 'The dot after “грн” is unclear'],
  ...['\t', '\n', '\r\n', '\u0085', '\u2028'].map((gap) => [`100${gap}200`, 'USD', 'more than one cell']),
  ['$\t100', 'USD', 'more than one cell'],
  ['100   200', 'USD', 'separators'],
  ['100-', 'USD', '“-” is not part'],
  ['12.50,-', 'EUR', 'separators'],
  ['-.50', 'CHF', 'minus sign'],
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
  expect(rules.readDecimal('1.250', FRENCH).message).toBe('1.250 is ambiguous. Type 1250 or 1,25');
  expect(rules.readCapital('50.000', 'EUR', ENGLISH).message).toBe(
    '50.000 is ambiguous in EUR. Type 50000 or 50.00',
  );
});

test('a pool is not offered a reading that is finer than its currency', () => {
  expect(rules.readPool('100.005', 'USD', ENGLISH).message).toBe(
    'USD has at most 2 decimals. If 100.005 means thousands, type 100005',
  );
});

test('any figure that a message suggests is accepted by the same field', () => {
  const piece = fc.constantFrom(...'0 1 5 00 000 005 250 999999999 . . , , $ - ,- /- k'.split(' '), ' ');
  const typed = fc.oneof(
    fc.array(piece, { maxLength: 5 }).map((pieces) => pieces.join('')),
    fc.stringMatching(/^[1-9]\d{0,2}[.,]\d[05]{2}$/),
  );
  const currency = fc.constantFrom('USD', 'JPY', 'KWD', 'CLF', 'INR');
  let suggested = 0;
  const property = fc.property(typed, currency, fc.constantFrom(...PHONES), (text, code, marks) => {
    for (const read of [
      (each) => rules.readQuantity(each, marks),
      (each) => rules.readDecimal(each, marks, code),
      (each) => rules.readCapital(each, code, marks),
      (each) => rules.readPool(each, code, marks),
    ]) {
      const figures = /(?:as in|[Tt]ype|be at most) (.+)$/.exec(read(text).message)?.[1].split(' or ') ?? [];
      expect(figures.filter((figure) => !read(figure).ok)).toEqual([]);
      suggested += figures.length;
    }
  });
  fc.assert(property, { seed: 10, numRuns: 2000 });
  expect(suggested).toBeGreaterThan(2000);
});

test.each([
  ['25.000,-', 25_000],
  ['25.000,-- €', 25_000],
  ['€ 25.000.-', 25_000],
  ['100’000.—', 100_000],
  ['1 000:-', 1000],
  ['1.000:-', 1000],
  ['5,000/-', 5000],
  ['5,000 /=', 5000],
  ['1,00,000.00/-', 100_000],
])('the pool %j is %d on every phone', (text, euros) => {
  for (const marks of PHONES) expect(rules.readPool(text, 'EUR', marks).value).toBe(euros * 100);
});

test.each([
  ['1.200,00', 1200],
  ['1 200.0', 1200],
  ['1 200,00', undefined],
  ['1,200.000', undefined],
  ['1,200.50', undefined],
  ['12.', undefined],
  ['1.200,-', undefined],
  ['0.00', 0],
])('the count %j on an English phone is %j', (text, count) => {
  expect(rules.readCount(text, ENGLISH).value).toBe(count);
});

test.each([
  ['IN', '12,34,56,789.5'],
  ['US', '123,456,789.5'],
  [null, '123,456,789.5'],
])('a phone in %s shows %s', (region, shown) => {
  expect(rules.formatDecimal('123456789.5', rules.usableMarks('.', ',', region))).toBe(shown);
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

test.each([
  ['1.000', '1.000.000.000', 'IDR', ENGLISH, undefined],
  ['1.000', '50000', 'USD', ENGLISH, undefined],
  ['2.500', '1.000.000', 'IDR', ENGLISH, undefined],
  ['5,000', '50000', 'EUR', GERMAN, undefined],
  ['2.500', '1,000,000', 'USD', ENGLISH, '2.5'],
  ['1.000', '1.000.000', 'IDR', GERMAN, '1000'],
  ['1.000', '50000', 'KWD', ENGLISH, '1'],
  ['Re. 1/-', 'Rs. 1,00,000/-', 'INR', ENGLISH, '1'],
])('the par value %j beside the capital %j in %s', (par, capital, currency, marks, value) => {
  expect(readParValue(par, capital, currency, marks)).toEqual(
    value ? { ok: true, value } : { ok: false, message: expect.stringContaining('is ambiguous') },
  );
});
