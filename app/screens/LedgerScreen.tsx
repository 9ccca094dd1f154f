import { useMemo, useState, type ReactElement } from 'react';

import { FloatingButton } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { Page, Toolbar } from '@/components/base/Page';
import { RecordList } from '@/components/base/RecordList';
import { Segments } from '@/components/base/Segments';
import { EntryRow, TYPE_OPTIONS } from '@/components/ledger/EntryRow';
import { useRegisterState } from '@/contexts/RegisterContext';
import type { TabProps } from '@/navigation/routes';
import { useFigures } from '@/hooks/useFigures';
import { describeParties, entriesOfType } from '@/services/register';
import type { TransactionType } from '@/services/rules';

const FILTERS = [{ value: 'all', label: 'All' } as const, ...TYPE_OPTIONS];

export function LedgerScreen({ navigation }: TabProps): ReactElement {
  const state = useRegisterState();
  const { count } = useFigures();
  const [filter, setFilter] = useState<TransactionType | 'all'>('all');
  const { transactions } = state;
  const entries = useMemo(
    () => (filter === 'all' ? transactions : entriesOfType(transactions, filter)).slice().reverse(),
    [transactions, filter],
  );

  return (
    <Page
      inTab
      title="Ledger"
      floating={
        <FloatingButton label="Add transaction" onPress={() => navigation.navigate('TransactionForm')} />
      }
    >
      <Toolbar>
        <Segments label="Show" options={FILTERS} value={filter} onChange={setFilter} />
      </Toolbar>
      <RecordList
        underFloatingButton
        view={filter}
        items={entries}
        keyOf={({ id }) => id}
        rowFor={(entry) => {
          return (
            <EntryRow
              entry={entry}
              parties={describeParties(state, entry)}
              figure={count(entry.quantity)}
              onPress={() => navigation.navigate('TransactionDetail', { id: entry.id })}
            />
          );
        }}
        empty={
          <EmptyState
            icon="swap-horizontal"
            title={state.transactions.length === 0 ? 'No transactions recorded' : `No ${filter}s recorded`}
            text="Tap + to record an issue, a transfer or a buyback."
          />
        }
      />
    </Page>
  );
}
