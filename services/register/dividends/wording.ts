import {
  formatDate,
  formatDecimal,
  formatMinor,
  fromUnits,
  sumOf,
  type Distribution,
  type Marks,
  type MinorUnit,
  type SettlementKind,
} from '@/services/rules';

import type { RegisterState } from '../base/state';
import { countOf, type Consequence } from '../base/wording';
import { holderLabel } from '../holders/wording';
import { forEachAmount, itemsOf, recordsOn, settlementsAmong, type Account } from './accounts';
import { amountIn, poolOf } from './payouts';
import { totalsOf, type Review } from './review';
import type { Undo } from './settlements';

export const SETTLEMENT_NOUNS: Readonly<Record<SettlementKind, string>> = {
  paid: 'Payment',
  returned: 'Return',
  waived: 'Waiver',
};

export const SETTLEMENT_VERBS: Readonly<Record<SettlementKind, string>> = {
  paid: 'Paid',
  returned: 'Came back',
  waived: 'Waived',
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

/** `isOpen` where something is left to do. */
export type PaymentStatus = Readonly<{ text: string; isOpen: boolean }>;

export function statusOfDividend(review: Review, marks: Marks): PaymentStatus {
  const { unpaid, overpaid, paid } = totalsOf(review);
  const amount = (minor: number): string => bareAmount(minor, review.distribution, marks);
  const open = [unpaid > 0 && `${amount(unpaid)} to pay`, overpaid > 0 && `${amount(overpaid)} overpaid`];
  const text = review.obstacle ? 'Check what is due' : open.filter(Boolean).join('\n');
  return { text: text || (paid > 0 ? 'Paid' : 'Nothing to pay'), isOpen: text !== '' };
}

export function statusOfAccount(account: Account, unit: MinorUnit, marks: Marks): PaymentStatus {
  const { owed, paid, waived } = account;
  const amount = bareAmount(Math.abs(owed), unit, marks);
  if (owed !== 0) return { text: `${amount} ${owed > 0 ? 'to pay' : 'overpaid'}`, isOpen: true };
  if (paid === 0) return { text: waived > 0 ? 'Waived' : 'Nothing to pay', isOpen: false };
  const { date } = itemsOf(account).findLast(({ kind }) => kind === 'paid')!.settlement;
  return { text: `Paid ${formatDate(date, marks)}`, isOpen: false };
}

/** "2 of 6 paid". A line that needs no payment is not counted. */
export function describeProgress(accounts: readonly Account[], marks: Marks): string {
  const unpaid = sumOf(accounts, ({ owed }) => Number(owed > 0));
  const paid = sumOf(accounts, (account) => Number(account.owed <= 0 && account.paid > 0));
  return `${formatDecimal(`${paid}`, marks)} of ${formatDecimal(`${paid + unpaid}`, marks)} paid`;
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

export function describeDistributionDeletion(review: Review, marks: Marks): Consequence {
  const { distribution, records } = review;
  const { unpaid, overpaid } = totalsOf(review);
  const money = (minor: number): string => formatMinor(minor, distribution, marks);
  const payments = settlementsAmong(records).length > 0 ? ', with the payments recorded on them' : '';
  const open = [
    unpaid > 0 && `${money(unpaid)} is still to pay.`,
    overpaid > 0 && `${money(overpaid)} was overpaid.`,
  ];
  return {
    text: `The payout lines of ${money(poolOf(distribution))} on ${formatDate(distribution.recordDate, marks)} go for good${payments}. Corrections keeps only the dates, the pool and the number of recipients.`,
    notice: open.filter(Boolean).join(' ') || undefined,
  };
}

export function describeUndo(state: RegisterState, undo: Undo, unit: MinorUnit, marks: Marks): Consequence {
  const { settlement, accounts, amountMinor, passedOver } = undo;
  const who =
    accounts.length === 1
      ? holderLabel(state, accounts[0].shareholderId)
      : countOf(accounts.length, 'shareholder', marks);
  return {
    text: `${SETTLEMENT_VERBS[settlement.kind]} on ${formatDate(settlement.date, marks)}: ${formatMinor(amountMinor, unit, marks)}, ${who}. Corrections keeps a record of it.`,
    notice:
      passedOver > 0
        ? `This passes over ${countOf(passedOver, 'shareholder', marks)} with a later payment, return or waiver.`
        : undefined,
  };
}

/** A line for each holder's payment, return or waiver that was recorded singly, and one for each made together. */
export function describeSettlements(
  state: RegisterState,
  distribution: Distribution,
  marks: Marks,
): { id: string; text: string }[] {
  return settlementsAmong(recordsOn(state, distribution)).map((settlement) => {
    const amounts: { shareholderId: string; amountMinor: number }[] = [];
    forEachAmount(settlement, distribution, (amount) => amounts.push(amount));
    const total = formatMinor(Math.abs(sumOf(amounts, amountIn)), distribution, marks);
    const who =
      amounts.length === 1
        ? holderLabel(state, amounts[0].shareholderId)
        : countOf(amounts.length, 'shareholder', marks);
    const { id, kind, date } = settlement;
    return { id, text: `${SETTLEMENT_VERBS[kind]} ${total} on ${formatDate(date, marks)}: ${who}` };
  });
}
