import { currencyDecimals, findCurrency } from '../money/currencies';
import { decimalPlaces, fromUnits, toUnits } from '../money/decimal';
import { readFigure, THOUSAND_SHAPE } from './figure';
import { LIMITS } from '../limits';
import { formatCount, formatDecimal, formatMoney, type Marks } from '../money/numberFormat';
import { accept, reject, rejectAtOnce, type Reading } from './reading';

function withinDecimalLimit(decimal: string): Reading<string> {
  return decimalPlaces(decimal) > LIMITS.decimals
    ? rejectAtOnce(`An amount can have at most ${LIMITS.decimals} decimals`)
    : accept(decimal);
}

const hasThirdDecimal = (currency: string): boolean => (findCurrency(currency)?.decimals ?? 0) >= 3;

/** A sum of money. Unlike a price, `1.000` here is more likely a thousand than a fraction of a cent. */
function readSum(text: string, currency: string, marks: Marks): Reading<string> {
  const figure = readFigure(text, marks, currency);
  if (!figure.ok) return figure;
  const { decimal, mayMeanThousands } = figure.value;
  if (!mayMeanThousands || hasThirdDecimal(currency)) return accept(decimal);
  const meant = `${toUnits(decimal, 3)} or ${typeableAmount(decimal, currency, marks)}`;
  return reject(`${formatDecimal(decimal, marks, 3)} is ambiguous in ${currency}. Type ${meant}`);
}

/** A par value or a price, as a plain decimal. */
export function readDecimal(text: string, marks: Marks, currency?: string): Reading<string> {
  const figure = readFigure(text, marks, currency);
  return figure.ok ? withinDecimalLimit(figure.value.decimal) : figure;
}

export function readCapital(text: string, currency: string, marks: Marks): Reading<string> {
  const sum = readSum(text, currency, marks);
  return sum.ok ? withinDecimalLimit(sum.value) : sum;
}

export function readQuantity(text: string, marks: Marks): Reading<number> {
  const figure = readFigure(text, marks);
  if (!figure.ok) return figure;
  if (figure.value.hasDecimalMark) {
    return reject(`Shares are whole numbers. Leave out the decimal mark, as in ${formatCount(1250, marks)}`);
  }
  const quantity = BigInt(figure.value.decimal);
  if (quantity > LIMITS.count) {
    return rejectAtOnce(`The quantity can be at most ${formatCount(LIMITS.count, marks)}`);
  }
  return quantity < 1 ? reject('The quantity must be at least 1') : accept(Number(quantity));
}

/** A dividend pool, in minor units. */
export function readPool(text: string, currency: string, marks: Marks): Reading<number> {
  const sum = readSum(text, currency, marks);
  if (!sum.ok) return sum;
  const decimals = currencyDecimals(currency);
  if (decimalPlaces(sum.value) > decimals) {
    return reject(`${currency} has ${decimals === 0 ? 'no' : `at most ${decimals}`} decimals`);
  }
  const minor = toUnits(sum.value, decimals);
  if (minor > LIMITS.count) {
    const most = formatMoney(fromUnits(LIMITS.count, decimals), currency, marks);
    return rejectAtOnce(`The pool can be at most ${most}`);
  }
  return minor < 1 ? reject('The pool must be greater than 0') : accept(Number(minor));
}

/** A stored amount as text that every money field reads back as that amount. */
export function typeableAmount(decimal: string, currency: string, marks: Marks): string {
  const needsFourthDecimal = THOUSAND_SHAPE.test(decimal) && !hasThirdDecimal(currency);
  const shown = formatDecimal(decimal, marks, needsFourthDecimal ? 4 : findCurrency(currency)?.decimals);
  return shown.length <= LIMITS.typedNumberLength ? shown : decimal.replace('.', marks.decimal);
}
