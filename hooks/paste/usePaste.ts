import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useConfirm } from '@/contexts/ConfirmContext';
import { useMarks } from '@/contexts/MarksContext';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useTapGuard } from '@/contexts/TapGuard';
import { useCommands, type RefusalWords } from '@/hooks/base/useCommands';
import { useToday } from '@/hooks/base/useToday';
import { useWork } from '@/hooks/base/useWork';
import { DISCARD } from '@/hooks/form/useLeaveGuard';
import {
  describePaste,
  hasAnythingToSave,
  pasteOptionsOf,
  PastePlan,
  planPaste,
  savePaste,
  type ControlFigures,
} from '@/services/register';
import { readList, readSheet, type Paste, type PastedSheet, type PasteSource } from '@/services/rules';
import { keepPasteDraft, loadPasteDraft } from '@/services/storage';

type Draft = Readonly<{ paste: Paste; step: number }>;

export type PasteForm = Partial<Draft> & {
  /** The latest that is ready. Unless it `isCurrent`, it is a moment behind the paste. */
  plan?: PastePlan;
  isCurrent: boolean;
  /** A paste that was unfinished when the app was ended. */
  kept?: Draft;
  refusal?: RefusalWords;
  /** Gives the cause if the text cannot be read. */
  open(paste: Paste, step?: number): string | undefined;
  change(how: (paste: Paste) => Paste): void;
  goTo(step: number): void;
  discardKept(): void;
  /** Saves what there is to save, and leaves the screen. */
  finish(typed?: ControlFigures): Promise<void>;
};

/** A tick or an answer changes none of what the reading depends on, so it does not have the list read again. */
function usePlan(paste?: Paste, sheet?: PastedSheet): Pick<PasteForm, 'plan' | 'isCurrent'> {
  const [state, marks, today] = [useRegisterState(), useMarks(), useToday()];
  const { kind, headingRow, meanings, settings, mends, treasury } = paste ?? {};
  const read = useCallback(() => {
    const source = { kind, headingRow, meanings, settings, mends, treasury } as PasteSource;
    return sheet && readList(sheet, source, pasteOptionsOf(state, marks, today));
  }, [sheet, kind, headingRow, meanings, settings, mends, treasury, state, marks, today]);
  const list = useWork(read).result;
  const { result } = useWork(useCallback(() => list && planPaste(state, list, paste!), [state, list, paste]));
  const [last, setLast] = useState(result);
  if (result && result !== last) setLast(result);
  return { plan: result ?? last, isCurrent: !!result };
}

/** A paste from its text to its save. It outlives the app. Back takes one step, and from the first it discards. */
export function usePaste(): PasteForm {
  const [navigation, confirm, guard] = [useNavigation(), useConfirm(), useTapGuard()];
  const { run, refusal } = useCommands();
  const [draft, setDraft] = useState<Draft & { sheet: PastedSheet }>();
  const [kept, setKept] = useState<Draft>();
  const { plan, isCurrent } = usePlan(draft?.paste, draft?.sheet);
  const isLeaving = useRef(false);
  const goTo = (step: number): void => setDraft((old) => old && { ...old, step });

  useEffect(() => void loadPasteDraft().then((stored) => setKept(stored as Draft)), []);
  useEffect(() => void (draft && keepPasteDraft({ paste: draft.paste, step: draft.step })), [draft]);
  usePreventRemove(!!draft, async ({ data }) => {
    if (!isLeaving.current && guard.current().isSaving) return;
    if (!isLeaving.current && draft!.step > 0) return goTo(draft!.step - 1);
    if (!isLeaving.current && !(await confirm(DISCARD))) return;
    void keepPasteDraft();
    navigation.dispatch(data.action);
  });

  function open(paste: Paste, step = 0): string | undefined {
    const sheet = readSheet(paste.kind, paste.parts);
    return sheet.ok ? void setDraft({ paste, step, sheet: sheet.value }) : sheet.message;
  }

  async function finish(typed?: ControlFigures): Promise<void> {
    function onDone(): void {
      isLeaving.current = true;
      navigation.goBack();
    }
    if (!hasAnythingToSave(plan!)) return onDone();
    const success = `Saved: ${describePaste(plan!)}`;
    // The register may need the draft's room. If the save fails, the draft is written again.
    await run(() => keepPasteDraft().then(() => savePaste(plan!, typed)), { success, onDone });
    if (!isLeaving.current) setDraft((old) => old && { ...old });
  }

  const change: PasteForm['change'] = (how) => setDraft((old) => old && { ...old, paste: how(old.paste) });
  const discardKept = (): void => void keepPasteDraft().then(() => setKept(undefined));
  return { ...draft, plan, isCurrent, kept, refusal, open, change, goTo, discardKept, finish };
}

/** What a step is given, once there is a plan. */
export type StepProps = { plan: PastePlan; paste: Paste; form: PasteForm };
