import type { HolderIdentity, Shareholder } from '@/services/rules';

import { cachedBy } from '../base/cached';
import type { RegisterState } from '../base/state';
import { isolated } from '../base/wording';
import { currentIdOf, holderById, identitiesIn, namesakesOf } from './directory';

export const nameAndNumber = (holder: HolderIdentity): string =>
  `${isolated(holder.name)} · ${isolated(numberLabel(holder.registrationNumber))}`;

/** A registration number that stands alone. One with no letter could be taken for a count of shares. */
export const numberLabel = (registrationNumber: string): string =>
  /\p{L}/u.test(registrationNumber) ? registrationNumber : `No. ${registrationNumber}`;

/** A party of an entry, if there is one. */
export function describeParty({ shareholders }: RegisterState, id?: string): string | undefined {
  const holder = holderById(shareholders, id);
  return holder && nameAndNumber(holder);
}

const departedHolders = cachedBy(
  (log: RegisterState['corrections']) => new Map(identitiesIn(log).map((each) => [each.id, each])),
);

/** A holder's name, with their number where someone else has the same name or they have left the register. */
export function holderLabel({ shareholders, corrections }: RegisterState, id: string): string {
  const holder = holderById(shareholders, id);
  if (holder)
    return namesakesOf(shareholders, holder.name).length > 1 ? nameAndNumber(holder) : isolated(holder.name);
  const departed =
    departedHolders(corrections).get(id) ?? holderById(shareholders, currentIdOf(shareholders, id));
  return departed ? nameAndNumber(departed) : 'a deleted shareholder';
}

export const describeUnarchiving = (holder: Shareholder): string =>
  `${nameAndNumber(holder)} is archived. This unarchives them.`;
