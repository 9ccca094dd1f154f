// Which of the three types a pasted transaction is.
import { comparable } from '../input/text';
import type { TransactionType } from '../records';
import { Line } from './line';
import { KEEP, LEAVE_OUT, type Topic } from './questions';
import { excerpt } from './sheet';

/** Who stands on a side of a row: a holder, the company under any of its names, or no one. */
export type SideKind = 'holder' | 'company' | 'treasury' | 'empty';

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

// The company sells and buys too, so these words leave the type to the parties.
const TRADE = /sale|sold|^(share |stock )?purchase(?! (of )?own)/i;
const OTHER_EVENT =
  /^((share|stock|option|warrant|reverse) )*(grant(ed)?|split|conversion|cancell?(ation|ed)|consolidation|subdivision)$/i;

const ISSUE_OR_BUYBACK = { issue: 'Issue', buyback: 'Buyback', [LEAVE_OUT]: 'Leave out' };
const ONE_PARTY = 'A transfer needs both its parties in one row, under From and To.';
const UNTYPED: Topic = {
  text: 'What is a row that names one shareholder?',
  advice: ONE_PARTY,
  choices: ISSUE_OR_BUYBACK,
};
const UNTYPED_MINUS: Topic = {
  text: 'What is a row whose shares have a minus sign?',
  advice: ONE_PARTY,
  choices: ISSUE_OR_BUYBACK,
};
const TYPED_MINUS: Topic = {
  text: 'Does the minus sign only show that the shares leave their holder?',
  choices: { [KEEP]: 'Yes, count them', [LEAVE_OUT]: 'Leave out' },
  tool: 'mend',
};

export const WITH_ARTICLE = { issue: 'An issue', transfer: 'A transfer', buyback: 'A buyback' } as const;

const asType = (answer?: string): TransactionType | undefined =>
  answer === LEAVE_OUT ? undefined : (answer as TransactionType | undefined);

function typeByParties(from: SideKind, to: SideKind): TransactionType | undefined {
  if (from === 'holder') return to === 'holder' ? 'transfer' : 'buyback';
  return to === 'holder' ? 'issue' : undefined;
}

function typeByWord(line: Line, from: SideKind, to: SideKind): TransactionType | undefined {
  const word = line.text('type');
  if (!word) return line.refuse('type', 'The type must be Issue, Transfer or Buyback');
  const named = typeNamed(word);
  if (named && named !== 'transfer') return named;
  if (named && from !== 'empty' && to !== 'empty') return typeByParties(from, to) ?? named;
  if (named && !TRADE.test(word)) return named;
  if (named && from === 'holder' && line.has('to') && /purchase/i.test(word)) return 'buyback';
  const choices = { issue: 'Issue', transfer: 'Transfer', buyback: 'Buyback', [LEAVE_OUT]: 'Leave out' };
  return asType(line.ask({ text: `What is a row of the type “${excerpt(word)}”?`, choices }));
}

/** Where the parties give the type, another cell may say that it is something else. */
function askAboutOtherCells(line: Line, type: TransactionType): void {
  const saysOtherwise = (cell: string, column: number): boolean =>
    (line.context.meanings[column] ?? 'reference') === 'reference' &&
    /^[a-z][a-z -]{3,30}$/i.test(cell) &&
    (OTHER_EVENT.test(cell) ||
      ((typeNamed(cell) ?? type) !== type && !TRADE.test(cell) && !/^new$/i.test(cell)));
  if (!line.cells.some(saysOtherwise)) return;
  line.ask({
    text: `Is this ${WITH_ARTICLE[type].toLowerCase()}? Its parties say so, but another cell does not.`,
    choices: { [KEEP]: WITH_ARTICLE[type], [LEAVE_OUT]: 'Leave out' },
    tool: 'mend',
  });
}

/** `hasLoneParty` says that the row names a holder whose side only the type can give. */
export function readType(
  line: Line,
  from: SideKind,
  to: SideKind,
  hasLoneParty: boolean,
): TransactionType | undefined {
  const isNegative = line.count() < 0;
  const isTyped = line.has('type');
  if (!isTyped && hasLoneParty) return asType(line.ask(isNegative ? UNTYPED_MINUS : UNTYPED));
  const type = isTyped
    ? typeByWord(line, from, to)
    : (typeByParties(from, to) ?? line.refuse(line.has('to') ? 'to' : 'name', 'Name a shareholder'));
  if (type && !isTyped) askAboutOtherCells(line, type);
  if (isNegative && type === 'issue') line.refuse('shares', 'An issue cannot have a minus sign');
  else if (isNegative && type) line.ask(TYPED_MINUS);
  return type;
}
