import { registrationKey, type Shareholder } from '@/services/rules';

import { holderWithNumber } from '../holders/directory';
import { numbersToOffer } from '../holders/numbers';
import { PastePlan } from './plan';

/**
 * A number has one holder. If the user takes the list's numbers, whoever had one of them gets the next free one.
 * Otherwise the new holder who wanted it does, as do those who have none.
 */
export function assignNumbers(plan: PastePlan): void {
  const { state, list, paste, newHolders } = plan;
  const takesNumbers = !!paste.updates.registrationNumber;
  const [given, renumbered] = [new Set<string>(), new Set<Shareholder>()];
  const give = (number: string): boolean => given.size < given.add(registrationKey(number)).size;
  plan.updates = plan.updates.filter(({ holder, detail, value }) => {
    if (detail !== 'registrationNumber' || !takesNumbers) return true;
    return !renumbered.has(holder) && give(value) && renumbered.add(holder);
  });
  const canHave = (number: string): boolean =>
    !!number && (takesNumbers || !holderWithNumber(state.shareholders, number)) && give(number);
  const lacking = [...newHolders.values()].filter((holder) => !canHave(holder.registrationNumber));
  const displaced = (takesNumbers ? state.shareholders : []).filter(
    (holder) => !renumbered.has(holder) && given.has(registrationKey(holder.registrationNumber)),
  );
  if (lacking.length + displaced.length === 0) return;

  // A row that is unticked now may be pasted later.
  const taken = new Set([...newHolders.values()].map((holder) => holder.registrationNumber));
  for (const { from, to, leftOutAs = '' } of list.rows)
    if (!/title|total/.test(leftOutAs)) taken.add(from?.number ?? '').add(to?.number ?? '');
  const numberAt = numbersToOffer(state, [...taken].filter(Boolean));
  let step = 0;
  for (const holder of lacking) holder.registrationNumber = numberAt(step++);
  for (const holder of displaced)
    plan.updates.push({ holder, detail: 'registrationNumber', value: numberAt(step++) });
}
