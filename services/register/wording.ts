import {
  formatCount,
  LIMITS,
  type Marks,
  type Shareholder,
  type ShareTransaction,
  type TransactionType,
} from '@/services/rules';
import type { Collection } from '@/services/storage/repository';

import type { OpenFailure } from './open';
import { holderById, namesakesOf } from './queries/directory';
import type { Refusal } from './refusal';
import type { RegisterState } from './state';

export const TYPE_LABELS: Readonly<Record<TransactionType, string>> = {
  issue: 'Issue',
  transfer: 'Transfer',
  buyback: 'Buyback',
};

export const countOf = (count: number, noun: string, marks: Marks): string =>
  `${formatCount(count, marks)} ${noun}${count === 1 ? '' : 's'}`;

/** Keeps a right-to-left name from pulling the figures beside it out of order. */
export const isolated = (text: string): string =>
  /[\u0590-\u08ff\u200f\u202a-\u202e\u2066-\u2069\ufb1d-\ufefc]/.test(text) ? `\u2068${text}\u2069` : text;

export const nameAndNumber = (holder: Shareholder): string =>
  `${isolated(holder.name)} (${isolated(holder.registrationNumber)})`;

/** A party of an entry, if there is one. */
export function describeParty({ shareholders }: RegisterState, id?: string): string | undefined {
  const holder = holderById(shareholders, id);
  return holder && nameAndNumber(holder);
}

/** A holder's name, with their number where someone else has the same name. */
function holderLabel({ shareholders }: RegisterState, id: string): string {
  const holder = holderById(shareholders, id);
  if (!holder) return 'a deleted shareholder';
  return namesakesOf(shareholders, holder.name).length > 1 ? nameAndNumber(holder) : isolated(holder.name);
}

export function describeParties(state: RegisterState, entry: ShareTransaction): string {
  const from = entry.fromShareholderId && `from ${holderLabel(state, entry.fromShareholderId)}`;
  const to = entry.toShareholderId && `to ${holderLabel(state, entry.toShareholderId)}`;
  return [from, to].filter(Boolean).join(' ');
}

/** The far side of an entry, as one of its parties sees it. */
export function describeOtherParty(
  state: RegisterState,
  entry: ShareTransaction,
  shareholderId: string,
): string {
  const { fromShareholderId: from, toShareholderId: to } = entry;
  if (to === shareholderId) return `from ${from ? holderLabel(state, from) : 'the company'}`;
  return `to ${to ? holderLabel(state, to) : 'treasury'}`;
}

export function describeEntry(state: RegisterState, entry: ShareTransaction, marks: Marks): string {
  const shares = countOf(entry.quantity, 'share', marks);
  return `${TYPE_LABELS[entry.type]} of ${shares} ${describeParties(state, entry)} on ${entry.date}`;
}

const RECORD_NAMES = {
  shareholders: 'shareholders',
  transactions: 'transactions',
  payoutLines: 'payout lines',
};

export function describeRefusal(refusal: Refusal, state: RegisterState, marks: Marks): string {
  const count = (value: number): string => formatCount(value, marks);
  const shares = (value: number): string => countOf(value, 'share', marks);
  const named = (holder: Shareholder): string => holderLabel(state, holder.id);

  switch (refusal.rule) {
    case 'invalid-field':
      return refusal.message;
    case 'capital-not-positive':
      return 'Authorized capital must be greater than 0';
    case 'par-not-positive':
      return 'Par value must be greater than 0';
    case 'not-a-multiple':
      return 'Authorized capital must be a multiple of par value';
    case 'too-many-shares':
      return `Authorized shares can be at most ${count(LIMITS.count)}`;
    case 'below-issued':
      return `This authorizes ${shares(refusal.authorized)}, fewer than the ${count(refusal.issued)} already issued, treasury shares included`;
    case 'bad-quantity':
      return 'The quantity must be a whole number of at least 1';
    case 'bad-parties':
    case 'unknown-party':
      return 'Choose a shareholder';
    case 'same-party':
      return 'A transfer needs two different shareholders';
    case 'overdrawn':
      return `This change leaves Shareholder ${holderLabel(state, refusal.shareholderId)} with ${count(-refusal.shortfall)} shares on ${refusal.transaction.date}.`;
    case 'over-authorized':
      return `This change issues ${shares(refusal.excess)} more than the ${count(refusal.authorized)} authorized on ${refusal.transaction.date}. Treasury shares count as issued.`;
    case 'number-taken':
      return `This registration number already belongs to ${nameAndNumber(refusal.holder)}${refusal.holder.archived ? ', who is archived' : ''}`;
    case 'has-transactions':
      return `${named(refusal.holder)} has transactions, and so cannot be deleted.`;
    case 'holds-shares':
      return `${named(refusal.holder)} holds ${shares(refusal.shares)}, and so cannot be archived.`;
    case 'archived-party':
      return `${named(refusal.holder)} is archived. Unarchive them first.`;
    case 'archived-with-shares':
      return `This change leaves ${named(refusal.holder)}, who is archived, with ${shares(refusal.shares)}. Unarchive them first.`;
    case 'too-many':
      return `The register can hold at most ${count(LIMITS[refusal.records])} ${RECORD_NAMES[refusal.records]}.`;
    case 'nothing-outstanding':
      return `No shares were outstanding on ${refusal.date}, so there is no one to pay.`;
    case 'no-capital':
      return 'Set up the company’s capital first.';
    case 'not-found':
      return 'This record is no longer in the register.';
    case 'no-neighbour':
      return 'This entry cannot move further within its date.';
    case 'stale-preview':
      return 'The register has changed. Check the new preview, then confirm again.';
    case 'not-saved':
      return 'Could not save — try again';
  }
}

export const COLLECTION_NAMES: Readonly<Record<Collection, string>> = {
  capital: 'capital profile',
  shareholders: 'shareholders',
  transactions: 'transactions',
  distributions: 'distributions',
  corrections: 'corrections',
};

export function describeOpenFailure({ problem, collection }: OpenFailure): { title: string; text: string } {
  switch (problem) {
    case 'too-large':
    case 'unreadable':
      return {
        title: `The ${COLLECTION_NAMES[collection]} could not be read`,
        text: 'Nothing has been changed. Try again, or restart the phone. Do not uninstall the app or clear its data: that would erase the register.',
      };
    case 'newer-format':
      return {
        title: 'Update the app to open this register',
        text: `A newer version of the app saved the ${COLLECTION_NAMES[collection]}. Nothing has been changed.`,
      };
    case 'open-elsewhere':
      return { title: 'The register is open in another tab', text: 'Close that tab, then try again here.' };
  }
}
