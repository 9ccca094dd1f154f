// The day, month or year that a query names.
import { monthOf, MONTHS } from '../input/writtenDates';

/** `dates` matches the YYYY-MM-DD dates in it: those of both readings, where day and month can swap. */
export type SoughtPeriod = Readonly<{ text: string; dates: RegExp }>;

const YEAR = '((?:18|19|20)\\d\\d)';
const NUMBER = '(\\d\\d?)';
const DAY = `${NUMBER}(?:st|nd|rd|th|\\.)?`;
const MONTH = `((?:${MONTHS.map((name) => name.slice(0, 3)).join('|')})[a-z]*)\\.?`;
const MARK = '[./-]';
const GAP = '[ ,/-]+';

/** Each pattern, with the orders in which its parts can be the year, the month and the day. */
const PATTERNS = [
  [YEAR + MARK + NUMBER + MARK + NUMBER, 'ymd'],
  [`${NUMBER + MARK + NUMBER + MARK}(\\d{4}|\\d\\d)`, 'dmy', 'mdy'],
  [DAY + GAP + MONTH + GAP + YEAR, 'dmy'],
  [MONTH + GAP + DAY + GAP + YEAR, 'mdy'],
  [YEAR + MARK + NUMBER, 'ym'],
  [NUMBER + MARK + YEAR, 'my'],
  [MONTH + GAP + YEAR, 'my'],
  [YEAR + GAP + MONTH, 'ym'],
  [DAY + GAP + MONTH, 'dm'],
  [MONTH + GAP + DAY, 'md'],
  [YEAR, 'y'],
].map(([source, ...orders]) => ({ pattern: new RegExp(`(?:^|\\s)${source}(?=[,;]?(?:\\s|$))`), orders }));

function datePattern(parts: readonly string[], order: string): string[] {
  const [year = '....', monthText, day] = [...'ymd'].map(
    (part): string | undefined => parts[order.indexOf(part)],
  );
  const month =
    monthText && (Number(monthText) || MONTHS.findIndex((name) => name.startsWith(monthText)) + 1);
  if (month === 0 || Number(month) > 12) return [];
  const rest = [month, day].flatMap((part) => (part ? String(part).padStart(2, '0') : []));
  return [[year.length === 2 ? `(19|20)${year}` : year, ...rest].join('-')];
}

const startingWith = (patterns: readonly string[]): RegExp => new RegExp(`^(${patterns.join('|')})`);

/** The query must be as `comparable` gives it. */
export function periodIn(query: string): SoughtPeriod | undefined {
  for (const { pattern, orders } of PATTERNS) {
    const [text, ...parts] = pattern.exec(query) ?? [];
    const patterns = text ? orders.flatMap((order) => datePattern(parts, order)) : [];
    if (patterns.length > 0) return { text: text!, dates: startingWith(patterns) };
  }
  return undefined;
}

/** That month of every year, where a word is a month's name, in full or as dates show it. */
export function monthNamed(word: string): RegExp | undefined {
  return monthOf(word) > 0 ? startingWith(datePattern([word], 'm')) : undefined;
}
