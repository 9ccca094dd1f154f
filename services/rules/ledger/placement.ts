// Where an entry goes among the others of its date.
import { compareText, countWhile, inOrder } from '../ordering';
import type { Ledger, ShareTransaction } from '../records';
import { splicedLedger } from './columns';
import { changeFor } from './entry';
import { countBefore, countThrough, countUntil } from './order';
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

type Placement = { ledger: Ledger; result: Replay };

/**
 * Puts an entry at its own seq, or without one last on its date. If the ledger is not valid that way, it takes
 * the nearest place on its date at which it is: later if the entry lacks shares, or earlier if another needs its.
 */
export function placedNearestValid(
  ledger: Ledger,
  entry: Unplaced & { seq?: number },
  authorized: number,
): Placement {
  const { date, seq } = entry;
  function tryAt(index: number, leastSeq?: number): Placement {
    const placed = placedAt(ledger, index, entry, leastSeq);
    return { ledger: placed, result: replay(placed, authorized) };
  }
  // 1 where a later place would help, and −1 where an earlier one would.
  const pullOn = ({ result }: Placement): number =>
    !result.ok && result.fault.rule === 'overdrawn' && result.fault.transaction.date === date
      ? -Math.sign(changeFor(result.fault.shareholderId, entry))
      : 0;

  const wanted = countBefore(ledger, { date, seq: seq ?? Infinity });
  const first = tryAt(wanted, seq);
  const pull = pullOn(first);
  const room = pull > 0 ? countThrough(ledger, date) - wanted : wanted - countUntil(ledger, date);
  if (pull === 0 || room === 0) return first;

  const places = Array.from({ length: room }, (_, step) => wanted + pull * (step + 1));
  const nearest = tryAt(
    places[
      Math.min(
        room - 1,
        countWhile(places, (index) => pullOn(tryAt(index)) === pull),
      )
    ],
  );
  return pullOn(nearest) > 0 && pull < 0 ? first : nearest;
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
