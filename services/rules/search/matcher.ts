// The one matcher and ranking behind every search box.
import { LIMITS } from '../limits';
import { inSteps, type Work } from '../work';
import { runTogether, spellingsOf, wordsOf } from './folding';

/** What a record is found by. Folding takes time, so keep the terms of records that are searched again. */
export type SearchTerms = Readonly<{
  /** A line for each spelling of each code and name, and the same without spaces. */
  words: string;
  letters: string;
  /** The names alone, and the other texts alone. */
  nameWords: string;
  otherWords: string;
  /** The forms in which a query is exactly one of the codes, or one of the names. */
  codes: readonly string[];
  names: readonly string[];
}>;

/** The `others` match only from the start of a word. */
type SearchedAs = 'codes' | 'names' | 'others';

type Fields = readonly (string | undefined)[];
type Word = { letters: string; anywhere: RegExp; fromStart: RegExp };

// Thai, Lao, Burmese, Khmer, Japanese and Chinese do not mark where a word starts.
const UNSPACED_SCRIPT = /^[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u9fff\ud840-\ud8bf]/;

// The four ranks, best first. An email, an address or a note comes after the rest.
const SAME_CODE = 0;
const SAME_NAME = 1;
const START_OF_NAME = 2;
const THE_REST = 3;
const IN_OTHER_TEXT = 4;
const NO_MATCH = 5;

function foldAll(fields: Fields = []): string[] {
  const folded: string[] = [];
  fields.forEach((field) => field && folded.push(...spellingsOf(wordsOf(field))));
  return folded;
}

const inFixedOrder = (words: string): string => words.split(' ').sort().join(' ');

/** A code with its digits by value, and breaks only between digits: `rn 007` gives `rn7`. */
const byValue = (words: string): string =>
  words.replace(/(^|\D)0+(?=\d)/g, '$1').replace(/(\D) | (?=\D)/g, '$1');

const digitsOf = (code: string): string => code.replace(/\D+/g, ' ').trim();

export function searchTerms(record: Partial<Record<SearchedAs, Fields>>): SearchTerms {
  const [codes, names, others] = [record.codes, record.names, record.others].map(foldAll);
  const words = codes.concat(names).join('\n');
  return {
    words,
    letters: runTogether(words),
    nameWords: names.join('\n'),
    otherWords: others.join('\n'),
    codes: codes.map(byValue).flatMap((code) => [code, digitsOf(code)]),
    names: names.map(inFixedOrder).concat(names.map(runTogether)),
  };
}

/** `Smith-Jones` is two words, in any order. `RN-4`, `2020-03`, `J.P.` and an email each hold together. */
function splitQuery(query: string): string[] {
  const typed = query.normalize('NFKC').split(/[\s,;()[\]\u3001]+/);
  const words = typed.flatMap((text) => {
    const folded = wordsOf(text);
    if (!/[\p{L}\p{N}\p{Sc}\p{So}]/u.test(folded)) return [];
    return text.includes('@') || /\d/.test(folded) ? [folded] : folded.split(/(\S{3,})/);
  });
  const kept = words.map((word) => word.trim()).filter(Boolean);
  return kept.length > 0 ? kept : [wordsOf(query)];
}

const escaped = (text: string): string => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

/** Found anywhere as typed, but across a break only from the start of a word: `anna` is not in Joan Nash. */
function wordFor(spelling: string): Word {
  const letters = runTogether(spelling);
  const asTyped = spelling.split(' ').map(escaped).join(' ?');
  const fromStart = `(?:^|\\s)${Array.from(letters, escaped).join(' ?')}`;
  const anywhere = new RegExp(`${asTyped}|${fromStart}`);
  return { letters, anywhere, fromStart: UNSPACED_SCRIPT.test(letters) ? anywhere : new RegExp(fromStart) };
}

// Plain loops: this runs for every record at every keystroke.
function rankOfWord(terms: SearchTerms, spellings: readonly Word[]): number {
  let rank = NO_MATCH;
  for (let s = 0; s < spellings.length; s++) {
    const { letters, anywhere, fromStart } = spellings[s];
    if (terms.letters.includes(letters) && anywhere.test(terms.words)) {
      if (fromStart.test(terms.nameWords)) return START_OF_NAME;
      rank = THE_REST;
    } else if (rank === NO_MATCH && terms.otherWords && fromStart.test(terms.otherWords)) {
      rank = IN_OTHER_TEXT;
    }
  }
  return rank;
}

function rankingFor(typed: string): (terms: SearchTerms) => number {
  // A number is displayed as "No. 007", and beside a name as "Ann Lee · No. 007".
  const query = typed.replace(/(^\s*no\.?|\bno\.)\s*(?=\d)/i, '');
  const words = splitQuery(query);
  const sought = [...new Set(words)].map((word) => spellingsOf(word).map(wordFor));
  const whole = spellingsOf(wordsOf(query));
  const asCode = new Set(foldAll([typed, query]).map(byValue));
  const wordsAsCodes = new Set(foldAll(words).map(byValue));
  const asName = new Set([...whole.map(inFixedOrder), ...whole.map(runTogether)]);
  const hasAny = (own: readonly string[], forms: Set<string>): boolean => own.some((form) => forms.has(form));

  return (terms) => {
    if (hasAny(terms.codes, asCode)) return SAME_CODE;
    let rank = START_OF_NAME;
    for (let w = 0; w < sought.length && rank < NO_MATCH; w++)
      rank = Math.max(rank, rankOfWord(terms, sought[w]));
    if (rank === NO_MATCH) return rank;
    return hasAny(terms.names, asName) || hasAny(terms.codes, wordsAsCodes) ? SAME_NAME : rank;
  };
}

/** A query without what cannot count. No field is longer, so a stray paste cannot hold up the screen. */
export const trimmedQuery = (query: string): string => {
  const typed = query.trim().slice(0, LIMITS.notesLength);
  return wordsOf(typed) === '' ? '' : typed;
};

/** Tells whether terms hold every word of a query that is not blank. */
export function matcherFor(query: string): (terms: SearchTerms) => boolean {
  const rankOf = rankingFor(query);
  return (terms) => rankOf(terms) < NO_MATCH;
}

/** Tells whether the user's own text has any word of a query. */
export function anyWordOf(query: string): (text: string) => boolean {
  const matchers = trimmedQuery(query).split(/\s+/).filter(Boolean).map(matcherFor);
  return (text) => {
    const terms = searchTerms({ others: [text] });
    return matchers.some((matches) => matches(terms));
  };
}

/** The items that match, best first, and among them those whose code the query is. */
export function* ranking<Item>(
  items: readonly Item[],
  query: string,
  termsOf: (item: Item) => SearchTerms,
): Work<{ found: readonly Item[]; byCode: readonly Item[] }> {
  const typed = trimmedQuery(query);
  if (!typed) return { found: items, byCode: [] };
  const rankOf = rankingFor(typed);
  const byRank = Array.from({ length: NO_MATCH }, (): Item[] => []);
  yield* inSteps(items, (item) => byRank[rankOf(termsOf(item))]?.push(item));
  return { found: byRank.reduce((found, next) => found.concat(next)), byCode: byRank[SAME_CODE] };
}

export function* searching<Item>(
  items: readonly Item[],
  query: string,
  termsOf: (item: Item) => SearchTerms,
): Work<readonly Item[]> {
  return (yield* ranking(items, query, termsOf)).found;
}
