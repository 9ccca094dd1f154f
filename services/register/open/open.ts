import { authorizedBy, byLedgerOrder, inOrder, LIMITS, replay } from '@/services/rules';
import {
  StorageError,
  type Collection,
  type RecordOf,
  type Repository,
  type StorageProblem,
} from '@/services/storage/repository';

import { inNameOrder, type Environment, type RegisterState } from '../base/state';
import { holderById } from '../holders/directory';
import { createRegister, type Register } from './register';
import { upgraded } from './upgrade';

/** `collection` is absent where the fault lies in no one collection. */
export type OpenFailure = { ok: false; problem: StorageProblem; collection?: Collection };
export type Opening = { ok: true; register: Register } | OpenFailure;

const damageTo = (collection: Collection): StorageError => new StorageError('unreadable', collection);

export const failureOf = (error: unknown): OpenFailure =>
  error instanceof StorageError
    ? { ok: false, problem: error.problem, collection: error.collection }
    : { ok: false, problem: 'unreadable' };

async function readState(repository: Repository, environment: Environment): Promise<RegisterState> {
  const load = <C extends Collection>(collection: C): Promise<RecordOf[C][]> =>
    repository.load(collection, { mendsLater: true });
  const [capital] = await load('capital');
  const shareholders = inOrder(await load('shareholders'), inNameOrder(environment));
  const transactions = inOrder(await load('transactions'), byLedgerOrder);
  const distributions = await load('distributions');
  const gaps = await load('gaps');

  // Records without a capital profile are no first run, unless the user has accepted its loss.
  const hasRecords = [shareholders, transactions, distributions].some(({ length }) => length > 0);
  if (!capital && hasRecords && gaps.length === 0) throw damageTo('capital');
  const authorized = capital ? authorizedBy(capital) : LIMITS.count;
  if (authorized === undefined) throw damageTo('capital');

  const position = replay(transactions, authorized);
  if (!position.ok) throw damageTo('transactions');
  const namesStranger = [...position.balances.keys()].some((id) => !holderById(shareholders, id));
  if (namesStranger) throw damageTo('shareholders');

  return {
    capital,
    shareholders,
    transactions,
    distributions,
    corrections: await load('corrections'),
    batches: await load('batches'),
    settlements: await load('settlements'),
    gaps,
    waiting: inOrder(await load('waiting'), byLedgerOrder),
    authorized,
    position,
  };
}

/**
 * Loads the register and checks that its collections agree. Those that do not are damage, never a first run.
 * Nothing is written until all of it has been read.
 */
export async function openRegister(repository: Repository, environment: Environment): Promise<Opening> {
  try {
    const stored = await readState(repository, environment);
    const register = createRegister(upgraded(stored, environment), repository, environment, stored);
    // Saves the upgrade, if there was one. Should that fail, the next save carries it.
    await register.run((state) => ({ ok: true, state, recordId: '' }));
    return { ok: true, register };
  } catch (error) {
    return failureOf(error);
  }
}
