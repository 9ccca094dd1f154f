// Format 3 stored the kind 'opening-shares' for every list of holders, even one pasted into a ledger in use.
import { groupedBy, type Batch, type ShareTransaction } from '@/services/rules';

import type { RegisterState } from '../../base/state';
import { entriesIn } from '../../corrections/queries';

const isOlder = ({ kind }: { kind: string }): boolean => kind === 'opening-shares';

/** Every entry that the ledger has or had, as it was entered. The log has the first version of each that changed. */
function entriesAsEntered({ corrections, transactions }: RegisterState): ShareTransaction[] {
  const byId = new Map<string, ShareTransaction>();
  for (const entry of corrections.flatMap(entriesIn).concat(transactions))
    if (!byId.has(entry.id)) byId.set(entry.id, entry);
  return [...byId.values()];
}

/** Whether the ledger had entries at a moment: those that it still has, or that were deleted afterwards. */
const wasInUse = ({ transactions, corrections }: RegisterState, at: string): boolean =>
  transactions.some(({ createdAt }) => createdAt < at) ||
  corrections.some(
    (item) =>
      item.at > at &&
      ((item.kind === 'entry-deleted' && item.before.createdAt < at) ||
        (item.kind === 'batch-removed' && item.entries > 0 && item.enteredAt < at)),
  );

/** The list's one date was not stored. It may be the last date, if that is shared or is the day of the paste. */
function sharedDateOf({ createdAt }: Batch, entries: readonly ShareTransaction[]): string | undefined {
  const dates = entries.map(({ date }) => date).sort();
  const last = dates.pop();
  return last && (dates.length === 0 || dates.includes(last) || createdAt.startsWith(last))
    ? last
    : undefined;
}

export function upgradeBatches(state: RegisterState): RegisterState {
  if (!state.batches.some(isOlder)) return state;
  const entriesByBatch = groupedBy(entriesAsEntered(state), ({ batchId = '' }) => batchId);
  // A list of holders made a buyback only to store treasury shares, and only from the stand-in.
  const standIns = new Set<string | undefined>();
  const batches = state.batches.map((batch): Batch => {
    if (!isOlder(batch)) return batch;
    const { id, createdAt } = batch;
    const entries = entriesByBatch.get(id) ?? [];
    entries.forEach(({ type, fromShareholderId }) => type === 'buyback' && standIns.add(fromShareholderId));
    return wasInUse(state, createdAt)
      ? { id, createdAt, kind: 'pasted-issues' }
      : { id, createdAt, kind: 'opening-balances', heldOn: sharedDateOf(batch, entries) };
  });
  if (standIns.size === 0) return { ...state, batches };
  // One who was unarchived, or had a duplicate merged into them, has since been used as a real holder.
  const shareholders = state.shareholders.map((holder) =>
    holder.archived && !holder.mergedIds?.length && standIns.has(holder.id)
      ? { ...holder, isStandIn: true as const }
      : holder,
  );
  return { ...state, batches, shareholders };
}
