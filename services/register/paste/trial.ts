// Tries the ledger with a paste's entries, through the one replay.
import {
  columnOf,
  comparable,
  isRecord,
  LIMITS,
  placedLast,
  replay,
  splicedLedger,
  withProblem,
  type Work,
} from '@/services/rules';

import { holderById } from '../queries/directory';
import type { RegisterState } from '../state';
import { countOf, isolated } from '../wording/records';
import type { Draft, HolderRef, Paste } from './draft';

// Each shortfall costs a replay.
const MOST_SHORTFALLS = 50;
const TRIAL = 'trial ';

const idOf = (ref?: HolderRef): string | undefined => (typeof ref === 'number' ? TRIAL + ref : ref);
const placeOf = (id: string): number => (id.startsWith(TRIAL) ? Number(id.slice(TRIAL.length)) : -1);

/** The cells of the rows that add no entry yet. Whoever they name may be short only for that reason. */
function cellsInWaiting({ lines, entries }: Draft): Set<string> {
  const drafted = new Set(entries.map(({ line }) => line));
  const waiting = lines.filter((line, index) => !line.already && isRecord(line) && !drafted.has(index));
  return new Set(waiting.flatMap(({ row }) => row.cells.map(comparable)));
}

/** Marks each row that would overdraw a holder. The authorized shares are checked apart, to name the figure needed. */
export function* markShortfalls(state: RegisterState, { list, options }: Paste, draft: Draft): Work<void> {
  const { entries, lines, holders } = draft;
  if (entries.every(({ type }) => type === 'issue')) return;
  let ledger = placedLast(
    state.transactions,
    entries.map(({ type, date, from, to, quantity }, place) => ({
      id: TRIAL + place,
      type,
      date,
      fromShareholderId: idOf(from),
      toShareholderId: idOf(to),
      quantity,
      createdAt: '',
    })),
  );
  let waiting: Set<string> | undefined;

  for (let round = 0; round < MOST_SHORTFALLS; round++) {
    yield round / MOST_SHORTFALLS;
    const result = replay(ledger, LIMITS.count);
    if (result.ok || result.fault.rule !== 'overdrawn') return;
    const { transaction, shareholderId, shortfall } = result.fault;
    const { name, registrationNumber } =
      holderById(state.shareholders, shareholderId) ?? holders[placeOf(shareholderId)];
    waiting ??= cellsInWaiting(draft);

    if (!waiting.has(comparable(name)) && !waiting.has(comparable(registrationNumber))) {
      const own = entries[placeOf(transaction.id)];
      // A stored entry fails because of the last pasted row that took the holder's shares before it.
      const { line } =
        own ?? entries.findLast(({ from, date }) => from === shareholderId && date < transaction.date)!;
      const left = `This leaves ${isolated(name)} with ${countOf(-shortfall, 'share', options.marks)} on ${transaction.date}`;
      const cause = own ? left : `${left}, at a transaction that the register has already`;
      lines[line] = withProblem(lines[line], { column: columnOf(list, 'shares'), cause });
    }
    // Making up the shortfall keeps it from failing the rows that follow.
    const loan = {
      ...transaction,
      type: 'issue',
      fromShareholderId: undefined,
      toShareholderId: shareholderId,
      quantity: shortfall,
    } as const;
    ledger = splicedLedger(ledger, ledger.indexOf(transaction), 0, [loan]);
  }
  draft.problems.push(`More rows may overdraw a holder. The first ${MOST_SHORTFALLS} were checked.`);
}
