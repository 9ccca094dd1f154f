import { useMemo } from 'react';

import { useMarks } from '@/contexts/MarksContext';
import { countOf, type Notation } from '@/services/register';
import {
  formatCount,
  formatDate,
  formatDecimal,
  formatMinor,
  formatMoney,
  isWorthEchoing,
  typeableAmount,
  type CurrencyAmount,
  type MinorUnit,
} from '@/services/rules';

import { wallClock } from './phoneZone';

/** Figures, dates and moments as this phone writes them. */
export type Figures = Notation & {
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
  return useMemo(() => {
    // Every row asks for figures, and few for a clock, which is slow to make.
    let clockAt: ReturnType<typeof wallClock> | undefined;
    const local = (at: string): string => (clockAt ??= wallClock())(Date.parse(at));
    return {
      marks,
      day: (at) => local(at).slice(0, 10),
      moment: (at) => `${formatDate(local(at), marks)}, ${local(at).slice(11, 16)}`,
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
    };
  }, [marks]);
}
