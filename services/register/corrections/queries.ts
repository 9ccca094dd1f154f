// Finding items in the log.
import {
  groupedBy,
  type Correction,
  type Ledger,
  type Shareholder,
  type ShareTransaction,
} from '@/services/rules';

import { cachedBy } from '../base/cached';
import type { RegisterState } from '../base/state';
import { currentIdOf, holderById, idsOf } from '../holders/directory';
import { entryById } from '../ledger/queries';

type Log = RegisterState['corrections'];

/** The id of the entry, holder, capital or distribution that an item is about. Of a merge, the holder who stayed. */
export function subjectOf(item: Correction): string | undefined {
  if ('after' in item) return item.after.id;
  return 'before' in item ? item.before.id : undefined;
}

/** Newest first: the whole log, or the corrections of an entry, or of a holder and those merged into them. */
export function findCorrections(log: Log, holders: readonly Shareholder[], recordId?: string): Log {
  if (recordId === undefined) return log.slice().reverse();
  const holder = holderById(holders, recordId);
  const ids: (string | undefined)[] = holder ? idsOf(holder) : [recordId];
  const isAbout = (item: Correction): boolean =>
    ids.includes(subjectOf(item)) ||
    (item.kind === 'holders-merged' &&
      (item.movedEntryIds.includes(recordId) || item.droppedEntries.some(({ id }) => id === recordId)));
  return log.filter(isAbout).reverse();
}

/** The entry or holder that an item is about, if it is still in the register. */
export function recordOf(
  { transactions, shareholders }: RegisterState,
  item: Correction,
): { entry?: ShareTransaction; holder?: Shareholder } {
  const id = subjectOf(item);
  if (item.kind.startsWith('entry-')) return { entry: entryById(transactions, id) };
  return { holder: holderById(shareholders, id && currentIdOf(shareholders, id)) };
}

/** Each version of an entry that an item keeps. */
export function entriesIn(item: Correction): Ledger {
  if (item.kind === 'entry-edited') return [item.before, item.after];
  if (item.kind === 'entry-deleted') return [item.before];
  if (item.kind === 'holders-merged') return item.droppedEntries;
  return item.kind === 'entry-moved' || item.kind === 'entry-restored' ? [item.after] : [];
}

export const correctionsByPaste = cachedBy((log: Log) =>
  groupedBy(
    log.filter(({ pasteId }) => pasteId),
    ({ pasteId }) => pasteId!,
  ),
);

/** One item stands for each paste. */
export function withPastesAsOne(items: Log): Log {
  const seen = new Set<string>();
  return items.filter(({ pasteId }) => !pasteId || (!seen.has(pasteId) && seen.add(pasteId)));
}
