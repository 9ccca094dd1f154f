import { LIMITS } from '../limits';
import { currencyDecimals, findCurrency } from '../money/currencies';
import { decimalPlaces, fromUnits, toUnits } from '../money/decimal';
import { formatCount, formatDecimal, formatMoney, type Marks } from '../money/format';
import { readFigure, THOUSAND_SHAPE, type Figure } from './figure';
import { accept, reject, rejectAtOnce, type Misreading, type Reading } from './reading';

function withinDecimalLimit(decimal: string): Reading<string> {
  return decimalPlaces(decimal) > LIMITS.decimals
    ? rejectAtOnce(`An amount can have at most ${LIMITS.decimals} decimals`)
    : accept(decimal);
}

const hasThirdDecimal = (currency: string): boolean => (findCurrency(currency)?.decimals ?? 0) >= 3;

function decimalsOf(currency: string): string {
  const decimals = currencyDecimals(currency);
  return `${currency} has ${decimals === 0 ? 'no' : `at most ${decimals}`} decimals`;
}

/** Offers both meanings of a figure like `1.000`, but not one with more decimals than the field takes. */
function ambiguous(figure: Figure, marks: Marks, currency = '', mostDecimals = Infinity): Misreading {
  const { decimal, mayMeanThousands: typed, hasForeignMark } = figure;
  const thousands = toUnits(decimal, 3);
  if (decimalPlaces(decimal) > mostDecimals) {
    return reject(`${decimalsOf(currency)}. If ${typed} means thousands, type ${thousands}`);
  }
  const where = hasForeignMark ? '' : ` in ${currency}`;
  return reject(
    `${typed} is ambiguous${where}. Type ${thousands} or ${typeableAmount(decimal, currency, marks)}`,
  );
}

/** A sum of money. Unlike a price, `1.000` here is more likely a thousand than a fraction of a cent. */
function readSum(text: string, currency: string, marks: Marks, mostDecimals?: number): Reading<string> {
  const figure = readFigure(text, marks, currency);
  if (!figure.ok) return figure;
  const { decimal, mayMeanThousands, hasForeignMark } = figure.value;
  return mayMeanThousands && (hasForeignMark || !hasThirdDecimal(currency))
    ? ambiguous(figure.value, marks, currency, mostDecimals)
    : accept(decimal);
}

/** A price or a rate, as a plain decimal. */
export function readDecimal(text: string, marks: Marks, currency?: string): Reading<string> {
  const figure = readFigure(text, marks, currency);
  if (!figure.ok) return figure;
  const { decimal, mayMeanThousands, hasForeignMark } = figure.value;
  return mayMeanThousands && hasForeignMark
    ? ambiguous(figure.value, marks, currency)
    : withinDecimalLimit(decimal);
}

/** As a price, but `1.000` is ambiguous, and so is `1.250` beside a capital that groups with the same mark. */
export function readParValue(
  text: string,
  capitalText: string,
  currency: string,
  marks: Marks,
): Reading<string> {
  const [par, capital] = [text, capitalText].map((each) => readFigure(each, marks, currency));
  const typed = par.ok && !hasThirdDecimal(currency) && par.value.mayMeanThousands;
  const groupMark = capital.ok && capital.value.groupMark;
  return typed && (typed.endsWith('000') || (groupMark && typed.includes(groupMark)))
    ? ambiguous(par.value, marks, currency)
    : readDecimal(text, marks, currency);
}

export function readCapital(text: string, currency: string, marks: Marks): Reading<string> {
  const sum = readSum(text, currency, marks);
  return sum.ok ? withinDecimalLimit(sum.value) : sum;
}

/** A number of shares that may be 0. Spreadsheets show whole numbers as `1,200.00`. */
export function readCount(text: string, marks: Marks): Reading<number> {
  const figure = readFigure(text, marks);
  if (!figure.ok) return figure;
  const { decimal, fraction, hasForeignMark } = figure.value;
  if (fraction !== undefined && (hasForeignMark || !/^00?$/.test(fraction))) {
    const extra = fraction === '-' ? 'dash' : 'decimal mark';
    return reject(`Shares are whole numbers. Leave out the ${extra}, as in ${formatCount(1250, marks)}`);
  }
  // Exact: no whole number above the limit rounds down to it.
  const count = Number(decimal);
  return count > LIMITS.count
    ? rejectAtOnce(`The quantity can be at most ${formatCount(LIMITS.count, marks)}`)
    : accept(count);
}

export function readQuantity(text: string, marks: Marks): Reading<number> {
  const count = readCount(text, marks);
  return count.ok && count.value < 1 ? reject('The quantity must be at least 1') : count;
}

/** A dividend pool or a part of one, in minor units. */
export function readPool(text: string, currency: string, marks: Marks, noun = 'pool'): Reading<number> {
  const decimals = currencyDecimals(currency);
  const sum = readSum(text, currency, marks, decimals);
  if (!sum.ok) return sum;
  if (decimalPlaces(sum.value) > decimals) return reject(decimalsOf(currency));
  const minor = toUnits(sum.value, decimals);
  if (minor > LIMITS.count) {
    const most = formatMoney(fromUnits(LIMITS.count, decimals), currency, marks);
    return rejectAtOnce(`The ${noun} can be at most ${most}`);
  }
  return minor < 1 ? reject(`The ${noun} must be greater than 0`) : accept(Number(minor));
}

/** A stored amount as text that every money field reads back as that amount. */
export function typeableAmount(decimal: string, currency: string, marks: Marks): string {
  const needsFourthDecimal = THOUSAND_SHAPE.test(decimal) && !hasThirdDecimal(currency);
  const shown = formatDecimal(decimal, marks, needsFourthDecimal ? 4 : findCurrency(currency)?.decimals);
  return shown.length <= LIMITS.typedNumberLength ? shown : decimal.replace('.', marks.decimal);
}

/** Whether typing could be misread: it is neither bare digits nor as the phone writes it, or is shaped like 1.000. */
export function isWorthEchoing(typed: string, decimal: string, marks: Marks, currency?: string): boolean {
  const text = typed.trim();
  const decimals = text.split(marks.decimal)[1]?.length;
  const isPlain = [marks, { ...marks, group: '' }].some(
    (each) => text === formatDecimal(decimal, each, decimals),
  );
  return !isPlain || (!!currency && THOUSAND_SHAPE.test(text));
}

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
