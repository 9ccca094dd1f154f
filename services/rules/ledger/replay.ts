import { excessOver } from '../capital/authorized';
import { inOrder } from '../ordering';
import type { Ledger, ShareTransaction } from '../records';
import { BUYBACK, columnsOf, ISSUE, TRANSFER, type LedgerColumns } from './columns';
import { flawOf, type Flaw } from './entry';
import { byLedgerOrder, countThrough } from './order';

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

/** Where a replay stands after `count` entries. `shares` is by account, and empty for one not yet named. */
type Tally = { count: number; issued: number; treasury: number; shares: (number | undefined)[] };

function blankTally(ledger: Ledger): Tally {
  const shares = new Array<number | undefined>(columnsOf(ledger).accounts.size).fill(undefined);
  return { count: 0, issued: 0, treasury: 0, shares };
}

const faultAt = (transaction: ShareTransaction, breach: Breach): LedgerFault => ({
  ...breach,
  transactionId: transaction.id,
  transaction,
});

const overdrawn = (entry: ShareTransaction, shortfall: number): LedgerFault =>
  faultAt(entry, { rule: 'overdrawn', shareholderId: entry.fromShareholderId!, shortfall });

const flawed = (entry: ShareTransaction): LedgerFault =>
  faultAt(entry, {
    rule: flawOf(entry.type, entry.quantity, entry.fromShareholderId, entry.toShareholderId)!,
  });

/** The one replay. It takes the tally on to `end` entries, and validates each step. */
function advance(tally: Tally, ledger: Ledger, end: number, authorized: number): LedgerFault | undefined {
  const { types, quantities, fromAccounts, toAccounts } = columnsOf(ledger);
  const { shares } = tally;

  for (let i = tally.count; i < end; i++) {
    const quantity = quantities[i];
    const from = fromAccounts[i];
    const to = toAccounts[i];

    switch (types[i]) {
      case ISSUE: {
        const excess = excessOver(authorized, tally.issued, quantity);
        if (excess > 0) return faultAt(ledger[i], { rule: 'over-authorized', authorized, excess });
        shares[to] = (shares[to] || 0) + quantity;
        tally.issued += quantity;
        break;
      }
      case TRANSFER: {
        const held = shares[from] || 0;
        if (held < quantity) return overdrawn(ledger[i], quantity - held);
        shares[from] = held - quantity;
        shares[to] = (shares[to] || 0) + quantity;
        break;
      }
      case BUYBACK: {
        const held = shares[from] || 0;
        if (held < quantity) return overdrawn(ledger[i], quantity - held);
        shares[from] = held - quantity;
        tally.treasury += quantity;
        break;
      }
      default:
        return flawed(ledger[i]);
    }
  }
  tally.count = end;
  return undefined;
}

function positionOf(
  { shares, issued, treasury }: Tally,
  { accounts }: LedgerColumns,
  authorized: number,
): Position {
  const balances = new Map<string, number>();
  accounts.forEach((account, id) => {
    const held = shares[account];
    if (held !== undefined) balances.set(id, held);
  });
  return { balances, issued, treasury, outstanding: issued - treasury, unissued: authorized - issued };
}

/**
 * One pass over a ledger, in stages. Each call goes on to the close of a date no earlier than the last, or
 * without one to the end, and gives the position there.
 */
export function startReplay(ledger: Ledger, authorized: number): (asOf?: string) => Replay {
  const tally = blankTally(ledger);
  let fault: LedgerFault | undefined;

  return (asOf) => {
    const end = asOf === undefined ? ledger.length : countThrough(ledger, asOf);
    if (end < tally.count) throw new RangeError('A replay cannot go back');
    fault ??= advance(tally, ledger, end, authorized);
    return fault ? { ok: false, fault } : { ok: true, ...positionOf(tally, columnsOf(ledger), authorized) };
  };
}

/** The position at the end of a ledger, or at the close of `asOf`. */
export const replay = (ledger: Ledger, authorized: number, asOf?: string): Replay =>
  startReplay(ledger, authorized)(asOf);

/** Replays transactions that are given in any order. They are copied, since a ledger must never change. */
export const replayLedger = (
  transactions: readonly ShareTransaction[],
  authorized: number,
  asOf?: string,
): Replay => replay(inOrder(transactions.slice(), byLedgerOrder), authorized, asOf);

/** The entries that must be left out for the rest to replay. */
export function entriesThatFail(ledger: Ledger, authorized: number): ShareTransaction[] {
  const tally = blankTally(ledger);
  const failing: ShareTransaction[] = [];
  for (let fault; (fault = advance(tally, ledger, ledger.length, authorized));) {
    failing.push(fault.transaction);
    tally.count = ledger.indexOf(fault.transaction, tally.count) + 1;
  }
  return failing;
}

export const balanceOf = (position: Position, shareholderId: string): number =>
  position.balances.get(shareholderId) ?? 0;
