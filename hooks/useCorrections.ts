import { useCallback } from 'react';

import { useRegisterState } from '@/contexts/RegisterContext';
import { findCorrections } from '@/services/register/corrections';
import type { Correction } from '@/services/rules';

import { useWork } from './useWork';

/** The log or one record's part of it, newest first. There is none while it is still being read. */
export function useCorrections(recordId?: string): readonly Correction[] | undefined {
  const { corrections, shareholders, historyRead } = useRegisterState();
  const { result } = useWork(
    useCallback(
      () => findCorrections(corrections, shareholders, recordId),
      [corrections, shareholders, recordId],
    ),
  );
  return historyRead ? result : undefined;
}
