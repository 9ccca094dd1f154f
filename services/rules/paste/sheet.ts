// Pasted text as rows of cells.
import Papa from 'papaparse';

import { accept, reject, type Reading } from '../input';
import { LIMITS } from '../limits';
import { formatCount, type Marks } from '../money';

export type SheetRow = Readonly<{
  /** As the spreadsheet counts it: from 1, with the empty rows. */
  number: number;
  cells: readonly string[];
}>;

/** The rows that hold anything. */
export type Sheet = Readonly<{
  rows: readonly SheetRow[];
  separator: string;
  width: number;
  characters: number;
}>;

const SEPARATORS = ['\t', ';', ',', '|'];
/** The most rows that a heading, with its titles, is looked for in. */
export const TOP_ROWS = 50;
export const MOST_ROWS = LIMITS.pasteRows + TOP_ROWS;
const SAMPLE_LENGTH = 20_000;
const MOST_COLUMNS = 200;
const MOST_LINES = 5 * LIMITS.pasteRows;

// Spreadsheets copy a cell such as `"Bob" Ames` as it stands, and people type a space before a quoted cell.
const STARTS_WITH_QUOTATION = /(^|\t)("[^"\t\n]+" *[^"\t\n ][^\t\n]*)/gm;
const SPACE_BEFORE_QUOTED = /([,;]) +"(?!")/g;

function parse(pasted: string, delimiter: string, preview: number): Papa.ParseResult<string[]> {
  const config = { delimiter, newline: '\n', preview } as const;
  const text = pasted.replace(/\r\n?/g, '\n');
  if (!text.includes('"')) return Papa.parse<string[]>(text, config);
  const regular =
    delimiter === '\t'
      ? text.replace(STARTS_WITH_QUOTATION, (_all, tab, cell) => `${tab}"${cell.replace(/"/g, '""')}"`)
      : text.replace(SPACE_BEFORE_QUOTED, '$1"');
  const result = Papa.parse<string[]>(regular, config);

  // Read as quotation marks, two ditto marks make one cell of all that lies between them.
  const edge = `[${delimiter}\n]`;
  const swallowed = new RegExp(`^${edge}([^]*${edge})?$`);
  const isSound =
    result.errors.length === 0 && !result.data.some((cells) => cells.some((cell) => swallowed.test(cell)));
  const loneMarks = new RegExp(`(^|${edge})"(?=${edge}|$)`, 'g');
  return isSound ? result : Papa.parse<string[]>(regular.replace(loneMarks, '$1""""'), config);
}

/** The separator that brings out the best heading or, failing that, splits the most rows. */
export function chooseSeparator(text: string, headingScore: (cells: readonly string[]) => number): string {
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

export function splitSheet(pasted: string, marks: Marks, separator: string): Reading<Sheet> {
  if (pasted.length > LIMITS.pasteLength) {
    const most = formatCount(LIMITS.pasteLength, marks);
    return reject(`One paste can have at most ${most} characters. Paste the list in parts.`);
  }
  const filledLength = pasted.trimEnd().length;
  const text = pasted.slice(0, filledLength + pasted.slice(filledLength).search(/[\r\n]|$/));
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
      // Two stray quotation marks would swallow the rows between them.
      if (hasQuotes && cell.includes('\t') && cell.includes('\n')) return reject(unclosedQuote(index + 1));
      cells[column] = cell.trim();
      if (cells[column]) filled = column + 1;
    }
    if (filled > 0) rows.push({ number: index + 1, cells });
    if (filled > width) width = filled;
  }
  if (rows.length === 0) return reject('There is nothing to read. Copy the cells of your list, then paste.');
  if (rows.length > MOST_ROWS) return reject(tooManyRows(marks));
  if (width > MOST_COLUMNS) return reject(`One paste can have at most ${MOST_COLUMNS} columns.`);
  return accept({ rows, separator, width, characters: pasted.length });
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

export const describeCells = (cells: readonly string[]): string => excerpt(cells.filter(Boolean).join(' · '));

export const describeSheetRow = ({ number, cells }: SheetRow): string =>
  `Row ${number}: ${describeCells(cells)}`;

const PLACEHOLDER = /^([-–—−]+|n\/a|n\.a\.?|none|nil|null|\(blank\))$/i;

/** Whether a cell is empty, or says so. */
export const isBlank = (cell = ''): boolean => !cell || (cell.length < 8 && PLACEHOLDER.test(cell));

/** Whether a cell looks like a count above 0, in any country's marks. */
export const isFigure = (cell: string): boolean => /^[1-9][\d\s.,']{0,40}$/.test(cell);
