// The numbers that holders have had, and those that can be offered.
import { isRename, numbersAfter, registrationKey, type Payee, type Shareholder } from '@/services/rules';

import { cachedBy } from '../cached';
import type { Holders, RegisterState } from '../state';
import { currentIdOf, holderById, identitiesIn } from './directory';

/** The holder with one more former number, unless they have it or had it already. */
export function withFormerNumber(holder: Shareholder, number: string): Shareholder {
  const { registrationNumber, formerNumbers = [] } = holder;
  if (number === registrationNumber) return holder;
  const isKnown = [registrationNumber, ...formerNumbers]
    .map(registrationKey)
    .includes(registrationKey(number));
  return isKnown ? holder : { ...holder, formerNumbers: [...formerNumbers, number] };
}

/** Before format 3, only the log kept a holder's former numbers. */
export function withLoggedNumbers(holders: Holders, log: RegisterState['corrections']): Holders {
  const changed = new Map<string, Shareholder>();
  for (const { id, registrationNumber } of identitiesIn(log)) {
    const currentId = currentIdOf(holders, id);
    const holder = changed.get(currentId) ?? holderById(holders, currentId);
    const next = holder && withFormerNumber(holder, registrationNumber);
    if (next && next !== holder) changed.set(currentId, next);
  }
  return changed.size === 0 ? holders : holders.map((holder) => changed.get(holder.id) ?? holder);
}

// A payout line can be the only trace of a number.
const payeesByNumber = cachedBy((distributions: RegisterState['distributions']) => {
  const payees = new Map<string, Payee>();
  distributions.forEach(({ lines }) =>
    lines.forEach((line) => payees.set(line.registrationNumberAtTime, line)),
  );
  return payees;
});

/** The id that a new holder had when they were paid under this name and number, if they were deleted since. */
export function idOfDeletedPayee(
  { shareholders, distributions }: RegisterState,
  name: string,
  number: string,
): string | undefined {
  const payee = payeesByNumber(distributions).get(number);
  if (!payee || isRename(payee.nameAtTime, name)) return undefined;
  return holderById(shareholders, currentIdOf(shareholders, payee.shareholderId))
    ? undefined
    : payee.shareholderId;
}

/**
 * Numbers that no one has had, by their step from 0. They follow the pattern of the last of `alsoTaken` that
 * has digits, or else of the holder who was added last, or else start at 1.
 */
export function numbersToOffer(
  state: RegisterState,
  alsoTaken: readonly string[] = [],
): (step: number) => string {
  const used = new Set([...payeesByNumber(state.distributions).keys(), ...alsoTaken]);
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
