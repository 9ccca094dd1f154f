// Every field of a shareholder, and how the forms, the log, a merge and the search treat it.
import { accept, type FieldsReading, type Readers, type Reading } from '../input/reading';
import { readEmail, readNotes, readOptional, readRequired } from '../input/textFields';
import { LIMITS } from '../limits';
import type { HolderIdentity, LoggedHolder, Shareholder } from '../records/holders';
import type { SearchedAs } from '../search/matcher';
import { readFormerNames, readFormerNumbers } from './formerNames';

type HolderField<Name extends keyof Shareholder> = {
  /** Checks what the user entered. It is null where the app sets the field. */
  read:
    ((entered: Shareholder[Name], holder: Omit<HolderIdentity, 'id'>) => Reading<Shareholder[Name]>) | null;
  /** Its name in the log, or null to leave it out. Without `show`, the value is the user's own text. */
  label: string | null;
  show?(holder: LoggedHolder): string;
  merge(
    ofSurvivor: Shareholder[Name],
    ofDuplicate: Shareholder[Name],
    duplicate: Shareholder,
  ): Shareholder[Name];
  search: SearchedAs | null;
};

const keepSurvivors = <Value>(ofSurvivor: Value): Value => ofSurvivor;
const fillIfEmpty = (ofSurvivor?: string, ofDuplicate?: string): string | undefined =>
  ofSurvivor ?? ofDuplicate;

/** Both notes, unless the first says it all or together they are too long. */
function joinedNotes(kept = '', added = ''): string | undefined {
  const joined = readNotes(kept.includes(added) ? kept : `${kept}\n\n${added}`);
  return joined.ok ? joined.value : kept || added;
}

const INTERNAL = { read: null, label: null, merge: keepSurvivors, search: null };

const FIELDS = {
  id: INTERNAL,
  name: {
    read: (text) => readRequired(text, 'Name', LIMITS.nameLength),
    label: 'Name',
    merge: keepSurvivors,
    search: 'names',
  },
  registrationNumber: {
    read: (text) => readRequired(text, 'Registration number', LIMITS.registrationNumberLength),
    label: 'Registration number',
    merge: keepSurvivors,
    search: 'codes',
  },
  formerNames: {
    read: (names = [], { name }) => readFormerNames(names, name),
    label: 'Former names',
    merge: (kept = [], added = [], { name }) => [...kept, ...added, name],
    search: 'names',
  },
  formerNumbers: {
    read: (numbers, { registrationNumber }) =>
      numbers ? readFormerNumbers(numbers, registrationNumber) : accept(undefined),
    label: 'Former numbers',
    merge: (kept = [], added = [], { registrationNumber }) => [...kept, ...added, registrationNumber],
    search: 'codes',
  },
  email: { read: readEmail, label: 'Email', merge: fillIfEmpty, search: 'others' },
  address: {
    read: (text = '') => readOptional(text, 'Address', LIMITS.addressLength),
    label: 'Address',
    merge: fillIfEmpty,
    search: 'others',
  },
  notes: { read: readNotes, label: 'Notes', merge: joinedNotes, search: 'others' },
  archived: {
    ...INTERNAL,
    label: 'Status',
    show: ({ archived }) => (archived ? 'archived' : 'not archived'),
  },
  mergedIds: { ...INTERNAL, merge: (kept = [], added = [], { id }) => [...kept, id, ...added] },
  isStandIn: INTERNAL,
  batchId: INTERNAL,
  createdAt: INTERNAL,
  updatedAt: INTERNAL,
} satisfies { [Name in keyof Required<Shareholder>]: HolderField<Name> };

type FieldName = keyof Shareholder;
type EnteredName = {
  [Name in FieldName]: (typeof FIELDS)[Name]['read'] extends null ? never : Name;
}[FieldName];

/** The fields that the user enters. */
export type HolderInput = Pick<Shareholder, EnteredName>;

/** Those of them that are one text each, as a form's field or a pasted cell is. */
export type ShareholderDetails = {
  -readonly [Name in keyof HolderInput as string extends HolderInput[Name] ? Name : never]: HolderInput[Name];
};

export const HOLDER_FIELDS = FIELDS as Readonly<Record<FieldName, HolderField<FieldName>>>;

const NAMES = Object.keys(FIELDS) as FieldName[];
const ENTERED = NAMES.filter((name) => FIELDS[name].read) as EnteredName[];

export const shareholderReaders: Readers<ShareholderDetails> = {
  name: FIELDS.name.read,
  registrationNumber: FIELDS.registrationNumber.read,
  email: FIELDS.email.read,
  address: FIELDS.address.read,
  notes: FIELDS.notes.read,
};

export function readHolder(input: HolderInput): FieldsReading<HolderInput> {
  const values: Partial<Record<EnteredName, unknown>> = {};
  for (const field of ENTERED) {
    const reading = HOLDER_FIELDS[field].read!(input[field], input);
    if (!reading.ok) return { ...reading, field };
    values[field] = reading.value;
  }
  return { ok: true, value: values as HolderInput };
}

export const mergedHolder = (survivor: Shareholder, duplicate: Shareholder): Shareholder =>
  Object.fromEntries(
    NAMES.map((name) => [name, HOLDER_FIELDS[name].merge(survivor[name], duplicate[name], duplicate)]),
  ) as Shareholder;

const SEARCHED = NAMES.filter((name) => FIELDS[name].search);

/** Each text that a holder is found by. */
export const searchedTextsOf = (
  holder: Shareholder,
): { field: FieldName; kind: SearchedAs; text: string }[] =>
  SEARCHED.flatMap((field) =>
    [holder[field] ?? []].flat().map((text) => ({ field, kind: FIELDS[field].search!, text: String(text) })),
  );
