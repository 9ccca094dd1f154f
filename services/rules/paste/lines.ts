// Reads each row by itself. A row that has not changed since the last reading is not read again.
import { accept, readCount, readPrice, type Price, type Reading } from '../input';
import type { Work } from '../work';
import { dateParts, orderShownBy, readDateParts, type DateParts } from './dates';
import { figureInTotal } from './labels';
import type { Layout } from './layout';
import type { PastedList, PasteOptions } from './list';
import type { Meaning } from './meanings';
import { RowReader, type Columns, type RowContext, type RowProblem } from './row';
import { asideOf, loneCell, slipIn, type Aside } from './rowShape';
import { TOP_ROWS, type SheetRow } from './sheet';

/** A row as read. `value` is whole only where there are no problems. */
export type Line<Value> = Readonly<{
  row: SheetRow;
  /** Why the row is no record. */
  aside?: Aside;
  value?: Value;
  /** The figure in its column of shares, if that can be read. */
  shares?: number;
  problems: readonly RowProblem[];
}>;

export type RowKind<Value> = Readonly<{
  read: (row: RowReader) => Value;
  sharesOf: (value: Value) => number;
  /** The cell that every record has: a holder's name, or an entry's date. */
  nameIn: (row: RowReader) => string;
  doubtAbout: (list: PastedList, row: RowReader, value: Value) => RowProblem | undefined;
}>;

export type DateOrder = Readonly<{
  /** Undefined while the user has yet to say. */
  dayFirst?: boolean;
  /** A date that settles the order or, without one, a date that depends on it. */
  example: { row: number; cell: string };
  state: 'settled' | 'open' | 'mixed';
}>;

type DateCell = { parts?: DateParts; shows: ReturnType<typeof orderShownBy>; readings: Reading<string>[] };
type Memory = {
  options: PasteOptions;
  dates: Map<string, DateCell>;
  dayFirst?: boolean;
  lines: Line<unknown>[];
};

const memories = new WeakMap<Layout, Memory>();
const ROWS_PER_STEP = 100;

function dateCell({ dates }: Memory, cell: string): DateCell {
  let known = dates.get(cell);
  if (!known) {
    const parts = dateParts(cell);
    known = { parts, shows: orderShownBy(parts), readings: [] };
    dates.set(cell, known);
  }
  return known;
}

function* settleDateOrder(list: PastedList, memory: Memory): Work<DateOrder | undefined> {
  const column = list.layout.meanings.indexOf('date');
  if (column < 0) return undefined;
  const headingRow = list.layout.heading?.number ?? 0;
  const seen: Partial<Record<'day' | 'month' | 'open', DateOrder['example']>> = {};
  for (let index = 0; index < list.rows.length; index++) {
    const { number, cells, decision } = list.rows[index];
    if (!cells[column] || number <= headingRow || decision === 'left-out') continue;
    const { shows } = dateCell(memory, cells[column]);
    if (shows) seen[shows] ??= { row: number, cell: cells[column] };
    if (index % ROWS_PER_STEP === 0) yield (0.2 * index) / list.rows.length;
  }
  const { day, month, open } = seen;
  const { dayFirst } = memory.options;
  if (day && month) return { dayFirst, example: day.row > month.row ? day : month, state: 'mixed' };
  if (day || month) return { dayFirst: !!day, example: (day ?? month)!, state: 'settled' };
  return open && { dayFirst, example: open, state: 'open' };
}

function columnsOf({ meanings }: Layout): Columns {
  const columns: Partial<Record<Meaning, number[]>> = {};
  meanings.forEach((meaning, column) => meaning && (columns[meaning] ??= []).push(column));
  return columns;
}

/** How many cells most rows have. */
function usualLengthOf({ rows, layout }: PastedList): number {
  const lengths = rows
    .slice(0, 2 * TOP_ROWS)
    .filter(({ number }) => number > (layout.heading?.number ?? 0))
    .map(({ cells }) => cells.length);
  return lengths.sort((a, b) => a - b)[(lengths.length - 1) >> 1] ?? 0;
}

const ABOVE_HEADING: RowProblem = {
  cause: 'This row is above the heading, but reads like the others',
  isDoubt: true,
};

