import { CURRENCIES, findCurrency, type Currency } from '../money/currencies';
import { finished } from '../work';
import { searching, searchTerms, type SearchTerms } from './matcher';

function currencyTermsOf({ code, name, signs }: Currency): SearchTerms {
  return searchTerms({ codes: [code], names: [name, `${name}s`, ...signs] });
}

/** The currencies that match. Among equals, the current one leads. */
export function searchCurrencies(query: string, current: string): readonly Currency[] {
  const lead = findCurrency(current);
  const others = CURRENCIES.filter((currency) => currency !== lead);
  return finished(searching(lead ? [lead, ...others] : others, query, currencyTermsOf));
}
