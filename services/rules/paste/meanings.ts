// What a column can be taken for.
export type ListKind = 'holders' | 'entries';

export const MEANING_NAMES = {
  unused: 'Not used',
  name: 'Name',
  registrationNumber: 'Registration no.',
  shares: 'Shares',
  date: 'Date',
  type: 'Type',
  from: 'From',
  to: 'To',
  email: 'Email',
  address: 'Address',
  notes: 'Notes',
  reference: 'Reference',
  price: 'Price',
  currency: 'Currency',
  nominal: 'Nominal value held',
  firstName: 'First name',
  middleName: 'Middle name',
  lastName: 'Last name',
  organization: 'Company name',
  fromNumber: 'From: registration no.',
  toNumber: 'To: registration no.',
} as const;

export type Meaning = keyof typeof MEANING_NAMES;

export const NAME_PARTS: readonly Meaning[] = ['firstName', 'middleName', 'lastName'];
/** In a list of transactions, these give a party that is not called From or To. */
export const HOLDER_COLUMNS: readonly Meaning[] = [
  'name',
  'registrationNumber',
  'organization',
  ...NAME_PARTS,
];
export const SIDE_COLUMNS: readonly Meaning[] = ['from', 'to', 'fromNumber', 'toNumber'];

const NOT_FOR = { holders: [...SIDE_COLUMNS, 'type', 'reference'], entries: ['email', 'address', 'notes'] };

export const isFor = (kind: ListKind, meaning: string): boolean => !NOT_FOR[kind].includes(meaning);

/** For a column that has no meaning of its own. */
export const spareMeaning = (kind: ListKind): Meaning => (kind === 'holders' ? 'notes' : 'unused');

export const isSpare = (meaning: Meaning): boolean => /^(unused|notes|reference)$/.test(meaning);
export const isShares = (meaning: Meaning): boolean => meaning === 'shares' || meaning === 'nominal';
/** Several columns can have such a meaning. */
export const isShared = (meaning: Meaning): boolean =>
  isSpare(meaning) || isShares(meaning) || meaning === 'address';
