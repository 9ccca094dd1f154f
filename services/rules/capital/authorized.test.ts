import { authorizedShares, CURRENCIES, currencyDecimals, searchCurrencies, valueOfShares } from '..';

test.each([
  ['0.3', '0.1', 3],
  ['100000', '0.0001', 1e9],
  ['9007199254740991', '1', Number.MAX_SAFE_INTEGER],
])('%s at par %s authorizes %d shares', (capital, par, shares) => {
  expect(authorizedShares(capital, par)).toEqual({ ok: true, shares });
});

test.each([
  ['1000', '3', 'not-a-multiple'],
  ['1', '2', 'not-a-multiple'],
  ['0', '1', 'capital-not-positive'],
  ['1', '0', 'par-not-positive'],
  ['9007199254740992', '1', 'too-many-shares'],
  ['9', '1', 'below-issued'],
])('with 10 shares issued, %s at par %s is refused as %s', (capital, par, rule) => {
  expect(authorizedShares(capital, par, 10).fault.rule).toBe(rule);
});

test('a nominal value keeps every decimal', () => {
  expect(valueOfShares(3, '0.0001')).toBe('0.0003');
});

test('currencies have ISO 4217’s decimals, and those without minor units are not offered', () => {
  expect(['USD', 'JPY', 'IQD', 'IDR', 'HUF', 'CLF'].map(currencyDecimals)).toEqual([2, 0, 3, 2, 2, 4]);
  expect(CURRENCIES.filter(({ code }) => ['XAU', 'XXX'].includes(code))).toEqual([]);
});

test.each([
  ['', 'CHF'],
  [' all', 'ALL'],
  ['colon costa', 'CRC'],
  ['€', 'EUR'],
])('searching currencies for %j leads with %s', (query, code) => {
  expect(searchCurrencies(query, 'CHF')[0].code).toBe(code);
});
