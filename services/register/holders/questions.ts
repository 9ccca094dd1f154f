// What the user is told before deleting or merging a holder.
import type { Distribution, Marks, Shareholder } from '@/services/rules';

import { paymentsTo } from '../dividends/payouts';
import type { RegisterState } from '../state';
import { countOf, type Consequence } from '../wording';
import type { MergePlan } from './merge';
import { nameAndNumber } from './wording';

/** How many saved distributions have a line for a holder. After a merge, one can have several. */
export const timesPaid = (distributions: readonly Distribution[], holder: Shareholder): number =>
  new Set(paymentsTo(distributions, holder).map(({ distribution }) => distribution)).size;

export function describeHolderDeletion(state: RegisterState, holder: Shareholder, marks: Marks): Consequence {
  const paid = timesPaid(state.distributions, holder);
  return {
    text: `${nameAndNumber(holder)} will be removed from the register. Corrections keeps their name and number, and none of their other details. This cannot be undone.`,
    notice:
      paid > 0
        ? `They were paid in ${countOf(paid, 'saved dividend', marks)}. What was paid stays as saved, under their name.`
        : undefined,
  };
}

export const describeMerge = ({ duplicate, survivor }: MergePlan): string =>
  `${nameAndNumber(duplicate)} becomes part of ${nameAndNumber(survivor)}. Corrections records the merge, but it cannot be undone.`;
