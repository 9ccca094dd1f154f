// Dividends and their accounts in words.
import {
  amountPerShare,
  amountsAtRate,
  formatCount,
  formatDate,
  formatDecimal,
  formatMinor,
  formatMoney,
  fromUnits,
  quotas,
  sumOf,
  totalsByCurrency,
  valueOfShares,
  type Distribution,
  type DividendFault,
  type Marks,
  type MinorUnit,
  type PayoutLine,
  type Settlement,
  type SettlementKind,
} from '@/services/rules';

import type { RegisterState } from '../base/state';
import { countOf, type Consequence } from '../base/wording';
import { holderLabel } from '../holders/wording';
import type { Account } from './accounts';
import { inCurrency, poolOf, termsOf, type PayoutTerms } from './payouts';
import { totalsOf, type Review } from './review';
import { amountFor, planUndo, type AmountToSettle } from './settlements';

export const SETTLEMENT_NOUNS: Readonly<Record<SettlementKind, string>> = {
  paid: 'Payment',
  returned: 'Return',
  waived: 'Waiver',
};

export const SETTLE_ALL_TITLES = {
  paid: 'Mark all paid',
  returned: 'Mark all returned',
  waived: 'Waive all',
};

const TITLE_LENGTH = 60;

/** The start of its note, or else its record date. */
export function dividendTitle({ note, recordDate }: Distribution, marks: Marks): string {
  if (!note) return formatDate(recordDate, marks);
  const letters = Array.from(note);
  return letters.length > TITLE_LENGTH ? `${letters.slice(0, TITLE_LENGTH).join('')}…` : note;
}

/** An amount whose currency is shown nearby. */
export const bareAmount = (minor: number, { currencyDecimals }: MinorUnit, marks: Marks): string =>
  formatDecimal(fromUnits(minor, currencyDecimals), marks, currencyDecimals);

/** The sum of the amounts above 0, in each currency that has any. */
export function describeTotal(
  accounts: readonly Account[],
  amountOf: (account: Account) => number,
  marks: Marks,
): string {
  const amounts = accounts
    .filter((account) => amountOf(account) > 0)
    .map((account) => inCurrency(account.distribution, amountOf(account)));
  return totalsByCurrency(amounts)
    .map(([currency, total]) => formatMoney(total, currency, marks))
    .join(' and ');
}

/** `isOpen` where something is left to do. */
export type PaymentStatus = Readonly<{ text: string; isOpen: boolean }>;

export function statusOfDividend(review: Review, marks: Marks): PaymentStatus {
  const { unpaid, overpaid, paid } = totalsOf(review);
  const amount = (minor: number): string => bareAmount(minor, review.distribution, marks);
  const open = [unpaid > 0 && `${amount(unpaid)} to pay`, overpaid > 0 && `${amount(overpaid)} overpaid`];
  const text = review.obstacle ? 'Check what is due' : open.filter(Boolean).join('\n');
  return { text: text || (paid > 0 ? 'Paid' : 'Nothing to pay'), isOpen: text !== '' };
}

export function statusOfAccount(
  { distribution, owed, paid, waived, items }: Account,
  marks: Marks,
): PaymentStatus {
  const amount = bareAmount(Math.abs(owed), distribution, marks);
  if (owed !== 0) return { text: `${amount} ${owed > 0 ? 'to pay' : 'overpaid'}`, isOpen: true };
  if (paid === 0) return { text: waived > 0 ? 'Waived' : 'Nothing to pay', isOpen: false };
  const { date } = items.findLast(({ kind }) => kind === 'paid')!.settlement;
  return { text: `Paid ${formatDate(date, marks)}`, isOpen: false };
}

/** "2 of 6 paid". A line that needs no payment is not counted. */
export function describeProgress(accounts: readonly Account[], marks: Marks): string {
  const unpaid = sumOf(accounts, ({ owed }) => Number(owed > 0));
  const paid = sumOf(accounts, (account) => Number(account.owed <= 0 && account.paid > 0));
  return `${formatCount(paid, marks)} of ${formatCount(paid + unpaid, marks)} paid`;
}

