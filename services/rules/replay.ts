import { countLeading, inOrder, type Compare } from './ordering';
import type { Ledger, ShareTransaction, TransactionType } from './records';

export type Position = Readonly<{
  /** Everyone whom the replayed entries name, also at a balance of 0. */
  balances: ReadonlyMap<string, number>;
  issued: number;
  treasury: number;
  outstanding: number;
  unissued: number;
}>;

type Breach =
  | { rule: 'bad-quantity' | 'bad-parties' | 'same-party' }
  | { rule: 'over-authorized'; authorized: number; excess: number }
  | { rule: 'overdrawn'; shareholderId: string; shortfall: number };

/** The first entry that fails, and why. */
export type LedgerFault = Breach & { transactionId: string; transaction: ShareTransaction };
export type Replay = ({ ok: true } & Position) | { ok: false; fault: LedgerFault };

export type Party = 'from' | 'to';
export const PARTIES: Readonly<Record<TransactionType, Readonly<Record<Party, boolean>>>> = {
  issue: { from: false, to: true },
  transfer: { from: true, to: true },
  buyback: { from: true, to: false },
};

export const byLedgerOrder: Compare<Pick<ShareTransaction, 'date' | 'seq'>> = (a, b) =>
  a.date === b.date ? a.seq - b.seq : a.date < b.date ? -1 : 1;

/** How many entries stand at the close of a date. */
export const countThrough = (ledger: Ledger, date: string): number =>
  countLeading(ledger, (entry) => entry.date <= date);

function failure(transaction: ShareTransaction, breach: Breach): Replay {
  return { ok: false, fault: { ...breach, transactionId: transaction.id, transaction } };
}

/** The one replay: it validates each step, and gives the position at the end or at the close of `asOf`. */
export function replayInOrder(ledger: Ledger, authorized: number, asOf?: string): Replay {
  const end = asOf === undefined ? ledger.length : countThrough(ledger, asOf);
  // An account that changes in place costs one look-up an entry, where a number would cost two.
  const accounts = new Map<string, { shares: number }>();
  const { isSafeInteger } = Number;
  let issued = 0;
  let treasury = 0;

  for (let i = 0; i < end; i++) {
    const entry = ledger[i];
    const { quantity, fromShareholderId: from, toShareholderId: to } = entry;
    const parties = PARTIES[entry.type];
    if (!(quantity >= 1 && isSafeInteger(quantity))) return failure(entry, { rule: 'bad-quantity' });
    if (!parties || parties.from === !from || parties.to === !to)
      return failure(entry, { rule: 'bad-parties' });
    if (from === to) return failure(entry, { rule: 'same-party' });

    if (from) {
      const account = accounts.get(from);
      if (!account || account.shares < quantity) {
        const shortfall = quantity - (account?.shares ?? 0);
        return failure(entry, { rule: 'overdrawn', shareholderId: from, shortfall });
      }
      account.shares -= quantity;
    } else {
      const excess = quantity - (authorized - issued);
      if (excess > 0) return failure(entry, { rule: 'over-authorized', authorized, excess });
      issued += quantity;
    }

    if (to) {
      const account = accounts.get(to);
      if (account) account.shares += quantity;
      else accounts.set(to, { shares: quantity });
    } else {
      treasury += quantity;
    }
  }

  const balances = new Map<string, number>();
  accounts.forEach((account, id) => balances.set(id, account.shares));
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
  return replayInOrder(inOrder(transactions, byLedgerOrder), authorized, asOf);
}
