import type { Ledger, ShareTransaction } from '../records';
import { changeFor } from './entry';
import { byLedgerOrder, closeOf, countBefore, type LedgerPoint } from './order';

/** One holder's part of a valid ledger. `balances[i]` is what they held after `entries[i]`. */
export type HolderHistory = Readonly<{
  shareholderId: string;
  entries: Ledger;
  balances: readonly number[];
}>;

export function holderHistory(ledger: Ledger, shareholderId: string): HolderHistory {
  const entries = ledger.filter((entry) => changeFor(shareholderId, entry) !== 0);
  let balance = 0;
  const balances = entries.map((entry) => (balance += changeFor(shareholderId, entry)));
  return { shareholderId, entries, balances };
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
