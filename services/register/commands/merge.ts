import {
  changeFor,
  readFormerNames,
  type Ledger,
  type Shareholder,
  type ShareTransaction,
} from '@/services/rules';

import { refuse, refuseField, type Command, type Refused } from '../command';
import { holderById, idsOf } from '../queries/directory';
import { historyOf } from '../queries/entries';
import type { RegisterState } from '../state';
import { withLedger } from './ledgerChecks';
import { withHolder } from './shareholders';

export type MergePlan = Readonly<{
  ok: true;
  duplicate: Shareholder;
  survivor: Shareholder;
  /** The survivor as they will be. */
  merged: Shareholder;
  /** The duplicate's entries that pass to the survivor, and the transfers between the two, which go. */
  moved: Ledger;
  dropped: Ledger;
}>;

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
  if (!formerNames.ok) return refuseField('formerNames', formerNames);

  const merged = {
    ...survivor,
    email: survivor.email ?? duplicate.email,
    address: survivor.address ?? duplicate.address,
    notes: survivor.notes ?? duplicate.notes,
    formerNames: formerNames.value,
    archived: survivor.archived && duplicate.archived,
    mergedIds: [...(survivor.mergedIds ?? []), ...idsOf(duplicate)],
  };
  const { entries } = historyOf(state.transactions, duplicateId);
  const isBetweenThem = (entry: ShareTransaction): boolean => changeFor(survivorId, entry) !== 0;
  const moved = entries.filter((entry) => !isBetweenThem(entry));
  return { ok: true, duplicate, survivor, merged, moved, dropped: entries.filter(isBetweenThem) };
}

/** Makes one holder of two. Saved distributions are untouched. */
export function mergeHolders(duplicateId: string, survivorId: string): Command {
  return (state, phone) => {
    const plan = planMerge(state, duplicateId, survivorId);
    if (!plan.ok) return plan;
    const { duplicate, survivor, merged, moved, dropped } = plan;

    const isDropped = new Set(dropped);
    const passedOn = (entry: ShareTransaction): ShareTransaction => {
      if (entry.fromShareholderId === duplicateId) return { ...entry, fromShareholderId: survivorId };
      return entry.toShareholderId === duplicateId ? { ...entry, toShareholderId: survivorId } : entry;
    };
    const shareholders = state.shareholders.filter((holder) => holder !== duplicate);
    const change = withHolder({ ...state, shareholders }, survivor, merged, phone);
    if (moved.length + dropped.length === 0) return change;

    const ledger = state.transactions.filter((entry) => !isDropped.has(entry)).map(passedOn);
    const outcome = withLedger(change.state, ledger, moved.map(passedOn));
    return outcome.ok ? { ...outcome, recordId: survivorId } : outcome;
  };
}
