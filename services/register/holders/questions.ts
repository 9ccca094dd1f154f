// What the user is told before deleting or merging a holder.
import type { Marks, Shareholder } from '@/services/rules';

import { countDividendsOf } from '../dividends/payments';
import type { RegisterState } from '../state';
import { countOf, type Consequence } from '../wording';
import type { MergePlan } from './merge';
import { nameAndNumber } from './wording';

export function describeHolderDeletion(
  state: RegisterState,
  holder: Shareholder,
  marks: Marks,
  hasSetAside = false,
): Consequence {
  const dividends = countDividendsOf(state, holder);
  const notices = [
    dividends > 0 &&
      `They are named in ${countOf(dividends, 'saved dividend', marks)}. Those stay as saved, under their name.`,
    hasSetAside &&
      'Damaged data that was set aside may still hold their details. Once the register is mended, you can erase it in Capital Settings.',
  ];
  return {
    text: `${nameAndNumber(holder)} will be removed from the register. Corrections keeps their name and number, and none of their other details. This cannot be undone.`,
    notice: notices.filter(Boolean).join('\n') || undefined,
  };
}

export const describeMerge = ({ duplicate, survivor, merged }: MergePlan): Consequence => ({
  text: `${nameAndNumber(duplicate)} becomes part of ${nameAndNumber(survivor)}. Corrections records the merge, but it cannot be undone.`,
  notice: survivor.archived && !merged.archived ? describeUnarchiving(survivor) : undefined,
});

export const describeUnarchiving = (holder: Shareholder): string =>
  `${nameAndNumber(holder)} is archived. This unarchives them.`;
