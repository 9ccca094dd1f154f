import { COLLECTIONS, type Changes, type Repository } from '@/services/storage/repository';

import type { Environment } from '../base/environment';
import { recordsOf, type RegisterState } from '../base/state';
import type { Notation } from '../base/wording';
import { settingAside } from '../ledger/waiting';
import { withLog } from '../open/log';
import { failureOf, type OpenFailure } from '../open/open';
import { createRegister, type Register } from '../open/register';
import { remnantOf, type Remnant } from './remnant';
import { describeLedgerLosses, describeLosses } from './wording';

export type Salvaged = Remnant & {
  ok: true;
  /** What is missing, in words. */
  missing: readonly string[];
  /**
   * Sets the damage aside and stores the sound register, which can then be opened. It needs a capital profile.
   * It first reads the store again, and writes nothing if that now reads differently.
   */
  goOn(): Promise<void>;
  /** Where the capital profile is lost: a register that goes on as soon as it is given one. */
  awaitingCapital(): Register;
};

/** The sound register, with the loss and each entry that is set aside in its log. */
function logged(remnant: Remnant, notation: Notation, environment: Environment): RegisterState {
  const { found, sound, failingEntries } = remnant;
  const losses = describeLosses(remnant, notation);
  const gap = remnant.gap && { ...remnant.gap, losses: describeLedgerLosses(remnant, notation) };
  const state = withLog(
    found,
    {
      ok: true,
      state: { ...sound, gaps: sound.gaps.concat(gap ?? []) },
      recordId: '',
      logged: gap && settingAside(failingEntries, gap),
    },
    environment,
    SET_ASIDE_REASON,
  );
  if (losses.length === 0) return state;
  const item = {
    id: environment.newId(),
    at: environment.now().toISOString(),
    kind: 'records-lost' as const,
    losses,
  };
  return { ...state, corrections: [...state.corrections, item] };
}

/** Opens what can be read of a register that does not open. Nothing is written until the user goes on. */
export async function salvageRegister(
  repository: Repository,
  environment: Environment,
  notation: Notation,
): Promise<Salvaged | OpenFailure> {
  try {
    const salvage = await repository.salvage();
    const remnant = remnantOf(salvage, environment);
    const missing = describeLosses(remnant, notation);

    const store = (state: RegisterState, changes?: Changes): Promise<void> => {
      const records = Object.fromEntries(COLLECTIONS.map((name) => [name, recordsOf(state, name)]));
      return salvage.replaceWith({ ...(records as Required<Changes>), ...changes });
    };

    return {
      ok: true,
      ...remnant,
      missing,
      goOn: () => store(logged(remnant, notation, environment)),
      awaitingCapital() {
        const state = logged(remnant, notation, environment);
        const saver = { ...repository, saveTogether: (changes: Changes) => store(state, changes) };
        return createRegister(state, saver, environment);
      },
    };
  } catch (error) {
    return failureOf(error);
  }
}

const SET_ASIDE_REASON = 'Set aside after records were lost';
