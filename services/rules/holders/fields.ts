// The fields of a shareholder, and how the forms and a merge treat them.
import { readFields, type FieldsReading, type Readers, type Texts } from '../input/reading';
import { readEmail, readNotes, readOptional, readRequired } from '../input/textFields';
import { LIMITS } from '../limits';
import type { Shareholder } from '../records';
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
