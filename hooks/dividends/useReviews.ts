import { useCallback, useMemo } from 'react';

import { useRegisterState } from '@/contexts/RegisterContext';
import { useWork } from '@/hooks/base/useWork';
import { distributionById, reviewing, reviewOf, type Review } from '@/services/register';

/** Every saved distribution, the earliest first, once they have been checked against the ledger. */
export function useReviews(): readonly Review[] | undefined {
  const state = useRegisterState();
  return useWork(useCallback(() => reviewing(state), [state])).result;
}

export function useReview(id: string): Review {
  const state = useRegisterState();
  return useMemo(() => reviewOf(state, distributionById(state, id)!), [state, id]);
}
