// Pasted text as rows of cells.
import Papa from 'papaparse';

import { accept, reject, type Reading } from '../input/reading';
import { LIMITS } from '../limits';
import { ENGLISH_MARKS, formatCount } from '../money/format';
import { headingScore } from './headings';
import type { ListKind } from './meanings';

/** `number` is as the spreadsheet counts it: from 1, with the empty rows. */
export type SheetRow = Readonly<{ number: number; cells: readonly string[] }>;

/** The rows that hold anything. */
export type PastedSheet = Readonly<{ rows: readonly SheetRow[]; separator: string; width: number }>;

const SEPARATORS = ['\t', ';', ',', '|'];
/** The most rows that a heading, with its titles, is looked for in. */
export const TOP_ROWS = 50;
const SAMPLE_LENGTH = 20_000;
const MOST_COLUMNS = 200;
const MOST_LINES = 5 * LIMITS.pasteRows;
const LONGEST_EXCERPT = 80;

const tooMany = (limit: number, what: string): string =>
  `One paste can have at most ${formatCount(limit, ENGLISH_MARKS)} ${what}. Paste the list in parts.`;
export const TOO_MANY_ROWS = tooMany(LIMITS.pasteRows, 'rows');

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
function chooseSeparator(kind: ListKind, text: string): string {
  const trials = SEPARATORS.map((separator) => {
    const rows = parse(text.slice(0, SAMPLE_LENGTH), separator, TOP_ROWS).data;
    const split = rows.filter((cells) => cells.length > 1).length;
    return { separator, score: Math.max(0, ...rows.map((cells) => headingScore(kind, cells))), split };
  });
  const best = Math.max(...trials.map(({ score }) => score));
  // Under a heading of one column, commas are part of the names.
  if (best > 0) return trials.find(({ score }) => score === best)!.separator;
  const most = Math.max(...trials.map(({ split }) => split));
  return trials.find(({ split }) => 2 * split >= most)!.separator;
}

const unclosedQuote = (row: number): string =>
  `Row ${row} has a quotation mark that is not closed, so its cells cannot be told apart. Remove it and paste again.`;

function splitPart(pasted: string, separator: string): Reading<SheetRow[]> {
  if (pasted.length > LIMITS.pasteLength) return reject(tooMany(LIMITS.pasteLength, 'characters'));
  const filledLength = pasted.trimEnd().length;
  const text = pasted.slice(0, filledLength + pasted.slice(filledLength).search(/[\r\n]|$/));
  const { data, errors, meta } = parse(text, separator, MOST_LINES);
  if (meta.truncated) return reject(TOO_MANY_ROWS);
  // Stray quotation marks swallow the rows after them. One that is open only in the last cell is a cut.
  const spansRows = (cell: string, between = '\t'): boolean => cell.includes(between) && cell.includes('\n');
  const isCut = ({ code, row = 0 }: Papa.ParseError): boolean =>
    code === 'MissingQuotes' && !data[row].some((cell) => spansRows(cell, separator));
  const swallowing = text.includes('"')
    ? data.findIndex((cells) => cells.some((cell) => spansRows(cell)))
    : -1;
  const broken = errors.find((error) => !isCut(error))?.row ?? swallowing;
  if (broken >= 0) return reject(unclosedQuote(broken + 1));
  const rows = data.map((cells, index) => ({ number: index + 1, cells: cells.map((cell) => cell.trim()) }));
  return accept(rows.filter(({ cells }) => cells.some(Boolean)));
}

/** The last row that a cut cannot have shortened. */
export const lastWholeRow = (rows: readonly SheetRow[]): SheetRow => rows[Math.max(0, rows.length - 2)];

export const hasSameCells = (one: SheetRow, other: SheetRow): boolean =>
  one.cells.join('\t').trimEnd() === other.cells.join('\t').trimEnd();

/** The parts must overlap, which shows that no row is lost between them. */
function joined(rows: readonly SheetRow[], rest: readonly SheetRow[]): Reading<SheetRow[]> {
  const joint = lastWholeRow(rows);
  const place = rest.findIndex((row) => hasSameCells(row, joint));
  if (place < 0 || place === rest.length - 1)
    return reject(`This does not go on from row ${joint.number}. Copy from that row to the end.`);
  const offset = joint.number - rest[place].number;
  const added = rest.slice(place + 1).map(({ number, cells }) => ({ number: number + offset, cells }));
  return accept(rows.filter(({ number }) => number <= joint.number).concat(added));
}

export function readSheet(kind: ListKind, parts: readonly string[]): Reading<PastedSheet> {
  const separator = chooseSeparator(kind, parts[0]);
  let rows: SheetRow[] = [];
  for (const text of parts) {
    const part = splitPart(text, separator);
    const whole = part.ok && rows.length > 0 ? joined(rows, part.value) : part;
    if (!whole.ok) return whole;
    rows = whole.value;
  }
  if (rows.length === 0) return reject('There is nothing to read. Copy the cells of your list, then paste.');
  if (rows.length > LIMITS.pasteRows + TOP_ROWS) return reject(TOO_MANY_ROWS);
  const width = rows.reduce((most, { cells }) => Math.max(most, cells.findLastIndex(Boolean) + 1), 0);
  if (width > MOST_COLUMNS) return reject(tooMany(MOST_COLUMNS, 'columns'));
  return accept({ rows, separator, width });
}

/** Pasted text on one line, and short enough to quote. */
export function excerpt(text: string): string {
  const start = text.slice(0, LONGEST_EXCERPT).replace(/\s+/g, ' ');
  return text.length > LONGEST_EXCERPT ? `${start.replace(/[\ud800-\udbff]$/, '')}…` : start;
}

export const describeSheetRow = ({ number, cells }: SheetRow): string =>
  `Row ${number}: ${cells.filter(Boolean).map(excerpt).join(' · ')}`;

const PLACEHOLDER = /^([-–—−]+|n\/a|n\.a\.?|none|nil|null|\(blank\))$/i;

/** Whether a cell is empty, or says so. */
export const isBlank = (cell = ''): boolean => !cell || (cell.length < 8 && PLACEHOLDER.test(cell));
