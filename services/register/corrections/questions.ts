// What the user is told about putting an entry back.
import type { Correction, Marks, ShareTransaction } from '@/services/rules';

import { describeTouched } from '../dividends/touched';
import { ENTRY_FIELDS } from '../ledger/fields';
import { entryById } from '../ledger/queries';
import { describeEntry } from '../ledger/wording';
import type { RegisterState } from '../state';
import type { Consequence } from '../wording';
import { changesBetween, describeChange } from './fields';

/** `restored` is what `entryToPutBack` gave. It is set against the entry as it is now, with any later edits. */
export function describePutBack(state: RegisterState, restored: ShareTransaction, marks: Marks): Consequence {
  const current = entryById(state.transactions, restored.id);
  const changes = current
    ? changesBetween(ENTRY_FIELDS, { before: current, after: restored }, { state, marks })
    : [];
  const outcome =
    changes.length > 0 ? changes.map(describeChange) : ['It returns to its place in the ledger.'];
  return {
    text: [`${describeEntry(state, current ?? restored, marks)}.`, ...outcome].join('\n'),
    notice: describeTouched(state, current ? [current] : [], [restored], marks),
  };
}

/** Why an item of a kind that can be put back has nothing to put back. */
export function describeNothingToPutBack(state: RegisterState, item: Correction): string | undefined {
  if (item.kind === 'entry-deleted') return 'This transaction has been put back.';
  if (item.kind !== 'entry-edited' && item.kind !== 'entry-moved') return undefined;
  const current = entryById(state.transactions, item.before.id);
  if (!current) return 'This transaction is no longer in the ledger.';
  return current.date === item.before.date
    ? 'This transaction is back as it was before this correction.'
    : 'This transaction has been given another date since.';
}
