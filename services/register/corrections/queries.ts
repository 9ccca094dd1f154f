// Finding items in the log. It can be as long as the ledger, so each walk through it is a Work.
import { type Correction, type Shareholder, type ShareTransaction, type Work } from '@/services/rules';

import { currentIdOf, holderById, idsOf } from '../queries/directory';
import { entryById } from '../queries/entries';
import type { RegisterState } from '../state';

type Log = RegisterState['corrections'];

const ITEMS_PER_STEP = 1000;

/** The id of the entry, holder, capital or distribution that an item is about. Of a merge, the holder who stayed. */
export function subjectOf(item: Correction): string | undefined {
  if ('after' in item) return item.after.id;
  return 'before' in item ? item.before.id : undefined;
}

/** Visits the items, newest first, with the id of each record that they changed. */
function* walking(log: Log, visit: (recordId: string, item: Correction) => void): Work<void> {
  for (let index = log.length - 1; index >= 0; index--) {
    const item = log[index];
    const subject = subjectOf(item);
    if (subject) visit(subject, item);
    if (item.kind === 'holders-merged') {
      item.movedEntryIds.forEach((id) => visit(id, item));
      item.droppedEntries.forEach(({ id }) => visit(id, item));
    }
    if (index > 0 && index % ITEMS_PER_STEP === 0) yield 1 - index / log.length;
  }
}

/** The ids of all records that have been corrected. */
export function* findCorrected(log: Log): Work<ReadonlySet<string>> {
  const ids = new Set<string>();
  yield* walking(log, (id) => ids.add(id));
  return ids;
}

/** Newest first: the whole log, or the corrections of an entry, or of a holder and those merged into them. */
export function* findCorrections(log: Log, holders: readonly Shareholder[], recordId?: string): Work<Log> {
  if (recordId === undefined) return log.slice().reverse();
  const holder = holderById(holders, recordId);
  const ids = new Set(holder ? idsOf(holder) : [recordId]);
  const found: Correction[] = [];
  yield* walking(log, (id, item) => ids.has(id) && found.push(item));
  return found;
}

export const correctionById = (log: Log, id: string): Correction | undefined =>
  log.findLast((item) => item.id === id);

/** The entry or holder that an item is about, if it is still in the register. */
export function recordOf(
  { transactions, shareholders }: RegisterState,
  item: Correction,
): { entry?: ShareTransaction; holder?: Shareholder } {
  const id = subjectOf(item);
  if (item.kind.startsWith('entry-')) return { entry: entryById(transactions, id) };
  return { holder: holderById(shareholders, id && currentIdOf(shareholders, id)) };
}

export type MergedEntry = Readonly<{ entry: ShareTransaction; isDropped: boolean }>;

/** The transfers that a merge dropped, then the entries that it moved as they are now, bar any deleted since. */
export function entriesOfMerge({ transactions }: RegisterState, item: Correction): MergedEntry[] {
  if (item.kind !== 'holders-merged') return [];
  const movedIds = new Set(item.movedEntryIds);
  const moved = transactions.filter(({ id }) => movedIds.has(id));
  return [
    ...item.droppedEntries.map((entry) => ({ entry, isDropped: true })),
    ...moved.map((entry) => ({ entry, isDropped: false })),
  ];
}
