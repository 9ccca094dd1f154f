import { useCallback } from 'react';

import { useRegisterState } from '@/contexts/RegisterContext';
import { useWork } from '@/hooks/base/useWork';
import { reviewing, type Review } from '@/services/register';

/** Every saved distribution, the earliest first, once they have been checked against the ledger. */
export function useReviews(): readonly Review[] | undefined {
  const state = useRegisterState();
  return useWork(useCallback(() => reviewing(state), [state])).result;
}
