import { useMemo } from 'react';

import { useMarks } from '@/contexts/MarksContext';
import { countOf } from '@/services/register';
import {
  formatCount,
  formatDate,
  formatDecimal,
  formatMinor,
  formatMoney,
  isWorthEchoing,
  typeableAmount,
  type CurrencyAmount,
  type Marks,
  type MinorUnit,
} from '@/services/rules';

/** Figures as this phone writes them. */
export type Figures = {
  marks: Marks;
  count(count: number | bigint): string;
  countOf(count: number, noun: string): string;
  percent(percentage: string): string;
  /** For a YYYY-MM-DD date. */
  date(date: string): string;
  money(decimal: string, currency: string): string;
  minor(amountMinor: number, unit: MinorUnit): string;
  /** How a typed amount, or without a currency a number of shares, was understood, if that tells anything. */
  readsAs(typed: string, value: string | number | undefined, currency?: string): string | undefined;
  /** A line for each currency. */
  totals(totals: readonly CurrencyAmount[]): string;
};

export function useFigures(): Figures {
  const marks = useMarks();
  return useMemo(
    () => ({
      marks,
      count: (count) => formatCount(count, marks),
      countOf: (count, noun) => countOf(count, noun, marks),
      percent: (percentage) => `${formatDecimal(percentage, marks)}%`,
      date: (date) => formatDate(date, marks),
      money: (decimal, currency) => formatMoney(decimal, currency, marks),
      minor: (amountMinor, unit) => formatMinor(amountMinor, unit, marks),
      readsAs(typed, value, currency) {
        if (value === undefined || !isWorthEchoing(typed, String(value), marks, currency)) return undefined;
        return `Reads as ${currency ? `${currency} ${typeableAmount(String(value), currency, marks)}` : countOf(Number(value), 'share', marks)}`;
      },
      totals: (totals) => totals.map(([currency, total]) => formatMoney(total, currency, marks)).join('\n'),
    }),
    [marks],
  );
}
