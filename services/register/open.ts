import { authorizedShares, byLedgerOrder, findCurrency, inOrder, replay } from '@/services/rules';
import {
  StorageError,
  type Collection,
  type RecordOf,
  type Repository,
  type StorageProblem,
} from '@/services/storage/repository';

import { inNameOrder, type Phone } from './phone';
import { holderById } from './queries/directory';
import { createRegister, type Register } from './register';

export type OpenFailure = { ok: false; problem: StorageProblem; collection: Collection };
export type Opening = { ok: true; register: Register } | OpenFailure;

const damaged = (collection: Collection): OpenFailure => ({ ok: false, problem: 'unreadable', collection });

/** Loads the register and checks that its collections agree. Those that do not are damage, never a first run. */
export async function openRegister(
  repository: Repository,
  phone: Phone,
  onReading?: (collection: Collection) => void,
): Promise<Opening> {
  let reading: Collection = 'capital';
  function load<C extends Collection>(collection: C): Promise<RecordOf[C][]> {
    reading = collection;
    onReading?.(collection);
    return repository.load(collection);
  }

  try {
    const [capital] = await load('capital');
    const limit =
      capital &&
      findCurrency(capital.currency) &&
      authorizedShares(capital.authorizedCapital, capital.parValue);
    if (capital && !limit?.ok) return damaged('capital');
    const authorized = limit?.ok ? limit.shares : 0;

    const shareholders = inOrder(await load('shareholders'), inNameOrder(phone));
    const transactions = inOrder(await load('transactions'), byLedgerOrder);
    const distributions = await load('distributions');
    if (!capital && shareholders.length + transactions.length + distributions.length > 0)
      return damaged('capital');

    const position = replay(transactions, authorized);
    if (!position.ok) return damaged('transactions');
    const namesStranger = [...position.balances.keys()].some((id) => !holderById(shareholders, id));
    if (namesStranger) return damaged('shareholders');

    const history = { distributions, corrections: await load('corrections'), historyRead: true };
    const state = { capital, shareholders, transactions, ...history, authorized, position };
    return { ok: true, register: createRegister(state, repository, phone) };
  } catch (error) {
    return error instanceof StorageError
      ? { ok: false, problem: error.problem, collection: reading }
      : damaged(reading);
  }
}
