import type { BatchTerms } from '@/services/rules';

import type { Command } from '../base/command';

/** A command whose records are marked as one batch, which is stored with what it is. */
export function asBatch(terms: BatchTerms, commandFor: (batchId: string) => Command): Command {
  return (state, environment) => {
    const batch = { id: environment.newId(), ...terms, createdAt: environment.now().toISOString() };
    return commandFor(batch.id)({ ...state, batches: [...state.batches, batch] }, environment);
  };
}
