import { useLocales } from 'expo-localization';
import { useEffect, useState } from 'react';

import { askTo, type Question } from '@/contexts/ConfirmContext';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { today } from '@/hooks/base/useToday';
import { useRecordForm, type RecordForm } from '@/hooks/form/useRecordForm';
import type { ScreenProps } from '@/navigation/routes';
import {
  describeCapital,
  describePeriods,
  lastKnownCapital,
  readChangeDate,
  saveCapital,
  type CapitalDetails,
  type Change,
  type PeriodWords,
} from '@/services/register';
import {
  accept,
  authorizedBy,
  capitalOn,
  changedHistory,
  findCurrency,
  isSameCapital,
  periodsOf,
  readCompanyName,
  type CapitalChange,
  type CapitalHistory,
  type CapitalPeriod,
  type Texts,
} from '@/services/rules';

import { capitalReaders, capitalTexts, readCapitalTerms } from './capitalReaders';

type Fields = CapitalDetails & { kind: string; date?: string };

type CapitalForm = {
  form: RecordForm<Fields>;
  /** Those that the typed figures authorize. */
  shares?: number;
  /** What Save would do. There is none while the figures are today's, or the company has no past to keep. */
  change?: CapitalChange;
  /** As they are or, once the change can be read, as they would be. */
  periods: PeriodWords[];
  isPreview: boolean;
  notice?: string;
  save(): void;
  remove(): void;
};

/** The one form for the capital: today's, the period that the route names, or one before the first. */
export function useCapitalForm({ navigation, route }: ScreenProps<'CapitalSettings'>): CapitalForm {
  const { period: opened, asCorrection, currency: picked } = route.params ?? {};
  const state = useRegisterState();
  const { marks, money } = useFigures();
  const localCurrency = findCurrency(useLocales()[0].currencyCode ?? '')?.code ?? 'USD';
  const profile = lastKnownCapital(state);
  const periods = profile ? periodsOf(profile) : [];
  const index = opened === 'earlier' ? 0 : (opened ?? periods.length - 1);
  const hasPast = !!state.capital && (state.transactions.length > 0 || periods.length > 1);

  const [start] = useState((): Partial<CapitalPeriod> => {
    if (profile) return opened === 'earlier' ? { ...periods[0], authorizedCapital: '' } : periods[index];
    return { currency: state.gaps.length > 0 ? '' : localCurrency };
  });

  function changeIn(texts: Texts<Fields>): CapitalChange | undefined {
    const { kind, date } = texts;
    if (opened === 'earlier') return { kind: 'earlier', date };
    if (opened !== undefined) return { kind: 'fix', index, date: index > 0 ? date : undefined };
    const typed = readCapitalTerms(texts, marks);
    if (!hasPast || (typed && isSameCapital(typed, start))) return undefined;
    return kind === 'change' ? { kind, date } : { kind: 'fix', index };
  }

  const form = useRecordForm<Fields>(
    {
      companyName: profile?.companyName ?? '',
      ...capitalTexts(start, marks),
      kind: asCorrection ? 'fix' : 'change',
      date: opened === undefined ? today() : start.from!,
    },
    {
      companyName: readCompanyName,
      ...capitalReaders(state, marks, start),
      kind: accept,
      date: (_text, texts) => readChangeDate(periods, changeIn(texts), today()),
    },
    { takesReason: !!state.capital },
  );
  const { texts, set } = form;
  const change = changeIn(texts);
  const typed = readCapitalTerms(texts, marks);
  const replaced = change?.kind === 'change' ? capitalOn(profile!, change.date || today()) : start;

  // Until the user picks a currency, a dated change is in that of its day.
  const currency = picked ?? replaced.currency!;
  useEffect(() => void (currency !== texts.currency && set('currency', currency)), [currency, texts, set]);

  const inWords = (history?: CapitalHistory): PeriodWords[] =>
    history ? describePeriods(history, state.transactions, marks) : [];
  const stored = inWords(profile);
  const newOverissueIn = (after: PeriodWords[]): string | undefined =>
    after
      .map(({ overissue }) => overissue)
      .find((text) => text && stored.every(({ overissue }) => overissue !== text));
  const shares = typed && authorizedBy(typed);
  const isReadable = change && typed && shares && readChangeDate(periods, change, today()).ok;
  const preview = inWords(isReadable ? changedHistory(periods, typed, change) : undefined);
  const firstDay = opened === 'earlier' ? '' : (change?.date ?? periods[index]?.from);
  const own = preview.findLast(({ from }) => from <= firstDay);

  function question(): Question | undefined {
    if (!state.capital || !typed || opened === 'earlier' || state.position.issued === 0) return undefined;
    const [before, after] = [replaced, typed].map((each) => money(each.parValue!, each.currency!));
    if (before === after) return undefined;
    return {
      title: typed.currency === replaced.currency ? 'Change the par value?' : 'Change the currency?',
      text:
        `Before: ${before} per share\nAfter: ${after} per share\n\n` +
        'Nothing is converted or split. Every holder keeps the same number of shares, and past prices and dividends keep their own currency.',
      yes: 'Change',
    };
  }

  const success = ({ state: next }: Change): string =>
    `Saved. Today’s capital is ${describeCapital(next.capital!, marks)}`;

  function onDone({ state: next }: Change): void {
    // A period's form lies over today's, which must not stay open with figures that are out of date.
    const leavesBoth = opened !== undefined && !isSameCapital(next.capital!, profile!);
    form.leave(() => navigation.pop(leavesBoth ? 2 : 1));
  }

  function remove(): void {
    const removal = { kind: 'remove', index } as const;
    const text = `The ${index > 0 ? 'previous' : 'next'} capital will count for its days too.`;
    const notice = newOverissueIn(inWords(changedHistory(periods, profile!, removal)));
    const ask = askTo('Remove', 'this capital', { text, notice });
    form.submit(() => saveCapital(profile!, removal), { ask, success, onDone });
  }

  return {
    form,
    shares,
    change,
    periods: own ? preview : stored,
    isPreview: !!own,
    notice: own && (newOverissueIn(preview) ?? `${own.days}: ${own.figures}`),
    // After the first save, the navigator itself replaces this screen.
    save: () =>
      form.submit(
        (fields) => saveCapital(fields, change),
        state.capital ? { ask: question(), success, onDone } : { onDone: undefined },
      ),
    remove,
  };
}
