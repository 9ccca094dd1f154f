// Undoing one item of the log, and nothing that came after it.
import {
  countBefore,
  flawOf,
  partiesOf,
  placedNearestValid,
  type Alteration,
  type Correction,
  type Direction,
  type ShareTransaction,
} from '@/services/rules';

import { refuse, type Change, type Command, type PutBackObstacle, type Refused } from '../base/command';
import { changedFields } from '../base/difference';
import type { RegisterState } from '../base/state';
import { holderById } from '../holders/directory';
import { pastEntryLimit, replaceEntry, withLedger } from '../ledger/checks';
import { moveEntry } from '../ledger/commands';
import { entryById, indexOfEntry, undoneIn, withPresentParties } from '../ledger/queries';

export type PutBackPlan = Readonly<{
  ok: true;
  /** The entry as it is now, unless it was deleted, and as it would be. */
  current?: ShareTransaction;
  restored: ShareTransaction;
  move?: Direction;
}>;

const blocked = (obstacle: PutBackObstacle): Refused => refuse({ rule: 'cannot-put-back', obstacle });

export function obstacleToRestoring(
  { shareholders }: RegisterState,
  entry: ShareTransaction,
): PutBackObstacle | undefined {
  const flaw = flawOf(entry.type, entry.quantity, entry.fromShareholderId, entry.toShareholderId);
  if (flaw) return flaw === 'same-party' ? 'parties-merged' : 'type-changed';
  return partiesOf(entry).every((id) => holderById(shareholders, id)) ? undefined : 'party-deleted';
}

/** Gives nothing for an item of a kind that is never put back. */
export function planPutBack(state: RegisterState, item: Correction): PutBackPlan | Refused | undefined {
  if (item.kind !== 'entry-deleted' && item.kind !== 'entry-edited' && item.kind !== 'entry-moved')
    return undefined;
  if (undoneIn(state.corrections).has(item.id)) return blocked('done-already');
  const index = indexOfEntry(state.transactions, item.before.id);
  const current: ShareTransaction | undefined = state.transactions[index];
  const before = withPresentParties(state, item.before);
  function planned(restored: ShareTransaction): PutBackPlan | Refused {
    const obstacle = obstacleToRestoring(state, restored);
    return obstacle ? blocked(obstacle) : { ok: true, current, restored };
  }

  if (item.kind === 'entry-deleted') return current ? blocked('done-already') : planned(before);
  if (!current) return blocked('entry-gone');

  if (item.kind === 'entry-moved') {
    const step = item.places[0] - item.places[1];
    const other = state.transactions[index + step];
    const isPassed = other !== undefined && other.id === item.passedId;
    return isPassed && Math.abs(step) === 1 && other.date === before.date && current.date === before.date
      ? { ok: true, current, restored: current, move: step > 0 ? 'later' : 'earlier' }
      : blocked('order-changed');
  }

  const after = withPresentParties(state, item.after);
  const edited = changedFields(before, after).filter((name) => name !== 'seq');
  // A price means nothing without its currency.
  const fields = edited.some((name) => name.startsWith('price'))
    ? [...edited, 'pricePerShare' as const, 'priceCurrency' as const]
    : edited;
  const restored: ShareTransaction = {
    ...current,
    ...Object.fromEntries(fields.map((name) => [name, before[name]])),
  };
  if (edited.length === 0 || fields.some((name) => current[name] !== after[name]))
    return blocked('changed-since');
  return planned(restored.date === current.date ? restored : { ...restored, seq: before.seq });
}

export function putBack(item: Correction): Command {
  return (state, environment) => {
    const plan = planPutBack(state, item) ?? refuse({ rule: 'not-found' });
    if (!plan.ok) return plan;
    const outcome = plan.move
      ? moveEntry(plan.restored.id, plan.move)(state, environment)
      : restore(state, plan);
    return outcome.ok ? { ...outcome, undoes: item.id } : outcome;
  };
}

function restore(state: RegisterState, { current, restored }: PutBackPlan): Change | Refused {
  if (current) return replaceEntry(state, countBefore(state.transactions, current), restored);
  const { ledger, result } = placedNearestValid(state.transactions, restored, state.authorized);
  const outcome = pastEntryLimit(state, 1) || withLedger(state, ledger, [restored], result);
  const item: Alteration = { kind: 'entry-restored', after: entryById(ledger, restored.id)! };
  return outcome.ok ? { ...outcome, logged: { items: [item], covers: [] } } : outcome;
}
