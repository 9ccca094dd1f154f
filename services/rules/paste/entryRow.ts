import { registrationKey } from '../holders/registrationNumber';
import type { Reading } from '../input';
import { comparable } from '../input/text';
import { readNotes } from '../input/textFields';
import { PARTIES, SAME_PARTY, type Party } from '../ledger/entry';
import { LIMITS } from '../limits';
import type { TransactionType } from '../records';
import { readType, WITH_ARTICLE, type SideKind } from './entryType';
import { chooseName, MAY_BE_TREASURY } from './holderRow';
import { isHardlyAName, namesCompany, namesTreasury } from './labels';
import { Line } from './line';
import { MEANING_NAMES, NUMBER_OF, type Meaning } from './meanings';
import { COUNT_OR_NOT, KEEP, LEAVE_OUT, type Topic } from './questions';
import { describeSheetRow, excerpt, isBlank } from './sheet';

/** `from` and `to` are a name or a number, as written. A list that gives both has the number beside it. */
export type PastedEntry = {
  date: string;
  type: TransactionType;
  from?: string;
  fromNumber?: string;
  to?: string;
  toNumber?: string;
  quantity: number;
  pricePerShare?: string;
  priceCurrency?: string;
  reference?: string;
};

/** A field of `value` is missing or empty where the line has a problem with it, or waits for an answer. */
export type EntryRecord = Readonly<{
  line: Line;
  value: Omit<PastedEntry, 'type'> & { type?: TransactionType };
}>;

type Side = Readonly<{ kind: SideKind; meaning: Meaning; name?: string; number?: string }>;

const NAME_OR_NO_ONE: Topic = {
  text: 'Is this word a shareholder’s name, or does it mean no one?',
  choices: { [KEEP]: 'A shareholder', empty: 'No one' },
};
const FROM_TREASURY: Topic = {
  text: 'What should become of shares that come from treasury?',
  advice:
    'Treasury shares are never reissued. An issue draws on unissued shares, and leaves treasury as it is.',
  choices: { [LEAVE_OUT]: 'Leave out', [KEEP]: 'Issue new shares' },
};
const THIRD_PARTY: Topic = {
  text: 'Does this row count? It names a shareholder beside From and To.',
  advice: 'A transfer that the list has once for each of its parties must count only once.',
  choices: COUNT_OR_NOT,
  tool: 'mend',
};

function kindOf(line: Line, name: string): SideKind {
  const { options, isLikeCompany } = line.context;
  const ask = (topic: Topic): string | undefined =>
    line.ask(topic, {
      key: comparable(name),
      describe: () => `“${excerpt(name)}”\n${describeSheetRow(line.row)}`,
    });
  if (!name) return 'empty';
  if (isBlank(name) || isHardlyAName(name)) return ask(NAME_OR_NO_ONE) === KEEP ? 'holder' : 'empty';
  if (namesTreasury(name)) return 'treasury';
  if (namesCompany(name)) return 'company';
  if (!isLikeCompany(name)) return 'holder';
  return comparable(name) !== comparable(options.companyName!) && ask(MAY_BE_TREASURY) === KEEP
    ? 'holder'
    : 'company';
}

function readSide(line: Line, meaning: Meaning, numberMeaning: Meaning, written = line.name(meaning)): Side {
  const number = line.registrationNumber(numberMeaning);
  const text = written || (number ?? '');
  const kind = kindOf(line, text);
  if (kind !== 'holder') return { kind, meaning };
  const name = line.identifier(meaning, text, 'A name', LIMITS.nameLength);
  return { kind, meaning, name, number };
}

const isSame = (one: Side, other: Side): boolean =>
  one.number && other.number
    ? registrationKey(one.number) === registrationKey(other.number)
    : !!one.name && !!other.name && comparable(one.name) === comparable(other.name);

/** A row's two sides. `lone` is a party whom only the type can place. */
function readSides(line: Line): Record<Party, Side> & { lone?: Side } {
  const sides = { from: readSide(line, 'from', 'fromNumber'), to: readSide(line, 'to', 'toNumber') };
  if (!line.context.hasLoneParty) return sides;
  const { name } = chooseName(line);
  const lone = readSide(line, 'name', 'registrationNumber', name);
  const columns = (['from', 'to'] as const).filter((side) => line.has(side) || line.has(NUMBER_OF[side]));
  if (lone.kind === 'empty') return sides;
  if (columns.length === 0) return { ...sides, lone };
  // A number that comes without a name belongs to the only holder in its row.
  const holders = columns.filter((side) => sides[side].kind === 'holder');
  if (!name && holders.length === 1)
    return {
      ...sides,
      [holders[0]]: { ...sides[holders[0]], number: sides[holders[0]].number ?? lone.number },
    };
  if (columns.length === 2) {
    if (lone.kind !== 'holder' || isSame(lone, sides.from) || isSame(lone, sides.to)) return sides;
    line.ask(THIRD_PARTY);
    const open = columns.filter((side) => sides[side].kind === 'empty');
    return !name || open.length === 0 ? sides : { ...sides, [open.length === 1 ? open[0] : 'lone']: lone };
  }
  const [side] = columns;
  const isPlaced = sides[side].kind !== 'empty' || (side === 'from' && !line.has('type'));
  return { ...sides, [!isPlaced ? 'lone' : side === 'from' ? 'to' : 'from']: lone };
}

function checkSides(line: Line, type: TransactionType, sides: Record<Party, Side>): void {
  for (const party of ['from', 'to'] as const) {
    const { kind, meaning } = sides[party];
    if (PARTIES[type][party] === (kind === 'holder')) continue;
    const cause =
      kind === 'holder'
        ? `has no shareholder under ${MEANING_NAMES[party]}. Clear the cell, or change the type`
        : `needs a shareholder under ${MEANING_NAMES[party]}. Name one, or change the type`;
    line.refuse(line.has(meaning) ? meaning : 'type', `${WITH_ARTICLE[type]} ${cause}`);
  }
  const { from, to } = sides;
  if (type === 'issue' && from.kind === 'treasury') line.ask(FROM_TREASURY);
  if (isSame(from, to))
    line.refuse(
      to.meaning,
      from.number && to.number ? SAME_PARTY : `${SAME_PARTY}. If two have this name, give their numbers`,
    );
}

export function readEntryRow(line: Line, date: Reading<string> | undefined): EntryRecord {
  if (!line.text('date')) line.refuse('date', 'A transaction needs a date');
  const day = date && line.take('date', date);
  const sides = readSides(line);
  const type = readType(line, sides.from.kind, sides.to.kind, !!sides.lone);
  if (sides.lone) sides[type === 'buyback' ? 'from' : 'to'] = sides.lone;
  if (type && !line.isWaiting) checkSides(line, type, sides);
  if (line.take('shares', line.shares) === 0) line.refuse('shares', 'The quantity must be at least 1');
  const price = line.price(day);
  const reference = line.text('reference');
  const value = {
    date: day ?? '',
    type,
    from: sides.from.name,
    fromNumber: sides.from.number,
    to: sides.to.name,
    toNumber: sides.to.number,
    quantity: Math.abs(line.count()),
    pricePerShare: price?.amount,
    priceCurrency: price?.currency,
    reference: reference ? line.take('reference', readNotes(reference)) : undefined,
  };
  return { line, value };
}
