// The shares that came with a list of holders stand for all that happened up to their date.
import { holderById } from '../queries/directory';
import type { RegisterState } from '../state';
import type { DraftEntry, HolderRef } from './draft';

export const COUNTED_ALREADY =
  'The opening shares that were pasted with the holders may count this already. If so, open one of them on Ledger, remove the whole batch, and paste the holders again without their shares';

/** The date of each holder's opening shares. Such a batch has its holders, and only issues with no reference. */
function openingDates({ shareholders, transactions }: RegisterState): Map<HolderRef | undefined, string> {
  const pasted = transactions.filter(({ batchId }) => batchId);
  const histories = new Set(
    pasted.filter(({ type, reference }) => type !== 'issue' || reference).map(({ batchId }) => batchId),
  );
  const dates = new Map<HolderRef | undefined, string>();
  pasted.forEach(({ batchId, toShareholderId: id, date }) => {
    if (!histories.has(batchId) && holderById(shareholders, id)?.batchId === batchId) dates.set(id, date);
  });
  return dates;
}

/** Tells whether an entry comes before a party's opening shares, or gives them shares on that very day. */
export function countedInOpening(state: RegisterState): (entry: DraftEntry) => boolean {
  const dates = openingDates(state);
  return ({ date, from, to }) => date < (dates.get(from) ?? '') || date <= (dates.get(to) ?? '');
}
