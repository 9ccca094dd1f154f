// Searching lists that stay in the order of time: the ledger, and the log.
import {
  comparable,
  matcherFor,
  periodIn,
  ranking,
  readQuantity,
  searchTerms,
  trimmedQuery,
  wordsOf,
  type ShareTransaction,
  type Work,
} from '@/services/rules';

import { cachedBy, cachedByText } from '../base/cached';
import type { WordingContext } from '../base/fields';
import { idsOf } from '../holders/directory';
import { identityTermsOf } from '../holders/search';
import { ENTRY_FIELD_NAMES, ENTRY_FIELDS } from './fields';

/** Whether a value of each kind matches one word of a query. A period counts as one word. */
export type SoughtWord = Record<'text' | 'date' | 'holder', (value: string) => boolean> & {
  quantity(value: number): boolean;
  isPeriod: boolean;
};

const ITEMS_PER_STEP = 500;
const never = (): boolean => false;

// Many entries share a reference, and each keystroke asks about the same ones again.
const textTermsIn = cachedBy((_items: object) => cachedByText((text) => searchTerms({ others: [text] })));

/** The items in which every word of the query is found, in the order given. */
export function* filtering<Item>(
  items: readonly Item[],
  query: string,
  { state, marks }: WordingContext,
  holds: (item: Item, word: SoughtWord) => boolean,
): Work<readonly Item[]> {
  const typed = comparable(trimmedQuery(query));
  if (!typed) return items;
  const termsOf = textTermsIn(items);

  function* wordFor(text: string, prefixes?: readonly string[]): Work<SoughtWord & { isExact: boolean }> {
    const { found, byCode } = yield* ranking(state.shareholders, text, identityTermsOf);
    const quantity = readQuantity(text, marks);
    // RN-1 means that holder, and not RN-10 too. Nor does a quantity or a period match in part.
    const isExact = byCode.length > 0 || quantity.ok || prefixes !== undefined;
    const ids = new Set((isExact ? byCode : found).flatMap(idsOf));
    const [matches, phrase] = [matcherFor(text), ` ${wordsOf(text)} `];
    return {
      isExact,
      isPeriod: prefixes !== undefined,
      text: cachedByText((value) =>
        isExact ? ` ${wordsOf(value)} `.includes(phrase) : matches(termsOf(value)),
      ),
      date: prefixes ? cachedByText((date) => prefixes.some((prefix) => date.startsWith(prefix))) : never,
      holder: (id) => ids.has(id),
      quantity: quantity.ok ? (value) => value === quantity.value : never,
    };
  }

  const words: SoughtWord[] = [];
  const period = periodIn(typed);
  if (period) words.push(yield* wordFor(period.text, period.prefixes));
  const rest = typed.replace(period?.text ?? '', ' ').trim();
  const parts = rest.split(' ').filter((part) => /[\p{L}\p{N}]/u.test(part));
  if (parts.length > 0 || !period) {
    const whole = yield* wordFor(rest);
    if (whole.isExact || parts.length < 2) words.push(whole);
    else for (const part of new Set(parts)) words.push(yield* wordFor(part));
  }

  const found: Item[] = [];
  for (let index = 0; index < items.length; index++) {
    let matched = 0;
    while (matched < words.length && holds(items[index], words[matched])) matched++;
    if (matched === words.length) found.push(items[index]);
    if (index % ITEMS_PER_STEP === ITEMS_PER_STEP - 1) yield index / items.length;
  }
  return found;
}

const SEARCHED = ENTRY_FIELD_NAMES.filter((name) => ENTRY_FIELDS[name].search);

export function entryHolds(entry: ShareTransaction, word: SoughtWord): boolean {
  for (let i = 0; i < SEARCHED.length; i++) {
    const value = entry[SEARCHED[i]];
    if (value !== undefined && word[ENTRY_FIELDS[SEARCHED[i]].search!](value as never)) return true;
  }
  return false;
}
