import { partiesOf, type Ledger } from '@/services/rules';

import { hasTransactions } from '../holders/removal';
import type { FirstFigures, Holders } from '../state';

/** `shares` is the sum of the entries' quantities, as text since it can pass 2^53. */
export type BatchTotals = Readonly<{ enteredAt: string; holders: number; entries: number; shares: string }>;

/** What removing a batch would take away, and the holders who would stay since other records depend on them. */
export function batchById(
  { shareholders, transactions }: FirstFigures,
  batchId: string,
): { holders: Holders; entries: Ledger; staying: Holders } {
  const members = shareholders.filter((holder) => holder.batchId === batchId);
  const others = members.length > 0 ? transactions.filter((entry) => entry.batchId !== batchId) : [];
  const named = new Set(others.flatMap(partiesOf));
  const stays = ({ id, mergedIds }: Holders[number]): boolean => named.has(id) || mergedIds !== undefined;
  return {
    holders: members.filter((holder) => !stays(holder)),
    entries: transactions.filter((entry) => entry.batchId === batchId),
    staying: members.filter(stays),
  };
}

/** Holders who stayed when their batch was removed still remember it. */
export const hasAnythingToRemove = (state: FirstFigures, batchId: string): boolean =>
  state.shareholders.some(
    (holder) => holder.batchId === batchId && !holder.mergedIds && !hasTransactions(state, holder.id),
  ) || state.transactions.some((entry) => entry.batchId === batchId);

export function totalsOfBatch(holders: Holders, entries: Ledger): BatchTotals {
  return {
    enteredAt: (entries[0] ?? holders[0]).createdAt,
    holders: holders.length,
    entries: entries.length,
    shares: String(entries.reduce((sum, { quantity }) => sum + BigInt(quantity), BigInt(0))),
  };
}
