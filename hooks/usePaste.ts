import { useCallback, useMemo, useState } from 'react';

import { useRegisterState } from '@/contexts/RegisterContext';
import { showSuccess } from '@/contexts/Toast';
import { currenciesUsed } from '@/services/register';
import { describeAdded, planPaste, savePaste, type Paste, type PastePlan } from '@/services/register/paste';
import type { ListKind, PastedList, PasteOptions } from '@/services/rules';

import { useCommands, type RefusalWords } from './useCommands';
import { useFigures } from './useFigures';
import { useLeaveGuard } from './useLeaveGuard';
import { useToday } from './useToday';
import { useWork } from './useWork';

export function usePasteOptions(dayFirst?: boolean): PasteOptions {
  const state = useRegisterState();
  const { currency = '', companyName } = state.capital ?? {};
  // As text, so that a save which adds no currency leaves the options as they are.
  const used = currenciesUsed(state).join();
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
  const { run, busy, refusal } = useCommands();
  const [list, changeList] = useState(pasted);
  const [dayFirst, setDayFirst] = useState<boolean>();
  const [openingDate, setOpeningDate] = useState(today);
  const [partyChoices, setPartyChoices] = useState<Paste['partyChoices']>(new Map());
  const options = usePasteOptions(dayFirst);

  // From Confirm on, the preview stands still, and does not turn into "in the register already".
  const [saving, setSaving] = useState<PastePlan>();
  const basis = saving?.state ?? state;
  const { result, progress } = useWork(
    useCallback(
      () => planPaste(basis, { kind, list, options, openingDate, partyChoices }),
      [basis, kind, list, options, openingDate, partyChoices],
    ),
  );
  const [last, setLast] = useState(result);
  if (result && result !== last) setLast(result);
  const leave = useLeaveGuard(true, busy);

  async function confirm(): Promise<void> {
    if (!result) return;
    let isSaved = false;
    setSaving(result);
    await run(() => savePaste(result), {
      onDone() {
        isSaved = true;
        showSuccess(`Saved: ${describeAdded(result)}`);
        leave(goBack);
      },
    });
    if (!isSaved) setSaving(undefined);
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
