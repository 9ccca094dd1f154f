// Each kind of item in the log, in words.
import {
  formatCount,
  formatDecimal,
  formatMoney,
  type Correction,
  type LoggedHolder,
  type Marks,
  type ShareTransaction,
} from '@/services/rules';

import type { BatchTotals } from '../queries/batches';
import type { RegisterState } from '../state';
import { countOf, describeEntry, nameAndNumber } from '../wording/records';
import {
  capitalFields,
  changesBetween,
  describeChange,
  entryExtras,
  entryFields,
  holderFields,
  isLongChange,
  type Field,
  type FieldChange,
  type Notation,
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

export const TITLES: Readonly<Record<Correction['kind'], string>> = {
  'entry-edited': 'Transaction edited',
  'entry-moved': 'Transaction moved',
  'entry-deleted': 'Transaction deleted',
  'entry-restored': 'Transaction put back',
  'holder-edited': 'Shareholder edited',
  'holder-deleted': 'Shareholder deleted',
  'holders-merged': 'Shareholders merged',
  'capital-edited': 'Capital edited',
  'distribution-deleted': 'Distribution deleted',
  'batch-removed': 'Batch removed',
  'records-lost': 'Records lost',
};

const DETAILS_ERASED = 'Their details were erased when the shareholder was deleted';
const isErased = (holder: LoggedHolder): boolean => holder.createdAt === undefined;

/** "600 transactions (12,000 shares) and 598 shareholders". */
export function describeBatch({ entries, shares, holders }: BatchTotals, marks: Marks): string {
  const quantity = `${formatDecimal(shares, marks)} share${shares === '1' ? '' : 's'}`;
  return [
    entries > 0 && `${countOf(entries, 'transaction', marks)} (${quantity})`,
    holders > 0 && countOf(holders, 'shareholder', marks),
  ]
    .filter(Boolean)
    .join(' and ');
}

function partsOf(item: Correction, state: RegisterState, { marks, moment }: Notation): Parts {
  const entered = (at?: string): Field => ({ label: 'Entered', value: at && moment(at) });
  const onWholeEntry = (entry: ShareTransaction): Parts => ({
    subject: describeEntry(state, entry, marks),
    details: [...entryExtras(entry, marks), entered(entry.createdAt)],
  });

  switch (item.kind) {
    case 'entry-edited':
      return {
        subject: describeEntry(state, item.after, marks),
        changes: changesBetween(item, (entry) => entryFields(state, entry, marks)),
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
      const changes = changesBetween(item, holderFields);
      if (before.archived !== after.archived && changes.length === 1)
        return { title: `Shareholder ${after.archived ? 'archived' : 'unarchived'}`, subject };
      return { subject, changes, remarks: [isErased(after) && DETAILS_ERASED] };
    }
    case 'holder-deleted':
      return { subject: nameAndNumber(item.before) };
    case 'holders-merged': {
      const { duplicate, after, movedEntryIds: moved, droppedEntries: dropped } = item;
      const kept = holderFields(duplicate)
        .filter(({ isText }) => isText)
        .map((field) => ({ ...field, label: `Duplicate’s ${field.label.toLowerCase()}` }));
      return {
        subject: `${nameAndNumber(duplicate)} into ${nameAndNumber(after)}`,
        remarks: [
          `${countOf(moved.length, 'transaction', marks)} moved`,
          dropped.length > 0 && `${countOf(dropped.length, 'transfer', marks)} between the two dropped`,
          isErased(after) && DETAILS_ERASED,
        ],
        changes: changesBetween(item, holderFields),
        details: [...kept, { ...entered(duplicate.createdAt), label: 'Duplicate entered' }],
      };
    }
    case 'capital-edited':
      return {
        changes: changesBetween(item, (capital) => capitalFields(capital, marks)),
      };
    case 'distribution-deleted': {
      const { pool, currency, currencyDecimals, recordDate, paymentDate, createdAt } = item.before;
      const paid = formatMoney(pool, currency, marks, currencyDecimals);
      return {
        subject: `${paid} to ${countOf(item.recipients, 'recipient', marks)}, record date ${recordDate}`,
        details: [{ label: 'Payment date', value: paymentDate }, entered(createdAt)],
      };
    }
    case 'records-lost':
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
    title = TITLES[item.kind],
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
