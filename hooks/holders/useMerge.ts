import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { askTo } from '@/contexts/ConfirmContext';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useTapGuard } from '@/contexts/TapGuard';
import { showSuccess } from '@/contexts/Toast';
import { useCommands, type RefusalWords } from '@/hooks/base/useCommands';
import { useFigures } from '@/hooks/base/useFigures';
import {
  describeMerge,
  describeRefusal,
  mergeHolders,
  nameAndNumber,
  planMerge,
  type MergePlan,
  type Refused,
} from '@/services/register';

type Merge = {
  /** None until two holders who can be merged are chosen. */
  plan?: MergePlan;
  refusal?: RefusalWords;
  choose(duplicateId: string, survivorId: string): void;
  startOver(): void;
  confirm(plan: MergePlan): void;
};

export function useMerge(onMerged: () => void): Merge {
  const state = useRegisterState();
  const { marks } = useFigures();
  const { run, refusal, clearRefusal } = useCommands();
  const [planned, setPlanned] = useState<MergePlan | Refused>();

  function show(next?: MergePlan | Refused): void {
    clearRefusal();
    setPlanned(next);
  }

  // The system's way back leads from the preview to the choice, as the title's does.
  const navigation = useNavigation();
  const guard = useTapGuard();
  const isMerged = useRef(false);
  usePreventRemove(planned?.ok === true, ({ data }) => {
    if (isMerged.current) navigation.dispatch(data.action);
    else if (!guard.current().isSaving) show();
  });

  function confirm(plan: MergePlan): void {
    const { duplicate, survivor } = plan;
    void run(() => mergeHolders(duplicate.id, survivor.id), {
      ask: askTo('Merge', 'these shareholders', describeMerge(plan)),
      onDone() {
        showSuccess(`Merged: ${nameAndNumber(duplicate)} into ${nameAndNumber(survivor)}`);
        isMerged.current = true;
        onMerged();
      },
    });
  }

  return {
    plan: planned?.ok ? planned : undefined,
    refusal: planned?.ok === false ? { text: describeRefusal(planned.refusal, state, marks) } : refusal,
    choose: (duplicateId, survivorId) => show(planMerge(state, duplicateId, survivorId)),
    startOver: () => show(),
    confirm,
  };
}
