import { useCallback } from 'react';

import { useRegisterState } from '@/contexts/RegisterContext';
import { useWork } from '@/hooks/base/useWork';
import { findContradicted, type Contradicted } from '@/services/register';

/** The saved distributions that the ledger now contradicts, once they have all been checked. */
export function useContradicted(): Contradicted | undefined {
  const state = useRegisterState();
  return useWork(useCallback(() => findContradicted(state), [state])).result;
}
