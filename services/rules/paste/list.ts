// A whole list, read row by row. Ticks and most answers come later, so they never have it read again.
import { likenessTest } from '../holders/nearNames';
import { dateOrderOf } from '../input/writtenDates';
import { LIMITS } from '../limits';
import { groupedBy } from '../lists';
import { inSteps, type Work } from '../work';
import { Cells, type Layout } from './cells';
import { columnsOf, findHeadingRow } from './columns';
import { readEntryRow } from './entryRow';
import { readHolderRow } from './holderRow';
import { ANY_LABEL, CANCELLED, COMPANY, TITLE, TOTAL, TREASURY } from './labels';
import { HOLDER_COLUMNS, isShares, isSpare, NAME_PARTS, SIDE_COLUMNS, type Meaning } from './meanings';
import type { LeftOutAs, Paste, PasteOptions, PasteSource, RowProblem, RowValues } from './paste';
import { excerpt, hasSameCells, TOO_MANY_ROWS, type PastedSheet, type SheetRow } from './sheet';

export type ListRow = SheetRow & RowValues & Readonly<{ problems: readonly RowProblem[] }>;

/** `rows` are all but the heading. A `fault` keeps the list as a whole from being read. */
export type PastedList = Layout &
  Readonly<{ sheet: PastedSheet; rows: readonly ListRow[]; hasShares: boolean; fault?: string }>;

const DITTO = /^(["“”„〃]|''|-do-)$/;
const PARTY_COLUMNS = [...HOLDER_COLUMNS, ...SIDE_COLUMNS];

/** A name that stands alone is a holder with no shares, unless its place or its words make it a title. */
function isTitle({ source, columns }: Layout, { number, cells }: SheetRow, above?: ListRow): boolean {
  const place = cells.findIndex(Boolean);
  if (place !== cells.findLastIndex(Boolean)) return cells.every((cell) => /^[-=:]*$/.test(cell));
  if (columns.length === 1 || TITLE.test(cells[place])) return columns.length > 1;
  if (source.kind === 'entries') return !/\d/.test(cells[place]);
  const standsApart = !!above && (above.number < number - 1 || above.leftOutAs === 'total');
  if (standsApart && columns.some(({ meaning }) => isShares(meaning))) return true;
  return !HOLDER_COLUMNS.includes(columns[place]?.meaning);
}

function leftOutAs(layout: Layout, row: SheetRow, above?: ListRow): LeftOutAs | undefined {
  const { heading } = layout;
  const { number, cells } = row;
  if (heading && cells[0] === heading.cells[0] && hasSameCells(row, heading)) return 'title';
  // Few rows have a label at all, so one test spares the rest a closer look.
  const labelled = ANY_LABEL.test(cells.join()) ? layout.columns : [];
  const labels = labelled.map(({ meaning }, place) => {
    const cell = excerpt(cells[place] ?? '');
    const canBeLabel = place === cells.findIndex(Boolean) || PARTY_COLUMNS.includes(meaning);
    // "Sum" is a surname too.
    if (canBeLabel && TOTAL.test(cell) && !(NAME_PARTS.includes(meaning) && /^sum$/i.test(cell)))
      return 'total';
    return isSpare(meaning) && CANCELLED.test(cell) ? 'cancelled' : undefined;
  });
  if (labels.includes('total')) return 'total';
  return number < (heading?.number ?? 0) || isTitle(layout, row, above) ? 'title' : labels.find(Boolean);
}

function layoutOf(sheet: PastedSheet, source: PasteSource, options: PasteOptions): Layout {
  const { kind, headingRow = findHeadingRow(kind, sheet)?.number, mends } = source;
  const heading = sheet.rows.find(({ number }) => number === headingRow);
  const columns = columnsOf(sheet, source, heading, options.currency);
  const placesOf: Partial<Record<Meaning, number[]>> = {};
  columns.forEach(({ meaning }, place) => (placesOf[meaning] ??= []).push(place));
  const dates = sheet.rows.map(
    ({ number, cells }) => (mends[number] ?? cells)[placesOf.date?.[0] ?? -1] ?? '',
  );
  const givenOrder = options.dayFirst === undefined ? undefined : options.dayFirst ? 'day' : 'month';
  const dateOrder = source.settings.dateOrder ?? dateOrderOf(dates) ?? givenOrder;
  const isLikeCompany = likenessTest(options.capital?.companyName ?? '');
  const mayBeCompany = (name: string): boolean =>
    TREASURY.test(name) || COMPANY.test(name) || isLikeCompany(name);
  const hasHolder = HOLDER_COLUMNS.some((meaning) => placesOf[meaning]);
  return { source, options, heading, columns, placesOf, hasHolder, dateOrder, mayBeCompany };
}

export function* readList(sheet: PastedSheet, source: PasteSource, options: PasteOptions): Work<PastedList> {
  const { kind, mends } = source;
  const layout = layoutOf(sheet, source, options);
  const body = sheet.rows
    .filter((row) => row !== layout.heading)
    .map((row) => (mends[row.number] ? { ...row, cells: mends[row.number]! } : row));
  const lengths = body.slice(0, 20).map(({ cells }) => cells.length);
  const median = lengths.sort((a, b) => a - b)[(lengths.length - 1) >> 1];
  const usual = Math.max(layout.heading?.cells.length ?? 0, median);

  const rows: ListRow[] = [];
  yield* inSteps(body, (row) => {
    const cells = new Cells(layout, row.cells);
    const values = kind === 'holders' ? readHolderRow(cells) : readEntryRow(cells);
    let { problems } = cells;
    // Only a tab is never part of a cell.
    if (row.cells.length > usual && sheet.separator !== '\t' && !mends[row.number])
      problems = [{ cause: `The row has too many cells. A “${sheet.separator}” may have split one` }];
    if (row.cells.some((cell) => cell.length < 5 && DITTO.test(cell)))
      problems = [{ cause: 'Write out what the ditto mark stands for' }];
    const reason = leftOutAs(layout, row, rows[rows.length - 1]) ?? values.leftOutAs;
    rows.push(Object.assign(values, { number: row.number, cells: row.cells, problems, leftOutAs: reason }));
  });

  const hasShares = layout.columns.some(({ meaning }) => isShares(meaning));
  const fault = [
    rows.length === 0 && 'There are no rows beneath the heading.',
    rows.filter((row) => !row.leftOutAs).length > LIMITS.pasteRows && TOO_MANY_ROWS,
    !PARTY_COLUMNS.some((meaning) => layout.placesOf[meaning]) && 'Say which column has the names.',
    kind === 'entries' && !layout.placesOf.date && 'Say which column has the dates.',
    kind === 'entries' && !hasShares && 'Say which column has the shares.',
  ].find((text) => text !== false);
  return { ...layout, sheet, rows, hasShares, fault };
}

export const isTicked = (row: ListRow, ticks: Paste['ticks']): boolean => ticks[row.number] ?? !row.leftOutAs;

/** A list that runs newest first is turned round as a whole. In any other, the order holds within a date. */
export function oldestFirst<Item extends { date?: string }>(items: readonly Item[], mayTurn = true): Item[] {
  const descends = items.every((item, index) => index === 0 || items[index - 1].date! >= item.date!);
  const isNewestFirst = mayTurn && descends && items[0]?.date !== items[items.length - 1]?.date;
  const byDate = groupedBy(isNewestFirst ? items.slice().reverse() : items, ({ date = '' }) => date);
  return [...byDate.keys()].sort().flatMap((date) => byDate.get(date)!);
}
