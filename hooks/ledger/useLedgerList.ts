import { useMemo } from 'react';

import { useRegisterState } from '@/contexts/RegisterContext';
import { useFilter, type Search } from '@/hooks/search/useSearch';
import { entryHolds, findCorrected, kindOf } from '@/services/register';
import type { ShareTransaction, TransactionType } from '@/services/rules';

export type LedgerList = Search<ShareTransaction> & {
  corrected: ReadonlySet<string>;
};

/** The entries that match a search and a type, newest first. */
export function useLedgerList(typed: string, type?: TransactionType): LedgerList {
  const state = useRegisterState();
  const { transactions, corrections } = state;
  const newestFirst = useMemo(() => transactions.slice().reverse(), [transactions]);
  const search = useFilter(newestFirst, typed, entryHolds);
  const { found: all } = search;
  const found = useMemo(
    () => (type ? all.filter((entry) => kindOf(state, entry) === type) : all),
    [state, all, type],
  );
  const corrected = useMemo(() => findCorrected(corrections), [corrections]);
  return { ...search, found, corrected };
}
