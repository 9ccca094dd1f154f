import {
  authorizedBy,
  formatDate,
  formatMoney,
  periodsOf,
  type CapitalHistory,
  type CapitalTerms,
  type Marks,
} from '@/services/rules';

import { countOf } from '../base/wording';

/** "USD 10,000.00 in 10,000 shares of USD 1.00". */
export function describeCapital(terms: CapitalTerms, marks: Marks, joint = ' in '): string {
  const money = (amount: string): string => formatMoney(amount, terms.currency, marks);
  return `${money(terms.authorizedCapital)}${joint}${countOf(authorizedBy(terms)!, 'share', marks)} of ${money(terms.parValue)}`;
}

const DAY = 86_400_000;

/** The days from the start of one period until the `next` one starts. */
export function describeCapitalDays(from: string, next: string | undefined, marks: Marks): string {
  if (!next) return from ? `From ${formatDate(from, marks)}` : 'From the start';
  if (!from) return `Before ${formatDate(next, marks)}`;
  const last = new Date(Date.parse(next) - DAY).toISOString().slice(0, 10);
  return [...new Set([from, last])].map((date) => formatDate(date, marks)).join(' to ');
}

/** The days and figures of the period that a date lies in. */
export function describePeriodOn(history: CapitalHistory, date: string, marks: Marks): string {
  const periods = periodsOf(history);
  const index = periods.findLastIndex(({ from }) => from <= date);
  const days = describeCapitalDays(periods[index].from, periods[index + 1]?.from, marks);
  return `${days}: ${describeCapital(periods[index], marks)}`;
}
