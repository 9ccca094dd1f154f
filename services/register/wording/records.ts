// Holders and entries in words.
import {
  formatCount,
  type Distribution,
  type HolderIdentity,
  type Ledger,
  type Marks,
  type PayoutLine,
  type TransactionType,
  type Unplaced,
} from '@/services/rules';

import { cachedBy } from '../queries/cached';
import { currentIdOf, holderById, namesakesOf } from '../queries/directory';
import type { RegisterState } from '../state';

export const TYPE_LABELS: Readonly<Record<TransactionType, string>> = {
  issue: 'Issue',
  transfer: 'Transfer',
  buyback: 'Buyback',
};

export const countOf = (count: number, noun: string, marks: Marks): string =>
  `${formatCount(count, marks)} ${noun}${Math.abs(count) === 1 ? '' : 's'}`;

/** Keeps a right-to-left name from pulling the figures beside it out of order. */
export const isolated = (text: string): string =>
  /[\u0590-\u08ff\u200f\u202a-\u202e\u2066-\u2069\ufb1d-\ufefc]/.test(text) ? `\u2068${text}\u2069` : text;

export const nameAndNumber = (holder: HolderIdentity): string =>
  `${isolated(holder.name)} (${isolated(holder.registrationNumber)})`;

/** Whom a payout line was saved for. */
export const payeeOf = (line: PayoutLine): HolderIdentity => ({
  id: line.shareholderId,
  name: line.nameAtTime,
  registrationNumber: line.registrationNumberAtTime,
});

/** A registration number that stands alone. One with no letter could be taken for a count of shares. */
export const numberLabel = (registrationNumber: string): string =>
  /\p{L}/u.test(registrationNumber) ? registrationNumber : `No. ${registrationNumber}`;

/** A party of an entry, if there is one. */
export function describeParty({ shareholders }: RegisterState, id?: string): string | undefined {
  const holder = holderById(shareholders, id);
  return holder && nameAndNumber(holder);
}

const departedHolders = cachedBy((log: RegisterState['corrections']) => {
  const departed = new Map<string, HolderIdentity>();
  log.forEach((item) => {
    if (item.kind === 'holder-deleted') departed.set(item.before.id, item.before);
    if (item.kind === 'holders-merged') departed.set(item.duplicate.id, item.duplicate);
  });
  return departed;
});

/** A holder's name, with their number where someone else has the same name or they have left the register. */
export function holderLabel({ shareholders, corrections }: RegisterState, id: string): string {
  const holder = holderById(shareholders, id);
  if (holder)
    return namesakesOf(shareholders, holder.name).length > 1 ? nameAndNumber(holder) : isolated(holder.name);
  const departed =
    departedHolders(corrections).get(id) ?? holderById(shareholders, currentIdOf(shareholders, id));
  return departed ? nameAndNumber(departed) : 'a deleted shareholder';
}

export function describeParties(state: RegisterState, entry: Unplaced): string {
  const from = entry.fromShareholderId && `from ${holderLabel(state, entry.fromShareholderId)}`;
  const to = entry.toShareholderId && `to ${holderLabel(state, entry.toShareholderId)}`;
  return [from, to].filter(Boolean).join(' ');
}

/** The far side of an entry, as one of its parties sees it. */
export function describeOtherParty(state: RegisterState, entry: Unplaced, shareholderId: string): string {
  const { fromShareholderId: from, toShareholderId: to } = entry;
  if (to === shareholderId) return `from ${from ? holderLabel(state, from) : 'the company'}`;
  return `to ${to ? holderLabel(state, to) : 'treasury'}`;
}

export function describeEntry(state: RegisterState, entry: Unplaced, marks: Marks): string {
  const shares = countOf(entry.quantity, 'share', marks);
  return `${TYPE_LABELS[entry.type]} of ${shares} ${describeParties(state, entry)} on ${entry.date}`;
}

/** The notice before a change to the ledger, given what `distributionsTouched` found. */
export function describeTouched(touched: readonly Distribution[], marks: Marks): string | undefined {
  if (touched.length === 0) return undefined;
  const dividends = countOf(touched.length, 'saved dividend', marks);
  return `This changes the holdings behind ${dividends}, from ${touched[0].recordDate}. What was paid stays as saved, and Dividends shows any difference.`;
}

/** The notice on Register and New Distribution, given what `entriesAfter` found for today. */
export function describeFutureEntries(entries: Ledger, marks: Marks): string | undefined {
  if (entries.length === 0) return undefined;
  const [first, last] = [entries[0].date, entries[entries.length - 1].date];
  const when = first === last ? `on ${first}` : `from ${first} to ${last}`;
  const [are, them] = entries.length === 1 ? ['is', 'it'] : ['are', 'them'];
  return `${countOf(entries.length, 'transaction', marks)} ${are} dated after today, ${when}. Register counts ${them}, but a dividend recorded today does not.`;
}
