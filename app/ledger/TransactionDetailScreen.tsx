import { useMemo, type ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { Page } from '@/components/base/Page';
import { BatchRemoval } from '@/components/batches/BatchRemoval';
import { RecordHistory } from '@/components/corrections/RecordHistory';
import { EntryFacts } from '@/components/ledger/EntryFacts';
import { askTo } from '@/contexts/ConfirmContext';
import { useRegisterState } from '@/contexts/RegisterContext';
import { showSuccess } from '@/contexts/Toast';
import { useCommands } from '@/hooks/base/useCommands';
import { useFigures } from '@/hooks/base/useFigures';
import type { ScreenProps } from '@/navigation/routes';
import {
  deleteEntry,
  describeDeletion,
  describeEntry,
  indexOfEntry,
  moveEntry,
  type RegisterState,
} from '@/services/register';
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
  const remove = (whole: RegisterState): Promise<void> =>
    run(() => deleteEntry(id), {
      ask: askTo('Delete', 'this transaction', describeDeletion(whole, entry, marks)),
      onDone() {
        showSuccess(`Deleted: ${describeEntry(state, entry, marks)}`);
        navigation.goBack();
      },
    });

  return (
    <Page scrolls title="Transaction" onBack={navigation.goBack} refusal={refusal}>
      <EntryFacts entry={entry} order={order} />
      <Button label="Edit" onPress={() => navigation.navigate('TransactionForm', { id })} />
      <Button look="danger" label="Delete transaction" onPress={() => remove(state)} />
      <RecordHistory record={entry} />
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
      <BatchRemoval batchId={entry.batchId} run={run} onRemoved={navigation.goBack} />
    </Page>
  );
}
