import type { BatchTerms, Ledger } from '@/services/rules';

import type { Command } from '../base/command';
import type { Holders, RegisterState } from '../base/state';
import { payeeIdsOf } from '../dividends/accounts';

/** `shares` is the sum of the entries' quantities, as text since it can pass 2^53. */
export type BatchTotals = Readonly<{ enteredAt: string; holders: number; entries: number; shares: string }>;

/** What removing a batch would take away, and the holders who would stay since other records depend on them. */
export function batchById(
  state: RegisterState,
  batchId: string,
): { holders: Holders; entries: Ledger; staying: Holders } {
  const { shareholders, transactions, waiting } = state;
  const members = shareholders.filter((holder) => holder.batchId === batchId);
  const named = new Set<string | undefined>(members.length > 0 ? payeeIdsOf(state) : []);
  for (const entry of members.length > 0 ? transactions.concat(waiting) : [])
    if (entry.batchId !== batchId) named.add(entry.fromShareholderId).add(entry.toShareholderId);
  const stays = ({ id, mergedIds }: Holders[number]): boolean => named.has(id) || mergedIds !== undefined;
  return {
    holders: members.filter((holder) => !stays(holder)),
    entries: transactions.filter((entry) => entry.batchId === batchId),
    staying: members.filter(stays),
  };
}

/** Holders who stayed when their batch was removed still remember it. */
export const hasAnythingToRemove = (state: RegisterState, batchId: string): boolean =>
  state.transactions.some((entry) => entry.batchId === batchId) ||
  batchById(state, batchId).holders.length > 0;

export function totalsOfBatch(holders: Holders, entries: Ledger): BatchTotals {
  return {
    enteredAt: (entries[0] ?? holders[0]).createdAt,
    holders: holders.length,
    entries: entries.length,
    shares: String(entries.reduce((sum, { quantity }) => sum + BigInt(quantity), BigInt(0))),
  };
}

/** A command whose records are marked as one batch, which is stored with what it is. */
export function asBatch(terms: BatchTerms, commandFor: (batchId: string) => Command): Command {
  return (state, environment) => {
    const batch = { id: environment.newId(), ...terms, createdAt: environment.now().toISOString() };
    return commandFor(batch.id)({ ...state, batches: [...state.batches, batch] }, environment);
  };
}
