import { useMemo } from 'react';

import { useMarks } from '@/contexts/MarksContext';
import { countOf } from '@/services/register';
import { formatCount, formatDecimal, formatMoney, fromUnits, type Marks } from '@/services/rules';

/** Figures as this phone writes them. */
export type Figures = {
  marks: Marks;
  count(count: number | bigint): string;
  countOf(count: number, noun: string): string;
  percent(percentage: string): string;
  money(decimal: string, currency: string): string;
  minor(amountMinor: number, terms: { currency: string; currencyDecimals: number }): string;
};

export function useFigures(): Figures {
  const marks = useMarks();
  return useMemo(
    () => ({
      marks,
      count: (count) => formatCount(count, marks),
      countOf: (count, noun) => countOf(count, noun, marks),
      percent: (percentage) => `${formatDecimal(percentage, marks)}%`,
      money: (decimal, currency) => formatMoney(decimal, currency, marks),
      minor: (amountMinor, { currency, currencyDecimals }) =>
        formatMoney(fromUnits(amountMinor, currencyDecimals), currency, marks, currencyDecimals),
    }),
    [marks],
  );
}
