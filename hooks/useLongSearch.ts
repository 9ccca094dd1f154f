import { useMemo } from 'react';

import type { SearchTerms } from '@/services/rules';

import { useSearch, type Search } from './useSearch';

const FIRST_ITEMS = 100;

/** As `useSearch`, for a list that can take seconds to go through: the matches at its top show meanwhile. */
export function useLongSearch<Item>(
  items: readonly Item[],
  typed: string,
  termsOf: (item: Item) => SearchTerms,
): Search<Item> {
  const top = useMemo(() => items.slice(0, FIRST_ITEMS), [items]);
  const early = useSearch(top, typed, termsOf);
  const whole = useSearch(items, typed, termsOf);
  const isBehind = whole.query !== early.query || whole.found.length < early.found.length;
  if (isBehind) return { ...early, pending: true };
  // A keystroke alone changes nothing here, so that a memoized list is not drawn again before the letter is.
  return { ...whole, pending: whole.pending && whole.query === typed };
}
