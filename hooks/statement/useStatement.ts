import { useMemo, useState } from 'react';

import { useRegisterState } from '@/contexts/RegisterContext';
import { useToday } from '@/hooks/base/useToday';
import { useReviews } from '@/hooks/dividends/useReviews';
import { statementFor, statementYears, type Statement } from '@/services/register';
import { periodOfYear, readAnyDate, readPeriodEnd, type Period } from '@/services/rules';

export const OTHER_DATES = 'other';

export type StatementView = {
  years: readonly string[];
  /** One of the years, or `OTHER_DATES`. */
  year: string;
  chooseYear(year: string): void;
  period: Period;
  setPeriod(period: Period): void;
  errors: Partial<Period>;
  /** Absent while the dates are wrong, or the dividends are being checked. */
  statement?: Statement;
};

export function useStatement(): StatementView {
  const state = useRegisterState();
  const today = useToday();
  const reviews = useReviews();
  const { years, first } = useMemo(() => statementYears(state, today), [state, today]);
  const [{ year, period }, choose] = useState({ year: first, period: periodOfYear(first, today) });
  const [from, to] = [readAnyDate(period.from), readPeriodEnd(period)];
  const isValid = from.ok && to.ok;
  return {
    years,
    year,
    chooseYear: (next) =>
      choose({ year: next, period: next === OTHER_DATES ? period : periodOfYear(next, today) }),
    period,
    setPeriod: (next) => choose({ year, period: next }),
    errors: { from: from.ok ? undefined : from.message, to: to.ok ? undefined : to.message },
    statement: useMemo(
      () => (isValid && reviews ? statementFor(state, period, reviews) : undefined),
      [isValid, state, period, reviews],
    ),
  };
}
