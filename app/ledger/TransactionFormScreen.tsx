import type { ReactElement } from 'react';

import { Caption } from '@/components/base/AppText';
import { Button, TextButton } from '@/components/base/Button';
import { Surface } from '@/components/base/Card';
import { Segments } from '@/components/base/Segments';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { FormPage } from '@/components/form/FormPage';
import { TextField } from '@/components/form/TextField';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { today } from '@/hooks/base/useToday';
import { useEntryForm } from '@/hooks/ledger/useEntryForm';
import type { ScreenProps } from '@/navigation/routes';
import { describeParty, TYPE_LABELS } from '@/services/register';
import { PARTIES, valueOfShares, type Party, type TransactionType } from '@/services/rules';

const TYPE_HINTS: Record<TransactionType, string> = {
  issue: 'The company gives out new shares.',
  transfer: 'Shares pass from one holder to another.',
  buyback: 'The company takes shares back.',
};

export function TransactionFormScreen(props: ScreenProps<'TransactionForm'>): ReactElement {
  const entry = useEntryForm(props);
  const { field, set, status, texts, understood } = entry.form;
  const state = useRegisterState();
  const { count, money, readsAs } = useFigures();
  const editedId = props.route.params?.id;
  const [date = today(), quantity, price] = [
    understood('date'),
    understood('quantity'),
    understood('pricePerShare'),
  ];
  const total = price && quantity ? `, total ${money(valueOfShares(quantity, price), entry.currency)}` : '';

  const partyField = (party: Party, label: string, hint?: string): ReactElement | false =>
    PARTIES[entry.type][party] && (
      <ChoiceField
        label={label}
        hint={hint}
        field={field(`${party}ShareholderId`)}
        shown={describeParty(state, texts[`${party}ShareholderId`])}
        onPress={() => props.navigation.navigate('HolderPicker', { party, date, editedId })}
      />
    );

  return (
    <FormPage
      title={!editedId ? 'New Transaction' : entry.isOpening ? 'Edit Opening Balance' : 'Edit Transaction'}
      notice={entry.notice}
      onSave={entry.save}
      onSaveAndAdd={entry.saveAndAdd}
      {...status}
    >
      {!entry.isOpening && (
        <Segments
          label="Type"
          options={TYPE_LABELS}
          value={entry.type}
          onChange={(type) => set('type', type)}
        />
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
          hint={readsAs(texts.quantity, quantity)}
          field={field('quantity')}
          next={field('pricePerShare')}
        />
        <TextField
          label="Price per share"
          optional
          kind="amount"
          hint={(readsAs(texts.pricePerShare, price, entry.currency) ?? `In ${entry.currency}`) + total}
          field={field('pricePerShare')}
          next={field('reference')}
        />
        {entry.currencies.length > 1 && (
          <Segments
            label="Price in"
            showsLabel
            options={entry.currencies}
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
