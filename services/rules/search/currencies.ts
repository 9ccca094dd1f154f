import { CURRENCIES, findCurrency, type Currency } from '../money/currencies';
import { finished } from '../work';
import { searching, searchTerms, type SearchTerms } from './matcher';

function currencyTermsOf({ code, name, signs }: Currency): SearchTerms {
  return searchTerms({ codes: [code], names: [name, `${name}s`, ...signs] });
}

/** The currencies that match. Among equals, the current one leads, and then the most used. */
export function searchCurrencies(query: string, current: string): readonly Currency[] {
  const leading = [current, 'USD', 'EUR', 'GBP', 'JPY', 'INR'].flatMap((code) => findCurrency(code) ?? []);
  return finished(searching([...new Set([...leading, ...CURRENCIES])], query, currencyTermsOf));
}
