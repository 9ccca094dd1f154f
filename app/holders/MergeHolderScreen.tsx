import { useMemo, useState, type ReactElement } from 'react';

import { Heading } from '@/components/base/Heading';
import { Page } from '@/components/base/Page';
import { RecordList } from '@/components/base/RecordList';
import { HolderRow } from '@/components/holders/HolderRow';
import { SearchBox } from '@/components/search/SearchBox';
import { NoMatch } from '@/components/search/SearchResult';
import { askTo } from '@/contexts/ConfirmContext';
import { useMarks } from '@/contexts/MarksContext';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useCommands } from '@/hooks/base/useCommands';
import { useSearch } from '@/hooks/search/useSearch';
import type { ScreenProps } from '@/navigation/routes';
import {
  describeMerge,
  holderById,
  holderTermsOf,
  listedHolders,
  mergeHolders,
  nameAndNumber,
  planMerge,
} from '@/services/register';
import { balanceOf, type Shareholder } from '@/services/rules';

/** Finds the other record of a holder who was entered twice. */
export function MergeHolderScreen({ navigation, route }: ScreenProps<'MergeHolder'>): ReactElement {
  const { id } = route.params;
  const state = useRegisterState();
  const { shareholders, position } = state;
  const marks = useMarks();
  const { run, refusal } = useCommands();
  const [duplicate] = useState(() => holderById(shareholders, id)!);
  const [typed, setTyped] = useState('');
  const candidates = useMemo(
    () => listedHolders(shareholders).filter((each) => each.id !== id),
    [shareholders, id],
  );
  const { found, query, pending } = useSearch(candidates, typed, holderTermsOf);

  function mergeInto(survivor: Shareholder): Promise<void> {
    const plan = planMerge(state, id, survivor.id);
    return run(() => mergeHolders(id, survivor.id), {
      ask: plan.ok ? askTo('Merge', 'these shareholders', describeMerge(state, plan, marks)) : undefined,
      success: `Merged: ${nameAndNumber(duplicate)} into ${nameAndNumber(survivor)}`,
      onDone: navigation.goBack,
    });
  }

  return (
    <Page title="Merge Into" refusal={refusal}>
      <SearchBox label="Search name or number" value={typed} onChange={setTyped} />
      <RecordList
        view={query}
        header={<Heading text={`Which other record is also ${nameAndNumber(duplicate)}?`} />}
        items={found}
        keyOf={(other) => other.id}
        rowFor={(other) => (
          <HolderRow
            holder={other}
            shares={balanceOf(position, other.id)}
            query={query}
            onPress={() => mergeInto(other)}
          />
        )}
        empty={<NoMatch pending={pending} noun="other shareholder" />}
      />
    </Page>
  );
}
