import { formatCount, formatDate, formatDecimal, type Marks } from '@/services/rules';

import type { RegisterState } from '../base/state';
import { countOf } from '../base/wording';
import type { BatchTotals } from './batch';

/** "600 transactions (12,000 shares) and 598 shareholders". */
export function describeBatch({ entries, shares, holders }: BatchTotals, marks: Marks): string {
  const quantity = `${formatDecimal(shares, marks)} share${shares === '1' ? '' : 's'}`;
  return [
    entries > 0 && `${countOf(entries, 'transaction', marks)} (${quantity})`,
    holders > 0 && countOf(holders, 'shareholder', marks),
  ]
    .filter(Boolean)
    .join(' and ');
}

/** How a record came to be in a batch. */
export function describeBatchKind({ batches }: RegisterState, batchId: string, marks: Marks): string {
  const batch = batches.find(({ id }) => id === batchId);
  if (!batch) return 'Entered in a batch: a paste, or an issue to all holders.';
  if (batch.kind !== 'issue-to-all')
    return `Pasted in a list of ${batch.kind === 'pasted-history' ? 'transactions' : 'holders'}.`;
  const [newShares, perHeld] = [batch.newShares, batch.perHeld].map((count) => formatCount(count, marks));
  return `Part of an issue to all holders: ${newShares} for every ${perHeld} held on ${formatDate(batch.recordDate, marks)}.`;
}
