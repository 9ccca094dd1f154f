import { countWhile } from '../ordering';
import { amended, type Postings } from './postings';
import type { Ledger, ShareTransaction } from '../records';
import { countThrough, replayPostings, type Replay } from './replay';

export type Unplaced = Omit<ShareTransaction, 'seq'>;
export type Direction = 'earlier' | 'later';

/** Puts an entry at an index, renumbering those of its date that follow it as far as is needed. */
function placedAt(postings: Postings, index: number, entry: Unplaced): Postings {
  const ledger = postings.entries;
  const previous = ledger[index - 1];
  const seq = previous?.date === entry.date ? previous.seq + 1 : 1;
  const placed: ShareTransaction[] = [{ ...entry, seq }];
  for (let i = index; ledger[i]?.date === entry.date && ledger[i].seq < seq + placed.length; i++) {
    placed.push({ ...ledger[i], seq: seq + placed.length });
  }
  return amended(postings, index, placed.length - 1, placed);
}

export const placedLastOnDate = (postings: Postings, entry: Unplaced): Postings =>
  placedAt(postings, countThrough(postings.entries, entry.date), entry);

/**
 * Puts an entry at the latest place on its date at which the ledger is valid. Two tries are enough: if an
 * entry before it fails, it has to come before that one, and no earlier place can do better than just there.
 */
export function placedLatestValid(
  postings: Postings,
  entry: Unplaced,
  authorized: number,
): { postings: Postings; replay: Replay } {
  const last = placedLastOnDate(postings, entry);
  const replay = replayPostings(last, authorized);
  if (replay.ok || replay.fault.transactionId === entry.id || replay.fault.transaction.date !== entry.date) {
    return { postings: last, replay };
  }
  const earlier = placedAt(postings, postings.entries.indexOf(replay.fault.transaction), entry);
  return { postings: earlier, replay: replayPostings(earlier, authorized) };
}

export function canMove(ledger: Ledger, index: number, direction: Direction): boolean {
  return ledger[direction === 'earlier' ? index - 1 : index + 1]?.date === ledger[index].date;
}

/** Swaps an entry with its neighbour on the same date. */
export function moved(postings: Postings, index: number, direction: Direction): Postings {
  const start = direction === 'earlier' ? index - 1 : index;
  const [first, second] = postings.entries.slice(start, start + 2);
  return amended(postings, start, 2, [
    { ...second, seq: first.seq },
    { ...first, seq: second.seq },
  ]);
}

/** Which of its date's entries this one is, counting from 1. */
export function placeOnDate(ledger: Ledger, index: number): { place: number; of: number } {
  const { date } = ledger[index];
  const before = countWhile(ledger, (entry) => entry.date < date);
  return { place: index - before + 1, of: countThrough(ledger, date) - before };
}
