import type { ReactElement } from 'react';

import { Caption } from '@/components/base/AppText';
import { Button, TextButton } from '@/components/base/Button';
import { Surface } from '@/components/base/Card';
import { Segments } from '@/components/base/Segments';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { FormPage } from '@/components/form/FormPage';
import { TextField } from '@/components/form/TextField';
import { TYPE_OPTIONS } from '@/components/ledger/EntryRow';
import { useFigures } from '@/hooks/base/useFigures';
import { useEntryForm } from '@/hooks/ledger/useEntryForm';
import type { ScreenProps } from '@/navigation/routes';
import { PARTIES, type Party, type TransactionType } from '@/services/rules';

const TYPE_HINTS: Record<TransactionType, string> = {
  issue: 'The company gives out new shares.',
  transfer: 'Shares pass from one holder to another.',
  buyback: 'The company takes shares back.',
};

export function TransactionFormScreen(props: ScreenProps<'TransactionForm'>): ReactElement {
  const entry = useEntryForm(props);
  const { field, set, status } = entry.form;
  const { count } = useFigures();

  const partyField = (party: Party, label: string, hint?: string): ReactElement | false =>
    PARTIES[entry.type][party] && (
      <ChoiceField
        label={label}
        hint={hint}
        field={field(`${party}ShareholderId`)}
        shown={entry.partyShown(party)}
        onPress={() => entry.pick(party)}
      />
    );

  return (
    <FormPage
      title={entry.isNew ? 'New Transaction' : entry.isOpening ? 'Edit Opening Balance' : 'Edit Transaction'}
      onBack={props.navigation.goBack}
      notice={entry.notice}
      onSave={entry.save}
      onSaveAndAdd={entry.saveAndAdd}
      {...status}
    >
      {!entry.isOpening && (
        <Segments label="Type" options={TYPE_OPTIONS} value={entry.type} onChange={entry.setType} />
      )}
      <Surface>
        {!entry.isOpening && <Caption>{TYPE_HINTS[entry.type]}</Caption>}
        <DateField label="Date" field={field('date')} />
        {partyField('from', 'From', entry.supply)}
        {partyField('to', 'To', entry.type === 'issue' ? entry.supply : undefined)}

        <TextField
          label="Quantity"
          kind="count"
          option={
            !!entry.available && (
              <TextButton label="All" onPress={() => set('quantity', count(entry.available!))} />
            )
          }
          hint={entry.quantityHint}
          field={field('quantity')}
          next={field('pricePerShare')}
        />
        <TextField
          label="Price per share"
          optional
          kind="amount"
          hint={entry.priceHint}
          field={field('pricePerShare')}
          next={field('reference')}
        />
        {entry.currencies.length > 1 && (
          <Segments
            label="Price in"
            showsLabel
            options={entry.currencies.map((code) => ({ value: code, label: code }))}
            value={entry.currency}
            onChange={entry.setCurrency}
          />
        )}
        <TextField label="Reference / notes" optional kind="prose" field={field('reference')} />
      </Surface>
      {entry.issueToAll && <Button look="quiet" label="Issue to all holders" onPress={entry.issueToAll} />}
    </FormPage>
  );
}
