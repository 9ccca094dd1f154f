// Mending a ledger that has lost entries.
import {
  byLedgerOrder,
  entriesThatFail,
  inOrder,
  placedBySeq,
  placedLast,
  without,
  type Alteration,
  type Correction,
  type Ledger,
  type Marks,
  type ShareTransaction,
  type Unplaced,
} from '@/services/rules';

import { refuse, type Command } from '../command';
import { obstacleToRestoring, undoneIn, withPresentParties } from '../corrections/putBack';
import { pastEntryLimit, withLedger } from '../ledger/checks';
import { entriesLike } from '../ledger/queries';
import type { RegisterState } from '../state';
import { countOf } from '../wording';
import { displacedIn } from './setAside';

type Waiting = Readonly<{ item: Correction; entry: ShareTransaction }>;

/** The entries that are still set aside, and how many more have an equal that was entered since. */
export function setAsideIn(state: RegisterState): { waiting: Waiting[]; enteredAnew: number } {
  const { gaps, corrections, transactions } = state;
  const undone = undoneIn(corrections);
  const all = corrections.flatMap((item) =>
    item.kind === 'entry-deleted' && !undone.has(item.id) && gaps.some(({ id }) => id === item.gapId)
      ? { item, entry: withPresentParties(state, item.before) }
      : [],
  );
  const newer = all.length > 0 ? transactions.filter(({ createdAt }) => createdAt >= all[0].item.at) : [];
  // Each new entry stands for one at most, so that equal entries all count.
  const claimed = new Set<ShareTransaction>();
  const waiting = all.filter(({ item, entry }) => {
    const twin = entriesLike(newer, entry).find((each) => each.createdAt >= item.at && !claimed.has(each));
    return !(twin && claimed.add(twin));
  });
  return { waiting, enteredAnew: claimed.size };
}

/** The ledger with as many of these entries as replay, and with all of its own. */
function withThoseThatReplay({ transactions, authorized, gaps }: RegisterState, entries: Ledger): Ledger {
  const lastDates = new Set(gaps.flatMap((gap) => gap.lastDates));
  const ids = new Set(entries.map(({ id }) => id));
  // Lost entries are entered again last on their date, so those that followed them there go after them.
  let ledger = placedLast(
    placedBySeq(
      transactions,
      entries.filter(({ date }) => !lastDates.has(date)),
    ),
    inOrder(
      entries.filter(({ date }) => lastDates.has(date)),
      byLedgerOrder,
    ),
  );
  for (;;) {
    const failing = entriesThatFail(ledger, authorized);
    const short = new Set(failing.filter(({ id }) => !ids.has(id)));
    if (short.size === 0) return without(ledger, failing);
    // The ledger's own entries come first. For each that fails, the last to take the same shares before it goes.
    const lastToTake = new Map<string | undefined, ShareTransaction>();
    const yielding = ledger.flatMap((entry) => {
      if (ids.has(entry.id)) lastToTake.set(entry.fromShareholderId, entry);
      return (short.has(entry) && lastToTake.get(entry.fromShareholderId)) || [];
    });
    ledger = without(ledger, yielding);
  }
}

/** Restores each entry that was set aside and replays again, unless it was entered anew. */
export const putAllBack: Command = (state) => {
  const { waiting } = setAsideIn(state);
  const itemIds = new Map(waiting.map(({ item, entry }) => [entry.id, item.id]));
  const candidates = waiting.map(({ entry }) => entry).filter((entry) => !obstacleToRestoring(state, entry));
  const ledger = withThoseThatReplay(state, candidates);
  const restored = ledger.filter(({ id }) => itemIds.has(id));
  if (restored.length === 0) return refuse({ rule: 'none-replays' });

  const outcome = pastEntryLimit(state, restored.length) || withLedger(state, ledger, restored);
  const items = restored.map((after): Alteration => ({
    kind: 'entry-restored',
    after,
    undoes: itemIds.get(after.id),
  }));
  return outcome.ok ? { ...outcome, logged: { items, covers: [] } } : outcome;
};

/** Only the user can know that every lost transaction is there again. */
export const callLedgerMended: Command = (state) => ({
  ok: true,
  state: { ...state, gaps: [] },
  recordId: '',
});

/** The notice before adding entries for which others would be set aside. */
export function describeDisplaced(
  state: RegisterState,
  added: readonly Unplaced[],
  marks: Marks,
): string | undefined {
  if (state.gaps.length === 0) return undefined;

  const { length } = displacedIn(state, placedLast(state.transactions, added), added);
  return length > 0
    ? `Saving this sets aside ${countOf(length, 'later transaction', marks)} that would no longer add up, until you put all back.`
    : undefined;
}
