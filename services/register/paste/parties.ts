// Who the names of a list are. Where the one matcher is not certain, the user says.
import {
  comparable,
  inOrder,
  inSteps,
  LIMITS,
  type HolderIdentity,
  type ListedParty,
  type ListRow,
  type Shareholder,
  type Work,
} from '@/services/rules';

import { holderById } from '../holders/directory';
import { HolderMatcher, holderMatcherOf, type Identity, type IdentityDoubt } from '../holders/identity';
import { PastePlan } from './plan';

/** A party with its rows. `isNamesake` says that the list has another holder of this very name. */
export type Listed = { key: string; party: ListedParty; rows: ListRow[]; isNamesake?: true; id?: string };

type Holders = readonly HolderIdentity[];

const asking = (kind: IdentityDoubt, candidates: Holders): Identity => ({ kind, candidates });

/** A history names its new holders again and again, so each party is compared with the earlier ones too. */
function amongEarlier(stored: Identity, earlier: HolderMatcher, { name, number }: ListedParty): Identity {
  // The list's own numbers tell its namesakes apart.
  const own = earlier.match(number ? '' : name, number);
  const isGuess = ({ kind }: Identity): boolean => kind === 'similar-name' || kind === 'unknown-number';
  if (own.kind === 'new' || (isGuess(own) && stored.kind === 'certain')) return stored;
  if (name && number) return stored.kind === 'new' ? asking('other-name', own.candidates) : stored;
  if (stored.kind === 'new' || (own.kind === 'certain' && isGuess(stored))) return own;
  const candidates = [...new Set([...stored.candidates, ...own.candidates])];
  return candidates.length > 1 ? asking('several', candidates) : stored;
}

/** The stored or new holder that a party is. It is undefined while the user has yet to say. */
function holderFor(plan: PastePlan, listed: Listed, identity: Identity): HolderIdentity | undefined {
  const { party, rows } = listed;
  const { kind, candidates } = identity;
  function addHolder(name = party.name, registrationNumber = party.number): HolderIdentity {
    const id = `new ${listed.key}`;
    return plan.newHolders.set(id, { id, name, registrationNumber }).get(id)!;
  }
  if (kind === 'certain') return candidates[0];
  if (kind === 'new' && party.name) return addHolder();

  const topic = kind === 'new' ? 'unknown-number' : kind;
  const key = `${topic} ${listed.key}`;
  const answer = plan.paste.who[key];
  const [, verb, text] = /^(\w+) ?([^]*)$/.exec(answer ?? '') ?? [];
  let holder: HolderIdentity | undefined;
  if (verb === 'same' || verb === 'renumber') holder = candidates[0];
  if (verb === 'holder') holder = plan.holder(text);
  if (verb === 'new') holder = addHolder();
  if (verb === 'named') {
    const named = holderMatcherOf(plan.state).match(text);
    const number = party.number || (topic === 'unknown-number' ? party.name : '');
    holder = named.kind === 'certain' ? named.candidates[0] : addHolder(text, number);
  }
  // An answer lapses if the holder whom it names is gone.
  plan.doubts.push({ kind: 'who', topic, key, rows, party, candidates, answer: holder && answer });
  return holder;
}

/** Offers a name or a number, unless the holder has it or had it: then the list is the older of the two. */
function offerIdentity({ paste, updates }: PastePlan, party: ListedParty, holder: Shareholder): void {
  const { name, registrationNumber, formerNames = [], formerNumbers = [] } = holder;
  const known = ['', name, ...formerNames, registrationNumber, ...formerNumbers].map(comparable);
  const hasRoom = formerNames.length < LIMITS.formerNames;
  if (paste.kind === 'holders' && hasRoom && !known.includes(party.nameKey))
    updates.push({ holder, detail: 'name', value: party.name });
  if (!known.includes(party.numberKey))
    updates.push({ holder, detail: 'registrationNumber', value: party.number });
}

/** Gives each party its holder's id, and adds the holders who are new. */
export function* identify(plan: PastePlan, parties: readonly Listed[]): Work<void> {
  const isHistory = plan.paste.kind === 'entries';
  const stored = holderMatcherOf(plan.state);
  const matched: { listed: Listed; found: Identity; turn: number }[] = [];
  const claims = new Map<HolderIdentity, number>();
  yield* inSteps(parties, (listed) => {
    const found = stored.match(listed.party.name, listed.party.number);
    // Names with numbers go first, so that a name alone can find their holders. Then comes the usual spelling.
    const isDistinct = !!listed.party.number || !isHistory;
    const turn = found.kind === 'other-name' ? 1 : isDistinct ? 0 : 2 + 1 / listed.rows.length;
    const claimed = found.candidates[0];
    if (claimed && turn === 0) claims.set(claimed, (claims.get(claimed) ?? 0) + 1);
    matched.push({ listed, found, turn });
  });

  const earlier = new HolderMatcher();
  const numberKeys = new Map<HolderIdentity, string>();
  const inTurn = inOrder(matched, (a, b) => a.turn - b.turn);
  yield* inSteps(inTurn, ({ listed, found, turn }) => {
    const { party } = listed;
    const first = found.candidates[0];
    let identity = found;
    // Where the list gives the number's holder another number, this row is someone else.
    if (turn === 1 && (numberKeys.get(first) ?? party.numberKey) !== party.numberKey)
      identity = stored.match(party.name);
    // One tap for all must not make one holder of two that the list tells apart.
    if (turn === 0 && claims.get(first)! > 1 && (found.kind !== 'certain' || listed.isNamesake))
      identity = asking('several', found.candidates);
    if (isHistory) identity = amongEarlier(identity, earlier, party);

    const holder = holderFor(plan, listed, identity);
    listed.id = holder?.id;
    if (!holder || identity.kind === 'certain') return;
    if (isHistory) earlier.add(holder, party.name, party.number);
    const known = holderById(plan.state.shareholders, holder.id);
    if (known && party.number) numberKeys.set(known, party.numberKey);
    if (known) offerIdentity(plan, party, known);
  });
}
