import { useMemo, type ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/base/Button';
import { Fact } from '@/components/base/Fact';
import { Notice } from '@/components/base/Notice';
import { Page } from '@/components/base/Page';
import { Surface } from '@/components/base/Surface';
import { useRegisterState } from '@/contexts/RegisterContext';
import type { ScreenProps } from '@/navigation/routes';
import { useCommands } from '@/hooks/useCommands';
import { useFigures } from '@/hooks/useFigures';
import {
  deleteEntry,
  describeEntry,
  describeParty,
  indexOfEntry,
  moveEntry,
  TYPE_LABELS,
} from '@/services/register';
import { canMove, placeOnDate, valueOfShares } from '@/services/rules';

export function TransactionDetailScreen({
  navigation,
  route,
}: ScreenProps<'TransactionDetail'>): ReactElement {
  const { id } = route.params;
  const state = useRegisterState();
  const { marks, count, money } = useFigures();
  const { run, refusal, clearRefusal } = useCommands();
  const ledger = state.transactions;
  const index = useMemo(() => indexOfEntry(ledger, id), [ledger, id]);
  if (index < 0) return <Page title="Transaction" onBack={navigation.goBack} />;

  const entry = ledger[index];
  const { pricePerShare: price, priceCurrency = '' } = entry;
  const { place, of } = placeOnDate(ledger, index);

  function edit(): void {
    clearRefusal();
    navigation.navigate('TransactionForm', { id });
  }

  function remove(): void {
    const text = `${describeEntry(state, entry, marks)}. This cannot be undone.`;
    const ask = { title: 'Delete this transaction?', text, yes: 'Delete', dangerous: true };
    void run(() => deleteEntry(id), { ask, onDone: navigation.goBack });
  }

  return (
    <Page scrolls title="Transaction" onBack={navigation.goBack}>
      <Surface>
        <Fact label="Type" value={TYPE_LABELS[entry.type]} />
        <Fact label="Date" value={entry.date} />
        <Fact label="From" value={describeParty(state, entry.fromShareholderId)} />
        <Fact label="To" value={describeParty(state, entry.toShareholderId)} />
        <Fact label="Quantity" value={count(entry.quantity)} />
        <Fact label="Price per share" value={price && money(price, priceCurrency)} />
        <Fact
          label="Total price"
          value={price && money(valueOfShares(entry.quantity, price), priceCurrency)}
        />
        <Fact label="Reference" value={entry.reference} />
        {of > 1 && <Fact label="Order on this date" value={`${count(place)} of ${count(of)}`} />}
      </Surface>
      {refusal && <Notice tone="red" {...refusal} />}
      {of > 1 && (
        <ButtonRow>
          {(['earlier', 'later'] as const).map((direction) => (
            <Button
              key={direction}
              look="quiet"
              label={`Move ${direction}`}
              disabled={!canMove(ledger, index, direction)}
              onPress={() => run(() => moveEntry(id, direction))}
            />
          ))}
        </ButtonRow>
      )}
      <Button label="Edit" onPress={edit} />
      <Button look="danger" label="Delete transaction" onPress={remove} />
    </Page>
  );
}
