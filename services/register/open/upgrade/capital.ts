import { historyOf, periodsOf, type CapitalProfile } from '@/services/rules';

import { changedFields } from '../../base/difference';
import type { RegisterState } from '../../base/state';

/** Format 3 could have neighbouring capitals with equal figures, and kept the statement's period in the profile. */
export function upgradeCapital(state: RegisterState): RegisterState {
  if (!state.capital) return state;
  const { id, companyName, updatedAt } = state.capital;
  const capital = { id, companyName, ...historyOf(periodsOf(state.capital)), updatedAt };
  return changedFields<CapitalProfile>(state.capital, capital).length > 0 ? { ...state, capital } : state;
}
