import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useConfirm, type Question } from '@/contexts/ConfirmContext';
import { useRegister } from '@/contexts/RegisterContext';
import { useTapGuard } from '@/contexts/TapGuard';
import { showFailure, showSuccess } from '@/contexts/Toast';
import {
  describeEntry,
  describeRefusal,
  entryById,
  fieldToChange,
  isSameRegister,
  type Change,
  type Command,
  type Outcome,
  type Refusal,
} from '@/services/register';

import { useFigures } from './useFigures';

export type RefusalWords = {
  text: string;
  detail?: string;
  /** The field to change, where a form has one of this name. */
  field?: string;
  action?: { label: string; onPress(): void };
};
export type RunOptions = {
  ask?: Question;
  reason?: string;
  /** What to tell the user once it is saved. */
  success?: string | ((change: Change) => string);
  onDone?(change: Change): void;
};

type Prepare = () => Command | Promise<Command | undefined>;

export type Commands = {
  refusal?: RefusalWords;
  clearRefusal(): void;
  /** Prepares a command, asks if told to, and runs it. The app takes no other action while it saves. */
  run(prepare: Prepare, options?: RunOptions): Promise<void>;
};

/** How a screen changes the register. A refusal is shown in place, and a failed write as a toast. */
export function useCommands(): Commands {
  const register = useRegister();
  const navigation = useNavigation();
  const ownId = (useRoute().params as { id?: string } | undefined)?.id;
  const confirm = useConfirm();
  const guard = useTapGuard();
  const { marks } = useFigures();
  const running = useRef(false);
  // A question that is asked again after a failure keeps the reason that was typed.
  const failed = useRef<Pick<Question, 'text' | 'reason'>>(undefined);
  const [refusal, setRefusal] = useState<RefusalWords>();
  const clearRefusal = useCallback(() => setRefusal(undefined), []);

  // The user may leave to mend what was refused.
  useEffect(() => navigation.addListener('blur', clearRefusal), [navigation, clearRefusal]);
  // Android's back button is not a tap.
  useEffect(
    () =>
      navigation.addListener(
        'beforeRemove',
        (leaving) => guard.current().isSaving && leaving.preventDefault(),
      ),
    [navigation, guard],
  );

  function showRefusal(refused: Refusal): void {
    const state = register.current();
    const text = describeRefusal(refused, state, marks);
    if (refused.rule === 'not-saved') return showFailure(text);
    // The transaction that is being typed or edited needs no naming.
    const failingId =
      'transactionId' in refused && refused.transactionId !== ownId ? refused.transactionId : undefined;
    const failing = entryById(state.transactions, failingId);
    const detail = failing && `This would no longer be possible: ${describeEntry(state, failing, marks)}.`;
    const link = (label: string, ...route: Parameters<typeof StackActions.push>): RefusalWords['action'] => ({
      label,
      onPress: () => navigation.dispatch(StackActions.push(...route)),
    });
    const action =
      refused.rule === 'over-authorized'
        ? link('Open Capital Settings', 'CapitalSettings')
        : failing && link('Open that transaction', 'TransactionDetail', { id: failing.id });
    // A refusal and a keyboard do not both fit on a small phone.
    Keyboard.dismiss();
    setRefusal({ text, detail, field: fieldToChange(refused), action });
  }

  async function carryOut(command: Command | undefined, options: RunOptions): Promise<void> {
    const { ask, reason, success, onDone } = options;
    if (!command) return;
    // What would be refused is not worth a question.
    const refused = ask && register.refusalOf(command);
    if (refused) return showRefusal(refused);
    const consent = ask
      ? await confirm(ask.text === failed.current?.text ? { ...ask, ...failed.current } : ask)
      : {};
    if (!consent) return;
    const before = register.current();
    const save = (): Promise<Outcome> => register.run(command, consent.reason ?? reason);
    await guard.whileSaving(save, (outcome) => {
      failed.current = ask && !outcome.ok ? { text: ask.text, ...consent } : undefined;
      if (!outcome.ok) return showRefusal(outcome.refusal);
      const words = typeof success === 'function' ? success(outcome) : success;
      if (words) showSuccess(isSameRegister(before, outcome.state) ? 'Nothing was changed' : words);
      onDone?.(outcome);
    });
  }

  async function run(prepare: Prepare, options: RunOptions = {}): Promise<void> {
    // A screen that is sliding away after a save can still be tapped.
    if (running.current || !navigation.isFocused()) return;
    running.current = true;
    clearRefusal();
    try {
      await carryOut(await prepare(), options);
    } finally {
      running.current = false;
    }
  }

  return { refusal, clearRefusal, run };
}
