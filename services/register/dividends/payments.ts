// The money that dividends move, and when.
import {
  compareText,
  fromUnits,
  totalsByCurrency,
  type CurrencyAmount,
  type Distribution,
  type PayoutLine,
  type Settlement,
  type Shareholder,
} from '@/services/rules';

import type { RegisterState } from '../base/state';
import { idsOf } from '../holders/directory';
import { earliestDistributionsFirst } from './payouts';

/** A payout line, or a settlement beside it. */
export type Payment = Readonly<{ distribution: Distribution; record: PayoutLine | Settlement }>;

/** Without a payment date, the record date serves. */
export const paymentDateOf = ({
  paymentDate,
  recordDate,
}: Pick<Distribution, 'paymentDate' | 'recordDate'>): string => paymentDate ?? recordDate;

export const isPayable = (distribution: Distribution, today: string): boolean =>
  today < paymentDateOf(distribution);

export const isSettlement = (record: Payment['record']): record is Settlement => 'kind' in record;

export const dateOfPayment = ({ distribution, record }: Payment): string =>
  isSettlement(record) ? record.date : paymentDateOf(distribution);

/** Nothing has moved for a line that is still payable, or for a waiver. */
export const hasMovedMoney = ({ distribution, record }: Payment, today: string): boolean =>
  isSettlement(record) ? record.kind !== 'waived' : !isPayable(distribution, today);

export function asPayments({ distributions }: RegisterState, settlements: readonly Settlement[]): Payment[] {
  const byId = new Map(distributions.map((each) => [each.id, each]));
  return settlements.map((record) => ({ distribution: byId.get(record.distributionId)!, record }));
}

/** A holder's lines and settlements, with those of the duplicates merged into them, the latest first. */
export function paymentsTo(state: RegisterState, holder: Shareholder): Payment[] {
  const ids = idsOf(holder);
  const lines = earliestDistributionsFirst(state.distributions).flatMap((distribution) =>
    ids.flatMap((id): Payment[] => {
      const record = distribution.lines.find((line) => line.shareholderId === id);
      return record ? [{ distribution, record }] : [];
    }),
  );
  const settled = asPayments(
    state,
    state.settlements.filter((each) => ids.includes(each.shareholderId)),
  );
  return [...lines, ...settled].sort((a, b) => compareText(dateOfPayment(a), dateOfPayment(b))).reverse();
}

/** How many saved distributions have a line or a settlement for a holder. */
export const countDividendsOf = (state: RegisterState, holder: Shareholder): number =>
  new Set(paymentsTo(state, holder).map(({ distribution }) => distribution)).size;

export const amountIn = ({ currency, currencyDecimals }: Distribution, minor: number): CurrencyAmount => [
  currency,
  fromUnits(minor, currencyDecimals),
];

/** What payments come to in each currency. */
export const totalsOf = (payments: readonly Payment[]): CurrencyAmount[] =>
  totalsByCurrency(payments.map(({ distribution, record }) => amountIn(distribution, record.amountMinor)));
