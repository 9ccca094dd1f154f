import type { Readers } from '../input/reading';
import { readEmail, readNotes, readOptional, readRequired } from '../input/textFields';
import { LIMITS } from '../limits';

export type ShareholderDetails = {
  name: string;
  registrationNumber: string;
  email?: string;
  address?: string;
  notes?: string;
};

export const shareholderReaders: Readers<ShareholderDetails> = {
  name: (text) => readRequired(text, 'Name', LIMITS.nameLength),
  registrationNumber: (text) => readRequired(text, 'Registration number', LIMITS.registrationNumberLength),
  email: readEmail,
  address: (text) => readOptional(text, 'Address', LIMITS.addressLength),
  notes: readNotes,
};
