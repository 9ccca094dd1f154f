// Names that differ as written, but may be the same.
import { comparable } from '../input';
import { isPlainAscii } from '../input/text';

const LEGAL_FORMS =
  'ltd limited inc incorporated llc llp lp plc corp corporation co company gmbh ag sa se bv nv ab oy pty pte pvt';
const TITLES = 'the and mr mrs ms miss mx dr prof sir';
const IGNORED = new Set(`${LEGAL_FORMS} ${TITLES}`.split(' '));
const ORGANIZATION = new RegExp(
  `\\S,? (${LEGAL_FORMS.replace(/ /g, '|')}|trust|fund|foundation|holdings|partners|nominees)\\b`,
  'i',
);

/** Equal for names that differ only in accents, punctuation, word order, a title or a legal form. */
export function likenessKey(name: string): string {
  const words = isPlainAscii(name)
    ? name
        .toLowerCase()
        .replace(/\.(?=\w\b)|'/g, '')
        .split(/[^a-z\d]+/)
    : comparable(name)
        .normalize('NFD')
        .replace(/\.(?=\w\b)|['’\u0300-\u036f]/g, '')
        .split(/[\s\p{P}]+/u);
  return (
    words
      .filter((word) => word && !IGNORED.has(word))
      .sort()
      .join(' ') || comparable(name)
  );
}

/** Tells whether names are like this one. Most are ruled out at a glance, since they lack its first word. */
export function likenessTest(name: string): (other: string) => boolean {
  const key = likenessKey(name);
  const firstWord = new RegExp([...key.match(/^[a-z\d]*/)![0]].join('\\W*'), 'i');
  return (other) =>
    firstWord.test(isPlainAscii(other) ? other : other.normalize('NFKD').toUpperCase()) &&
    likenessKey(other) === key;
}

export const isOrganization = (name: string): boolean => ORGANIZATION.test(name);

export const isAlike = (one: string, other: string): boolean => likenessKey(one) === likenessKey(other);
