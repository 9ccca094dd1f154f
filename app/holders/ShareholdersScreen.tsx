import { useMemo, useState, type ReactElement } from 'react';

import { FloatingButton, TextButton } from '@/components/base/Button';
import { Chooser } from '@/components/base/Chooser';
import { EmptyState } from '@/components/base/EmptyState';
import { Heading } from '@/components/base/Heading';
import { Page } from '@/components/base/Page';
import { RecordList } from '@/components/base/RecordList';
import { HolderRow } from '@/components/holders/HolderRow';
import { SearchBox } from '@/components/search/SearchBox';
import { NoMatch } from '@/components/search/SearchResult';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { useSearch } from '@/hooks/search/useSearch';
import type { TabProps } from '@/navigation/routes';
import {
  holdingTermsOf,
  isUnder,
  sortedHoldings,
  type HolderFilter,
  type HolderSort,
} from '@/services/register';

const FILTERS = { all: 'All', current: 'With shares', withoutShares: 'No shares', archived: 'Archived' };

const SORTS = { name: 'By name', number: 'By number', balance: 'By balance', created: 'By date created' };

export function ShareholdersScreen({ navigation }: TabProps): ReactElement {
  const state = useRegisterState();
  const { countOf } = useFigures();
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState<HolderFilter>('all');
  const [sort, setSort] = useState<HolderSort>('name');
  // A search or a filter could hide someone who has just been added.
  const [seen, setSeen] = useState(state.shareholders.length);
  if (seen !== state.shareholders.length) {
    setSeen(state.shareholders.length);
    if (seen < state.shareholders.length) {
      setTyped('');
      setFilter('all');
    }
  }
  const holdings = useMemo(() => sortedHoldings(state, sort), [state, sort]);
  const { found, query, pending } = useSearch(holdings, typed, holdingTermsOf);
  const shown = useMemo(() => found.filter((holding) => isUnder(filter, holding)), [found, filter]);
  const isEmpty = holdings.length === 0;
  const add = (): void => navigation.navigate('ShareholderForm');
  const paste = { label: 'Paste holders', onPress: () => navigation.navigate('Paste', { kind: 'holders' }) };

  function emptyList(): ReactElement {
    if (isEmpty)
      return (
        <EmptyState
          icon="people-outline"
          title="No shareholders yet"
          text="Add them one at a time, or paste a list from a spreadsheet."
          action={{ label: 'Add the first shareholder', onPress: add }}
          otherAction={paste}
        />
      );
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

  return (
    <Page
      title="Shareholders"
      action={!isEmpty && <TextButton label="Paste" name={paste.label} onPress={paste.onPress} />}
      floating={<FloatingButton label="Add shareholder" onPress={add} />}
    >
      {!isEmpty && <SearchBox label="Search name or number" value={typed} onChange={setTyped} />}
      <RecordList
        underFloatingButton
        view={`${filter} ${sort} ${query}`}
        header={
          !isEmpty && (
            <Heading text={countOf(shown.length, 'shareholder')}>
              <Chooser label="Show" options={FILTERS} value={filter} onChange={setFilter} />
              <Chooser label="Sort" options={SORTS} value={sort} onChange={setSort} />
            </Heading>
          )
        }
        items={shown}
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
