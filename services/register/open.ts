import { authorizedBy, byLedgerOrder, inOrder, replay } from '@/services/rules';
import {
  StorageError,
  type Collection,
  type RecordOf,
  type Repository,
  type StorageProblem,
} from '@/services/storage/repository';

import { holderById } from './holders/directory';
import { inNameOrder, type Phone } from './phone';
import { createRegister, type Register } from './register';
import type { FirstFigures, History } from './state';

/** `collection` is absent where the fault lies in no one collection. */
export type OpenFailure = { ok: false; problem: StorageProblem; collection?: Collection };
export type Opening = { ok: true; register: Register } | OpenFailure;

/** What the first screen needs, in the order in which it is read. */
export const FIRST_COLLECTIONS: readonly Collection[] = ['capital', 'shareholders', 'transactions'];

export type OpeningEvents = {
  onReading?(collection: Collection): void;
  /** Is given the register before its history is read, which begins once this has resolved. */
  onFirstFigures?(register: Register): Promise<void>;
};

type Load = <C extends Collection>(collection: C) => Promise<RecordOf[C][]>;

const damageTo = (collection: Collection): StorageError => new StorageError('unreadable', collection);

export const failureOf = (error: unknown): OpenFailure =>
  error instanceof StorageError
    ? { ok: false, problem: error.problem, collection: error.collection }
    : { ok: false, problem: 'unreadable' };

async function readFirstFigures(load: Load, phone: Phone): Promise<FirstFigures> {
  const [capital] = await load('capital');
  const authorized = capital ? authorizedBy(capital) : 0;
  if (authorized === undefined) throw damageTo('capital');

  const shareholders = inOrder(await load('shareholders'), inNameOrder(phone));
  const transactions = inOrder(await load('transactions'), byLedgerOrder);
  // An empty register must not be offered as a first run while it has a history.
  const others = capital ? [] : [shareholders, transactions, await load('distributions')];
  if (others.some((records) => records.length > 0)) throw damageTo('capital');

  const position = replay(transactions, authorized);
  if (!position.ok) throw damageTo('transactions');
  const namesStranger = [...position.balances.keys()].some((id) => !holderById(shareholders, id));
  if (namesStranger) throw damageTo('shareholders');

  return { capital, shareholders, transactions, gaps: await load('gaps'), authorized, position };
}

/**
 * Loads the register and checks that its collections agree. Those that do not are damage, never a first run.
 * Nothing is written until all of it has been read.
 */
export async function openRegister(
  repository: Repository,
  phone: Phone,
  { onReading, onFirstFigures }: OpeningEvents = {},
): Promise<Opening> {
  const load: Load = (collection) => repository.load(collection, { mendsLater: true });
  let giveHistory!: (history?: History) => void;
  const history = new Promise<History | undefined>((resolve) => (giveHistory = resolve));

  try {
    const state = await readFirstFigures((collection) => {
      if (FIRST_COLLECTIONS.includes(collection)) onReading?.(collection);
      return load(collection);
    }, phone);
    const register = createRegister(state, repository, phone, history);
    await onFirstFigures?.(register);
    giveHistory({
      distributions: await load('distributions'),
      corrections: await load('corrections'),
      batches: await load('batches'),
      settlements: await load('settlements'),
    });
    // The register is whole, so a spare that cannot be mended now can wait for the next opening.
    await repository.mend().catch(() => undefined);
    return { ok: true, register };
  } catch (error) {
    giveHistory(undefined);
    return failureOf(error);
  }
}
