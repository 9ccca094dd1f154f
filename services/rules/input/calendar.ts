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
    ? rejectAtOnce(`The earliest year is ${LIMITS.earliestDate.slice(0, 4)}`)
    : accept(text);
}

/** A date that is already stored passes as `unchanged`, so that flying west blocks no edit. */
export function readDate(text: string, today: string, unchanged?: string): Reading<string> {
  if (text === unchanged) return accept(text);
  const date = readAnyDate(text);
  return date.ok && text > today ? rejectAtOnce('The date cannot be in the future') : date;
}
