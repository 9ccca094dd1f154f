// The shares that came with a list of holders stand for all that happened up to their date.
import type { RegisterState } from '../state';
import type { DraftEntry, HolderRef } from './draft';

export const COUNTED_ALREADY =
  'The opening shares that were pasted with the holders may count this already. If so, open one of them on Ledger, remove the whole batch, and paste the holders again without their shares';

/** Tells whether an entry comes before a party's opening shares, or gives them shares on that very day. */
export function countedInOpening(state: RegisterState): (entry: DraftEntry) => boolean {
  const opening = new Set(state.batches.filter(({ kind }) => kind === 'opening-shares').map(({ id }) => id));
  const shares = state.transactions.filter(({ batchId }) => batchId && opening.has(batchId));
  const dates = new Map<HolderRef | undefined, string>(
    shares.map((each) => [each.toShareholderId, each.date]),
  );
  return ({ date, from, to }) => date < (dates.get(from) ?? '') || date <= (dates.get(to) ?? '');
}
