// Which row is the heading.
import { matchHeading } from './headings';
import type { ListKind } from './meanings';
import { columnLetters, excerpt, TOP_ROWS, type Sheet, type SheetRow } from './sheet';

const VALUE = /^[\d\s.,'/:-]*\d$|@/;
const looksLikeValue = (cell: string): boolean => cell.length < 300 && VALUE.test(cell);

/** Above 0 for a row that may be the heading. The more meanings it names, the higher. */
export function headingScore(kind: ListKind, cells: readonly string[]): number {
  const filled = cells.slice(0, 100).filter((cell) => cell.trim());
  const values = filled.filter(looksLikeValue).length;
  if (2 * values >= filled.length) return 0;
  const matches = filled.flatMap((cell) => (looksLikeValue(cell) ? [] : (matchHeading(kind, cell) ?? [])));
  const meanings = new Set(matches.map(({ meaning }) => meaning)).size;
  // In "Ada, Member, 100" the known word is a value too.
  if (meanings <= values) return 0;
  // "Member,Name" is two columns and not one, and the title "Shareholders" gives way to "Name" beneath it.
  return (
    meanings + (matches.length > meanings ? 0.5 : 0) - Math.min(...matches.map(({ rank }) => rank)) / 100
  );
}

export function findHeading(kind: ListKind, { rows }: Sheet): SheetRow | undefined {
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

/** A column's heading. Its letters stand in for a missing one, and tell equal ones apart. */
export function columnName({ heading }: { heading?: SheetRow }, column: number): string {
  const cell = heading?.cells[column];
  if (!cell) return `Column ${columnLetters(column)}`;
  const isShared = heading.cells.indexOf(cell) !== heading.cells.lastIndexOf(cell);
  return excerpt(cell) + (isShared ? ` (${columnLetters(column)})` : '');
}
