import { useMemo } from 'react';

import { useRegisterState } from '@/contexts/RegisterContext';
import { findCorrections } from '@/services/register';
import type { Correction } from '@/services/rules';

/** The log or one record's part of it, newest first. */
export function useCorrections(recordId?: string): readonly Correction[] {
  const { corrections, shareholders } = useRegisterState();
  return useMemo(
    () => findCorrections(corrections, shareholders, recordId),
    [corrections, shareholders, recordId],
  );
}
