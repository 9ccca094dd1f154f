import {
  addDecimals,
  compareText,
  currencyDecimals,
  derivationOf,
  formatPercentage,
  fromUnits,
  splitPool,
  toUnits,
  type Derivation,
  type Distribution,
  type HolderIdentity,
  type PayoutLine,
  type Shareholder,
} from '@/services/rules';

import { capTable, positionOn, type Holding } from '../capTable/holdings';
import { idsOf } from '../holders/directory';
import type { RegisterState } from '../state';

/** What a set of payout lines was worked out from, and what they add up to. */
export type PayoutSummary = Readonly<{
  recordDate: string;
  currency: string;
  currencyDecimals: number;
  poolMinor: number;
  outstanding: number;
  totalMinor: number;
}>;

export type Preview = PayoutSummary &
  Readonly<{
    basis: RegisterState;
    holdings: readonly Holding[];
    /** One for each of the holdings. */
    amounts: readonly number[];
  }>;

export function previewDistribution(
  basis: RegisterState,
  recordDate: string,
  poolMinor: number,
  position = positionOn(basis, recordDate),
): Preview {
  const { currency } = basis.capital!;
  const holdings = capTable(basis, position);
  const amounts = holdings.length > 0 ? splitPool(poolMinor, holdings) : [];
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
export const payoutSummaryOf = ({
  recordDate,
  pool,
  currency,
  currencyDecimals: decimals,
  lines,
}: Distribution): PayoutSummary => ({
  recordDate,
  currency,
  currencyDecimals: decimals,
  poolMinor: Number(toUnits(pool, decimals)),
  outstanding: lines.reduce((sum, line) => sum + line.shares, 0),
  totalMinor: lines.reduce((sum, line) => sum + line.amountMinor, 0),
});

/** How a line of a saved distribution came about, from the snapshot alone. */
export function derivationOfLine(distribution: Distribution, line: PayoutLine): Derivation {
  const { lines } = distribution;
  const claims = lines.map(({ shares, registrationNumberAtTime }) => ({
    shares,
    registrationNumber: registrationNumberAtTime,
  }));
  return derivationOf(payoutSummaryOf(distribution).poolMinor, claims, lines.indexOf(line));
}

/** Whether a distribution of this pool on this record date has been saved already. */
export const isSavedAlready = ({ basis, recordDate, currency, poolMinor }: Preview): boolean =>
  basis.distributions.some(
    (saved) =>
      saved.recordDate === recordDate &&
      saved.currency === currency &&
      payoutSummaryOf(saved).poolMinor === poolMinor,
  );

/** Without a payment date, the record date serves. */
export const paidOn = ({ paymentDate, recordDate }: Distribution): string => paymentDate ?? recordDate;

/** By record date, then in the order in which they were confirmed. */
export const earliestDistributionsFirst = (distributions: readonly Distribution[]): Distribution[] =>
  [...distributions].sort((a, b) => compareText(a.recordDate, b.recordDate));

export const latestDistributionsFirst = (distributions: readonly Distribution[]): Distribution[] =>
  earliestDistributionsFirst(distributions).reverse();

export type Payment = Readonly<{ distribution: Distribution; line: PayoutLine }>;

/** A holder's payout lines, with those of the duplicates merged into them, the latest paid first. */
export const paymentsTo = (
  distributions: readonly Distribution[],
  holder: Shareholder,
): readonly Payment[] => {
  const payments = latestDistributionsFirst(distributions).flatMap((distribution) =>
    idsOf(holder).flatMap((id) => {
      const line = distribution.lines.find((each) => each.shareholderId === id);
      return line ? [{ distribution, line }] : [];
    }),
  );
  return payments.sort((a, b) => compareText(paidOn(b.distribution), paidOn(a.distribution)));
};

/** An amount as a plain decimal. */
export type CurrencyAmount = readonly [currency: string, amount: string];

export function totalsByCurrency(amounts: readonly CurrencyAmount[]): CurrencyAmount[] {
  const totals = new Map<string, string>();
  amounts.forEach(([currency, amount]) =>
    totals.set(currency, addDecimals(totals.get(currency) ?? '0', amount)),
  );
  return [...totals];
}

/** What payments come to in each currency. */
export const totalsOf = (payments: readonly Payment[]): CurrencyAmount[] =>
  totalsByCurrency(
    payments.map(({ distribution, line }) => [
      distribution.currency,
      fromUnits(line.amountMinor, distribution.currencyDecimals),
    ]),
  );

/** Whom a payout line was saved for. */
export const payeeOf = (line: PayoutLine): HolderIdentity => ({
  id: line.shareholderId,
  name: line.nameAtTime,
  registrationNumber: line.registrationNumberAtTime,
});
