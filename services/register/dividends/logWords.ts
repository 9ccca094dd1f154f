import { formatCount, formatMinor, formatMoney, type DividendAlteration } from '@/services/rules';

import { changesBetween, fieldsOf, type Field, type LogEntryParts } from '../base/fields';
import type { RegisterState } from '../base/state';
import { countOf, type Notation } from '../base/wording';
import { nameAndNumber } from '../holders/wording';
import { DISTRIBUTION_FIELDS, SETTLEMENT_FIELDS } from './fields';
import { payeeOf } from './payouts';
import { SETTLEMENT_LABELS } from './wording';

export function describeDividendChange(
  item: DividendAlteration,
  state: RegisterState,
  { marks, moment }: Notation,
): LogEntryParts {
  const context = { state, marks };
  const entered = (at: string): Field => ({ label: 'Entered', value: moment(at) });
  switch (item.kind) {
    case 'distribution-edited':
      return {
        title: 'Distribution edited',
        subject: `Record date ${item.after.recordDate}`,
        changes: changesBetween(DISTRIBUTION_FIELDS, item, context),
      };
    case 'distribution-redeclared': {
      const [before, after] = item.recipients.map((count) => formatCount(count, marks));
      return {
        title: 'Distribution declared again',
        subject: `Record date ${item.after.recordDate}`,
        changes: [
          ...changesBetween(DISTRIBUTION_FIELDS, item, context),
          { label: 'Recipients', before, after },
        ],
      };
    }
    case 'settlement-removed': {
      const { before } = item;
      const amount = formatMinor(Math.abs(before.amountMinor), before, marks);
      return {
        title: 'Settlement removed',
        subject: `${SETTLEMENT_LABELS[before.kind]} ${amount} on ${before.date}: ${nameAndNumber(payeeOf(before))}`,
        details: [...fieldsOf(SETTLEMENT_FIELDS, before, context), entered(before.createdAt)],
      };
    }
    case 'distribution-deleted': {
      const { pool, currency, currencyDecimals, recordDate, paymentDate, createdAt } = item.before;
      const paid = formatMoney(pool, currency, marks, currencyDecimals);
      return {
        title: 'Distribution deleted',
        subject: `${paid} to ${countOf(item.recipients, 'recipient', marks)}, record date ${recordDate}`,
        remarks: [!!item.settlements && `With its ${countOf(item.settlements, 'settlement', marks)}`],
        details: [{ label: 'Payment date', value: paymentDate }, entered(createdAt)],
      };
    }
  }
}
