// Pasted text as rows of cells.
import Papa from 'papaparse';

import { accept, reject, type Reading } from '../input';
import { LIMITS } from '../limits';
import { formatCount, type Marks } from '../money';

export type SheetRow = Readonly<{
  /** As the spreadsheet counts it: from 1, with the empty rows. */
  number: number;
  cells: readonly string[];
  /** What the user decided. A kept row is taken as a record, whatever else it looks like. */
  decision?: 'left-out' | 'kept';
}>;

/** The rows that hold anything. */
export type Sheet = Readonly<{ rows: readonly SheetRow[]; separator: string; width: number }>;

const SEPARATORS = ['\t', ';', ',', '|'];
/** The most rows that a heading, with its titles, is looked for in. */
export const TOP_ROWS = 50;
const SAMPLE_LENGTH = 20_000;
const MOST_COLUMNS = 200;
const MOST_LINES = 5 * LIMITS.pasteRows;

// Spreadsheets copy a cell such as `"Bob" Ames` as it stands, and people type a space before a quoted cell.
const STARTS_WITH_QUOTATION = /(^|\t)("[^"\t\n]+" *[^"\t\n ][^\t\n]*)/gm;
const SPACE_BEFORE_QUOTED = /([,;]) +"(?!")/g;

function parse(text: string, delimiter: string, preview: number): Papa.ParseResult<string[]> {
  const regular =
    delimiter === '\t'
      ? text.replace(STARTS_WITH_QUOTATION, (_all, tab, cell) => `${tab}"${cell.replace(/"/g, '""')}"`)
      : text.replace(SPACE_BEFORE_QUOTED, '$1"');
  return Papa.parse<string[]>(regular, { delimiter, newline: '\n', preview });
}

/** The separator that brings out the best heading or, failing that, splits the most rows. */
function chooseSeparator(text: string, headingScore: (cells: readonly string[]) => number): string {
  const trials = SEPARATORS.map((separator) => {
    const rows = parse(text.slice(0, SAMPLE_LENGTH), separator, TOP_ROWS).data;
    const split = rows.filter((cells) => cells.length > 1).length;
    return { separator, score: Math.max(0, ...rows.map(headingScore)), split };
  });
  const best = Math.max(...trials.map(({ score }) => score));
  // Under a heading of one column, commas are part of the names.
  if (best > 0) return trials.find(({ score }) => score === best)!.separator;
  const most = Math.max(...trials.map(({ split }) => split));
  return trials.find(({ split }) => 2 * split >= most)!.separator;
}

export const tooManyRows = (marks: Marks): string =>
  `One paste can have at most ${formatCount(LIMITS.pasteRows, marks)} rows. Paste the list in parts.`;

const unclosedQuote = (row: number): string =>
  `Row ${row} has a quotation mark that is not closed, so its cells cannot be told apart. Remove it and paste again.`;

export function splitSheet(
  pasted: string,
  marks: Marks,
  headingScore: (cells: readonly string[]) => number,
): Reading<Sheet> {
  if (pasted.length > LIMITS.pasteLength) {
    const most = formatCount(LIMITS.pasteLength, marks);
    return reject(`One paste can have at most ${most} characters. Paste the list in parts.`);
  }
  const lines = pasted.replace(/\r\n?/g, '\n');
  const end = lines.indexOf('\n', lines.trimEnd().length);
  const text = end < 0 ? lines : lines.slice(0, end);

  const separator = chooseSeparator(text, headingScore);
  const { data, errors, meta } = parse(text, separator, MOST_LINES);
  if (meta.truncated) return reject(tooManyRows(marks));
  if (errors.length > 0) return reject(unclosedQuote((errors[0].row ?? 0) + 1));

  const rows: SheetRow[] = [];
  const hasQuotes = text.includes('"');
  let width = 0;
  for (let index = 0; index < data.length; index++) {
    const cells = data[index];
    let filled = 0;
    for (let column = 0; column < cells.length; column++) {
      const cell = cells[column];
      // Two stray quotation marks, such as ditto marks, would swallow the rows between them.
      if (hasQuotes && cell.includes('\t') && cell.includes('\n')) return reject(unclosedQuote(index + 1));
      cells[column] = cell.trim();
      if (cells[column]) filled = column + 1;
    }
    if (filled > 0) rows.push({ number: index + 1, cells });
    if (filled > width) width = filled;
  }
  if (rows.length === 0) return reject('There is nothing to read. Copy the cells of your list, then paste.');
  if (rows.length > LIMITS.pasteRows + TOP_ROWS) return reject(tooManyRows(marks));
  if (width > MOST_COLUMNS) return reject(`One paste can have at most ${MOST_COLUMNS} columns.`);
  return accept({ rows, separator, width });
}

/** A column's letters in a spreadsheet: A to Z, then AA. */
export const columnLetters = (column: number): string =>
  (column >= 26 ? columnLetters(Math.floor(column / 26) - 1) : '') + String.fromCharCode(65 + (column % 26));

const LONGEST_EXCERPT = 80;

/** Pasted text on one line, and short enough to quote. */
export function excerpt(text: string): string {
  const start = text.slice(0, LONGEST_EXCERPT).replace(/\s+/g, ' ');
  return text.length > LONGEST_EXCERPT ? `${start.replace(/[\ud800-\udbff]$/, '')}…` : start;
}

/** Whether a cell looks like a count above 0, in any country's marks. */
export const isFigure = (cell: string): boolean => /^[1-9][\d\s.,']{0,40}$/.test(cell);
