import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Button, Checkbox, TextButton } from '@/components/base/Button';
import { Heading } from '@/components/base/Heading';
import { Menu, type MenuItem } from '@/components/base/Menu';
import { RecordList } from '@/components/base/RecordList';
import { Row } from '@/components/base/Row';
import { useFigures } from '@/hooks/base/useFigures';
import type { StepProps } from '@/hooks/paste/usePaste';
import { useSearch } from '@/hooks/search/useSearch';
import {
  describeCells,
  groupsOf,
  hasNoName,
  joinedToAbove,
  questionsOf,
  titleOfRow,
  withTicks,
  type RowGroup,
} from '@/services/register';
import { isTicked, searchTerms, type ListRow, type SearchTerms } from '@/services/rules';
import { tones } from '@/theme';

import { Settings } from './ColumnsStep';
import { LastRow } from './PasteField';
import { QuestionCard } from './QuestionCard';
import { RowSheet } from './RowSheet';

const MOST_GROUPS = 50;

const termsOf = ({ cells }: ListRow): SearchTerms => searchTerms({ names: cells });
const keyOf = ({ number }: ListRow): string => `${number}`;

export function RowsStep({ query, ...step }: StepProps & { query: string }): ReactElement {
  const { plan, paste, form } = step;
  const { list, problems } = plan;
  const { count, countOf } = useFigures();
  const [opened, setOpened] = useState<ListRow>();
  const [menu, setMenu] = useState<MenuItem[]>();
  const { found } = useSearch(list.rows, query, termsOf);
  const isOn = (row: ListRow): boolean => isTicked(row, paste.ticks);
  const toggle = (rows: readonly ListRow[]): void =>
    form.change((old) => withTicks(old, rows, !rows.some(isOn)));
  const join = (): void => form.change((old) => joinedToAbove(old, list));

  function rowFor(row: ListRow): ReactElement {
    const title = titleOfRow(row);
    const causes = (problems.get(row) ?? []).map(({ cause }) => (
      <AppText key={cause} kind="small" color={tones.red.ink}>{`Row ${row.number}. ${cause}`}</AppText>
    ));
    const tick = <Checkbox label={`Row ${row.number}`} checked={isOn(row)} onPress={() => toggle([row])} />;
    const figure = row.quantity > 0 ? count(row.quantity) : undefined;
    const shown = { title, lines: [describeCells(plan, row), ...causes], figure, muted: !isOn(row) };
    return <Row control={tick} {...shown} onPress={() => setOpened(row)} />;
  }

  function itemFor({ which, rows }: RowGroup): MenuItem {
    const label = `${rows.some(isOn) ? 'Untick' : 'Tick'} ${countOf(rows.length, 'row')} ${which}`;
    return { label, onPress: () => toggle(rows) };
  }
  const columns = list.columns.map(({ name }, place) => {
    const groups = (): RowGroup[] => groupsOf(list, list.rows, place).slice(0, MOST_GROUPS);
    return { label: name, onPress: () => setMenu(groups().map(itemFor)) };
  });
  const hasNameless = [...problems.keys()].some(hasNoName);
  const header = !query && (
    <>
      <Settings {...step} onlyUnset />
      {questionsOf(plan).map((question) => (
        <QuestionCard key={question.text} {...question} {...step} />
      ))}
      {problems.has(list.rows[list.rows.length - 1]) && <LastRow {...step} />}
      {hasNameless && <Button look="quiet" label="Join rows with no name to the one above" onPress={join} />}
      <Heading text={`${count(list.rows.filter(isOn).length)} of ${countOf(list.rows.length, 'row')} ticked`}>
        <TextButton label="Untick by column" onPress={() => setMenu(columns)} />
      </Heading>
    </>
  );
  // In a long list, no one would come across these.
  const comesFirst = (row: ListRow): boolean => problems.has(row) || row.leftOutAs === 'cancelled';
  const items = [...found.filter(comesFirst), ...found.filter((row) => !comesFirst(row))];
  return (
    <>
      <RecordList view={query} header={header} items={items} keyOf={keyOf} rowFor={rowFor} />
      {opened && <RowSheet {...step} row={opened} onClose={() => setOpened(undefined)} />}
      {menu && <Menu title="Untick by column" items={menu} onClose={() => setMenu(undefined)} />}
    </>
  );
}
