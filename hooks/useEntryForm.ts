import { useEffect, useMemo } from 'react';

import { useRegisterState } from '@/contexts/RegisterContext';
import {
  addEntry,
  describeEntry,
  describeParty,
  describeRefusal,
  editEntry,
  entryById,
  historyOf,
  type Change,
  type EntryDetails as AllDetails,
} from '@/services/register';
import {
  accept,
  availability,
  PARTIES,
  readDate,
  readDecimal,
  readNotes,
  readQuantity,
  reject,
  typeableAmount,
  type Marks,
  type Party,
  type Reading,
  type ShareTransaction,
  type Texts,
  type TransactionType,
} from '@/services/rules';

import type { ScreenProps } from '@/navigation/routes';
import { useFigures } from './useFigures';
import { useRecordForm, type RecordForm } from './useRecordForm';
import { today } from './useToday';

type EntryDetails = Omit<AllDetails, 'priceCurrency'>;

type EntryForm = {
  form: RecordForm<EntryDetails>;
  isNew: boolean;
  type: TransactionType;
  setType(type: TransactionType): void;
  partyShown(party: Party): string | undefined;
  pick(party: Party): void;
  /** How many shares this entry can draw on. */
  supply?: string;
  currency: string;
  quantityHint?: string;
  priceHint?: string;
  save(): void;
  saveAndAdd?: () => void;
};

function blankTexts(type: TransactionType, date: string, holderId = ''): Texts<EntryDetails> {
  const [fromShareholderId, toShareholderId] = PARTIES[type].from ? [holderId, ''] : ['', holderId];
  return { type, date, fromShareholderId, toShareholderId, quantity: '', pricePerShare: '', reference: '' };
}

function textsOf(entry: ShareTransaction, currency: string, marks: Marks): Texts<EntryDetails> {
  const { type, date, fromShareholderId = '', toShareholderId = '', reference = '' } = entry;
  const pricePerShare = entry.pricePerShare ? typeableAmount(entry.pricePerShare, currency, marks) : '';
  return {
    type,
    date,
    fromShareholderId,
    toShareholderId,
    quantity: String(entry.quantity),
    pricePerShare,
    reference,
  };
}

export function useEntryForm({ navigation, route }: ScreenProps<'TransactionForm'>): EntryForm {
  const { id, type: firstType = 'issue', holderId, picked } = route.params ?? {};
  const state = useRegisterState();
  const { transactions } = state;
  const { marks, count, countOf, money } = useFigures();
  const edited = useMemo(() => entryById(transactions, id), [transactions, id]);
  const currency = edited?.priceCurrency ?? state.capital!.currency;

  function readParty(party: Party, texts: Texts<EntryDetails>): Reading<string | undefined> {
    const chosen = texts[`${party}ShareholderId`];
    if (!PARTIES[texts.type as TransactionType][party]) return accept(undefined);
    if (!chosen) return reject(describeRefusal({ rule: 'unknown-party', party }, state, marks));
    const isSame = party === 'to' && chosen === texts.fromShareholderId;
    return isSame ? reject(describeRefusal({ rule: 'same-party' }, state, marks)) : accept(chosen);
  }

  const form = useRecordForm<EntryDetails>(
    edited ? textsOf(edited, currency, marks) : blankTexts(firstType, today(), holderId),
    {
      type: (text) => accept(text as TransactionType),
      date: (text) => readDate(text, today(), edited?.date),
      fromShareholderId: (_, texts) => readParty('from', texts),
      toShareholderId: (_, texts) => readParty('to', texts),
      quantity: (text) => readQuantity(text, marks),
      pricePerShare: (text) => (text.trim() === '' ? accept(undefined) : readDecimal(text, marks, currency)),
      reference: readNotes,
    },
  );

  const { set, texts } = form;
  useEffect(() => picked && set(`${picked.party}ShareholderId`, picked.holderId), [picked, set]);

  const type = texts.type as TransactionType;
  const date = form.understood('date');
  const quantity = form.understood('quantity');
  const price = form.understood('pricePerShare');
  const from = texts.fromShareholderId;
  const holding = useMemo(
    () => (from && date ? availability(historyOf(transactions, from), date, edited) : undefined),
    [transactions, from, date, edited],
  );

  function describeSupply(): string | undefined {
    if (type === 'issue') {
      const unissued = state.position.unissued + (edited?.type === 'issue' ? edited.quantity : 0);
      return `${countOf(unissued, 'unissued share')} available`;
    }
    if (!holding) return undefined;
    const held = `Held ${countOf(holding.held, 'share')} on ${date}`;
    if (holding.available === holding.held) return held;
    return `${held}. Other entries leave ${count(holding.available)} available.`;
  }

  const submit = (onDone: (change: Change) => void): void =>
    form.submit((details) => (id ? editEntry(id, details) : addEntry(details)), { onDone });

  function startNext({ state: next, recordId }: Change): void {
    const entry = entryById(next.transactions, recordId)!;
    form.startOver(blankTexts(entry.type, entry.date), `Saved: ${describeEntry(next, entry, marks)}`);
  }

  return {
    form,
    isNew: !id,
    type,
    setType(next) {
      set('type', next);
      for (const party of ['from', 'to'] as const)
        if (!PARTIES[next][party]) set(`${party}ShareholderId`, '');
    },
    partyShown: (party) => describeParty(state, texts[`${party}ShareholderId`]),
    pick: (party) => navigation.navigate('HolderPicker', { party, date: date ?? today(), editedId: id }),
    supply: describeSupply(),
    currency,
    quantityHint: quantity ? `Reads as ${countOf(quantity, 'share')}` : undefined,
    priceHint: price && `Reads as ${money(price, currency)}`,
    save: () => submit(() => form.leave(navigation.goBack)),
    saveAndAdd: id ? undefined : () => submit(startNext),
  };
}
