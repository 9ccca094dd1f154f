import { numbersAfter, registrationKey, type ShareholderDetails } from '@/services/rules';

import { suggestedNumber } from '../holders/directory';
import type { Holders } from '../state';

/**
 * Gives each holder without a number the next one, in the pattern of the list's own numbers, or else of the
 * register's, or else from 1. The result is the numbers that were offered.
 */
export function offerNumbers(holders: ShareholderDetails[], stored: Holders): string[] {
  const lacking = holders.filter(({ registrationNumber }) => !registrationNumber);
  if (lacking.length === 0) return [];
  const keys = [...stored, ...holders].flatMap(
    ({ registrationNumber }) => registrationKey(registrationNumber) || [],
  );
  const own = holders.findLast(({ registrationNumber }) => /\d/.test(registrationNumber))?.registrationNumber;

  const numberAt =
    numbersAfter(own ?? suggestedNumber(stored), keys) ??
    numbersAfter('0', keys) ??
    numbersAfter('N0', keys)!;
  return lacking.map((holder, step) => (holder.registrationNumber = numberAt(step)));
}
