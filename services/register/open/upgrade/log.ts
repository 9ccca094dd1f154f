import type { Correction, Shareholder } from '@/services/rules';

import type { RegisterState } from '../../base/state';
import { withFormerNumber } from '../../holders/commands';
import { currentIdOf, holderById, identitiesIn } from '../../holders/directory';

/** Before format 3, a restored entry did not name the deletion that it undid. That can only be its latest. */
export function upgradeLog(state: RegisterState): RegisterState {
  const isUnmarked = (item: Correction): boolean => item.kind === 'entry-restored' && !item.undoes;
  if (!state.corrections.some(isUnmarked)) return state;
  const deletions = new Map<string, string>();
  const corrections = state.corrections.map((item) => {
    if (item.kind === 'entry-deleted') deletions.set(item.before.id, item.id);
    return item.kind === 'entry-restored' && !item.undoes
      ? { ...item, undoes: deletions.get(item.after.id) }
      : item;
  });
  return { ...state, corrections };
}

/** Before format 3, only the log kept a holder's former numbers. A holder whose list is stored, even empty, keeps it. */
export function upgradeFormerNumbers(state: RegisterState): RegisterState {
  const { shareholders } = state;
  const changed = new Map<string, Shareholder>();
  for (const { id, registrationNumber } of identitiesIn(state.corrections)) {
    const stored = holderById(shareholders, currentIdOf(shareholders, id));
    if (!stored || stored.formerNumbers) continue;
    const holder = withFormerNumber(changed.get(stored.id) ?? stored, registrationNumber);
    if (holder !== stored) changed.set(holder.id, holder);
  }
  if (changed.size === 0) return state;
  return { ...state, shareholders: shareholders.map((holder) => changed.get(holder.id) ?? holder) };
}
