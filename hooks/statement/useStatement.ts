import { useCallback, useMemo, useState } from 'react';

import { useRegisterState } from '@/contexts/RegisterContext';
import { today } from '@/hooks/base/useToday';
import { useWork } from '@/hooks/base/useWork';
import { useSearch, type Search } from '@/hooks/search/useSearch';
import {
  hasChanged,
  statementFor,
  statementTermsOf,
  type Statement,
  type StatementLine,
} from '@/services/register';
import { readAnyDate, readPeriodEnd, recentYears, type Period } from '@/services/rules';

export type StatementFilter = 'all' | 'changed';

type StatementView = {
  period: Period;
  setPeriod(period: Period): void;
  errors: Partial<Period>;
  isWorking: boolean;
  statement?: Statement;
  changed: number;
  search: Search<StatementLine>;
};

const NO_LINES: readonly StatementLine[] = [];

export function useStatement(query: string, filter: StatementFilter): StatementView {
  const state = useRegisterState();
  const [period, setPeriod] = useState(() => recentYears(today()).thisYear);
  const [from, to] = [readAnyDate(period.from), readPeriodEnd(period)];
  const isValid = from.ok && to.ok;

  const { result: statement } = useWork(
    useCallback(() => (isValid ? statementFor(state, period) : undefined), [isValid, state, period]),
  );
  const all = statement?.lines ?? NO_LINES;
  const changed = useMemo(() => all.filter(hasChanged), [all]);

  return {
    period,
    setPeriod,
    errors: { from: from.ok ? undefined : from.message, to: to.ok ? undefined : to.message },
    isWorking: isValid && !statement,
    statement,
    changed: changed.length,
    search: useSearch(filter === 'all' ? all : changed, query, statementTermsOf),
  };
}
