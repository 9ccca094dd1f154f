import {
  authorizedBy,
  capitalOn,
  excessOver,
  formatCount,
  formatDate,
  formatMoney,
  lastEntryDateBefore,
  LIMITS,
  periodsOf,
  startReplay,
  type CapitalAlteration,
  type CapitalHistory,
  type CapitalTerms,
  type Ledger,
  type Marks,
} from '@/services/rules';

import { changesBetween, type LogEntryParts, type WordingContext } from '../base/fields';
import { countOf } from '../base/wording';
import { validPosition } from '../holders/holdings';

/** "USD 10,000.00 in 10,000 shares of USD 1.00". */
export function describeCapital(terms: CapitalTerms, marks: Marks): string {
  const money = (amount: string): string => formatMoney(amount, terms.currency, marks);
  return `${money(terms.authorizedCapital)} in ${countOf(authorizedBy(terms)!, 'share', marks)} of ${money(terms.parValue)}`;
}

/** Says so where more shares were issued than a capital allowed. `when` completes "issued". */
export function describeOverissue(
  terms: CapitalTerms,
  issued: number,
  when: string,
  marks: Marks,
): string | undefined {
  const authorized = authorizedBy(terms)!;
  const excess = excessOver(authorized, issued);
  if (excess <= 0) return undefined;
  return `${countOf(issued, 'share', marks)} issued ${when}: ${formatCount(excess, marks)} more than the ${formatCount(authorized, marks)} authorized then.`;
}

const DAY = 86_400_000;

/** The days from the start of one period until the `next` one starts. */
function describeDays(from: string, next: string | undefined, marks: Marks): string {
  if (!next) return from ? `From ${formatDate(from, marks)}` : 'From the start';
  if (!from) return `Before ${formatDate(next, marks)}`;
  const last = new Date(Date.parse(next) - DAY).toISOString().slice(0, 10);
  return [...new Set([from, last])].map((date) => formatDate(date, marks)).join(' to ');
}

export type PeriodWords = Readonly<{ from: string; days: string; figures: string; overissue?: string }>;

export function describePeriods(history: CapitalHistory, ledger: Ledger, marks: Marks): PeriodWords[] {
  const replayTo = startReplay(ledger, LIMITS.count);
  const issuedBefore = (date: string): number =>
    validPosition(replayTo(lastEntryDateBefore(ledger, date))).issued;
  return periodsOf(history).map((period, index, periods) => {
    const next = periods.at(index + 1)?.from;
    const days = describeDays(period.from, next, marks);
    const overissue =
      next && describeOverissue(period, issuedBefore(next), `before ${formatDate(next, marks)}`, marks);
    return { from: period.from, days, figures: describeCapital(period, marks), overissue };
  });
}

/** For the log: each run of days whose capital changed. */
export function describeCapitalChange(item: CapitalAlteration, context: WordingContext): LogEntryParts {
  const { marks } = context;
  const starts = [...new Set([item.before, item.after].flatMap(periodsOf).map(({ from }) => from))].sort();
  const changes = starts.flatMap((from, index) => {
    const [before, after] = [item.before, item.after].map((each) =>
      describeCapital(capitalOn(each, from), marks),
    );
    return before === after
      ? []
      : { label: `${describeDays(from, starts[index + 1], marks)}:`, before, after };
  });
  const renaming = changesBetween<{ companyName?: string }>(
    { companyName: { label: 'Company name' } },
    item,
    context,
  );
  return { title: 'Capital edited', changes: [...renaming, ...changes] };
}
