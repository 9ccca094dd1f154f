// The one matcher and ranking behind every search box.
import { LIMITS } from '../limits';
import type { Work } from '../work';
import { runTogether, spellingsOf, wordsOf } from './folding';

/** `words` has a line for each spelling of each field, and `letters` is the same without spaces. */
type Folded = Readonly<{
  words: string;
  letters: string;
  codes: readonly string[];
  names: readonly string[];
}>;

/** What a record is found by. Folding takes time, so keep the terms of records that are searched again. */
export type SearchTerms = readonly Folded[];

export type SearchedAs = 'codes' | 'names' | 'others';

type Fields = readonly (string | undefined)[];
type Word = { letters: string; pattern: RegExp };

const ITEMS_PER_STEP = 100;
const SAME_CODE = 0;
const SAME_CODE_BUT_FOR_PUNCTUATION = 1;
const SAME_NAME = 2;
const CODE_AMONG_WORDS = 3;
const REST = 4;

function foldAll(fields: Fields = []): string[] {
  const folded: string[] = [];
  fields.forEach((field) => field && folded.push(...spellingsOf(wordsOf(field))));
  return folded;
}

const inFixedOrder = (words: string): string => words.split(' ').sort().join(' ');

export function searchTerms(record: Partial<Record<SearchedAs, Fields>>): SearchTerms {
  const codes = foldAll(record.codes);
  const names = foldAll(record.names);
  const words = codes.concat(names, foldAll(record.others)).join('\n');
  return [
    {
      words,
      letters: runTogether(words),
      codes: codes.concat(codes.map(runTogether)),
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
  const acrossBreaks = Array.from(letters, escaped).join(' ?');
  return { letters, pattern: new RegExp(`${asTyped}|(?:^|\\s)${acrossBreaks}`) };
}

// Plain loops: these two run for every record at every keystroke.
function holdsAny(terms: SearchTerms, spellings: readonly Word[]): boolean {
  for (let s = 0; s < spellings.length; s++) {
    const { letters, pattern } = spellings[s];
    for (let t = 0; t < terms.length; t++) {
      const part = terms[t];
      if (part.letters.includes(letters) && (part.words.includes(letters) || pattern.test(part.words))) {
        return true;
      }
    }
  }
  return false;
}

function bestRank(keys: readonly string[], ranks: ReadonlyMap<string, number>, best: number): number {
  for (let k = 0; k < keys.length; k++) best = Math.min(best, ranks.get(keys[k]) ?? REST);
  return best;
}

/** Gives the rank of terms that hold every word of the query. */
function rankingFor(query: string): (terms: SearchTerms) => number | undefined {
  const words = splitQuery(query);
  const sought = [...new Set(words)].map((word) => spellingsOf(word).map(wordFor));
  const whole = spellingsOf(wordsOf(query));
  const bracketed = /\(([^(]+)\)?\s*$/.exec(query)?.[1];
  const ranked = (keys: string[], rank: number): [string, number][] => keys.map((key) => [key, rank]);
  const codeRanks = new Map([
    ...ranked(foldAll([...words, bracketed]).map(runTogether), CODE_AMONG_WORDS),
    ...ranked(whole.map(runTogether), SAME_CODE_BUT_FOR_PUNCTUATION),
    ...ranked(whole, SAME_CODE),
  ]);
  const nameRanks = new Map(ranked([...whole.map(inFixedOrder), ...whole.map(runTogether)], SAME_NAME));

  return (terms) => {
    for (let w = 0; w < sought.length; w++) if (!holdsAny(terms, sought[w])) return undefined;
    let rank = REST;
    for (let t = 0; t < terms.length; t++) {
      rank = bestRank(terms[t].names, nameRanks, bestRank(terms[t].codes, codeRanks, rank));
    }
    return rank;
  };
}

/** The items that match: an exact code first, then an exact name, then the rest, each in the order given. */
export function* searching<Item>(
  items: readonly Item[],
  query: string,
  termsOf: (item: Item) => SearchTerms,
): Work<readonly Item[]> {
  // No field is longer, so a stray paste into the box cannot hold up the screen.
  const typed = query.trim().slice(0, LIMITS.notesLength);
  if (wordsOf(typed) === '') return items;
  const rankOf = rankingFor(typed);
  const byRank = Array.from({ length: REST + 1 }, (): Item[] => []);
  for (let index = 0; index < items.length; index++) {
    const rank = rankOf(termsOf(items[index]));
    if (rank !== undefined) byRank[rank].push(items[index]);
    if (index % ITEMS_PER_STEP === ITEMS_PER_STEP - 1) yield index / items.length;
  }
  return byRank.reduce((found, next) => found.concat(next));
}
