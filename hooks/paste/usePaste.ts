import { useCallback, useMemo, useState } from 'react';

import { useRegisterState } from '@/contexts/RegisterContext';
import { showSuccess } from '@/contexts/Toast';
import { useCommands, type RefusalWords } from '@/hooks/base/useCommands';
import { useFigures } from '@/hooks/base/useFigures';
import { useToday } from '@/hooks/base/useToday';
import { useWork } from '@/hooks/base/useWork';
import { useLeaveGuard } from '@/hooks/form/useLeaveGuard';
import {
  currenciesUsed,
  describeAdded,
  planPaste,
  savePaste,
  type Paste,
  type PastePlan,
} from '@/services/register';
import type { ListKind, PastedList, PasteOptions } from '@/services/rules';

export function usePasteOptions(dayFirst?: boolean): PasteOptions {
  const state = useRegisterState();
  const { currency = '', companyName } = state.capital ?? {};
  // As text, so that a save which adds no currency leaves the options as they are.
  const used = useMemo(() => currenciesUsed(state).join(), [state]);
  const { marks } = useFigures();
  const today = useToday();
  return useMemo(
    () => ({ marks, today, currency, currencies: used.split(','), companyName, dayFirst }),
    [marks, today, currency, used, companyName, dayFirst],
  );
}

export type PasteForm = {
  /** The latest that is ready. While a newer one is worked out, `progress` says how far it is. */
  plan?: PastePlan;
  progress?: number;
  refusal?: RefusalWords;
  openingDate: string;
  setOpeningDate(date: string): void;
  setDayFirst(dayFirst: boolean): void;
  changeList(change: (list: PastedList) => PastedList): void;
  chooseParty(key: string, choice: string): void;
  confirm(): void;
};

/** A pasted list from its first reading to its save. */
export function usePaste(kind: ListKind, pasted: PastedList, goBack: () => void): PasteForm {
  const state = useRegisterState();
  const today = useToday();
  const { run, refusal } = useCommands();
  const [list, changeList] = useState(pasted);
  const [dayFirst, setDayFirst] = useState<boolean>();
  const [openingDate, setOpeningDate] = useState(today);
  const [partyChoices, setPartyChoices] = useState<Paste['partyChoices']>(new Map());
  const options = usePasteOptions(dayFirst);

  const { result, progress } = useWork(
    useCallback(
      () => planPaste(state, { kind, list, options, openingDate, partyChoices }),
      [state, kind, list, options, openingDate, partyChoices],
    ),
  );
  const [last, setLast] = useState(result);
  if (result && result !== last) setLast(result);
  const leave = useLeaveGuard(true);

  async function confirm(): Promise<void> {
    if (!result) return;

    await run(() => savePaste(result), {
      onDone() {
        showSuccess(`Saved: ${describeAdded(result)}`);
        leave(goBack);
      },
    });
  }

  return {
    plan: result ?? last,
    progress: result ? undefined : progress,
    refusal,
    openingDate,
    setOpeningDate,
    setDayFirst,
    changeList,
    chooseParty: (key, choice) => setPartyChoices((choices) => new Map(choices).set(key, choice)),
    confirm,
  };
}
