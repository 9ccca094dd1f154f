// Dates as spreadsheets and people spell them.
import type { Month } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';

import { readDate } from './calendar';
import { reject, type Reading } from './reading';
import { comparable, isPlainAscii } from './text';

export const MONTHS = Array.from({ length: 12 }, (_, index) =>
  enUS.localize.month(index as Month, { width: 'wide' }).toLowerCase(),
);

/** From 1, or 0 if the word is no month's name, in full or shortened. */
export const monthOf = (word: string): number =>
  MONTHS.findIndex((name) => name === word || name.slice(0, 3) === word.replace(/^sept$/, 'sep')) + 1;

const FILLER = /^(st|nd|rd|th|of|the|day|(mon|tue|wed|thu|fri|sat|sun)[a-z]*)$/;
const TIME = /(t|,? (at )?)\d\d?:\d\d(:\d\d([.,]\d+)?)? ?([ap]\.?m\.?)? ?(z|utc|gmt)?([+-]\d\d(:?\d\d)?)?$/;
const YEAR_FIRST = /^(\d{4})(?:[-/. 年] ?(\d\d?)[-/. 月] ?(\d\d?)[.日]?|(\d\d)(\d\d))$/;
const YEAR_LAST = /^(\d\d?)[-/. ] ?(\d\d?)[-/. ] ?(\d{4}|\d\d)\.?$/;
const LONGEST_DATE = 60;

/** With `eitherWay`, nothing in the date itself says that the day and the month are not the other way round. */
type DateParts = Readonly<{ year: string; month: number; day: number; eitherWay?: true }>;

function withMonthName(text: string): DateParts | undefined {
  const tokens = (text.match(/\d+|[^\d\s,./'’-]+/g) ?? []).filter((token) => !FILLER.test(token));
  const month = tokens.map(monthOf).find(Boolean);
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

/** `day` or `month`, whichever comes first, if the dates that read only one way all agree. */
export function dateOrderOf(cells: readonly string[]): string | undefined {
  const firstLike = (pattern: RegExp): string | undefined =>
    cells.find(
      (cell) => pattern.test(isPlainAscii(cell) ? cell : comparable(cell)) && dateParts(cell)?.eitherWay,
    );
  const day = firstLike(/^(1[3-9]|2\d|3[01])\D/);
  const month = firstLike(/^\d\d?\D+(1[3-9]|2\d|3[01])\D/);
  if (day) return month ? undefined : 'day';
  // Hardly anyone writes the month first with dots, so such a date is more likely a slip.
  return month && !/^\d+\./.test(month) ? 'month' : undefined;
}

const pad = (value: number): string => (value < 10 ? `0${value}` : String(value));

/** Undefined where the date depends on an order that is not known. */
export function readDateCell(cell: string, today: string, order?: string): Reading<string> | undefined {
  const parts = dateParts(cell);
  if (!parts && /^\d{5}([.,]\d+)?$/.test(cell))
    return reject('This is a spreadsheet’s count of days. Format the column as dates');
  if (!parts) return reject('Write a full date, as in 2019-04-23 or 23 Apr 2019');
  if (!order && parts.eitherWay && parts.day !== parts.month) return undefined;
  const isSwapped = parts.eitherWay && order === 'month';
  const month = isSwapped ? parts.day : parts.month;
  const day = isSwapped ? parts.month : parts.day;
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
