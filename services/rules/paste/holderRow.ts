import { shareholderReaders, type ShareholderDetails } from '../holders/fields';
import type { Reading, Texts } from '../input';
import { comparable } from '../input/text';
import { LIMITS } from '../limits';
import { isNotHeld, isSectionTitle, mayBeTotalLabel, mentionsTreasury, namesCompany } from './labels';
import { Line } from './line';
import { NAME_MEANINGS } from './meanings';
import { isAlike } from './names';
import { KEEP, LEAVE_OUT, type Topic } from './questions';

export type PastedHolder = Omit<ShareholderDetails, 'registrationNumber'> & {
  registrationNumber?: string;
  shares?: number;
  date?: string;
  pricePerShare?: string;
  priceCurrency?: string;
};

export type HolderRecord = Readonly<{ line: Line; value: PastedHolder; isTreasury: boolean }>;

const COMPANY_OR_PERSON: Topic = {
  text: 'Does the company or the person hold the shares?',
  choices: { organization: 'The company', person: 'The person' },
};
export const MAY_BE_TREASURY: Topic = {
  text: 'Is this the company’s own treasury?',
  advice: 'Treasury shares carry no ownership and get no dividends.',
  choices: { treasury: 'Treasury', [KEEP]: 'A shareholder', [LEAVE_OUT]: 'Leave out' },
};
const HOLDER_OR_NOT = { [KEEP]: 'A shareholder', [LEAVE_OUT]: 'Leave out' };
const NOT_HELD: Topic = {
  text: 'Is this a shareholder? Totals, options and unissued shares own nothing.',
  choices: HOLDER_OR_NOT,
};
const NUMBER_AS_NAME: Topic = {
  text: 'Is this number a shareholder’s name?',
  advice: 'If the names are in another column, choose it under Columns.',
  choices: HOLDER_OR_NOT,
  tool: 'mend',
};

// No reader of a holder's field looks at the other fields.
const NO_TEXTS = {} as Texts<ShareholderDetails>;

/** The person and the company that a row names. Every column of names goes into one of them. */
export function namesIn(line: Line): { person: string; organization: string } {
  const { firstName, middleName, lastName, organization: hasOrganization } = line.context.columnsFor;
  const name = line.name('name');
  const organization = hasOrganization ? line.text('organization') : '';
  if (!firstName && !middleName && !lastName) return { person: name, organization };
  const [first, last] = [line.name('firstName'), line.name('lastName')];
  // Beside full names, a column of first names or surnames only serves to sort them.
  const unlessIn = (full: string, part: string): string =>
    full !== part && ` ${comparable(full).replace(/,/g, '')} `.includes(` ${comparable(part)} `) ? '' : part;
  const [given, middle, family] = [
    unlessIn(name, first),
    unlessIn(name, line.text('middleName')),
    unlessIn(name || first, last),
  ];
  const isAnother = !!given && !!family && !organization;
  const person = [given, middle, isAnother ? '' : name, family].filter(Boolean).join(' ');
  return { person, organization: isAnother ? name : organization };
}

/** The holder's name and, where the row names both a company and a person, a note of the other. */
export function chooseName(line: Line): { name: string; note?: string } {
  const { person, organization } = namesIn(line);
  if (!person || !organization) return { name: person || organization };
  if (isAlike(person, organization)) return { name: person };
  return line.ask(COMPANY_OR_PERSON) === 'person'
    ? { name: person, note: `Company: ${organization}` }
    : { name: organization, note: `Contact: ${person}` };
}

/** Asks about a name that may be no holder's. Gives whether it is treasury. */
function askAboutName(line: Line, name: string): boolean {
  if (mentionsTreasury(name) || (namesCompany(name) && !isNotHeld(name)) || line.context.isLikeCompany(name))
    return line.ask(MAY_BE_TREASURY) !== KEEP;
  if (isNotHeld(name) || isSectionTitle(name) || (/total/i.test(name) && mayBeTotalLabel(name)))
    line.ask(NOT_HELD);
  else if (/^\d[\d\s.,/-]*$/.test(name)) line.ask(NUMBER_AS_NAME);
  return false;
}

function readDetail(
  line: Line,
  field: 'email' | 'address' | 'notes',
  text = line.text(field),
): string | undefined {
  return text ? line.take(field, shareholderReaders[field](text, NO_TEXTS)) : undefined;
}

export function readHolderRow(line: Line, date: Reading<string> | undefined): HolderRecord {
  const { name, note } = chooseName(line);
  const nameMeaning = NAME_MEANINGS.find((meaning) => line.has(meaning)) ?? 'name';
  const price = line.price(date?.ok ? date.value : undefined);
  const value = {
    name: line.identifier(nameMeaning, name, 'Name', LIMITS.nameLength) ?? '',
    registrationNumber: line.registrationNumber('registrationNumber'),
    email: readDetail(line, 'email'),
    address: readDetail(line, 'address'),
    notes: readDetail(line, 'notes', note && `${note}\n${line.text('notes')}`),
    shares: line.take('shares', line.shares) || undefined,
    date: date && line.take('date', date),
    pricePerShare: price?.amount,
    priceCurrency: price?.currency,
  };
  return { line, value, isTreasury: askAboutName(line, name) };
}
