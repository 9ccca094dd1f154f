import { useCallback, useState } from 'react';

import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { useWork } from '@/hooks/base/useWork';
import { filtering, type SoughtWord } from '@/services/register';
import { searching, trimmedQuery, type SearchTerms, type Work } from '@/services/rules';

export type Search<Item> = {
  found: readonly Item[];
  /** The query that `found` answers. */
  query: string;
  /** A newer result is on its way, so an empty `found` does not yet mean that nothing matches. */
  pending: boolean;
};

const NOTHING: readonly never[] = [];

/**
 * Searches without holding up typing. Meanwhile it keeps the last result, unless the items have changed, since
 * that would show old figures. Memoize `items` and `find`.
 */
function useFound<Item>(
  items: readonly Item[],
  typed: string,
  find: (items: readonly Item[], query: string) => Work<readonly Item[]>,
): Search<Item> {
  const query = trimmedQuery(typed);
  const { result } = useWork(useCallback(() => find(items, query), [items, query, find]));
  const [last, setLast] = useState({ items, found: result ?? NOTHING, query });
  if (!result)
    return { found: last.items === items ? last.found : NOTHING, query: last.query, pending: true };
  if (result !== last.found || query !== last.query) setLast({ items, found: result, query });
  return { found: result, query, pending: false };
}

/** The best matches first. Memoize `items` and `termsOf`. */
export function useSearch<Item>(
  items: readonly Item[],
  typed: string,
  termsOf: (item: Item) => SearchTerms,
): Search<Item> {
  return useFound(
    items,
    typed,
    useCallback((all: readonly Item[], query: string) => searching(all, query, termsOf), [termsOf]),
  );
}

/** The matches in the order given. Memoize `items` and `holds`. */
export function useFilter<Item>(
  items: readonly Item[],
  typed: string,
  holds: (item: Item, word: SoughtWord) => boolean,
): Search<Item> {
  const state = useRegisterState();
  const { marks } = useFigures();
  return useFound(
    items,
    typed,
    useCallback(
      (all: readonly Item[], query: string) => filtering(all, query, { state, marks }, holds),
      [state, marks, holds],
    ),
  );
}
