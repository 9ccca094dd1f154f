import { LIMITS } from '../limits';
import { findCurrency } from '../money/currencies';
import { isDecimal, onCommonScale } from '../money/decimal';
import type { CapitalTerms } from '../records';

export type CapitalFault =
  | { rule: 'capital-not-positive' | 'par-not-positive' | 'not-a-multiple' | 'too-many-shares' }
  | { rule: 'below-issued'; authorized: number; issued: number };

const isPositive = (decimal: string): boolean => isDecimal(decimal) && /[1-9]/.test(decimal);

/** The authorized limit: by how many shares an issue of `more` would pass it. Treasury shares count as issued. */
export const excessOver = (authorized: number, issued: number, more = 0): number =>
  more - (authorized - issued);

/** Authorized capital ÷ par value, exactly. It must cover the shares that are `issued` already. */
export function authorizedShares(
  authorizedCapital: string,
  parValue: string,
  issued = 0,
): { ok: true; shares: number } | { ok: false; fault: CapitalFault } {
  if (!isPositive(authorizedCapital)) return { ok: false, fault: { rule: 'capital-not-positive' } };
  if (!isPositive(parValue)) return { ok: false, fault: { rule: 'par-not-positive' } };
  const [capital, par] = onCommonScale(authorizedCapital, parValue);
  if (capital % par > 0) return { ok: false, fault: { rule: 'not-a-multiple' } };
  if (capital / par > LIMITS.count) return { ok: false, fault: { rule: 'too-many-shares' } };
  const shares = Number(capital / par);
  if (excessOver(shares, issued) > 0)
    return { ok: false, fault: { rule: 'below-issued', authorized: shares, issued } };
  return { ok: true, shares };
}

/** The shares that stored terms authorize, unless they make no sense. */
export function authorizedBy({ currency, authorizedCapital, parValue }: CapitalTerms): number | undefined {
  const limit = authorizedShares(authorizedCapital, parValue);
  return limit.ok && findCurrency(currency) ? limit.shares : undefined;
}
