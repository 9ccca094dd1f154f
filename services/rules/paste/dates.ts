// Dates as spreadsheets and people spell them.
import type { Day, Month } from 'date-fns';
import { isExists } from 'date-fns/isExists';
import { enUS } from 'date-fns/locale/en-US';

import { comparable, readDate, reject, type Reading } from '../input';
import type { Work } from '../work';
import { Line } from './line';
import type { PasteOptions } from './list';
import { Questions, type Topic } from './questions';
import { isBlank } from './sheet';
import { inSteps } from './steps';

const WIDTHS = ['wide', 'abbreviated'] as const;
const MONTHS = new Map<string, number>([['sept', 9]]);
const FILLERS = new Set(['st', 'nd', 'rd', 'th', 'of', 'the', 'day', 'tues', 'thur', 'thurs']);
for (const width of WIDTHS) {
  for (let i = 0; i < 12; i++) MONTHS.set(enUS.localize.month(i as Month, { width }).toLowerCase(), i + 1);
  for (let i = 0; i < 7; i++) FILLERS.add(enUS.localize.day(i as Day, { width }).toLowerCase());
}

const TIME = /(t|,? (at )?)\d\d?:\d\d(:\d\d([.,]\d+)?)? ?([ap]\.?m\.?)? ?(z|utc|gmt)?([+-]\d\d(:?\d\d)?)?$/;
const YEAR_FIRST = /^(\d{4})(?:[-/. 年] ?(\d\d?)[-/. 月] ?(\d\d?)[.日]?|(\d\d)(\d\d))$/;
const YEAR_LAST = /^(\d\d?)[-/. ] ?(\d\d?)[-/. ] ?(\d{4}|\d\d)\.?$/;
const LONGEST_DATE = 60;

/** With `eitherWay`, nothing in the date itself says that the day and the month are not the other way round. */
type DateParts = Readonly<{ year: string; month: number; day: number; eitherWay?: true }>;

function withMonthName(text: string): DateParts | undefined {
  const tokens = (text.match(/\d+|[^\d\s,./'’-]+/g) ?? []).filter((token) => !FILLERS.has(token));
  const month = tokens.map((token) => MONTHS.get(token)).find(Boolean);
  const numbers = tokens.filter((token) => /^\d/.test(token));
  if (!month || tokens.length !== 3 || numbers.length !== 2) return undefined;
  const [day, year] = numbers[0].length === 4 ? numbers.reverse() : numbers;
  return day.length <= 2 && /^(\d\d){1,2}$/.test(year) ? { year, month, day: Number(day) } : undefined;
}

export function dateParts(cell: string): DateParts | undefined {
  if (cell.length > LONGEST_DATE) return undefined;
  const even = /[^\d./-]/.test(cell) ? comparable(cell) : cell;
  const text = even.includes(':') ? even.replace(TIME, '') : even;
  const first = YEAR_FIRST.exec(text);
  if (first)
    return { year: first[1], month: Number(first[2] ?? first[4]), day: Number(first[3] ?? first[5]) };
  const last = YEAR_LAST.exec(text);
  if (last) return { year: last[3], month: Number(last[2]), day: Number(last[1]), eitherWay: true };
  return withMonthName(text);
}

/** What one date says of its column's order. `open` is a date that differs with the order. */
function orderShownBy(parts: DateParts | undefined): 'day' | 'month' | 'open' | undefined {
  if (!parts?.eitherWay || parts.day === parts.month) return undefined;
  if (parts.day >= 1 && parts.day <= 28 && parts.month >= 1 && parts.month <= 12)
    return parts.day > 12 ? 'day' : 'open';
  // A leap year, so that only a day which no year has says nothing.
  const dayFirst = isExists(2000, parts.month - 1, parts.day);
  const monthFirst = isExists(2000, parts.day - 1, parts.month);
  if (dayFirst === monthFirst) return dayFirst ? 'open' : undefined;
  return dayFirst ? 'day' : 'month';
}

const pad = (value: number): string => (value < 10 ? `0${value}` : String(value));

function readDateParts(
  cell: string,
  parts: DateParts | undefined,
  dayFirst: boolean,
  today: string,
): Reading<string> {
  if (!parts) {
    return /^\d{5}([.,]\d+)?$/.test(cell)
      ? reject('This is a spreadsheet’s count of days. Format the column as dates, or write it as 2019-04-23')
      : reject('Write a full date, as in 2019-04-23 or 23 Apr 2019');
  }
  const [month, day] = parts.eitherWay && !dayFirst ? [parts.day, parts.month] : [parts.month, parts.day];
  const rest = `-${pad(month)}-${pad(day)}`;
  let year = Number(parts.year);
  if (parts.year.length === 2) {
    year += Number(today.slice(0, 2)) * 100;
    if (year + rest > today) year -= 100;
  }
  const reading = readDate(String(year).padStart(4, '0') + rest, today);
  if (reading.ok || reading.atOnce) return reading;
  const order = parts.eitherWay ? ` with the ${dayFirst ? 'day' : 'month'} first` : '';
  return reject(`There is no such date${order}`);
}

const DATE_ORDER: Topic = {
  text: 'Does the day or the month come first in these dates?',
  choices: { day: 'Day first', month: 'Month first' },
};

/**
 * Reads a column of dates in one order, which any date that reads only one way settles. A date is undefined
 * where the cell is blank, or while the order that it depends on is in question.
 */
export function* readDateColumn(
  lines: readonly Line[],
  column: number,
  { today, dayFirst }: PasteOptions,
  questions: Questions,
): Work<(Reading<string> | undefined)[]> {
  const parts: (DateParts | undefined)[] = [];
  const seen: Partial<Record<'day' | 'month' | 'open', Line>> = {};
  yield* inSteps(lines, (line) => {
    const date = dateParts(line.cells[column] ?? '');
    const shown = orderShownBy(date);
    parts.push(date);
    if (shown) seen[shown] ??= line;
  });

  const { day, month, open } = seen;
  // Hardly anyone writes the month first with dots, so such a date is more likely a slip.
  const isSettled = day ? !month : month ? !/^\d+\./.test(month.cells[column]) : !open;
  const describe = (): string =>
    [day, month, open]
      .flatMap((line) => (line ? `Row ${line.row.number}: ${line.cells[column]}` : []))
      .join('\n');
  let order: string | undefined = (isSettled ? !month : dayFirst) ? 'day' : 'month';
  if (!isSettled && dayFirst === undefined) order = questions.ask(DATE_ORDER, { key: column, describe });

  return lines.map((line, index) => {
    const cell = line.cells[column];
    const isInQuestion = !order && !!orderShownBy(parts[index]);
    line.isWaiting ||= isInQuestion;
    return isInQuestion || isBlank(cell)
      ? undefined
      : readDateParts(cell, parts[index], order === 'day', today);
  });
}
