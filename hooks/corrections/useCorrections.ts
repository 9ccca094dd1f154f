import { useMemo } from 'react';

import { useFirstFigures } from '@/contexts/RegisterContext';
import { findCorrections } from '@/services/register';
import type { Correction } from '@/services/rules';

/** The log or one record's part of it, newest first. There is none while it is still being read. */
export function useCorrections(recordId?: string): readonly Correction[] | undefined {
  const { corrections, shareholders } = useFirstFigures();
  return useMemo(
    () => corrections && findCorrections(corrections, shareholders, recordId),
    [corrections, shareholders, recordId],
  );
}
