import { useCallback, useMemo } from 'react';

import { useRegisterState } from '@/contexts/RegisterContext';
import { entriesOfType } from '@/services/register';
import { findCorrected } from '@/services/register/corrections';
import { entryTermsFor } from '@/services/register/entrySearch';
import type { ShareTransaction, TransactionType } from '@/services/rules';

import { useLongSearch } from './useLongSearch';
import type { Search } from './useSearch';
import { useWork } from './useWork';

export type LedgerList = Search<ShareTransaction> & {
  /** The ids to mark. With a long log, they come a moment after the rows. */
  corrected?: ReadonlySet<string>;
};

/** The entries that match a search and a type, newest first. */
export function useLedgerList(typed: string, type?: TransactionType): LedgerList {
  const { transactions, shareholders, corrections } = useRegisterState();
  const newestFirst = useMemo(() => transactions.slice().reverse(), [transactions]);
  const search = useLongSearch(newestFirst, typed, entryTermsFor(typed, shareholders));
  const { result: corrected } = useWork(useCallback(() => findCorrected(corrections), [corrections]));
  return { ...search, found: type ? entriesOfType(search.found, type) : search.found, corrected };
}
