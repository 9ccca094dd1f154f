// Tries the ledger with a paste's entries, through the one replay.
import {
  entriesThatFail,
  groupedBy,
  LIMITS,
  placedLast,
  replay,
  without,
  type LedgerFault,
  type Position,
  type Replay,
  type Unplaced,
  type Work,
} from '@/services/rules';

import type { RegisterState } from '../base/state';
import { countOf, isolated } from '../base/wording';
import { validPosition } from '../holders/holdings';
import { displacedIn } from '../ledger/waiting';
import { storedOrNewHolder, type NewEntry, type Planning } from './changes';

// Each shortfall costs a replay.
const MOST_SHORTFALLS = 50;

type Shortfall = LedgerFault & { rule: 'overdrawn' };

/** The authorized shares are checked apart, to name the figure needed. */
function replayWith(
  state: RegisterState,
  entries: readonly NewEntry[],
  loans: readonly Unplaced[] = [],
): Replay {
  const added = loans.concat(entries.map(({ entry }) => entry));
  const placed = placedLast(state.transactions, added);
  return replay(without(placed, displacedIn(state, placed, added)), LIMITS.count);
}

const getsFurther = (one: Replay, other: Replay): boolean =>
  !other.ok && (one.ok || one.fault.transaction.date > other.fault.transaction.date);

/** With the entries of one date, or of each, in the reverse order. */
const turnedRound = (entries: readonly NewEntry[], date?: string): NewEntry[] =>
  [...groupedBy(entries, ({ entry }) => entry.date)].flatMap(([each, group]) =>
    (date ?? each) === each ? group.reverse() : group,
  );

function refuseRow(planning: Planning, { transaction, shareholderId, shortfall }: Shortfall): void {
  const { entries } = planning.changes;
  const own = entries.find(({ entry }) => entry.id === transaction.id);
  // A stored entry fails because of the last pasted row that took the holder's shares before it.
  const { line } =
    own ??
    entries.findLast(
      ({ entry }) => entry.fromShareholderId === shareholderId && entry.date < transaction.date,
    )!;
  const shares = countOf(-shortfall, 'share', planning.context.options.marks);
  const left = `This leaves ${isolated(storedOrNewHolder(planning, shareholderId).name)} with ${shares} on ${transaction.date}`;
  line.refuse('shares', own ? left : `${left}, at a transaction that the register has already`);
}

/**
 * Puts each date's entries in the order that replays, and refuses the rows that overdraw a holder. Those in
 * `excused` may be short only because another row of theirs waits. Gives the position, if the ledger is valid.
 */
export function* tryLedger(
  planning: Planning,
  excused: ReadonlySet<string> | 'all',
): Work<Position | undefined> {
  const { state, changes } = planning;
  const loans: Unplaced[] = [];
  let result = replayWith(state, changes.entries);

  while (!result.ok && result.fault.rule === 'overdrawn' && loans.length < MOST_SHORTFALLS) {
    yield loans.length / MOST_SHORTFALLS;
    const { fault } = result;
    const { date } = fault.transaction;
    const isOrderToBlame = changes.entries.some(
      ({ entry }) => entry.date === date && entry.toShareholderId === fault.shareholderId,
    );
    const before = result;
    for (const turned of isOrderToBlame
      ? [turnedRound(changes.entries), turnedRound(changes.entries, date)]
      : []) {
      const trial = replayWith(state, turned, loans);
      if (getsFurther(trial, result)) [changes.entries, result] = [turned, trial];
    }
    if (result !== before) continue;
    if (excused === 'all') break;
    if (!excused.has(fault.shareholderId)) refuseRow(planning, fault);
    // Making up the shortfall keeps it from failing the rows that follow.
    loans.push({
      id: '',
      type: 'issue',
      date: LIMITS.earliestDate,
      toShareholderId: fault.shareholderId,
      quantity: fault.shortfall,
      createdAt: '',
    });
    result = replayWith(state, changes.entries, loans);
  }
  return result.ok && loans.length === 0 ? result : undefined;
}

/** The position without the entries that fail, for the preview of a paste that cannot be saved yet. */
export function positionSoFar({ state, changes }: Planning): Position {
  const ledger = placedLast(
    state.transactions,
    changes.entries.map(({ entry }) => entry),
  );
  return validPosition(replay(without(ledger, entriesThatFail(ledger, LIMITS.count)), LIMITS.count));
}
