import { useCallback } from 'react';

import { useRegisterState } from '@/contexts/RegisterContext';
import { findContradicted, type Contradicted } from '@/services/register';

import { useWork } from './useWork';

/** The saved distributions that the ledger now contradicts, once they have all been checked. */
export function useContradicted(): Contradicted | undefined {
  const { transactions, authorized, shareholders, distributions } = useRegisterState();
  return useWork(
    useCallback(
      () => findContradicted({ transactions, authorized, shareholders, distributions }),
      [transactions, authorized, shareholders, distributions],
    ),
  ).result;
}
