// Each kind of item in the log, in words.
import {
  formatCount,
  formatMinor,
  formatMoney,
  HOLDER_FIELDS,
  type Correction,
  type LoggedHolder,
  type ShareTransaction,
} from '@/services/rules';

import { describeBatch } from '../batches/wording';
import { CAPITAL_FIELDS } from '../capital/fields';
import { DISTRIBUTION_FIELDS, SETTLEMENT_FIELDS } from '../dividends/fields';
import { payeeOf } from '../dividends/payouts';
import { SETTLEMENT_LABELS } from '../dividends/wording';
import { nameAndNumber } from '../holders/wording';
import { ENTRY_FIELDS } from '../ledger/fields';
import { describeEntry } from '../ledger/wording';
import type { RegisterState } from '../state';
import { countOf, type Notation } from '../wording';
import {
  changesBetween,
  describeChange,
  fieldsOf,
  isLongChange,
  type Field,
  type FieldChange,
} from './fields';

export type CorrectionWords = Readonly<{
  title: string;
  /** The record that it was about. */
  subject?: string;
  /** What changed, a line each. */
  lines: readonly string[];
  /** All else that the item keeps, for its own screen. */
  details: readonly Field[];
}>;

type Parts = {
  /** Where it says more than the title of the item's kind. */
  title?: string;
  subject?: string;
  remarks?: readonly (string | false)[];
  changes?: readonly FieldChange[];
  details?: readonly Field[];
};

const TITLES: Readonly<Record<Correction['kind'], string>> = {
  'entry-edited': 'Transaction edited',
  'entry-moved': 'Transaction moved',
  'entry-deleted': 'Transaction deleted',
  'entry-restored': 'Transaction put back',
  'holder-edited': 'Shareholder edited',
  'holder-deleted': 'Shareholder deleted',
  'holders-merged': 'Shareholders merged',
  'capital-edited': 'Capital edited',
  'distribution-edited': 'Distribution edited',
  'distribution-redeclared': 'Distribution declared again',
  'settlement-removed': 'Settlement removed',
  'distribution-deleted': 'Distribution deleted',
  'batch-removed': 'Batch removed',
  'records-lost': 'Records lost',
  'ledger-mended': 'Ledger called mended',
};

export const titleOf = (item: Correction): string =>
  'gapId' in item ? 'Transaction set aside' : TITLES[item.kind];

const DETAILS_ERASED = 'Their details were erased when the shareholder was deleted';
const isErased = (holder: LoggedHolder): boolean => holder.createdAt === undefined;

function partsOf(item: Correction, state: RegisterState, { marks, moment }: Notation): Parts {
  const context = { state, marks };
  const { pricePerShare, reference } = ENTRY_FIELDS;
  const entered = (at?: string): Field => ({ label: 'Entered', value: at && moment(at) });
  const onWholeEntry = (entry: ShareTransaction): Parts => ({
    subject: describeEntry(state, entry, marks),
    details: [...fieldsOf({ pricePerShare, reference }, entry, context), entered(entry.createdAt)],
  });

  switch (item.kind) {
    case 'entry-edited':
      return {
        subject: describeEntry(state, item.after, marks),
        changes: changesBetween(ENTRY_FIELDS, item, context),
      };
    case 'entry-moved': {
      const [before, after] = item.places.map((place) => formatCount(place, marks));
      return {
        subject: describeEntry(state, item.after, marks),
        changes: [{ label: 'Order on its date', before, after }],
      };
    }
    case 'entry-deleted':
      return onWholeEntry(item.before);
    case 'entry-restored':
      return onWholeEntry(item.after);
    case 'holder-edited': {
      const { before, after } = item;
      const subject = nameAndNumber(after);
      const changes = changesBetween(HOLDER_FIELDS, item, context);
      if (before.archived !== after.archived && changes.length === 1)
        return { title: `Shareholder ${after.archived ? 'archived' : 'unarchived'}`, subject };
      return { subject, changes, remarks: [isErased(after) && DETAILS_ERASED] };
    }
    case 'holder-deleted':
      return { subject: nameAndNumber(item.before) };
    case 'holders-merged': {
      const { duplicate, after, movedEntryIds: moved, droppedEntries: dropped } = item;
      const kept = fieldsOf(HOLDER_FIELDS, duplicate, context)
        .filter(({ isText }) => isText)
        .map((field) => ({ ...field, label: `Duplicate’s ${field.label.toLowerCase()}` }));
      return {
        subject: `${nameAndNumber(duplicate)} into ${nameAndNumber(after)}`,
        remarks: [
          `${countOf(moved.length, 'transaction', marks)} moved`,
          dropped.length > 0 && `${countOf(dropped.length, 'transfer', marks)} between the two dropped`,
          isErased(after) && DETAILS_ERASED,
        ],
        changes: changesBetween(HOLDER_FIELDS, item, context),
        details: [...kept, { ...entered(duplicate.createdAt), label: 'Duplicate entered' }],
      };
    }
    case 'capital-edited':
      return { changes: changesBetween(CAPITAL_FIELDS, item, context) };
    case 'distribution-edited':
      return {
        subject: `Record date ${item.after.recordDate}`,
        changes: changesBetween(DISTRIBUTION_FIELDS, item, context),
      };
    case 'distribution-redeclared': {
      const [before, after] = item.recipients.map((count) => formatCount(count, marks));
      return {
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
        subject: `${SETTLEMENT_LABELS[before.kind]} ${amount} on ${before.date}: ${nameAndNumber(payeeOf(before))}`,
        details: [...fieldsOf(SETTLEMENT_FIELDS, before, context), entered(before.createdAt)],
      };
    }
    case 'distribution-deleted': {
      const { pool, currency, currencyDecimals, recordDate, paymentDate, createdAt } = item.before;
      const paid = formatMoney(pool, currency, marks, currencyDecimals);
      return {
        subject: `${paid} to ${countOf(item.recipients, 'recipient', marks)}, record date ${recordDate}`,
        remarks: [!!item.settlements && `With its ${countOf(item.settlements, 'settlement', marks)}`],
        details: [{ label: 'Payment date', value: paymentDate }, entered(createdAt)],
      };
    }
    case 'records-lost':
    case 'ledger-mended':
      return { remarks: item.losses };
    case 'batch-removed':
      return {
        subject: `${describeBatch(item, marks)}, entered ${moment(item.enteredAt)}`,
      };
  }
}

const inFull = ({ label, before, after }: FieldChange): Field[] => [
  { label: `${label} before`, value: before, isText: true },
  { label: `${label} after`, value: after, isText: true },
];

export function describeCorrection(
  item: Correction,
  state: RegisterState,
  notation: Notation,
): CorrectionWords {
  const {
    title = titleOf(item),
    subject,
    remarks = [],
    changes = [],
    details = [],
  } = partsOf(item, state, notation);
  return {
    title,
    subject,
    lines: remarks.filter((remark) => remark !== false).concat(changes.map(describeChange)),
    details: changes
      .filter(isLongChange)
      .flatMap(inFull)
      .concat(details)
      .filter(({ value }) => value),
  };
}
