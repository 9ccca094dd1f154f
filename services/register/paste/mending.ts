// A mend to one cell often suits the others that have the same trouble.
import {
  answerKey,
  columnName,
  excerpt,
  KEEP,
  LEAVE_OUT,
  Line,
  ROW_TOPIC,
  type CellEdit,
} from '@/services/rules';

import type { PastePlan } from './plan';
import { someOf } from './wording';

/** New texts by column. */
export type RowEdits = ReadonlyMap<number, string>;

export const causeIn = ({ problems }: Line, column: number): string | undefined =>
  problems.find((problem) => problem.column === column)?.cause;

/** Each edit, for the rows whose cell has the same text and the same problem. A sound cell is edited alone. */
export function editsForLikeCells({ lines }: PastePlan, line: Line, edits: RowEdits): CellEdit[] {
  return [...edits].map(([column, text]) => {
    const [cell, cause] = [line.cells[column], causeIn(line, column)];
    // An empty cell has nothing in common with other empty cells.
    const isLike = (other: Line): boolean =>
      other.row.number === line.row.number ||
      (!!cell && !!cause && other.cells[column] === cell && causeIn(other, column) === cause);
    return { lines: lines.filter(isLike), column, text };
  });
}

export function describeCellEdit({ lines, column }: CellEdit): string {
  const [{ context, cells }] = lines;
  return `Rows ${someOf(lines.map(({ row }) => String(row.number)))} have “${excerpt(cells[column])}” under ${columnName(context.list, column)}.`;
}

/** What the user can decide about a row as a whole. Without an answer, an earlier decision is taken back. */
export function decisionFor(
  { context }: PastePlan,
  line: Line,
): { label: string; key: string; answer?: string } | undefined {
  const key = answerKey(ROW_TOPIC, line.row.number);
  if (context.list.answers.get(key) === LEAVE_OUT) return { label: 'Include this row', key };
  // The answer to a question left it out, and is changed there.
  if (line.isLeftOut) return undefined;
  if (line.aside) return { label: 'Read it like the others', key, answer: KEEP };
  if (line.isStored && context.list.kind === 'entries') return { label: 'Add it anyway', key, answer: KEEP };
  return { label: 'Leave this row out', key, answer: LEAVE_OUT };
}
