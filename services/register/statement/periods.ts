import type { Period } from '@/services/rules';

import type { RegisterState } from '../base/state';
import { settlementsAmong } from '../dividends/accounts';

/** The years that have records, the latest first, and the one to open on: the last full year, if there is one. */
export function statementYears(state: RegisterState, today: string): { years: string[]; first: string } {
  const dates = new Set(state.distributions.map(({ recordDate }) => recordDate));
  state.transactions.forEach(({ date }) => dates.add(date));
  settlementsAmong(state.settlements).forEach(({ date }) => dates.add(date));
  const years = Array.from(dates, (date) => date.slice(0, 4));
  const thisYear = today.slice(0, 4);
  const first = years.some((year) => year < thisYear) ? String(Number(thisYear) - 1) : thisYear;
  return { years: [...new Set([thisYear, first, ...years])].sort().reverse(), first };
}

/** This year ends today. */
export const periodOfYear = (year: string, today: string): Period => ({
  from: `${year}-01-01`,
  to: today.startsWith(year) ? today : `${year}-12-31`,
});
