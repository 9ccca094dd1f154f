// A whole list as read, with all of its problems.
import { registrationKey } from '../holders';
import { comparable } from '../input';
import { LIMITS } from '../limits';
import { compareText, inOrder } from '../ordering';
import type { Work } from '../work';
import { doubtAboutType, readEntryRow, type PastedEntry } from './entryRow';
import { NAME_MEANINGS, nameIn, readHolderRow, type PastedHolder } from './holderRow';
import { mayBeTotalLabel } from './labels';
import { isRecord, readLines, withProblem, type DateOrder, type Line, type RowKind } from './lines';
import { columnOf, type PastedList, type PasteOptions } from './list';
import type { Meaning } from './meanings';
import { doubtAboutHolder, loneCell } from './rowShape';
import { tooManyRows } from './sheet';
import { checkFoot, checkTotals } from './totals';

export type ListReading<Value> = Readonly<{
  /** One for each row, in the order pasted. There are none while a column that is needed is missing. */
  lines: readonly Line<Value>[];
  /** What is wrong with the list as a whole. */
  problems: readonly string[];
  dateOrder?: DateOrder;
}>;

type Need = readonly [anyOf: readonly Meaning[], what: string];

function dateQuestion({ example, state }: DateOrder): string {
  const doubt = state === 'mixed' ? 'is in another order than the dates above it' : 'can be read either way';
  return `Row ${example.row}: ${example.cell} ${doubt}. Choose whether the day or the month comes first.`;
}

function* readList<Value>(
  kind: RowKind<Value>,
  needs: readonly Need[],
  list: PastedList,
  options: PasteOptions,
  checkTogether: (lines: Line<Value>[]) => void,
): Work<ListReading<Value>> {
  const { meanings, questions } = list.layout;
  const problems = questions.map(({ message }) => message);
  const missing = needs.filter(([anyOf]) => !anyOf.some((meaning) => meanings.includes(meaning)));
  if (missing.length > 0) {
    return {
      lines: [],
      problems: [...problems, ...missing.map(([, what]) => `Choose the column that holds ${what}.`)],
    };
  }
  const { lines, dateOrder } = yield* readLines(kind, list, options);
  checkTogether(lines);
  const count = lines.filter(isRecord).length;
  if (dateOrder && dateOrder.dayFirst === undefined) problems.push(dateQuestion(dateOrder));
  if (count > LIMITS.pasteRows) problems.push(tooManyRows(options.marks));
  if (lines.every(({ aside }) => aside)) problems.push('There are no rows beneath the heading.');
  return { lines, problems, dateOrder };
}

function checkNumbers(lines: Line<PastedHolder>[], column?: number): void {
  const firstWith = new Map<string, Line<PastedHolder>>();
  for (let index = 0; index < lines.length; index++) {
    const line = lines[index];
    if (!isRecord(line) || !line.value.registrationNumber) continue;
    const key = registrationKey(line.value.registrationNumber);
    const first = firstWith.get(key);
    if (!first) firstWith.set(key, line);
    else if (comparable(first.value!.name) !== comparable(line.value.name)) {
      const cause = `Row ${first.row.number} gives this number to ${first.value!.name}`;
      lines[index] = withProblem(line, { column, cause });
    } else if (line.row.decision !== 'kept') {
      const cause = 'An earlier row has this holder too. Keeping both adds their shares together';
      lines[index] = withProblem(line, { column, cause, isDoubt: true });
    }
  }
}

const HOLDER_ROWS: RowKind<PastedHolder> = {
  read: readHolderRow,
  sharesOf: ({ shares }) => shares ?? 0,
  nameIn,
  doubtAbout: doubtAboutHolder,
};

export function readHolderList(list: PastedList, options: PasteOptions): Work<ListReading<PastedHolder>> {
  return readList(HOLDER_ROWS, [[NAME_MEANINGS, 'the names']], list, options, (lines) => {
    checkFoot(lines);
    checkTotals(lines, {
      marks: options.marks,
      column: columnOf(list, 'shares'),
      mayBeTotal: ({ name, registrationNumber }) => !registrationNumber && (!name || mayBeTotalLabel(name)),
    });
    checkNumbers(lines, columnOf(list, 'registrationNumber'));
  });
}

const ENTRY_ROWS: RowKind<PastedEntry> = {
  read: readEntryRow,
  sharesOf: ({ quantity }) => quantity,
  nameIn: (row) => row.written('date'),
  doubtAbout: doubtAboutType,
};

const NET_EFFECT = { issue: 1, transfer: 0, buyback: -1 } as const;

export function readEntryList(list: PastedList, options: PasteOptions): Work<ListReading<PastedEntry>> {
  const needs: Need[] = [
    [['date'], 'the dates'],
    [['shares'], 'the numbers of shares'],
    list.layout.meanings.includes('party')
      ? [['type'], 'the type, or take the shareholders’ column for From or To']
      : [['from', 'to', 'fromNumber', 'toNumber'], 'the shareholders, From or To'],
  ];
  return readList(ENTRY_ROWS, needs, list, options, (lines) => {
    let net = 0;
    for (let index = 0; index < lines.length; index++) {
      const { row, value, problems } = lines[index];
      if (value) net += NET_EFFECT[value.type] * value.quantity;
      // No transaction fits in one cell, unless its row was not split.
      const lone = problems.length > 0 && row.decision !== 'kept' ? loneCell(row.cells) : undefined;
      if (lone && !/\d\D+\d+\D+\d/.test(lone)) lines[index] = { row, aside: 'note', problems: [] };
    }
    checkTotals(lines, {
      marks: options.marks,
      column: columnOf(list, 'shares'),
      mayBeTotal: () => false,
      net,
    });
  });
}

/** A list that runs newest first is turned round as a whole. In any other, the order holds within a date. */
export function oldestFirst<Item extends { value: { date: string } }>(
  items: readonly Item[],
): readonly Item[] {
  const byDate = (a: Item, b: Item): number => compareText(a.value.date, b.value.date);
  const isNewestFirst =
    items.length > 1 &&
    byDate(items[0], items[items.length - 1]) > 0 &&
    items.every((item, index) => index === 0 || byDate(items[index - 1], item) >= 0);
  return isNewestFirst ? items.slice().reverse() : inOrder(items, byDate);
}
