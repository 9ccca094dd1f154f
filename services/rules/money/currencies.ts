import { COMMON_NAMES } from './commonNames';
import { CURRENCY_TABLE } from './currencyTable';
import { accept, reject, type Reading } from '../input/reading';
import { searching, searchTerms, type SearchTerms } from '../input/search';
import { finished } from '../work';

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

function termsOf({ code, name, signs }: Currency): SearchTerms {
  return searchTerms({
    codes: [code],
    names: [name, `${name}s`, ...(COMMON_NAMES[code] ?? [])],
    others: signs,
  });
}

/** The currencies that match. Among equals, the current one leads. */
export function searchCurrencies(query: string, current: string): readonly Currency[] {
  const lead = findCurrency(current);
  const others = CURRENCIES.filter((currency) => currency !== lead);
  return finished(searching(lead ? [lead, ...others] : others, query, termsOf));
}
