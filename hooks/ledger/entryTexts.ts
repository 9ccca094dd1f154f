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

const partiesWith = (type: TransactionType, holderId = ''): PartyTexts =>
  PARTIES[type].from
    ? { fromShareholderId: holderId, toShareholderId: '' }
    : { fromShareholderId: '', toShareholderId: holderId };

export function blankTexts(type: TransactionType, date: string, holderId?: string): EntryTexts {
  return {
    type,
    date,
    ...partiesWith(type, holderId),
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

/** Each party keeps their own role. Only the holder whose page opened the form follows a change of type. */
export function partiesFor(type: TransactionType, texts: PartyTexts, holderId?: string): PartyTexts {
  const chosen = [texts.fromShareholderId, texts.toShareholderId].filter(Boolean);
  return chosen.length === 1 && chosen[0] === holderId ? partiesWith(type, holderId) : texts;
}
