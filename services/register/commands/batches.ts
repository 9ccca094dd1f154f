import { refuse, type Command } from '../command';
import { batchById } from '../queries/batches';
import { withLedger } from './ledgerChecks';

/** A command whose records are marked as one batch. */
export const asBatch =
  (commandFor: (batchId: string) => Command): Command =>
  (state, phone) =>
    commandFor(phone.newId())(state, phone);

/** Removes a batch's entries, and its holders bar those whom other entries name. */
export function removeBatch(batchId: string): Command {
  return (state) => {
    const { holders, entries } = batchById(state, batchId);
    if (holders.length + entries.length === 0) return refuse({ rule: 'not-found' });
    const outcome = withLedger(state, without(state.transactions, entries), entries);
    if (!outcome.ok) return outcome;
    const next = { ...outcome.state, shareholders: without(state.shareholders, holders) };
    return { ok: true, state: next, recordId: batchId, removedBatchId: batchId };
  };
}

function without<Item>(items: readonly Item[], gone: readonly Item[]): readonly Item[] {
  const isGone = new Set(gone);
  return gone.length === 0 ? items : items.filter((item) => !isGone.has(item));
}
