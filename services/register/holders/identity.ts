// The one matcher that says who a name and a number are.
import { comparable, NearNames, registrationKey, type HolderIdentity } from '@/services/rules';

import { cachedBy } from '../base/cached';
import type { RegisterState } from '../base/state';
import { currentIdOf, holderById, identitiesIn } from './directory';

export type IdentityDoubt =
  /** More than one holder fits. */
  | 'several'
  /** One holder has the number, and no one the name. */
  | 'other-name'
  /** One holder has the name, and no one the number. */
  | 'other-number'
  /** The first candidate has the name, and the second the number. */
  | 'crossed'
  /** One holder has the name but for its spelling, a typo, an initial, a title or a middle name. */
  | 'similar-name'
  /** The name is shaped like the register's numbers, and no one has it. */
  | 'unknown-number';

/** Where it is certain, the one candidate is the holder. */
export type Identity = Readonly<{
  kind: 'certain' | 'new' | IdentityDoubt;
  candidates: readonly HolderIdentity[];
}>;

type Alias = Readonly<{ holder: HolderIdentity; name: string; numberKey: string }>;

// Enough to choose from, and it keeps a list of namesakes from taking quadratic time.
const MOST_CANDIDATES = 5;
const NO_ONE: readonly HolderIdentity[] = [];
const NEW: Identity = { kind: 'new', candidates: NO_ONE };

const shapeOf = (key: string): string => key.replace(/\d+/g, '0');

const question = (doubt: IdentityDoubt, candidates: readonly HolderIdentity[], expected = 1): Identity => ({
  kind: candidates.length > expected ? 'several' : doubt,
  candidates,
});

const together = (first: readonly HolderIdentity[], second: readonly HolderIdentity[]): typeof first =>
  first.length === 0 ? second : second.length === 0 ? first : [...new Set([...first, ...second])];

function put(
  lookup: Map<string, HolderIdentity[]>,
  key: string,
  holder: HolderIdentity,
  most = Infinity,
): void {
  const known = lookup.get(key);
  if (!known) lookup.set(key, [holder]);
  else if (known.length < most && !known.includes(holder)) known.push(holder);
}

/** Holders by all their names and numbers. */
export class HolderMatcher {
  private readonly names = new Map<string, HolderIdentity[]>();
  private readonly numbers = new Map<string, HolderIdentity[]>();
  private readonly otherNames = new Set<string>();
  private readonly nearNames = new NearNames<HolderIdentity>();
  private readonly shapes = new Set<string>();
  // The last two are filled only once a name is not found. On Hermes that spares 200 of 250 ms at 6,000 holders.
  private readonly unindexed: Alias[] = [];

  /** Makes a holder known by a name, a number or both. */
  add(holder: HolderIdentity, name: string, number = ''): void {
    const numberKey = number && registrationKey(number);
    if (numberKey) put(this.numbers, numberKey, holder);
    if (name) put(this.names, comparable(name), holder, MOST_CANDIDATES);
    if (name && name !== holder.name) this.otherNames.add(`${holder.id} ${comparable(name)}`);
    this.unindexed.push({ holder, name, numberKey });
  }

  /** Either may be ''. A name that comes alone may be a number. */
  match(name: string, number = ''): Identity {
    const nameKey = comparable(name);
    const numberKey = number && registrationKey(number);
    const named = this.names.get(nameKey) ?? NO_ONE;
    const numbered = this.numbers.get(numberKey || nameKey) ?? NO_ONE;
    const hasName = (holder: HolderIdentity): boolean =>
      holder.name === name ||
      comparable(holder.name) === nameKey ||
      this.otherNames.has(`${holder.id} ${nameKey}`);
    const fitting = nameKey && numberKey ? numbered.filter(hasName) : together(numbered, named);
    if (fitting.length === 1) return { kind: 'certain', candidates: fitting };
    if (fitting.length > 1) return question('several', fitting);
    if (numbered.length > 0 && named.length > 0) return question('crossed', together(named, numbered), 2);
    if (numbered.length > 0) return question('other-name', numbered);
    if (named.length > 0) return question('other-number', named);
    return nameKey ? this.matchNearly(name, nameKey, !!numberKey) : NEW;
  }

  private matchNearly(name: string, nameKey: string, hasNumber: boolean): Identity {
    if (!hasNumber && /^[\d\s.,/#-]+$/.test(nameKey)) return question('unknown-number', []);
    if (this.names.size === 0) return NEW;
    for (const alias of this.unindexed.splice(0)) {
      if (alias.name) this.nearNames.add(alias.name, alias.holder);
      this.shapes.add(shapeOf(alias.numberKey));
    }
    // A number of its own tells a name from its near ones, but "Okafor, Ada" is the very same name.
    const near = this.nearNames.find(name, MOST_CANDIDATES, hasNumber);
    if (near.length > 0) return question('similar-name', near);
    const isNumber = !hasNumber && /\d/.test(nameKey) && this.shapes.has(shapeOf(nameKey));
    return isNumber ? question('unknown-number', []) : NEW;
  }
}

/** It is shared, so nothing may be added to it. */
export const holderMatcherOf = cachedBy(({ shareholders: holders, corrections: log }: RegisterState) => {
  const matcher = new HolderMatcher();
  holders.forEach((holder) => {
    matcher.add(holder, holder.name, holder.registrationNumber);
    holder.formerNames?.forEach((name) => matcher.add(holder, name));
    holder.formerNumbers?.forEach((number) => matcher.add(holder, '', number));
  });
  // A list can be older than a rename that kept no former name.
  identitiesIn(log).forEach(({ id, name }) => {
    const holder = holderById(holders, currentIdOf(holders, id));
    if (holder && holder.name !== name) matcher.add(holder, name);
  });
  return matcher;
});
