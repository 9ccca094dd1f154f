import {
  formatMinor,
  formatMoney,
  type Derivation,
  type Distribution,
  type Marks,
  type Settlement,
} from '@/services/rules';

import type { RegisterState } from '../base/state';
import { countOf, type Consequence } from '../base/wording';
import { byHolder, type PayoutStatus } from './reassess';
import { settlementsOf, totalOwed, type Debts, type Review } from './review';

const TIE_RULES = {
  balance: 'The units ran out among equal remainders, so the larger balance decided.',
  number:
    'The units ran out among equal remainders and equal balances, so the lower registration number decided.',
};

/** Why a line did or did not get a leftover `unit`, which is one minor unit as money. */
export function describeDerivation(
  { remainder, rank, leftover, decidedBy }: Derivation,
  unit: string,
): string {
  if (remainder === 0) return 'This amount is exact, so nothing was rounded.';
  const verdict = `This line got ${rank <= leftover ? 'a' : 'no'} leftover ${unit}: these go by largest remainder, one each.`;
  return decidedBy ? `${verdict} ${TIE_RULES[decidedBy]}` : verdict;
}

export const SETTLEMENT_LABELS: Readonly<Record<Settlement['kind'], string>> = {
  paid: 'Paid',
  returned: 'Came back',
  waived: 'Waived',
};

/** A line for what is owed to holders, one for what they owe, and one for what is not known. */
export function describeDebts(debts: readonly Debts[], marks: Marks): string[] {
  const unknown = debts.filter(({ obstacle }) => obstacle).map(({ distribution }) => distribution.recordDate);
  const owed = ([1, -1] as const).flatMap((sign) => {
    const { totals, holders } = totalOwed(debts, sign);
    const amounts = totals.map(([currency, total]) => formatMoney(total, currency, marks)).join(' and ');
    return holders > 0
      ? `${amounts} owed ${sign > 0 ? 'to' : 'by'} ${countOf(holders, 'holder', marks)}`
      : [];
  });
  return unknown.length > 0 ? [...owed, `Not known for ${unknown.join(', ')}: open that on Dividends`] : owed;
}

/** A line, where what is unsettled includes payments that came back. */
export function describeReturned(
  state: RegisterState,
  distribution: Distribution,
  { unsettled }: Review,
  marks: Marks,
): string[] {
  const returned = byHolder(
    settlementsOf(state, distribution).filter(({ kind }) => kind === 'returned'),
    state.shareholders,
  );
  const { length } = unsettled.filter(({ shareholderId, owed }) => owed > 0 && returned.has(shareholderId));
  return length > 0 ? [`This includes money that came back from ${countOf(length, 'holder', marks)}.`] : [];
}

export const describeOwed = (owed: number, distribution: Distribution, marks: Marks): string =>
  owed === 0
    ? 'Nothing owed'
    : `${formatMinor(Math.abs(owed), distribution, marks)} owed ${owed > 0 ? 'to' : 'by'} them`;

/** What a holder was paid, and what they should have been. */
export function describePaid(
  { lines, shares, due, paid, waived }: PayoutStatus,
  distribution: Distribution,
  marks: Marks,
): string {
  const amount = (minor: number): string => formatMinor(minor, distribution, marks);
  const merged = lines.length > 1 ? ' to the merged records' : '';
  const waiver = waived === 0 ? '' : ` Waived ${amount(Math.abs(waived))}.`;
  return `Paid ${amount(paid)}${merged}. Should have been ${amount(due)}, on ${countOf(shares, 'share', marks)}.${waiver}`;
}

/** How the amounts that are due on a contradicted distribution were worked out. */
export function describeBasis(distribution: Distribution, review: Review, marks: Marks): string | undefined {
  const { recordDate, currency, rate } = distribution;
  if (!review.isContradicted) return undefined;
  if (review.outstanding === 0)
    return `No shares were outstanding on ${recordDate} after all, so nothing was due.`;
  const changed = `The holdings on ${recordDate} were corrected after this was saved.`;
  if (review.obstacle === 'past-limit')
    return `${changed} At its rate they pass the limit on a pool, so no amounts can be given.`;
  if (rate) return `${changed} Each share earns the declared ${formatMoney(rate, currency, marks)}.`;
  return review.obstacle
    ? `${changed} What is due depends on whether it was declared as a pool or as a rate per share, which was not stored then.`
    : `${changed} The same pool is split over them.`;
}

export function describeDistributionDeletion(
  state: RegisterState,
  distribution: Distribution,
  marks: Marks,
): Consequence {
  const { pool, currency, currencyDecimals, recordDate } = distribution;
  const { length } = settlementsOf(state, distribution);
  const settlements = length > 0 ? `, with its ${countOf(length, 'settlement', marks)}` : '';
  return {
    text: `The payout lines of ${formatMoney(pool, currency, marks, currencyDecimals)} on ${recordDate} go for good${settlements}. Corrections keeps only the dates, the pool and the number of recipients.`,
  };
}
