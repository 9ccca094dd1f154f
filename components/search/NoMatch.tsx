import type { ReactElement } from 'react';

import type { Action } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { Spinner } from '@/components/base/Spinner';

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
