import { formatMoney, type LoggedDistribution } from '@/services/rules';

import { NOT_LOGGED, type FieldTable } from '../corrections/fields';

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
  note: { label: 'Note' },
  createdAt: NOT_LOGGED,
};
