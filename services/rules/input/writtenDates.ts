// Dates as spreadsheets and people spell them.
import type { Day, Month } from 'date-fns';
import { isExists } from 'date-fns/isExists';
import { enUS } from 'date-fns/locale/en-US';

import { readDate } from './calendar';
import { reject, type Reading } from './reading';
import { comparable } from './text';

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

/** `day` or `month`, whichever comes first, if the dates that read only one way all agree. */
export function dateOrderOf(cells: readonly string[]): string | undefined {
  // Only a figure above 12 shows the order, so most dates need no closer look.
  const firstThat = (order: string, sign: RegExp): string | undefined =>
    cells.find((cell) => sign.test(cell) && orderShownBy(dateParts(cell)) === order);
  const day = firstThat('day', /^(1[3-9]|[23]\d)\D|[^ -~]/);
  const month = firstThat('month', /^\d\d?\D+(1[3-9]|[23]\d)\D|[^ -~]/);
  if (day) return month ? undefined : 'day';
  // Hardly anyone writes the month first with dots, so such a date is more likely a slip.
  return month && !/^\d+\./.test(month) ? 'month' : undefined;
}

const pad = (value: number): string => (value < 10 ? `0${value}` : String(value));

/** Undefined where the date depends on an order that is not known. */
export function readDateCell(
  cell: string,
  order: string | undefined,
  today: string,
): Reading<string> | undefined {
  const parts = dateParts(cell);
  if (!order && orderShownBy(parts)) return undefined;
  const dayFirst = order !== 'month';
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
  return reject(`There is no such date${parts.eitherWay && order ? ` with the ${order} first` : ''}`);
}
