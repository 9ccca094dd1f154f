// What the words of a query can mean, in lists that stay in the order of time: the ledger, and the log.
import {
  comparable,
  matcherFor,
  monthNamed,
  periodIn,
  ranking,
  readQuantity,
  searchTerms,
  trimmedQuery,
  wordsOf,
  type Ledger,
  type ShareTransaction,
  type Work,
} from '@/services/rules';

import { cachedBy, cachedByText } from '../base/cached';
import type { WordingContext } from '../base/fields';
import { idsOf } from '../holders/directory';
import { identityTermsOf } from '../holders/search';
import { kindOf } from './queries';

/** Whether a value of each kind matches one word of a query. A period counts as one word. */
export type SoughtWord = Record<'text' | 'date' | 'holder', (value: string) => boolean> & {
  quantity(value: number): boolean;
  kind(entry: ShareTransaction): boolean;
  isPeriod: boolean;
  isExact: boolean;
};

const never = (): boolean => false;

// Many entries share a reference, and each keystroke asks about the same ones again.
const textTermsIn = cachedBy((_ledger: Ledger) => cachedByText((text) => searchTerms({ others: [text] })));

function* wordFor(text: string, { state, marks }: WordingContext, period?: RegExp): Work<SoughtWord> {
  const { found, byCode } = yield* ranking(state.shareholders, text, identityTermsOf);
  const quantity = readQuantity(text, marks);
  // RN-1 means that holder, and not RN-10 too. Nor does a quantity or a period match in part.
  const isExact = byCode.length > 0 || quantity.ok || period !== undefined;
  const ids = new Set((isExact ? byCode : found).flatMap(idsOf));
  const [matches, phrase, termsOf] = [
    matcherFor(text),
    ` ${wordsOf(text)} `,
    textTermsIn(state.transactions),
  ];
  const dates = period ?? monthNamed(text);
  // Only the whole word names a type, since Tran is a surname.
  const kind = /^(issue|transfer|buyback|opening)s?$/.exec(text)?.[1];
  return {
    isExact,
    isPeriod: dates !== undefined,
    text: cachedByText((value) =>
      isExact ? ` ${wordsOf(value)} `.includes(phrase) : matches(termsOf(value)),
    ),
    date: dates ? cachedByText((date) => dates.test(date)) : never,
    holder: (id) => ids.has(id),
    quantity: quantity.ok ? (value) => value === quantity.value : never,
    kind: kind ? (entry) => kindOf(state, entry) === kind : never,
  };
}

/** None for a blank query. */
export function* soughtWords(query: string, context: WordingContext): Work<SoughtWord[]> {
  const typed = comparable(trimmedQuery(query))
    .replace(/(\d) ?shares?\b/, '$1')
    .replace(/\bbuy[ -]back/, 'buyback')
    .replace(/\bopening balances?\b/, 'opening');
  if (!typed) return [];
  const period = periodIn(typed);
  const words = period ? [yield* wordFor(period.text, context, period.dates)] : [];
  const rest = typed.replace(period?.text ?? '', ' ').trim();
  const parts = rest.split(' ').filter((part) => /[\p{L}\p{N}]/u.test(part));
  if (period && parts.length === 0) return words;

  const whole = yield* wordFor(rest, context);
  if (whole.isExact || parts.length < 2) return [...words, whole];
  for (const part of new Set(parts)) if (part !== 'no.') words.push(yield* wordFor(part, context));
  return words;
}
