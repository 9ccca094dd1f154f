import type { Marks, ShareTransaction } from '@/services/rules';

import { changesBetween, describeChange } from '../base/fields';
import type { RegisterState } from '../base/state';
import type { Consequence } from '../base/wording';
import { ENTRY_FIELDS } from '../ledger/fields';
import { entriesLike } from '../ledger/queries';
import { describeEntry, EQUAL_ENTRY } from '../ledger/wording';
import type { PutBackPlan } from './putBack';
import { describeTouched } from './touched';

/** What the user is told before putting something back. */
export function describePutBack(state: RegisterState, plan: PutBackPlan, marks: Marks): Consequence {
  const { current, restored, changedAgain, move } = plan;
  const changes = current
    ? changesBetween(ENTRY_FIELDS, { before: current, after: restored }, { state, marks })
    : [];
  const place = move ? `It moves one place ${move} on its date.` : 'It returns to its place in the ledger.';
  const labels = [
    ...new Set(changedAgain.map((name) => ENTRY_FIELDS[name].label ?? ENTRY_FIELDS.pricePerShare.label)),
  ];
  const notices = [
    labels.length > 0 &&
      `A later correction changed this too, and would be overwritten: ${labels.join(', ')}.`,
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
