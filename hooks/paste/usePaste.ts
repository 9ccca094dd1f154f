import { useCallback, useState } from 'react';

import { useRegisterState } from '@/contexts/RegisterContext';
import { showSuccess } from '@/contexts/Toast';
import { useCommands, type RefusalWords } from '@/hooks/base/useCommands';
import { useFigures } from '@/hooks/base/useFigures';
import { useToday } from '@/hooks/base/useToday';
import { useWork } from '@/hooks/base/useWork';
import { useLeaveGuard } from '@/hooks/form/useLeaveGuard';
import { describePasteChanges, planPaste, savePaste, type PastePlan } from '@/services/register';
import type { PastedList } from '@/services/rules';

export type ChangeList = (change: (list: PastedList) => PastedList) => void;

export type PasteForm = {
  /** With every answer given, which the plan may not have caught up with. */
  list: PastedList;
  /** The latest that is ready. */
  plan?: PastePlan;
  isWorking: boolean;
  refusal?: RefusalWords;
  changeList: ChangeList;
  confirm(): void;
};

/** A pasted list from its first reading to its save. */
export function usePaste(pasted: PastedList, goBack: () => void): PasteForm {
  const state = useRegisterState();
  const today = useToday();
  const { marks } = useFigures();
  const { run, refusal } = useCommands();
  const [list, changeList] = useState(pasted);

  const { result } = useWork(
    useCallback(() => planPaste(state, list, { marks, today }), [state, list, marks, today]),
  );
  const [last, setLast] = useState(result);
  if (result && result !== last) setLast(result);
  // A list that only checks the register leaves nothing to lose.
  const leave = useLeaveGuard(!result?.isSettled || result.canSave);

  async function confirm(): Promise<void> {
    if (!result) return;
    await run(() => savePaste(result), {
      onDone() {
        showSuccess(`Saved: ${describePasteChanges(result)}`);
        leave(goBack);
      },
    });
  }

  return { list, plan: result ?? last, isWorking: !result, refusal, changeList, confirm };
}
