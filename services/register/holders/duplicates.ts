import { isRename } from '@/services/rules';

import type { RegisterState } from '../base/state';
import { isolated } from '../base/wording';
import { holderMatcherOf } from './identity';
import { nameAndNumber, numberLabel } from './wording';

/** The notice in the form of holder `id`, where a name or a number may be someone else's. Give one of the two. */
export function describeLookalike(
  state: RegisterState,
  name: string,
  number: string,
  id?: string,
): string | undefined {
  const identity = holderMatcherOf(state).match(name, number);
  const other = identity.candidates.find((holder) => holder.id !== id);
  if (!other) return undefined;
  if (name && !isRename(other.name, name)) {
    return `Another shareholder has this name (${isolated(numberLabel(other.registrationNumber))}). You can still save.`;
  }
  const isSimilar = name && identity.kind === 'similar-name';
  return `${nameAndNumber(other)} ${isSimilar ? 'has a similar name' : `once had this ${name ? 'name' : 'number'}`}. You can still save.`;
}
