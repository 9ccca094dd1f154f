// Where an entry goes among the others of its date.
import { compareText, inOrder } from '../ordering';
import type { Ledger, ShareTransaction } from '../records';
import { splicedLedger } from './columns';
import { changeFor } from './entry';
import { countBefore, countThrough } from './order';
import { replay, type Replay } from './replay';

export type Unplaced = Omit<ShareTransaction, 'seq'>;
export type Direction = 'earlier' | 'later';

const seqAfter = (previous: ShareTransaction | undefined, date: string): number =>
  previous?.date === date ? previous.seq + 1 : 1;

/** Puts an entry at an index, renumbering those of its date that follow it as far as is needed. */
function placedAt(ledger: Ledger, index: number, entry: Unplaced, leastSeq = 1): Ledger {
  const seq = Math.max(leastSeq, seqAfter(ledger[index - 1], entry.date));
  const placed: ShareTransaction[] = [{ ...entry, seq }];
  for (let i = index; ledger[i]?.date === entry.date && ledger[i].seq < seq + placed.length; i++) {
    placed.push({ ...ledger[i], seq: seq + placed.length });
  }
  return splicedLedger(ledger, index, placed.length - 1, placed);
}

/** Puts each entry last on its date, in the order given. */
export function placedLast(ledger: Ledger, entries: readonly Unplaced[]): Ledger {
  if (entries.length === 0) return ledger;
  const added = inOrder(entries, (a, b) => compareText(a.date, b.date));
  const start = countThrough(ledger, added[0].date);
  const stretch: ShareTransaction[] = [];
  let end = start;
  for (const entry of added) {
    while (end < ledger.length && ledger[end].date <= entry.date) stretch.push(ledger[end++]);
    stretch.push({ ...entry, seq: seqAfter(stretch[stretch.length - 1] ?? ledger[start - 1], entry.date) });
  }
  return splicedLedger(ledger, start, end - start, stretch);
}

/** Puts an entry back at its own seq: before one that has taken that seq since, or with `'after'` behind it. */
export function placedBySeq(ledger: Ledger, entry: ShareTransaction, side: 'before' | 'after'): Ledger {
  const { date, seq } = entry;
  return placedAt(ledger, countBefore(ledger, { date, seq: side === 'after' ? seq + 1 : seq }), entry, seq);
}

/**
 * Puts an entry at the latest place on its date at which the ledger is valid. Two tries are enough. An earlier
 * place helps only if the entry funds one that fails on that date, and no place does better than just before it.
 */
export function placedLatestValid(
  ledger: Ledger,
  entry: Unplaced,
  authorized: number,
): { ledger: Ledger; result: Replay } {
  const tryOut = (placed: Ledger): { ledger: Ledger; result: Replay } => ({
    ledger: placed,
    result: replay(placed, authorized),
  });
  const last = tryOut(placedLast(ledger, [entry]));
  if (last.result.ok) return last;
  const { fault } = last.result;
  const fundsIt = fault.rule === 'overdrawn' && changeFor(fault.shareholderId, entry) > 0;
  if (!fundsIt || fault.transaction.date !== entry.date) return last;

  const earlier = tryOut(placedAt(ledger, countBefore(ledger, fault.transaction), entry));
  return !earlier.result.ok && earlier.result.fault.transactionId === entry.id ? last : earlier;
}

export function canMove(ledger: Ledger, index: number, direction: Direction): boolean {
  return ledger[direction === 'earlier' ? index - 1 : index + 1]?.date === ledger[index].date;
}

/** Swaps an entry with its neighbour on the same date. */
export function moved(ledger: Ledger, index: number, direction: Direction): Ledger {
  const start = direction === 'earlier' ? index - 1 : index;
  const [first, second] = ledger.slice(start, start + 2);
  return splicedLedger(ledger, start, 2, [
    { ...second, seq: first.seq },
    { ...first, seq: second.seq },
  ]);
}
