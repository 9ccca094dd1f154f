// Every field of a transaction, and how the commands, the log, a merge and the search treat it.
import {
  accept,
  capitalOn,
  formatCount,
  formatMoney,
  isDecimal,
  PARTIES,
  readCurrency,
  readDate,
  readNotes,
  reject,
  type Party,
  type Reading,
  type ShareTransaction,
  type Unplaced,
} from '@/services/rules';

import type { LoggedField } from '../base/fields';
import type { RegisterState } from '../base/state';
import { holderLabel } from '../holders/wording';
import { TYPE_LABELS } from './wording';

export type EntryContext = Readonly<{ state: RegisterState; today: string; existing?: ShareTransaction }>;

type EntryField<Name extends keyof ShareTransaction> = LoggedField<ShareTransaction> & {
  /** Checks what a replay cannot see. It is null where the value is taken as given. */
  read: ((entry: EntryDetails, context: EntryContext) => Reading<ShareTransaction[Name]>) | null;
  /** A holder's id is searched as that holder, and a merge puts the survivor's in place of the duplicate's. */
  search: 'text' | 'date' | 'holder' | 'quantity' | null;
};

/** Without a `priceCurrency`, a price keeps the one that it had, or takes the company's of its day. */
export type EntryDetails = Omit<Unplaced, 'id' | 'batchId' | 'createdAt'>;

const INTERNAL = { read: null, label: null, search: null };

const partyField = (party: Party, label: string): EntryField<`${Party}ShareholderId`> => ({
  read: (entry) => accept(PARTIES[entry.type][party] ? entry[`${party}ShareholderId`] : undefined),
  label,
  show: ({ [`${party}ShareholderId` as const]: id }, { state }) => id && holderLabel(state, id),
  search: 'holder',
});

export const ENTRY_FIELDS: { [Name in keyof Required<ShareTransaction>]: EntryField<Name> } = {
  id: INTERNAL,
  type: { read: null, label: 'Type', show: ({ type }) => TYPE_LABELS[type], search: 'text' },
  date: {
    read: ({ date }, { today, existing }) => readDate(date, today, existing?.date),
    label: 'Date',
    show: ({ date }) => date,
    search: 'date',
  },
  seq: INTERNAL,
  fromShareholderId: partyField('from', 'From'),
  toShareholderId: partyField('to', 'To'),
  quantity: {
    read: null,
    label: 'Quantity',
    show: ({ quantity }, { marks }) => formatCount(quantity, marks),
    search: 'quantity',
  },
  pricePerShare: {
    read: ({ pricePerShare: price }) =>
      price === undefined || isDecimal(price) ? accept(price) : reject('The price must be a number'),
    label: 'Price per share',
    show: ({ pricePerShare: price, priceCurrency = '' }, { marks }) =>
      price && formatMoney(price, priceCurrency, marks),
    search: null,
  },
  priceCurrency: {
    ...INTERNAL,
    read: ({ pricePerShare, priceCurrency, date }, { state, existing }) =>
      pricePerShare
        ? readCurrency(priceCurrency ?? existing?.priceCurrency ?? capitalOn(state.capital!, date).currency)
        : accept(undefined),
  },
  reference: { read: ({ reference }) => readNotes(reference), label: 'Reference', search: 'text' },
  batchId: INTERNAL,
  createdAt: INTERNAL,
};

export const ENTRY_FIELD_NAMES = Object.keys(ENTRY_FIELDS) as (keyof ShareTransaction)[];

/** The entry with each holder's id replaced as `idFor` says. */
export function withHolderIds(entry: ShareTransaction, idFor: (id: string) => string): ShareTransaction {
  const named = ENTRY_FIELD_NAMES.filter((name) => ENTRY_FIELDS[name].search === 'holder' && entry[name]);
  return { ...entry, ...Object.fromEntries(named.map((name) => [name, idFor(String(entry[name]))])) };
}
