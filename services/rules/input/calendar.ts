import type { Month } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';

import { LIMITS } from '../limits';
import { accept, reject, rejectAtOnce, type Reading } from './reading';

const DATE = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

function isCalendarDate(text: string): boolean {
  if (!DATE.test(text)) return false;
  const day = Number(text.slice(8));
  return (
    day <= 28 || day <= new Date(Date.UTC(Number(text.slice(0, 4)), Number(text.slice(5, 7)), 0)).getUTCDate()
  );
}

/** A date that may be in the future, such as a payment date. */
export function readAnyDate(text: string): Reading<string> {
  if (!isCalendarDate(text)) return reject('Enter a full date: day, month and year');
  return text < LIMITS.earliestDate
    ? rejectAtOnce(`The earliest date is ${LIMITS.earliestDate}`)
    : accept(text);
}

/** A date that is already stored passes as `unchanged`, so that flying west blocks no edit. */
export function readDate(text: string, today: string, unchanged?: string): Reading<string> {
  if (text === unchanged) return accept(text);
  const date = readAnyDate(text);
  return date.ok && text > today ? rejectAtOnce('The date cannot be in the future') : date;
}

// A search uses the first that it holds. With more spellings than that, 2012 would find the 20th of December.
const DATE_STYLES = [
  ['figures', /\b\d\d?[./-]\d\d?[./-]\d{4}\b/],
  ['short figures', /\b\d\d?[./-]\d\d?[./-]\d\d\b/],
  ['month in figures', /\b\d\d?[./-]\d{4}\b/],
  // Only beside a year, or a search for Mar would find all of March.
  ['words', /\b(18|19|20)\d\d\b/],
] as const;

export type DateStyle = (typeof DATE_STYLES)[number][0];

export const dateStyleIn = (text: string): DateStyle | undefined =>
  DATE_STYLES.find(([, pattern]) => pattern.test(text))?.[0];

/** The ways in which people write a date in a style. In figures, the day or the month comes first. */
export function spellingsOfDate(date: string, style: DateStyle): string[] {
  const [year, month, day] = date.split('-');
  if (style === 'words')
    return [`${Number(day)} ${enUS.localize.month((Number(month) - 1) as Month, { width: 'wide' })} ${year}`];
  const starts =
    style === 'month in figures'
      ? [[month]]
      : [
          [day, month],
          [month, day],
        ];
  const end = style === 'short figures' ? year.slice(2) : year;
  return starts.flatMap((start) => [start, start.map(Number)]).map((start) => `${start.join('/')}/${end}`);
}
