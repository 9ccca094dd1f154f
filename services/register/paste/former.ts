// A list may be older than a rename, a new number or a merge. Its rows must still find their holders.
import { comparable, registrationKey, type HolderIdentity, type Shareholder } from '@/services/rules';

import { cachedByPair } from '../cached';
import { currentIdOf, holderById } from '../holders/directory';
import type { Holders, RegisterState } from '../state';

type Index = Map<string, Shareholder[]>;

const indexesOf = cachedByPair((holders: Holders, log: RegisterState['corrections']) => {
  const byName: Index = new Map();
  const byNumber: Index = new Map();
  function add(index: Index, key: string, holder: Shareholder): void {
    const known = index.get(key) ?? [];
    if (!known.includes(holder)) index.set(key, [...known, holder]);
  }
  function addPast({ id, name, registrationNumber }: HolderIdentity): void {
    const holder = holderById(holders, currentIdOf(holders, id));
    if (!holder) return;
    add(byName, comparable(name), holder);
    add(byNumber, registrationKey(registrationNumber), holder);
  }
  holders.forEach((holder) => holder.formerNames?.forEach((name) => add(byName, comparable(name), holder)));
  log.forEach((item) => {
    if (item.kind === 'holder-edited') addPast(item.before);
    if (item.kind === 'holders-merged') addPast(item.duplicate);
  });
  return { byName, byNumber };
});

export type Former = {
  named(name: string): Holders;
  numbered(number: string): Holders;
  /** Whether a holder has this name, or once had it. */
  isKnownAs(holder: Shareholder, name: string): boolean;
};

/** Finds holders by what they were once called or numbered. */
export function formerIdentities({ shareholders, corrections }: RegisterState): Former {
  const { byName, byNumber } = indexesOf(shareholders, corrections);
  const named = (name: string): Holders => (byName.size > 0 && byName.get(comparable(name))) || [];
  return {
    named,
    numbered: (number) => (byNumber.size > 0 && byNumber.get(registrationKey(number))) || [],
    isKnownAs: (holder, name) => comparable(holder.name) === comparable(name) || named(name).includes(holder),
  };
}
