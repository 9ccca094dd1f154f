import { countWhile } from '../ordering';
import type { Postings } from './postings';
import type { Ledger, ShareTransaction } from '../records';
import { byLedgerOrder, countThrough } from './replay';

/** One holder's part of a valid ledger. `balances[i]` is what they held after `entries[i]`. */
export type HolderHistory = Readonly<{
  shareholderId: string;
  entries: Ledger;
  balances: readonly number[];
  /** When they last went from no shares to some. */
  since?: string;
  /** When their last share left, if they hold none now. */
  ceased?: string;
}>;

export function changeFor(shareholderId: string, entry: ShareTransaction): number {
  if (entry.toShareholderId === shareholderId) return entry.quantity;
  return entry.fromShareholderId === shareholderId ? -entry.quantity : 0;
}

export function holderHistory(postings: Postings, shareholderId: string): HolderHistory {
  const { entries: ledger, quantities, fromAccounts, toAccounts, accounts } = postings;
  const account = accounts.get(shareholderId);
  const entries: ShareTransaction[] = [];
  const balances: number[] = [];
  let balance = 0;
  let since: string | undefined;
  for (let i = 0, count = ledger.length; i < count; i++) {
    const receives = toAccounts[i] === account;
    if (!receives && fromAccounts[i] !== account) continue;
    if (balance === 0) since = ledger[i].date;
    entries.push(ledger[i]);
    balances.push((balance += receives ? quantities[i] : -quantities[i]));
  }
  const ceased = balance === 0 ? entries[entries.length - 1]?.date : undefined;
  return { shareholderId, entries, balances, since, ceased };
}

/** What to take off a balance at the close of `date` to leave out the entry being edited. */
export function changeThrough(date: string, shareholderId: string, edited?: ShareTransaction): number {
  return edited && edited.date <= date ? changeFor(shareholderId, edited) : 0;
}

/**
 * What a holder held at the close of a date, and the most that an entry on that date can take without
 * overdrawing them then or later. The entry being edited is left out of both, and keeps its place on its date.
 */
export function availability(
  { shareholderId, entries, balances }: HolderHistory,
  date: string,
  edited?: ShareTransaction,
): { held: number; available: number } {
  const beforeEdited = edited ? countWhile(entries, (entry) => byLedgerOrder(entry, edited) < 0) : 0;
  const editedChange = edited ? changeFor(shareholderId, edited) : 0;
  const balanceAfter = (count: number): number =>
    count === 0 ? 0 : balances[count - 1] - (count > beforeEdited ? editedChange : 0);

  const close = countThrough(entries, date);
  let available = Infinity;
  for (let count = edited?.date === date ? beforeEdited : close; count <= entries.length; count++) {
    available = Math.min(available, balanceAfter(count));
  }
  return { held: Math.max(0, balanceAfter(close)), available: Math.max(0, available) };
}
