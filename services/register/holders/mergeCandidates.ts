import type { Shareholder } from '@/services/rules';

import type { Holders } from '../base/state';
import { listedHolders, namesakesOf } from './directory';

/** Whom a holder could be merged with: first those who share a name, a former name or the email, then the rest. */
export function mergeCandidates(holders: Holders, holder: Shareholder): Holders {
  const { name, formerNames = [], email } = holder;
  const namesakes = new Set([name, ...formerNames].flatMap((each) => namesakesOf(holders, each)));
  const isLikely = (other: Shareholder): boolean =>
    namesakes.has(other) || !!other.formerNames?.includes(name) || (!!email && other.email === email);
  const others = listedHolders(holders).filter((other) => other.id !== holder.id);
  return others.filter(isLikely).concat(others.filter((other) => !isLikely(other)));
}
