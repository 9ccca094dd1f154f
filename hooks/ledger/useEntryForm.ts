import { useEffect, useMemo } from 'react';

import { useMarks } from '@/contexts/MarksContext';
import { useRegisterState } from '@/contexts/RegisterContext';
import { today } from '@/hooks/base/useToday';
import { useRecordForm, type RecordForm } from '@/hooks/form/useRecordForm';
import type { ScreenProps } from '@/navigation/routes';
import {
  addEntry,
  andThen,
  currenciesUsed,
  describeEntry,
  describeRefusal,
  describeUnarchiving,
  editEntry,
  entryById,
  hasLedgerGap,
  holderById,
  isOpeningBalance,
  isSelectable,
  setArchived,
  type Change,
  type Command,
  type EntryDetails,
} from '@/services/register';
import {
  accept,
  capitalOn,
  flawOf,
  PARTIES,
  readDate,
  readNotes,
  readPrice,
  readQuantity,
  reject,
  typeableAmount,
  type Party,
  type Price,
  type Reading,
  type TransactionType,
} from '@/services/rules';

import { blankTexts, textsOf, type EntryTexts } from './entryTexts';
import { useEntryNotes } from './useEntryNotes';

type EntryForm = {
  form: RecordForm<EntryDetails>;
  isOpening: boolean;
  type: TransactionType;
  available?: number;
  supply?: string;
  currency: string;
  /** Those that the price can be in. There are none until there is a price. */
  currencies: readonly string[];
  setCurrency(currency: string): void;
  notice?: string;
  save(): void;
  saveAndAdd?: () => void;
  issueToAll?: () => void;
};

export function useEntryForm({ navigation, route }: ScreenProps<'TransactionForm'>): EntryForm {
  const { id, type: firstType = 'issue', holderId, picked } = route.params ?? {};
  const state = useRegisterState();
  const { transactions } = state;
  const marks = useMarks();
  const currencies = useMemo(() => currenciesUsed(state), [state]);
  const edited = useMemo(() => entryById(transactions, id), [transactions, id]);

  function readParty(party: Party, texts: EntryTexts): Reading<string | undefined> {
    const type = texts.type as TransactionType;
    const chosen = texts[`${party}ShareholderId`];
    if (!PARTIES[type][party]) return accept(undefined);
    if (!chosen) return reject(describeRefusal({ rule: 'unknown-party', party }, state, marks));
    const isSame = party === 'to' && flawOf(type, 1, texts.fromShareholderId, chosen) === 'same-party';
    return isSame ? reject(describeRefusal({ rule: 'same-party' }, state, marks)) : accept(chosen);
  }

  // Until the user chooses one, a price is in the company's currency of its day.
  const currencyIn = ({ priceCurrency, date }: EntryTexts): string =>
    priceCurrency || capitalOn(state.capital!, date || today()).currency;
  const priceIn = (texts: EntryTexts): Reading<Price | undefined> =>
    texts.pricePerShare.trim() === ''
      ? accept(undefined)
      : readPrice(texts.pricePerShare, currencyIn(texts), currencies, marks);

  function readOfPrice(part: keyof Price, texts: EntryTexts): Reading<string | undefined> {
    const price = priceIn(texts);
    return price.ok ? accept(price.value?.[part]) : price;
  }

  const form = useRecordForm<EntryDetails>(
    edited ? textsOf(edited, marks) : blankTexts(firstType, today(), holderId),
    {
      type: (text) => accept(text as TransactionType),
      date: (text) => readDate(text, today(), edited?.date),
      fromShareholderId: (_, texts) => readParty('from', texts),
      toShareholderId: (_, texts) => readParty('to', texts),
      quantity: (text) => readQuantity(text, marks),
      pricePerShare: (_, texts) => readOfPrice('amount', texts),
      priceCurrency: (_, texts) => readOfPrice('currency', texts),
      reference: readNotes,
    },
    { takesReason: id !== undefined },
  );

  const { set, texts, understood } = form;
  useEffect(() => picked && set(`${picked.party}ShareholderId`, picked.holderId), [picked, set]);

  const type = texts.type as TransactionType;
  const date = understood('date');
  const quantity = understood('quantity');
  const price = understood('pricePerShare');
  const currency = understood('priceCurrency') ?? currencyIn(texts);
  const [fromShareholderId, toShareholderId] = [
    understood('fromShareholderId'),
    understood('toShareholderId'),
  ];
  const { notices, ...notes } = useEntryNotes(
    { type, date, quantity, fromShareholderId, toShareholderId },
    edited,
  );

  const archived = [fromShareholderId, toShareholderId]
    .flatMap((party) => holderById(state.shareholders, party) ?? [])
    .filter((holder) => !isSelectable(holder, edited) && !hasLedgerGap(state));
  const commandFor = (details: EntryDetails): Command =>
    archived.reduce(
      (save, holder) => andThen(setArchived(holder.id, false), () => save),
      id ? editEntry(id, details) : addEntry(details),
    );

  const success = ({ state: next, recordId }: Change): string =>
    `Saved: ${describeEntry(next, entryById(next.transactions, recordId)!, marks)}`;

  function startNext(): void {
    const { priceCurrency, reference } = texts;
    form.startOver({ ...blankTexts(type, texts.date, fromShareholderId), priceCurrency, reference });
  }

  // It takes this form's place, and its date. Only other typing is worth the question before leaving.
  function issueToAll(): void {
    const open = (): void => navigation.replace('IssueToAll', { date });
    if (texts.quantity || texts.pricePerShare || texts.reference) open();
    else form.leave(open);
  }

  return {
    form,
    isOpening: !!edited && isOpeningBalance(state, edited),
    type,
    ...notes,
    currency,
    currencies: texts.pricePerShare.trim() === '' ? [] : currencies,
    setCurrency(next) {
      set('priceCurrency', next);
      // A code or sign in the text would overrule the choice.
      if (price) set('pricePerShare', typeableAmount(price, next, marks));
    },
    notice: [...archived.map(describeUnarchiving), ...notices].join('\n') || undefined,
    save: () => form.submit(commandFor, { success }),
    saveAndAdd: id ? undefined : () => form.submit(commandFor, { success, onDone: startNext }),
    issueToAll:
      !id && type === 'issue' && !texts.toShareholderId && state.position.issued > 0 ? issueToAll : undefined,
  };
}
