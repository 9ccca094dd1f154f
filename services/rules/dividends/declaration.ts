// The terms in which a dividend is declared, beside its pool.
import { readAnyDate } from '../input/calendar';
import { readDecimal } from '../input/numberFields';
import { accept, reject, rejectAtOnce, type Reading } from '../input/reading';
import { LIMITS } from '../limits';
import { sumOf } from '../lists';
import { currencyDecimals } from '../money/currencies';
import { decimalPlaces, fromUnits, toUnits } from '../money/decimal';
import { formatMinor, type Marks } from '../money/format';
import { quotas } from './proportion';

const SHOWN_DIGITS = 4;

/** It is optional, and may be in the future. */
export function readPaymentDate(text: string, recordDate: string): Reading<string | undefined> {
  if (text === '') return accept(undefined);
  const date = readAnyDate(text);
  return date.ok && date.value < recordDate
    ? rejectAtOnce('The payment date cannot be before the record date')
    : date;
}

/** Rate × shares for each holding, rounded down to a minor unit. */
export function amountsAtRate(rate: string, decimals: number, holdings: readonly number[]): number[] {
  const places = Math.max(decimalPlaces(rate), decimals);
  return quotas(toUnits(rate, places), holdings, Number(toUnits('1', places - decimals))).floors;
}

/** A rate per share, and the sum of the lines that it makes. */
export function readRate(
  text: string,
  holdings: readonly number[],
  currency: string,
  marks: Marks,
): Reading<{ rate: string; poolMinor: number }> {
  const unit = { currency, currencyDecimals: currencyDecimals(currency) };
  const rate = readDecimal(text, marks, currency);
  if (!rate.ok) return rate;
  const poolMinor = sumOf(amountsAtRate(rate.value, unit.currencyDecimals, holdings), (amount) => amount);
  if (poolMinor < 1) return reject(`At this rate no one gets as much as ${formatMinor(1, unit, marks)}`);
  return poolMinor > LIMITS.count
    ? rejectAtOnce(`The pool can be at most ${formatMinor(LIMITS.count, unit, marks)}`)
    : accept({ rate: rate.value, poolMinor });
}

/** Pool ÷ outstanding as a plain decimal, for information. It is rounded half up, well below a minor unit. */
export function amountPerShare(
  poolMinor: number,
  outstanding: number,
  decimals: number,
): { amount: string; isExact: boolean } {
  const morePlaces = SHOWN_DIGITS + Math.max(0, String(outstanding).length - String(poolMinor).length);
  const scaled = BigInt(String(poolMinor) + '0'.repeat(morePlaces));
  const shares = BigInt(outstanding);
  const units = (scaled + scaled + shares) / (shares + shares);
  return { amount: fromUnits(units, decimals + morePlaces), isExact: units * shares === scaled };
}
