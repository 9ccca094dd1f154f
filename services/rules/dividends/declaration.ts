// How a dividend is declared, apart from its pool and record date.
import { readDate } from '../input/calendar';
import { accept, rejectAtOnce, type Reading } from '../input/reading';

const LAST_DATE = '9999-12-31';

/** It is optional, and may be in the future. */
export function readPaymentDate(text: string, recordDate: string): Reading<string | undefined> {
  if (text === '') return accept(undefined);
  const date = readDate(text, LAST_DATE);
  return date.ok && date.value < recordDate
    ? rejectAtOnce('The payment date cannot be before the record date')
    : date;
}
