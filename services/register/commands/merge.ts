import {
  byLedgerOrder,
  changeFor,
  holderHistory,
  insertInOrder,
  readFormerNames,
  readNotes,
  type HolderHistory,
  type Ledger,
  type Shareholder,
  type ShareTransaction,
} from '@/services/rules';

import { refuse, refuseField, type Command, type Refused } from '../command';
import { holderById, idsOf } from '../queries/directory';
import { historyOf } from '../queries/entries';
import { hasTransactions } from '../queries/removal';
import type { RegisterState } from '../state';
import { withLedger } from './ledgerChecks';
import { withHolder } from './shareholders';

export type MergePlan = Readonly<{
  ok: true;
  duplicate: Shareholder;
  survivor: Shareholder;
  /** The survivor, and their part of the ledger, as they will be. */
  merged: Shareholder;
  history: HolderHistory;
  /** The duplicate's entries that pass to the survivor, and the transfers between the two, which go. */
  moved: Ledger;
  dropped: Ledger;
  /** The duplicate's details that the merged record lacks. Only the log keeps them. */
  droppedDetails: Pick<Shareholder, 'email' | 'address' | 'notes'>;
}>;

/** Both notes, unless the first says it all or together they are too long. */
function joinedNotes(kept = '', added = ''): string | undefined {
  const joined = readNotes(kept.includes(added) ? kept : `${kept}\n\n${added}`);
  return joined.ok ? joined.value : kept || added;
}

/** The entries with the survivor in the duplicate's place, and without the transfers between the two. */
function passedOn(before: Ledger, duplicateId: string, survivorId: string): Ledger {
  const after: ShareTransaction[] = [];
  before.forEach((entry) => {
    const change = changeFor(duplicateId, entry);
    if (change === 0) after.push(entry);
    else if (changeFor(survivorId, entry) === 0)
      after.push({ ...entry, [change > 0 ? 'toShareholderId' : 'fromShareholderId']: survivorId });
  });
  return after;
}

export function planMerge(
  state: RegisterState,
  duplicateId: string,
  survivorId: string,
): MergePlan | Refused {
  const duplicate = holderById(state.shareholders, duplicateId);
  const survivor = holderById(state.shareholders, survivorId);
  if (!duplicate || !survivor) return refuse({ rule: 'not-found' });
  if (duplicate === survivor) return refuse({ rule: 'same-holder' });
  const names = [...(survivor.formerNames ?? []), ...(duplicate.formerNames ?? []), duplicate.name];
  const formerNames = readFormerNames(names, survivor.name);
  if (!formerNames.ok) {
    const message = `${formerNames.message}. Remove some from either record, then merge.`;
    return refuseField('formerNames', { message });
  }

  const merged = {
    ...survivor,
    email: survivor.email ?? duplicate.email,
    address: survivor.address ?? duplicate.address,
    notes: joinedNotes(survivor.notes, duplicate.notes),
    formerNames: formerNames.value,
    archived: survivor.archived && duplicate.archived,
    mergedIds: [...(survivor.mergedIds ?? []), ...idsOf(duplicate)],
  };
  const { email, address, notes } = duplicate;
  const droppedDetails = {
    email: email === merged.email ? undefined : email,
    address: address === merged.address ? undefined : address,
    notes: notes && merged.notes?.includes(notes) ? undefined : notes,
  };

  const { entries } = historyOf(state.transactions, duplicateId);
  const moved = entries.filter((entry) => changeFor(survivorId, entry) === 0);
  const dropped = entries.filter((entry) => changeFor(survivorId, entry) !== 0);
  const ofBoth = insertInOrder(historyOf(state.transactions, survivorId).entries, moved, byLedgerOrder);
  const history = holderHistory(passedOn(ofBoth, duplicateId, survivorId), survivorId);
  return { ok: true, duplicate, survivor, merged, history, moved, dropped, droppedDetails };
}

/** Makes one holder of two. Saved distributions are untouched. */
export function mergeHolders(duplicateId: string, survivorId: string): Command {
  return (state, phone) => {
    const plan = planMerge(state, duplicateId, survivorId);
    if (!plan.ok) return plan;
    const shareholders = state.shareholders.filter((holder) => holder !== plan.duplicate);
    const change = withHolder({ ...state, shareholders }, plan.survivor, plan.merged, phone);
    const ledger = hasTransactions(state, duplicateId)
      ? passedOn(state.transactions, duplicateId, survivorId)
      : state.transactions;
    // No other balance changes, and the survivor stays archived only if neither of the two held shares.
    const outcome = withLedger(change.state, ledger, []);
    return outcome.ok ? { ...outcome, recordId: survivorId } : outcome;
  };
}
