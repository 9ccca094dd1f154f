// The one matcher and ranking behind every search box.
import { LIMITS } from '../limits';
import type { Work } from '../work';
import { runTogether, spellingsOf, wordsOf } from './folding';

type Folded = Readonly<{
  /** A line for each spelling of each code and name, and the same without spaces. */
  words: string;
  letters: string;
  /** The names alone, and the other texts alone. */
  nameWords: string;
  otherWords: string;
  /** The forms in which a query is exactly one of the codes, by code, or one of the names. */
  codes: readonly (readonly string[])[];
  names: readonly string[];
}>;

/** What a record is found by. Folding takes time, so keep the terms of records that are searched again. */
export type SearchTerms = readonly Folded[];

/** The first of the `codes` is the present one. The `others` match only from the start of a word. */
export type SearchedAs = 'codes' | 'names' | 'others';

type Fields = readonly (string | undefined)[];
type Word = { letters: string; anywhere: RegExp; fromStart: RegExp };

const ITEMS_PER_STEP = 100;
// Thai, Lao, Burmese, Khmer, Japanese and Chinese do not mark where a word starts.
const UNSPACED_SCRIPT = /^[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u9fff\ud840-\ud8bf]/;

// The ranks, best first. Those of a code are its forms in `codeForms`, and a former code's follow them.
const FORMER_CODE = 4;
const SAME_NAME = 8;
const CODE_AMONG_WORDS = 9;
const START_OF_NAME = 10;
const WITHIN_NAME_OR_CODE = 11;
const IN_OTHER_TEXT = 12;
const NO_MATCH = 13;

function foldAll(fields: Fields = []): string[] {
  const folded: string[] = [];
  fields.forEach((field) => field && folded.push(...spellingsOf(wordsOf(field))));
  return folded;
}

const inFixedOrder = (words: string): string => words.split(' ').sort().join(' ');

const byValue = (words: string): string => words.replace(/(^|\D)0+(?=\d)/g, '$1');

/** As it is, without punctuation, with its digits by value, and as those digits alone. */
function codeForms(words: string): string[] {
  const valued = byValue(words);
  return [
    words,
    runTogether(words),
    valued.replace(/(\D) | (?=\D)/g, '$1'),
    valued.replace(/\D+/g, ' ').trim(),
  ];
}

export function searchTerms(record: Partial<Record<SearchedAs, Fields>>): SearchTerms {
  const [codes, names, others] = [record.codes, record.names, record.others].map(foldAll);
  const words = codes.concat(names).join('\n');
  return [
    {
      words,
      letters: runTogether(words),
      nameWords: names.join('\n'),
      otherWords: others.join('\n'),
      codes: codes.map(codeForms),
      names: names.map(inFixedOrder).concat(names.map(runTogether)),
    },
  ];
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

// Plain loops: these two run for every record at every keystroke.
function rankOfWord(terms: SearchTerms, spellings: readonly Word[]): number {
  let rank = NO_MATCH;
  for (let s = 0; s < spellings.length; s++) {
    const { letters, anywhere, fromStart } = spellings[s];
    for (let t = 0; t < terms.length; t++) {
      const part = terms[t];
      if (part.letters.includes(letters) && anywhere.test(part.words)) {
        if (fromStart.test(part.nameWords)) return START_OF_NAME;
        rank = WITHIN_NAME_OR_CODE;
      } else if (rank === NO_MATCH && part.otherWords && fromStart.test(part.otherWords)) {
        rank = IN_OTHER_TEXT;
      }
    }
  }
  return rank;
}

function rankOfCode(terms: SearchTerms, sought: readonly (readonly string[])[]): number {
  let rank = NO_MATCH;
  for (let t = 0; t < terms.length; t++) {
    const { codes } = terms[t];
    for (let c = 0; c < codes.length; c++) {
      for (let s = 0; s < sought.length; s++) {
        for (let form = 0; form < sought[s].length; form++) {
          if (codes[c][form] === sought[s][form]) rank = Math.min(rank, form + (c === 0 ? 0 : FORMER_CODE));
        }
      }
    }
  }
  return rank;
}

function rankingFor(query: string): (terms: SearchTerms) => number {
  const words = splitQuery(query);
  const sought = [...new Set(words)].map((word) => spellingsOf(word).map(wordFor));
  const whole = spellingsOf(wordsOf(query));
  // A number is displayed as "No. 007". Its digits alone count only where nothing else was typed.
  const asCode = [...new Set([...whole, whole[0].replace(/^no ?(?=\d)/, '')])].map((each) => [
    ...codeForms(each).slice(0, 3),
    byValue(each),
  ]);
  const bracketed = /\(([^(]+)\)?\s*$/.exec(query)?.[1];
  const amongWords = foldAll([...words, bracketed]).map((each) => codeForms(each).slice(0, 2));
  const asName = new Set([...whole.map(inFixedOrder), ...whole.map(runTogether)]);

  return (terms) => {
    const asWhole = rankOfCode(terms, asCode);
    if (asWhole < NO_MATCH) return asWhole;
    let rank = START_OF_NAME;
    for (let w = 0; w < sought.length && rank < NO_MATCH; w++)
      rank = Math.max(rank, rankOfWord(terms, sought[w]));
    if (rank === NO_MATCH) return rank;
    if (terms.some(({ names }) => names.some((name) => asName.has(name)))) return SAME_NAME;
    return rankOfCode(terms, amongWords) < NO_MATCH ? CODE_AMONG_WORDS : rank;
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

/** The items that match, best first, and among them those whose code the query most exactly is. */
export function* ranking<Item>(
  items: readonly Item[],
  query: string,
  termsOf: (item: Item) => SearchTerms,
): Work<{ found: readonly Item[]; byCode: readonly Item[] }> {
  const typed = trimmedQuery(query);
  if (!typed) return { found: items, byCode: [] };
  const rankOf = rankingFor(typed);
  const byRank = Array.from({ length: NO_MATCH }, (): Item[] => []);
  for (let index = 0; index < items.length; index++) {
    byRank[rankOf(termsOf(items[index]))]?.push(items[index]);
    if (index % ITEMS_PER_STEP === ITEMS_PER_STEP - 1) yield index / items.length;
  }
  return {
    found: byRank.reduce((found, next) => found.concat(next)),
    byCode: byRank.slice(0, SAME_NAME).find(({ length }) => length > 0) ?? [],
  };
}

export function* searching<Item>(
  items: readonly Item[],
  query: string,
  termsOf: (item: Item) => SearchTerms,
): Work<readonly Item[]> {
  return (yield* ranking(items, query, termsOf)).found;
}
