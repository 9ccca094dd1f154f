import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useConfirm, type Question } from '@/contexts/ConfirmContext';
import { useRegister } from '@/contexts/RegisterContext';
import { hideToast, showToast } from '@/contexts/Toast';
import { describeEntry, describeRefusal, type Change, type Command } from '@/services/register';

import { useFigures } from './useFigures';

export type RefusalWords = { text: string; detail?: string };
export type RunOptions = { ask?: Question; onDone?(change: Change): void };

type Prepare = () => Command | Promise<Command | undefined>;

export type Commands = {
  busy: boolean;
  refusal?: RefusalWords;
  clearRefusal(): void;
  /** Prepares a command, asks if told to, and runs it. A second tap meanwhile does nothing. */
  run(prepare: Prepare, options?: RunOptions): Promise<void>;
};

/** How a screen changes the register. A refusal is shown in place, and a failed write as a toast. */
export function useCommands(): Commands {
  const register = useRegister();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { marks } = useFigures();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [refusal, setRefusal] = useState<RefusalWords>();
  const clearRefusal = useCallback(() => setRefusal(undefined), []);

  async function carryOut(command: Command | undefined, { ask, onDone }: RunOptions): Promise<void> {
    if (!command || (ask && !(await confirm(ask)))) return;
    const outcome = await register.run(command);
    if (outcome.ok) {
      hideToast();
      return onDone?.(outcome);
    }
    const state = register.current();
    const text = describeRefusal(outcome.refusal, state, marks);
    if (outcome.refusal.rule === 'not-saved') return showToast(text);
    const failing =
      'transaction' in outcome.refusal && describeEntry(state, outcome.refusal.transaction, marks);
    setRefusal({ text, detail: failing ? `First entry that fails: ${failing}.` : undefined });
  }

  async function run(prepare: Prepare, options: RunOptions = {}): Promise<void> {
    // A screen that is sliding away after a save can still be tapped.
    if (running.current || !navigation.isFocused()) return;
    running.current = true;
    setBusy(true);
    clearRefusal();
    try {
      await carryOut(await prepare(), options);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { busy, refusal, clearRefusal, run };
}
