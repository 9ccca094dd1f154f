// Changes to dividends, as the log words them.
import {
  formatCount,
  formatDate,
  formatMinor,
  formatMoney,
  type DividendAlteration,
  type LoggedDistribution,
  type Payee,
} from '@/services/rules';

import { changesBetween, NOT_LOGGED, type Field, type FieldTable, type LogEntryParts } from '../base/fields';
import type { RegisterState } from '../base/state';
import { countOf, type Notation } from '../base/wording';
import { nameAndNumber } from '../holders/wording';
import { payeeOf, poolOf } from './payouts';
import { SETTLEMENT_NOUNS } from './wording';

const DISTRIBUTION_FIELDS: FieldTable<LoggedDistribution> = {
  id: NOT_LOGGED,
  recordDate: NOT_LOGGED,
  currency: NOT_LOGGED,
  currencyDecimals: NOT_LOGGED,
  createdAt: NOT_LOGGED,
  paymentDate: {
    label: 'Payment date',
    show: ({ paymentDate }, { marks }) => paymentDate && formatDate(paymentDate, marks),
  },
  pool: { label: 'Pool', show: (saved, { marks }) => formatMinor(poolOf(saved), saved, marks) },
  basis: {
    label: 'Declared as',
    show: ({ basis, currency }, { marks }) =>
      basis.rate ? `${formatMoney(basis.rate, currency, marks)} a share` : basis.kind,
  },
  note: { label: 'Note' },
};

export function describeDividendChange(
  item: DividendAlteration,
  state: RegisterState,
  { marks, moment }: Notation,
): LogEntryParts {
  const date = (day?: string): string | undefined => day && formatDate(day, marks);
  const entered: Field = { label: 'Entered', value: moment(item.before.createdAt) };
  switch (item.kind) {
    case 'distribution-edited':
    case 'distribution-redeclared': {
      const isEdit = item.kind === 'distribution-edited';
      const [before, after] = isEdit ? [] : item.recipients.map((count) => formatCount(count, marks));
      return {
        title: isEdit ? 'Dividend edited' : 'Dividend declared again',
        subject: `Record date ${date(item.after.recordDate)}`,
        changes: changesBetween(DISTRIBUTION_FIELDS, item, { state, marks }).concat(
          isEdit ? [] : { label: 'Recipients', before, after },
        ),
      };
    }
    case 'settlement-removed': {
      const { before } = item;
      const who = before.holders
        ? countOf(before.holders, 'shareholder', marks)
        : nameAndNumber(payeeOf(before as Payee));
      return {
        title: `${SETTLEMENT_NOUNS[before.kind]} undone`,
        subject: `${formatMinor(Math.abs(before.amountMinor), before, marks)} on ${date(before.date)}: ${who}`,
        details: [
          { label: 'Record date', value: date(before.recordDate) },
          { label: 'Note', value: before.note, isText: true },
          entered,
        ],
      };
    }
    case 'distribution-deleted': {
      const { before, recipients, settlements } = item;
      const pool = formatMinor(poolOf(before), before, marks);
      return {
        title: 'Dividend deleted',
        subject: `${pool} to ${countOf(recipients, 'recipient', marks)}, record date ${date(before.recordDate)}`,
        remarks: [!!settlements && 'With its payments'],
        details: [{ label: 'Payment date', value: date(before.paymentDate) }, entered],
      };
    }
  }
}
