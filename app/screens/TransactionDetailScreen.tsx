import { useMemo, type ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { Page } from '@/components/base/Page';
import { BatchRemoval } from '@/components/corrections/BatchRemoval';
import { RecordHistory } from '@/components/corrections/RecordHistory';
import { EntryFacts } from '@/components/ledger/EntryFacts';
import { useRegisterState } from '@/contexts/RegisterContext';
import { showSuccess } from '@/contexts/Toast';
import { useCommands } from '@/hooks/useCommands';
import { useFigures } from '@/hooks/useFigures';
import type { ScreenProps } from '@/navigation/routes';
import { deleteEntry, describeEntry, indexOfEntry, moveEntry } from '@/services/register';
import { describeDeletion } from '@/services/register/corrections';
import { canMove, placeOnDate } from '@/services/rules';

export function TransactionDetailScreen({
  navigation,
  route,
}: ScreenProps<'TransactionDetail'>): ReactElement {
  const { id } = route.params;
  const state = useRegisterState();
  const { marks } = useFigures();
  const { run, refusal } = useCommands();
  const ledger = state.transactions;
  const index = useMemo(() => indexOfEntry(ledger, id), [ledger, id]);

  if (index < 0) {
    return (
      <Page scrolls title="Transaction" onBack={navigation.goBack}>
        <EmptyState
          icon="trash-outline"
          title="This transaction is no longer in the ledger"
          action={{ label: 'Open Corrections', onPress: () => navigation.replace('Corrections') }}
        />
      </Page>
    );
  }

  const entry = ledger[index];
  const order = placeOnDate(ledger, index);
  const remove = (): Promise<void> =>
    run(() => deleteEntry(id), {
      ask: {
        title: 'Delete this transaction?',
        ...describeDeletion(state, entry, marks),
        takesReason: true,
        yes: 'Delete',
        dangerous: true,
      },
      onDone() {
        showSuccess(`Deleted: ${describeEntry(state, entry, marks)}`);
        navigation.goBack();
      },
    });

  return (
    <Page scrolls title="Transaction" onBack={navigation.goBack} refusal={refusal}>
      <EntryFacts entry={entry} order={order} />
      {order.of > 1 && (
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
      <Button label="Edit" onPress={() => navigation.navigate('TransactionForm', { id })} />
      {/* The question needs the saved dividends. */}
      <Button look="danger" label="Delete transaction" disabled={!state.historyRead} onPress={remove} />
      <RecordHistory record={entry} />
      <BatchRemoval batchId={entry.batchId} run={run} onRemoved={navigation.goBack} />
    </Page>
  );
}
