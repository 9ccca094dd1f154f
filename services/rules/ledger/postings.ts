import { flawOf, PARTIES } from './entry';
import { spliced } from '../ordering';
import type { Ledger, ShareTransaction, TransactionType } from '../records';

/** Each holder's account number, from 1. It only ever grows, so the versions of a ledger share it. */
type Accounts = Map<string, number>;

/** A ledger with its figures in columns, which replay several times as fast as records and holder ids do. */
export type Postings = Readonly<{
  entries: Ledger;
  /** 0 for an entry with a flaw, which the replay refuses when it gets there. */
  quantities: Float64Array;
  /** 0 where the entry has no such party. */
  fromAccounts: Int32Array;
  toAccounts: Int32Array;
  accounts: Accounts;
}>;

function openAccount(accounts: Accounts, shareholderId: string): number {
  accounts.set(shareholderId, accounts.size + 1);
  return accounts.size;
}

export function accountsOf(holders: readonly { id: string }[]): Accounts {
  const accounts: Accounts = new Map();
  holders.forEach(({ id }) => accounts.get(id) ?? openAccount(accounts, id));
  return accounts;
}

/** Opens an account for anyone who has none yet. */
export function post(entries: Ledger, accounts: Accounts = new Map()): Postings {
  const count = entries.length;
  const quantities = new Float64Array(count);
  const fromAccounts = new Int32Array(count);
  const toAccounts = new Int32Array(count);
  for (let i = 0; i < count; i++) {
    const { type, quantity, fromShareholderId: from, toShareholderId: to } = entries[i];
    if (flawOf(type, quantity, from, to)) continue;
    quantities[i] = quantity;
    if (from) fromAccounts[i] = accounts.get(from) ?? openAccount(accounts, from);
    if (to) toAccounts[i] = accounts.get(to) ?? openAccount(accounts, to);
  }
  return { entries, quantities, fromAccounts, toAccounts, accounts };
}

/** The ledger with `count` entries from `start` replaced by `added`. Only those are posted again. */
export function amended(postings: Postings, start: number, count: number, added: Ledger = []): Postings {
  const { accounts } = postings;
  const entries = spliced(postings.entries, start, count, added);
  const patch = post(added, accounts);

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
    quantities: fill('quantities', new Float64Array(entries.length)),
    fromAccounts: fill('fromAccounts', new Int32Array(entries.length)),
    toAccounts: fill('toAccounts', new Int32Array(entries.length)),
    accounts,
  };
}

/** The parties tell the type, so no record has to be read. */
export function postedOfType({ entries, fromAccounts, toAccounts }: Postings, type: TransactionType): Ledger {
  const { from, to } = PARTIES[type];
  const found: ShareTransaction[] = [];
  for (let i = 0, count = entries.length; i < count; i++) {
    if (from !== !fromAccounts[i] && to !== !toAccounts[i]) found.push(entries[i]);
  }
  return found;
}
