import { numbersAfter, registrationKey, type Shareholder } from '@/services/rules';

import { cachedBy } from '../base/cached';
import type { RegisterState } from '../base/state';
import { identitiesIn } from './directory';

// A payout line can be the only trace of a number.
const numbersOnLines = cachedBy((distributions: RegisterState['distributions']) => {
  const numbers = new Set<string>();
  distributions.forEach(({ lines }) => lines.forEach((line) => numbers.add(line.registrationNumberAtTime)));
  return numbers;
});

/**
 * Numbers that no one has had, by their step from 0. They follow the pattern of the last of `alsoTaken` that
 * has digits, or else of the holder who was added last, or else start at 1.
 */
export function numbersToOffer(
  state: RegisterState,
  alsoTaken: readonly string[] = [],
): (step: number) => string {
  const used = new Set([...numbersOnLines(state.distributions), ...alsoTaken]);
  identitiesIn(state.corrections).forEach(({ registrationNumber }) => used.add(registrationNumber));
  const hasDigits = (number: string): boolean => /\d/.test(registrationKey(number));
  let latest: Shareholder | undefined;
  state.shareholders.forEach((holder) => {
    used.add(holder.registrationNumber);
    holder.formerNumbers?.forEach((number) => used.add(number));
    if ((!latest || holder.createdAt >= latest.createdAt) && hasDigits(holder.registrationNumber))
      latest = holder;
  });
  const keys = [...used].map(registrationKey);
  const pattern = alsoTaken.findLast(hasDigits) ?? latest?.registrationNumber ?? '0';
  return numbersAfter(pattern, keys) ?? numbersAfter('0', keys) ?? numbersAfter('N0', keys) ?? (() => '');
}
