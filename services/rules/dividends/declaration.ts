// The terms in which a dividend is declared, beside its pool.
import { readAnyDate } from '../input/calendar';
import { readDecimal, readPool } from '../input/numberFields';
import { accept, reject, rejectAtOnce, type Reading } from '../input/reading';
import { currencyDecimals } from '../money/currencies';
import { decimalPlaces, fromUnits, plainDecimal, toUnits, valueOfShares } from '../money/decimal';
import { formatMoney, type Marks } from '../money/numberFormat';
import type { Rate } from './split';

const SHOWN_DIGITS = 4;

/** It is optional, and may be in the future. */
export function readPaymentDate(text: string, recordDate: string): Reading<string | undefined> {
  if (text === '') return accept(undefined);
  const date = readAnyDate(text);
  return date.ok && date.value < recordDate
    ? rejectAtOnce('The payment date cannot be before the record date')
    : date;
}

/** A declared rate per share, as an exact fraction of minor units. */
export function rateInMinorUnits(rate: string, decimals: number): Rate {
  const places = Math.max(decimalPlaces(rate), decimals);
  return { amount: toUnits(rate, places), per: Number(toUnits('1', places - decimals)) };
}

/** `unrounded` is rate × outstanding, where that is finer than the currency. */
export type PoolAtRate = Readonly<{ rate: string; poolMinor: number; unrounded?: string }>;

/** The pool that a rate per share makes: rate × outstanding, rounded down to a minor unit. */
export function readRate(
  text: string,
  outstanding: number,
  currency: string,
  marks: Marks,
): Reading<PoolAtRate> {
  const typed = readDecimal(text, marks, currency);
  if (!typed.ok) return typed;
  const rate = typed.value;
  const decimals = currencyDecimals(currency);
  const product = valueOfShares(outstanding, rate);
  const [whole, fraction = ''] = product.split('.');
  const rounded = plainDecimal(whole, fraction.slice(0, decimals));
  if (rounded === '0') {
    return reject(
      `At this rate the pool is less than ${formatMoney(fromUnits(1, decimals), currency, marks)}`,
    );
  }
  const pool = readPool(rounded.replace('.', marks.decimal), currency, marks);
  if (!pool.ok) return pool;
  return accept({
    rate,
    poolMinor: pool.value,
    unrounded: rounded === product ? undefined : product,
  });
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
