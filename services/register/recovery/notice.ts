// The notice that stands from an accepted loss until the user clears it.
import { byLedgerOrder, type Ledger, type ShareTransaction } from '@/services/rules';

import { refuse, type Command } from '../base/command';
import type { RegisterState } from '../base/state';
import { obstacleToRestoring } from '../corrections/putBack';
import { archivedWithShares } from '../ledger/checks';
import { entriesLike, withPresentParties } from '../ledger/queries';
import { hasLedgerGap } from '../ledger/waiting';

/** A lost notice may have been about any of these. */
const PAYMENT_COLLECTIONS = ['distributions', 'settlements', 'gaps'];

/** What the user must not rely on. It is empty where there is no notice. */
export function describeLossWarning(state: RegisterState): string {
  const lacksPayments = state.gaps.some(({ collections }) =>
    collections.some((name) => PAYMENT_COLLECTIONS.includes(name)),
  );
  const warnings = [
    hasLedgerGap(state) && 'Transactions were lost, so holdings may be wrong.',
    lacksPayments && 'Dividend records were lost. Check your bank statements before you pay anyone.',
  ];
  return warnings.filter(Boolean).join(' ') || (state.gaps.length > 0 ? 'Some records were lost.' : '');
}

/** The last values of the lost transactions that had been corrected, until they are entered again. */
export function lostCorrectedEntries(state: RegisterState): Ledger {
  if (!hasLedgerGap(state)) return [];
  const latest = new Map<string, ShareTransaction>();
  const removedBatches = new Set<string>();
  for (const item of state.corrections) {
    if (item.kind === 'entry-edited' || item.kind === 'entry-restored') latest.set(item.after.id, item.after);
    else if (item.kind === 'entry-deleted') latest.delete(item.before.id);
    else if (item.kind === 'batch-removed' && item.batchId) removedBatches.add(item.batchId);
  }
  state.transactions.concat(state.waiting).forEach(({ id }) => latest.delete(id));

  const isEntered = (entry: ShareTransaction): boolean =>
    entriesLike(state.transactions, entry).some(({ pricePerShare }) => pricePerShare === entry.pricePerShare);
  return [...latest.values()]
    .map((entry) => withPresentParties(state, entry))
    .filter((entry) => !removedBatches.has(entry.batchId ?? '') && !obstacleToRestoring(state, entry))
    .filter((entry) => !isEntered(entry))
    .sort(byLedgerOrder);
}

/** Only the user can know that all that was lost is there again. */
export const clearLossNotice: Command = (state) => {
  if (state.waiting.length > 0) return refuse({ rule: 'ledger-incomplete' });
  const refused = archivedWithShares(state, state.position.balances.keys());
  return refused ?? { ok: true, state: { ...state, gaps: [] }, recordId: '' };
};
