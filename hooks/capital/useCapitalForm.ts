import { useLocales } from 'expo-localization';
import { useEffect } from 'react';

import type { Question } from '@/contexts/ConfirmContext';
import { useRegisterState } from '@/contexts/RegisterContext';
import { NOTHING_CHANGED, showSuccess } from '@/contexts/Toast';
import { useFigures } from '@/hooks/base/useFigures';
import { useRecordForm, type RecordForm } from '@/hooks/form/useRecordForm';
import type { ScreenProps } from '@/navigation/routes';
import { describeRefusal, saveCapital, type CapitalDetails, type Change } from '@/services/register';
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
  type Reading,
  type Texts,
} from '@/services/rules';

const ZERO_RULES = { authorizedCapital: 'capital-not-positive', parValue: 'par-not-positive' } as const;
type Figure = keyof typeof ZERO_RULES;

type CapitalForm = {
  form: RecordForm<CapitalDetails>;
  isFirstRun: boolean;
  intro?: string;
  capitalHint?: string;
  parHint?: string;
  authorized?: number;
  save(): void;
};

export function useCapitalForm({ navigation, route }: ScreenProps<'CapitalSettings'>): CapitalForm {
  const state = useRegisterState();
  const { capital: saved, position } = state;
  const { marks, money, countOf } = useFigures();
  const localCurrency = findCurrency(useLocales()[0].currencyCode ?? '')?.code ?? 'USD';

  const initial = {
    companyName: saved?.companyName ?? '',
    currency: saved?.currency ?? localCurrency,
    authorizedCapital: saved ? typeableAmount(saved.authorizedCapital, saved.currency, marks) : '',
    parValue: saved ? typeableAmount(saved.parValue, saved.currency, marks) : '',
  };

  /** Reads one of the two figures. A fault of the pair is the capital's once that is changed, and else par's. */
  function readFigure(field: Figure, texts: Texts<CapitalDetails>): Reading<string> {
    const capital = readCapital(texts.authorizedCapital, texts.currency, marks);
    const par = readDecimal(texts.parValue, marks, texts.currency);
    const own = field === 'parValue' ? par : capital;
    if (own.ok && own.value === '0')
      return reject(describeRefusal({ rule: ZERO_RULES[field] }, state, marks));
    if (!capital.ok || !par.ok || capital.value === '0' || par.value === '0') return own;

    const limit = authorizedShares(capital.value, par.value, position.issued);
    const blamed = saved && capital.value !== saved.authorizedCapital ? 'authorizedCapital' : 'parValue';
    if (limit.ok || blamed !== field) return own;
    // A capital passes through figures that are too small as it is typed, so its errors wait.
    return (field === 'parValue' ? rejectAtOnce : reject)(describeRefusal(limit.fault, state, marks));
  }

  const readers: Readers<CapitalDetails> = {
    companyName: readCompanyName,
    currency: readCurrency,
    authorizedCapital: (_text, texts) => readFigure('authorizedCapital', texts),
    parValue: (_text, texts) => readFigure('parValue', texts),
  };
  const form = useRecordForm<CapitalDetails>(initial, readers, { takesReason: saved !== undefined });

  const { set } = form;
  const picked = route.params?.picked;
  useEffect(() => picked && set('currency', picked.currency), [picked, set]);

  const { currency } = form.texts;
  // Each figure is shown as understood even while the two do not fit together.
  const [capital, par] = [
    readCapital(form.texts.authorizedCapital, currency, marks),
    readDecimal(form.texts.parValue, marks, currency),
  ].map((reading) => (reading.ok ? reading.value : undefined));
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

  function leaveSaved({ state: next }: Change): void {
    const { parValue, currency: code } = next.capital!;
    const words = `Saved: ${countOf(next.authorized, 'authorized share')} of ${money(parValue, code)}`;
    showSuccess(next.capital === saved ? NOTHING_CHANGED : words);
    form.leave(navigation.goBack);
  }

  return {
    form,
    isFirstRun: !saved,
    intro: saved
      ? undefined
      : state.shareholders.length > 0
        ? 'The capital profile was lost. Enter it again.'
        : 'Start your share register with the company’s capital. You can change it later.',
    capitalHint: capital && `Reads as ${currency} ${typeableAmount(capital, currency, marks)}`,
    parHint: par && `Reads as ${money(par, currency)}`,
    authorized: limit?.ok ? limit.shares : undefined,
    // After the first save, the navigator itself replaces this screen.
    save: () => form.submit(saveCapital, { ask: question(), onDone: saved && leaveSaved }),
  };
}
