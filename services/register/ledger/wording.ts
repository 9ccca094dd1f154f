import {
  countThrough,
  formatDate,
  formatMoney,
  type Ledger,
  type Marks,
  type Unplaced,
} from '@/services/rules';

import type { RegisterState } from '../base/state';
import { countOf } from '../base/wording';
import { holderLabel } from '../holders/wording';
import { isOpeningBalance } from './openingBalances';
import { kindOf } from './queries';

export const TYPE_LABELS = { issue: 'Issue', transfer: 'Transfer', buyback: 'Buyback' };
export const KIND_LABELS = { ...TYPE_LABELS, opening: 'Opening balance' };

export function describeParties(state: RegisterState, entry: Unplaced): string {
  if (isOpeningBalance(state, entry) && entry.type !== 'transfer')
    return entry.toShareholderId ? `for ${holderLabel(state, entry.toShareholderId)}` : 'in treasury';
  const from = entry.fromShareholderId && `from ${holderLabel(state, entry.fromShareholderId)}`;
  const to = entry.toShareholderId && `to ${holderLabel(state, entry.toShareholderId)}`;
  return [from, to].filter(Boolean).join(' ');
}

export function describeEntry(state: RegisterState, entry: Unplaced, marks: Marks): string {
  const shares = countOf(entry.quantity, 'share', marks);
  return `${KIND_LABELS[kindOf(state, entry)]} of ${shares} ${describeParties(state, entry)} on ${formatDate(entry.date, marks)}`;
}

/** Entries are dated after today where the clock was wrong, or the phone flew west. */
export function describeFutureEntries(ledger: Ledger, today: string, marks: Marks): string | undefined {
  const entries = ledger.slice(countThrough(ledger, today));
  if (entries.length === 0) return undefined;
  const [first, last] = [entries[0], entries[entries.length - 1]].map(({ date }) => formatDate(date, marks));
  const when = first === last ? `on ${first}` : `from ${first} to ${last}`;
  const [are, them] = entries.length === 1 ? ['is', 'it'] : ['are', 'them'];
  return `${countOf(entries.length, 'transaction', marks)} ${are} dated after today, ${when}. Register counts ${them}, but a dividend recorded today does not.`;
}

export const EQUAL_ENTRY = 'The same transaction is already in the ledger.';

export const describePrice = (
  { pricePerShare, priceCurrency = '' }: Unplaced,
  marks: Marks,
): string | undefined => pricePerShare && `at ${formatMoney(pricePerShare, priceCurrency, marks)}`;
