import { spellingsOf, wordsOf } from './folding';

export const searchable = (text: string): string => spellingsOf(wordsOf(text)).join('\n');

/** A test for `searchable` text: it holds every word of the query, in any order. */
export function searchFor(query: string): (text: string) => boolean {
  const words = spellingsOf(wordsOf(query))[0].split(' ');
  return (text) => words.every((word) => text.includes(word));
}