/** What has changed in the ledger since a dividend was saved, and what follows from it. */
export function describeContradiction(review: Review, marks: Marks): string {
  const { distribution, contradiction, obstacle } = review;
  const date = formatDate(distribution.recordDate, marks);
  if (contradiction?.outstanding === 0)
    return `No shares were outstanding on ${date} after all, so nothing is due.`;
  const changed = `The holdings on ${date} were corrected after this was saved.`;
  if (obstacle === 'past-limit')
    return `${changed} At its rate they pass the limit on a pool. Check the ledger.`;
  if (obstacle) return `${changed} To work out what is due, say whether it was a pool or a rate per share.`;
  return `${changed} ${distribution.basis.rate ? 'Each share still earns the same rate.' : 'The same pool is split again.'}`;
}

export function describeUnknownDues(reviews: readonly Review[], marks: Marks): string | undefined {
  const unknown = reviews.find(({ obstacle }) => obstacle)?.distribution;
  return (
    unknown && `What is due for ${formatDate(unknown.recordDate, marks)} is not known. Open it on Dividends.`
  );
}

export function describeDistributionDeletion(review: Review, marks: Marks): Consequence {
  const { distribution } = review;
  const { text, isOpen } = statusOfDividend(review, marks);
  const pool = formatMinor(poolOf(distribution), distribution, marks);
  return {
    text: `The lines of ${pool} on ${formatDate(distribution.recordDate, marks)} go for good, with any payments recorded on them. Corrections keeps only the dates, the pool and the number of recipients.`,
    notice: isOpen ? `Still open, in ${distribution.currency}:\n${text}` : undefined,
  };
}

const describeHolders = (state: RegisterState, accounts: Account[], marks: Marks): string =>
  accounts.length === 1
    ? holderLabel(state, accounts[0].shareholderId)
    : countOf(accounts.length, 'shareholder', marks);

/** "Payment: USD 4,250.00 to 6 shareholders". What is owed and what was overpaid are told apart. */
export function describeSettling(
  state: RegisterState,
  accounts: readonly Account[],
  kind: SettlementKind,
  amount: AmountToSettle | undefined,
  marks: Marks,
): string {
  const sums = [1, -1].flatMap((sign) => {
    const amountOf = (account: Account): number => sign * amountFor(account, kind, amount);
    const own = accounts.filter((account) => amountOf(account) > 0);
    if (own.length === 0) return [];
    const who = describeHolders(state, own, marks);
    const way = sign > 0 ? 'to' : kind === 'waived' ? 'overpaid to' : 'from';
    return `${formatMinor(sumOf(own, amountOf), own[0].distribution, marks)} ${way} ${who}`;
  });
  return `${SETTLEMENT_NOUNS[kind]}: ${sums.join(', and ') || 'nothing'}`;
}

export function describeUndo(
  state: RegisterState,
  settlement: Settlement,
  all: Account[],
  marks: Marks,
): Consequence {
  const { accounts, amountMinor, passedOver } = planUndo(settlement, all);
  const total = formatMinor(amountMinor, accounts[0].distribution, marks);
  const others = countOf(passedOver, 'shareholder', marks);
  return {
    text: `${total} on ${formatDate(settlement.date, marks)}: ${describeHolders(state, accounts, marks)}.`,
    notice: passedOver > 0 ? `This passes over ${others} with a later payment, return or waiver.` : undefined,
  };
}

/** "USD 0.425", or "about USD 1.666667". */
export function describePerShare(terms: PayoutTerms, marks: Marks): string {
  const { rate, poolMinor, outstanding, currency, currencyDecimals } = terms;
  const { amount, isExact } = amountPerShare(poolMinor, outstanding, currencyDecimals);
  return `${rate || isExact ? '' : 'about '}${formatMoney(rate ?? amount, currency, marks, currencyDecimals)}`;
}

