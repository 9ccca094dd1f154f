// What the user is told before deleting an entry, putting one back or removing a batch.
import {
  changeFor,
  partiesOf,
  type Correction,
  type Distribution,
  type Marks,
  type Movement,
  type ShareTransaction,
} from '@/services/rules';

import { batchById, totalsOfBatch } from '../queries/batches';
import { distributionsTouched } from '../queries/contradictions';
import { entryById } from '../queries/entries';
import { earliestDistributionsFirst } from '../queries/payouts';
import type { Holders, RegisterState } from '../state';
import { countOf, describeEntry, describeTouched, nameAndNumber } from '../wording/records';
import { changesBetween, describeChange, entryFields, type Notation } from './fields';
import { describeBatch } from './words';

/** `notice` is there when the change touches saved dividends. */
export type Consequence = Readonly<{ text: string; notice?: string }>;

const MOST_NAMES = 10;

export const describeDeletion = (
  state: RegisterState,
  entry: ShareTransaction,
  marks: Marks,
): Consequence => ({
  text: `${describeEntry(state, entry, marks)}. It stays in Corrections, and can be put back from there.`,
  notice: describeTouched(distributionsTouched(state.distributions, entry), marks),
});

/** `restored` is what `entryToPutBack` gave. It is set against the entry as it is now, with any later edits. */
export function describePutBack(state: RegisterState, restored: ShareTransaction, marks: Marks): Consequence {
  const current = entryById(state.transactions, restored.id);
  const changes = current
    ? changesBetween({ before: current, after: restored }, (entry) => entryFields(state, entry, marks))
    : [];
  const outcome =
    changes.length > 0 ? changes.map(describeChange) : ['It returns to its place in the ledger.'];
  return {
    text: [`${describeEntry(state, current ?? restored, marks)}.`, ...outcome].join('\n'),
    notice: describeTouched(distributionsTouched(state.distributions, current, restored), marks),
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

/** The distributions on whose record date these entries, oldest first and taken together, leave someone with more or less. */
export function distributionsBehind(
  distributions: readonly Distribution[],
  entries: readonly Movement[],
): Distribution[] {
  const changes = new Map<string, number>();
  let next = 0;
  return earliestDistributionsFirst(distributions).filter(({ recordDate }) => {
    for (; next < entries.length && entries[next].date <= recordDate; next++) {
      for (const id of partiesOf(entries[next])) {
        const change = (changes.get(id) ?? 0) + changeFor(id, entries[next]);
        if (change === 0) changes.delete(id);
        else changes.set(id, change);
      }
    }
    return changes.size > 0;
  });
}

function describeStaying(staying: Holders, marks: Marks): string {
  const names = staying.slice(0, MOST_NAMES).map(nameAndNumber).join(', ');
  const more =
    staying.length > MOST_NAMES ? ` and ${countOf(staying.length - MOST_NAMES, 'other', marks)}` : '';
  return `${countOf(staying.length, 'shareholder', marks)} will stay, since other records depend on them: ${names}${more}.`;
}

export function describeBatchRemoval(
  state: RegisterState,
  batchId: string,
  { marks, moment }: Notation,
): Consequence {
  const { holders, entries, staying } = batchById(state, batchId);
  const totals = totalsOfBatch(holders, entries);
  const paragraphs = [
    `This removes ${describeBatch(totals, marks)}, entered ${moment(totals.enteredAt)}, with any edits made since.`,
    staying.length > 0 && describeStaying(staying, marks),
    'Corrections keeps only the totals, so a batch cannot be put back.',
  ];
  return {
    text: paragraphs.filter(Boolean).join('\n\n'),
    notice: describeTouched(distributionsBehind(state.distributions, entries), marks),
  };
}
