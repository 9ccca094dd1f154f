// An issue of so many new shares for every so many held.
import { quotas } from '../dividends/proportion';
import { readDate } from '../input/calendar';
import { readCount } from '../input/numberFields';
import { rejectAtOnce, type Reading } from '../input/reading';
import { formatCount, type Marks } from '../money/format';

export type Ratio = Readonly<{ newShares: number; perHeld: number }>;

/** `whole` shares, and `part` ÷ the ratio's `perHeld` of another. */
export type ShareAmount = Readonly<{ whole: number; part: number }>;

export type Entitlements = Readonly<{
  /** Rounded down, in the order of the balances. */
  shares: readonly number[];
  total: number;
  dropped: ShareAmount;
}>;

/** Gives nothing where the new shares would pass the limit on any count of shares. */
export function entitlementsOf(
  balances: readonly number[],
  { newShares, perHeld }: Ratio,
): Entitlements | undefined {
  const sum = (counts: readonly number[]): number => counts.reduce((total, count) => total + count, 0);
  const inAll = quotas(newShares, [sum(balances)], perHeld);
  if (!Number.isSafeInteger(inAll.floors[0])) return undefined;
  const { floors } = quotas(newShares, balances, perHeld);
  const total = sum(floors);
  return {
    shares: floors,
    total,
    dropped: { whole: inAll.floors[0] - total, part: inAll.remainders[0] },
  };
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
