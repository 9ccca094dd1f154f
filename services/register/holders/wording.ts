import type { HolderIdentity, LoggedHolder, Shareholder } from '@/services/rules';

import { cachedBy } from '../base/cached';
import { NOT_LOGGED, type FieldTable } from '../base/fields';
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

export const HOLDER_FIELDS: FieldTable<LoggedHolder> = {
  id: NOT_LOGGED,
  name: { label: 'Name' },
  registrationNumber: { label: 'Registration number' },
  formerNames: { label: 'Former names' },
  formerNumbers: { label: 'Former numbers' },
  email: { label: 'Email' },
  address: { label: 'Address' },
  notes: { label: 'Notes' },
  archived: { label: 'Status', show: ({ archived }) => (archived ? 'archived' : 'not archived') },
  mergedIds: NOT_LOGGED,
  isStandIn: NOT_LOGGED,
  batchId: NOT_LOGGED,
  createdAt: NOT_LOGGED,
  updatedAt: NOT_LOGGED,
};
