import type { ReactElement } from 'react';

import { Caption } from '@/components/base/AppText';
import type { Action } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { Spinner } from '@/components/base/Spinner';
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

type Props = { pending?: boolean; noun: string; advice?: string; action?: Action };

/** What an empty list shows during a search. */
export function NoMatch({
  pending,
  noun,
  advice = 'part of a name or registration number',
  action,
}: Props): ReactElement {
  if (pending) return <Spinner label="Searching…" />;
  return <EmptyState icon="search" title={`No ${noun} matches`} text={`Try ${advice}.`} action={action} />;
}
