import { useMemo, useState, type ReactElement } from 'react';

import { Chooser } from '@/components/base/Chooser';
import { EmptyState } from '@/components/base/EmptyState';
import { Heading } from '@/components/base/Heading';
import { Notice } from '@/components/base/Notice';
import { Page } from '@/components/base/Page';
import { RecordList } from '@/components/base/RecordList';
import { SearchBox } from '@/components/base/SearchBox';
import { Spinner } from '@/components/base/Spinner';
import { SearchToggle } from '@/components/dividends/SearchToggle';
import { NoMatch } from '@/components/search/NoMatch';
import { CompanyFigures } from '@/components/statement/CompanyFigures';
import { PeriodFields } from '@/components/statement/PeriodFields';
import { StatementRow } from '@/components/statement/StatementRow';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { useToday } from '@/hooks/base/useToday';
import { useSearch } from '@/hooks/search/useSearch';
import { OTHER_DATES, useStatement } from '@/hooks/statement/useStatement';
import type { ScreenProps } from '@/navigation/routes';
import { recordsBeginOn, statementTermsOf, type StatementLine } from '@/services/register';

const FILTERS = [
  { label: 'Everyone', keeps: () => true },
  { label: 'Changed', keeps: ({ sharesIn, sharesOut }: StatementLine) => sharesIn > 0 || sharesOut > 0 },
  { label: 'Joined', keeps: ({ hasJoined }: StatementLine) => hasJoined },
  { label: 'Left', keeps: ({ hasLeft }: StatementLine) => hasLeft },
];

export function StatementScreen({ navigation }: ScreenProps<'Statement'>): ReactElement {
  const state = useRegisterState();
  const { count, countOf, date } = useFigures();
  const view = useStatement();
  const { year, period, errors, statement } = view;
  const [typed, setTyped] = useState<string>();
  const [filter, setFilter] = useState(FILTERS[0]);
  const lines = useMemo(() => statement?.lines.filter(filter.keeps) ?? [], [statement, filter]);
  const { found, query, pending } = useSearch(lines, typed ?? '', statementTermsOf);
  const pastDate = period.to < useToday() ? period.to : undefined;
  const begins = useMemo(() => recordsBeginOn(state), [state]);

  const countWhere = (keeps: (line: StatementLine) => boolean): number =>
    statement?.lines.filter(keeps).length ?? 0;
  const comings = `${count(countWhere(FILTERS[2].keeps))} joined · ${count(countWhere(FILTERS[3].keeps))} left`;
  // During a search the holders come first, clear of the keyboard.
  const header = typed === undefined && (
    <>
      {year === OTHER_DATES && <PeriodFields {...view} />}
      {begins && period.to < begins && (
        <Notice tone="amber" text={`The records begin later, on ${date(begins)}.`} />
      )}
      {statement && <CompanyFigures statement={statement} period={period} />}
      {!statement && !errors.from && !errors.to && <Spinner label="Checking the dividends…" />}
    </>
  );
  const periods = [
    ...view.years.map((value) => ({ value, label: value })),
    { value: OTHER_DATES, label: 'Other dates' },
  ];

  return (
    <Page
      title="Statement"
      onBack={navigation.goBack}
      action={
        <>
          <Chooser
            label="Period"
            options={periods}
            value={year}
            shown={year === OTHER_DATES ? 'Dates' : year}
            onChange={view.chooseYear}
          />
          <SearchToggle typed={typed} onChange={setTyped} />
        </>
      }
    >
      {typed !== undefined && (
        <SearchBox autoFocus label="Search name or number" value={typed} onChange={setTyped} />
      )}
      <RecordList
        view={query}
        header={
          <>
            {header}
            {statement && (
              <Heading
                text={countOf(
                  countWhere(({ closing }) => closing > 0),
                  'shareholder',
                )}
              >
                <Chooser
                  label="Show"
                  options={FILTERS.map((value) => ({ value, label: value.label }))}
                  value={filter}
                  shown={filter === FILTERS[0] ? comings : undefined}
                  onChange={setFilter}
                />
              </Heading>
            )}
          </>
        }
        items={found}
        keyOf={({ holder }) => holder.id}
        rowFor={(line) => (
          <StatementRow
            line={line}
            statement={statement!}
            onOpen={() => navigation.navigate('ShareholderDetail', { id: line.holder.id, date: pastDate })}
          />
        )}
        empty={
          statement &&
          (typed ? (
            <NoMatch pending={pending} noun="shareholder" />
          ) : (
            <EmptyState
              icon="document-text-outline"
              title={`No one ${filter === FILTERS[0] ? 'held shares' : filter.label.toLowerCase()} in this period`}
            />
          ))
        }
      />
    </Page>
  );
}
