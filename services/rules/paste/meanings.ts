// What a column can be taken for.
export type ListKind = 'holders' | 'entries';

export const MEANING_NAMES = {
  name: 'Name',
  firstName: 'First name',
  middleName: 'Middle name',
  lastName: 'Last name',
  organization: 'Company name',
  registrationNumber: 'Registration number',
  email: 'Email',
  address: 'Address',
  notes: 'Notes',
  shares: 'Shares',
  date: 'Date',
  price: 'Price per share',
  currency: 'Currency of the price',
  type: 'Type',
  from: 'From',
  fromNumber: 'From: registration number',
  to: 'To',
  toNumber: 'To: registration number',
  reference: 'Reference',
} as const;

export type Meaning = keyof typeof MEANING_NAMES;

export const MEANINGS: Readonly<Record<ListKind, readonly Meaning[]>> = {
  holders: [
    ...(['name', 'registrationNumber', 'shares', 'date', 'email', 'address', 'notes', 'price'] as const),
    ...(['currency', 'firstName', 'middleName', 'lastName', 'organization'] as const),
  ],
  entries: [
    ...(['date', 'type', 'from', 'to', 'shares', 'price', 'reference'] as const),
    ...([
      'currency',
      'fromNumber',
      'toNumber',
      'name',
      'registrationNumber',
      'firstName',
      'lastName',
      'organization',
    ] as const),
  ],
};

/** Several columns can have one of these meanings. Their cells go one to a line. */
export const isJoined = (meaning: Meaning): boolean =>
  meaning === 'address' || meaning === 'notes' || meaning === 'reference';

export const NAME_MEANINGS: readonly Meaning[] = ['name', 'lastName', 'firstName', 'organization'];

/** In a list of transactions, these give a party that is not called From or To. */
export const LONE_PARTY: readonly Meaning[] = [...NAME_MEANINGS, 'registrationNumber'];

export const NUMBER_OF = { from: 'fromNumber', to: 'toNumber' } as const;
