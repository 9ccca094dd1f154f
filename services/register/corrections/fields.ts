// The fields of records as the log shows them, and how two versions of a record differ in words.
import {
  authorizedShares,
  formatCount,
  formatMoney,
  type CapitalProfile,
  type LoggedHolder,
  type Marks,
  type ShareTransaction,
} from '@/services/rules';

import type { RegisterState } from '../state';
import { holderLabel, isolated, TYPE_LABELS } from '../wording/records';
import type { Edit } from './difference';

/** How this phone writes figures, and a moment given as an ISO datetime. */
export type Notation = Readonly<{ marks: Marks; moment(at: string): string }>;

/** `isText` marks the user's own words, which are quoted and may be long. */
export type Field = Readonly<{ label: string; value?: string; isText?: boolean }>;
export type FieldChange = Readonly<{ label: string; before?: string; after?: string; isText?: boolean }>;

const LONGEST_QUOTE = 80;

const textField = (label: string, value?: string): Field => ({
  label,
  value: value || undefined,
  isText: true,
});

const ENTRY_LABELS = {
  type: 'Type',
  date: 'Date',
  fromShareholderId: 'From',
  toShareholderId: 'To',
  quantity: 'Quantity',
  pricePerShare: 'Price per share',
  reference: 'Reference',
} as const;
const ENTRY_KEYS = Object.keys(ENTRY_LABELS) as (keyof typeof ENTRY_LABELS)[];

export const changedEntryLabels = ({ before, after }: Edit<ShareTransaction>): string[] =>
  ENTRY_KEYS.filter((key) => before[key] !== after[key]).map((key) => ENTRY_LABELS[key]);

export const priceOf = (
  { pricePerShare, priceCurrency = '' }: ShareTransaction,
  marks: Marks,
): string | undefined => pricePerShare && formatMoney(pricePerShare, priceCurrency, marks);

/** The fields that `describeEntry` leaves out. */
export const entryExtras = (entry: ShareTransaction, marks: Marks): Field[] => [
  { label: ENTRY_LABELS.pricePerShare, value: priceOf(entry, marks) },
  textField(ENTRY_LABELS.reference, entry.reference),
];

export function entryFields(state: RegisterState, entry: ShareTransaction, marks: Marks): Field[] {
  const { fromShareholderId: from, toShareholderId: to } = entry;
  return [
    { label: ENTRY_LABELS.type, value: TYPE_LABELS[entry.type] },
    { label: ENTRY_LABELS.date, value: entry.date },
    { label: ENTRY_LABELS.fromShareholderId, value: from && holderLabel(state, from) },
    { label: ENTRY_LABELS.toShareholderId, value: to && holderLabel(state, to) },
    { label: ENTRY_LABELS.quantity, value: formatCount(entry.quantity, marks) },
    ...entryExtras(entry, marks),
  ];
}

export const holderFields = (holder: LoggedHolder): Field[] => [
  textField('Name', holder.name),
  textField('Registration number', holder.registrationNumber),
  textField('Former names', holder.formerNames?.join('; ')),
  textField('Email', holder.email),
  textField('Address', holder.address),
  textField('Notes', holder.notes),
  { label: 'Status', value: holder.archived ? 'archived' : 'not archived' },
];

export function capitalFields(capital: CapitalProfile, marks: Marks): Field[] {
  const { companyName, currency, authorizedCapital, parValue } = capital;
  const authorized = authorizedShares(authorizedCapital, parValue);
  return [
    textField('Company name', companyName),
    { label: 'Currency', value: currency },
    { label: 'Authorized capital', value: formatMoney(authorizedCapital, currency, marks) },
    { label: 'Par value per share', value: formatMoney(parValue, currency, marks) },
    { label: 'Authorized shares', value: authorized.ok ? formatCount(authorized.shares, marks) : undefined },
  ];
}

export function changesBetween<Item>(
  { before, after }: Edit<Item>,
  fieldsOf: (item: Item) => Field[],
): FieldChange[] {
  const now = fieldsOf(after);
  return fieldsOf(before)
    .map(({ label, value, isText }, index) => ({ label, before: value, after: now[index].value, isText }))
    .filter((change) => change.before !== change.after);
}

/** Text too long for a line of the log. Cutting it short could hide the very part that changed. */
export const isLongChange = ({ before = '', after = '', isText }: FieldChange): boolean =>
  !!isText && Math.max(before.length, after.length) > LONGEST_QUOTE;

const quoted = (text: string): string => `“${isolated(text.replace(/\n/g, ' / '))}”`;

/** "Quantity 50 → 500". */
export function describeChange(change: FieldChange): string {
  const { label, before, after, isText } = change;
  if (!isText) return `${label} ${before ?? '(none)'} → ${after ?? '(none)'}`;
  const summary = `${label} ${before && after ? 'changed' : after ? 'added' : 'removed'}`;
  if (isLongChange(change)) return summary;
  const texts = [before, after].flatMap((text) => (text ? quoted(text) : []));
  return texts.length === 2 ? `${label} ${texts.join(' → ')}` : `${summary}: ${texts[0]}`;
}
