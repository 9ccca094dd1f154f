import type { ShareholderDetails } from '@/services/rules';

import { numbersToOffer } from '../holders/numbers';
import type { RegisterState } from '../state';

/** Gives each holder without a number the next one. The result is the numbers that were offered. */
export function offerNumbers(holders: ShareholderDetails[], state: RegisterState): string[] {
  const lacking = holders.filter(({ registrationNumber }) => !registrationNumber);
  if (lacking.length === 0) return [];
  const numberAt = numbersToOffer(
    state,
    holders.map(({ registrationNumber }) => registrationNumber),
  );
  return lacking.map((holder, step) => (holder.registrationNumber = numberAt(step)));
}
