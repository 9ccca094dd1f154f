// The English headings that lists use. A heading counts only if each of its words is known, so that
// "Date of birth", "Phone number" and "% of shares" are not taken for the date, the number and the shares.
import { comparable } from '../input';
import type { ListKind, Meaning } from './meanings';

const REWRITES: readonly (readonly [RegExp, string])[] = [
  [/['’]|\(s\)|\b(as (at|of|on)|at) .*\d.*/g, ''],
  // The par value in "Ordinary shares of £1 each".
  [/[$£€] ?\d[\d.]*( each)?|\b\d+p( each)?\b/g, ' '],
  [/%|\bpct\b|\bper ?cent(age)?\b/g, ' percent '],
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
export function headingWords(heading: string): string {
  const spaced = comparable(heading.replace(/([a-z])([A-Z])/g, '$1 $2'));
  return REWRITES.reduce((text, [pattern, by]) => text.replace(pattern, by), spaced).trim();
}

type Rule = { meaning: Meaning; needs: string[][]; allows: Set<string> };

/** `needs` is groups of words, parted by `+`. A heading has a word of each group, and others only from `may`. */
function rule(meaning: Meaning, needs: string, may = ''): Rule {
  const groups = needs.split(' + ').map((group) => group.split(' '));
  return { meaning, needs: groups, allows: new Set([...groups.flat(), ...may.split(' ')]) };
}

const HOLDER = 'member shareholder stockholder unitholder holder stakeholder owner investor subscriber';
const NUMBER = 'no id code ref reference identifier';
const SHARES = 'share stock unit shareholding stockholding holding';
const COUNT = 'no qty quantity count';
const CLASSES = 'ordinary ord common equity preferred preference pref classed serie seed voting non a b c d';
const ACQUIRED =
  'issue issued issuance allotted allotment acquired acquisition purchase purchased subscribed subscription investment';
const JOINED =
  'joined join joining since entered entry registered registration admitted admission became becoming';
const NOTES = 'note comment remark memo';
const SELLER = 'transferor seller vendor assignor';
const BUYER = 'transferee buyer purchaser allottee recipient assignee subscriber';
const BY_NAME = `${HOLDER} name fullname party whom transfer transferred issued allotted sold share`;

const PRICE_RULES = [
  rule('price', 'price cost paid consideration + per + share unit', `${ACQUIRED} amount transfer sale`),
  rule('price', 'price pps', `${ACQUIRED} share unit original transfer sale paid`),
  rule('currency', 'currency ccy', 'price code'),
];

const numberRules = (meaning: Meaning, side: string): Rule[] => [
  rule(meaning, `${side} + folio`, `${NUMBER} ${HOLDER}`),
  rule(meaning, `${side} + ${NUMBER} + ${HOLDER} membership registration reg account`),
  rule(meaning, `${side} + ${NUMBER}`),
];

const HOLDER_RULES = [
  rule('name', 'firstname + lastname', `${HOLDER} and name`),
  rule('firstName', 'firstname first given', `${HOLDER.replace(' holder', '')} legal`),
  rule('middleName', 'middle middlename', 'name initial'),
  rule('lastName', 'lastname last', `${HOLDER} legal or company organisation organization entity name`),
  rule('name', `name fullname + ${HOLDER} allottee`, 'full legal registered in first sole'),
  rule('name', 'name fullname', 'full legal registered in account display'),
  rule('name', `${HOLDER} allottee person`, 'registered legal record'),
  rule('organization', 'company organisation organization entity business', 'name legal'),
  rule('registrationNumber', `${NUMBER} + ${HOLDER} membership memb mem`, 'account registration reg unique'),
  rule('registrationNumber', 'folio regno srn hin', `${NUMBER} ${HOLDER} ledger register registered`),
  rule('registrationNumber', `${NUMBER} + registration reg regn register registry`),
  rule('registrationNumber', 'registration membership'),
  rule('registrationNumber', `${NUMBER} + account acct client customer`, 'share'),
];

// Where two columns fit one meaning, the earlier rule wins.
const RULES: Readonly<Record<ListKind, readonly Rule[]>> = {
  holders: [
    ...HOLDER_RULES,
    rule('registrationNumber', 'id ref reference identifier code', 'no'),
    rule('registrationNumber', 'no'),
    rule('email', 'email mail', `${HOLDER} contact primary id 1`),
    rule('email', 'email', `${HOLDER} address contact primary work personal home`),
    rule(
      'address',
      'address addr street town city suburb locality county state province region postcode zip zipcode country',
      `${HOLDER} line postal mailing mail registered residential home service correspondence full code and or 1 2 3 4 5`,
    ),
    rule('address', 'postal pin house + code no'),
    rule('notes', NOTES),
    rule('shares', `${SHARES} + total current closing balance outstanding`, `${COUNT} held owned issued and`),
    rule(
      'shares',
      `${SHARES} held qty quantity`,
      `${COUNT} owned beneficially amount currently fully paid up member`,
    ),
    rule('shares', 'balance outstanding', `${COUNT} current closing total`),
    // Columns for several classes, or for shares in and out, tie here, and are asked about.
    rule(
      'shares',
      `${SHARES} ordinary common preferred preference`,
      `${COUNT} ${CLASSES} ${ACQUIRED} held owned outstanding total fully paid`,
    ),
    rule('date', `date dated on at + ${ACQUIRED}`, 'share first original'),
    rule('date', `date dated on at + ${JOINED} membership start`, `${HOLDER} as a in register name`),
    rule('date', 'joined since admitted registered entered acquired', `${HOLDER} held`),
    rule('date', 'date dated', 'effective certificate'),
    ...PRICE_RULES,
  ],
  entries: [
    rule('date', 'date dated', 'transaction txn trade effective transfer'),
    rule('date', 'date dated', `${ACQUIRED} ${JOINED} event movement settlement posting in register`),
    rule('type', 'type kind nature + transaction txn entry event movement transfer'),
    rule('type', 'type kind'),
    rule('type', 'transaction event action movement activity operation'),
    rule('from', SELLER, `${BY_NAME} from`),
    rule('from', 'from', BY_NAME),
    rule('from', `old previous former + ${HOLDER}`, 'name'),
    ...numberRules('fromNumber', `from ${SELLER}`),
    rule('to', BUYER, `${BY_NAME} to`),
    rule('to', 'to', BY_NAME),
    rule('to', `new + ${HOLDER}`, 'name'),
    ...numberRules('toNumber', `to ${BUYER}`),
    ...HOLDER_RULES,
    rule('name', 'party', 'name'),
    rule('shares', 'share stock unit qty quantity', `${COUNT} amount`),
    rule(
      'shares',
      'share stock unit qty quantity',
      `${COUNT} ${CLASSES} ${ACQUIRED} transferred moved total`,
    ),
    ...PRICE_RULES,
    rule('reference', 'reference ref', 'no transaction transfer document note'),
    rule('reference', `${NOTES} description detail particular narrative`),
  ],
};

/** Headings that say nothing of who holds what. Any other column that is not used may be asked about. */
export const PERSONAL_HEADING =
  /\b((tele)?phone|tel|mobile|fax|email|title|salutation|gender|sex|birth|dob|age|occupation|nationality|residence|address|street|town|city|postcode|country|contact|father|spouse|bank|iban|tax|pan|currency|reason|note|comment|remark|memo|description)\b/;

/** Headings of figures that are neither a count of shares nor a holder's number. */
export const FIGURE_HEADING =
  /\b(percent|ownership|amount|paid|value|consideration|price|rate|cost|duty|fee|total|balance|share|vote|option|dividend|cert\w*|distinctive|date|year|row|serial|transaction|transfer|entry)\b|^(s|sl|sr) no$/;

export const STATUS_HEADING =
  /\b(status|class|serie|security|type|kind|category|active|current|valid|approved)\b/;

/** Numbers under such a heading may count rows or certificates, so they do not tell two holders apart. */
export const VAGUE_NUMBER_HEADING = /^(no|id|ref|reference|code|identifier)( no)?$/;

export type HeadingMatch = { meaning: Meaning; rank: number };

function matchWords(kind: ListKind, heading: string): HeadingMatch | undefined {
  const words = headingWords(heading).split(' ');
  const rank = RULES[kind].findIndex(
    ({ needs, allows }) =>
      words.every((word) => allows.has(word)) &&
      needs.every((group) => group.some((word) => words.includes(word))),
  );
  return rank < 0 ? undefined : { meaning: RULES[kind][rank].meaning, rank };
}

const LONGEST_HEADING = 80;
const ASIDES = /\([^)]*\)|\[[^\]]*\]|\b(in )?(USD|EUR|GBP|CHF|CAD|AUD|NZD|INR|JPY|ZAR|SGD|HKD)$/g;

export function matchHeading(kind: ListKind, heading: string): HeadingMatch | undefined {
  // Alone, # counts the rows.
  if (heading.length > LONGEST_HEADING || /^#$|%|percent|diluted/i.test(heading)) return undefined;
  const bare = heading.replace(ASIDES, '');
  return matchWords(kind, heading) ?? (bare === heading ? undefined : matchWords(kind, bare));
}
