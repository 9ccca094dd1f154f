import type { ReactElement } from 'react';

import { Caption } from '@/components/base/AppText';
import { useFigures } from '@/hooks/base/useFigures';
import type { Search } from '@/hooks/search/useSearch';

/** Says how many records a search found, or that the ones shown are not yet its result. */
export function MatchCount({
  found,
  query,
  pending,
  noun,
}: Search<unknown> & { noun: string }): ReactElement | null {
  const { countOf } = useFigures();
  if (!pending && (query.trim() === '' || found.length === 0)) return null;
  return <Caption role="status">{pending ? 'Searching…' : `${countOf(found.length, noun)} found`}</Caption>;
}
