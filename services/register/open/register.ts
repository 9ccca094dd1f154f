import { observable, type Observable } from '@/services/observable';
import { createQueue } from '@/services/queue';
import { readNotes } from '@/services/rules';
import { COLLECTIONS, StorageError, type Repository } from '@/services/storage/repository';

import { refuse, refuseField, type Change, type Command, type Refusal, type Refused } from '../base/command';
import { recordsOf, type Environment, type RegisterState } from '../base/state';
import { withLog } from './log';

export type Outcome = Change | Refused;

/** The one door for the screens. */
export type Register = Observable<RegisterState> &
  Pick<Repository, 'hasSetAside' | 'eraseSetAside' | 'spaceUsed'> & {
    /**
     * Commands run one at a time. All that one changes is saved together with its items in the log, which
     * keep the `reason`. The state changes only once that save has resolved.
     */
    run(command: Command, reason?: string): Promise<Outcome>;
    /** Whether `run` would refuse a command now. Nothing is saved. */
    refusalOf(command: Command): Refusal | undefined;
    /** The phone's order of names. */
    compareNames: Environment['compareNames'];
  };

/** Whether a change adds nothing but log items. An upgrade that it carries does not count. */
const onlyDeletes = (before: RegisterState, after: RegisterState): boolean =>
  COLLECTIONS.every(
    (name) =>
      name === 'corrections' ||
      after[name] === before[name] ||
      recordsOf(after, name).length < recordsOf(before, name).length,
  );

/** `stored` is what the repository holds. It differs from `opened` until an upgrade has been saved. */
export function createRegister(
  opened: RegisterState,
  repository: Repository,
  environment: Environment,
  stored: RegisterState,
): Register {
  const inTurn = createQueue();
  const [state, show] = observable(opened);

  return {
    ...state,
    hasSetAside: repository.hasSetAside,
    eraseSetAside: repository.eraseSetAside,
    spaceUsed: repository.spaceUsed,
    compareNames: environment.compareNames,

    refusalOf(command) {
      const outcome = command(state.current(), environment);
      return outcome.ok ? undefined : outcome.refusal;
    },
    run: (command, reasonText = '') =>
      inTurn(async () => {
        const before = state.current();
        const reason = readNotes(reasonText);
        if (!reason.ok) return refuseField('reason', reason);
        const change = command(before, environment);
        if (!change.ok) return change;
        const next = withLog(before, change, environment, reason.value);
        const changed = COLLECTIONS.filter((name) => next[name] !== stored[name]);
        const collections = Object.fromEntries(changed.map((name) => [name, recordsOf(next, name)]));
        try {
          if (changed.length > 0)
            await repository.saveTogether(collections, { isDeletion: onlyDeletes(before, next) });
        } catch (error) {
          const isTooLarge = error instanceof StorageError && error.problem === 'too-large';
          return refuse({ rule: isTooLarge ? 'too-large' : 'not-saved' });
        }
        stored = next;
        show(next);
        return { ...change, state: next };
      }),
  };
}
