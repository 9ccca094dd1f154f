import { balanceOf, type Marks, type ShareTransaction } from '@/services/rules';

import { changesBetween, describeChange } from '../base/fields';
import type { RegisterState } from '../base/state';
import { countOf, type Consequence } from '../base/wording';
import { describeUnarchiving, nameAndNumber } from '../holders/wording';
import { ENTRY_FIELDS } from '../ledger/fields';
import { entriesLike } from '../ledger/queries';
import { describeEntry, EQUAL_ENTRY } from '../ledger/wording';
import type { MergePlan } from './merge';
import type { PutBackPlan } from './putBack';
import { describeTouched } from './touched';

/** What the user is told before putting something back. */
export function describePutBack(state: RegisterState, plan: PutBackPlan, marks: Marks): Consequence {
  const { current, restored, move } = plan;
  const changes = current
    ? changesBetween(ENTRY_FIELDS, { before: current, after: restored }, { state, marks })
    : [];
  const place = move ? `It moves one place ${move} on its date.` : 'It returns to its place in the ledger.';
  const notices = [
    !move && entriesLike(state.transactions, restored).some(({ id }) => id !== restored.id) && EQUAL_ENTRY,
    describeTouched(state, current ? [current] : [], [restored], marks),
  ];
  return {
    text: [
      `${describeEntry(state, current ?? restored, marks)}.`,
      ...(changes.length > 0 ? changes.map(describeChange) : [place]),
    ].join('\n'),
    notice: notices.filter(Boolean).join('\n') || undefined,
  };
}

export const describeDeletion = (
  state: RegisterState,
  entry: ShareTransaction,
  marks: Marks,
): Consequence => ({
  text: `${describeEntry(state, entry, marks)}. You can put it back later, from Corrections.`,
  notice: describeTouched(state, [entry], [], marks),
});

export function describeMerge(state: RegisterState, plan: MergePlan, marks: Marks): Consequence {
  const { duplicate, survivor, merged, dropped } = plan;
  const shares = balanceOf(state.position, duplicate.id) + balanceOf(state.position, survivor.id);
  const lost = (['email', 'address', 'notes'] as const).filter(
    (name) => duplicate[name] && !merged[name]?.includes(duplicate[name]),
  );
  const paragraphs = [
    `${nameAndNumber(duplicate)} becomes part of ${nameAndNumber(survivor)}, who will hold ${countOf(shares, 'share', marks)}. This cannot be undone.`,
    dropped.length > 0 && `${countOf(dropped.length, 'transfer', marks)} between the two will be dropped.`,
    lost.length > 0 && `The duplicate’s ${lost.join(' and ')} will be kept only in Corrections.`,
  ];
  const notice = survivor.archived && !merged.archived ? describeUnarchiving(survivor) : undefined;
  return { text: paragraphs.filter(Boolean).join('\n\n'), notice };
}
