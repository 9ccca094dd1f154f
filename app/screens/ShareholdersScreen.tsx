import { useMemo, useState, type ReactElement } from 'react';

import { FloatingButton } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { Page } from '@/components/base/Page';
import { RecordList } from '@/components/base/RecordList';
import { SearchBox } from '@/components/base/SearchBox';
import { Segments } from '@/components/base/Segments';
import { HolderRow } from '@/components/shareholders/HolderRow';
import { useRegisterState } from '@/contexts/RegisterContext';
import type { TabProps } from '@/navigation/routes';
import { useFigures } from '@/hooks/useFigures';
import { useSearch } from '@/hooks/useSearch';
import {
  groupByStanding,
  holdingTermsOf,
  sortedHoldings,
  type HolderFilter,
  type HolderSort,
} from '@/services/register';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'current', label: 'Current' },
  { value: 'withoutShares', label: 'No shares' },
  { value: 'archived', label: 'Archived' },
] as const;

const SORTS = [
  { value: 'name', label: 'Name' },
  { value: 'balance', label: 'Balance' },
  { value: 'created', label: 'Date created' },
] as const;

export function ShareholdersScreen({ navigation }: TabProps): ReactElement {
  const state = useRegisterState();
  const { count } = useFigures();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<HolderFilter>('all');
  const [sort, setSort] = useState<HolderSort>('name');
  const { found } = useSearch(sortedHoldings(state, sort), query, holdingTermsOf);
  const groups = useMemo(() => groupByStanding(found), [found]);
  const add = (): void => navigation.navigate('ShareholderForm');
  const addButton = <FloatingButton label="Add shareholder" onPress={add} />;

  if (state.shareholders.length === 0) {
    return (
      <Page inTab scrolls title="Shareholders" floating={addButton}>
        <EmptyState
          icon="people-outline"
          title="No shareholders yet"
          text="Add the people and companies that hold shares, then issue shares to them."
          action={{ label: 'Add the first shareholder', onPress: add }}
        />
      </Page>
    );
  }

  const filters = FILTERS.map((option) => ({ ...option, count: count(groups[option.value].length) }));
  return (
    <Page inTab title="Shareholders" floating={addButton}>
      <SearchBox label="Search name or number" value={query} onChange={setQuery} />
      <RecordList
        underFloatingButton
        view={`${filter} ${sort} ${query}`}
        header={
          <>
            <Segments label="Show" options={filters} value={filter} onChange={setFilter} />
            <Segments label="Sort by" showsLabel options={SORTS} value={sort} onChange={setSort} />
          </>
        }
        items={groups[filter]}
        keyOf={({ holder }) => holder.id}
        rowFor={({ holder, shares }) => {
          const open = (): void => navigation.navigate('ShareholderDetail', { id: holder.id });
          return <HolderRow holder={holder} shares={shares} onPress={open} />;
        }}
        empty={
          groups.all.length === 0 ? (
            <EmptyState
              icon="search"
              title="No shareholder matches"
              text="Try part of a name or registration number."
            />
          ) : (
            <EmptyState icon="filter" title="No one under this filter" text="Choose All to see the others." />
          )
        }
      />
    </Page>
  );
}
