import { LIMITS } from '../limits';
import { findCurrency } from '../money/currencies';
import { ENGLISH_MARKS, formatCount } from '../money/format';
import { accept, reject, rejectAtOnce, type Reading } from './reading';
import { hasVisibleCharacter, withoutInvisible } from './text';

const EMAIL = /^[^\s@,;:<>]+@[^\s@,;:<>./]+(\.[^\s@,;:<>./]+)+$/;

// A character is a code point, so 𠮷 counts once. The outer test spares counting a huge paste.
const isLongerThan = (text: string, limit: number): boolean =>
  text.length > limit && (text.length > 2 * limit || Array.from(text).length > limit);

export function readOptional(text: string, label: string, limit: number): Reading<string | undefined> {
  const trimmed = text.trim();
  if (isLongerThan(trimmed, limit)) {
    return rejectAtOnce(`${label} can have at most ${formatCount(limit, ENGLISH_MARKS)} characters`);
  }
  return accept(hasVisibleCharacter(trimmed) ? trimmed : undefined);
}

export function readRequired(text: string, label: string, limit: number): Reading<string> {
  const reading = readOptional(text, label, limit);
  if (!reading.ok) return reading;
  return reading.value === undefined ? reject(`${label} is required`) : accept(reading.value);
}

export function readEmail(text = ''): Reading<string | undefined> {
  // A Japanese or Chinese keyboard types ＠ and ．, and a paste can bring direction marks along.
  const reading = readOptional(withoutInvisible(text).normalize('NFKC'), 'Email', LIMITS.emailLength);
  if (!reading.ok || reading.value === undefined || EMAIL.test(reading.value)) return reading;
  return reject('Enter one email address, as in name@example.com');
}

export const readCompanyName = (text: string): Reading<string | undefined> =>
  readOptional(text, 'Company name', LIMITS.nameLength);

export const readNotes = (text = ''): Reading<string | undefined> =>
  readOptional(text, 'This text', LIMITS.notesLength);

export const readCurrency = (code: string): Reading<string> =>
  findCurrency(code) ? accept(code) : reject('Choose a currency');
