import { useEffect, useState } from 'react';

import { useConfirm } from '@/contexts/ConfirmContext';
import { useTapGuard } from '@/contexts/TapGuard';
import { showFailure } from '@/contexts/Toast';
import { useFigures } from '@/hooks/base/useFigures';
import { describeQuestion, describeRefusal, type Register, type Salvaged } from '@/services/register';

export type SalvageSteps = {
  /** The register to show in the usual screens: to be read, or to be given its capital profile. */
  shown?: Register;
  read?(): void;
  review(): void;
  goOn(): Promise<void>;
};

/** The way from a damaged register to a sound one. `onMended` is called once that is stored. */
export function useSalvage(salvaged: Salvaged, onMended: () => void): SalvageSteps {
  const confirm = useConfirm();
  const guard = useTapGuard();
  const { marks } = useFigures();
  const readable = undefined as Register | undefined;
  const [shown, setShown] = useState(readable);

  useEffect(
    () => (shown === readable ? undefined : shown?.subscribe(() => shown.current().capital && onMended())),
    [shown, readable, onMended],
  );

  async function goOn(): Promise<void> {
    const question = describeQuestion(salvaged, salvaged.missing, marks);
    if (!(await confirm({ ...question, yes: 'Go on', dangerous: true }))) return;
    if (!salvaged.sound.capital) return setShown(salvaged.awaitingCapital());
    try {
      await guard.whileSaving(() => salvaged.goOn(), onMended);
    } catch {
      showFailure(describeRefusal({ rule: 'not-saved' }, salvaged.sound, marks));
    }
  }

  return { shown, read: readable && (() => setShown(readable)), review: () => setShown(undefined), goOn };
}
