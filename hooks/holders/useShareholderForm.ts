import { useState } from 'react';

import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { useRecordForm, type RecordForm } from '@/hooks/form/useRecordForm';
import type { ScreenProps } from '@/navigation/routes';
import {
  describeLookalike,
  describeParty,
  describeRefusal,
  holderById,
  holderWithNumber,
  numbersToOffer,
  saveShareholder,
  type Change,
  type RegisterState,
} from '@/services/register';
import {
  accept,
  readFormerNames,
  readFormerNumbers,
  reject,
  shareholderReaders,
  type Reading,
  type Shareholder,
  type ShareholderDetails,
  type Texts,
} from '@/services/rules';

type Fields = ShareholderDetails &
  Record<'oldName' | 'oldNumber', string> &
  Pick<Shareholder, 'formerNames' | 'formerNumbers'>;

type ShareholderForm = {
  form: RecordForm<Fields>;
  /** As they were when the form opened. The fields `oldName` and `oldNumber` say whether to "keep" or "drop" those. */
  original?: Shareholder;
  nameNotice?: string;
  numberNotice?: string;
  save(): void;
  saveAndAdd?: () => void;
};

const textsOf = (holder: Partial<Shareholder> = {}): Texts<Fields> => ({
  name: holder.name ?? '',
  oldName: 'keep',
  oldNumber: 'keep',
  registrationNumber: holder.registrationNumber ?? '',
  email: holder.email ?? '',
  address: holder.address ?? '',
  formerNames: holder.formerNames?.join('\n') ?? '',
  formerNumbers: holder.formerNumbers?.join('\n') ?? '',
  notes: holder.notes ?? '',
});

/** A new holder starts with the next number, and with what was searched for as their name, number or email. */
function newHolder(state: RegisterState, sought = ''): Partial<Shareholder> {
  const text = sought.trim().replace(/^(no\.?|#)\s*(?=\d)/i, '');
  // Letters may lead, as in RN-7 or M 7, but "Fund 2" and "3M" are names.
  const isNumber = /^(\p{L}{1,2} |[^\s\p{N}]*)\p{N}([^\s\p{L}]*)$/u.test(text);
  return isNumber
    ? { registrationNumber: text }
    : { [/^\S+@\S*$/.test(text) ? 'email' : 'name']: text, registrationNumber: numbersToOffer(state)(0) };
}

function formerNamesIn(texts: Texts<Fields>, original?: Shareholder): readonly string[] {
  // A pasted name can hold a line break, so a list that was not touched is not split anew.
  const isUntouched = texts.formerNames === textsOf(original).formerNames;
  const listed = isUntouched ? (original?.formerNames ?? []) : texts.formerNames.split('\n');
  return original && texts.oldName === 'keep' ? [...listed, original.name] : listed;
}

function formerNumbersIn(
  texts: Texts<Fields>,
  original?: Shareholder,
): Reading<readonly string[] | undefined> {
  const isUntouched = texts.formerNumbers === textsOf(original).formerNumbers;
  if (!original || (isUntouched && texts.registrationNumber === original.registrationNumber))
    return accept(original?.formerNumbers);
  const kept = texts.oldNumber === 'keep' ? [original.registrationNumber] : [];
  return readFormerNumbers([...texts.formerNumbers.split('\n'), ...kept], texts.registrationNumber);
}

export function useShareholderForm({ navigation, route }: ScreenProps<'ShareholderForm'>): ShareholderForm {
  const { id, forParty, sought = '' } = route.params ?? {};
  const state = useRegisterState();
  const { shareholders } = state;
  const { marks } = useFigures();
  const [original] = useState(() => holderById(shareholders, id));
  const [initial] = useState(() => textsOf(original ?? newHolder(state, sought)));

  const form = useRecordForm<Fields>(
    initial,
    {
      ...shareholderReaders,
      registrationNumber(text, texts) {
        const number = shareholderReaders.registrationNumber(text, texts);
        const holder = number.ok ? holderWithNumber(shareholders, text) : undefined;
        if (!holder || holder.id === id) return number;
        return reject(describeRefusal({ rule: 'number-taken', holder }, state, marks));
      },
      oldName: accept,
      oldNumber: accept,
      formerNumbers: (_text, texts) => formerNumbersIn(texts, original),
      formerNames: (_text, texts) => readFormerNames(formerNamesIn(texts, original), texts.name),
    },
    { takesReason: !!id },
  );

  function submit(onDone: (change: Change) => void): void {
    const success = (change: Change): string => `Saved: ${describeParty(change.state, change.recordId)}`;
    form.submit(({ formerNames = [], ...details }) => saveShareholder({ ...details, formerNames }, id), {
      success,
      onDone,
    });
  }

  function goBackWith(holderId: string): void {
    if (!forParty) return navigation.goBack();
    navigation.popTo('TransactionForm', { picked: { party: forParty, holderId } }, { merge: true });
  }

  function startNext(change: Change): void {
    form.field('name').focus();
    form.startOver(textsOf(newHolder(change.state)));
  }

  const name = form.understood('name');
  const number = form.understood('registrationNumber');

  return {
    form,
    original,
    nameNotice: name && describeLookalike(state, name, '', id),
    numberNotice:
      number && number !== initial.registrationNumber ? describeLookalike(state, '', number, id) : undefined,
    save: () => submit(({ recordId }) => form.leave(() => goBackWith(recordId))),
    saveAndAdd: id || forParty ? undefined : () => submit(startNext),
  };
}
