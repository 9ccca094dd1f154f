// Which row is the heading, and what each column is taken for.
import { guessColumns, type ColumnQuestion } from './columns';
import { matchHeading } from './headings';
import { isJoined, type ListKind, type Meaning } from './meanings';
import { columnLetters, excerpt, TOP_ROWS, type Sheet, type SheetRow } from './sheet';

export type Layout = Readonly<{
  /** The rows above it are titles. */
  heading?: SheetRow;
  meanings: readonly (Meaning | undefined)[];
  questions: readonly ColumnQuestion[];
}>;

const VALUE = /^[\d\s.,'/:-]*\d$|@/;
const looksLikeValue = (cell: string): boolean => cell.length < 300 && VALUE.test(cell);

/** Above 0 for a row that may be the heading. The more meanings it names, the higher. */
export function headingScore(kind: ListKind, cells: readonly string[]): number {
  const filled = cells.slice(0, 100).filter((cell) => cell.trim());
  const values = filled.filter(looksLikeValue).length;
  const matches = filled.flatMap((cell) => (looksLikeValue(cell) ? [] : (matchHeading(kind, cell) ?? [])));
  const meanings = new Set(matches.map(({ meaning }) => meaning)).size;
  // In "Ada, Member, 100" the known word is a value too.
  if (meanings <= values) return 0;
  // "Member,Name" is two columns and not one, and the title "Shareholders" gives way to "Name" beneath it.
  return (
    meanings + (matches.length > meanings ? 0.5 : 0) - Math.min(...matches.map(({ rank }) => rank)) / 100
  );
}

function findHeading(kind: ListKind, { rows }: Sheet): SheetRow | undefined {
  const top = rows.slice(0, TOP_ROWS);
  const scores = top.map(({ cells }) => headingScore(kind, cells));
  const best = Math.max(...scores);
  const filled = (row: SheetRow): number => row.cells.filter(Boolean).length;
  const known = best > 0 ? top[scores.indexOf(best)] : undefined;
  const widest = Math.max(...top.map(filled));
  if (known && (best > 1 || filled(known) > 1 || widest === 1 || known.cells.length === 1)) return known;

  // In another language, it is the first full row, if it has no figures and the next has.
  const first = top.findIndex((row) => 2 * filled(row) > widest);
  const hasValue = (row?: SheetRow): boolean => !!row?.cells.some(looksLikeValue);
  return !hasValue(top[first]) && hasValue(top[first + 1]) ? top[first] : known;
}

export const columnName = ({ heading }: Layout, column: number): string =>
  excerpt(heading?.cells[column] ?? '') || `Column ${columnLetters(column)}`;

/** The columns as their headings suggest. Without a heading, the user says what each is. */
export function layoutUnder(
  kind: ListKind,
  sheet: Sheet,
  heading: SheetRow | undefined,
  currency: string,
): Layout {
  if (heading) return { heading, ...guessColumns(kind, sheet, heading, currency) };
  return { meanings: Array.from({ length: sheet.width }, () => undefined), questions: [] };
}

export const guessLayout = (kind: ListKind, sheet: Sheet, currency: string): Layout =>
  layoutUnder(kind, sheet, findHeading(kind, sheet), currency);

/** Takes a column for something else, or for nothing. The column that had the meaning loses it. */
export function withMeaning(layout: Layout, column: number, meaning: Meaning | undefined): Layout {
  const displaces = meaning !== undefined && !isJoined(meaning);
  return {
    ...layout,
    meanings: layout.meanings.map((other, at) =>
      at === column ? meaning : displaces && other === meaning ? undefined : other,
    ),
    questions: layout.questions.filter(({ columns }) => !columns.includes(column)),
  };
}
