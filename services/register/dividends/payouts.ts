// A distribution's lines, previewed or saved.
import {
  compareText,
  currencyDecimals,
  derivationOf,
  formatPercentage,
  rateInMinorUnits,
  roundedDown,
  splitPool,
  toUnits,
  type Claim,
  type Derivation,
  type Distribution,
  type HolderIdentity,
  type LoggedDistribution,
  type Payee,
  type PayoutLine,
  type Rate,
} from '@/services/rules';

import type { RegisterState } from '../base/state';
import { capTable, positionOn, type Holding } from '../holders/holdings';

/** What a dividend is declared as. With a `rate` per share, the pool follows from it. */
export type Declaration = Readonly<{
  recordDate: string;
  currency: string;
  currencyDecimals: number;
  poolMinor: number;
  rate?: string;
}>;

/** What a set of payout lines was worked out from, and what they add up to. */
export type PayoutSummary = Declaration & Readonly<{ outstanding: number; totalMinor: number }>;

export type Preview = PayoutSummary &
  Readonly<{
    basis: RegisterState;
    holdings: readonly Holding[];
    /** One for each of the holdings. */
    amounts: readonly number[];
  }>;

export const rateOf = ({ rate, currencyDecimals }: Declaration | Distribution): Rate | undefined =>
  rate ? rateInMinorUnits(rate, currencyDecimals) : undefined;

export const isBasisKnown = ({ declaredAs, isPoolConfirmed, rate }: Distribution): boolean =>
  !!(declaredAs ?? isPoolConfirmed ?? rate);

/** The currency is the company's, unless the terms have their own. */
export function previewDistribution(
  basis: RegisterState,
  terms: Pick<Declaration, 'recordDate' | 'poolMinor' | 'rate'> & { currency?: string },
  position = positionOn(basis, terms.recordDate),
): Preview {
  const { currency = basis.capital!.currency, poolMinor } = terms;
  const declaration = { ...terms, currency, currencyDecimals: currencyDecimals(currency) };
  const holdings = capTable(basis, position);
  const amounts = holdings.length > 0 ? splitPool(poolMinor, holdings, rateOf(declaration)) : [];
  const totalMinor = amounts.reduce((sum, amount) => sum + amount, 0);
  return { ...declaration, basis, outstanding: position.outstanding, totalMinor, holdings, amounts };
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
export function payoutSummaryOf(distribution: Distribution): PayoutSummary {
  const { recordDate, pool, currency, currencyDecimals: decimals, declaredAs, rate, lines } = distribution;
  return {
    recordDate,
    currency,
    currencyDecimals: decimals,
    poolMinor: Number(toUnits(pool, decimals)),
    // A rate that was supplied afterwards did not produce the lines.
    rate: declaredAs && rate,
    outstanding: lines.reduce((sum, line) => sum + line.shares, 0),
    totalMinor: lines.reduce((sum, line) => sum + line.amountMinor, 0),
  };
}

const claimOf = ({ shares, registrationNumberAtTime }: PayoutLine): Claim => ({
  shares,
  registrationNumber: registrationNumberAtTime,
});

/** How a line of a saved distribution came about, from the snapshot alone. */
export function derivationOfLine(distribution: Distribution, line: PayoutLine): Derivation {
  const { lines } = distribution;
  const summary = payoutSummaryOf(distribution);
  return derivationOf(summary.poolMinor, lines.map(claimOf), lines.indexOf(line), rateOf(summary));
}

export const isRoundedUp = ({ amountMinor, shares }: PayoutLine, summary: PayoutSummary): boolean =>
  amountMinor >
  roundedDown(shares, rateOf(summary) ?? { amount: summary.poolMinor, per: summary.outstanding });

/** Whether a distribution of this pool on this record date has been saved already. */
export const isSavedAlready = ({ basis, recordDate, currency, poolMinor }: Preview): boolean =>
  basis.distributions.some(
    (saved) =>
      saved.recordDate === recordDate &&
      saved.currency === currency &&
      payoutSummaryOf(saved).poolMinor === poolMinor,
  );

export const distributionById = ({ distributions }: RegisterState, id: string): Distribution | undefined =>
  distributions.find((each) => each.id === id);

/** By record date, then in the order in which they were confirmed. */
export const earliestDistributionsFirst = (distributions: readonly Distribution[]): Distribution[] =>
  [...distributions].sort((a, b) => compareText(a.recordDate, b.recordDate));

export const withoutLines = ({ lines: _lines, ...rest }: Distribution): LoggedDistribution => rest;

/** Whom a payout line or a settlement was saved for. */
export const payeeOf = (saved: Payee): HolderIdentity => ({
  id: saved.shareholderId,
  name: saved.nameAtTime,
  registrationNumber: saved.registrationNumberAtTime,
});
