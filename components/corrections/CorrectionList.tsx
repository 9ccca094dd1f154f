import { memo, type ReactElement } from 'react';

import { EmptyState } from '@/components/base/EmptyState';
import { RecordList } from '@/components/base/RecordList';
import { MatchCount } from '@/components/ledger/MatchCount';
import type { Search } from '@/hooks/useSearch';
import type { Notation } from '@/services/register/corrections';
import type { Correction } from '@/services/rules';

import { CorrectionRow } from './CorrectionRow';

type Props = Search<Correction> & { notation: Notation };

/** Memoized, since its screen renders at every slice of a long search. */
export const CorrectionList = memo(function CorrectionList({ notation, ...search }: Props): ReactElement {
  const { found, query, pending } = search;
  const empty = (
    <EmptyState
      icon="search"
      title="No correction matches"
      text="Try a name, a figure, a reason, a word such as deleted, or a date such as 2024-03."
    />
  );
  return (
    <RecordList
      view={query}
      header={query.trim() !== '' && <MatchCount {...search} noun="correction" />}
      items={found}
      keyOf={({ id }) => id}
      rowFor={(item) => <CorrectionRow item={item} notation={notation} />}
      empty={pending ? undefined : empty}
    />
  );
});
