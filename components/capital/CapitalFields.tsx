import type { ReactElement } from 'react';

import { Fact } from '@/components/base/Fact';
import { ChoiceField } from '@/components/form/ChoiceField';
import { TextField } from '@/components/form/TextField';
import { useFigures } from '@/hooks/base/useFigures';
import { readCapitalFigures, readCapitalTerms } from '@/hooks/capital/capitalReaders';
import type { RecordForm } from '@/hooks/form/useRecordForm';
import { authorizedBy, findCurrency, type CapitalTerms } from '@/services/rules';

type Props = { form: Pick<RecordForm<CapitalTerms>, 'field' | 'texts'>; onPickCurrency(): void };

const EXPLANATIONS = {
  authorizedCapital: 'An amount of money: the number of shares × par value',
  parValue: 'The face value of one share, such as 1',
};

/** The currency, capital and par value, and the shares that they authorize. */
export function CapitalFields({ form: { field, texts }, onPickCurrency }: Props): ReactElement {
  const { marks, count, readsAs } = useFigures();
  const currency = findCurrency(texts.currency);
  const figures = readCapitalFigures(texts, marks);
  const terms = readCapitalTerms(texts, marks);
  const shares = terms && authorizedBy(terms);
  function hintFor(name: keyof typeof figures): string {
    const figure = figures[name];
    return (
      readsAs(texts[name], figure.ok && currency ? figure.value : undefined, texts.currency) ??
      EXPLANATIONS[name]
    );
  }

  return (
    <>
      <ChoiceField
        label="Currency"
        field={field('currency')}
        shown={currency && `${currency.code} · ${currency.name}`}
        onPress={onPickCurrency}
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
      <Fact label="Authorized shares" value={shares ? count(shares) : '—'} />
    </>
  );
}
