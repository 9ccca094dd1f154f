import { readAnyDate } from '../input/calendar';
import { reject, type Reading } from '../input/reading';
import type { Period } from '../records';

/** This year ends today. */
export function recentYears(today: string): Record<'thisYear' | 'lastYear', Period> {
  const year = Number(today.slice(0, 4));
  return {
    thisYear: { from: `${year}-01-01`, to: today },
    lastYear: { from: `${year - 1}-01-01`, to: `${year - 1}-12-31` },
  };
}

export function readPeriodEnd({ from, to }: Period): Reading<string> {
  const end = readAnyDate(to);
  return end.ok && to < from ? reject('The period cannot end before it starts') : end;
}
