import {
  canMove,
  moved,
  placedLast,
  splicedLedger,
  without,
  type Direction,
  type Unplaced,
} from '@/services/rules';

import { refuse, type Command } from '../base/command';
import { changedFields } from '../base/difference';
import { checkedEntry, pastEntryLimit, replaceEntry, withLedger } from './checks';
import type { EntryDetails } from './fields';
import { entryById, indexOfEntry } from './queries';
import { matchWaiting, withWaiting } from './waiting';

function onEntry(id: string, command: (index: number) => Command): Command {
  return (state, environment) => {
    const index = indexOfEntry(state.transactions, id);
    return index < 0 ? refuse({ rule: 'not-found' }) : command(index)(state, environment);
  };
}

/** Adds entries, each last on its date, with one replay for them all. One that equals a waiting entry returns that. */
export function addEntries(list: readonly EntryDetails[], batchId?: string): Command {
  return (state, environment) => {
    const tooMany = pastEntryLimit(state, list.length);
    if (tooMany) return tooMany;
    const today = environment.today();
    const createdAt = environment.now().toISOString();
    const entries: Unplaced[] = [];
    for (const details of list) {
      const checked = checkedEntry(
        details,
        { id: environment.newId(), createdAt, batchId },
        { state, today },
      );
      if (!checked.ok) return checked;
      entries.push(checked.entry);
    }
    const added = matchWaiting(state, entries).map((waiting, index) => waiting ?? entries[index]);
    return withLedger(state, placedLast(state.transactions, added), added);
  };
}

export const addEntry = (details: EntryDetails): Command => addEntries([details]);

export function editEntry(id: string, details: EntryDetails): Command {
  return onEntry(id, (index) => (state, environment) => {
    const existing = state.transactions[index];
    const checked = checkedEntry(details, existing, { state, today: environment.today(), existing });
    if (!checked.ok) return checked;
    const isSame = changedFields(existing, { ...checked.entry, seq: existing.seq }).length === 0;
    return isSame ? { ok: true, state, recordId: id } : replaceEntry(state, index, checked.entry);
  });
}

export function moveEntry(id: string, direction: Direction): Command {
  return onEntry(id, (index) => (state) => {
    const ledger = state.transactions;
    if (!canMove(ledger, index, direction)) return refuse({ rule: 'no-neighbour' });
    return withLedger(state, moved(ledger, index, direction), [ledger[index]]);
  });
}

export function deleteEntry(id: string): Command {
  return onEntry(
    id,
    (index) => (state) =>
      withLedger(state, splicedLedger(state.transactions, index, 1), [state.transactions[index]]),
  );
}

/** Returns each waiting entry that replays. The others go on waiting. */
export const returnWaiting: Command = (state) => {
  if (state.waiting.length === 0) return { ok: true, state, recordId: '' };
  const ledger = withWaiting(state.transactions, state.waiting, state.authorized);
  return withLedger(state, ledger, without(ledger, state.transactions));
};

export function discardWaiting(id: string): Command {
  return (state) => {
    const entry = entryById(state.waiting, id);
    if (!entry) return refuse({ rule: 'not-found' });
    return { ok: true, state: { ...state, waiting: without(state.waiting, [entry]) }, recordId: id };
  };
}
