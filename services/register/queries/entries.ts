import {
  changeFor,
  holderHistory,
  type HolderHistory,
  type Ledger,
  type Shareholder,
  type ShareTransaction,
  type TransactionType,
} from '@/services/rules';

import { derived } from './derived';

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

const byType = derived((_ledger: Ledger): Partial<Record<TransactionType, Ledger>> => ({}));

export function entriesOfType(ledger: Ledger, type: TransactionType): Ledger {
  return (byType(ledger)[type] ??= ledger.filter((entry) => entry.type === type));
}

const histories = derived((_ledger: Ledger) => new Map<string, HolderHistory>());

export function historyOf(ledger: Ledger, shareholderId: string): HolderHistory {
  const known = histories(ledger);
  if (!known.has(shareholderId)) known.set(shareholderId, holderHistory(ledger, shareholderId));
  return known.get(shareholderId)!;
}
