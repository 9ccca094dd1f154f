import type { Correction, Shareholder } from '@/services/rules';

import type { Change } from '../command';
import type { Phone } from '../phone';
import { idsOf } from '../queries/directory';
import type { RegisterState } from '../state';
import { alterationsOf, identityOf } from './alterations';

/** The one way in which an item ever changes: a deleted holder leaves their name and number, and no more. */
function withoutDetailsOf(
  deleted: readonly Shareholder[],
  log: readonly Correction[],
): readonly Correction[] {
  if (deleted.length === 0) return log;
  const ids = new Set(deleted.flatMap(idsOf));
  return log.map((item) => {
    if ((item.kind !== 'holder-edited' && item.kind !== 'holders-merged') || !ids.has(item.after.id))
      return item;
    const bare = { ...item, before: identityOf(item.before), after: identityOf(item.after) };
    return item.kind === 'holders-merged' ? { ...bare, duplicate: identityOf(item.duplicate) } : bare;
  });
}

/** The state after a change, with an item in its log for all that the change did to existing records. */
export function withLog(old: RegisterState, change: Change, phone: Phone, reason?: string): RegisterState {
  const { alterations, deletedHolders } = alterationsOf(old, change, phone);
  // Whatever a command did to the log itself counts for nothing.
  if (alterations.length === 0) return { ...change.state, corrections: old.corrections };
  const at = phone.now().toISOString();
  const items = alterations.map((alteration) => ({ id: phone.newId(), at, reason, ...alteration }));
  return { ...change.state, corrections: withoutDetailsOf(deletedHolders, old.corrections).concat(items) };
}

/** Whether the change that led from one log to the other only added items to it. */
export const hasOnlyGrown = (before: readonly Correction[], after: readonly Correction[]): boolean =>
  after.slice(before.length).every(({ kind }) => kind !== 'holder-deleted' && kind !== 'batch-removed');
