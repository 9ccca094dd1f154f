import { useCallback, useMemo, useState } from 'react';

import { useRegister, useRegisterState } from '@/contexts/RegisterContext';
import { useToday } from '@/hooks/base/useToday';
import { useWork } from '@/hooks/base/useWork';
import { useDebts, useReviews } from '@/hooks/dividends/useReviews';
import { useSearch, type Search } from '@/hooks/search/useSearch';
import {
  distributionsIn,
  rememberPeriod,
  STATEMENT_FILTERS,
  statementFor,
  statementTermsOf,
  type Debts,
  type Statement,
  type StatementLine,
} from '@/services/register';
import { readAnyDate, readPeriodEnd, recentYears, type Period } from '@/services/rules';

export type StatementFilter = keyof typeof STATEMENT_FILTERS;

type StatementView = {
  period: Period;
  setPeriod(period: Period): void;
  errors: Partial<Period>;
  isWorking: boolean;
  statement?: Statement;
  /** The period's dividends that have something still owed. */
  debts: readonly Debts[];
  lines: Record<StatementFilter, readonly StatementLine[]>;
  search: Search<StatementLine>;
};

const isValid = (period: Period): boolean => readAnyDate(period.from).ok && readPeriodEnd(period).ok;

export function useStatement(query: string, filter: StatementFilter): StatementView {
  const register = useRegister();
  const state = useRegisterState();
  const today = useToday();
  const { thisYear } = recentYears(today);
  const [period, showPeriod] = useState(state.capital!.statementPeriod ?? thisYear);
  const [from, to] = [readAnyDate(period.from), readPeriodEnd(period)];

  function setPeriod(next: Period): void {
    showPeriod(next);
    const isThisYear = next.from === thisYear.from && next.to === thisYear.to;
    // If this cannot be saved, the statement is right all the same.
    if (isValid(next)) void register.run(rememberPeriod(isThisYear ? undefined : next));
  }

  const { result: statement } = useWork(
    useCallback(
      () => (isValid(period) ? statementFor(state, period, today) : undefined),
      [state, period, today],
    ),
  );
  const lines = useMemo(() => {
    const under = (name: StatementFilter): StatementLine[] =>
      statement?.lines.filter(STATEMENT_FILTERS[name]) ?? [];
    return { all: under('all'), changed: under('changed'), joined: under('joined'), left: under('left') };
  }, [statement]);

  return {
    period,
    setPeriod,
    errors: { from: from.ok ? undefined : from.message, to: to.ok ? undefined : to.message },
    isWorking: from.ok && to.ok && !statement,
    statement,
    debts: useDebts(useReviews(useMemo(() => distributionsIn(state, period), [state, period]))),
    lines,
    search: useSearch(lines[filter], query, statementTermsOf),
  };
}
