import type { Marks } from '../money/numberFormat';
import { readDecimal } from './numberFields';
import { accept, type Reading } from './reading';

export type Price = { amount: string; currency: string };

/** A price in the chosen currency, unless its code or sign names just one of the others on offer. */
export function readPrice(
  text: string,
  chosen: string,
  offered: readonly string[],
  marks: Marks,
): Reading<Price> {
  const asChosen = readDecimal(text, marks, chosen);
  if (asChosen.ok) return accept({ amount: asChosen.value, currency: chosen });
  const named = offered.flatMap((currency) => {
    const amount = readDecimal(text, marks, currency);
    return amount.ok ? [{ amount: amount.value, currency }] : [];
  });
  return named.length === 1 ? accept(named[0]) : asChosen;
}
