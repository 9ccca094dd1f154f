import { getLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { v4 as uuid } from 'uuid';

import { useFigures } from '@/hooks/base/useFigures';
import { today } from '@/hooks/base/useToday';
import {
  openRegister,
  recoverRegister,
  type Environment,
  type Opening,
  type Recovery,
} from '@/services/register';
import type { Repository } from '@/services/storage';

function deviceEnvironment(): Environment {
  const { compare } = new Intl.Collator(getLocales()[0].languageTag, { numeric: true });
  return { now: () => new Date(), today, newId: () => uuid(), compareNames: compare };
}

type Progress = { opening?: Opening; recovery?: Recovery };

export function useOpening(repository: Repository): Progress & { retry(): void; recover(): void } {
  const notation = useFigures();
  const [progress, setProgress] = useState<Progress>({});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    void openRegister(repository, deviceEnvironment()).then(
      (opening) => isCurrent && setProgress({ opening }),
    );
    return () => {
      isCurrent = false;
    };
  }, [repository, attempt]);

  // The spares are checked once the first screen shows. One that cannot be mended now waits for the next opening.
  const isOpen = progress.opening?.ok;
  useEffect(() => void (isOpen && repository.mend().catch(() => undefined)), [isOpen, repository]);

  function recover(): void {
    setProgress({});
    void recoverRegister(repository, deviceEnvironment(), notation).then((outcome) =>
      setProgress(outcome.ok ? { recovery: outcome } : { opening: outcome }),
    );
  }

  function retry(): void {
    setProgress({});
    setAttempt(attempt + 1);
  }

  return { ...progress, retry, recover };
}
