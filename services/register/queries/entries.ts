import {
  changeFor,
  holderHistory,
  postedOfType,
  type HolderHistory,
  type Ledger,
  type Postings,
  type Shareholder,
  type ShareTransaction,
  type TransactionType,
} from '@/services/rules';

import { cachedBy } from './cached';

/** From the end, where the entries that people open mostly are. */
export function indexOfEntry(ledger: Ledger, id?: string): number {
  let index = id === undefined ? -1 : ledger.length - 1;
  while (index >= 0 && ledger[index].id !== id) index--;
  return index;
}

export const entryById = (ledger: Ledger, id?: string): ShareTransaction | undefined =>
  ledger[indexOfEntry(ledger, id)];

/** An archived holder can be a party only of an entry that names them already. */
export const isSelectable = (holder: Shareholder, edited?: ShareTransaction): boolean =>
  !holder.archived || (edited !== undefined && changeFor(holder.id, edited) !== 0);

const byType = cachedBy((_postings: Postings): Partial<Record<TransactionType, Ledger>> => ({}));

export function entriesOfType(postings: Postings, type: TransactionType): Ledger {
  return (byType(postings)[type] ??= postedOfType(postings, type));
}

const histories = cachedBy((_postings: Postings) => new Map<string, HolderHistory>());

export function historyOf(postings: Postings, shareholderId: string): HolderHistory {
  const known = histories(postings);
  if (!known.has(shareholderId)) known.set(shareholderId, holderHistory(postings, shareholderId));
  return known.get(shareholderId)!;
}
