import { comparable, withAsciiDigits } from '../input/text';
import { LIMITS } from '../limits';

/** Registration numbers with equal keys are the same number. */
export const registrationKey = (text: string): string => comparable(text);

const DIGIT_RUNS = /0*(\d+)/g;
const lengthFirst = (_run: string, digits: string): string =>
  `0${String.fromCharCode(digits.length)}${digits}`;

// On Hermes, with 10,000 holders, this takes a sort by number from 1,130 ms to 110, and each further preview of a
// dividend on which they all tie from 160 to 27.
const sortKeys = new Map<string, string>();

/** Text that sorts in natural order on every phone: runs of digits by value, then the key as plain text. */
export function registrationSortKey(number: string): string {
  let sortKey = sortKeys.get(number);
  if (sortKey === undefined) {
    const key = registrationKey(number);
    sortKey = `${key.replace(DIGIT_RUNS, lengthFirst)}\0${key}`;
    if (sortKeys.size >= 2 * LIMITS.shareholders) sortKeys.clear();
    sortKeys.set(number, sortKey);
  }
  return sortKey;
}

type Series = { before: string; width: number; after: string; highest: bigint; members: number };

function seriesAround(number: string, start: number, width: number, keys: readonly string[]): Series {
  const before = number.slice(0, start);
  const after = number.slice(start + width);
  // The stand-in digit keeps the spaces beside the counter from being trimmed.
  const keyBefore = registrationKey(`${before}0`).slice(0, -1);
  const keyAfter = registrationKey(`0${after}`).slice(1);
  let highest = '0';
  let members = 0;
  for (const key of keys) {
    if (!key.startsWith(keyBefore) || !key.endsWith(keyAfter)) continue;
    const counter = /^0*(\d+)$/.exec(key.slice(keyBefore.length, key.length - keyAfter.length))?.[1];
    if (counter === undefined) continue;
    members++;
    if (counter.length > highest.length || (counter.length === highest.length && counter > highest)) {
      highest = counter;
    }
  }
  return { before, width, after, highest: BigInt(highest), members };
}

/**
 * The free numbers in the pattern of `latest`, by their step from 0.
 * Of its runs of digits, the counter is the one that most
 * keys vary in, then the one that is no year, then the last.
 */
export function numbersAfter(
  latest: string,
  keys: readonly string[],
): ((step: number) => string) | undefined {
  const number = withAsciiDigits(latest);
  let best: Series | undefined;
  for (const run of number.matchAll(/\d+/g)) {
    const series = seriesAround(number, run.index, run[0].length, keys);
    const isYear = /^(19|20)\d\d$/.test(run[0]);
    if (!best || series.members > best.members || (series.members === best.members && !isYear)) best = series;
  }
  if (!best) return undefined;
  const { before, highest, width, after } = best;
  const numberAt = (step: number): string =>
    before + String(highest + BigInt(step + 1)).padStart(width, '0') + after;
  return numberAt(LIMITS.pasteRows).length <= LIMITS.registrationNumberLength ? numberAt : undefined;
}
