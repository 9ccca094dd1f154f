// What the user is told before deleting or merging a holder.
import { isRename, type Marks, type Shareholder } from '@/services/rules';

import { countDividendsOf } from '../dividends/payments';
import type { RegisterState } from '../state';
import { countOf, isolated, type Consequence } from '../wording';
import { candidatesOf, holderMatcherOf } from './identity';
import type { MergePlan } from './merge';
import { nameAndNumber, numberLabel } from './wording';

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

/** The notice in the form of holder `id`, where a name or a number may be someone else's. Give one of the two. */
export function describeLookalike(
  state: RegisterState,
  name: string,
  number: string,
  id?: string,
): string | undefined {
  const identity = holderMatcherOf(state).match(name, number);
  const other = candidatesOf(identity).find((holder) => holder.id !== id);
  if (!other) return undefined;
  if (name && !isRename(other.name, name)) {
    return `Another shareholder has this name (${isolated(numberLabel(other.registrationNumber))}). You can still save.`;
  }
  const isSimilar = name && identity.kind === 'question';
  return `${nameAndNumber(other)} ${isSimilar ? 'has a similar name' : `once had this ${name ? 'name' : 'number'}`}. You can still save.`;
}
