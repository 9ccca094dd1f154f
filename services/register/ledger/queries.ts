import {
  changeFor,
  entriesOn,
  type Ledger,
  type Shareholder,
  type ShareTransaction,
  type TransactionType,
  type Unplaced,
} from '@/services/rules';

import { cachedBy } from '../base/cached';
import type { RegisterState } from '../base/state';
import { currentIdOf } from '../holders/directory';
import { isOpeningBalance } from './openingBalances';

export type EntryKind = TransactionType | 'opening';

// From the end, where the entries that people open mostly are.
export const indexOfEntry = (ledger: Ledger, id?: string): number =>
  id === undefined ? -1 : ledger.findLastIndex((entry) => entry.id === id);

export const entryById = (ledger: Ledger, id?: string): ShareTransaction | undefined =>
  ledger[indexOfEntry(ledger, id)];

/** An archived holder can be a party only of an entry that names them already. */
export const isSelectable = (holder: Shareholder, edited?: ShareTransaction): boolean =>
  !holder.archived || (edited !== undefined && changeFor(holder.id, edited) !== 0);

/** The entries with this date, type, parties and quantity. */
export function entriesLike(
  ledger: Ledger,
  like: Pick<Unplaced, 'date' | 'type' | 'fromShareholderId' | 'toShareholderId' | 'quantity'>,
): Ledger {
  const { date, type, fromShareholderId: from, toShareholderId: to, quantity } = like;
  return entriesOn(ledger, date).filter(
    (entry) =>
      entry.quantity === quantity &&
      entry.type === type &&
      entry.fromShareholderId === from &&
      entry.toShareholderId === to,
  );
}

/** The entry with each holder's id replaced as `idFor` says. */
export function withHolderIds(entry: ShareTransaction, idFor: (id: string) => string): ShareTransaction {
  const { fromShareholderId: from, toShareholderId: to } = entry;
  return {
    ...entry,
    ...(from && { fromShareholderId: idFor(from) }),
    ...(to && { toShareholderId: idFor(to) }),
  };
}

/** An entry from the log, whose parties may have been merged into others since. */
export const withPresentParties = (
  { shareholders }: RegisterState,
  entry: ShareTransaction,
): ShareTransaction => withHolderIds(entry, (id) => currentIdOf(shareholders, id));

/** The ids of the log items that have been put back. */
export const undoneIn = cachedBy(
  (log: RegisterState['corrections']): ReadonlySet<string> =>
    new Set(log.flatMap(({ undoes }) => undoes ?? [])),
);

/** An opening balance is stored as an issue, but is shown, filtered and searched as a kind of its own. */
export const kindOf = (state: RegisterState, entry: Pick<ShareTransaction, 'type' | 'batchId'>): EntryKind =>
  isOpeningBalance(state, entry) ? 'opening' : entry.type;
