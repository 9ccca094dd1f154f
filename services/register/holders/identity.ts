// The one matcher that says who a name and a number are.
import { comparable, likenessKey, registrationKey, type HolderIdentity } from '@/services/rules';

import { cachedByPair } from '../base/cached';
import type { Holders, RegisterState } from '../base/state';
import { currentIdOf, holderById, identitiesIn } from './directory';

export type IdentityDoubt =
  /** More than one holder fits. */
  | 'several'
  /** One holder has the number, and no one the name. */
  | 'other-name'
  /** One holder has the name, and no one the number. */
  | 'other-number'
  /** The first candidate has the number, and the second the name. */
  | 'crossed'
  /** One holder has the name but for accents, punctuation, word order, a title or a legal form. */
  | 'similar-name'
  /** The name is shaped like the register's numbers, and no one has it. */
  | 'unknown-number';

export type Identity = Readonly<
  | { kind: 'certain'; holder: HolderIdentity }
  | { kind: 'new' }
  | { kind: 'question'; doubt: IdentityDoubt; candidates: readonly HolderIdentity[] }
>;

type Alias = Readonly<{ holder: HolderIdentity; name: string; numberKey: string }>;
type Lookup = 'names' | 'numbers' | 'likenesses';

// Enough to choose from, and it keeps a list of namesakes from taking quadratic time.
const MOST_CANDIDATES = 5;
const NO_ONE: readonly HolderIdentity[] = [];

const shapeOf = (key: string): string => key.replace(/\d+/g, '0');

const question = (doubt: IdentityDoubt, candidates: readonly HolderIdentity[], expected = 1): Identity => ({
  kind: 'question',
  doubt: candidates.length > expected ? 'several' : doubt,
  candidates,
});

const together = (first: readonly HolderIdentity[], second: readonly HolderIdentity[]): typeof first =>
  first.length === 0 ? second : second.length === 0 ? first : [...new Set([...first, ...second])];

/** Holders by all their names and numbers. One that is made over a `base` adds to it, and leaves it unchanged. */
export class HolderMatcher {
  private readonly names = new Map<string, HolderIdentity[]>();
  private readonly numbers = new Map<string, HolderIdentity[]>();
  private readonly likenesses = new Map<string, HolderIdentity[]>();
  private readonly shapes = new Set<string>();
  private readonly otherNames = new Set<string>();
  // Most rows are found by their number, so the other lookups are filled only once they are needed.
  private readonly waitingForNames: Alias[] = [];
  private readonly waitingForShapes: Alias[] = [];

  constructor(private readonly base?: HolderMatcher) {}

  /** Makes a holder known by a name, a number or both. */
  add(holder: HolderIdentity, name: string, number = ''): void {
    const numberKey = number && registrationKey(number);
    if (numberKey) this.put('numbers', numberKey, holder);
    this.waitingForNames.push({ holder, name, numberKey });
  }

  /** Either may be ''. A name that comes alone may be a number. */
  match(name: string, number = ''): Identity {
    const numberKey = number && registrationKey(number);
    const numbered = this.find('numbers', numberKey || registrationKey(name));
    if (numberKey && numbered.length === 1 && numbered[0].name === name)
      return { kind: 'certain', holder: numbered[0] };
    this.fillNames();
    const nameKey = comparable(name);
    const named = this.find('names', nameKey);
    const fitting =
      nameKey && numberKey
        ? numbered.filter((holder) => this.isKnownAs(holder, nameKey))
        : together(numbered, named);
    if (fitting.length === 1) return { kind: 'certain', holder: fitting[0] };
    if (fitting.length > 1) return question('several', fitting);
    if (numbered.length > 0 && named.length > 0) return question('crossed', together(numbered, named), 2);
    if (numbered.length > 0) return question('other-name', numbered);
    if (named.length > 0) return question('other-number', named);
    if (!nameKey || this.names.size + (this.base?.names.size ?? 0) === 0) return { kind: 'new' };

    this.fillShapes();
    const alike = this.find('likenesses', likenessKey(name));
    if (alike.length > 0) return question('similar-name', alike);
    return /\d/.test(nameKey) && this.hasShape(shapeOf(nameKey))
      ? question('unknown-number', [])
      : { kind: 'new' };
  }

  private put(lookup: Lookup, key: string, holder: HolderIdentity): void {
    const known = this[lookup].get(key);
    if (!known) this[lookup].set(key, [holder]);
    else if ((lookup === 'numbers' || known.length < MOST_CANDIDATES) && !known.includes(holder))
      known.push(holder);
  }

  private find(lookup: Lookup, key: string): readonly HolderIdentity[] {
    return together(this.base?.find(lookup, key) ?? NO_ONE, this[lookup].get(key) ?? NO_ONE);
  }

  private isKnownAs(holder: HolderIdentity, nameKey: string): boolean {
    if (this.otherNames.has(`${holder.id} ${nameKey}`)) return true;
    return this.base ? this.base.isKnownAs(holder, nameKey) : comparable(holder.name) === nameKey;
  }

  private hasShape(shape: string): boolean {
    return this.shapes.has(shape) || !!this.base?.hasShape(shape);
  }

  private fillNames(): void {
    this.base?.fillNames();
    if (this.waitingForNames.length === 0) return;
    for (const alias of this.waitingForNames.splice(0)) {
      const { holder, name } = alias;
      if (name) this.put('names', comparable(name), holder);
      if (name && name !== holder.name) this.otherNames.add(`${holder.id} ${comparable(name)}`);
      this.waitingForShapes.push(alias);
    }
  }

  private fillShapes(): void {
    this.base?.fillShapes();
    for (const { holder, name, numberKey } of this.waitingForShapes.splice(0)) {
      if (name) this.put('likenesses', likenessKey(name), holder);
      this.shapes.add(shapeOf(numberKey));
    }
  }
}

const matcherFor = cachedByPair((holders: Holders, log: RegisterState['corrections']) => {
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

/** The matcher of a register's holders. To add to it, make another over it. */
export const holderMatcherOf = ({
  shareholders,
  corrections,
}: Pick<RegisterState, 'shareholders' | 'corrections'>): HolderMatcher =>
  matcherFor(shareholders, corrections);

export const candidatesOf = (identity: Identity): readonly HolderIdentity[] =>
  identity.kind === 'certain' ? [identity.holder] : identity.kind === 'question' ? identity.candidates : [];
