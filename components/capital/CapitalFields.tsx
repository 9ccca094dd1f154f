import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { Fact } from '@/components/base/Fact';
import { ChoiceField } from '@/components/form/ChoiceField';
import { TextField } from '@/components/form/TextField';
import { useFigures } from '@/hooks/base/useFigures';
import { readCapitalFigures } from '@/hooks/capital/capitalReaders';
import type { RecordForm } from '@/hooks/form/useRecordForm';
import type { ScreenProps } from '@/navigation/routes';
import { authorizedShares, findCurrency, type CapitalTerms } from '@/services/rules';

type Props = { form: Pick<RecordForm<CapitalTerms>, 'field' | 'texts' | 'set'>; explains?: boolean };

type Host = ScreenProps<'CapitalSettings' | 'EarlierCapital'>;

const EXPLANATIONS = {
  authorizedCapital: 'The most that may be issued, such as 100000',
  parValue: 'The face value of one share, such as 1',
};

/** The currency, capital and par value, and the shares that they authorize. */
export function CapitalFields({ form: { field, texts, set }, explains }: Props): ReactElement {
  const navigation = useNavigation<Host['navigation']>();
  const { name: returnTo, params } = useRoute<Host['route']>();
  const { marks, count, readsAs } = useFigures();
  const picked = params?.picked;
  useEffect(() => picked && set('currency', picked.currency), [picked, set]);

  const currency = findCurrency(texts.currency);
  const figures = readCapitalFigures(texts, marks);
  const { authorizedCapital: capital, parValue: par } = figures;
  const limit = capital.ok && par.ok ? authorizedShares(capital.value, par.value) : undefined;
  function hintFor(name: keyof typeof figures): string | undefined {
    const figure = figures[name];
    return (
      readsAs(texts[name], figure.ok && currency ? figure.value : undefined, texts.currency) ??
      (explains ? EXPLANATIONS[name] : undefined)
    );
  }

  return (
    <>
      <ChoiceField
        label="Currency"
        field={field('currency')}
        shown={currency && `${currency.code} · ${currency.name}`}
        onPress={() => navigation.navigate('CurrencyPicker', { current: texts.currency, returnTo })}
      />
      <TextField
        label="Authorized capital"
        kind="amount"
        hint={hintFor('authorizedCapital')}
        field={field('authorizedCapital')}
        next={field('parValue')}
      />
      <TextField
        label="Par value per share"
        kind="amount"
        hint={hintFor('parValue')}
        field={field('parValue')}
      />
      <Fact label="Authorized shares" value={limit?.ok ? count(limit.shares) : '—'} />
    </>
  );
}
