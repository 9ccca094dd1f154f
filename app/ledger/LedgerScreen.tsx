import { useMemo, useState, type ReactElement } from 'react';

import { FloatingButton, TextButton } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { MoreMenu } from '@/components/base/Menu';
import { Page } from '@/components/base/Page';
import { RecordList } from '@/components/base/RecordList';
import { Segments } from '@/components/base/Segments';
import { EntryRow } from '@/components/ledger/EntryRow';
import { SearchBox } from '@/components/search/SearchBox';
import { MatchCount, NoMatch } from '@/components/search/SearchResult';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useFilter } from '@/hooks/search/useSearch';
import type { TabProps } from '@/navigation/routes';
import { entryHolds, kindOf, TYPE_LABELS } from '@/services/register';
import { anyWordOf, type ShareTransaction, type TransactionType } from '@/services/rules';

const FILTERS = { all: 'All', ...TYPE_LABELS };
const ADVICE = 'a name, a registration number, a reference, a quantity, or a date such as March 2024';

const yearOf = (entry?: ShareTransaction): string | undefined => entry?.date.slice(0, 4);

export function LedgerScreen({ navigation }: TabProps): ReactElement {
  const state = useRegisterState();
  const isEmpty = state.transactions.length === 0;
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState<TransactionType | 'all'>('all');
  const type = filter === 'all' || isEmpty ? undefined : filter;
  const entries = useMemo(
    () => state.transactions.filter((entry) => !type || kindOf(state, entry) === type).reverse(),
    [state, type],
  );
  const search = useFilter(entries, typed, entryHolds);
  const { found, query, pending } = search;
  const hasWord = useMemo(() => anyWordOf(query), [query]);
  const noun = type ?? 'transaction';
  const paste = {
    label: 'Paste transactions',
    onPress: () => navigation.navigate('Paste', { kind: 'entries' }),
  };

  const empty =
    isEmpty || query === '' ? (
      <EmptyState
        icon="swap-horizontal"
        title={`No ${noun}s recorded`}
        text="Tap + to record one."
        otherAction={isEmpty ? paste : undefined}
      />
    ) : (
      <NoMatch noun={noun} advice={ADVICE + (type ? ', or choose All' : '')} />
    );

  return (
    <Page
      title="Ledger"
      action={
        <>
          {!isEmpty && <TextButton label="Paste" name={paste.label} onPress={paste.onPress} />}
          <MoreMenu items={[{ label: 'Corrections', onPress: () => navigation.navigate('Corrections') }]} />
        </>
      }
      floating={
        <FloatingButton
          label="Add transaction"
          onPress={() => navigation.navigate('TransactionForm', { type })}
        />
      }
    >
      {!isEmpty && <SearchBox label="Search name, reference or date" value={typed} onChange={setTyped} />}
      <RecordList
        underFloatingButton
        view={`${filter} ${query}`}
        header={
          !isEmpty && (
            <>
              <Segments label="Show" options={FILTERS} value={filter} onChange={setFilter} />
              <MatchCount {...search} noun={noun} />
            </>
          )
        }
        items={found}
        keyOf={({ id }) => id}
        startsCard={(entry, index) => yearOf(entry) !== yearOf(found[index - 1]) && yearOf(entry)}
        rowFor={(entry) => (
          <EntryRow
            entry={entry}
            showsReference={!!entry.reference && hasWord(entry.reference)}
            onPress={() => navigation.navigate('TransactionDetail', { id: entry.id })}
          />
        )}
        empty={pending ? undefined : empty}
      />
    </Page>
  );
}
