// Saved issues to all holders, against the ledger as it is now.
import {
  closeOf,
  countBefore,
  entitlementsOf,
  entriesOn,
  formatCount,
  holderHistory,
  type Batch,
  type LedgerPoint,
  type Marks,
  type ShareTransaction,
} from '@/services/rules';

import type { RegisterState } from '../base/state';
import { countOf } from '../base/wording';

/** The entries before `basis` gave the holdings. The issue's own never count, even on its record date. */
type SavedIssue = Batch & Readonly<{ kind: 'issue-to-all'; basis: LedgerPoint }>;

export function savedIssuesToAll({ batches, transactions }: RegisterState): SavedIssue[] {
  return batches.flatMap((batch) => {
    if (batch.kind !== 'issue-to-all') return [];
    const first = entriesOn(transactions, batch.issueDate).find(({ batchId }) => batchId === batch.id);
    return first
      ? { ...batch, basis: first.date === batch.recordDate ? first : closeOf(batch.recordDate) }
      : [];
  });
}

/** For an entry of an issue to all: what the ratio gives now, if that is neither what was offered nor issued. */
export function describeRatioNow(
  state: RegisterState,
  entry: ShareTransaction,
  marks: Marks,
): string | undefined {
  const { batchId, toShareholderId: id } = entry;
  const issue = savedIssuesToAll(state).find((each) => each.id === batchId);
  if (!issue || !id) return undefined;
  const { entries, balances } = holderHistory(state.transactions, id);
  const held = balances[countBefore(entries, issue.basis) - 1] ?? 0;
  const due = entitlementsOf([held], issue)?.[0];
  // Holders who were merged since have an entry each, and each was rounded down.
  const own = entries.filter((each) => each.batchId === batchId);
  const issued = own.reduce((sum, { quantity }) => sum + quantity, 0);
  if (due === undefined || due === issue.loweredFrom?.[id] || (due >= issued && due < issued + own.length))
    return undefined;
  return `The ratio now gives ${countOf(due, 'share', marks)}, on ${formatCount(held, marks)} held.`;
}
