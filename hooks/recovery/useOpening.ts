import { getLocales } from 'expo-localization';
import { useCallback, useEffect, useState } from 'react';
import { v4 as uuid } from 'uuid';

import { useNotation } from '@/hooks/base/useNotation';
import { today } from '@/hooks/base/useToday';
import {
  openRegister,
  salvageRegister,
  type Environment,
  type Opening,
  type Salvaged,
} from '@/services/register';
import type { Repository } from '@/services/storage';

function deviceEnvironment(): Environment {
  const { compare } = new Intl.Collator(getLocales()[0].languageTag, { numeric: true });
  return { now: () => new Date(), today, newId: () => uuid(), compareNames: compare };
}

type Progress = { opening?: Opening; salvaged?: Salvaged };

export function useOpening(repository: Repository): Progress & {
  /** Counts the retries since the register last opened. */
  failedRetries: number;
  retry(): void;
  salvage(): void;
} {
  const notation = useNotation();
  const [progress, setProgress] = useState<Progress>({});
  const [failedRetries, setFailedRetries] = useState(0);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    void openRegister(repository, deviceEnvironment()).then((opening) => {
      if (!isCurrent) return;
      if (attempt > 0) setFailedRetries((count) => (opening.ok ? 0 : count + 1));
      setProgress({ opening });
    });
    return () => {
      isCurrent = false;
    };
  }, [repository, attempt]);

  // The spares are checked once the first screen shows. One that cannot be mended now waits for the next opening.
  const isOpen = progress.opening?.ok;
  useEffect(() => void (isOpen && repository.mend().catch(() => undefined)), [isOpen, repository]);

  const retry = useCallback(() => setAttempt((count) => count + 1), []);

  function salvage(): void {
    setProgress({});
    void salvageRegister(repository, deviceEnvironment(), notation).then((outcome) =>
      setProgress(outcome.ok ? { salvaged: outcome } : { opening: outcome }),
    );
  }

  return { ...progress, failedRetries, retry, salvage };
}
