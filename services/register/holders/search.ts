import {
  anyWordOf,
  finished,
  HOLDER_FIELDS,
  searchedTextsOf,
  searching,
  searchTerms,
  trimmedQuery,
  type SearchedAs,
  type SearchedText,
  type SearchTerms,
  type Shareholder,
} from '@/services/rules';

import { cachedBy } from '../base/cached';
import { isolated } from '../base/wording';

function termsFrom(texts: readonly SearchedText[]): SearchTerms {
  const record: Record<SearchedAs, string[]> = { codes: [], names: [], others: [] };
  texts.forEach(({ kind, text }) => record[kind].push(text));
  return searchTerms(record);
}

/** What a holder is found by wherever they appear: their numbers and their names. */
export const identityTermsOf = cachedBy((holder: Shareholder) =>
  termsFrom(searchedTextsOf(holder).filter(({ kind }) => kind !== 'others')),
);

/** What a holder is found by in a list of holders. */
export const holderTermsOf = cachedBy((holder: Shareholder) => termsFrom(searchedTextsOf(holder)));

const EXCERPT_WORDS = 12;

/** A long text from just before its first word that the query finds. */
function excerptAround(text: string, query: string): string {
  const words = text.split(' ');
  if (words.length <= EXCERPT_WORDS) return text;
  const first = words.findIndex(anyWordOf(query));
  const [start, end] = [Math.max(0, first - 2), Math.max(0, first - 2) + EXCERPT_WORDS];
  return `${start > 0 ? '…' : ''}${words.slice(start, end).join(' ')}${end < words.length ? '…' : ''}`;
}

/** Why a search found a holder, where their name and number do not show it: the fewest details that it takes. */
export function describeMatch(holder: Shareholder, typed: string): string[] {
  const query = trimmedQuery(typed);
  const texts = searchedTextsOf(holder);
  const isShown = ({ field }: SearchedText): boolean => field === 'name' || field === 'registrationNumber';
  // From the end, so that a former name is given in preference to an email that spells it.
  const needed = texts.reduceRight((kept, each) => {
    const without = kept.filter((other) => other !== each || isShown(other));
    return finished(searching([holder], query, () => termsFrom(without))).length > 0 ? without : kept;
  }, texts);
  return needed
    .filter((each) => !isShown(each))
    .map(({ field, kind, text }) => {
      const label = kind === 'others' ? `${HOLDER_FIELDS[field].label}:` : 'Formerly';
      return `${label} ${isolated(excerptAround(text.replace(/,?\s*\n\s*/g, ', '), query))}`;
    });
}
