import { byLedgerOrder, insertInOrder, without, type Ledger, type ShareTransaction } from '@/services/rules';

import type { RegisterState } from '../../base/state';
import { undoneIn, withPresentParties } from '../../ledger/queries';
import { matchWaiting } from '../../ledger/waiting';

/** Format 3 had notices only for lost transactions, and kept the entries that waited in the log. */
export function upgradeGaps(state: RegisterState): RegisterState {
  if (state.gaps.every(({ collections }) => collections)) return state;
  const { corrections, transactions, waiting } = state;
  const log = corrections.slice(corrections.findLastIndex(({ kind }) => kind === 'ledger-mended') + 1);
  const undone = undoneIn(corrections);
  const removedBatches = log.flatMap((item) => (item.kind === 'batch-removed' && item.batchId) || []);
  const items = log.flatMap((item) => (item.kind === 'entry-deleted' && item.gapId ? item : []));
  const setAside = items
    .filter(({ id, before }) => !undone.has(id) && !removedBatches.includes(before.batchId ?? ''))
    .map(({ before }) => withPresentParties(state, before));

  // An entry that the user has entered again since must not return as well.
  const isNewer = ({ createdAt }: ShareTransaction): boolean => createdAt >= items[0]?.at;
  const enteredAgain = matchWaiting(
    { waiting: setAside.filter((entry) => !isNewer(entry)) },
    transactions.concat(waiting, setAside).filter(isNewer),
  );
  return {
    ...state,
    gaps: state.gaps.map(({ id, losses }) => ({ id, losses, collections: ['transactions'] })),
    waiting: insertInOrder(waiting, without(setAside, enteredAgain) as Ledger, byLedgerOrder),
  };
}
