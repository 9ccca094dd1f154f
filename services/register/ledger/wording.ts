import type { Ledger, Marks, ShareTransaction, TransactionType, Unplaced } from '@/services/rules';

import { describeTouched } from '../dividends/touched';
import { holderLabel } from '../holders/wording';
import type { FirstFigures, RegisterState } from '../state';
import { countOf, type Consequence } from '../wording';

export const TYPE_LABELS: Readonly<Record<TransactionType, string>> = {
  issue: 'Issue',
  transfer: 'Transfer',
  buyback: 'Buyback',
};

export function describeParties(state: FirstFigures, entry: Unplaced): string {
  const from = entry.fromShareholderId && `from ${holderLabel(state, entry.fromShareholderId)}`;
  const to = entry.toShareholderId && `to ${holderLabel(state, entry.toShareholderId)}`;
  return [from, to].filter(Boolean).join(' ');
}

/** The far side of an entry, as one of its parties sees it. */
export function describeOtherParty(state: FirstFigures, entry: Unplaced, shareholderId: string): string {
  const { fromShareholderId: from, toShareholderId: to } = entry;
  if (to === shareholderId) return `from ${from ? holderLabel(state, from) : 'the company'}`;
  return `to ${to ? holderLabel(state, to) : 'treasury'}`;
}

export function describeEntry(state: FirstFigures, entry: Unplaced, marks: Marks): string {
  const shares = countOf(entry.quantity, 'share', marks);
  return `${TYPE_LABELS[entry.type]} of ${shares} ${describeParties(state, entry)} on ${entry.date}`;
}

/** The notice on Register and New Distribution, given what `entriesAfter` found for today. */
export function describeFutureEntries(entries: Ledger, marks: Marks): string | undefined {
  if (entries.length === 0) return undefined;
  const [first, last] = [entries[0].date, entries[entries.length - 1].date];
  const when = first === last ? `on ${first}` : `from ${first} to ${last}`;
  const [are, them] = entries.length === 1 ? ['is', 'it'] : ['are', 'them'];
  return `${countOf(entries.length, 'transaction', marks)} ${are} dated after today, ${when}. Register counts ${them}, but a dividend recorded today does not.`;
}

export const describeDeletion = (
  state: RegisterState,
  entry: ShareTransaction,
  marks: Marks,
): Consequence => ({
  text: `${describeEntry(state, entry, marks)}. It stays in Corrections, and can be put back from there.`,
  notice: describeTouched(state, [entry], [], marks),
});
