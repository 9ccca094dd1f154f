// A list of transactions against the register.
import {
  comparable,
  inSteps,
  Line,
  oldestFirst,
  partiesOf,
  registrationKey,
  type EntryRecord,
  type ListReading,
  type Movement,
  type Party,
  type Work,
} from '@/services/rules';

import type { Refusal } from '../base/refusal';
import { describeRefusal } from '../corrections/refusalWording';
import { holderById } from '../holders/directory';
import { HolderMatcher, holderMatcherOf } from '../holders/identity';
import { newEntry, type PasteChanges, type Planning } from './changes';
import { askAboutOpeningShares } from './countedRows';
import { identifyParty, type PastedParty } from './parties';
import { markStoredRows } from './storedRows';

/** A row with its parties as holders. A field is missing or empty where its cell cannot be read. */
export type EntryCandidate = EntryRecord & Movement;

const SIDES = ['from', 'to'] as const;

type ListedParty = PastedParty & { receives: boolean; id?: string };

/** The parties of each record. A party is listed once, however its rows space or capitalize it. */
function* listParties(
  records: readonly EntryRecord[],
): Work<{ parties: ListedParty[]; sides: Partial<Record<Party, ListedParty>>[] }> {
  const byKey = new Map<string, ListedParty>();
  function partyFor(line: Line, name?: string, registrationNumber?: string): ListedParty | undefined {
    if (!name) return undefined;
    const key = registrationNumber
      ? `${comparable(name)}\n${registrationKey(registrationNumber)}`
      : comparable(name);
    if (!byKey.has(key))
      byKey.set(key, { key, line, details: { name, registrationNumber }, receives: false });
    return byKey.get(key);
  }
  const sides: Partial<Record<Party, ListedParty>>[] = [];
  yield* inSteps(records, ({ line, value }) => {
    const from = partyFor(line, value.from, value.fromNumber);
    const to = partyFor(line, value.to, value.toNumber);
    if (to) to.receives = true;
    sides.push({ from, to });
  });
  return { parties: [...byKey.values()], sides };
}

function* identifyParties(planning: Planning, parties: readonly ListedParty[]): Work<void> {
  const matcher = new HolderMatcher(holderMatcherOf(planning.state));
  const hasNumber = ({ details }: ListedParty): boolean =>
    !!details.registrationNumber && details.registrationNumber !== details.name;
  // Names with numbers come first, so that a name alone can find the holder whom they add.
  const ordered = [...parties.filter(hasNumber), ...parties.filter((party) => !hasNumber(party))];
  yield* inSteps(ordered, (party) => {
    const { registrationNumber: number } = party.details;
    const name = party.details.name === number ? '' : party.details.name;
    let identity = matcher.match(name, number);
    // The list's own numbers tell its new namesakes apart.
    if (
      name &&
      number &&
      matcher.match('', number).kind === 'new' &&
      holderMatcherOf(planning.state).match(name, number).kind === 'new'
    )
      identity = { kind: 'new' };
    if (!name && identity.kind === 'new')
      identity = { kind: 'question', doubt: 'unknown-number', candidates: [] };
    // A new holder who only ever gives shares is most likely a name that is spelt another way.
    const isInDoubt = identity.kind === 'new' && !party.receives && !number;
    const holder = identifyParty(planning, matcher, isInDoubt ? { ...party, isInDoubt } : party, identity);
    party.id = holder?.id;
    if (!holder || identity.kind === 'certain') return;
    const isOwnNumber = !!number && matcher.match('', number).kind === 'new';
    matcher.add(holder, name, isOwnNumber ? number : holder.registrationNumber);
  });
}

function checkParties({ state, context }: Planning, candidate: EntryCandidate): void {
  const { line } = candidate;
  const refuseSide = (side: Party, refusal: Refusal): void =>
    line.refuse(line.has(side) ? side : 'name', describeRefusal(refusal, state, context.options.marks));
  if (candidate.fromShareholderId === candidate.toShareholderId) refuseSide('to', { rule: 'same-party' });
  for (const side of SIDES) {
    const holder = holderById(state.shareholders, candidate[`${side}ShareholderId`]);
    if (holder?.archived) refuseSide(side, { rule: 'archived-party', holder });
  }
}

/** A name whose rows are all left out, or stored already, adds no holder. */
function dropUnusedHolders({ holders, entries }: PasteChanges): void {
  const named = new Set<string | undefined>();
  entries.forEach(({ entry }) => named.add(entry.fromShareholderId).add(entry.toShareholderId));
  holders.forEach(({ id }) => named.has(id) || holders.delete(id));
}

/** Gives the holders who are named in rows that add no entry yet. */
export function* planEntries(planning: Planning, reading: ListReading<EntryRecord>): Work<Set<string>> {
  const records = reading.records.filter(({ line }) => line.isRecord());
  const { parties, sides } = yield* listParties(records);
  yield* identifyParties(planning, parties);

  const candidates = records.map(({ line, value }, index): EntryCandidate => {
    const { from, to } = sides[index];
    if ((from && !from.id) || (to && !to.id)) line.follow(undefined);
    return {
      line,
      value,
      date: value.date,
      quantity: value.quantity,
      fromShareholderId: from?.id,
      toShareholderId: to?.id,
    };
  });
  markStoredRows(
    planning,
    candidates.filter(({ line }) => !line.isWaiting),
  );
  askAboutOpeningShares(
    planning,
    candidates.filter(({ line }) => line.isReady()),
  );

  yield* inSteps(oldestFirst(candidates.filter(({ date }) => date)), (candidate) => {
    const { line, value } = candidate;
    if (line.isStored || !line.isReady()) return;
    checkParties(planning, candidate);
    if (line.problems.length === 0)
      planning.changes.entries.push(newEntry(line, value.type!, candidate, value));
  });
  dropUnusedHolders(planning.changes);
  return new Set(
    candidates.filter(({ line }) => line.problems.length > 0 && !line.isStored).flatMap(partiesOf),
  );
}
