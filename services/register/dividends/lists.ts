// The items of the two lists that show saved dividends: the Dividends tab, and a holder's own.
import {
  compareText,
  searchTerms,
  type Distribution,
  type PayoutLine,
  type Position,
  type SearchTerms,
} from '@/services/rules';

import { cachedBy, cachedByPair } from '../cached';
import { currentIdOf, holderById } from '../holders/directory';
import { identityTermsOf } from '../holders/search';
import type { Holders } from '../state';
import { reassess, type Discrepancy } from './contradictions';
import { paidOn, totalsOf, type Payment } from './payouts';

/** A line as it was saved, or a holder who had none and is now due something. */
export type PayoutItem = Readonly<
  | { type: 'line'; distribution: Distribution; line: PayoutLine; discrepancy?: Discrepancy }
  | { type: 'unpaid'; distribution: Distribution; discrepancy: Discrepancy }
>;

export type YearItem = Readonly<{ type: 'year'; year: string; totals: ReturnType<typeof totalsOf> }>;

export const keyOfPayout = (item: PayoutItem): string =>
  `${item.distribution.id} ${item.type === 'line' ? item.line.shareholderId : item.discrepancy.shareholderId}`;

/** A holder who was paid on several lines has their discrepancy beside one of them alone. */
const carrierOf = ({ lines, shareholderId }: Discrepancy): PayoutLine | undefined =>
  lines.find((line) => line.shareholderId === shareholderId) ?? lines[0];

function itemsWith(
  distribution: Distribution,
  lines: readonly PayoutLine[],
  discrepancies: readonly Discrepancy[],
): PayoutItem[] {
  const byLine = new Map(discrepancies.map((each) => [carrierOf(each), each]));
  const unpaid = discrepancies.filter((each) => each.lines.length === 0).sort((a, b) => b.shares - a.shares);
  return [
    ...lines.map((line): PayoutItem => ({ type: 'line', distribution, line, discrepancy: byLine.get(line) })),
    ...unpaid.map((discrepancy): PayoutItem => ({ type: 'unpaid', distribution, discrepancy })),
  ];
}

const itemsReassessed = cachedBy((holders: Holders) =>
  cachedByPair((distribution: Distribution, position: Position) =>
    itemsWith(distribution, distribution.lines, reassess(distribution, position, holders).discrepancies),
  ),
);

/** An expanded distribution. `position` is given if it is contradicted. */
export const payoutItems = (
  distribution: Distribution,
  holders: Holders,
  position?: Position,
): readonly PayoutItem[] =>
  position
    ? itemsReassessed(holders)(distribution, position)
    : itemsWith(distribution, distribution.lines, []);

const savedTermsOf = cachedBy(({ nameAtTime, registrationNumberAtTime }: PayoutLine) =>
  searchTerms({ codes: [registrationNumberAtTime], names: [nameAtTime] }),
);

/** A line is found by the name and number that it was saved with, and by those that its holder has now. */
export function payoutTermsOf(item: PayoutItem, holders: Holders): SearchTerms {
  if (item.type === 'unpaid') return identityTermsOf(holderById(holders, item.discrepancy.shareholderId)!);
  const { line } = item;
  const holder = holderById(holders, currentIdOf(holders, line.shareholderId));
  return savedTermsOf(line).concat(holder ? identityTermsOf(holder) : []);
}

/** A holder's dividends, the latest paid first, under each year's totals. */
export function holderDividendItems(
  payments: readonly Payment[],
  discrepancies: ReadonlyMap<Distribution, Discrepancy>,
): (PayoutItem | YearItem)[] {
  const yearOf = (distribution: Distribution): string => paidOn(distribution).slice(0, 4);
  const distributions = [...new Set([...payments.map((each) => each.distribution), ...discrepancies.keys()])];
  distributions.sort((a, b) => compareText(paidOn(b), paidOn(a)));

  return [...new Set(distributions.map(yearOf))].flatMap((year) => [
    {
      type: 'year' as const,
      year,
      totals: totalsOf(payments.filter((each) => yearOf(each.distribution) === year)),
    },
    ...distributions
      .filter((distribution) => yearOf(distribution) === year)
      .flatMap((distribution) => {
        const lines = payments.filter((each) => each.distribution === distribution).map(({ line }) => line);
        const discrepancy = discrepancies.get(distribution);
        return itemsWith(distribution, lines, discrepancy ? [discrepancy] : []);
      }),
  ]);
}
