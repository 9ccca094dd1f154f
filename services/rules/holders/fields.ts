// The fields of a shareholder, and how the forms, the log, a merge and the search treat them.
import { readFields, type FieldsReading, type Readers, type Texts } from '../input/reading';
import { readEmail, readNotes, readOptional, readRequired } from '../input/textFields';
import { LIMITS } from '../limits';
import type { LoggedHolder, Shareholder } from '../records';
import type { SearchedAs } from '../search/matcher';
import { readFormerNames, readFormerNumbers } from './formerNames';

/** The fields that are one text each, as a form's field or a pasted cell is. */
export type ShareholderDetails = {
  name: string;
  registrationNumber: string;
  email?: string;
  address?: string;
  notes?: string;
};

/** The fields that the user enters. */
export type HolderInput = ShareholderDetails & Pick<Shareholder, 'formerNames' | 'formerNumbers'>;

export const shareholderReaders: Readers<ShareholderDetails> = {
  name: (text) => readRequired(text, 'Name', LIMITS.nameLength),
  registrationNumber: (text) => readRequired(text, 'Registration number', LIMITS.registrationNumberLength),
  email: readEmail,
  address: (text = '') => readOptional(text, 'Address', LIMITS.addressLength),
  notes: readNotes,
};

export function readHolder(input: HolderInput): FieldsReading<HolderInput> {
  const details = readFields(shareholderReaders, input as Texts<ShareholderDetails>);
  if (!details.ok) return details;
  const names = readFormerNames(input.formerNames ?? [], input.name);
  if (!names.ok) return { ...names, field: 'formerNames' };
  const numbers = input.formerNumbers && readFormerNumbers(input.formerNumbers, input.registrationNumber);
  if (numbers && !numbers.ok) return { ...numbers, field: 'formerNumbers' };
  return { ok: true, value: { ...details.value, formerNames: names.value, formerNumbers: numbers?.value } };
}

const INTERNAL = { label: null };

type HolderField = {
  /** Its name in the log, or null to leave it out. Without `show`, the value is the user's own text. */
  label: string | null;
  show?(holder: LoggedHolder): string;
  search?: SearchedAs;
};

export const HOLDER_FIELDS: Readonly<Record<keyof Shareholder, HolderField>> = {
  id: INTERNAL,
  name: { label: 'Name', search: 'names' },
  registrationNumber: { label: 'Registration number', search: 'codes' },
  formerNames: { label: 'Former names', search: 'names' },
  formerNumbers: { label: 'Former numbers', search: 'codes' },
  email: { label: 'Email', search: 'others' },
  address: { label: 'Address', search: 'others' },
  notes: { label: 'Notes', search: 'others' },
  archived: { label: 'Status', show: ({ archived }) => (archived ? 'archived' : 'not archived') },
  mergedIds: INTERNAL,
  isStandIn: INTERNAL,
  batchId: INTERNAL,
  createdAt: INTERNAL,
  updatedAt: INTERNAL,
};

/** Both notes, unless the first says it all or together they are too long. */
function joinedNotes(kept = '', added = ''): string | undefined {
  const joined = readNotes(kept.includes(added) ? kept : `${kept}\n\n${added}`);
  return joined.ok ? joined.value : kept || added;
}

export const mergedHolder = (survivor: Shareholder, duplicate: Shareholder): Shareholder => ({
  ...survivor,
  formerNames: (survivor.formerNames ?? []).concat(duplicate.formerNames ?? [], duplicate.name),
  formerNumbers: (survivor.formerNumbers ?? []).concat(
    duplicate.formerNumbers ?? [],
    duplicate.registrationNumber,
  ),
  email: survivor.email ?? duplicate.email,
  address: survivor.address ?? duplicate.address,
  notes: joinedNotes(survivor.notes, duplicate.notes),
  mergedIds: (survivor.mergedIds ?? []).concat(duplicate.id, duplicate.mergedIds ?? []),
});

export type SearchedText = { field: keyof Shareholder; kind: SearchedAs; text: string };

const SEARCHED = (Object.keys(HOLDER_FIELDS) as (keyof Shareholder)[]).filter(
  (name) => HOLDER_FIELDS[name].search,
);

/** Each text that a holder is found by. */
export const searchedTextsOf = (holder: Shareholder): SearchedText[] =>
  SEARCHED.flatMap((field) =>
    [holder[field] ?? []]
      .flat()
      .map((text) => ({ field, kind: HOLDER_FIELDS[field].search!, text: String(text) })),
  );
