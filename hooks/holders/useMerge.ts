import { useState } from 'react';

import { askTo } from '@/contexts/ConfirmContext';
import { useRegisterState } from '@/contexts/RegisterContext';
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

  function confirm(plan: MergePlan): void {
    const { duplicate, survivor } = plan;
    void run(() => mergeHolders(duplicate.id, survivor.id), {
      ask: askTo('Merge', 'these shareholders', { text: describeMerge(plan) }),
      onDone() {
        showSuccess(`Merged: ${nameAndNumber(duplicate)} into ${nameAndNumber(survivor)}`);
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
