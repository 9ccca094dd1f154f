import { LIMITS } from '../limits';
import { accept, reject, rejectAtOnce, type Reading } from './reading';

function isCalendarDate(text: string): boolean {
  if (!/^\d{4}-\d\d-\d\d$/.test(text)) return false;
  const [year, month, day] = text.split('-').map(Number);
  const daysInMonth = new Date(Date.UTC(year, month, 0)).getUTCDate();
  return month >= 1 && month <= 12 && day >= 1 && day <= daysInMonth;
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
