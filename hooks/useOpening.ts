import { getLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { v4 as uuid } from 'uuid';

import { openRegister, type Opening, type Phone } from '@/services/register';
import type { Collection, Repository } from '@/services/storage';

import { today } from './useToday';

function thisPhone(): Phone {
  const { compare } = new Intl.Collator(getLocales()[0].languageTag, { numeric: true });
  return { now: () => new Date(), today, newId: () => uuid(), compareNames: compare };
}

/** `onShown` lets the opening go on to the history. */
type Progress = { reading: Collection; opening?: Opening; onShown?(): void };

export function useOpening(repository: Repository): Progress & { retry(): void } {
  const [progress, setProgress] = useState<Progress>({ reading: 'capital' });
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const show = (next: Progress): void => void (isCurrent && setProgress(next));
    void openRegister(repository, thisPhone(), {
      onReading: (reading) => show({ reading }),
      onFirstFigures: (register) =>
        new Promise((onShown) => show({ reading: 'transactions', opening: { ok: true, register }, onShown })),
    }).then((opening) => opening.ok || show({ reading: 'transactions', opening }));
    return () => {
      isCurrent = false;
    };
  }, [repository, attempt]);

  const { onShown } = progress;
  useEffect(() => onShown?.(), [onShown]);

  return { ...progress, retry: () => setAttempt(attempt + 1) };
}
