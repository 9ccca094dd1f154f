import { countWhile, type Compare } from '../ordering';
import type { Ledger, ShareTransaction } from '../records';

/** A point in the ledger's order. */
export type LedgerPoint = Pick<ShareTransaction, 'date' | 'seq'>;

export const byLedgerOrder: Compare<LedgerPoint> = (a, b) =>
  a.date === b.date ? a.seq - b.seq : a.date < b.date ? -1 : 1;

/** The point after every entry of a date. */
export const closeOf = (date: string): LedgerPoint => ({ date, seq: Infinity });

/** How many entries come before a point. For an entry of the ledger, that is its index. */
export const countBefore = (ledger: Ledger, point: LedgerPoint): number =>
  countWhile(ledger, (entry) => byLedgerOrder(entry, point) < 0);

/** How many entries stand at the close of a date. */
export const countThrough = (ledger: Ledger, date: string): number => countBefore(ledger, closeOf(date));

/** How many entries stand at the start of a date. */
export const countUntil = (ledger: Ledger, date: string): number =>
  countBefore(ledger, { date, seq: -Infinity });

export const entriesOn = (ledger: Ledger, date: string): Ledger =>
  ledger.slice(countUntil(ledger, date), countThrough(ledger, date));

/** Which of its date's entries this one is, counting from 1. */
export function placeOnDate(ledger: Ledger, index: number): { place: number; of: number } {
  const { date } = ledger[index];
  const before = countUntil(ledger, date);
  return { place: index - before + 1, of: countThrough(ledger, date) - before };
}
