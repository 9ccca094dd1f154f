import { readAnyDate } from '../input/calendar';
import { reject, type Reading } from '../input/reading';
import type { Period } from '../records/capital';

/** This year ends today. */
export const periodOfYear = (year: string, today: string): Period => ({
  from: `${year}-01-01`,
  to: today.startsWith(year) ? today : `${year}-12-31`,
});

export function readPeriodEnd({ from, to }: Period): Reading<string> {
  const end = readAnyDate(to);
  return end.ok && to < from ? reject('The period cannot end before it starts') : end;
}
