// What the transaction form's fields hold at the start, and after a change of type.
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
type PartyTexts = Pick<EntryTexts, 'fromShareholderId' | 'toShareholderId'>;

export function blankTexts(
  type: TransactionType,
  date: string,
  priceCurrency: string,
  holderId = '',
): EntryTexts {
  const [fromShareholderId, toShareholderId] = PARTIES[type].from ? [holderId, ''] : ['', holderId];
  return {
    type,
    date,
    fromShareholderId,
    toShareholderId,
    quantity: '',
    pricePerShare: '',
    priceCurrency,
    reference: '',
  };
}

export function textsOf(entry: ShareTransaction, companyCurrency: string, marks: Marks): EntryTexts {
  const { type, date, fromShareholderId = '', toShareholderId = '', reference = '' } = entry;
  const { pricePerShare: price, priceCurrency = companyCurrency } = entry;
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

/** A holder whose party the new type lacks moves to the one that it has, if that is free. */
export function partiesFor(type: TransactionType, texts: PartyTexts): PartyTexts {
  const { fromShareholderId: from, toShareholderId: to } = texts;
  if (!PARTIES[type].from) return { fromShareholderId: '', toShareholderId: to || from };
  if (!PARTIES[type].to) return { fromShareholderId: from || to, toShareholderId: '' };
  return { fromShareholderId: from, toShareholderId: to };
}
