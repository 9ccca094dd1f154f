import { useMemo, useState, type ReactElement } from 'react';

import { Button, FloatingButton, TextButton } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { Page } from '@/components/base/Page';
import { RecordList } from '@/components/base/RecordList';
import { SearchBox } from '@/components/base/SearchBox';
import { Segments } from '@/components/base/Segments';
import { HolderRow } from '@/components/holders/HolderRow';
import { NoMatch } from '@/components/search/NoMatch';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { useSearch } from '@/hooks/search/useSearch';
import type { TabProps } from '@/navigation/routes';
import {
  groupByStanding,
  holdingTermsOf,
  sortedHoldings,
  type HolderFilter,
  type HolderSort,
  type Holding,
} from '@/services/register';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'current', label: 'Current' },
  { value: 'withoutShares', label: 'No shares' },
  { value: 'archived', label: 'Archived' },
] as const;

const SORTS = [
  { value: 'name', label: 'Name' },
  { value: 'number', label: 'Number' },
  { value: 'balance', label: 'Balance' },
  { value: 'created', label: 'Created' },
] as const;

export function ShareholdersScreen({ navigation }: TabProps): ReactElement {
  const state = useRegisterState();
  const { count } = useFigures();
  const [typed, setTyped] = useState('');
  const [chosen, setFilter] = useState<HolderFilter>('all');
  const [sort, setSort] = useState<HolderSort>('name');
  const holdings = useMemo(() => sortedHoldings(state, sort), [state, sort]);
  const { found, query, pending } = useSearch(holdings, typed, holdingTermsOf);
  const offered = useMemo(() => {
    const everyone = groupByStanding(holdings);
    const tellsApart = ({ length }: readonly Holding[]): boolean => length > 0 && length < holdings.length;
    return FILTERS.filter(({ value }) => value === 'all' || tellsApart(everyone[value]));
  }, [holdings]);
  const filter = offered.some(({ value }) => value === chosen) ? chosen : 'all';
  const groups = useMemo(() => groupByStanding(found), [found]);
  const add = (): void => navigation.navigate('ShareholderForm');
  const paste = { label: 'Paste holders', onPress: () => navigation.navigate('Paste', { kind: 'holders' }) };
  const addButton = <FloatingButton label="Add shareholder" onPress={add} />;

  if (state.shareholders.length === 0) {
    return (
      <Page inTab scrolls title="Shareholders" floating={addButton}>
        <EmptyState
          icon="people-outline"
          title="No shareholders yet"
          text="Add the people and companies that hold shares, one at a time or pasted from a spreadsheet."
          action={{ label: 'Add the first shareholder', onPress: add }}
        />
        <Button look="quiet" {...paste} />
      </Page>
    );
  }

  function emptyList(): ReactElement {
    if (found.length > 0)
      return (
        <EmptyState icon="filter" title="No one under this filter" text="Choose All to see the others." />
      );
    const addSought = (): void => navigation.navigate('ShareholderForm', { sought: query });
    return (
      <NoMatch
        pending={pending}
        noun="shareholder"
        advice="part of a name, former name, registration number, email or address"
        action={{ label: 'New shareholder', onPress: addSought }}
      />
    );
  }

  const filters = offered.map((option) => ({ ...option, count: count(groups[option.value].length) }));
  return (
    <Page
      inTab
      title="Shareholders"
      action={<TextButton label="Paste" name={paste.label} onPress={paste.onPress} />}
      floating={addButton}
    >
      <SearchBox label="Search name or number" value={typed} onChange={setTyped} />
      <RecordList
        underFloatingButton
        view={`${filter} ${sort} ${query}`}
        header={
          <>
            {filters.length > 1 && (
              <Segments label="Show" options={filters} value={filter} onChange={setFilter} />
            )}
            <Segments label="Sort by" showsLabel options={SORTS} value={sort} onChange={setSort} />
          </>
        }
        items={groups[filter]}
        keyOf={({ holder }) => holder.id}
        rowFor={({ holder, shares }) => {
          const open = (): void => navigation.navigate('ShareholderDetail', { id: holder.id });
          return <HolderRow holder={holder} shares={shares} query={query} onPress={open} />;
        }}
        empty={emptyList()}
      />
    </Page>
  );
}
