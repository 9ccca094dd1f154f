import { createQueue } from '@/services/queue';
import type { Collection, RecordOf, Repository } from '@/services/storage/repository';

import { refuse, type Change, type Command, type Refused, type RegisterState, type Phone } from './state';

export type Outcome = Change | Refused;

/** The one door for the screens. */
export type Register = {
  current(): RegisterState;
  subscribe(listener: () => void): () => void;
  /** Commands run one at a time. The state changes only once the save has resolved. */
  run(command: Command): Promise<Outcome>;
};

function recordsOf(state: RegisterState, collection: Collection): readonly RecordOf[Collection][] {
  if (collection === 'corrections') return [];
  if (collection !== 'capital') return state[collection];
  return state.capital ? [state.capital] : [];
}

export function createRegister(opened: RegisterState, repository: Repository, phone: Phone): Register {
  const inTurn = createQueue();
  const listeners = new Set<() => void>();
  let state = opened;

  return {
    current: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    run: (command) =>
      inTurn(async () => {
        const outcome = command(state, phone);
        if (!outcome.ok) return outcome;
        try {
          await repository.save(outcome.collection, recordsOf(outcome.state, outcome.collection));
        } catch {
          return refuse({ rule: 'not-saved' });
        }
        state = outcome.state;
        listeners.forEach((listener) => listener());
        return outcome;
      }),
  };
}
