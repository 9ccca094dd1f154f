import {
  addDecimals,
  compareText,
  currencyDecimals,
  formatPercentage,
  fromUnits,
  splitterFor,
  toUnits,
  type Distribution,
  type PayoutLine,
} from '@/services/rules';

import type { RegisterState } from '../state';
import { cachedBy } from './cached';
import { capTable, positionOn, type CapTable, type Holding } from './holdings';

/** What a set of payout lines was worked out from, and what they add up to. */
export type PayoutTerms = Readonly<{
  currency: string;
  currencyDecimals: number;
  poolMinor: number;
  outstanding: number;
  totalMinor: number;
}>;

export type Preview = PayoutTerms &
  Readonly<{
    basis: RegisterState;
    recordDate: string;
    holdings: readonly Holding[];
    amounts: readonly number[];
  }>;

const recipientsOf = cachedBy(({ count, holdingAt }: CapTable) => {
  const holdings = Array.from({ length: count }, (_, rank) => holdingAt(rank));
  return { holdings, split: splitterFor(holdings) };
});

export function previewDistribution(basis: RegisterState, recordDate: string, poolMinor: number): Preview {
  const { currency } = basis.capital!;
  const position = positionOn(basis, recordDate);
  const { holdings, split } = recipientsOf(capTable(basis, position));
  const amounts = holdings.length > 0 ? split(poolMinor) : [];
  return {
    basis,
    recordDate,
    currency,
    currencyDecimals: currencyDecimals(currency),
    poolMinor,
    outstanding: position.outstanding,
    totalMinor: amounts.reduce((sum, amount) => sum + amount, 0),
    holdings,
    amounts,
  };
}

/** One line of a preview. The screen asks only for those in view, and confirming asks for all. */
export function previewLine({ holdings, amounts, outstanding }: Preview, index: number): PayoutLine {
  const { holder, shares } = holdings[index];
  return {
    shareholderId: holder.id,
    nameAtTime: holder.name,
    registrationNumberAtTime: holder.registrationNumber,
    shares,
    percentage: formatPercentage(shares, outstanding),
    amountMinor: amounts[index],
  };
}

/** From the snapshot alone. */
export const termsOf = cachedBy(
  ({ pool, currency, currencyDecimals: decimals, lines }: Distribution): PayoutTerms => ({
    currency,
    currencyDecimals: decimals,
    poolMinor: Number(toUnits(pool, decimals)),
    outstanding: lines.reduce((sum, line) => sum + line.shares, 0),
    totalMinor: lines.reduce((sum, line) => sum + line.amountMinor, 0),
  }),
);

export const latestDistributionsFirst = cachedBy((distributions: readonly Distribution[]) =>
  [...distributions].reverse().sort((a, b) => compareText(b.recordDate, a.recordDate)),
);

export type Payment = Readonly<{ distribution: Distribution; line: PayoutLine }>;

/** A holder's payout lines, the latest first, and their total in each currency. */
export function paymentsTo(
  distributions: readonly Distribution[],
  shareholderId: string,
): { payments: Payment[]; totals: [currency: string, total: string][] } {
  const payments: Payment[] = [];
  const totals = new Map<string, string>();
  for (const distribution of latestDistributionsFirst(distributions)) {
    const line = distribution.lines.find((each) => each.shareholderId === shareholderId);
    if (!line) continue;
    payments.push({ distribution, line });
    const amount = fromUnits(line.amountMinor, distribution.currencyDecimals);
    totals.set(distribution.currency, addDecimals(totals.get(distribution.currency) ?? '0', amount));
  }
  return { payments, totals: [...totals] };
}
