// A pasted list with what the user has chosen so far. A choice gives a new list, and leaves the other rows as they are.
import { accept, type Reading } from '../input';
import type { Marks } from '../money';
import { guessLayout, headingScore, layoutUnder, type Layout } from './layout';
import type { ListKind, Meaning } from './meanings';
import { splitSheet, type Sheet, type SheetRow } from './sheet';

export type PasteOptions = Readonly<{
  marks: Marks;
  today: string;
  currency: string;
  /** Those that a price can name. One that names none is in `currency`. */
  currencies?: readonly string[];
  /** For a column of dates that does not settle the order itself. */
  dayFirst?: boolean;
  /** A party of this name is the company itself. */
  companyName?: string;
}>;

export type PastedList = Sheet & Readonly<{ layout: Layout }>;

export function openList(kind: ListKind, text: string, options: PasteOptions): Reading<PastedList> {
  const sheet = splitSheet(text, options.marks, (cells) => headingScore(kind, cells));
  if (!sheet.ok) return sheet;
  return accept({ ...sheet.value, layout: guessLayout(kind, sheet.value, options.currency) });
}

function withRows(
  list: PastedList,
  numbers: readonly number[],
  change: (row: SheetRow) => SheetRow,
): PastedList {
  const chosen = new Set(numbers);
  return { ...list, rows: list.rows.map((row) => (chosen.has(row.number) ? change(row) : row)) };
}

export const withCell = (
  list: PastedList,
  rows: readonly number[],
  column: number,
  text: string,
): PastedList =>
  withRows(list, rows, (row) => ({
    ...row,
    cells: Array.from({ length: Math.max(row.cells.length, column + 1) }, (_, at) =>
      at === column ? text.trim() : (row.cells[at] ?? ''),
    ),
  }));

export const withDecision = (
  list: PastedList,
  rows: readonly number[],
  decision: SheetRow['decision'],
): PastedList => withRows(list, rows, (row) => ({ ...row, decision }));

export const columnOf = ({ layout }: PastedList, meaning: Meaning): number | undefined =>
  layout.meanings.includes(meaning) ? layout.meanings.indexOf(meaning) : undefined;

/** Takes another row for the heading, or none. Columns that it says nothing about keep their meanings. */
export function withHeading(
  kind: ListKind,
  list: PastedList,
  heading: SheetRow | undefined,
  currency: string,
): PastedList {
  if (heading?.number === list.layout.heading?.number) return list;
  const guess = layoutUnder(kind, list, heading, currency);
  const isTelling = guess.questions.length > 0 || guess.meanings.some(Boolean);
  return { ...list, layout: isTelling ? guess : { ...guess, meanings: list.layout.meanings } };
}
