import { comparable } from '../input/text';
import { readNotes } from '../input/textFields';
import { PARTIES, SAME_PARTY, type Party } from '../ledger/entry';
import type { TransactionType } from '../records';
import { Cells } from './cells';
import { priceIn, quantityIn } from './figures';
import { COMPANY, TREASURY, typeWordOf } from './labels';
import { MEANING_NAMES } from './meanings';
import type { ListedParty, RowValues } from './paste';

/** `lone` is a holder whose side only the type can give. */
type Sides = Partial<Record<Party | 'lone', ListedParty>>;

const SIDES = ['from', 'to'] as const;
const WITH_ARTICLE = { issue: 'An issue', transfer: 'A transfer', buyback: 'A buyback' } as const;

const hasSide = (cells: Cells, side: Party): boolean => cells.has(side) || cells.has(`${side}Number`);

/** As written, so either side may be the company. */
function readSides(cells: Cells): Sides {
  const from = cells.party('from', 'fromNumber');
  const to = cells.party('to', 'toNumber');
  const lone = cells.layout.hasHolder && cells.party('name', 'registrationNumber', cells.holderName().name);
  if (!lone) return { from, to };
  const [hasFrom, hasTo] = [hasSide(cells, 'from'), hasSide(cells, 'to')];
  if (hasFrom && !hasTo && (from || !cells.text('type'))) return { from, to: lone };
  if (hasTo && !hasFrom && to) return { from: lone, to };
  if (!from && !to) return { lone };
  // A list that has a transfer once for each of its parties would count it twice.
  if (!(from && to) && (from ?? to)!.nameKey !== lone.nameKey)
    cells.refuse('name', 'Put them under From or To');
  return { from, to };
}

/** A type, or else `none` for a row that the user leaves out by its word. */
function readType(cells: Cells, { from, to, lone }: Sides, word?: string, sign = '+'): string | undefined {
  if (word && word !== 'trade') return word;
  if (!from && !to && !lone) return cells.refuse('to', 'Name a shareholder');
  const cell = cells.text('type');
  const hasBoth = (from && to) || (hasSide(cells, 'from') && hasSide(cells, 'to'));
  if (!lone && (cell ? word && hasBoth : sign === '+' || hasBoth))
    return from ? (to ? 'transfer' : 'buyback') : 'issue';
  const doubt = 'It may be an issue, a transfer or a buyback';
  return cells.setting(`type ${sign}${comparable(cell)}`, cell ? 'type' : 'shares', doubt);
}

/** Puts a lone holder on the side that the type needs, and refuses a side that it must have or must not have. */
function placeParties(cells: Cells, type: TransactionType, sides: Sides): Sides {
  const side = type === 'buyback' ? 'from' : 'to';
  const canMove = type !== 'transfer' && !sides[side] && !hasSide(cells, side);
  const only = sides.lone ?? (canMove && (sides.from ?? sides.to));
  const placed: Sides = only ? { [side]: only } : sides;
  for (const party of SIDES) {
    if (PARTIES[type][party] === !!placed[party]) continue;
    const need = placed[party] ? 'has no' : 'needs a';
    cells.refuse(party, `${WITH_ARTICLE[type]} ${need} shareholder under ${MEANING_NAMES[party]}`);
  }
  if (placed.from && placed.from.key === placed.to?.key) cells.refuse('to', SAME_PARTY);
  return placed;
}

export function readEntryRow(cells: Cells): RowValues {
  const { source, mayBeCompany } = cells.layout;
  const signed = quantityIn(cells);
  if (signed === 0 && cells.problems.length === 0) cells.refuse('shares', 'The quantity must be at least 1');
  const date = cells.text('date') ? cells.date() : cells.refuse('date', 'A transaction needs a date');

  const sides = readSides(cells);
  let word = typeWordOf(cells.text('type'));
  let treasury: ListedParty | undefined;
  for (const side of SIDES) {
    const party = sides[side];
    if (!party || !(source.treasury[party.key] || mayBeCompany(party.name))) continue;
    // Nothing is asked where the type, or "Company" under From, says that this side is no holder.
    const isPlain = side === 'from' ? word === 'issue' || COMPANY.test(party.name) : word === 'buyback';
    if (!isPlain) treasury = party;
    if (source.treasury[party.key] === 'no') continue;
    if (side === 'from' && TREASURY.test(party.name))
      cells.refuse(side, 'Treasury shares are never reissued');
    if (word === 'transfer') word = 'trade';
    sides[side] = undefined;
  }

  const chosen = readType(cells, sides, word, signed < 0 ? '-' : '+');
  const leftOutAs = chosen === 'none' ? 'type' : undefined;
  if (leftOutAs) cells.refuse('type', 'Write Issue, Transfer or Buyback');
  const type = leftOutAs ? undefined : (chosen as TransactionType | undefined);
  // A minus sign shows that shares leave their holder. On any other row it may undo an earlier one.
  if (signed < 0 && type && type !== 'buyback')
    cells.refuse('shares', 'Only a buyback can have a minus sign');
  const { from, lone, to = lone } = type ? placeParties(cells, type, sides) : sides;
  const quantity = Math.abs(signed);
  const price = priceIn(cells, date, quantity);
  const reference = cells.optional('reference', readNotes);
  return { type, from, to, treasury, quantity, date, price, reference, leftOutAs };
}