/** A total with no figure says nothing. */
function totalIn(reader: RowReader): number | undefined {
  const figure =
    reader.text('shares') || (reader.has('shares') && figureInTotal(loneCell(reader.row.cells) ?? ''));
  return figure ? reader.take('shares', readCount(figure, reader.context.options.marks)) : undefined;
}

function readLine<Value>(
  kind: RowKind<Value>,
  list: PastedList,
  reader: RowReader,
  usualLength: number,
): Line<Value> {
  const { row, problems } = reader;
  const headingRow = list.layout.heading?.number ?? 0;
  if (row.number === headingRow) return { row, aside: 'heading', problems };
  const isKept = row.decision === 'kept';
  const aside = isKept ? undefined : asideOf(list, reader, kind.nameIn(reader));
  if (aside && row.number < headingRow) return { row, aside: 'title', problems };
  if (aside === 'total') return { row, aside, shares: totalIn(reader), problems };
  if (aside) return { row, aside, problems };

  const value = kind.read(reader);
  const sharesColumn = reader.context.columns.shares?.[0];
  const isUnread = problems.length > 0 && problems.some(({ column }) => column === sharesColumn);
  const shares = isUnread ? undefined : kind.sharesOf(value);
  if (isKept) return { row, value, shares, problems };
  if (row.number < headingRow) {
    // Sorting a sheet can carry its heading down among the records.
    const isRecord = problems.length === 0 && !!shares && row.cells.filter(Boolean).length > 2;
    return isRecord
      ? { row, value, shares, problems: [ABOVE_HEADING] }
      : { row, aside: 'title', problems: [] };
  }
  const doubt = slipIn(list, reader, usualLength) ?? kind.doubtAbout(list, reader, value);
  if (doubt) problems.unshift(doubt);
  return { row, value, shares, problems };
}

/** `options` must be the same object for earlier readings to be used. */
export function* readLines<Value>(
  kind: RowKind<Value>,
  list: PastedList,
  options: PasteOptions,
): Work<{ lines: Line<Value>[]; dateOrder?: DateOrder }> {
  const earlier = memories.get(list.layout);
  const memory: Memory = earlier?.options === options ? earlier : { options, dates: new Map(), lines: [] };
  memories.set(list.layout, memory);

  const dateOrder = yield* settleDateOrder(list, memory);
  const dayFirst = dateOrder?.dayFirst;
  if (memory.dayFirst !== dayFirst) Object.assign(memory, { dayFirst, lines: [] });
  const known = memory.lines as Line<Value>[];

  function readDate(cell: string): Reading<string> {
    const { parts, shows, readings } = dateCell(memory, cell);
    // The order is asked once for the list, and not again on each row.
    if (shows && dayFirst === undefined) return accept('');
    return (readings[dayFirst ? 1 : 0] ??= readDateParts(cell, parts, !!dayFirst, options.today));
  }
  // A list has few prices, each on many rows.
  const prices = new Map<string, Reading<Price>>();
  function readCachedPrice(cell: string, named?: string): Reading<Price> {
    const { currency, currencies = [], marks } = options;
    const key = `${named} ${cell}`;
    if (!prices.has(key)) prices.set(key, readPrice(cell, named ?? currency, named ? [] : currencies, marks));
    return prices.get(key)!;
  }
  const context: RowContext = {
    columns: columnsOf(list.layout),
    options,
    readDate,
    readPrice: readCachedPrice,
  };
  const usualLength = usualLengthOf(list);
  const { rows } = list;
  const lines: Line<Value>[] = [];
  for (let index = 0; index < rows.length; index++) {
    if (known[index]?.row !== rows[index]) {
      known[index] = readLine(kind, list, new RowReader(rows[index], context), usualLength);
      if (index % ROWS_PER_STEP === 0) yield 0.2 + (0.8 * index) / rows.length;
    }
    lines.push(known[index]);
  }
  return { lines, dateOrder };
}

export const withProblem = <Value>(line: Line<Value>, problem: RowProblem): Line<Value> => ({
  ...line,
  problems: [...line.problems, problem],
});

export const isRecord = <Value>(line: Line<Value>): line is Line<Value> & { value: Value } =>
  !line.aside && line.row.decision !== 'left-out';
