// Tells records from the other rows that lists have, and notices rows whose cells have slipped.
import { comparable } from '../input';
import type { PastedList } from './list';
import type { RowProblem, RowReader } from './row';

const TOTAL_WORD = 'totals?|sub[ -]?totals?|sum|summe|gesamt|insgesamt|totale|totaal|totalt|合計|合计';
const WITH_TOTAL =
  'grand|overall|all|of|the|and|in|on|no|number|issued?|outstanding|shares?|stock|held|(share)?holdings?|capital|ordinary|common|units|members?|(share|stock)?holders|transactions|carried|forward';
const TOTAL = new RegExp(
  `^[*\\s]*((${WITH_TOTAL})\\.? )*(${TOTAL_WORD})(\\.? (${WITH_TOTAL}))*( ?\\([^)]*\\)| as (at|of) .*)?[\\s:.*=-]*(: ?\\d[\\d,. ]*)?$`,
  'i',
);
const MENTIONS_TOTAL = new RegExp(`(^|[^a-z])(${TOTAL_WORD})($|[^a-z])`, 'i');
const LEGAL_FORM = /\b(ltd|limited|inc|llc|llp|lp|plc|corp|co|gmbh|ag|sa|se|bv|pty|trust)\b/i;
const NOTE =
  /^([*†‡#¹²³]|\/\/|[([]\d\d?[)\]] |(notes?|n\.?b\.?|source|signed|signature|dated?)\s*(\d\d?)?:|(prepared|exported|generated|printed|created|certified|updated|last updated|report generated) (by|on|at|from|as|\d)|(exported|generated|printed|updated|last updated):|as (at|of) |page \d|end of |\(?\d+ (rows?|records?|members|shareholders)\b)/i;
const SECTION =
  /^((current|former|past|new|other|individual|corporate|founding|angel|seed|ordinary|common|preferred|preference|(class|series) [a-z]) )*(founders|investors|employees|advis[oe]rs|directors|members|shareholders|stockholders|shares|stock|ordinary|preferred|(class|series) [a-z]):?$/i;
const NOT_A_HOLDER =
  /^(the )?(company|(held in |company )?treasury|own shares|(un|not )(issued|allocated|allotted)|authori[sz]ed|issued|outstanding|available|reserved|remaining|fully[ -]diluted|(employee |unallocated |available )?(stock |share )?(options?|esop|equity)( pool| plan)?|pool|warrants|others?|average|count|#(n\/a|ref!|name\?|value!))( (shares?|stock|capital|options|pool|outstanding|issued|available|reserved|and|for|under|the|plan|issuance|grant))*( \(.*\))?:?$/i;
const RULED_LINE = /^[-=_:*+`–—\s]*$/;
const LONGEST_LABEL = 80;

export const isTotalLabel = (cell: string): boolean => cell.length < LONGEST_LABEL && TOTAL.test(cell);

/** "Founders total" may be one, but "Total Fitness Ltd" is not. */
export const mayBeTotalLabel = (name: string): boolean => MENTIONS_TOTAL.test(name) && !LEGAL_FORM.test(name);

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
  return NOTE.test(first) || (first.length < LONGEST_LABEL && SECTION.test(first)) ? 'note' : undefined;
}

const doubt = (cause: string, column?: number): RowProblem => ({ cause, column, isDoubt: true });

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
export function doubtAboutHolder(list: PastedList, { row }: RowReader, name: string): RowProblem | undefined {
  const column = row.cells.includes(name) ? row.cells.indexOf(name) : undefined;
  if (name.length < LONGEST_LABEL && NOT_A_HOLDER.test(name)) {
    return doubt(
      'This does not look like a shareholder. Treasury, unissued shares and options own nothing',
      column,
    );
  }
  if (list.width === 1 || loneCell(row.cells) === undefined) return undefined;
  if (name.split(' ').length > 6 || name.endsWith(':') || (row.cells.length === 1 && /[\d@]/.test(name))) {
    return doubt('This may be a note, or a row that is not split into cells', column);
  }
  return undefined;
}
