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
  const even = comparable(name.includes(',') ? name.split(',').reverse().join(' ') : name);
  const bare = (isPlainAscii(even) ? even : even.normalize('NFD')).replace(
    /\.(?=\w\b)|['’\u0300-\u036f]/g,
    '',
  );
  const words = bare.split(isPlainAscii(bare) ? /[^a-z\d]+/ : /[\s\p{P}]+/u);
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
  const a = one.slice(start);
  const b = other.slice(start);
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

const pair = (a: string, b: string): string => (a < b ? a + ' ' + b : b + ' ' + a);

/** The first and last words, and then what an initial or a title may leave of them. */
function endsOf(words: readonly string[]): string[] {
  const first = words[0];
  const last = words[words.length - 1];
  return words.length > 1 ? [pair(first, last), pair(first[0], last), pair(first, last[0]), last] : [last];
}

/** A typo leaves two thirds of a name, and its digits, as they are. These are the keys of a name of `length`. */
function typoKeys(joined: string, length: number): string[] {
  const start = length + joined.replace(/\D+/g, '') + '*';
  const third = Math.floor(length / 3);
  const end = (count: number): string => joined.slice(joined.length - count);
  const middle = joined.slice(0, third) + '*' + end(length - 2 * third - 1);
  const keys = [start + end(length - third - 1), start + middle, start + joined.slice(0, 2 * third) + '*'];
  return length < SHORTEST_WITH_TYPO ? [] : keys;
}

type Entry<Owner> = Readonly<{ words: string[]; joined: string; owner: Owner }>;

/** Finds the names that nearly fit one: by a typo, an initial, a title or a middle name. It never compares all pairs. */
export class NearNames<Owner> {
  private readonly known = new Map<string, Entry<Owner>[]>();

  add(name: string, owner: Owner): void {
    const words = wordsOfName(name);
    const entry = { words, joined: words.join(''), owner };
    const keys = endsOf(words).map((key, place) => (place > 0 ? '~' + key : key));
    if (words.length > 2) keys.push(sorted(words));
    keys
      .concat(typoKeys(entry.joined, entry.joined.length))
      .forEach((key) => this.known.get(key)?.push(entry) ?? this.known.set(key, [entry]));
  }

  /** With `onlyAlike`, those that differ only as `likenessKey` allows. */
  find(name: string, most: number, onlyAlike: boolean): Owner[] {
    const words = wordsOfName(name);
    const [key, joined, ends] = [sorted(words), words.join(''), endsOf(words)];
    const found = new Set<Owner>();
    const search = (keys: string[], fits: (entry: Entry<Owner>) => boolean): unknown =>
      keys.some((each) =>
        this.known.get(each)?.some((entry) => fits(entry) && found.add(entry.owner).size >= most),
      );
    search([key], (entry) => sorted(entry.words) === key);
    if (onlyAlike) return [...found];
    search([`~${ends[0]}`, ...ends], (entry) => shortensTo(words, entry.words));
    const lengths = [joined.length, joined.length - 1, joined.length + 1];
    search(
      lengths.flatMap((length) => typoKeys(joined, length)),
      (entry) => differByTypo(joined, entry.joined),
    );
    return [...found];
  }
}
