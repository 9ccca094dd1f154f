import { authorizedBy, formatMoney, type CapitalTerms, type Marks } from '@/services/rules';

import { countOf } from '../base/wording';

/** "USD 10,000.00 in 10,000 shares of USD 1.00". */
export function describeCapital(terms: CapitalTerms, marks: Marks, joint = ' in '): string {
  const money = (amount: string): string => formatMoney(amount, terms.currency, marks);
  return `${money(terms.authorizedCapital)}${joint}${countOf(authorizedBy(terms)!, 'share', marks)} of ${money(terms.parValue)}`;
}

export const EARLIEST_CAPITAL = 'The capital is the earliest on record. Nothing earlier is recorded.';
