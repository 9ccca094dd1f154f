import { entriesOn, formatDate, type Marks } from '@/services/rules';

import type { RegisterState } from '../base/state';
import { countOf } from '../base/wording';
import { holderLabel } from '../holders/wording';
import type { Allotment } from './allotment';

/** Why an allotment has nothing to save. */
export function describeEmptyAllotment(allotment?: Allotment): string | undefined {
  if (!allotment) return 'This ratio gives more shares than the app can count.';
  const why = allotment.notTakenUp > 0 ? 'Everyone is left out' : 'No one gets a whole share';
  return allotment.total === 0 ? `${why}, so there is nothing to issue.` : undefined;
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
