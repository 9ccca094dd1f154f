import { useState, type ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/base/Button';
import { pageContent } from '@/components/base/Page';
import { Surface } from '@/components/base/Surface';
import { FormScroller } from '@/components/form/FormScroller';
import { TextBox } from '@/components/form/TextBox';
import type { ChangeList } from '@/hooks/paste/usePaste';
import {
  causeIn,
  decisionFor,
  describeCellEdit,
  editsForLikeCells,
  type PastePlan,
  type RowEdits,
} from '@/services/register';
import { columnName, LIMITS, Line, withAnswer, withCells, type PastedList } from '@/services/rules';

import { Overlay } from './Overlay';

type Props = { plan: PastePlan; line: Line; onClose: ChangeList };

// Enough to show any cell that can be saved.
const LONGEST_SHOWN = 2 * LIMITS.notesLength;

/** The cells of one row, those with a problem first. Every way out keeps what was typed. */
export function RowEditor({ plan, line, onClose }: Props): ReactElement {
  const [edits, setEdits] = useState<RowEdits>(new Map());
  const { list, meanings } = plan.context;
  const { row, cells } = line;
  const shown = meanings.flatMap((meaning, column) => (meaning || cells[column] ? column : []));
  const errorIn = (column: number): string | undefined => causeIn(line, column);
  const forAll = editsForLikeCells(plan, line, edits);
  const spreading = forAll.filter(({ lines }) => lines.length > 1);
  const forThisRow = (latest: PastedList): PastedList =>
    withCells(
      latest,
      forAll.map((edit) => ({ ...edit, lines: [line] })),
    );
  const decision = decisionFor(plan, line);

  function edit(column: number, text: string): void {
    const next = new Map(edits).set(column, text);
    if (text === (cells[column] ?? '')) next.delete(column);
    setEdits(next);
  }

  return (
    <Overlay
      title={`Row ${row.number}`}
      onBack={() => onClose(forThisRow)}
      notice={spreading.map(describeCellEdit).join('\n') || undefined}
      footer={
        <ButtonRow>
          {spreading.length > 0 && (
            <Button
              look="quiet"
              label="Mend them all"
              onPress={() => onClose((latest) => withCells(latest, forAll))}
            />
          )}
          <Button
            label={spreading.length > 0 ? 'Only this row' : 'Done'}
            onPress={() => onClose(forThisRow)}
          />
        </ButtonRow>
      }
    >
      <FormScroller contentContainerStyle={pageContent}>
        {decision && (
          <Button
            look="quiet"
            label={decision.label}
            onPress={() =>
              onClose((latest) => withAnswer(forThisRow(latest), [decision.key], decision.answer))
            }
          />
        )}
        <Surface>
          {[...shown.filter(errorIn), ...shown.filter((column) => !errorIn(column))].map((column) => {
            const cell = cells[column] ?? '';
            return (
              <TextBox
                key={column}
                label={columnName(list, column)}
                kind={cell.includes('\n') ? 'prose' : 'name'}
                autoCapitalize="none"
                value={edits.get(column) ?? cell.slice(0, LONGEST_SHOWN)}
                error={edits.has(column) ? undefined : errorIn(column)}
                hint={meanings[column] ? undefined : 'Not used'}
                onChangeText={(text) => edit(column, text)}
              />
            );
          })}
        </Surface>
      </FormScroller>
    </Overlay>
  );
}
