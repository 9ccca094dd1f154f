import { useCallback, useMemo } from 'react';

import { useRegisterState } from '@/contexts/RegisterContext';
import { useToday } from '@/hooks/base/useToday';
import { useWork } from '@/hooks/base/useWork';
import {
  debtsIn,
  distributionById,
  reviewing,
  type Debts,
  type Review,
  type Reviews,
} from '@/services/register';
import { finished, type Distribution } from '@/services/rules';

/** The saved distributions, or some of them, once they have been checked against the ledger. Memoize `only`. */
export function useReviews(only?: readonly Distribution[]): Reviews | undefined {
  const state = useRegisterState();
  return useWork(useCallback(() => reviewing(state, only), [state, only])).result;
}

/** What those whose day has come leave unsettled. */
export function useDebts(reviews?: Reviews): readonly Debts[] {
  const today = useToday();
  return useMemo(() => (reviews ? debtsIn(reviews, today) : []), [reviews, today]);
}

/** One distribution. It has no review while the ledger has a gap. */
export function useReviewed(id: string): { distribution: Distribution; review?: Review } {
  const state = useRegisterState();
  return useMemo(() => {
    const distribution = distributionById(state, id)!;
    return { distribution, review: finished(reviewing(state, [distribution])).get(distribution) };
  }, [state, id]);
}
