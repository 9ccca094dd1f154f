import { useMemo } from 'react';

import { useRegisterState } from '@/contexts/RegisterContext';
import { useFilter, type Search } from '@/hooks/search/useSearch';
import { entryHolds, findCorrected } from '@/services/register';
import type { ShareTransaction, TransactionType } from '@/services/rules';

export type LedgerList = Search<ShareTransaction> & {
  /** The ids to mark, once the log has been read. */
  corrected?: ReadonlySet<string>;
};

/** The entries that match a search and a type, newest first. */
export function useLedgerList(typed: string, type?: TransactionType): LedgerList {
  const { transactions, corrections } = useRegisterState();
  const newestFirst = useMemo(() => transactions.slice().reverse(), [transactions]);
  const search = useFilter(newestFirst, typed, entryHolds);
  const { found: all } = search;
  const found = useMemo(() => (type ? all.filter((entry) => entry.type === type) : all), [all, type]);
  const corrected = useMemo(() => corrections && findCorrected(corrections), [corrections]);
  return { ...search, found, corrected };
}
