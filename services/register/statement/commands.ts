import type { Period } from '@/services/rules';

import type { Command } from '../base/command';

/** Keeps the statement's period for next time. That is no correction, so nothing is logged. */
export function rememberPeriod(statementPeriod?: Period): Command {
  return (state) => {
    const capital = { ...state.capital!, statementPeriod };
    return {
      ok: true,
      state: { ...state, capital },
      recordId: capital.id,
      logged: { items: [], covers: [capital] },
    };
  };
}
