// A whole list, read with the answers given so far.
import type { Reading } from '../input';
import { LIMITS } from '../limits';
import type { Work } from '../work';
import { askAboutTitles, lineOf } from './asides';
import { readColumns } from './columns';
import { readDateColumn } from './dates';
import { askWhereListEnds, askWhetherCut } from './ending';
import { readEntryRow, type EntryRecord } from './entryRow';
import { columnName } from './headingRow';
import { readHolderRow, type HolderRecord } from './holderRow';
import { Line, type ListContext } from './line';
import type { PastedList, PasteOptions } from './list';
import { LONE_PARTY, type Meaning } from './meanings';
import { likenessTest } from './names';
import { LEAVE_OUT, Questions, ROW_TOPIC } from './questions';
import { groupHolderRows, type HolderRows } from './repeats';
import { describeSheetRow, tooManyRows } from './sheet';
import { askAboutSlips } from './slips';
import { askWhichRowsCount } from './statuses';
import { inSteps } from './steps';
import { checkTotals, findTotals } from './totals';

export type ListReading<Record> = Readonly<{
  context: ListContext;
  /** One for each row, in the order pasted. There are none while a question about the columns is open. */
  lines: readonly Line[];
  /** The rows that count, or may once they are mended or answered. */
  records: readonly Record[];
}>;

export type HolderListReading = ListReading<HolderRecord> & Readonly<{ holders: readonly HolderRows[] }>;

const recordsIn = (lines: readonly Line[]): Line[] => lines.filter((line) => line.isRecord());

function* readList<Record extends { line: Line }>(
  list: PastedList,
  options: PasteOptions,
  readRow: (line: Line, date: Reading<string> | undefined) => Record,
): Work<ListReading<Record>> {
  const questions = new Questions(list.answers);
  const meanings = readColumns(list, options, questions);
  const columnsFor: { [Name in Meaning]?: number[] } = {};
  meanings.forEach((meaning, column) => meaning && (columnsFor[meaning] ??= []).push(column));
  const context: ListContext = {
    list,
    meanings,
    columnsFor,
    options,
    questions,
    hasLoneParty: LONE_PARTY.some((meaning) => columnsFor[meaning]),
    isLikeCompany: options.companyName ? likenessTest(options.companyName) : () => false,
    prices: new Map(),
  };
  const lines: Line[] = [];
  const records: Record[] = [];
  if (questions.hasOpen()) return { context, lines, records };

  yield* inSteps(list.rows, (row) => lines.push(lineOf(row, context)));
  yield* askAboutSlips(recordsIn(lines));
  askWhereListEnds(findTotals(lines), lines);
  askAboutTitles(lines);
  askWhichRowsCount(context, recordsIn(lines));

  const counted = recordsIn(lines);
  const dates = columnsFor.date ? yield* readDateColumn(counted, columnsFor.date[0], options, questions) : [];
  yield* inSteps(counted, (line, index) => records.push(readRow(line, dates[index])));
  return { context, lines, records: records.filter(({ line }) => line.isRecord()) };
}

/** Comes last, since a total may count only the rows that the answers leave in. */
function checkWhole({ context, lines }: ListReading<unknown>, otherSums: readonly number[] = []): void {
  if (lines.length === 0) return;
  const areAllRecords = lines.every((line) => line.isRecord() || line.aside === 'heading');
  askWhetherCut(context, lines, areAllRecords ? [] : checkTotals(findTotals(lines), lines, otherSums));
}

export function* readHolderList(list: PastedList, options: PasteOptions): Work<HolderListReading> {
  const reading = yield* readList(list, options, readHolderRow);
  const holders = groupHolderRows(
    reading.context,
    reading.records.filter(({ value, isTreasury }) => value.name && !isTreasury),
  );
  checkWhole(reading);
  return { ...reading, holders };
}

export function* readEntryList(list: PastedList, options: PasteOptions): Work<ListReading<EntryRecord>> {
  const reading = yield* readList(list, options, readEntryRow);
  const sums = { issue: 0, transfer: 0, buyback: 0 };
  reading.records.forEach(({ value: { type, quantity } }) => type && (sums[type] += quantity));
  checkWhole(reading, [sums.issue - sums.buyback]);
  return reading;
}

/** What is wrong with a list as a whole, which no answer can mend. */
export function faultOfList({ context, lines, records }: ListReading<unknown>): string | undefined {
  if (records.length > LIMITS.pasteRows) return tooManyRows(context.options.marks);
  const isEmpty = !context.questions.hasOpen() && lines.every(({ aside }) => aside);
  return isEmpty ? 'There are no rows beneath the heading.' : undefined;
}

/** Asks what to do with each row that cannot be saved as it is, unless the register has it already. */
export function askAboutProblems({ context, lines }: ListReading<unknown>): void {
  for (const line of lines) {
    if (line.problems.length === 0 || line.isLeftOut || line.isStored) continue;
    const { column } = line.problems[0];
    const cell = column === undefined ? 'a cell' : `“${columnName(context.list, column)}”`;
    const text = line.aside ? 'Is the total wrong, or are the rows?' : `What should ${cell} be?`;
    const choices = { [LEAVE_OUT]: line.aside ? 'Ignore the total' : 'Leave out the whole row' };
    const describe = (): string => [describeSheetRow(line.row), ...line.describeProblems()].join('\n');
    line.ask({ id: ROW_TOPIC, text, choices, tool: 'mend' }, { describe });
  }
}
