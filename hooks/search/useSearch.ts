import { useCallback, useDeferredValue, useState } from 'react';

import { useWork } from '@/hooks/base/useWork';
import { searching, type SearchTerms } from '@/services/rules';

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
 * that would show old figures. Memoize `items` and `termsOf`.
 */
export function useSearch<Item>(
  items: readonly Item[],
  typed: string,
  termsOf: (item: Item) => SearchTerms,
): Search<Item> {
  const query = useDeferredValue(typed);
  const { result } = useWork(useCallback(() => searching(items, query, termsOf), [items, query, termsOf]));
  const [last, setLast] = useState({ items, found: result ?? NOTHING, query });
  if (!result)
    return { found: last.items === items ? last.found : NOTHING, query: last.query, pending: true };
  if (result !== last.found || query !== last.query) setLast({ items, found: result, query });
  return { found: result, query, pending: query !== typed };
}
