import { useLocales } from 'expo-localization';
import { useEffect } from 'react';

import type { Question } from '@/contexts/ConfirmContext';
import { useRegisterState } from '@/contexts/RegisterContext';
import { describeRefusal, saveCapital, type CapitalDetails } from '@/services/register';
import {
  authorizedShares,
  findCurrency,
  readCapital,
  readCompanyName,
  readCurrency,
  readDecimal,
  reject,
  rejectAtOnce,
  typeableAmount,
  type Readers,
} from '@/services/rules';

import type { ScreenProps } from '@/navigation/routes';
import { useFigures } from './useFigures';
import { useRecordForm, type RecordForm } from './useRecordForm';

type CapitalForm = {
  form: RecordForm<CapitalDetails>;
  isFirstRun: boolean;
  capitalHint?: string;
  parHint?: string;
  authorized?: number;
  save(): void;
};

export function useCapitalForm({ navigation, route }: ScreenProps<'CapitalSettings'>): CapitalForm {
  const state = useRegisterState();
  const { capital: saved, position } = state;
  const { marks, money } = useFigures();
  const localCurrency = findCurrency(useLocales()[0].currencyCode ?? '')?.code ?? 'USD';

  const readers: Readers<CapitalDetails> = {
    companyName: readCompanyName,
    currency: readCurrency,
    authorizedCapital(text, { currency }) {
      const capital = readCapital(text, currency, marks);
      const isZero = capital.ok && capital.value === '0';
      return isZero ? reject(describeRefusal({ rule: 'capital-not-positive' }, state, marks)) : capital;
    },
    parValue(text, texts) {
      const par = readDecimal(text, marks, texts.currency);
      const capital = readers.authorizedCapital(texts.authorizedCapital, texts);
      if (!par.ok || !capital.ok) return par;
      const limit = authorizedShares(capital.value, par.value, position.issued);
      if (limit.ok) return par;
      // 0 is how 0.01 begins, so that error waits.
      const rejection = limit.fault.rule === 'par-not-positive' ? reject : rejectAtOnce;
      return rejection(describeRefusal(limit.fault, state, marks));
    },
  };
  const form = useRecordForm<CapitalDetails>(
    {
      companyName: saved?.companyName ?? '',
      currency: saved?.currency ?? localCurrency,
      authorizedCapital: saved ? typeableAmount(saved.authorizedCapital, saved.currency, marks) : '',
      parValue: saved ? typeableAmount(saved.parValue, saved.currency, marks) : '',
    },
    readers,
  );

  const { set } = form;
  const picked = route.params?.picked;
  useEffect(() => picked && set('currency', picked.currency), [picked, set]);

  const { currency } = form.texts;
  const capital = form.understood('authorizedCapital');
  const par = form.understood('parValue');
  const limit = capital && par ? authorizedShares(capital, par) : undefined;

  function question(): Question | undefined {
    if (!saved || !par || position.issued === 0) return undefined;
    if (currency === saved.currency && par === saved.parValue) return undefined;
    return {
      title: currency === saved.currency ? 'Change the par value?' : 'Change the currency?',
      text:
        `Before: ${money(saved.parValue, saved.currency)} per share\nAfter: ${money(par, currency)} per share\n\n` +
        'Nothing is converted or split. Every holder keeps the same number of shares, and past prices and dividends keep their own currency.',
      yes: 'Change',
    };
  }

  return {
    form,
    isFirstRun: !saved,
    capitalHint: capital && `Reads as ${currency} ${typeableAmount(capital, currency, marks)}`,
    parHint: par && `Reads as ${money(par, currency)}`,
    authorized: limit?.ok ? limit.shares : undefined,
    // After the first save, the navigator itself replaces this screen.
    save: () =>
      form.submit(saveCapital, { ask: question(), onDone: () => saved && form.leave(navigation.goBack) }),
  };
}
