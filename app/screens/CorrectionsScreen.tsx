import { useMemo, useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/base/EmptyState';
import { Page } from '@/components/base/Page';
import { SearchBox } from '@/components/base/SearchBox';
import { Working } from '@/components/base/Working';
import { CorrectionList } from '@/components/corrections/CorrectionList';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useCorrections } from '@/hooks/useCorrections';
import { useLongSearch } from '@/hooks/useLongSearch';
import { useNotation } from '@/hooks/useNotation';
import type { ScreenProps } from '@/navigation/routes';
import { correctionTermsIn } from '@/services/register/corrections';
import type { Correction } from '@/services/rules';

const NOT_READ_YET: readonly Correction[] = [];

export function CorrectionsScreen({ navigation, route }: ScreenProps<'Corrections'>): ReactElement {
  const state = useRegisterState();
  const notation = useNotation();
  const [typed, setTyped] = useState('');
  const corrections = useCorrections(route.params?.recordId);
  const termsOf = useMemo(() => correctionTermsIn(state, notation), [state, notation]);
  const search = useLongSearch(corrections ?? NOT_READ_YET, typed, termsOf);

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
          <Working label="Reading corrections…" />
        )}
      </Page>
    );
  }

  return (
    <Page title="Corrections" onBack={navigation.goBack}>
      <SearchBox label="Search corrections" value={typed} onChange={setTyped} />
      <CorrectionList {...search} notation={notation} />
    </Page>
  );
}
