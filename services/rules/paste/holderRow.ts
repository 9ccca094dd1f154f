import { shareholderReaders, type ShareholderDetails } from '../holders';
import type { Texts } from '../input';
import type { Meaning } from './meanings';
import type { RowReader } from './row';

export type PastedHolder = Omit<ShareholderDetails, 'registrationNumber'> & {
  registrationNumber?: string;
  shares?: number;
  date?: string;
  pricePerShare?: string;
  priceCurrency?: string;
};

export const NAME_MEANINGS: readonly Meaning[] = ['name', 'lastName', 'firstName', 'organization'];

// No reader of a holder's field looks at the other fields.
const NO_TEXTS = {} as Texts<ShareholderDetails>;

export function nameIn(row: RowReader): string {
  let name = row.written('name');
  if (!name) {
    const given = [row.written('firstName'), row.text('middleName')].filter(Boolean).join(' ');
    const last = row.written('lastName');
    // A surname column beside full names only serves to sort them.
    name = (given.endsWith(` ${last}`) ? given : `${given} ${last}`.trim()) || row.written('organization');
  }
  return name.includes('\n') ? name.replace(/\s+/g, ' ') : name;
}

export function readHolderRow(row: RowReader): PastedHolder {
  const field = (meaning: 'registrationNumber' | 'email' | 'address' | 'notes'): string | undefined => {
    const text = row.text(meaning);
    return text ? row.take(meaning, shareholderReaders[meaning](text, NO_TEXTS)) : undefined;
  };
  const name = shareholderReaders.name(nameIn(row), NO_TEXTS);
  const nameColumn = NAME_MEANINGS.find((meaning) => row.has(meaning)) ?? 'name';
  const price = row.price();
  return {
    name: row.take(nameColumn, name) ?? '',
    registrationNumber: field('registrationNumber'),
    email: field('email'),
    address: field('address'),
    notes: field('notes'),
    shares: row.take('shares', row.shares()) || undefined,
    date: row.optional('date', row.context.readDate),
    pricePerShare: price?.amount,
    priceCurrency: price?.currency,
  };
}
