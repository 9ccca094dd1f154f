// After transactions are lost, the ledger stops before the first of them, and the later ones wait.
import {
  entriesThatFail,
  groupedBy,
  placedLast,
  without,
  type Ledger,
  type ShareTransaction,
} from '@/services/rules';

import type { RegisterState } from '../base/state';
import type { EntryDetails } from './fields';

/** A lost notice may have been about any of these. */
const LEDGER_COLLECTIONS = ['transactions', 'waiting', 'gaps'];

/** Transactions were lost and the notice is not yet cleared, so the holdings may be wrong. */
export const hasLedgerGap = ({ gaps }: RegisterState): boolean =>
  gaps.some(({ collections }) => collections.some((name) => LEDGER_COLLECTIONS.includes(name)));

const movementKey = ({ date, type, fromShareholderId, toShareholderId, quantity }: EntryDetails): string =>
  `${date} ${type} ${fromShareholderId} ${toShareholderId} ${quantity}`;

const fullKey = (entry: EntryDetails): string =>
  `${movementKey(entry)} ${entry.pricePerShare} ${entry.reference}`;

/**
 * For each entry, the waiting one with the same date, type, parties and quantity. Each waiting entry matches
 * once, and goes first to an entry whose price and reference agree too.
 */
export function matchWaiting(
  { waiting }: Pick<RegisterState, 'waiting'>,
  entries: readonly EntryDetails[],
): (ShareTransaction | undefined)[] {
  const dates = new Set(entries.map(({ date }) => date));
  const candidates = waiting.filter(({ date }) => dates.has(date)).reverse();
  if (candidates.length === 0) return entries.map(() => undefined);

  const identical = groupedBy(candidates, fullKey);
  const matches = entries.map((entry) => identical.get(fullKey(entry))?.pop());
  const equal = groupedBy(without(candidates, matches) as Ledger, movementKey);
  return entries.map((entry, index) => matches[index] ?? equal.get(movementKey(entry))?.pop());
}

/** The ledger with each waiting entry that replays, last on its date. */
export function withWaiting(ledger: Ledger, waiting: Ledger, authorized: number): Ledger {
  const ids = new Set(waiting.map(({ id }) => id));
  const placed = placedLast(ledger, waiting);
  return without(
    placed,
    entriesThatFail(placed, authorized).filter(({ id }) => ids.has(id)),
  );
}
