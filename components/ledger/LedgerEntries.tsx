import { useMemo, type ReactElement } from 'react';

import { EmptyState } from '@/components/base/EmptyState';
import { RecordList } from '@/components/base/RecordList';
import { Segments } from '@/components/base/Segments';
import { MatchCount } from '@/components/search/MatchCount';
import { NoMatch } from '@/components/search/NoMatch';
import { useRegisterState } from '@/contexts/RegisterContext';
import type { LedgerList } from '@/hooks/ledger/useLedgerList';
import type { TabProps } from '@/navigation/routes';
import { anyWordOf, type ShareTransaction, type TransactionType } from '@/services/rules';

import { EntryRow, TYPE_OPTIONS } from './EntryRow';

export type TypeFilter = TransactionType | 'all';
type Props = LedgerList & TabProps & { filter: TypeFilter; onFilter(filter: TypeFilter): void };

const FILTERS = [{ value: 'all', label: 'All' } as const, ...TYPE_OPTIONS];

const ADVICE = 'a name, a registration number, a reference, a quantity, or a date such as March 2024';
const yearOf = (entry?: ShareTransaction): string | undefined => entry?.date.slice(0, 4);

/** The ledger under a heading for each year. */
export function LedgerEntries(props: Props): ReactElement {
  const { corrected, filter, onFilter, navigation, ...search } = props;
  const { found, query, pending } = search;
  const state = useRegisterState();
  const hasWord = useMemo(() => anyWordOf(query), [query]);
  const noun = filter === 'all' ? 'transaction' : filter;

  const rowFor = (entry: ShareTransaction): ReactElement => (
    <EntryRow
      entry={entry}
      state={state}
      remark={corrected.has(entry.id) ? 'corrected' : undefined}
      showsReference={!!entry.reference && hasWord(entry.reference)}
      onPress={() => navigation.navigate('TransactionDetail', { id: entry.id })}
    />
  );

  const empty =
    query === '' ? (
      <EmptyState icon="swap-horizontal" title={`No ${noun}s recorded`} text="Tap + to record one." />
    ) : (
      <NoMatch noun={noun} advice={ADVICE + (filter === 'all' ? '' : ', or choose All')} />
    );

  return (
    <RecordList
      underFloatingButton
      view={`${filter} ${query}`}
      header={
        <>
          <Segments label="Show" options={FILTERS} value={filter} onChange={onFilter} />
          <MatchCount {...search} noun={noun} />
        </>
      }
      items={found}
      keyOf={({ id }) => id}
      startsCard={(entry, index) => yearOf(entry) !== yearOf(found[index - 1]) && yearOf(entry)}
      rowFor={rowFor}
      empty={pending ? undefined : empty}
    />
  );
}
