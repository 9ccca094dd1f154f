import type { ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { RecordList } from '@/components/base/RecordList';
import { Row } from '@/components/base/Row';
import type { ChangeList } from '@/hooks/paste/usePaste';
import {
  columnName,
  describeCells,
  MEANING_NAMES,
  MEANINGS,
  samplesOf,
  TOP_ROWS,
  withMeaning,
  type ListContext,
  type Meaning,
  type PastedList,
} from '@/services/rules';

import { Overlay } from './Overlay';

type Option = Readonly<{ title: string; note?: string; change(list: PastedList): PastedList }>;
export type ColumnChoice = Readonly<{ title: string; advice: string; options: readonly Option[] }>;

const meaningName = (meaning?: Meaning): string => (meaning ? MEANING_NAMES[meaning] : 'Not used');

function meaningChoice({ list, meanings }: ListContext, column: number): ColumnChoice {
  const noteOn = (meaning?: Meaning): string | undefined => {
    if (meanings[column] === meaning) return 'Chosen';
    return meaning && meanings.includes(meaning)
      ? `Now: ${columnName(list, meanings.indexOf(meaning))}`
      : undefined;
  };
  return {
    title: 'Take it for…',
    advice: `“${columnName(list, column)}” holds ${describeCells(samplesOf(list, column)) || 'nothing'}`,
    options: [undefined, ...MEANINGS[list.kind]].map((meaning) => ({
      title: meaningName(meaning),
      note: noteOn(meaning),
      change: (latest) => withMeaning(latest, column, meaning),
    })),
  };
}

const headingChoice = ({ rows }: PastedList): ColumnChoice => ({
  title: 'Heading row',
  advice: 'Choose the row that names the columns. The rows above it are passed over.',
  options: [undefined, ...rows.slice(0, TOP_ROWS)].map((heading) => ({
    title: heading ? `Row ${heading.number}` : 'The list has no heading',
    note: heading && describeCells(heading.cells),
    change: (latest) => ({ ...latest, heading }),
  })),
});

/** What each column is taken for. */
export function ColumnRows({
  context,
  onOpen,
}: {
  context: ListContext;
  onOpen(choice: ColumnChoice): void;
}): ReactElement {
  const { list, meanings } = context;
  return (
    <>
      {meanings.map((meaning, column) => (
        <Row
          key={column}
          title={`${columnName(list, column)}: ${meaningName(meaning)}`}
          note={describeCells(samplesOf(list, column)) || undefined}
          onPress={() => onOpen(meaningChoice(context, column))}
        />
      ))}
      <Row
        title="Heading row"
        lines={[list.heading ? `Row ${list.heading.number}` : 'None']}
        onPress={() => onOpen(headingChoice(list))}
      />
    </>
  );
}

export function ColumnChooser({
  choice,
  onChoose,
  onBack,
}: {
  choice: ColumnChoice;
  onChoose: ChangeList;
  onBack(): void;
}): ReactElement {
  return (
    <Overlay title={choice.title} onBack={onBack}>
      <RecordList
        header={<AppText muted>{choice.advice}</AppText>}
        items={choice.options}
        keyOf={({ title }) => title}
        rowFor={({ title, note, change }) => (
          <Row chooses title={title} note={note} onPress={() => onChoose(change)} />
        )}
      />
    </Overlay>
  );
}
