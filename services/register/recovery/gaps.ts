// Mending a ledger that has lost entries.
import {
  byLedgerOrder,
  entriesThatFail,
  inOrder,
  placedBySeq,
  placedLast,
  without,
  type Alteration,
  type Ledger,
  type ShareTransaction,
} from '@/services/rules';

import { refuse, type Command } from '../base/command';
import type { RegisterState } from '../base/state';
import { obstacleToRestoring } from '../corrections/putBack';
import { pastEntryLimit, withLedger } from '../ledger/checks';
import { entriesLike, withPresentParties } from '../ledger/queries';
import { allSetAside, type Waiting } from '../ledger/waiting';

/**
 * The entries that are set aside, with those apart whose equal has been entered since. Only the user knows
 * whether that was the same transaction again, or a lost one like it.
 */
export function setAsideIn(state: RegisterState): {
  waiting: readonly Waiting[];
  withEqual: readonly Waiting[];
} {
  const all = allSetAside(state);
  const isNewer = ({ createdAt }: ShareTransaction): boolean => all.length > 0 && createdAt >= all[0].item.at;
  const newer = state.transactions.concat(all.map(({ entry }) => entry)).filter(isNewer);
  const ids = new Set(newer.map(({ id }) => id));
  // An equal stays one when it is corrected afterwards.
  const corrected = state.corrections.flatMap((item) =>
    item.kind === 'entry-edited' && ids.has(item.before.id) ? withPresentParties(state, item.before) : [],
  );
  const versions = inOrder([...newer, ...corrected], byLedgerOrder);
  // Each new entry stands for one at most, so that equal entries all count.
  const withEqual = all.filter(({ item, entry }) => {
    const equal = entriesLike(versions, entry).find(
      ({ id, createdAt }) => id !== entry.id && createdAt >= item.at && ids.has(id),
    );
    return equal && ids.delete(equal.id);
  });
  return { waiting: without(all, withEqual), withEqual };
}

/** The ledger with as many of these entries as replay, and with all of its own. */
function withThoseThatReplay(
  own: Ledger,
  entries: Ledger,
  authorized: number,
  goesLast: (entry: ShareTransaction) => boolean,
): Ledger {
  const ids = new Set(entries.map(({ id }) => id));
  const last = inOrder(entries.filter(goesLast), byLedgerOrder);
  let ledger = placedLast(placedBySeq(own, without(entries, last)), last);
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

/** Each entry takes its old place, or else the last on its date, where it follows those that were entered again. */
function withRestored({ transactions, authorized, gaps }: RegisterState, entries: Ledger): Ledger {
  const lastDates = new Set(gaps.flatMap((gap) => gap.lastDates));
  let ledger = withThoseThatReplay(transactions, entries, authorized, ({ date }) => lastDates.has(date));
  for (;;) {
    const present = new Set(ledger.map(({ id }) => id));
    const rest = entries.filter(({ id }) => !present.has(id));
    const next = rest.length > 0 ? withThoseThatReplay(ledger, rest, authorized, () => true) : ledger;
    if (next.length === ledger.length) return ledger;
    ledger = next;
  }
}

/** Restores each entry that was set aside and replays again. Those whose equal was entered since are optional. */
export const putAllBack =
  (includesEqual = false): Command =>
  (state) => {
    const waiting = includesEqual ? allSetAside(state) : setAsideIn(state).waiting;
    const itemIds = new Map(waiting.map(({ item, entry }) => [entry.id, item.id]));
    const candidates = waiting
      .map(({ entry }) => entry)
      .filter((entry) => !obstacleToRestoring(state, entry));
    const ledger = withRestored(state, candidates);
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
