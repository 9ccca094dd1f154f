import { entriesOn, type Correction, type Shareholder } from '@/services/rules';

import type { RegisterState } from '../../base/state';
import { withFormerNumber } from '../../holders/commands';
import { currentIdOf, holderById, identitiesIn } from '../../holders/directory';

const isIncomplete = (item: Correction): boolean =>
  item.kind === 'entry-restored' ? !item.undoes : item.kind === 'entry-moved' && item.passedId === undefined;

/**
 * Before format 3, a restored entry did not name the deletion that it undid, which can only be its latest. Nor did
 * a move name the entry that it passed, which took its seq.
 */
export function upgradeLog(state: RegisterState): RegisterState {
  if (!state.corrections.some(isIncomplete)) return state;
  const deletions = new Map<string, string>();
  const corrections = state.corrections.map((item): Correction => {
    if (item.kind === 'entry-deleted') deletions.set(item.before.id, item.id);
    if (item.kind === 'entry-restored' && !item.undoes)
      return { ...item, undoes: deletions.get(item.after.id) };
    if (item.kind !== 'entry-moved' || item.passedId !== undefined) return item;
    const passed = entriesOn(state.transactions, item.before.date).find(({ seq }) => seq === item.before.seq);
    return { ...item, passedId: passed?.id ?? '' };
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
