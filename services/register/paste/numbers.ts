import { nextRegistrationNumber, registrationKey, type ShareholderDetails } from '@/services/rules';

import { suggestedNumber } from '../queries/directory';
import type { Holders } from '../state';

/** Counts on from `first`, in the digits that differ in `second`. */
function seriesFrom(first: string, second: string): (step: number) => string {
  let kept = 0;
  while (first[first.length - 1 - kept] === second[second.length - 1 - kept]) kept++;
  const after = first.slice(first.length - kept);
  const [, before, counter] = /^([^]*?)(\d{1,15})$/.exec(first.slice(0, first.length - kept))!;
  return (step) => before + String(Number(counter) + step).padStart(counter.length, '0') + after;
}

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

  const seriesLike = (pattern: string): ((step: number) => string) | undefined => {
    const first = nextRegistrationNumber(pattern, keys);
    const second = first && nextRegistrationNumber(first, [...keys, registrationKey(first)]);
    return second ? seriesFrom(first, second) : undefined;
  };
  const numberAt = seriesLike(own ?? suggestedNumber(stored)) ?? seriesLike('0') ?? seriesFrom('N1', 'N2');
  return lacking.map((holder, step) => (holder.registrationNumber = numberAt(step)));
}
