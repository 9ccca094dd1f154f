import { useState, type ReactElement } from 'react';

import { Button } from '@/components/base/Button';
import { Notice } from '@/components/base/Notice';
import { pageContent } from '@/components/base/Page';
import { Surface } from '@/components/base/Surface';
import { FormScroller } from '@/components/form/FormScroller';
import { TextBox } from '@/components/form/TextBox';
import { useFigures } from '@/hooks/base/useFigures';
import {
  decisionsFor,
  reachOf,
  type Edits,
  type Mend,
  type PasteLine,
  type PastePlan,
} from '@/services/register';
import { columnName, LIMITS } from '@/services/rules';

import { Overlay } from './Overlay';

type Props = { plan: PastePlan; line: PasteLine; onClose(mend: Mend): void };

// Enough to show any cell that can be saved.
const LONGEST_SHOWN = 2 * LIMITS.notesLength;

/** The cells of one row, those with a problem first. Every way out keeps what was typed. */
export function RowEditor({ plan, line, onClose }: Props): ReactElement {
  const { count } = useFigures();
  const [edits, setEdits] = useState<Edits>(new Map());
  const { list } = plan.paste;
  const { row, problems } = line;
  const errorIn = (column: number): string | undefined =>
    problems.find((problem) => problem.column === column && !problem.isDoubt)?.cause;
  const shown = list.layout.meanings.flatMap((meaning, column) =>
    meaning || row.cells[column] ? column : [],
  );
  const reach = reachOf(list, row, edits);
  const close = (more?: Partial<Mend>): void => onClose({ row, edits, ...more });

  function edit(column: number, text: string): void {
    const next = new Map(edits).set(column, text);
    if (text === (row.cells[column] ?? '')) next.delete(column);
    setEdits(next);
  }

  return (
    <Overlay
      title={`Row ${row.number}`}
      onBack={() => close()}
      footer={
        <>
          {reach > 1 && (
            <Button
              look="quiet"
              label={`Change all ${count(reach)} rows like it`}
              onPress={() => close({ everywhere: true })}
            />
          )}
          <Button label="Done" onPress={() => close()} />
        </>
      }
    >
      <FormScroller contentContainerStyle={pageContent}>
        {problems
          .filter(({ column, isDoubt }) => isDoubt || column === undefined)
          .map(({ cause }) => (
            <Notice key={cause} tone="amber" text={`${cause}.`} />
          ))}
        {decisionsFor(plan, line).map(({ label, ...decide }) => (
          <Button key={label} look="quiet" label={label} onPress={() => close({ decide })} />
        ))}
        <Surface>
          {[...shown.filter(errorIn), ...shown.filter((column) => !errorIn(column))].map((column) => {
            const cell = row.cells[column] ?? '';
            return (
              <TextBox
                key={column}
                label={columnName(list.layout, column)}
                kind={cell.includes('\n') ? 'prose' : 'name'}
                autoCapitalize="none"
                value={edits.get(column) ?? cell.slice(0, LONGEST_SHOWN)}
                error={edits.has(column) ? undefined : errorIn(column)}
                hint={list.layout.meanings[column] ? undefined : 'Not used'}
                onChangeText={(text) => edit(column, text)}
              />
            );
          })}
        </Surface>
      </FormScroller>
    </Overlay>
  );
}