export function explainLine(terms: PayoutTerms, { shares, amountMinor }: PayoutLine, marks: Marks): string {
  const { rate, poolMinor, outstanding, currency, currencyDecimals } = terms;
  const money = (minor: number): string => formatMinor(minor, terms, marks);
  const count = (value: number): string => formatCount(value, marks);
  if (rate) {
    const exact = formatMoney(valueOfShares(shares, rate), currency, marks, currencyDecimals);
    const product = `${countOf(shares, 'share', marks)} × ${formatMoney(rate, currency, marks)} = ${exact}`;
    // Earlier versions rounded some lines up.
    const direction = amountMinor > amountsAtRate(rate, currencyDecimals, [shares])[0] ? 'up' : 'down';
    return exact === money(amountMinor)
      ? `${product}.`
      : `${product}, rounded ${direction} to ${money(amountMinor)}.`;
  }
  const { floors, remainders } = quotas(poolMinor, [shares], outstanding);
  const part = `${count(shares)} of ${countOf(outstanding, 'share', marks)} get ${money(floors[0])} of the pool of ${money(poolMinor)}`;
  if (remainders[0] === 0) return `${part}, exactly.`;
  const fraction = `${count(remainders[0])}/${count(outstanding)} of ${money(1)}`;
  const direction = amountMinor > floors[0] ? 'up' : 'down';
  return `${part}, and ${fraction}. To use up the pool, the lines with the largest fractions are rounded up. A tie goes to the larger holding, then to the lower number. This line was rounded ${direction}, to ${money(amountMinor)}.`;
}

/** A holder's saved lines, then what is due after a correction. */
export function explainAccount(
  { distribution, contradiction, dues }: Review,
  account: Account,
  marks: Marks,
): string {
  const terms = termsOf(distribution);
  const paragraphs = account.lines.map((line) => explainLine(terms, line, marks));
  if (contradiction && dues.has(account.shareholderId)) {
    const held = `${formatCount(account.shares, marks)} of ${countOf(contradiction.outstanding, 'share', marks)}`;
    const { rate } = distribution.basis;
    const how = rate
      ? `At ${formatMoney(rate, terms.currency, marks)} a share`
      : `With the pool of ${formatMinor(terms.poolMinor, terms, marks)} split again`;
    paragraphs.push(
      `The ledger has been corrected since, and gives them ${held} on ${formatDate(terms.recordDate, marks)}. ${how}, ${formatMinor(account.due, terms, marks)} is now due.`,
    );
  }
  return paragraphs.join('\n\n');
}

export function describeDividendFault(refusal: DividendFault, state: RegisterState, marks: Marks): string {
  switch (refusal.rule) {
    case 'nothing-outstanding':
      return `No shares were outstanding on ${formatDate(refusal.date, marks)}, so there is no one to pay.`;
    case 'paid-already':
      return 'This dividend has a payment or a waiver, so it cannot be declared again. Pay or waive the differences instead.';
    case 'nothing-to-record':
      return 'Nothing is open, so there is nothing to record.';
    case 'before-record-date':
      return `The date cannot be before the record date, ${formatDate(refusal.date, marks)}.`;
    case 'before-last-item':
      return `The date cannot be before the last payment, return or waiver, on ${formatDate(refusal.date, marks)}.`;
    case 'too-much':
      return `At most ${formatMinor(refusal.most, refusal.unit, marks)} can be ${refusal.kind}.`;
    case 'amount-not-chosen':
      return 'Tick which amount went out: as saved, or as now due.';
    case 'due-unknown':
      return 'What is due on this dividend is not known yet. Open it on Dividends to see why.';
    case 'has-payments':
      return `${holderLabel(state, refusal.shareholderId)} has a dividend payment or waiver, and so cannot be deleted. Archive them instead.`;
  }
}
