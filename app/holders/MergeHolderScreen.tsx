import type { ReactElement } from 'react';

import { Button } from '@/components/base/Button';
import { FoldedText } from '@/components/base/FoldedText';
import { Page } from '@/components/base/Page';
import { Surface } from '@/components/base/Surface';
import { MergePreview } from '@/components/holders/MergePreview';
import { SurvivorPicker } from '@/components/holders/SurvivorPicker';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useMerge } from '@/hooks/holders/useMerge';
import type { ScreenProps } from '@/navigation/routes';
import { describeMerge, holderById, nameAndNumber } from '@/services/register';

export function MergeHolderScreen({ navigation, route }: ScreenProps<'MergeHolder'>): ReactElement {
  const { id } = route.params;
  const holder = holderById(useRegisterState().shareholders, id);
  const { plan, refusal, choose, startOver, confirm } = useMerge(navigation.goBack);

  if (!plan) {
    return (
      <Page title="Merge Into" onBack={navigation.goBack} refusal={refusal}>
        {holder && <SurvivorPicker duplicate={holder} onChoose={(survivorId) => choose(id, survivorId)} />}
      </Page>
    );
  }

  const { duplicate, survivor } = plan;
  return (
    <Page
      title="Merge"
      onBack={startOver}
      notice={describeMerge(plan).notice}
      refusal={refusal}
      footer={<Button label="Merge" onPress={() => confirm(plan)} />}
    >
      <MergePreview
        plan={plan}
        header={
          <Surface>
            <FoldedText label="Stays" text={nameAndNumber(survivor)} />
            <FoldedText label="Duplicate" text={nameAndNumber(duplicate)} />
            <Button look="quiet" label="Swap who stays" onPress={() => choose(survivor.id, duplicate.id)} />
          </Surface>
        }
      />
    </Page>
  );
}
