import type { Ledger } from '../records';
import { splicedLedger } from './columns';
import { countBefore } from './order';
import { canMove, placedLast } from './placement';
import { replay, type LedgerFault } from './replay';

/** What to do with the entry that fails, so that a refused change can be made. */
export type Remedy = 'move-later' | 'delete-first' | 'delete-several';

/** Tries each remedy on the ledger that was refused. `isChanged` says that the change is to the failing entry. */
export function remedyFor(
  refused: Ledger,
  { rule, transaction: failing }: LedgerFault,
  authorized: number,
  isChanged: boolean,
): Remedy | undefined {
  if (rule !== 'overdrawn' && rule !== 'over-authorized') return undefined;
  const index = countBefore(refused, failing);
  const without = splicedLedger(refused, index, 1);
  if (canMove(refused, index, 'later') && replay(placedLast(without, [failing]), authorized).ok) {
    return 'move-later';
  }
  if (isChanged) return undefined;
  return replay(without, authorized).ok ? 'delete-first' : 'delete-several';
}
