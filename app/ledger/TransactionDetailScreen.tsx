import { useMemo, type ReactElement } from 'react';

import { TextButton } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { MoreMenu, type MenuItem } from '@/components/base/Menu';
import { Page } from '@/components/base/Page';
import { RecordOrigin } from '@/components/corrections/RecordOrigin';
import { EntryFacts } from '@/components/ledger/EntryFacts';
import { askTo } from '@/contexts/ConfirmContext';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useCommands } from '@/hooks/base/useCommands';
import { useFigures } from '@/hooks/base/useFigures';
import { useBatchRemoval } from '@/hooks/batches/useBatchRemoval';
import type { ScreenProps } from '@/navigation/routes';
import {
  deleteEntry,
  describeDeletion,
  describeEntry,
  indexOfEntry,
  KIND_LABELS,
  kindOf,
  moveEntry,
} from '@/services/register';
import { canMove, placeOnDate, type Direction } from '@/services/rules';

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
  const removeBatch = useBatchRemoval(ledger[index]?.batchId, run, navigation.goBack);

  if (index < 0) {
    return (
      <Page scrolls title="Transaction">
        <EmptyState
          icon="trash-outline"
          title="This transaction is no longer in the ledger"
          action={{ label: 'Open Corrections', onPress: () => navigation.replace('Corrections') }}
        />
      </Page>
    );
  }

  const entry = ledger[index];
  const remove = (): Promise<void> =>
    run(() => deleteEntry(id), {
      ask: askTo('Delete', 'this transaction', describeDeletion(state, entry, marks)),
      success: `Deleted: ${describeEntry(state, entry, marks)}`,
      onDone: navigation.goBack,
    });

  const move = (direction: Direction): MenuItem | false =>
    canMove(ledger, index, direction) && {
      label: `Move ${direction}`,
      onPress: () =>
        run(() => moveEntry(id, direction), { success: `Moved one place ${direction} on its date` }),
    };

  const actions = (
    <>
      <TextButton label="Edit" onPress={() => navigation.navigate('TransactionForm', { id })} />
      <MoreMenu
        items={[
          { label: 'Corrections', onPress: () => navigation.push('Corrections', { recordId: id }) },
          move('earlier'),
          move('later'),
          { label: 'Delete transaction', dangerous: true, onPress: remove },
          removeBatch && { label: 'Remove the whole batch', dangerous: true, onPress: removeBatch },
        ]}
      />
    </>
  );

  return (
    <Page scrolls title={KIND_LABELS[kindOf(state, entry)]} action={actions} refusal={refusal}>
      <EntryFacts
        entry={entry}
        order={placeOnDate(ledger, index)}
        onOpenHolder={(holderId) => navigation.push('ShareholderDetail', { id: holderId })}
      />
      <RecordOrigin record={entry} />
    </Page>
  );
}
