import type { ReactElement } from 'react';

import { Button } from '@/components/base/Button';
import { Segments } from '@/components/base/Segments';
import { Surface } from '@/components/base/Surface';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { FormPage } from '@/components/form/FormPage';
import { TextField } from '@/components/form/TextField';
import { TYPE_OPTIONS } from '@/components/ledger/EntryRow';
import { useEntryForm } from '@/hooks/ledger/useEntryForm';
import type { ScreenProps } from '@/navigation/routes';
import { PARTIES, type Party } from '@/services/rules';

export function TransactionFormScreen(props: ScreenProps<'TransactionForm'>): ReactElement {
  const entry = useEntryForm(props);
  const { field, status } = entry.form;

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
      title={entry.isNew ? 'New Transaction' : 'Edit Transaction'}
      onBack={props.navigation.goBack}
      notice={entry.notice}
      summary={entry.effect}
      onSave={entry.save}
      onSaveAndAdd={entry.saveAndAdd}
      {...status}
    >
      <Segments label="Type" options={TYPE_OPTIONS} value={entry.type} onChange={entry.setType} />
      <Surface>
        <DateField label="Date" field={field('date')} />
        {partyField('from', 'From', entry.supply)}
        {partyField('to', 'To', entry.type === 'issue' ? entry.supply : undefined)}
        {entry.issueToAll && <Button look="quiet" label="Issue to all holders" onPress={entry.issueToAll} />}
        <TextField
          label="Quantity"
          kind="count"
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
    </FormPage>
  );
}
