import { CURRENCY_TABLE } from './currencyTable';
import { accept, reject, type Reading } from '../input/reading';
import { searchable, searchFor } from '../input/text';

export type Currency = Readonly<{ code: string; name: string; decimals: number; signs: readonly string[] }>;

export const CURRENCIES: readonly Currency[] = Object.entries(CURRENCY_TABLE).map(
  ([code, [decimals, name, ...signs]]) => ({ code, name, decimals, signs }),
);

const byCode = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export const findCurrency = (code: string): Currency | undefined => byCode.get(code);

export function currencyDecimals(code: string): number {
  const currency = findCurrency(code);
  if (!currency) throw new RangeError(`${code} is not an ISO 4217 currency with a minor unit`);
  return currency.decimals;
}

export const readCurrency = (code: string): Reading<string> =>
  findCurrency(code) ? accept(code) : reject('Choose a currency');

/** The currencies that match, led by the one whose code was typed or, before any typing, the current one. */
export function searchCurrencies(query: string, current: string): Currency[] {
  const matches = searchFor(query);
  const lead = findCurrency(searchable(query).toUpperCase() || current);
  const others = CURRENCIES.filter(
    (currency) =>
      currency !== lead && matches(searchable([currency.code, currency.name, ...currency.signs].join(' '))),
  );
  return lead ? [lead, ...others] : others;
}
