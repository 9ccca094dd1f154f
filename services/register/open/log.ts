import type { Correction, Shareholder } from '@/services/rules';

import type { Change } from '../base/command';
import { differenceBetween } from '../base/difference';
import type { Environment, RegisterState } from '../base/state';
import { currentIdOf, identityOf, idsOf } from '../holders/directory';
import { alterationsOf } from './alterations';

/** The one way in which an item ever changes: a deleted holder leaves their name and number, and no more. */
function withoutDetailsOf(
  deleted: readonly Shareholder[],
  log: readonly Correction[],
): readonly Correction[] {
  if (deleted.length === 0) return log;
  const ids = new Set<string | undefined>(deleted.flatMap(idsOf));
  return log.map((item) => {
    if (item.kind === 'settlement-removed' && ids.has(item.before.shareholderId)) {
      return { ...item, reason: undefined, before: { ...item.before, note: undefined } };
    }
    if ((item.kind !== 'holder-edited' && item.kind !== 'holders-merged') || !ids.has(item.after.id))
      return item;
    const bare = {
      ...item,
      reason: undefined,
      before: identityOf(item.before),
      after: identityOf(item.after),
    };
    return item.kind === 'holders-merged' ? { ...bare, duplicate: identityOf(item.duplicate) } : bare;
  });
}

/** The state after a change, with an item in its log for all that the change did to existing records. */
export function withLog(
  old: RegisterState,
  change: Change,
  environment: Environment,
  reason?: string,
): RegisterState {
  const alterations = alterationsOf(old, change);
  // The log is rebuilt from the old one, so that no command can alter it.
  if (alterations.length === 0) return { ...change.state, corrections: old.corrections };
  const { shareholders } = change.state;
  const { removed } = differenceBetween(old.shareholders, shareholders);
  const deletedHolders = removed.filter(({ id }) => currentIdOf(shareholders, id) === id);
  const at = environment.now().toISOString();
  const items = alterations.map((alteration) => ({
    id: environment.newId(),
    at,
    reason,
    undoes: change.undoes,
    pasteId: change.pasteId,
    ...alteration,
  }));
  return { ...change.state, corrections: withoutDetailsOf(deletedHolders, old.corrections).concat(items) };
}
