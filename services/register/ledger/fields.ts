import { formatCount, formatDate, formatMoney, type ShareTransaction, type Unplaced } from '@/services/rules';

import { NOT_LOGGED, type FieldTable } from '../base/fields';
import { holderLabel } from '../holders/wording';
import { TYPE_LABELS } from './wording';

/** Without a `priceCurrency`, a price keeps the one that it had, or takes the company's of its day. */
export type EntryDetails = Omit<Unplaced, 'id' | 'batchId' | 'createdAt'>;

/** How the log shows each field of a transaction. */
export const ENTRY_FIELDS: FieldTable<ShareTransaction> = {
  id: NOT_LOGGED,
  type: { label: 'Type', show: ({ type }) => TYPE_LABELS[type] },
  date: { label: 'Date', show: ({ date }, { marks }) => formatDate(date, marks) },
  seq: NOT_LOGGED,
  fromShareholderId: {
    label: 'From',
    show: ({ fromShareholderId: id }, { state }) => id && holderLabel(state, id),
  },
  toShareholderId: {
    label: 'To',
    show: ({ toShareholderId: id }, { state }) => id && holderLabel(state, id),
  },
  quantity: { label: 'Quantity', show: ({ quantity }, { marks }) => formatCount(quantity, marks) },
  pricePerShare: {
    label: 'Price per share',
    show: ({ pricePerShare: price, priceCurrency = '' }, { marks }) =>
      price && formatMoney(price, priceCurrency, marks),
  },
  priceCurrency: NOT_LOGGED,
  reference: { label: 'Reference' },
  batchId: NOT_LOGGED,
  createdAt: NOT_LOGGED,
};
