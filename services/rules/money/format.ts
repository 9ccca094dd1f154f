import { findCurrency } from './currencies';
import { fromUnits } from './decimal';

/** How the phone writes figures and dates. With `inLakhs`, digits group the Indian way: 12,50,000. */
export type Marks = Readonly<{ decimal: string; group: string; inLakhs?: true; monthFirst?: boolean }>;

export const ENGLISH_MARKS: Marks = { decimal: '.', group: ',' };

const LAKH_REGIONS = ['IN', 'BD', 'BT', 'NP'];
const GAPS_IN_THREES = /\B(?=(\d{3})+$)/g;
const GAPS_IN_LAKHS = /\B(?=(\d\d)*\d{3}$)/g;

/** Platforms may report no mark, or a digit in place of one. A figure shown with those would not read back. */
export function usableMarks(
  reportedDecimal: string | null,
  reportedGroup: string | null,
  region?: string | null,
): Marks {
  const decimal = reportedDecimal?.match(/^[.,\u066b]$/)?.[0] ?? '.';
  const groups = decimal === ',' ? /^[.\s'\u2019]$/ : /^[,\s'\u2019\u066c]$/;
  const group = reportedGroup?.match(groups)?.[0] ?? (decimal === ',' ? '.' : ',');
  return group === ',' && LAKH_REGIONS.includes(region ?? '')
    ? { decimal, group, inLakhs: true }
    : { decimal, group };
}

/** Shows every decimal that a plain decimal has, and at least `leastDecimals`. */
export function formatDecimal(decimal: string, marks: Marks, leastDecimals = 0): string {
  const [whole, fraction = ''] = decimal.split('.');
  const decimals = fraction.padEnd(leastDecimals, '0');
  const gaps = marks.inLakhs ? GAPS_IN_LAKHS : GAPS_IN_THREES;
  return whole.replace(gaps, marks.group).replace('-', '−') + (decimals && marks.decimal + decimals);
}

export function formatCount(count: number | bigint, marks: Marks): string {
  return formatDecimal(String(count), marks);
}

export function formatMoney(
  decimal: string,
  currency: string,
  marks: Marks,
  decimals = findCurrency(currency)?.decimals,
): string {
  return `${currency} ${formatDecimal(decimal, marks, decimals)}`;
}

export type MinorUnit = Readonly<{ currency: string; currencyDecimals: number }>;

export const formatMinor = (
  amount: number,
  { currency, currencyDecimals }: MinorUnit,
  marks: Marks,
): string => formatMoney(fromUnits(amount, currencyDecimals), currency, marks, currencyDecimals);

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** "14 Sep", or "Sep 14", for a YYYY-MM-DD date. */
export function formatDayAndMonth(date: string, { monthFirst }: Marks): string {
  const [month, day] = [MONTHS[Number(date.slice(5, 7)) - 1], Number(date.slice(8, 10))];
  return monthFirst ? `${month} ${day}` : `${day} ${month}`;
}

/** "14 Sep 2026", or "Sep 14, 2026". `AppText` keeps it on one line. */
export const formatDate = (date: string, marks: Marks): string =>
  `${formatDayAndMonth(date, marks)}${marks.monthFirst ? ',' : ''} ${date.slice(0, 4)}`;
