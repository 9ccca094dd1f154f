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
  type Unplaced,
  type Work,
} from '@/services/rules';

import { holderById } from '../holders/directory';
import type { RegisterState } from '../state';
import { countOf, isolated } from '../wording';
import type { Draft, HolderRef, Paste } from './draft';

// Each shortfall costs a replay.
const MOST_SHORTFALLS = 50;
const TRIAL = 'trial ';
const STRANGER = 'No shareholder has this name. Mend it, or say who it is under “New names”';

const idOf = (ref?: HolderRef): string | undefined => (typeof ref === 'number' ? TRIAL + ref : ref);
const placeOf = (id: string): number => (id.startsWith(TRIAL) ? Number(id.slice(TRIAL.length)) : -1);

export const trialEntries = ({ entries }: Draft): Unplaced[] =>
  entries.map(({ type, date, from, to, quantity }, place) => ({
    id: TRIAL + place,
    type,
    date,
    fromShareholderId: idOf(from),
    toShareholderId: idOf(to),
    quantity,
    createdAt: '',
  }));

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
  let ledger = placedLast(state.transactions, trialEntries(draft));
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
      // A new holder who only ever gives shares is most likely a name that is spelt another way.
      const isStranger = typeof own?.from === 'number' && !entries.some(({ to }) => to === own.from);
      lines[line] = withProblem(
        lines[line],
        isStranger
          ? { column: columnOf(list, 'from') ?? columnOf(list, 'party'), cause: `${cause}. ${STRANGER}` }
          : { column: columnOf(list, 'shares'), cause },
      );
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
