// Who the names of a list are. Where the one matcher is not certain, the user says.
import {
  answerKey,
  LIMITS,
  Line,
  readFormerNames,
  type Choices,
  type HolderIdentity,
  type QuestionCase,
  type ShareholderDetails,
  type Subject,
  type Topic,
} from '@/services/rules';

import type { RegisterState } from '../base/state';
import { isolated } from '../base/wording';
import { holderById } from '../holders/directory';
import { candidatesOf, HolderMatcher, type Identity, type IdentityDoubt } from '../holders/identity';
import { nameAndNumber } from '../holders/wording';
import { addNewHolder, editPastedHolder, type NewHolder, type Planning } from './changes';

/** A name as a list gives it, with the first row that has it. */
export type PastedParty = Readonly<{
  key: string | number;
  line: Line;
  details: Partial<ShareholderDetails> & { name: string };
  /** Its rows cast doubt on it, whatever the matcher says. */
  isInDoubt?: boolean;
}>;

const WHO = 'who';
const NEW_HOLDER = 'new';
const CHOSEN = 'holder ';
const NAMED = 'named ';

export const answerForHolder = (id: string): string => CHOSEN + id;
export const answerForName = (name: string): string => NAMED + name;

const asking = (text: string, choices: Choices, more?: Partial<Topic>): Topic => ({
  id: WHO,
  text,
  choices: { ...choices, [NEW_HOLDER]: 'A new shareholder' },
  tool: 'holder',
  ...more,
});

const TOPICS: Readonly<Record<IdentityDoubt, Topic>> = {
  several: asking('Who is this?', {}, { isOneByOne: true }),
  'other-name': asking('Is this the holder of that number, under another name?', {
    same: 'The same holder',
    rename: 'The same, and takes this name',
  }),
  'other-number': asking('Is this the holder of that name, under another number?', {
    renumber: 'The same, and takes this number',
    same: 'The same, and keeps their number',
  }),
  crossed: asking('Is this the holder of the number, or of the name?', {
    same: 'Go by the number',
    second: 'Go by the name',
  }),
  'similar-name': asking('Is this the holder who has nearly the same name?', { same: 'The same holder' }),
  'unknown-number': asking(
    'Who has this number? No one in the register does.',
    {},
    {
      choices: { [NEW_HOLDER]: 'A new shareholder, to be named later' },
      isOneByOne: true,
    },
  ),
};

const ONLY_GIVES = asking(
  'Who is this? The name is new, and gives shares that it never got.',
  {},
  { isOneByOne: true },
);

const labelOf = ({ name, registrationNumber }: PastedParty['details']): string =>
  registrationNumber && registrationNumber !== name
    ? nameAndNumber({ id: '', name, registrationNumber })
    : isolated(name);

function subjectFor(
  { key, line, details }: PastedParty,
  known: readonly HolderIdentity[],
  choices?: Choices,
): Subject {
  const describe = (): string =>
    [`Row ${line.row.number}: ${labelOf(details)}`, ...known.map((each) => `Known as ${labelOf(each)}`)].join(
      '\n',
    );
  return { key, row: line.row.number, describe, choices };
}

/** How the user can say, unasked, that a new holder is someone else. */
export const caseOfParty = (party: PastedParty): QuestionCase => ({
  key: answerKey(WHO, party.key),
  subject: subjectFor(party, []),
});

function addAsAnswered(
  { changes }: Planning,
  matcher: HolderMatcher,
  party: PastedParty,
  name: string,
  number = '',
): NewHolder {
  const isFree = number.length <= LIMITS.registrationNumberLength && matcher.match('', number).kind === 'new';
  return addNewHolder(changes, { ...party.details, name, registrationNumber: isFree ? number : '' }, party);
}

function rename({ state, changes }: Planning, { line, details: { name } }: PastedParty, id: string): void {
  const stored = holderById(state.shareholders, id);
  const formerNames =
    stored && line.take('name', readFormerNames([...(stored.formerNames ?? []), stored.name], name));
  editPastedHolder(changes, { id, name, formerNames: formerNames ?? stored?.formerNames });
}

/** The stored or new holder that a party is. It is undefined while the user has yet to say. */
export function identifyParty(
  planning: Planning,
  matcher: HolderMatcher,
  party: PastedParty,
  identity: Identity,
): HolderIdentity | undefined {
  const { state, context, changes } = planning;
  if (!party.isInDoubt && identity.kind === 'certain') return identity.holder;
  if (!party.isInDoubt && identity.kind === 'new' && !context.questions.volunteered(WHO, party.key))
    return addNewHolder(changes, party.details, party);

  const candidates = candidatesOf(identity);
  const doubt =
    identity.kind === 'question' && (!party.isInDoubt || candidates.length === 0)
      ? identity.doubt
      : 'several';
  // A new holder's id changes with the other answers, so an answer names them as the list does.
  const answerFor = ({ id }: HolderIdentity): string =>
    answerForHolder(String(changes.holders.get(id)?.party?.key ?? id));
  const chosenIn = (answer: string): HolderIdentity | undefined =>
    candidates.find((each) => answerFor(each) === answer) ??
    (answer.startsWith(CHOSEN) ? holderById(state.shareholders, answer.slice(CHOSEN.length)) : undefined);
  const subject =
    doubt === 'several'
      ? subjectFor(party, [], Object.fromEntries(candidates.map((each) => [answerFor(each), labelOf(each)])))
      : subjectFor(party, candidates);
  const answer = context.questions.ask(
    party.isInDoubt && identity.kind === 'new' ? ONLY_GIVES : TOPICS[doubt],
    subject,
    (other) => other.startsWith(NAMED) || !!chosenIn(other),
  );
  if (answer === undefined) return undefined;

  // Only a transaction names its party by a number. In a list of holders, another row may have that number.
  const isNumber = doubt === 'unknown-number' && context.list.kind === 'entries';
  const { name, registrationNumber = isNumber ? name : undefined } = party.details;
  if (answer === NEW_HOLDER || answer.startsWith(NAMED))
    return addAsAnswered(
      planning,
      matcher,
      party,
      answer === NEW_HOLDER ? name : answer.slice(NAMED.length),
      registrationNumber,
    );
  const holder = chosenIn(answer) ?? candidates[answer === 'second' ? 1 : 0];
  if (answer === 'rename') rename(planning, party, holder.id);
  if (answer === 'renumber') editPastedHolder(changes, { id: holder.id, registrationNumber });
  return holder;
}

/** An answer that was given with the holder chooser. */
export function describeChosenHolder({ shareholders }: RegisterState, answer: string): string {
  const holder = answer.startsWith(CHOSEN) && holderById(shareholders, answer.slice(CHOSEN.length));
  return holder ? nameAndNumber(holder) : `A new shareholder, ${isolated(answer.slice(NAMED.length))}`;
}
