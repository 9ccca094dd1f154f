// Names that differ as written, but may be one holder's.
import { comparable, isPlainAscii } from '../input/text';

const LEGAL_FORMS =
  'ltd limited inc incorporated llc llp lp plc corp corporation co company gmbh ag sa se bv nv ab oy pty pte pvt';
const TITLES = 'the and mr mrs ms miss mx dr prof sir dame rev herr frau';
const IGNORED = new Set(`${LEGAL_FORMS} ${TITLES}`.split(' '));
// In anything shorter, one letter makes another name.
const SHORTEST_WITH_TYPO = 5;

/** Without accents, punctuation, a title or a legal form. "Okafor, Ada" is turned round. */
function wordsOfName(name: string): string[] {
  const text = name.includes(',') ? name.split(',').reverse().join(' ') : name;
  const words = isPlainAscii(text)
    ? text
        .toLowerCase()
        .replace(/\.(?=\w\b)|'/g, '')
        .split(/[^a-z\d]+/)
    : comparable(text)
        .normalize('NFD')
        .replace(/\.(?=\w\b)|['’\u0300-\u036f]/g, '')
        .split(/[\s\p{P}]+/u);
  const telling = words.filter((word) => word && !IGNORED.has(word));
  return telling.length > 0 ? telling : [comparable(name)];
}

const sorted = (words: readonly string[]): string => words.slice().sort().join(' ');

/** Equal for names that differ only in accents, punctuation, word order, a title or a legal form. */
export const likenessKey = (name: string): string => sorted(wordsOfName(name));

/** Tells whether names are like this one. Most are ruled out at a glance, since they lack its first word. */
export function likenessTest(name: string): (other: string) => boolean {
  const key = likenessKey(name);
  const firstWord = new RegExp([...key.match(/^[a-z\d]*/)![0]].join('\\W*'), 'i');
  return (other) =>
    !!key &&
    firstWord.test(isPlainAscii(other) ? other : other.normalize('NFKD')) &&
    likenessKey(other) === key;
}

/** Whether two texts differ by at most one letter, or by two that have changed places. */
function differByTypo(one: string, other: string): boolean {
  let start = 0;
  while (start < one.length && one[start] === other[start]) start++;
  const [a, b] = [one.slice(start), other.slice(start)];
  const isSwap = a[0] === b[1] && a[1] === b[0] && a.slice(2) === b.slice(2);
  return isSwap || a.slice(1) === b.slice(1) || a.slice(1) === b || a === b.slice(1);
}

/** Whether each word of the shorter name is in the longer, in full or as an initial. */
function shortensTo(one: readonly string[], other: readonly string[]): boolean {
  const [fewer, more] = one.length <= other.length ? [one, [...other]] : [other, [...one]];
  const isInitial = (short: string, word: string): boolean => short === word[0] && /\D/.test(short);
  return fewer.every((word) => {
    const place = more.includes(word)
      ? more.indexOf(word)
      : more.findIndex((each) => isInitial(word, each) || isInitial(each, word));
    return place >= 0 && more.splice(place, 1);
  });
}

type Spelling = Readonly<{
  words: string[];
  letters: string;
  digits: string;
  ends: string;
  shortened: string[];
}>;

function spellingOf(name: string): Spelling {
  const words = wordsOfName(name);
  const [first, last, joined] = [words[0], words[words.length - 1], words.join('')];
  const pair = (a: string, b: string): string => (a < b ? `${a} ${b}` : `${b} ${a}`);
  return {
    words,
    letters: joined.replace(/\d/g, ''),
    digits: joined.replace(/\D/g, ''),
    ends: words.length > 1 ? pair(first, last) : last,
    shortened: words.length > 1 ? [pair(first[0], last), pair(first, last[0]), last] : [],
  };
}

/** A typo leaves two thirds of a name as they are. These are the three such keys of a name of `length` letters. */
function typoKeys({ letters, digits }: Spelling, length: number): string[] {
  if (length < SHORTEST_WITH_TYPO) return [];
  return [0, 1, 2].map((third) => {
    const kept = Math.max(0, length - Math.floor(((third + 1) * length) / 3) - 1);
    return `${length} ${digits} ${letters.slice(0, Math.floor((third * length) / 3))}*${letters.slice(letters.length - kept)}`;
  });
}

/** Finds the names that nearly fit one: by a typo, an initial, a title or a middle name. It never compares all pairs. */
export class NearNames<Owner> {
  private readonly known = new Map<string, { spelling: Spelling; owner: Owner }[]>();

  add(name: string, owner: Owner): void {
    const spelling = spellingOf(name);
    const { words, ends, shortened, letters } = spelling;
    const keys = [
      `=${sorted(words)}`,
      ends,
      ...shortened.map((short) => `~${short}`),
      ...typoKeys(spelling, letters.length),
    ];
    const entry = { spelling, owner };
    for (const key of keys) if (!this.known.get(key)?.push(entry)) this.known.set(key, [entry]);
  }

  /** Those that differ only as `likenessKey` allows. */
  alike(name: string, most: number): Owner[] {
    const entries = this.known.get(`=${likenessKey(name)}`) ?? [];
    return [...new Set(entries.slice(0, most).map(({ owner }) => owner))];
  }

  near(name: string, most: number): Owner[] {
    const sought = spellingOf(name);
    const found = new Set<Owner>();
    const search = (keys: readonly string[], fits: (spelling: Spelling) => boolean): void =>
      keys.forEach((key) =>
        this.known
          .get(key)
          ?.some(({ spelling, owner }) => found.size >= most || (fits(spelling) && !found.add(owner))),
      );

    const { ends, shortened, words, letters } = sought;
    search([`=${sorted(words)}`, ends, `~${ends}`, ...shortened], (other) => shortensTo(words, other.words));
    for (const change of [0, -1, 1])
      search(typoKeys(sought, letters.length + change), (other) => differByTypo(letters, other.letters));
    return [...found];
  }
}
