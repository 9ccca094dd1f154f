// What the dividends came to in a period. They are declared on the record date, and paid when the money moved.
import { fromUnits, groupedBy, totalsByCurrency, type Period } from '@/services/rules';

import { forEachAmount, settlementsAmong } from '../dividends/accounts';
import { poolOf } from '../dividends/payouts';
import { totalsOf, type DividendTotals, type Review } from '../dividends/review';

/** Each has the sign with which it leads from `unpaidAtStart` to `unpaidAtEnd`. */
type Movement = 'declared' | 'corrections' | 'paid' | 'returned' | 'waived' | 'overpaid';
type Figure = 'unpaidAtStart' | Movement | 'unpaidAtEnd' | 'overpaidAtEnd';

/** Plain decimals, in one currency. */
export type DividendFigures = Readonly<Record<Figure | 'currency', string>>;

const NOT_DECLARED: DividendTotals = { due: 0, paid: 0, waived: 0, unpaid: 0, overpaid: 0, writtenOff: 0 };

function figuresOf(review: Review, { from, to }: Period): Record<Figure, number | bigint> {
  const { distribution, moved } = review;
  const isNew = distribution.recordDate >= from;
  const start = isNew ? NOT_DECLARED : totalsOf(review, (date) => date < from);
  const end = totalsOf(review, (date) => date <= to);
  const declared = isNew ? poolOf(distribution) : 0;
  // The same money can go out and come back many times, so these two can pass 2^53.
  const returned = moved
    .filter(({ date, amountMinor }) => amountMinor < 0 && from <= date && date <= to)
    .reduce((sum, { amountMinor }) => sum - BigInt(amountMinor), BigInt(0));
  return {
    unpaidAtStart: start.unpaid,
    declared,
    corrections: end.due - start.due - declared,
    paid: BigInt(start.paid - end.paid) - returned,
    returned,
    waived: start.waived - end.waived,
    overpaid: end.overpaid + end.writtenOff - (start.overpaid + start.writtenOff),
    unpaidAtEnd: end.unpaid,
    overpaidAtEnd: end.overpaid,
  };
}

/** For each currency in which anything happened or was open. */
export function dividendFigures(reviews: readonly Review[], period: Period): DividendFigures[] {
  const declared = reviews.filter(({ distribution }) => distribution.recordDate <= period.to);
  return [...groupedBy(declared, ({ distribution }) => distribution.currency)].flatMap(([currency, own]) => {
    const sums = totalsByCurrency(
      own.flatMap((review) =>
        Object.entries(figuresOf(review, period)).map(
          ([name, minor]) => [name, fromUnits(minor, review.distribution.currencyDecimals)] as const,
        ),
      ),
    );
    const figures = { ...Object.fromEntries(sums), currency } as DividendFigures;
    return sums.some(([, sum]) => sum !== '0') ? [figures] : [];
  });
}

/** What one holder was paid less what came back, in minor units, by the index of the dividend. */
export type Receipts = readonly number[];

/** By the id that each holder had when they were paid. */
export function receiptsByPayee(reviews: readonly Review[], { from, to }: Period): Map<string, Receipts> {
  const receipts = new Map<string, number[]>();
  const begin = (id: string): number[] => receipts.set(id, new Array(reviews.length).fill(0)).get(id)!;
  reviews.forEach(({ distribution, records }, index) => {
    for (const settlement of settlementsAmong(records)) {
      if (settlement.kind === 'waived' || settlement.date < from || settlement.date > to) continue;
      forEachAmount(settlement, distribution, ({ shareholderId: id, amountMinor }) => {
        (receipts.get(id) ?? begin(id))[index] += amountMinor;
      });
    }
  });
  return receipts;
}
