import { formatCount, formatDecimal, type Marks } from '@/services/rules';

import { nameAndNumber } from '../holders/wording';
import { describeTouched } from '../ledger/touched';
import type { Holders, RegisterState } from '../state';
import { countOf, type Consequence, type Notation } from '../wording';
import { batchById, totalsOfBatch, type BatchTotals } from './queries';

const MOST_NAMES = 10;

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

function describeStaying(staying: Holders, marks: Marks): string {
  const names = staying.slice(0, MOST_NAMES).map(nameAndNumber).join(', ');
  const more =
    staying.length > MOST_NAMES ? ` and ${countOf(staying.length - MOST_NAMES, 'other', marks)}` : '';
  return `${countOf(staying.length, 'shareholder', marks)} will stay, since other records depend on them: ${names}${more}.`;
}

export function describeBatchRemoval(
  state: RegisterState,
  batchId: string,
  { marks, moment }: Notation,
): Consequence {
  const { holders, entries, staying } = batchById(state, batchId);
  const totals = totalsOfBatch(holders, entries);
  const paragraphs = [
    `This removes ${describeBatch(totals, marks)}, entered ${moment(totals.enteredAt)}, with any edits made since.`,
    staying.length > 0 && describeStaying(staying, marks),
    'Corrections keeps only the totals, so a batch cannot be put back.',
  ];
  return {
    text: paragraphs.filter(Boolean).join('\n\n'),
    notice: describeTouched(state, entries, [], marks),
  };
}

/** How a record came to be in a batch. */
export function describeBatchKind({ batches }: RegisterState, batchId: string, marks: Marks): string {
  const batch = batches.find(({ id }) => id === batchId);
  if (!batch) return 'Entered in a batch: a paste, or an issue to all holders.';
  if (batch.kind !== 'issue-to-all')
    return `Pasted in a list of ${batch.kind === 'opening-shares' ? 'holders' : 'transactions'}.`;
  const [newShares, perHeld] = [batch.newShares, batch.perHeld].map((count) => formatCount(count, marks));
  return `Part of an issue to all holders: ${newShares} for every ${perHeld} held on ${batch.recordDate}.`;
}
