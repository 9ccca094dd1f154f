import { useRegisterState } from '@/contexts/RegisterContext';
import {
  describeRefusal,
  holderById,
  holderWithNumber,
  isolated,
  nameAndNumber,
  namesakesOf,
  saveShareholder,
  suggestedNumber,
  type Change,
} from '@/services/register';
import {
  reject,
  shareholderReaders,
  type Shareholder,
  type ShareholderDetails,
  type Texts,
} from '@/services/rules';

import type { ScreenProps } from '@/navigation/routes';
import { useFigures } from './useFigures';
import { useRecordForm, type RecordForm } from './useRecordForm';

type ShareholderForm = {
  form: RecordForm<ShareholderDetails>;
  isNew: boolean;
  namesakeNotice?: string;
  offeredNumber?: string;
  save(): void;
  saveAndAdd?: () => void;
};

const textsOf = (holder?: Shareholder): Texts<ShareholderDetails> => ({
  name: holder?.name ?? '',
  registrationNumber: holder?.registrationNumber ?? '',
  email: holder?.email ?? '',
  address: holder?.address ?? '',
  notes: holder?.notes ?? '',
});

export function useShareholderForm({ navigation, route }: ScreenProps<'ShareholderForm'>): ShareholderForm {
  const { id, forParty } = route.params ?? {};
  const state = useRegisterState();
  const { shareholders } = state;
  const { marks } = useFigures();

  const form = useRecordForm<ShareholderDetails>(textsOf(holderById(shareholders, id)), {
    ...shareholderReaders,
    registrationNumber(text, texts) {
      const number = shareholderReaders.registrationNumber(text, texts);
      const holder = number.ok ? holderWithNumber(shareholders, text) : undefined;
      if (!holder || holder.id === id) return number;
      return reject(describeRefusal({ rule: 'number-taken', holder }, state, marks));
    },
  });

  const submit = (onDone: (change: Change) => void): void =>
    form.submit((details) => saveShareholder(details, id), { onDone });

  function goBackWith({ recordId: holderId }: Change): void {
    if (forParty)
      navigation.popTo('TransactionForm', { picked: { party: forParty, holderId } }, { merge: true });
    else navigation.goBack();
  }

  function startNext(change: Change): void {
    form.field('name').focus();
    form.startOver(
      textsOf(),
      `Added ${nameAndNumber(holderById(change.state.shareholders, change.recordId)!)}`,
    );
  }

  const name = form.understood('name');
  // While saving, the holder just added would be their own namesake.
  const namesake =
    name && !form.status.busy && namesakesOf(shareholders, name).find((holder) => holder.id !== id);

  return {
    form,
    isNew: !id,
    namesakeNotice: namesake
      ? `Another shareholder has this name (${isolated(namesake.registrationNumber)}). You can still save.`
      : undefined,
    offeredNumber:
      (!id && form.texts.registrationNumber === '' && suggestedNumber(shareholders)) || undefined,
    save: () => submit((change) => form.leave(() => goBackWith(change))),
    saveAndAdd: id || forParty ? undefined : () => submit(startNext),
  };
}
