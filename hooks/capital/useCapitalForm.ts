import { useLocales } from 'expo-localization';
import { useState } from 'react';

import type { Question } from '@/contexts/ConfirmContext';
import { useRegisterState } from '@/contexts/RegisterContext';
import { NOTHING_CHANGED, showSuccess } from '@/contexts/Toast';
import { useFigures } from '@/hooks/base/useFigures';
import { today } from '@/hooks/base/useToday';
import { useRecordForm, type RecordForm } from '@/hooks/form/useRecordForm';
import type { ScreenProps } from '@/navigation/routes';
import {
  currenciesUsed,
  readEffectiveDate,
  saveCapital,
  type CapitalDetails,
  type Change,
} from '@/services/register';
import {
  accept,
  findCurrency,
  isSameCapital,
  readCompanyName,
  type CapitalTerms,
  type Texts,
} from '@/services/rules';

import { capitalReaders, capitalTexts, readCapitalFigures } from './capitalReaders';

/** `change` is "dated" or "correction". */
type Fields = CapitalDetails & { change: string; effectiveFrom?: string };

type CapitalForm = {
  form: RecordForm<Fields>;
  intro?: string;
  /** Whether the figures differ from those that transactions were entered under. */
  isChangeOfCapital: boolean;
  save(): void;
};

export function useCapitalForm({ navigation, route }: ScreenProps<'CapitalSettings'>): CapitalForm {
  const state = useRegisterState();
  const { capital: saved, position } = state;
  const { marks, money, countOf } = useFigures();
  const localCurrency = findCurrency(useLocales()[0].currencyCode ?? '')?.code ?? 'USD';
  const wasLost = !saved && state.corrections.length > 0;

  function firstCurrency(): string {
    if (!wasLost) return localCurrency;
    // Unless the surviving records are all in one currency, the user has to say.
    const used = currenciesUsed(state);
    return used.length === 1 ? used[0] : '';
  }

  function typedTerms(texts: Texts<CapitalTerms>): Partial<CapitalTerms> {
    const { authorizedCapital: capital, parValue: par } = readCapitalFigures(texts, marks);
    return {
      currency: texts.currency,
      authorizedCapital: capital.ok ? capital.value : undefined,
      parValue: par.ok ? par.value : undefined,
    };
  }
  const isChange = (texts: Texts<CapitalTerms>): boolean =>
    !!saved && state.transactions.length > 0 && !isSameCapital(saved, typedTerms(texts));

  const [initial] = useState(() => ({
    companyName: saved?.companyName ?? '',
    ...capitalTexts(saved ?? { currency: firstCurrency() }, marks),
    change: route.params?.asCorrection ? 'correction' : 'dated',
    effectiveFrom: today(),
  }));
  const form = useRecordForm<Fields>(
    initial,
    {
      companyName: readCompanyName,
      ...capitalReaders(state, marks, saved, position.issued),
      change: accept,
      effectiveFrom: (text, texts) =>
        texts.change === 'dated' && isChange(texts)
          ? readEffectiveDate(text, saved!, today())
          : accept(undefined),
    },
    { takesReason: saved !== undefined },
  );

  function question(): Question | undefined {
    const { currency = '', parValue: par } = typedTerms(form.texts);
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

  function leaveSaved({ state: next }: Change): void {
    const { parValue, currency: code } = next.capital!;
    const words = `Saved: ${countOf(next.authorized, 'authorized share')} of ${money(parValue, code)}`;
    showSuccess(next.capital === saved ? NOTHING_CHANGED : words);
    form.leave(navigation.goBack);
  }

  const intro = wasLost
    ? 'The capital profile was lost. Enter it again.'
    : 'Start with the company’s capital. You can change it later.';
  return {
    form,
    intro: saved ? undefined : intro,
    isChangeOfCapital: isChange(form.texts),
    // After the first save, the navigator itself replaces this screen.
    save: () =>
      form.submit((fields) => saveCapital(fields, fields.effectiveFrom), {
        ask: question(),
        onDone: saved && leaveSaved,
      }),
  };
}
