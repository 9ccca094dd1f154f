// Cells that are not where they belong, or that stand for others.
import { spliced } from '../ordering';
import type { Work } from '../work';
import { columnName } from './headingRow';
import { FIGURE_HEADING, headingWords } from './headings';
import { Line } from './line';
import { KEEP, LEAVE_OUT, type Topic } from './questions';
import { isFigure, TOP_ROWS } from './sheet';
import { inSteps } from './steps';

const DITTO = /^(["“”„〃]|''|ditto|do\.|-do-)$/i;
const AS_READ = { [KEEP]: 'It is right as read', [LEAVE_OUT]: 'Leave out' };

const DITTO_MARKS: Topic = {
  text: 'Do these quotation marks or dittos mean “as in the row above”?',
  choices: { above: 'As in the row above', empty: 'The cell is empty' },
  tool: 'mend',
};
const SPLIT_FIGURE: Topic = {
  text: 'Did a comma split a figure into two cells?',
  choices: { join: 'It is one figure', [KEEP]: 'They are two cells' },
  tool: 'mend',
};
const MORE_CELLS: Topic = {
  text: 'Are the cells in the right columns? The row has more than the heading.',
  choices: AS_READ,
  tool: 'mend',
};
const FEWER_CELLS: Topic = {
  text: 'Are the cells in the right columns? The row has fewer than the others.',
  choices: AS_READ,
  tool: 'mend',
};
const NOT_SPLIT: Topic = {
  text: 'Is this one name? The row may not be split into cells.',
  choices: AS_READ,
  tool: 'mend',
};
const JOINED_ROWS: Topic = {
  text: 'Is this one row? Stray quotation marks may have joined several.',
  advice: 'If they have, remove them from the list and paste it again.',
  choices: { [KEEP]: 'It is one row' },
};

const isDitto = (cell: string): boolean => cell.length < 6 && DITTO.test(cell);

function fillDittos(line: Line, above: Line | undefined): void {
  if (!line.cells.some(isDitto)) return;
  const source = line.ask(DITTO_MARKS) === 'empty' ? undefined : above;
  line.replaceCells(line.cells.map((cell, column) => (isDitto(cell) ? (source?.cells[column] ?? '') : cell)));
}

/** An unquoted `1,200` moves the later cells along, where they may still read well. */
function joinFigure(line: Line, extraCells: number): void {
  const { cells, context } = line;
  const column = context.columnsFor.shares?.[0];
  if (
    column === undefined ||
    !/^\d{3}(\.0+)?$/.test(cells[column + 1] ?? '') ||
    !/^-?[1-9]\d{0,2}$/.test(cells[column])
  )
    return;
  const next = context.meanings[column + 1];
  const holdsFigures = next
    ? /price|Number/.test(next)
    : FIGURE_HEADING.test(headingWords(columnName(context.list, column + 1)));
  if (holdsFigures && extraCells <= 0 && cells[column + 1] !== '000') return;
  const isGroup = (at: number): boolean =>
    /^\d{3}(\.0+)?$/.test(cells[at] ?? '') &&
    (!holdsFigures || at <= column + extraCells || cells[at] === '000');
  let end = column + 2;
  while (isGroup(end)) end++;
  const groups = cells.slice(column, end);
  if (line.ask(SPLIT_FIGURE, { describe: () => `Row ${line.row.number}: ${groups.join()}` }) !== KEEP)
    line.replaceCells(spliced(cells, column, groups.length, [groups.join('')]));
}

function slipIn(line: Line, usualLength: number): Topic | undefined {
  const { cells } = line;
  const { meanings, columnsFor, list } = line.context;
  const { separator, heading, width, kind } = list;
  const length = heading?.cells.length ?? usualLength;
  if (cells.length > length) {
    const hasSpill = cells.some((cell, column) => column >= length && cell && !meanings[column]);
    const hasGap = meanings.some((meaning, column) => meaning && !cells[column]);
    if (separator === '\t' ? hasSpill && hasGap : hasSpill || cells.length > usualLength) return MORE_CELLS;
  }
  if (kind === 'holders' && cells.length === 1 && (width === 1 ? /[,;] ?\d|@/ : /[\d@]/).test(cells[0]))
    return NOT_SPLIT;
  if (kind === 'holders' && cells.length <= (columnsFor.shares?.[0] ?? 0) && cells.some(isFigure))
    return FEWER_CELLS;
  const spansRows = (cell: string, column: number): boolean =>
    cell.includes('\n') &&
    width > 1 &&
    cell.slice(0, cell.indexOf('\n')).split(separator).length === length - column &&
    cell.slice(cell.lastIndexOf('\n')).split(separator).length === column + 1;
  return cells.some(spansRows) ? JOINED_ROWS : undefined;
}

export function* askAboutSlips(records: readonly Line[]): Work<void> {
  const lengths = records.slice(0, TOP_ROWS).map(({ cells }) => cells.length);
  const usualLength = lengths.sort((a, b) => a - b)[(lengths.length - 1) >> 1];
  yield* inSteps(records, (line, index) => {
    const { separator, heading } = line.context.list;
    if (separator === ',')
      joinFigure(line, line.cells.length - Math.min(usualLength, heading?.cells.length ?? usualLength));
    fillDittos(line, records[index - 1]);
    const slip = slipIn(line, usualLength);
    if (slip) line.ask(slip);
  });
}
