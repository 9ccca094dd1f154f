// The items of the two lists that show saved dividends: the Dividends tab, and a holder's own.
import {
  compareText,
  inOrder,
  registrationSortKey,
  searchTerms,
  type Compare,
  type CurrencyAmount,
  type Distribution,
  type PayoutLine,
  type SearchTerms,
  type Settlement,
} from '@/services/rules';

import { cachedBy } from '../base/cached';
import type { Holders } from '../base/state';
import { currentIdOf, holderById } from '../holders/directory';
import { identityTermsOf } from '../holders/search';
import {
  dateOfPayment,
  hasMovedMoney,
  isSettlement,
  paymentDateOf,
  totalsOf,
  type Payment,
} from './payments';
import type { PayoutStatus } from './reassess';
import type { Review, Reviews } from './review';

/** A line as it was saved, or a holder who had none and was due something. */
export type PayoutItem = Readonly<
  | { type: 'line'; distribution: Distribution; line: PayoutLine; status?: PayoutStatus }
  | { type: 'unlisted'; distribution: Distribution; status: PayoutStatus }
>;

export type HolderDividendItem =
  | PayoutItem
  | Readonly<{ type: 'settlement'; distribution: Distribution; settlement: Settlement }>
  | Readonly<{ type: 'year'; year: string; paid: CurrencyAmount[] }>;

export type LineOrder = 'shares' | 'name' | 'number';

export const payeeIdOf = (item: PayoutItem): string =>
  (item.type === 'line' ? item.line : item.status).shareholderId;

export const keyOfPayout = (item: PayoutItem): string => `${item.distribution.id} ${payeeIdOf(item)}`;

/** A holder with several lines has their status beside the first alone. */
const lineItem = (distribution: Distribution, line: PayoutLine, status?: PayoutStatus): PayoutItem => ({
  type: 'line',
  distribution,
  line,
  status: status?.lines[0] === line ? status : undefined,
});

/** The lines are saved with the most shares first. */
export function linesInOrder(
  { lines }: Distribution,
  order: LineOrder,
  compareNames: Compare<string>,
): readonly PayoutLine[] {
  if (order === 'shares') return lines;
  const keyed = lines.map((line) => ({
    line,
    key: order === 'name' ? line.nameAtTime : registrationSortKey(line.registrationNumberAtTime),
  }));
  const compare = order === 'name' ? compareNames : compareText;
  return inOrder(keyed, (a, b) => compare(a.key, b.key)).map(({ line }) => line);
}

/** An expanded distribution. */
export function payoutItems(
  distribution: Distribution,
  lines: readonly PayoutLine[],
  holders: Holders,
  review?: Review,
): PayoutItem[] {
  const items = lines.map((line) =>
    lineItem(distribution, line, review?.statuses.get(currentIdOf(holders, line.shareholderId))),
  );
  review?.statuses.forEach(
    (status) => status.lines.length === 0 && items.push({ type: 'unlisted', distribution, status }),
  );
  return items;
}

const savedTermsOf = cachedBy(({ nameAtTime, registrationNumberAtTime }: PayoutLine) =>
  searchTerms({ codes: [registrationNumberAtTime], names: [nameAtTime] }),
);

/** A line is found by the name and number that it was saved with, and by those that its holder has now. */
export function payoutTermsOf(item: PayoutItem, holders: Holders): SearchTerms {
  const holder = holderById(holders, currentIdOf(holders, payeeIdOf(item)));
  return (holder ? identityTermsOf(holder) : []).concat(item.type === 'line' ? savedTermsOf(item.line) : []);
}

/** A holder's dividends, the latest first, under what was paid in each year. */
export function holderDividendItems(
  holderId: string,
  payments: readonly Payment[],
  reviews: Reviews,
  today: string,
): HolderDividendItem[] {
  const dated = payments.map((payment): { date: string; item: HolderDividendItem } => {
    const { distribution, record } = payment;
    return {
      date: dateOfPayment(payment),
      item: isSettlement(record)
        ? { type: 'settlement', distribution, settlement: record }
        : lineItem(distribution, record, reviews.get(distribution)?.statuses.get(holderId)),
    };
  });
  reviews.forEach(({ statuses }, distribution) => {
    const status = statuses.get(holderId);
    if (status?.lines.length === 0)
      dated.push({ date: paymentDateOf(distribution), item: { type: 'unlisted', distribution, status } });
  });
  dated.sort((a, b) => compareText(b.date, a.date));

  return dated.flatMap(({ date, item }, index) => {
    const year = date.slice(0, 4);
    if (dated[index - 1]?.date.startsWith(year)) return [item];
    const paid = totalsOf(
      payments.filter((each) => dateOfPayment(each).startsWith(year) && hasMovedMoney(each, today)),
    );
    return [{ type: 'year' as const, year, paid }, item];
  });
}
