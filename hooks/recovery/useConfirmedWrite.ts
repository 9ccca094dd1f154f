import { useConfirm, type Question } from '@/contexts/ConfirmContext';
import { useTapGuard } from '@/contexts/TapGuard';
import { showFailure } from '@/contexts/Toast';
import { NOT_SAVED } from '@/services/register';

/** Asks, then writes to the store outside any command. A failure shows the usual toast. */
export function useConfirmedWrite(): (
  question: Question,
  write: () => Promise<void>,
  onDone: () => void,
) => Promise<void> {
  const confirm = useConfirm();
  const guard = useTapGuard();
  return async (question, write, onDone) => {
    if (await confirm({ ...question, dangerous: true }))
      await guard.whileSaving(write, onDone).catch(() => showFailure(NOT_SAVED));
  };
}
