// Each kind of item in the log, in words.
import { formatCount, type Correction, type LoggedHolder, type ShareTransaction } from '@/services/rules';

import {
  changesBetween,
  describeChange,
  fieldsOf,
  isLongChange,
  type Field,
  type FieldChange,
  type LogEntryParts,
} from '../base/fields';
import type { RegisterState } from '../base/state';
import { countOf, type Notation } from '../base/wording';
import { describeBatch } from '../batches/wording';
import { describeCapitalChange } from '../capital/wording';
import { describeDividendChange } from '../dividends/logWords';
import { HOLDER_FIELDS, nameAndNumber } from '../holders/wording';
import { ENTRY_FIELDS } from '../ledger/fields';
import { describeEntry } from '../ledger/wording';

/** `lines` say what changed, and `details` have all else that the item keeps, for its own screen. */
type CorrectionWords = Pick<LogEntryParts, 'title' | 'subject'> & { lines: string[]; details: Field[] };

const DETAILS_ERASED = 'Their details were erased when the shareholder was deleted';
const isErased = (holder: LoggedHolder): boolean => holder.createdAt === undefined;

export function entryTitleOf(item: Correction): string {
  if (item.kind === 'entry-edited') return item.undoes ? 'Edit undone' : 'Transaction edited';
  if (item.kind === 'entry-moved') return item.undoes ? 'Move undone' : 'Transaction moved';
  if (item.kind !== 'entry-deleted') return 'Transaction put back';
  return item.gapId ? 'Transaction set aside' : 'Transaction deleted';
}

function partsOf(item: Correction, state: RegisterState, notation: Notation): LogEntryParts {
  const { marks, moment } = notation;
  const context = { state, marks };
  const { pricePerShare, reference } = ENTRY_FIELDS;
  const entered = (at?: string): Field => ({ label: 'Entered', value: at && moment(at) });
  const onWholeEntry = (entry: ShareTransaction): LogEntryParts => ({
    title: entryTitleOf(item),
    subject: describeEntry(state, entry, marks),
    details: [...fieldsOf({ pricePerShare, reference }, entry, context), entered(entry.createdAt)],
  });

  switch (item.kind) {
    case 'entry-edited':
      return {
        title: entryTitleOf(item),
        subject: describeEntry(state, item.after, marks),
        changes: changesBetween(ENTRY_FIELDS, item, context),
      };
    case 'entry-moved': {
      const [before, after] = item.places.map((place) => formatCount(place, marks));
      return {
        title: entryTitleOf(item),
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
      return { title: 'Shareholder edited', subject, changes, remarks: [isErased(after) && DETAILS_ERASED] };
    }
    case 'holder-deleted':
      return { title: 'Shareholder deleted', subject: nameAndNumber(item.before) };
    case 'holders-merged': {
      const { duplicate, after, movedEntryIds: moved, droppedEntries: dropped } = item;
      const kept = fieldsOf(HOLDER_FIELDS, duplicate, context)
        .filter(({ isText }) => isText)
        .map((field) => ({ ...field, label: `Duplicate’s ${field.label.toLowerCase()}` }));
      return {
        title: 'Shareholders merged',
        subject: `${nameAndNumber(duplicate)} into ${nameAndNumber(after)}`,
        remarks: [
          `${countOf(moved.length, 'transaction', marks)} moved`,
          ...dropped.map((entry) => `Dropped: ${describeEntry(state, entry, marks)}`),
          isErased(after) && DETAILS_ERASED,
        ],
        changes: changesBetween(HOLDER_FIELDS, item, context),
        details: [...kept, { ...entered(duplicate.createdAt), label: 'Duplicate entered' }],
      };
    }
    case 'capital-edited':
      return describeCapitalChange(item, context);
    case 'records-lost':
      return { title: 'Records lost', remarks: item.losses };
    case 'ledger-mended':
      return { title: 'Loss warning cleared', remarks: item.losses };
    case 'batch-removed':
      return {
        title: 'Batch removed',
        subject: `${describeBatch(item, marks)}, entered ${moment(item.enteredAt)}`,
      };
    default:
      return describeDividendChange(item, state, notation);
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
  const { title, subject, remarks = [], changes = [], details = [] } = partsOf(item, state, notation);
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
