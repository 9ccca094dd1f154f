import { getLocales } from 'expo-localization';
import { useCallback, useEffect, useState } from 'react';
import { v4 as uuid } from 'uuid';

import { useNotation } from '@/hooks/base/useNotation';
import { today } from '@/hooks/base/useToday';
import { openRegister, salvageRegister, type Opening, type Phone, type Salvaged } from '@/services/register';
import type { Collection, Repository } from '@/services/storage';

function thisPhone(): Phone {
  const { compare } = new Intl.Collator(getLocales()[0].languageTag, { numeric: true });
  return { now: () => new Date(), today, newId: () => uuid(), compareNames: compare };
}

/** What there is to show. `onShown` lets the opening go on to the history. */
type Progress = { reading?: Collection; opening?: Opening; salvaged?: Salvaged; onShown?(): void };

export function useOpening(repository: Repository): Progress & {
  /** Counts the retries since the register last opened. */
  failedRetries: number;
  retry(): void;
  salvage(): void;
} {
  const notation = useNotation();
  const [progress, setProgress] = useState<Progress>({ reading: 'capital' });
  const [failedRetries, setFailedRetries] = useState(0);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const show = (next: Progress): void => void (isCurrent && setProgress(next));
    void openRegister(repository, thisPhone(), {
      onReading: (reading) => show({ reading }),
      onFirstFigures: (register) =>
        new Promise((onShown) => show({ opening: { ok: true, register }, onShown })),
    }).then((opening) => {
      if (isCurrent && attempt > 0) setFailedRetries((count) => (opening.ok ? 0 : count + 1));
      if (!opening.ok) show({ opening });
    });
    return () => {
      isCurrent = false;
    };
  }, [repository, attempt]);

  const { onShown } = progress;
  useEffect(() => onShown?.(), [onShown]);

  const retry = useCallback(() => setAttempt((count) => count + 1), []);

  function salvage(): void {
    setProgress({});
    void salvageRegister(repository, thisPhone(), notation).then((outcome) =>
      setProgress(outcome.ok ? { salvaged: outcome } : { opening: outcome }),
    );
  }

  return { ...progress, failedRetries, retry, salvage };
}
