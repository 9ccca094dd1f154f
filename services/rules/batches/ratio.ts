// An issue of so many new shares for every so many held.
import { quotas } from '../dividends/proportion';
import { readDate } from '../input/calendar';
import { readCount } from '../input/numberFields';
import { rejectAtOnce, type Reading } from '../input/reading';
import { sumOf } from '../lists';
import { formatCount, type Marks } from '../money/format';

export type Ratio = Readonly<{ newShares: number; perHeld: number }>;

/** Rounded down, in the order of the balances. It gives nothing where they would pass the limit on a count. */
export function entitlementsOf(
  balances: readonly number[],
  { newShares, perHeld }: Ratio,
): number[] | undefined {
  const [inAll] = quotas(newShares, [sumOf(balances, (shares) => shares)], perHeld).floors;
  return Number.isSafeInteger(inAll) ? quotas(newShares, balances, perHeld).floors : undefined;
}

/** What a holder takes up of their entitlement: anything from none to all of it. */
export function readTakenUp(text: string, entitled: number, marks: Marks): Reading<number> {
  const count = readCount(text, marks);
  return count.ok && count.value > entitled
    ? rejectAtOnce(`They can take at most ${formatCount(entitled, marks)}`)
    : count;
}

export function readIssueDate(text: string, recordDate: string, today: string): Reading<string> {
  const date = readDate(text, today);
  return date.ok && text < recordDate
    ? rejectAtOnce('The issue date cannot be before the record date')
    : date;
}
