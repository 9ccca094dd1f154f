import {
  accept,
  formatMinor,
  formatMoney,
  readNotes,
  readPaymentDate,
  readRate,
  reject,
  rejectAtOnce,
  type Distribution,
  type LoggedDistribution,
  type Marks,
  type Readers,
  type Settlement,
} from '@/services/rules';

import { NOT_LOGGED, type FieldTable } from '../base/fields';
import type { RegisterState } from '../base/state';
import { nameAndNumber } from '../holders/wording';
import { payeeOf, payoutSummaryOf } from './payouts';
import { settlementsOf } from './review';
import { SETTLEMENT_LABELS } from './wording';

export const DISTRIBUTION_FIELDS: FieldTable<LoggedDistribution> = {
  id: NOT_LOGGED,
  recordDate: { label: 'Record date', show: ({ recordDate }) => recordDate },
  paymentDate: { label: 'Payment date', show: ({ paymentDate }) => paymentDate },
  pool: {
    label: 'Pool',
    show: ({ pool, currency, currencyDecimals }, { marks }) =>
      formatMoney(pool, currency, marks, currencyDecimals),
  },
  currency: NOT_LOGGED,
  currencyDecimals: NOT_LOGGED,
  declaredAs: NOT_LOGGED,
  isPoolConfirmed: { label: 'Declared as', show: ({ isPoolConfirmed }) => isPoolConfirmed && 'a pool' },
  rate: {
    label: 'Rate per share',
    show: ({ rate, currency }, { marks }) => rate && formatMoney(rate, currency, marks),
  },
  note: { label: 'Note' },
  createdAt: NOT_LOGGED,
};

/** What can be corrected on a saved distribution. */
export type DistributionEdit = Pick<Distribution, 'paymentDate' | 'note' | 'rate'>;

export const distributionReaders = (
  state: RegisterState,
  saved: Distribution,
  marks: Marks,
): Readers<DistributionEdit> => ({
  paymentDate(text) {
    const date = readPaymentDate(text, saved.recordDate);
    const settled = settlementsOf(state, saved).find((each) => each.date < text);
    return date.ok && settled
      ? rejectAtOnce(`The payment date cannot be after the settlement of ${settled.date}`)
      : date;
  },
  note: readNotes,
  // Only a dividend that was saved without its basis can be given a rate, which must fit its pool.
  rate(text) {
    if (saved.declaredAs) return accept(saved.rate);
    if (text.trim() === '') return accept(undefined);
    const { outstanding, poolMinor } = payoutSummaryOf(saved);
    const read = readRate(text, outstanding, saved.currency, marks);
    if (!read.ok) return read;
    const pool = formatMinor(read.value.poolMinor, saved, marks);
    return read.value.poolMinor === poolMinor
      ? accept(read.value.rate)
      : reject(`This rate makes a pool of ${pool}, which is not what was saved`);
  },
});

export const SETTLEMENT_FIELDS: FieldTable<Settlement> = {
  id: NOT_LOGGED,
  distributionId: NOT_LOGGED,
  shareholderId: NOT_LOGGED,
  nameAtTime: { label: 'Shareholder', show: (settlement) => nameAndNumber(payeeOf(settlement)) },
  registrationNumberAtTime: NOT_LOGGED,
  kind: { label: 'Recorded as', show: ({ kind }) => SETTLEMENT_LABELS[kind] },
  shares: NOT_LOGGED,
  amountMinor: {
    label: 'Amount',
    show: (settlement, { marks }) => formatMinor(settlement.amountMinor, settlement, marks),
  },
  currency: NOT_LOGGED,
  currencyDecimals: NOT_LOGGED,
  date: { label: 'Date', show: ({ date }) => date },
  note: { label: 'Note' },
  groupId: NOT_LOGGED,
  createdAt: NOT_LOGGED,
};
