import {
  changeFor,
  finished,
  holderHistory,
  mergedHolder,
  readHolder,
  type AccountMerge,
  type Alteration,
  type Ledger,
  type Shareholder,
  type ShareTransaction,
} from '@/services/rules';

import { refuse, refuseField, type Command, type Refused } from '../base/command';
import type { Environment, RegisterState } from '../base/state';
import { accountsOf } from '../dividends/accounts';
import { stakeFinder } from '../dividends/due';
import { reviewing } from '../dividends/review';
import { obstacleToArchiving, withHolders } from '../holders/commands';
import { holderById, idsOf } from '../holders/directory';
import { hasTransactions } from '../holders/holdings';
import { withLedger } from '../ledger/checks';
import { withHolderIds } from '../ledger/queries';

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

/** The entries with the survivor in the duplicate's place, and without the transfers between the two. */
function passedOn(before: Ledger, duplicateId: string, survivorId: string): Ledger {
  const after: ShareTransaction[] = [];
  before.forEach((entry) => {
    if (changeFor(duplicateId, entry) === 0) after.push(entry);
    else if (changeFor(survivorId, entry) === 0)
      after.push(withHolderIds(entry, (id) => (id === duplicateId ? survivorId : id)));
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
  const combined = mergedHolder(survivor, duplicate);
  const details = readHolder(combined);
  if (!details.ok) {
    return refuseField(details.field, {
      message: `${details.message}. Remove some from either record, then merge.`,
    });
  }
  const merged = {
    ...combined,
    ...details.value,
    archived: survivor.archived && !obstacleToArchiving(state, duplicate),
  };
  const { entries } = holderHistory(state.transactions, duplicateId);
  const moved = entries.filter((entry) => changeFor(survivorId, entry) === 0);
  const dropped = entries.filter((entry) => changeFor(survivorId, entry) !== 0);
  return { ok: true, duplicate, survivor, merged, moved, dropped };
}

/**
 * Where a correction or a waiver sets two accounts apart from their lines, the merge stores how each stood, so
 * that it moves no minor unit and changes nothing that a waiver covers.
 */
function joinAccounts(
  state: RegisterState,
  plan: MergePlan,
  environment: Environment,
): RegisterState['settlements'] {
  const pair = [plan.duplicate, plan.survivor];
  const ids = pair.map(({ id }) => id);
  const merges = finished(reviewing(state)).flatMap((review): AccountMerge | [] => {
    if (!review.irregular.some(({ shareholderId }) => ids.includes(shareholderId))) return [];
    const accounts = accountsOf(review, ids);
    const stakesOf = stakeFinder(review.records, review.holders);
    return {
      id: environment.newId(),
      distributionId: review.distribution.id,
      kind: 'merged',
      shareholderId: plan.survivor.id,
      stakes: [...accounts].flatMap(([id, { lines, shares }]) => stakesOf(id, lines, shares)),
      sides: pair.map((each) => ({ shareholderIds: idsOf(each), due: accounts.get(each.id)?.due ?? 0 })),
      createdAt: environment.now().toISOString(),
    };
  });
  return merges.length > 0 ? state.settlements.concat(merges) : state.settlements;
}

/** Makes one holder of two. Saved distributions are untouched. */
export function mergeHolders(duplicateId: string, survivorId: string): Command {
  return (state, environment) => {
    const plan = planMerge(state, duplicateId, survivorId);
    if (!plan.ok) return plan;
    const shareholders = state.shareholders.filter((holder) => holder !== plan.duplicate);
    const settlements = joinAccounts(state, plan, environment);
    const waiting =
      state.waiting.length > 0 ? passedOn(state.waiting, duplicateId, survivorId) : state.waiting;
    const change = withHolders({ ...state, shareholders, settlements, waiting }, [plan.merged], environment);
    const ledger = hasTransactions(state, duplicateId)
      ? passedOn(state.transactions, duplicateId, survivorId)
      : state.transactions;
    // No other balance changes, and the survivor stays archived only if they get no shares.
    const outcome = withLedger(change.state, ledger, []);
    if (!outcome.ok) return outcome;

    const { duplicate, survivor, moved, dropped } = plan;
    const item: Alteration = {
      kind: 'holders-merged',
      duplicate,
      before: survivor,
      after: holderById(outcome.state.shareholders, survivorId)!,
      movedEntryIds: moved.map(({ id }) => id),
      droppedEntries: dropped,
    };
    const covers = [duplicate, survivor, ...moved, ...dropped];
    return { ...outcome, recordId: survivorId, logged: { items: [item], covers } };
  };
}
