import { COLLECTIONS, type Changes, type Repository } from '@/services/storage/repository';

import { recordsOf, type Environment, type RegisterState } from '../base/state';
import type { Notation } from '../base/wording';
import { failureOf, type OpenFailure } from '../open/open';
import { recoveredDataOf, type RecoveredData } from './recoveredData';
import { describeLosses } from './wording';

export type Recovery = RecoveredData & {
  ok: true;
  /** What is missing, a sentence each. */
  missing: readonly string[];
  /**
   * Sets the damaged values aside, and stores what survived with a notice of the loss. It reads the store again
   * first, and writes nothing if that now reads differently.
   */
  acceptDataLoss(): Promise<void>;
};

/** Reads what it can of a register that does not open. Nothing is written until the user accepts the loss. */
export async function recoverRegister(
  repository: Repository,
  environment: Environment,
  notation: Notation,
): Promise<Recovery | OpenFailure> {
  try {
    const salvage = await repository.salvage();
    const data = recoveredDataOf(salvage, environment);
    const missing = describeLosses(data, notation);

    function acceptDataLoss(): Promise<void> {
      const { newId, now } = environment;
      const { gaps, corrections } = data.state;
      const collections = data.losses.map(({ collection }) => collection);
      const noted: RegisterState = {
        ...data.state,
        gaps: [...gaps, { id: newId(), losses: missing, collections }],
        corrections: [
          ...corrections,
          { id: newId(), at: now().toISOString(), kind: 'records-lost', losses: missing },
        ],
      };
      const state = missing.length > 0 ? noted : data.state;
      const records = Object.fromEntries(COLLECTIONS.map((name) => [name, recordsOf(state, name)]));
      return salvage.replaceWith(records as Required<Changes>);
    }
    return { ok: true, ...data, missing, acceptDataLoss };
  } catch (error) {
    return failureOf(error);
  }
}
