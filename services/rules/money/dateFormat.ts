import type { Marks } from './numberFormat';

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** "14 Sep", or "Sep 14", for a YYYY-MM-DD date. */
export function formatDayAndMonth(date: string, { monthFirst }: Marks): string {
  const [month, day] = [MONTHS[Number(date.slice(5, 7)) - 1], Number(date.slice(8, 10))];
  return monthFirst ? `${month} ${day}` : `${day} ${month}`;
}

/** "14 Sep 2026", or "Sep 14, 2026". `AppText` keeps it on one line. */
export const formatDate = (date: string, marks: Marks): string =>
  `${formatDayAndMonth(date, marks)}${marks.monthFirst ? ',' : ''} ${date.slice(0, 4)}`;
