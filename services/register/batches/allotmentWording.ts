import {
  entriesOn,
  excessOver,
  formatCount,
  formatDate,
  LIMITS,
  type Marks,
  type Ratio,
  type ShareAmount,
} from '@/services/rules';

import type { RegisterState } from '../base/state';
import { countOf } from '../base/wording';
import { holderLabel } from '../holders/wording';
import type { Allotment } from './allotment';

/** Why an allotment cannot be saved. `needsCapital` says that more authorized shares would help. */
export type Obstacle = Readonly<{ text: string; needsCapital?: true }>;

/** Such as `2 and 8/10 shares`. The fraction keeps the ratio's own denominator, so that it can be checked by eye. */
export function describeShareAmount({ whole, part }: ShareAmount, { perHeld }: Ratio, marks: Marks): string {
  const fraction = `${formatCount(part, marks)}/${formatCount(perHeld, marks)}`;
  if (part === 0) return countOf(whole, 'share', marks);
  return whole === 0 ? `${fraction} of a share` : `${formatCount(whole, marks)} and ${fraction} shares`;
}

export function obstacleTo(
  allotment: Allotment | undefined,
  state: RegisterState,
  marks: Marks,
): Obstacle | undefined {
  const { issued } = state.position;
  if (!allotment || excessOver(LIMITS.count, issued, allotment.total) > 0) {
    return { text: 'This ratio gives more shares than the app can count.' };
  }
  const { total, notTakenUp } = allotment;
  if (total === 0) {
    const why = notTakenUp > 0 ? 'Everyone is left out' : 'No one gets a whole share';
    return { text: `${why}, so there is nothing to issue.` };
  }
  const excess = excessOver(state.authorized, issued, total);
  if (excess <= 0) return undefined;
  const needed = formatCount(issued + total, marks);
  return {
    text: `This needs ${needed} authorized shares, ${formatCount(excess, marks)} more than now.`,
    needsCapital: true,
  };
}

export function describeArchived(
  { archived }: Allotment,
  state: RegisterState,
  marks: Marks,
): string | undefined {
  if (archived.length === 0) return undefined;
  const who =
    archived.length === 1
      ? `${holderLabel(state, archived[0].holder.id)} is`
      : `${countOf(archived.length, 'holder', marks)} are`;
  return `${who} archived, and so left out. To include them, unarchive them first.`;
}

/** A second issue to all is rarely equal to the first, since the first changed the holdings. */
export function describeEarlierBatch(
  { transactions }: RegisterState,
  date: string,
  marks: Marks,
): string | undefined {
  const issues = entriesOn(transactions, date).filter(({ type, batchId }) => type === 'issue' && batchId);
  if (issues.length === 0) return undefined;
  return `${countOf(issues.length, 'issue', marks)} of ${formatDate(date, marks)} came in together already. Check that you are not entering the same again.`;
}
