import { registrationKey, shareholderReaders } from '..';
import { numbersAfter } from '../holders/registrationNumber';

test.each([
  ['STRASSE 1', 'straße  1'],
  ['ΟΔΟΣ-1', 'οδος‑1'],
  ['É1', 'e\u03011'],
  ['RN-12', 'RN-١٢'],
  ['RN 1', 'RN\t\u00ad1'],
])('%j and %j are the same registration number', (a, b) => {
  expect(registrationKey(a)).toBe(registrationKey(b));
});

test.each([
  [['RN-009'], 'RN-010'],
  [['rn-099', 'RN-007'], 'RN-100'],
  [['999'], '1000'],
  [['No 7 B'], 'No 8 B'],
  [['2024/003'], '2024/004'],
  [['001/2024'], '002/2024'],
  [['1-05', '2-05'], '3-05'],
  [['99999999999999999999'], '100000000000000000000'],
  [['Founder'], undefined],
])('after %j comes %j', (numbers, next) => {
  expect(numbersAfter(numbers.at(-1), numbers.map(registrationKey))?.(0)).toBe(next);
});

test.each([
  [' a＠example．com\u200e', 'a@example.com'],
  ['  ', undefined],
])('the email %j is kept as %j', (text, value) => {
  expect(shareholderReaders.email(text)).toEqual({ ok: true, value });
});

test.each([
  'a@b.',
  'a@.com',
  'a@b..com',
  '@b.com',
  'a@b.com;c@d.com',
  'a b@c.com',
  `${'a'.repeat(250)}@b.com`,
])('the email %j is refused', (text) => expect(shareholderReaders.email(text).ok).toBe(false));
