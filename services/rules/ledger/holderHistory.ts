import type { Ledger, ShareTransaction } from '../records';
import { changeFor } from './entry';
import { byLedgerOrder, closeOf, countBefore, type LedgerPoint } from './order';

/** One holder's part of a valid ledger. `balances[i]` is what they held after `entries[i]`. */
export type HolderHistory = Readonly<{
  shareholderId: string;
  entries: Ledger;
  balances: readonly number[];
  /** When they last went from no shares to some. */
  since?: string;
  /** When their last share left, if they hold none now. */
  ceased?: string;
}>;

export function holderHistory(ledger: Ledger, shareholderId: string): HolderHistory {
  const entries = ledger.filter((entry) => changeFor(shareholderId, entry) !== 0);
  let balance = 0;
  let since: string | undefined;
  const balances = entries.map((entry) => {
    if (balance === 0) since = entry.date;
    return (balance += changeFor(shareholderId, entry));
  });
  const ceased = balance === 0 ? entries[entries.length - 1]?.date : undefined;
  return { shareholderId, entries, balances, since, ceased };
}

/** A holder's balance at a point in the ledger, as it would be without the entry being edited. */
export function balanceWithout(
  edited: ShareTransaction | undefined,
  shareholderId: string,
  balance: number,
  point: LedgerPoint,
): number {
  const isCounted = edited !== undefined && byLedgerOrder(edited, point) <= 0;
  return Math.max(0, isCounted ? balance - changeFor(shareholderId, edited) : balance);
}

/**
 * What a holder held at the close of a date, and the most that an entry on that date can take without
 * overdrawing them then or later. The entry being edited is left out of both, and keeps its place on its date.
 */
export function availability(
  { shareholderId, entries, balances }: HolderHistory,
  date: string,
  edited?: ShareTransaction,
): { held: number; available: number } {
  const balanceAfter = (count: number): number =>
    count === 0 ? 0 : balanceWithout(edited, shareholderId, balances[count - 1], entries[count - 1]);

  const close = countBefore(entries, closeOf(date));
  const place = edited?.date === date ? countBefore(entries, edited) : close;
  let available = Infinity;
  for (let count = place; count <= entries.length; count++) {
    available = Math.min(available, balanceAfter(count));
  }
  return { held: balanceAfter(close), available };
}
