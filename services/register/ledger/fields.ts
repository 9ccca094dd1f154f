// Every field of a transaction, and how the commands and the log treat it.
import {
  accept,
  capitalOn,
  formatCount,
  formatDate,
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
};

/** Without a `priceCurrency`, a price keeps the one that it had, or takes the company's of its day. */
export type EntryDetails = Omit<Unplaced, 'id' | 'batchId' | 'createdAt'>;

const INTERNAL = { read: null, label: null };

const partyField = (party: Party, label: string): EntryField<`${Party}ShareholderId`> => ({
  read: (entry) => accept(PARTIES[entry.type][party] ? entry[`${party}ShareholderId`] : undefined),
  label,
  show: ({ [`${party}ShareholderId` as const]: id }, { state }) => id && holderLabel(state, id),
});

export const ENTRY_FIELDS: { [Name in keyof Required<ShareTransaction>]: EntryField<Name> } = {
  id: INTERNAL,
  type: { read: null, label: 'Type', show: ({ type }) => TYPE_LABELS[type] },
  date: {
    read: ({ date }, { today, existing }) => readDate(date, today, existing?.date),
    label: 'Date',
    show: ({ date }, { marks }) => formatDate(date, marks),
  },
  seq: INTERNAL,
  fromShareholderId: partyField('from', 'From'),
  toShareholderId: partyField('to', 'To'),
  quantity: {
    read: null,
    label: 'Quantity',
    show: ({ quantity }, { marks }) => formatCount(quantity, marks),
  },
  pricePerShare: {
    read: ({ pricePerShare: price }) =>
      price === undefined || isDecimal(price) ? accept(price) : reject('The price must be a number'),
    label: 'Price per share',
    show: ({ pricePerShare: price, priceCurrency = '' }, { marks }) =>
      price && formatMoney(price, priceCurrency, marks),
  },
  priceCurrency: {
    ...INTERNAL,
    read: ({ pricePerShare, priceCurrency, date }, { state, existing }) =>
      pricePerShare
        ? readCurrency(priceCurrency ?? existing?.priceCurrency ?? capitalOn(state.capital!, date).currency)
        : accept(undefined),
  },
  reference: { read: ({ reference }) => readNotes(reference), label: 'Reference' },
  batchId: INTERNAL,
  createdAt: INTERNAL,
};

export const ENTRY_FIELD_NAMES = Object.keys(ENTRY_FIELDS) as (keyof ShareTransaction)[];

/** The entry with each holder's id replaced as `idFor` says. */
export function withHolderIds(entry: ShareTransaction, idFor: (id: string) => string): ShareTransaction {
  const { fromShareholderId: from, toShareholderId: to } = entry;
  return {
    ...entry,
    ...(from && { fromShareholderId: idFor(from) }),
    ...(to && { toShareholderId: idFor(to) }),
  };
}
