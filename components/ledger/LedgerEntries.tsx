import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { EmptyState } from '@/components/base/EmptyState';
import { RecordList } from '@/components/base/RecordList';
import { Segments } from '@/components/base/Segments';
import { MatchCount } from '@/components/search/MatchCount';
import { NoMatch } from '@/components/search/NoMatch';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import type { LedgerList } from '@/hooks/ledger/useLedgerList';
import type { TabProps } from '@/navigation/routes';
import { describeParties } from '@/services/register';
import type { ShareTransaction, TransactionType } from '@/services/rules';
import { space } from '@/theme';

import { EntryRow, TYPE_OPTIONS } from './EntryRow';

export type TypeFilter = TransactionType | 'all';
type Props = LedgerList & TabProps & { filter: TypeFilter; onFilter(filter: TypeFilter): void };

const FILTERS = [{ value: 'all', label: 'All' } as const, ...TYPE_OPTIONS];

const ADVICE = 'a name, a registration number, a reference, a quantity, or a date such as 2024-03';
const yearOf = (entry?: ShareTransaction): string | undefined => entry?.date.slice(0, 4);

/** The ledger under a heading for each year. */
export function LedgerEntries(props: Props): ReactElement {
  const { corrected, filter, onFilter, navigation, ...search } = props;
  const { found, query, pending } = search;
  const state = useRegisterState();
  const { count } = useFigures();
  const noun = filter === 'all' ? 'transaction' : filter;

  const rowFor = (entry: ShareTransaction, index: number): ReactElement => (
    <>
      {yearOf(entry) !== yearOf(found[index - 1]) && (
        <AppText role="heading" aria-level={2} kind="strong" muted style={styles.year}>
          {yearOf(entry)}
        </AppText>
      )}
      <EntryRow
        entry={entry}
        parties={describeParties(state, entry)}
        figure={count(entry.quantity)}
        caption={corrected?.has(entry.id) ? 'Corrected' : undefined}
        onPress={() => navigation.navigate('TransactionDetail', { id: entry.id })}
      />
    </>
  );

  const empty =
    query.trim() === '' ? (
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
      rowFor={rowFor}
      empty={pending ? undefined : empty}
    />
  );
}

const styles = StyleSheet.create({
  year: { paddingHorizontal: space.tight, paddingBottom: space.small },
});
