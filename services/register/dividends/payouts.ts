// A distribution's lines, previewed or saved.
import {
  amountsAtRate,
  capitalOn,
  compareText,
  currencyDecimals,
  formatPercentage,
  fromUnits,
  groupedBy,
  splitPool,
  sumOf,
  toUnits,
  type CurrencyAmount,
  type Distribution,
  type HolderIdentity,
  type LoggedDistribution,
  type MinorUnit,
  type Payee,
  type PayoutLine,
} from '@/services/rules';

import type { Holders, RegisterState } from '../base/state';
import { survivorsByMergedId } from '../holders/directory';
import { capTable, positionOn, type Holding } from '../holders/holdings';

/** What a set of lines was worked out from. With a `rate` per share, the pool is their sum. */
export type PayoutTerms = MinorUnit &
  Readonly<{ recordDate: string; poolMinor: number; rate?: string; outstanding: number }>;

export type Preview = PayoutTerms &
  Readonly<{
    state: RegisterState;
    holdings: readonly Holding[];
    /** One for each of the holdings. */
    amounts: readonly number[];
  }>;

/** Give a pool or a rate. The currency is that of the record date, unless the terms have their own. */
export function previewDistribution(
  state: RegisterState,
  terms: { recordDate: string; poolMinor?: number; rate?: string; currency?: string },
  position = positionOn(state, terms.recordDate),
): Preview {
  const { recordDate, rate, currency = capitalOn(state.capital!, recordDate).currency } = terms;
  const unit = { currency, currencyDecimals: currencyDecimals(currency) };
  const { outstanding } = position;
  const holdings = capTable(state, position);
  let amounts: number[] = [];
  if (rate) amounts = amountsAtRate(rate, unit.currencyDecimals, holdings.map(sharesIn));
  else if (outstanding > 0) amounts = splitPool(terms.poolMinor ?? 0, holdings);
  const poolMinor = sumOf(amounts, (amount) => amount);
  return { ...unit, recordDate, poolMinor, rate, outstanding, state, holdings, amounts };
}

/** A saved dividend's terms, applied to the ledger as it is now. */
export const previewAgain = (state: RegisterState, saved: Distribution): Preview =>
  previewDistribution(state, { ...saved, poolMinor: poolOf(saved), rate: saved.basis.rate });

/** One line of a preview. The screen asks only for those in view, and confirming asks for all. */
export function previewLine({ holdings, amounts, outstanding }: Preview, index: number): PayoutLine {
  const { holder, shares } = holdings[index];
  return {
    ...asPayee(holder),
    shares,
    percentage: formatPercentage(shares, outstanding),
    amountMinor: amounts[index],
  };
}

export const sharesIn = ({ shares }: { shares: number }): number => shares;
export const amountIn = ({ amountMinor }: { amountMinor: number }): number => amountMinor;

export const inCurrency = ({ currency, currencyDecimals }: MinorUnit, minor: number): CurrencyAmount => [
  currency,
  fromUnits(minor, currencyDecimals),
];

export const poolOf = (saved: Pick<Distribution, 'pool' | 'currencyDecimals'>): number =>
  Number(toUnits(saved.pool, saved.currencyDecimals));

/** From the snapshot alone. A rate that was added later did not produce the lines. */
export const termsOf = (saved: Distribution): PayoutTerms => ({
  ...saved,
  poolMinor: poolOf(saved),
  rate: saved.basis.isAddedLater ? undefined : saved.basis.rate,
  outstanding: sumOf(saved.lines, sharesIn),
});

/** Whether a distribution of this pool on this record date has been saved already. */
export const isSavedAlready = ({ state, recordDate, currency, poolMinor }: Preview): boolean =>
  state.distributions.some(
    (saved) => saved.recordDate === recordDate && saved.currency === currency && poolOf(saved) === poolMinor,
  );

export const distributionById = ({ distributions }: RegisterState, id: string): Distribution | undefined =>
  distributions.find((each) => each.id === id);

/** By record date, then in the order in which they were confirmed. */
export const earliestDistributionsFirst = (distributions: readonly Distribution[]): Distribution[] =>
  [...distributions].sort((a, b) => compareText(a.recordDate, b.recordDate));

export const withoutLines = ({ lines: _lines, ...rest }: Distribution): LoggedDistribution => rest;

export const asPayee = (holder: HolderIdentity): Payee => ({
  shareholderId: holder.id,
  nameAtTime: holder.name,
  registrationNumberAtTime: holder.registrationNumber,
});

/** Whom a line was saved for. */
export const payeeOf = (saved: Payee): HolderIdentity => ({
  id: saved.shareholderId,
  name: saved.nameAtTime,
  registrationNumber: saved.registrationNumberAtTime,
});

/** Lines, or amounts, by whom they belong to after any merges. */
export function byHolder<Item extends { shareholderId: string }>(
  items: readonly Item[],
  holders: Holders,
): Map<string, readonly Item[]> {
  const survivors = survivorsByMergedId(holders);
  return groupedBy(items, ({ shareholderId: id }) => survivors.get(id) ?? id);
}
