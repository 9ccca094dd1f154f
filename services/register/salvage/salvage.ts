import { COLLECTIONS, type Changes, type Repository } from '@/services/storage/repository';

import { withLog } from '../corrections/log';
import { failureOf, type OpenFailure } from '../open';
import type { Phone } from '../phone';
import { createRegister, type Register } from '../register';
import { recordsOf, type RegisterState } from '../state';
import type { Notation } from '../wording';
import { remnantOf, type Remnant } from './remnant';
import { SET_ASIDE_REASON, settingAside } from './setAside';
import { describeLedgerLosses, describeLosses } from './wording';

export type Salvaged = Remnant & {
  ok: true;
  /** What is missing, in words. */
  missing: readonly string[];
  /** The register as it was found. It refuses every change, and is for showing only if `isCapTableRight`. */
  readOnly: Register;
  /**
   * Sets the damage aside and stores the sound register, which can then be opened. It needs a capital profile.
   * It first reads the store again, and writes nothing if that now reads differently.
   */
  goOn(): Promise<void>;
  /** Where the capital profile is lost: a register that goes on as soon as it is given one. */
  awaitingCapital(): Register;
};

/** The sound register, with the loss and each entry that is set aside in its log. */
function logged(remnant: Remnant, notation: Notation, phone: Phone): RegisterState {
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
    phone,
    SET_ASIDE_REASON,
  );
  if (losses.length === 0) return state;
  const item = { id: phone.newId(), at: phone.now().toISOString(), kind: 'records-lost' as const, losses };
  return { ...state, corrections: [...state.corrections, item] };
}

/** Opens what can be read of a register that does not open. Nothing is written until the user goes on. */
export async function salvageRegister(
  repository: Repository,
  phone: Phone,
  notation: Notation,
): Promise<Salvaged | OpenFailure> {
  try {
    const salvage = await repository.salvage();
    const remnant = remnantOf(salvage, phone);
    const missing = describeLosses(remnant, notation);

    const store = (state: RegisterState, changes?: Changes): Promise<void> => {
      const records = Object.fromEntries(COLLECTIONS.map((name) => [name, recordsOf(state, name)]));
      return salvage.replaceWith({ ...(records as Required<Changes>), ...changes });
    };

    return {
      ok: true,
      ...remnant,
      missing,
      readOnly: {
        ...createRegister(remnant.sound, repository, phone, Promise.resolve(undefined)),
        lost: remnant.losses.map(({ collection }) => collection),
      },
      goOn: () => store(logged(remnant, notation, phone)),
      awaitingCapital() {
        const state = logged(remnant, notation, phone);
        const saver = { ...repository, saveTogether: (changes: Changes) => store(state, changes) };
        return createRegister(state, saver, phone, Promise.resolve(state));
      },
    };
  } catch (error) {
    return failureOf(error);
  }
}
