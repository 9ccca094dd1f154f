import { partiesOf, without, type HolderIdentity, type Marks } from '@/services/rules';

import { refuse, type Command } from '../base/command';
import type { RegisterState } from '../base/state';
import { countOf, type Consequence, type Notation } from '../base/wording';
import { batchById, totalsOfBatch } from '../batches/batch';
import { describeBatch } from '../batches/wording';
import { identityOf } from '../holders/directory';
import { nameAndNumber } from '../holders/wording';
import { withLedger } from '../ledger/checks';
import { entriesIn } from './queries';
import { describeTouched } from './touched';

/** Removes a batch's entries, and its holders bar those whom other entries name. */
export function removeBatch(batchId: string): Command {
  return (state) => {
    if (state.waiting.some((entry) => entry.batchId === batchId))
      return refuse({ rule: 'ledger-incomplete' });
    const { holders, entries } = batchById(state, batchId);
    if (holders.length + entries.length === 0) return refuse({ rule: 'not-found' });
    const outcome = withLedger(state, without(state.transactions, entries), entries);
    if (!outcome.ok) return outcome;
    const inLog = new Set(holders.length > 0 ? state.corrections.flatMap(entriesIn).flatMap(partiesOf) : []);
    const named = holders.filter(({ id }) => inLog.has(id)).map(identityOf);
    const batches = state.batches.filter(({ id }) => id !== batchId);
    return {
      ok: true,
      state: { ...outcome.state, shareholders: without(state.shareholders, holders), batches },
      recordId: batchId,
      logged: {
        items: [{ kind: 'batch-removed', batchId, ...totalsOfBatch(holders, entries), named }],
        covers: [...holders, ...entries],
      },
    };
  };
}

const MOST_NAMES = 10;

function listOf(holders: readonly HolderIdentity[], marks: Marks): string {
  const names = holders.slice(0, MOST_NAMES).map(nameAndNumber).join(', ');
  const more = holders.length - MOST_NAMES;
  return more > 0 ? `${names} and ${countOf(more, 'other', marks)}` : names;
}

export function describeBatchRemoval(
  state: RegisterState,
  batchId: string,
  { marks, moment }: Notation,
): Consequence {
  const { holders, entries, staying } = batchById(state, batchId);
  const totals = totalsOfBatch(holders, entries);
  const pasted = state.corrections.filter(({ pasteId }) => pasteId === batchId);
  const updated = pasted.flatMap((item) => (item.kind === 'holder-edited' ? item.after : []));
  const paragraphs = [
    `This removes ${describeBatch(totals, marks)}, entered ${moment(totals.enteredAt)}, with any edits made since.`,
    staying.length > 0 &&
      `${countOf(staying.length, 'shareholder', marks)} will stay, since other records depend on them: ${listOf(staying, marks)}.`,
    updated.length > 0 &&
      `The details that this paste updated stay as they are now: ${listOf(updated, marks)}.`,
    pasted.some(({ kind }) => kind === 'entry-deleted') &&
      'The opening balances that it replaced do not come back.',
    'Corrections keeps only the totals, so a batch cannot be put back.',
  ];
  return {
    text: paragraphs.filter(Boolean).join('\n\n'),
    notice: describeTouched(state, entries, [], marks),
  };
}
