// What the transaction form's fields hold at the start.
import type { EntryDetails } from '@/services/register';
import {
  PARTIES,
  typeableAmount,
  type Marks,
  type ShareTransaction,
  type Texts,
  type TransactionType,
} from '@/services/rules';

export type EntryTexts = Texts<EntryDetails>;
export function blankTexts(type: TransactionType, date: string, holderId = ''): EntryTexts {
  return {
    type,
    date,
    fromShareholderId: PARTIES[type].from ? holderId : '',
    toShareholderId: PARTIES[type].from ? '' : holderId,
    quantity: '',
    pricePerShare: '',
    priceCurrency: '',
    reference: '',
  };
}

export function textsOf(entry: ShareTransaction, marks: Marks): EntryTexts {
  const { type, date, fromShareholderId = '', toShareholderId = '', reference = '' } = entry;
  const { pricePerShare: price, priceCurrency = '' } = entry;
  return {
    type,
    date,
    fromShareholderId,
    toShareholderId,
    quantity: String(entry.quantity),
    pricePerShare: price ? typeableAmount(price, priceCurrency, marks) : '',
    priceCurrency,
    reference,
  };
}
