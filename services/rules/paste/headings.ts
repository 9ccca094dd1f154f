// The English headings that lists use. A heading counts only if each of its words is known, so that
// "Date of birth", "Phone number" and "% of shares" are not taken for the date, the number and the shares.
import { comparable } from '../input/text';
import { isFor, type ListKind, type Meaning } from './meanings';

const REWRITES: readonly (readonly [RegExp, string])[] = [
  [/['’]|\(s\)|\b(as (at|of|on)|at) .*\d.*/g, ''],
  // The par value in "Ordinary shares of £1 each".
  [/[$£€] ?\d[\d.]*( each)?|\b\d+p( each)?\b/g, ' '],
  [/\/ ?sh(are)?\b/g, ' per share'],
  [/[^\p{L}\d#]+/gu, ' '],
  [/#|\b(numbers?|num|nbr|nr|nos)\b/g, ' no '],
  [/\b(of|the|each)\b/g, ' '],
  [/ +/g, ' '],
  [/^ ?share no ?$/, 'share certificate'],
  [/([a-z]{2}[^su ])s\b/g, '$1'],
  [/\b(e|post|zip|full|sur|fore) (mail|code|name)\b/g, '$1$2'],
  [/\b(share|stock|unit) (holder|holding)\b/g, '$1$2'],
  [/\b(first|given|christian) ?name\b|\bforename\b/g, 'firstname'],
  [/\b(last|family) ?name\b|\bsurname\b/g, 'lastname'],
  // "Class A shares" counts shares, and "Share class" does not.
  [/\bclass ([a-z])\b/g, 'classed $1'],
  [/\b(address|line|street)(\d)/g, '$1 $2'],
];

/** A heading as plain words in the singular: `No. of Shares` and `noOfShares` give `no share`. */
function headingWords(heading: string): string {
  const spaced = comparable(heading.replace(/([a-z])([A-Z])/g, '$1 $2'));
  return REWRITES.reduce((text, [pattern, by]) => text.replace(pattern, by), spaced).trim();
}

const HOLDER = 'member shareholder stockholder unitholder holder stakeholder owner investor subscriber';
const NUMBER = 'no id code ref reference identifier';
const SHARES = 'share stock unit shareholding stockholding holding qty quantity';
const COUNTED = 'no count amount held owned beneficially currently fully paid up';
const CLASSES = 'ordinary ord common equity preferred preference pref classed serie seed voting non a b c d';
const ISSUED = 'issue issued issuance allotted allotment subscribed subscription investment';
const ACQUIRED = `${ISSUED} acquired acquisition purchase purchased`;
const JOINED = 'joined join joining since entered registered admitted';
const BECAME = `${JOINED} entry registration admission became becoming membership start`;
const SELLER = 'transferor seller vendor assignor';
const BUYER = 'transferee buyer purchaser allottee recipient assignee subscriber';
const BY_NAME = `${HOLDER} name fullname party whom transfer transferred issued allotted sold share`;
const TOWN = 'town city suburb locality county state province region country postcode zip zipcode';
const POSTAL = 'line postal mailing mail registered residential home service correspondence full code and or';
const NOTES = 'note comment remark memo';

/** A heading has a word of each group in `needs`, which `+` parts, and other words only from `may`. */
type Rule = readonly [meaning: Meaning, needs: string, may?: string, only?: ListKind];

// "From No" and "To No" number the shares, and not their holders.
const sideRules = (side: 'from' | 'to', role: string, age: string): Rule[] => [
  [side, role, `${BY_NAME} ${side}`],
  [side, side, BY_NAME],
  [side, `${age} + ${HOLDER}`, 'name'],
  [`${side}Number`, `${side} ${role} + folio id ref membership registration reg ${HOLDER}`, NUMBER],
  [`${side}Number`, `${role} + no`],
];

// Where two columns fit one meaning, the earlier rule wins. Columns of shares that tie add up.
const RULES: readonly Rule[] = [
  ...sideRules('from', SELLER, 'old previous former'),
  ...sideRules('to', BUYER, 'new'),
  ['name', 'firstname + lastname', `${HOLDER} and name`],
  ['firstName', 'firstname first given', `${HOLDER.replace(' holder', '')} legal`],
  ['middleName', 'middle middlename', 'name initial'],
  ['lastName', 'lastname last', `${HOLDER} legal or company organisation organization entity name`],
  ['name', 'name fullname', `${HOLDER} allottee full legal registered in first sole account display party`],
  ['name', `${HOLDER} allottee person party`, 'registered legal record'],
  ['organization', 'company organisation organization entity business', 'name legal'],
  ['registrationNumber', `${NUMBER} + ${HOLDER} membership memb mem`, 'account registration reg unique'],
  ['registrationNumber', 'folio regno srn hin registration membership reg', `${NUMBER} ${HOLDER} ledger`],
  ['registrationNumber', 'id ref reference identifier code', 'no', 'holders'],
  ['registrationNumber', 'no', '', 'holders'],
  ['email', 'email', `${HOLDER} address contact primary work personal home id 1`],
  ['address', `address addr street ${TOWN}`, `${HOLDER} ${POSTAL} 1 2 3 4 5`],
  ['address', 'postal pin house + code no'],
  ['notes', NOTES],
  ['shares', `${SHARES} + total current closing balance outstanding`, `${COUNTED} issued and`, 'holders'],
  ['shares', SHARES, COUNTED],
  ['shares', 'balance outstanding held', 'no current closing total', 'holders'],
  ['shares', `${SHARES} ordinary common preferred preference`, `${COUNTED} ${CLASSES} ${ACQUIRED} total`],
  ['shares', `${SHARES} + transferred moved`, COUNTED, 'entries'],
  ['nominal', 'capital + share', 'paid up held', 'holders'],
  ['date', 'date dated', 'transaction txn trade effective transfer', 'entries'],
  ['date', `date dated on at + ${ACQUIRED}`, 'share first original'],
  ['date', `date dated on at + ${BECAME}`, `${HOLDER} as a in register name`],
  ['date', `${JOINED} acquired`, `${HOLDER} held`],
  ['date', 'date dated', 'effective certificate event movement settlement posting'],
  ['type', 'type kind nature + transaction txn entry event movement transfer'],
  ['type', 'type kind transaction event action movement activity operation'],
  ['price', 'price cost paid consideration + per + share unit', `${ACQUIRED} amount transfer sale`],
  ['price', 'price pps', `${ACQUIRED} share unit original transfer sale paid`],
  ['price', 'rate', 'per share', 'entries'],
  ['currency', 'currency ccy', 'price code'],
  ['reference', `reference ref ${NOTES} description detail particular narrative`, 'no transfer document'],
];

const PARSED = RULES.map(([meaning, needs, may = '', only]) => {
  const groups = needs.split(' + ').map((group) => group.split(' '));
  return { meaning, only, groups, allowed: new Set([...groups.flat(), ...may.split(' ')]) };
});

export function matchHeading(kind: ListKind, text: string): { meaning: Meaning; rank: number } | undefined {
  // Alone, # counts the rows.
  if (text.length > 80 || /^#$|%|percent|diluted/i.test(text)) return undefined;
  const words = headingWords(text).split(' ');
  const rank = PARSED.findIndex(({ meaning, only = kind, groups, allowed }) => {
    if (!words.every((word) => allowed.has(word)) || only !== kind) return false;
    return groups.every((group) => group.some((word) => words.includes(word))) && isFor(kind, meaning);
  });
  if (rank >= 0) return { meaning: PARSED[rank].meaning, rank };
  const bare = text.replace(/\([^)]*\)|\[[^\]]*\]|\b(in )?(USD|EUR|GBP|CHF|CAD|AUD|NZD|INR|JPY|ZAR)$/g, '');
  return bare === text ? undefined : matchHeading(kind, bare);
}

const VALUE = /^[\d\s.,'/:-]*\d$|@/;
const YEAR = /^(19|20)\d\d$/;

export const looksLikeValue = (cell: string): boolean => cell.length < 300 && VALUE.test(cell);

/** Above 0 for a row that may be the heading. The more meanings it names, the higher. */
export function headingScore(kind: ListKind, cells: readonly string[]): number {
  const filled = cells.slice(0, 100).filter((cell) => cell.trim());
  const years = filled.filter((cell) => YEAR.test(cell)).length;
  // Several years side by side head their columns.
  const values = filled.filter(looksLikeValue).length - (years > 1 ? years : 0);
  if (2 * values >= filled.length) return 0;
  const matches = filled.flatMap((cell) => (looksLikeValue(cell) ? [] : (matchHeading(kind, cell) ?? [])));
  const meanings = new Set(matches.map(({ meaning }) => meaning)).size;
  // In "Ada, Member, 100" the known word is a value too.
  if (meanings <= values) return 0;
  // "Member,Name" is two columns and not one, and the title "Shareholders" gives way to "Name" beneath it.
  const repeats = matches.length > meanings ? 0.5 : 0;
  return meanings + repeats - Math.min(...matches.map(({ rank }) => rank)) / 100;
}
