// A change to one row often suits the others that have the same trouble.
import { formatCount, withCell, withDecision, type PastedList, type SheetRow } from '@/services/rules';

import type { PasteLine } from './draft';
import { statusOf, type PastePlan } from './plan';

/** New texts by column. */
export type Edits = ReadonlyMap<number, string>;

type Decision = Readonly<{ rows: readonly number[]; decision: SheetRow['decision'] }>;

export type Mend = Readonly<{
  row: SheetRow;
  edits: Edits;
  /** Whether the edits go to each cell of their column that has the same text. */
  everywhere?: boolean;
  decide?: Decision;
}>;

function rowsWithSameCell({ rows, layout }: PastedList, row: SheetRow, column: number): number[] {
  const cell = row.cells[column] ?? '';
  // An empty cell has nothing in common with other empty cells.
  if (!cell) return [row.number];
  return rows
    .filter(({ number, cells }) => cells[column] === cell && number !== layout.heading?.number)
    .map(({ number }) => number);
}

/** How many rows the edits would change, if they went everywhere. */
export const reachOf = (list: PastedList, row: SheetRow, edits: Edits): number =>
  new Set([...edits.keys()].flatMap((column) => rowsWithSameCell(list, row, column))).size;

export function mended(list: PastedList, { row, edits, everywhere, decide }: Mend): PastedList {
  let result = list;
  edits.forEach((text, column) => {
    result = withCell(result, everywhere ? rowsWithSameCell(list, row, column) : [row.number], column, text);
  });
  return decide ? withDecision(result, decide.rows, decide.decision) : result;
}

const troubleOf = ({ problems }: PasteLine): string =>
  problems.map(({ column, cause }) => `${column} ${cause}`).join();

/** The numbers of the rows that have the very same problems as this one. */
function rowsTroubledLike({ lines, rows }: PastePlan, line: PasteLine): number[] {
  const trouble = troubleOf(line);
  return rows.problem
    .filter((index) => troubleOf(lines[index]) === trouble)
    .map((index) => lines[index].row.number);
}

/** What the user can decide about a row, apart from mending its cells. */
export function decisionsFor(plan: PastePlan, line: PasteLine): (Decision & { label: string })[] {
  const rows = [line.row.number];
  const status = statusOf(line);
  if (status === 'left-out') return [{ label: 'Include this row', rows, decision: undefined }];
  if (status === 'already') {
    return line.already?.canBeAdded ? [{ label: 'Add it anyway', rows, decision: 'kept' }] : [];
  }
  if (status === 'passed-over') return [{ label: 'Read it like the others', rows, decision: 'kept' }];

  const alike = status === 'problem' ? rowsTroubledLike(plan, line) : rows;
  const all = `all ${formatCount(alike.length, plan.paste.options.marks)} rows with this problem`;
  const isInDoubt = line.aside !== undefined || line.problems.some(({ isDoubt }) => isDoubt);
  const offers = (
    decision: Decision['decision'],
    one: string,
    several: string,
  ): (Decision & { label: string })[] => [
    { label: one, rows, decision },
    ...(alike.length > 1 ? [{ label: several, rows: alike, decision }] : []),
  ];
  return [
    ...offers('left-out', 'Leave this row out', `Leave out ${all}`),
    ...(isInDoubt ? offers('kept', line.aside ? 'It is not a total' : 'Keep this row', `Keep ${all}`) : []),
  ];
}
