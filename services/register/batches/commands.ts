import { partiesOf, without, type BatchTerms } from '@/services/rules';

import { refuse, type Command } from '../command';
import { entriesIn } from '../corrections/queries';
import { identityOf } from '../holders/directory';
import { withLedger } from '../ledger/checks';
import { batchById, totalsOfBatch } from './queries';

/** A command whose records are marked as one batch, which is stored with what it is. */
export function asBatch(terms: BatchTerms, commandFor: (batchId: string) => Command): Command {
  return (state, phone) => {
    const batch = { id: phone.newId(), ...terms, createdAt: phone.now().toISOString() };
    return commandFor(batch.id)({ ...state, batches: [...state.batches, batch] }, phone);
  };
}

/** Removes a batch's entries, and its holders bar those whom other entries name. */
export function removeBatch(batchId: string): Command {
  return (state) => {
    const { holders, entries } = batchById(state, batchId);
    if (holders.length + entries.length === 0) return refuse({ rule: 'not-found' });
    const outcome = withLedger(state, without(state.transactions, entries), entries);
    if (!outcome.ok) return outcome;
    const inLog = new Set(holders.length > 0 ? state.corrections.flatMap(entriesIn).flatMap(partiesOf) : []);
    const named = holders.filter(({ id }) => inLog.has(id)).map(identityOf);
    const batches = without(
      state.batches,
      state.batches.filter(({ id }) => id === batchId),
    );
    return {
      ok: true,
      state: { ...outcome.state, shareholders: without(state.shareholders, holders), batches },
      recordId: batchId,
      logged: {
        items: [{ kind: 'batch-removed', batchId, ...totalsOfBatch(holders, entries), named }],
        covers: [...holders, ...entries],
      },
    };
  };
}
