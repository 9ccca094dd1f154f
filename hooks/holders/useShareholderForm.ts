import { useMemo, useState } from 'react';

import { useRegisterState } from '@/contexts/RegisterContext';
import { NOTHING_CHANGED, showSuccess } from '@/contexts/Toast';
import { useFigures } from '@/hooks/base/useFigures';
import { useRecordForm, type RecordForm } from '@/hooks/form/useRecordForm';
import type { ScreenProps } from '@/navigation/routes';
import {
  describeRefusal,
  holderById,
  holderWithNumber,
  isolated,
  nameAndNumber,
  namesakesOf,
  numberLabel,
  saveShareholder,
  type Change,
} from '@/services/register';
import { numbersToOffer } from '@/services/register/holders/numbers';
import {
  accept,
  isRename,
  readFormerNames,
  reject,
  shareholderReaders,
  type Shareholder,
  type ShareholderDetails,
  type Texts,
} from '@/services/rules';

type Fields = ShareholderDetails & { oldName: string; formerNames?: readonly string[] };

type ShareholderForm = {
  form: RecordForm<Fields>;
  isNew: boolean;
  /** The name that is being replaced. The field `oldName` says whether to "keep" or "drop" it. */
  replacedName?: string;
  namesakeNotice?: string;
  offeredNumber?: string;
  save(): void;
  saveAndAdd?: () => void;
};

const textsOf = (holder: Partial<Shareholder> = {}): Texts<Fields> => ({
  name: holder.name ?? '',
  oldName: 'keep',
  registrationNumber: holder.registrationNumber ?? '',
  email: holder.email ?? '',
  address: holder.address ?? '',
  formerNames: holder.formerNames?.join('\n') ?? '',
  notes: holder.notes ?? '',
});

function formerNamesIn(texts: Texts<Fields>, original?: Shareholder): readonly string[] {
  // A pasted name can hold a line break, so a list that was not touched is not split anew.
  const isUntouched = texts.formerNames === textsOf(original).formerNames;
  const listed = isUntouched ? (original?.formerNames ?? []) : texts.formerNames.split('\n');
  return original && texts.oldName === 'keep' ? [...listed, original.name] : listed;
}

export function useShareholderForm({ navigation, route }: ScreenProps<'ShareholderForm'>): ShareholderForm {
  const { id, forParty, name: soughtName } = route.params ?? {};
  const state = useRegisterState();
  const { shareholders } = state;
  const { marks } = useFigures();
  const [original] = useState(() => holderById(shareholders, id));
  const suggested = useMemo(() => numbersToOffer(state)(0), [state]);

  const form = useRecordForm<Fields>(
    textsOf(original ?? { name: soughtName }),
    {
      ...shareholderReaders,
      registrationNumber(text, texts) {
        const number = shareholderReaders.registrationNumber(text, texts);
        const holder = number.ok ? holderWithNumber(shareholders, text) : undefined;
        if (!holder || holder.id === id) return number;
        return reject(describeRefusal({ rule: 'number-taken', holder }, state, marks));
      },
      oldName: accept,
      formerNames: (_text, texts) => readFormerNames(formerNamesIn(texts, original), texts.name),
    },
    { takesReason: !!id },
  );

  function submit(onDone: (saved: Shareholder) => void): void {
    const savedBy = (change: Change): Shareholder => holderById(change.state.shareholders, change.recordId)!;
    form.submit(({ formerNames = [], ...details }) => saveShareholder({ ...details, formerNames }, id), {
      onDone: (change) => onDone(savedBy(change)),
    });
  }

  function goBackWith(saved: Shareholder): void {
    showSuccess(saved === original ? NOTHING_CHANGED : `Saved: ${nameAndNumber(saved)}`);
    if (!forParty) return navigation.goBack();
    navigation.popTo('TransactionForm', { picked: { party: forParty, holderId: saved.id } }, { merge: true });
  }

  function startNext(saved: Shareholder): void {
    form.field('name').focus();
    form.startOver(textsOf(), `Added ${nameAndNumber(saved)}`);
  }

  const name = form.understood('name');
  const namesake = name && namesakesOf(shareholders, name).find((holder) => holder.id !== id);

  return {
    form,
    isNew: !id,
    replacedName: original && isRename(original.name, form.texts.name) ? original.name : undefined,
    namesakeNotice: namesake
      ? `Another shareholder has this name (${isolated(numberLabel(namesake.registrationNumber))}). You can still save.`
      : undefined,
    offeredNumber: (!id && form.texts.registrationNumber === '' && suggested) || undefined,
    save: () => submit((saved) => form.leave(() => goBackWith(saved))),
    saveAndAdd: id || forParty ? undefined : () => submit(startNext),
  };
}
