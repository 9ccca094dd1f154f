import { Fragment, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Surface } from '@/components/base/Card';
import { Chooser } from '@/components/base/Chooser';
import { Fact } from '@/components/base/Fact';
import { Heading } from '@/components/base/Heading';
import { Notice } from '@/components/base/Notice';
import { Page } from '@/components/base/Page';
import { RecordList } from '@/components/base/RecordList';
import { DateChooser } from '@/components/form/DateChooser';
import { SearchBox, SearchToggle } from '@/components/search/SearchBox';
import { NoMatch } from '@/components/search/SearchResult';
import { StatementRow } from '@/components/statement/StatementRow';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { today } from '@/hooks/base/useToday';
import { useReviews } from '@/hooks/dividends/useReviews';
import { useSearch } from '@/hooks/search/useSearch';
import type { ScreenProps } from '@/navigation/routes';
import {
  describeStatement,
  describeUnknownDues,
  periodOfYear,
  recordsBeginOn,
  statementFor,
  statementTermsOf,
  statementYears,
  type StatementLine,
} from '@/services/register';
import { space } from '@/theme';

const OTHER_DATES = 'Other dates';
const FILTERS: Record<string, (line: StatementLine) => boolean> = {
  Everyone: () => true,
  Changed: ({ flow }) => flow.sharesIn > 0 || flow.sharesOut > 0,
  Joined: ({ hasJoined }) => hasJoined,
  Left: ({ hasLeft }) => hasLeft,
};
export function StatementScreen({ navigation }: ScreenProps<'Statement'>): ReactElement {
  const state = useRegisterState();
  const { marks, count, countOf, date } = useFigures();
  const reviews = useReviews();
  const { years, first } = useMemo(() => statementYears(state, today()), [state]);
  const [year, setYear] = useState(first);
  const [period, setPeriod] = useState(periodOfYear(first, today()));
  const [filter, setFilter] = useState('Everyone');
  const [typed, setTyped] = useState<string>();
  const statement = useMemo(() => reviews && statementFor(state, period, reviews), [state, period, reviews]);
  const lines = useMemo(() => statement?.lines.filter(FILTERS[filter]) ?? [], [statement, filter]);
  const { found, query, pending } = useSearch(lines, typed ?? '', statementTermsOf);
  const { from, to } = period;

  function chooseYear(next: string): void {
    setYear(next);
    if (next !== OTHER_DATES) setPeriod(periodOfYear(next, today()));
  }
  const setFrom = (day: string): void => setPeriod({ from: day, to: day > to ? day : to });
  const setTo = (day: string): void => setPeriod({ from: day < from ? day : from, to: day });
  const open = (id: string): void => navigation.navigate('ShareholderDetail', { id });
  const countOfLines = (keeps: (line: StatementLine) => boolean): number =>
    statement!.lines.filter(keeps).length;

  const begins = useMemo(() => recordsBeginOn(state), [state]);
  const notice =
    begins && to < begins
      ? `The records begin later, on ${date(begins)}.`
      : describeUnknownDues(reviews ?? [], marks);
  const searchToggle = <SearchToggle typed={typed} onChange={setTyped} />;
  const company = statement && (
    <>
      {year === OTHER_DATES && (
        <Card>
          <DateChooser asRow allowsFuture label="First day" value={from} onChange={setFrom} />
          <DateChooser asRow allowsFuture label="Last day" value={to} onChange={setTo} />
        </Card>
      )}
      {notice && <Notice tone="amber" text={notice} />}
      {describeStatement(statement, period, marks).map(({ title, aside, facts }, index) => (
        <Fragment key={index}>
          <Heading text={title} aside={aside} />
          <Surface style={styles.section}>
            {facts.map((fact, place) => (
              <Fact key={place} {...fact} />
            ))}
          </Surface>
        </Fragment>
      ))}
      <Heading
        text={countOf(
          countOfLines(({ closing }) => closing > 0),
          'shareholder',
        )}
      >
        <Chooser
          label="Show"
          options={Object.keys(FILTERS)}
          value={filter}
          shown={
            filter === 'Everyone'
              ? `${count(countOfLines(FILTERS.Joined))} joined · ${count(countOfLines(FILTERS.Left))} left`
              : filter
          }
          onChange={setFilter}
        />
        {searchToggle}
      </Heading>
    </>
  );

  const periods = (
    <Chooser
      label="Period"
      options={[...years, OTHER_DATES]}
      value={year}
      shown={year === OTHER_DATES ? 'Dates' : year}
      onChange={chooseYear}
    />
  );
  return (
    <Page title="Statement" action={typed === undefined ? periods : searchToggle}>
      {typed !== undefined && (
        <SearchBox autoFocus label="Search name or number" value={typed} onChange={setTyped} />
      )}
      <RecordList
        view={query}
        header={typed === undefined && company}
        items={found}
        keyOf={({ holder }) => holder.id}
        rowFor={(line) => <StatementRow line={line} statement={statement!} onOpen={open} />}
        empty={<NoMatch pending={pending || !statement} noun="shareholder" advice="another period" />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.tight + space.hair, padding: space.medium },
});
