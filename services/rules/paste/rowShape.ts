// Tells records from the other rows that lists have, and notices rows whose cells have slipped.
import { comparable } from '../input';
import type { PastedHolder } from './holderRow';
import { isNote, isNotHeld, isTotalLabel } from './labels';
import type { PastedList } from './list';
import type { RowProblem, RowReader } from './row';

const RULED_LINE = /^[-=_:*+`–—\s]*$/;
// Spreadsheets' errors, and the form into which they round a long number.
const SPOILED = /^(#(n\/a|ref!|name\?|value!)|\d[.,]\d+e\+\d+)$/i;

export type Aside = 'title' | 'heading' | 'note' | 'total';

/** The only cell of a row that has no other. */
export function loneCell(cells: readonly string[]): string | undefined {
  let lone: string | undefined;
  for (let column = 0; column < cells.length; column++) {
    if (!cells[column]) continue;
    if (lone !== undefined) return undefined;
    lone = cells[column];
  }
  return lone;
}

/** What a row below the heading is, if it is plainly not a record. `name` is the cell that every record has. */
export function asideOf({ layout }: PastedList, { row }: RowReader, name: string): Aside | undefined {
  const { cells } = row;
  const firstColumn = cells.findIndex(Boolean);
  const first = cells[firstColumn] ?? '';
  // Beside "Total", the names' column is empty or counts them. Beside the surname Sum, it is not.
  const isLabelled = name
    ? isTotalLabel(name) || (/^\d+( |$)/.test(name) && isTotalLabel(first))
    : cells.some(isTotalLabel);
  if (isLabelled) return 'total';
  if (RULED_LINE.test(first) && cells.every((cell) => RULED_LINE.test(cell))) return 'note';

  const heading = layout.heading?.cells;
  const repeats = (cell: string, column: number): boolean =>
    !cell || comparable(cell) === comparable(heading?.[column] ?? '');
  if (first.length === heading?.[firstColumn]?.length && cells.every(repeats)) return 'heading';

  const isText = (): boolean => !cells.some((cell, column) => column > firstColumn && /\d|@/.test(cell));
  if (loneCell(cells) === undefined)
    return /^([*†‡]|# |notes?:)/i.test(first) && isText() ? 'note' : undefined;
  return isNote(first) ? 'note' : undefined;
}

export const doubt = (cause: string, column?: number): RowProblem => ({ cause, column, isDoubt: true });

/** An unquoted `1,200` or `Okafor, Ada` moves the later cells along, where they may still read well. */
export function slipIn(list: PastedList, reader: RowReader, usualLength: number): RowProblem | undefined {
  const { cells } = reader.row;
  const { heading, meanings } = list.layout;
  const length = heading?.cells.length ?? usualLength;
  const shares = reader.context.columns.shares?.[0] ?? -1;
  if (list.separator === ',' && (cells.length !== length || usualLength !== length)) {
    const isFigureNext = meanings[shares + 1] === 'registrationNumber' || meanings[shares + 1] === 'price';
    const figure = `${cells[shares]},${cells[shares + 1]}`;
    if (/^[1-9]\d{0,2},\d{3}(\.0+)?$/.test(figure) && (!isFigureNext || cells.length > length)) {
      return doubt(`A comma may have split ${figure} into two cells. Check the row’s cells`, shares);
    }
  }
  if (cells.length <= length) return undefined;
  const hasSpill = cells.some((cell, column) => column >= length && cell && !meanings[column]);
  const hasSlipped =
    list.separator === '\t'
      ? hasSpill && meanings.some((meaning, column) => meaning && !cells[column])
      : hasSpill || cells.length > usualLength;
  if (!hasSlipped) return undefined;
  return doubt('This row has more cells than the heading, so some may be in the wrong column');
}

/** Why a row that reads as a holder may be none. */
export function doubtAboutHolder(
  list: PastedList,
  { row }: RowReader,
  { name, registrationNumber = '' }: PastedHolder,
): RowProblem | undefined {
  const about = (cell: string, cause: string): RowProblem =>
    doubt(cause, row.cells.includes(cell) ? row.cells.indexOf(cell) : undefined);
  const spoiled = SPOILED.test(name) ? name : SPOILED.test(registrationNumber) && registrationNumber;
  if (spoiled) return about(spoiled, 'The spreadsheet seems to have lost what this cell held');
  if (isNotHeld(name)) {
    return about(
      name,
      'This does not look like a shareholder. Treasury, unissued shares and options own nothing',
    );
  }
  if (/^\d[\d\s.,/-]*$/.test(name))
    return about(name, 'This is a number, so the names may be in another column');
  if (loneCell(row.cells) === undefined) return undefined;
  const isUnsplit = list.width === 1 ? /[,;] ?\d|@/.test(name) : row.cells.length === 1 && /[\d@]/.test(name);
  const isProse = list.width > 1 && (name.split(' ').length > 6 || name.endsWith(':'));
  return isUnsplit || isProse
    ? about(name, 'This may be a note, or a row that is not split into cells')
    : undefined;
}
