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
 * Numbers that no one has had, by their step from 0. They follow the present numbers, in the pattern of the last
 * of `alsoTaken` that has digits, or else of the holder who was added last, or else start at 1.
 */
export function numbersToOffer(
  state: RegisterState,
  alsoTaken: readonly string[] = [],
): (step: number) => string {
  const hasDigits = (number: string): boolean => /\d/.test(registrationKey(number));
  const present = [...alsoTaken];
  const former = [...numbersOnLines(state.distributions)];
  identitiesIn(state.corrections).forEach(({ registrationNumber }) => former.push(registrationNumber));
  let latest: Shareholder | undefined;
  state.shareholders.forEach((holder) => {
    present.push(holder.registrationNumber);
    holder.formerNumbers?.forEach((number) => former.push(number));
    if ((!latest || holder.createdAt >= latest.createdAt) && hasDigits(holder.registrationNumber))
      latest = holder;
  });
  const keys = present.map(registrationKey);
  const pattern = alsoTaken.findLast(hasDigits) ?? latest?.registrationNumber ?? '0';
  const numberAt = numbersAfter(pattern, keys) ?? numbersAfter('0', keys) ?? numbersAfter('N0', keys);
  if (!numberAt) return () => '';

  const formerKeys = new Set(former.map(registrationKey));
  const free: string[] = [];
  let tried = 0;
  return (step) => {
    while (free.length <= step) {
      const number = numberAt(tried++);
      if (!formerKeys.has(registrationKey(number))) free.push(number);
    }
    return free[step];
  };
}
