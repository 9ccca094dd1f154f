import { useMemo, useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/base/EmptyState';
import { Page } from '@/components/base/Page';
import { RecordList } from '@/components/base/RecordList';
import { CorrectionRow, PasteRow } from '@/components/corrections/CorrectionRow';
import { SearchBox } from '@/components/search/SearchBox';
import { MatchCount, NoMatch } from '@/components/search/SearchResult';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { useFilter } from '@/hooks/search/useSearch';
import type { ScreenProps } from '@/navigation/routes';
import { correctionHoldsIn, correctionsByPaste, findCorrections, withPastesAsOne } from '@/services/register';

const PURPOSE = 'Every edit and deletion is kept here, with its time and reason.';
const ADVICE = 'a name, a figure, a reason, a word such as deleted, or a date such as March 2024';
export function CorrectionsScreen({ route }: ScreenProps<'Corrections'>): ReactElement {
  const state = useRegisterState();
  const notation = useFigures();
  const [typed, setTyped] = useState('');
  const { recordId, pasteId } = route.params ?? {};
  const logged = useMemo(
    () => findCorrections(state.corrections, state.shareholders, recordId),
    [state, recordId],
  );
  const corrections = (pasteId && correctionsByPaste(state.corrections).get(pasteId)) || logged;
  const holds = useMemo(() => correctionHoldsIn(state, notation), [state, notation]);
  const search = useFilter(corrections, typed, holds);
  // A search shows the very items that it found.
  const foldsPastes = !recordId && !pasteId && search.query === '';
  const items = useMemo(
    () => (foldsPastes ? withPastesAsOne(search.found) : search.found),
    [foldsPastes, search.found],
  );

  const empty =
    corrections.length === 0 ? (
      <EmptyState icon="time-outline" title="No corrections yet" text={PURPOSE} />
    ) : (
      <NoMatch noun="correction" advice={ADVICE} />
    );

  return (
    <Page title="Corrections">
      {corrections.length > 0 && <SearchBox label="Search corrections" value={typed} onChange={setTyped} />}
      <RecordList
        view={search.query}
        header={typed.trim() !== '' && <MatchCount {...search} noun="correction" />}
        items={items}
        keyOf={({ id }) => id}
        rowFor={(item) =>
          foldsPastes && item.pasteId ? (
            <PasteRow item={item} notation={notation} />
          ) : (
            <CorrectionRow item={item} notation={notation} />
          )
        }
        empty={search.pending ? undefined : empty}
      />
    </Page>
  );
}
