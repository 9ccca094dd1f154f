import { flawOf, type Flaw } from './entry';
import { countWhile, inOrder, type Compare } from '../ordering';
import { post, type Postings } from './postings';
import type { Ledger, ShareTransaction } from '../records';

export type Position = Readonly<{
  /** Everyone whom the replayed entries name, also at a balance of 0. */
  balances: ReadonlyMap<string, number>;
  issued: number;
  treasury: number;
  outstanding: number;
  unissued: number;
}>;

type Breach =
  | { rule: Flaw }
  | { rule: 'over-authorized'; authorized: number; excess: number }
  | { rule: 'overdrawn'; shareholderId: string; shortfall: number };

/** The first entry that fails, and why. */
export type LedgerFault = Breach & { transactionId: string; transaction: ShareTransaction };
export type Replay = ({ ok: true } & Position) | { ok: false; fault: LedgerFault };

export const byLedgerOrder: Compare<Pick<ShareTransaction, 'date' | 'seq'>> = (a, b) =>
  a.date === b.date ? a.seq - b.seq : a.date < b.date ? -1 : 1;

/** How many entries stand at the close of a date. */
export const countThrough = (ledger: Ledger, date: string): number =>
  countWhile(ledger, (entry) => entry.date <= date);

function failure(transaction: ShareTransaction, breach: Breach): Replay {
  return { ok: false, fault: { ...breach, transactionId: transaction.id, transaction } };
}

const flawed = (entry: ShareTransaction): Replay =>
  failure(entry, {
    rule: flawOf(entry.type, entry.quantity, entry.fromShareholderId, entry.toShareholderId)!,
  });

/** The one replay: it validates each step, and gives the position at the end or at the close of `asOf`. */
export function replayPostings(postings: Postings, authorized: number, asOf?: string): Replay {
  const { entries, quantities, fromAccounts, toAccounts, accounts } = postings;
  const end = asOf === undefined ? entries.length : countThrough(entries, asOf);
  const shares = new Array<number | undefined>(accounts.size + 1).fill(undefined);
  let issued = 0;
  let treasury = 0;

  for (let i = 0; i < end; i++) {
    const quantity = quantities[i];
    if (quantity === 0) return flawed(entries[i]);
    const from = fromAccounts[i];
    const to = toAccounts[i];

    if (from) {
      const left = (shares[from] ?? 0) - quantity;
      if (left < 0) {
        const shareholderId = entries[i].fromShareholderId!;
        return failure(entries[i], { rule: 'overdrawn', shareholderId, shortfall: -left });
      }
      shares[from] = left;
    } else {
      const excess = quantity - (authorized - issued);
      if (excess > 0) return failure(entries[i], { rule: 'over-authorized', authorized, excess });
      issued += quantity;
    }

    if (to) shares[to] = (shares[to] ?? 0) + quantity;
    else treasury += quantity;
  }

  const balances = new Map<string, number>();
  accounts.forEach((account, id) => {
    const held = shares[account];
    if (held !== undefined) balances.set(id, held);
  });
  return {
    ok: true,
    balances,
    issued,
    treasury,
    outstanding: issued - treasury,
    unissued: authorized - issued,
  };
}

/** Replays transactions that are given in any order. */
export function replayLedger(
  transactions: readonly ShareTransaction[],
  authorized: number,
  asOf?: string,
): Replay {
  return replayPostings(post(inOrder(transactions, byLedgerOrder)), authorized, asOf);
}
