import { getLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { v4 as uuid } from 'uuid';

import { DIRECTORY_INDEXES, openRegister, type Opening, type Phone } from '@/services/register';
import type { Collection, Repository } from '@/services/storage';

function thisPhone(): Phone {
  const { compare } = new Intl.Collator(getLocales()[0].languageTag, { numeric: true });
  return { now: () => new Date(), newId: () => uuid(), compareNames: compare };
}

// Between indexes, so that a first tap gets its turn.
const INDEX_PAUSE_MS = 50;

type Progress = { reading: Collection; opening?: Opening };

export function useOpening(repository: Repository): Progress & { retry(): void } {
  const [progress, setProgress] = useState<Progress>({ reading: 'capital' });
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const show = (next: Progress): void => void (isCurrent && setProgress(next));
    void openRegister(repository, thisPhone(), (reading) => show({ reading })).then((opening) =>
      show({ reading: 'distributions', opening }),
    );
    return () => {
      isCurrent = false;
    };
  }, [repository, attempt]);

  const { opening } = progress;
  useEffect(() => {
    if (!opening?.ok) return undefined;
    const timers = DIRECTORY_INDEXES.map((build, turn) =>
      setTimeout(() => build(opening.register.current().shareholders), turn * INDEX_PAUSE_MS),
    );
    return () => timers.forEach(clearTimeout);
  }, [opening]);

  return { ...progress, retry: () => setAttempt(attempt + 1) };
}
