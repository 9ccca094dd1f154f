import { useMemo, useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/base/EmptyState';
import { Page } from '@/components/base/Page';
import { RecordList } from '@/components/base/RecordList';
import { SearchBox } from '@/components/base/SearchBox';
import { Spinner } from '@/components/base/Spinner';
import { CorrectionRow } from '@/components/corrections/CorrectionRow';
import { MatchCount } from '@/components/search/MatchCount';
import { NoMatch } from '@/components/search/NoMatch';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useNotation } from '@/hooks/base/useNotation';
import { useCorrections } from '@/hooks/corrections/useCorrections';
import { useFilter } from '@/hooks/search/useSearch';
import type { ScreenProps } from '@/navigation/routes';
import { correctionHoldsIn } from '@/services/register';
import type { Correction } from '@/services/rules';

const ADVICE = 'a name, a figure, a reason, a word such as deleted, or a date such as 2024-03';
const NONE_FOUND_YET: readonly Correction[] = [];

export function CorrectionsScreen({ navigation, route }: ScreenProps<'Corrections'>): ReactElement {
  const state = useRegisterState();
  const notation = useNotation();
  const [typed, setTyped] = useState('');
  const corrections = useCorrections(route.params?.recordId);
  const holds = useMemo(() => correctionHoldsIn(state, notation), [state, notation]);
  const search = useFilter(corrections ?? NONE_FOUND_YET, typed, holds);

  if (!corrections?.length) {
    return (
      <Page scrolls title="Corrections" onBack={navigation.goBack}>
        {corrections ? (
          <EmptyState
            icon="time-outline"
            title="No corrections yet"
            text="Whenever a record is edited, moved or deleted, what changed is kept here, with the time and the reason."
          />
        ) : (
          <Spinner label="Reading corrections…" />
        )}
      </Page>
    );
  }

  return (
    <Page title="Corrections" onBack={navigation.goBack}>
      <SearchBox label="Search corrections" value={typed} onChange={setTyped} />
      <RecordList
        view={search.query}
        header={typed.trim() !== '' && <MatchCount {...search} noun="correction" />}
        items={search.found}
        keyOf={({ id }) => id}
        rowFor={(item) => <CorrectionRow item={item} notation={notation} />}
        empty={search.pending ? undefined : <NoMatch noun="correction" advice={ADVICE} />}
      />
    </Page>
  );
}
