import { useMemo, useState, type ReactElement } from 'react';

import { Button } from '@/components/base/Button';
import { Surface } from '@/components/base/Card';
import { FoldedText } from '@/components/base/Fact';
import { Heading } from '@/components/base/Heading';
import { Page } from '@/components/base/Page';
import { RecordList } from '@/components/base/RecordList';
import { HolderRow } from '@/components/holders/HolderRow';
import { MergePreview } from '@/components/holders/MergePreview';
import { SearchBox } from '@/components/search/SearchBox';
import { NoMatch } from '@/components/search/SearchResult';
import { askTo } from '@/contexts/ConfirmContext';
import { useRegisterState } from '@/contexts/RegisterContext';
import { showSuccess } from '@/contexts/Toast';
import { useCommands } from '@/hooks/base/useCommands';
import { useFigures } from '@/hooks/base/useFigures';
import { useSearch } from '@/hooks/search/useSearch';
import type { ScreenProps } from '@/navigation/routes';
import {
  describeMerge,
  describeRefusal,
  holderById,
  holderTermsOf,
  mergeCandidates,
  mergeHolders,
  nameAndNumber,
  planMerge,
} from '@/services/register';
import { balanceOf } from '@/services/rules';

type Props = ScreenProps<'MergeHolder'>;

/** Finds the other record of a holder who was entered twice. */
function ChooseSurvivor({ navigation, route }: Props): ReactElement {
  const { id } = route.params;
  const { shareholders, position } = useRegisterState();
  const [duplicate] = useState(() => holderById(shareholders, id)!);
  const [typed, setTyped] = useState('');
  const candidates = useMemo(() => mergeCandidates(shareholders, duplicate), [shareholders, duplicate]);
  const { found, query, pending } = useSearch(candidates, typed, holderTermsOf);

  return (
    <Page title="Merge Into" onBack={navigation.goBack}>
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
            onPress={() => navigation.push('MergeHolder', { id, into: other.id })}
          />
        )}
        empty={<NoMatch pending={pending} noun="other shareholder" />}
      />
    </Page>
  );
}

function ConfirmMerge({ navigation, route }: Props): ReactElement {
  const { id, into = '' } = route.params;
  // The preview stays as it was while the screen slides away after the merge.
  const [state] = useState(useRegisterState());
  const { marks } = useFigures();
  const { run, refusal } = useCommands();
  const plan = useMemo(() => planMerge(state, id, into), [state, id, into]);
  if (!plan.ok)
    return (
      <Page
        title="Merge"
        onBack={navigation.goBack}
        refusal={{ text: describeRefusal(plan.refusal, state, marks) }}
      />
    );

  const merge = (): Promise<void> =>
    run(() => mergeHolders(id, into), {
      ask: askTo('Merge', 'these shareholders', describeMerge(plan)),
      onDone() {
        showSuccess(`Merged: ${nameAndNumber(plan.duplicate)} into ${nameAndNumber(plan.survivor)}`);
        navigation.pop(2);
      },
    });

  return (
    <Page
      scrolls
      title="Merge"
      onBack={navigation.goBack}
      notice={describeMerge(plan).notice}
      refusal={refusal}
      footer={<Button label="Merge" onPress={merge} />}
    >
      <Surface>
        <FoldedText label="Stays" text={nameAndNumber(plan.survivor)} />
        <FoldedText label="Duplicate" text={nameAndNumber(plan.duplicate)} />
        <Button
          look="quiet"
          label="Swap who stays"
          onPress={() => navigation.setParams({ id: into, into: id })}
        />
      </Surface>
      <MergePreview plan={plan} />
    </Page>
  );
}

export const MergeHolderScreen = (props: Props): ReactElement =>
  props.route.params.into ? <ConfirmMerge {...props} /> : <ChooseSurvivor {...props} />;
