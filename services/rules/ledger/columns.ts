// A ledger's figures as columns of numbers. On Hermes, with 100,000 entries, they take a save from 177 ms to 47,
// and a past date from 128 to 25. They stay in this folder: everywhere else a ledger is its entries and no more.
import type { Ledger } from '../records';
import { flawOf, partiesOf } from './entry';

export const ISSUE = 1;
export const TRANSFER = 2;
export const BUYBACK = 3;
const TYPE_CODES = { issue: ISSUE, transfer: TRANSFER, buyback: BUYBACK };
const NO_ONE = -1;

export type LedgerColumns = Readonly<{
  /** 0 for an entry with a flaw. */
  types: Uint8Array;
  quantities: Float64Array;
  fromAccounts: Int32Array;
  toAccounts: Int32Array;
  /** Each holder's account number, from 0. */
  accounts: ReadonlyMap<string, number>;
}>;

const blankColumns = (length: number, accounts: LedgerColumns['accounts']): LedgerColumns => ({
  types: new Uint8Array(length),
  quantities: new Float64Array(length),
  fromAccounts: new Int32Array(length).fill(NO_ONE),
  toAccounts: new Int32Array(length).fill(NO_ONE),
  accounts,
});

/** A holder who has no account among the `known` gets one in a copy of them. */
function toColumns(entries: Ledger, known: LedgerColumns['accounts'] = new Map()): LedgerColumns {
  const hasNewHolder = entries.some((entry) => partiesOf(entry).some((id) => !known.has(id)));
  const copy = hasNewHolder ? new Map(known) : undefined;
  const openAccount = (id: string): number => copy!.set(id, copy!.size).size - 1;

  const columns = blankColumns(entries.length, copy ?? known);
  const { types, quantities, fromAccounts, toAccounts, accounts } = columns;
  for (let i = 0, count = entries.length; i < count; i++) {
    const { type, quantity, fromShareholderId: from, toShareholderId: to } = entries[i];
    if (flawOf(type, quantity, from, to)) continue;
    types[i] = TYPE_CODES[type];
    quantities[i] = quantity;
    if (from) fromAccounts[i] = accounts.get(from) ?? openAccount(from);
    if (to) toAccounts[i] = accounts.get(to) ?? openAccount(to);
  }
  return columns;
}

const columnsByLedger = new WeakMap<Ledger, LedgerColumns>();

export function columnsOf(ledger: Ledger): LedgerColumns {
  if (!columnsByLedger.has(ledger)) columnsByLedger.set(ledger, toColumns(ledger));
  return columnsByLedger.get(ledger)!;
}

/** The ledger with `count` entries from `start` replaced by `added`. The columns of the rest carry over. */
export function splicedLedger(ledger: Ledger, start: number, count: number, added: Ledger = []): Ledger {
  const old = columnsOf(ledger);
  const patch = toColumns(added, old.accounts);
  const next = ledger.slice(0, start).concat(added, ledger.slice(start + count));
  const columns = blankColumns(next.length, patch.accounts);
  for (const name of ['types', 'quantities', 'fromAccounts', 'toAccounts'] as const) {
    columns[name].set(old[name].subarray(0, start));
    columns[name].set(patch[name], start);
    columns[name].set(old[name].subarray(start + count), start + added.length);
  }
  columnsByLedger.set(next, columns);
  return next;
}
