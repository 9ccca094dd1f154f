import { comparable, readNotes, readOptional, readQuantity } from '../input';
import { PARTIES, SAME_PARTY, type Party } from '../ledger';
import { LIMITS } from '../limits';
import type { TransactionType } from '../records';
import type { PastedList } from './list';
import type { RowProblem, RowReader } from './row';
import { doubt } from './rowShape';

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

// A cancellation, a conversion and a split are left out on purpose: none of them is one of the three.
const TYPE_WORDS: readonly (readonly [TransactionType, RegExp])[] = [
  [
    'issue',
    /^(new|original|initial|bonus|rights|scrip|founders?)?(issu(e|ed|ance)|allot(ment|ted)?|subscription)$/,
  ],
  ['issue', /^(new|incorporation|openingbalance)$/],
  [
    'transfer',
    /^(transfer(red)?|xfer|(secondary)?sale|sold|purchased?|gift(ed)?|transmission|inheritance|assignment)$/,
  ],
  ['buyback', /^(buyback|boughtback|repurchased?|redemption|redeem(ed)?|withdrawal|purchaseown)$/],
];

function typeNamed(cell: string): TransactionType | undefined {
  const plain = cell.toLowerCase();
  if (plain === 'issue' || plain === 'transfer' || plain === 'buyback') return plain;
  const word = comparable(cell).replace(/\b(shares?|stock|of)\b|[\s._-]/g, '');
  return TYPE_WORDS.find(([, pattern]) => pattern.test(word))?.[0];
}

const COMPANY =
  /^\(?(the )?(company|society|co-?op(erative)?|corporation|issuer|(company )?treasury|unissued|allotment|(new|original) (issue|issuance|shares))( shares| stock)?\)?$/i;

const NUMBER_OF = { from: 'fromNumber', to: 'toNumber' } as const;
const SIDE_NAMES = { from: 'From', to: 'To' } as const;
const WITH_ARTICLE = { issue: 'An issue', transfer: 'A transfer', buyback: 'A buyback' } as const;

/** A holder's name or number, or nothing where the cell is empty or names the company. */
function holderIn(row: RowReader, meaning: Party | 'party'): string {
  const text = row.text(meaning) || (meaning === 'party' ? '' : row.text(NUMBER_OF[meaning]));
  const { companyName } = row.context.options;
  if (!text || COMPANY.test(text) || (companyName && comparable(text) === comparable(companyName))) return '';
  return text.includes('\n') ? text.replace(/\s+/g, ' ') : text;
}

function readType(row: RowReader, from: string, to: string): TransactionType | undefined {
  if (row.has('type')) {
    return typeNamed(row.text('type')) ?? row.refuse('type', 'The type must be Issue, Transfer or Buyback');
  }
  if (from) return to ? 'transfer' : 'buyback';
  return to ? 'issue' : row.refuse(row.has('to') ? 'to' : 'from', 'Name a shareholder under From or To');
}

function readParty(row: RowReader, type: TransactionType, side: Party, text: string): string | undefined {
  const meaning = row.has(side) ? side : row.has(NUMBER_OF[side]) ? NUMBER_OF[side] : 'type';
  if (PARTIES[type][side] === !!text) {
    return text ? row.take(meaning, readOptional(text, 'A name', LIMITS.nameLength)) : undefined;
  }
  const cause = text
    ? `has no shareholder under ${SIDE_NAMES[side]}. Clear the cell, or change the type`
    : `needs a shareholder under ${SIDE_NAMES[side]}. Name one, or change the type`;
  return row.refuse(meaning, `${WITH_ARTICLE[type]} ${cause}`);
}

function numberOf(row: RowReader, side: Party): string | undefined {
  return row.optional(NUMBER_OF[side], (text) =>
    readOptional(text, 'A registration number', LIMITS.registrationNumberLength),
  );
}

export function readEntryRow(row: RowReader): PastedEntry {
  const { readDate, options } = row.context;
  const date = row.take('date', readDate(row.written('date')));
  const written = { from: holderIn(row, 'from'), to: holderIn(row, 'to') };
  const type = readType(row, written.from, written.to);
  if (type && row.has('party')) {
    const open = (['from', 'to'] as const).filter((side) => PARTIES[type][side] && !written[side]);
    if (open.length === 1) written[open[0]] = holderIn(row, 'party');
  }
  const from = type && readParty(row, type, 'from', written.from);
  const to = type && readParty(row, type, 'to', written.to);
  const fromNumber = from && numberOf(row, 'from');
  const toNumber = to && numberOf(row, 'to');
  if (from && to && comparable(fromNumber ?? from) === comparable(toNumber ?? to)) {
    row.refuse(
      'to',
      fromNumber && toNumber ? SAME_PARTY : `${SAME_PARTY}. If two have this name, give their numbers`,
    );
  }
  const price = row.price();
  return {
    date: date ?? '',
    type: type ?? 'issue',
    from,
    fromNumber,
    to,
    toNumber,
    quantity: row.take('shares', readQuantity(row.written('shares'), options.marks)) ?? 0,
    pricePerShare: price?.amount,
    priceCurrency: price?.currency,
    reference: row.optional('reference', readNotes),
  };
}

const OTHER_EVENT =
  /^((share|stock|option|warrant|reverse) )*(grant(ed)?|split|conversion|cancell?(ation|ed)|consolidation|subdivision)$/i;

/** Where the parties give the type, another cell may say that it is something else. */
export function doubtAboutType(
  { layout }: PastedList,
  reader: RowReader,
  { type }: PastedEntry,
): RowProblem | undefined {
  if (reader.has('type') || reader.problems.length > 0) return undefined;
  const column = reader.row.cells.findIndex((cell, at) => {
    const isFree = (layout.meanings[at] ?? 'reference') === 'reference' && /^[a-z][a-z -]{3,30}$/i.test(cell);
    // The company sells and buys too.
    return (
      isFree &&
      (OTHER_EVENT.test(cell) ||
        ((typeNamed(cell) ?? type) !== type && !/sale|sold|purchase|new/i.test(cell)))
    );
  });
  return column < 0
    ? undefined
    : doubt(
        `By its parties this is ${WITH_ARTICLE[type].toLowerCase()}, but this cell says otherwise`,
        column,
      );
}
