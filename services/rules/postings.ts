import { spliced } from './ordering';
import type { Ledger, TransactionType } from './records';

export const TRANSACTION_TYPES: readonly TransactionType[] = ['issue', 'transfer', 'buyback'];

/** The account number of a party that an entry does not have. */
const NO_ONE = 0;

/**
 * A ledger with its figures in columns, which replay several times as fast as records and holder ids do.
 * Posting judges nothing: a faulty entry is carried over as it is, for the replay to refuse.
 */
export type Postings = Readonly<{
  entries: Ledger;
  /** Indexes into `TRANSACTION_TYPES`. */
  types: Int8Array;
  quantities: Float64Array;
  fromAccounts: Int32Array;
  toAccounts: Int32Array;
  /** Each holder's account number, from 1. It only ever grows, so the versions of a ledger share it. */
  accounts: Map<string, number>;
}>;

function openAccount(accounts: Map<string, number>, shareholderId: string): number {
  accounts.set(shareholderId, accounts.size + 1);
  return accounts.size;
}

function postTo(accounts: Map<string, number>, entries: Ledger): Postings {
  const count = entries.length;
  const types = new Int8Array(count);
  const quantities = new Float64Array(count);
  const fromAccounts = new Int32Array(count);
  const toAccounts = new Int32Array(count);
  for (let i = 0; i < count; i++) {
    const { type, quantity, fromShareholderId: from, toShareholderId: to } = entries[i];
    types[i] = TRANSACTION_TYPES.indexOf(type);
    quantities[i] = typeof quantity === 'number' ? quantity : NaN;
    fromAccounts[i] = from ? (accounts.get(from) ?? openAccount(accounts, from)) : NO_ONE;
    toAccounts[i] = to ? (accounts.get(to) ?? openAccount(accounts, to)) : NO_ONE;
  }
  return { entries, types, quantities, fromAccounts, toAccounts, accounts };
}

/** `holders` only speeds things up: an id is found soonest where the key is the very same string. */
export function post(entries: Ledger, holders: readonly { id: string }[] = []): Postings {
  const accounts = new Map<string, number>();
  holders.forEach(({ id }) => accounts.has(id) || openAccount(accounts, id));
  return postTo(accounts, entries);
}

/** The ledger with `count` entries from `start` replaced by `added`. Only those are posted again. */
export function amended(postings: Postings, start: number, count: number, added: Ledger = []): Postings {
  const { accounts } = postings;
  const entries = spliced(postings.entries, start, count, added);
  const patch = postTo(accounts, added);

  function fill<Name extends Exclude<keyof Postings, 'entries' | 'accounts'>>(
    name: Name,
    column: Postings[Name],
  ): Postings[Name] {
    column.set(postings[name].subarray(0, start));
    column.set(patch[name], start);
    column.set(postings[name].subarray(start + count), start + added.length);
    return column;
  }

  return {
    entries,
    types: fill('types', new Int8Array(entries.length)),
    quantities: fill('quantities', new Float64Array(entries.length)),
    fromAccounts: fill('fromAccounts', new Int32Array(entries.length)),
    toAccounts: fill('toAccounts', new Int32Array(entries.length)),
    accounts,
  };
}
