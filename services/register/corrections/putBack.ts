import {
  LIMITS,
  partiesOf,
  placedBySeq,
  splicedLedger,
  type Correction,
  type ShareTransaction,
} from '@/services/rules';

import { refuse, type Command } from '../command';
import { changedFields } from '../corrections/difference';
import { currentIdOf, holderById } from '../holders/directory';
import { withLedger } from '../ledger/checks';
import { withHolderIds } from '../ledger/fields';
import { entryById, indexOfEntry } from '../ledger/queries';
import type { RegisterState } from '../state';

/** The entry as it would be once the correction is undone, if there is anything to undo. */
export function entryToPutBack(state: RegisterState, item: Correction): ShareTransaction | undefined {
  if (item.kind !== 'entry-deleted' && item.kind !== 'entry-edited' && item.kind !== 'entry-moved')
    return undefined;
  const { before } = item;
  const current = entryById(state.transactions, before.id);
  // A party may have been merged into another holder since.
  const old = withHolderIds(before, (id) => currentIdOf(state.shareholders, id));

  if (item.kind === 'entry-deleted') return current ? undefined : old;
  if (!current) return undefined;
  const isOnOldDate = current.date === before.date;
  const seq = item.kind === 'entry-edited' && isOnOldDate ? current.seq : before.seq;
  if (item.kind === 'entry-moved' && !isOnOldDate) return undefined;
  const restored = { ...(item.kind === 'entry-moved' ? current : old), seq };
  return changedFields<ShareTransaction>(current, restored).length > 0 ? restored : undefined;
}

/** Restores a deleted or moved entry to its place, or an edited one to its old values. */
export function putBack(item: Correction): Command {
  return (state) => {
    const entry = entryToPutBack(state, item);
    if (!entry) return refuse({ rule: 'nothing-to-put-back' });
    if (partiesOf(entry).some((id) => !holderById(state.shareholders, id)))
      return refuse({ rule: 'party-deleted' });

    const ledger = state.transactions;
    const index = indexOfEntry(ledger, entry.id);
    if (index < 0) {
      if (ledger.length >= LIMITS.transactions) return refuse({ rule: 'too-many', records: 'transactions' });
      const outcome = withLedger(state, placedBySeq(ledger, entry, 'before'), [entry]);
      return outcome.ok
        ? {
            ...outcome,
            logged: {
              items: [{ kind: 'entry-restored', after: entryById(outcome.state.transactions, entry.id)! }],
              covers: [],
            },
          }
        : outcome;
    }
    const current = ledger[index];
    const side = current.date === entry.date && current.seq < entry.seq ? 'after' : 'before';
    return withLedger(state, placedBySeq(splicedLedger(ledger, index, 1), entry, side), [entry, current]);
  };
}
