import { observable, type Observable } from '@/services/observable';
import { createQueue } from '@/services/queue';
import { readNotes } from '@/services/rules';
import { COLLECTIONS, StorageError, type Collection, type Repository } from '@/services/storage/repository';

import { refuse, refuseField, type Change, type Command, type Refused } from './command';
import { withLog } from './corrections/log';
import { withLoggedNumbers } from './holders/numbers';
import type { Phone } from './phone';
import type { Refusal } from './refusal';
import { isWhole, recordsOf, type FirstFigures, type History, type RegisterState } from './state';

export type Outcome = Change | Refused;

/** The one door for the screens. */
export type Register = Observable<FirstFigures> &
  Pick<Repository, 'hasSetAside' | 'eraseSetAside'> & {
    /** Set on a damaged register, which can only be read: the collections that have lost records. */
    lost?: readonly Collection[];

    /**
     * Commands run one at a time. All that one changes is saved together with its items in the log, which
     * keep the `reason`. The state changes only once that save has resolved.
     */
    run(command: Command, reason?: string): Promise<Outcome>;
    /** Whether `run` would refuse a command now. Nothing is saved. */
    refusalOf(command: Command): Promise<Refusal | undefined>;
    /** In bytes, as `LIMITS.totalBytes` counts them. */
    spaceUsed(): Promise<number>;
    /** The phone's order of names. */
    compareNames: Phone['compareNames'];
  };

type Saver = Pick<Repository, 'saveTogether' | 'spaceUsed' | 'hasSetAside' | 'eraseSetAside'>;

async function saveDifference(repository: Saver, before: RegisterState, after: RegisterState): Promise<void> {
  const changed = COLLECTIONS.filter((name) => after[name] !== before[name]);
  if (changed.length === 0) return;
  const isDeletion = changed.every(
    (name) => name === 'corrections' || recordsOf(after, name).length < recordsOf(before, name).length,
  );
  const collections = Object.fromEntries(changed.map((name) => [name, recordsOf(after, name)]));

  await repository.saveTogether(collections, { isDeletion });
}

/** Commands wait for the `history`. If it turns out to be lost, the register can only be read. */
export function createRegister(
  opened: FirstFigures,
  repository: Saver,
  phone: Phone,
  history: Promise<History | undefined>,
): Register {
  const inTurn = createQueue();
  const [state, show] = observable(opened);

  void history.then(
    (read) =>
      read &&
      show({ ...opened, ...read, shareholders: withLoggedNumbers(opened.shareholders, read.corrections) }),
  );

  async function writable(): Promise<RegisterState | undefined> {
    const now = (await history) && state.current();
    return now && isWhole(now) ? now : undefined;
  }

  return {
    hasSetAside: () => repository.hasSetAside(),
    eraseSetAside: () => repository.eraseSetAside(),
    ...state,
    compareNames: phone.compareNames,
    spaceUsed: () => history.then(() => repository.spaceUsed()),

    async refusalOf(command) {
      const before = await writable();
      const outcome = before ? command(before, phone) : refuse({ rule: 'read-only' });
      return outcome.ok ? undefined : outcome.refusal;
    },
    run: (command, reasonText = '') =>
      inTurn(async () => {
        const before = await writable();
        if (!before) return refuse({ rule: 'read-only' });
        const reason = readNotes(reasonText);
        if (!reason.ok) return refuseField('reason', reason);
        const change = command(before, phone);
        if (!change.ok) return change;
        const next = withLog(before, change, phone, reason.value);
        try {
          await saveDifference(repository, before, next);
        } catch (error) {
          const isTooLarge = error instanceof StorageError && error.problem === 'too-large';
          return refuse({ rule: isTooLarge ? 'too-large' : 'not-saved' });
        }
        show(next);
        return { ...change, state: next };
      }),
  };
}
