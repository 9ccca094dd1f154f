import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { EmptyState } from '@/components/base/EmptyState';
import { Page, Toolbar } from '@/components/base/Page';
import { RecordList } from '@/components/base/RecordList';
import { SearchBox } from '@/components/base/SearchBox';
import { Segments } from '@/components/base/Segments';
import { Spinner } from '@/components/base/Spinner';
import { OwedNotice } from '@/components/dividends/OwedNotice';
import { CompanyFigures } from '@/components/statement/CompanyFigures';
import { PeriodPicker } from '@/components/statement/PeriodPicker';
import { StatementRow } from '@/components/statement/StatementRow';
import { useFigures } from '@/hooks/base/useFigures';
import { useToday } from '@/hooks/base/useToday';
import { useStatement, type StatementFilter } from '@/hooks/statement/useStatement';
import type { ScreenProps } from '@/navigation/routes';
import { isInRegister } from '@/services/register';

const FILTERS = [
  { value: 'all', label: 'All holders' },
  { value: 'changed', label: 'Changed' },
  { value: 'joined', label: 'Joined' },
  { value: 'left', label: 'Left' },
] as const;

const EMPTY = {
  searched: { title: 'No one matches', text: 'Try part of a name or number, or another period.' },
  changed: { title: 'No holding changed in this period', text: 'Choose All holders to see everyone.' },
  joined: { title: 'No one joined in this period', text: 'Choose All holders to see everyone.' },
  left: { title: 'No one left in this period', text: 'Choose All holders to see everyone.' },
  all: { title: 'No one held shares in this period', text: 'Choose other dates above.' },
};

export function StatementScreen({ navigation }: ScreenProps<'Statement'>): ReactElement {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<StatementFilter>('all');
  const { period, setPeriod, errors, isWorking, statement, debts, lines, search } = useStatement(
    query,
    filter,
  );
  const { count } = useFigures();
  const date = period.to < useToday() ? period.to : undefined;
  const isSearching = search.query.trim() !== '';

  // During a search the holders come first, clear of the keyboard.
  const header = (
    <>
      {!isSearching && <PeriodPicker period={period} errors={errors} onChange={setPeriod} />}
      {isWorking && <Spinner label="Working out the statement…" />}
      {statement && !isSearching && <CompanyFigures statement={statement} />}
      {statement && !isSearching && (
        <OwedNotice title="Still owed on this period’s dividends" debts={debts} navigation={navigation} />
      )}
      {statement && (
        <Segments
          label="Show"
          options={FILTERS.map((option) => ({ ...option, count: count(lines[option.value].length) }))}
          value={filter}
          onChange={setFilter}
        />
      )}
    </>
  );

  return (
    <Page title="Statement" onBack={navigation.goBack}>
      <SearchBox label="Search the statement" value={query} onChange={setQuery} />
      <Toolbar>
        <AppText kind="label" muted>
          {errors.from || errors.to ? 'Choose the period' : `From ${period.from} to ${period.to}`}
        </AppText>
      </Toolbar>
      <RecordList
        view={search.query}
        header={header}
        items={statement ? search.found : []}
        keyOf={({ holder }) => holder.id}
        rowFor={(line) => (
          <StatementRow
            line={line}
            outstanding={statement!.end.outstanding}
            onPress={
              isInRegister(line.holder)
                ? () => navigation.navigate('ShareholderDetail', { id: line.holder.id, date })
                : undefined
            }
          />
        )}
        empty={
          statement && !search.pending ? (
            <EmptyState icon="document-text-outline" {...EMPTY[isSearching ? 'searched' : filter]} />
          ) : undefined
        }
      />
    </Page>
  );
}
