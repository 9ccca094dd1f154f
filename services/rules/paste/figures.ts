// A row's shares and price.
import { authorizedShares } from '../capital/authorized';
import { capitalOn } from '../capital/history';
import { readCount, readDecimal, readPrice, type Price } from '../input/numberFields';
import { accept, reject, type Reading } from '../input/reading';
import { LIMITS } from '../limits';
import { findCurrency } from '../money/currencies';
import { fromUnits, toUnits } from '../money/decimal';
import { ENGLISH_MARKS, type Marks } from '../money/format';
import { Cells } from './cells';

const NO_SHARES = /^([-–—−]*|nil|none)$/i;
const SIGNED = /^([-−–+]) ?(\d.*)$|^\((\d.*)\)$/;
const EXPONENT = /^(\d)[.,](\d+)e\+(\d\d)$/i;
const MAY_BE_SUM = /^(?!.*(per|share|unit)).*(paid|purchase|sale|total|amount|consideration|cost)/i;

function readShares(cell: string, marks: Marks): Reading<number> {
  const plain = readCount(cell, marks);
  // An empty cell or a dash is 0, but "n/a" is not known to be.
  if (plain.ok || NO_SHARES.test(cell)) return plain.ok ? plain : accept(0);
  // A spreadsheet's 4.5E+01 is 45, but its 1.2E+07 may have lost digits.
  const [, whole, fraction, exponent] = EXPONENT.exec(cell) ?? [];
  if (whole && fraction.length >= Number(exponent))
    return readCount(fromUnits(BigInt(whole + fraction), fraction.length - Number(exponent)), ENGLISH_MARKS);
  const [, sign, signed, bracketed = signed] = SIGNED.exec(cell) ?? [];
  const count = bracketed ? readCount(bracketed, marks) : plain;
  return count.ok && sign !== '+' ? accept(-count.value) : count;
}

/** The sum of the columns of shares. It is below 0 where they have a minus sign. */
export function quantityIn(cells: Cells): number {
  const { placesOf, options } = cells.layout;
  function readNominal(cell: string, marks: Marks): Reading<number> {
    const amount = readDecimal(NO_SHARES.test(cell) ? '0' : cell, marks, options.currency);
    if (!amount.ok || amount.value === '0') return amount.ok ? accept(0) : amount;
    const count = authorizedShares(amount.value, options.capital?.parValue ?? '');
    return count.ok ? accept(count.shares) : reject('This is not a multiple of the par value');
  }
  let sum = 0;
  placesOf.shares?.forEach((place) => (sum += cells.figure('shares', place, readShares) ?? 0));
  placesOf.nominal?.forEach((place) => (sum += cells.figure('nominal', place, readNominal) ?? 0));
  return sum;
}

function currencyOfPrice(cells: Cells, date?: string): string {
  const { currency, capital } = cells.layout.options;
  const named = cells.text('currency').toUpperCase();
  if (named) return findCurrency(currency)?.signs.includes(named) ? currency : named;
  const then = date && capital ? capitalOn(capital, date).currency : currency;
  if (then === currency || /\p{L}{2}|\p{Sc}/u.test(cells.text('price'))) return currency;
  return cells.setting(`currency ${then}`, 'price', `It may be in ${then} or in ${currency}`) ?? currency;
}

export function priceIn(cells: Cells, date: string | undefined, quantity: number): Price | undefined {
  if (!cells.text('price')) return undefined;
  const { options, columns } = cells.layout;
  const { currencies = [options.currency] } = options;
  const code = currencyOfPrice(cells, date);
  const place = cells.placeOf('price');
  if (!currencies.includes(code)) return cells.refuse('price', `Give it in ${options.currency}, not ${code}`);
  const price = cells.figure('price', place, (cell, marks) => readPrice(cell, code, currencies, marks));
  if (!price || quantity < 1 || !MAY_BE_SUM.test(columns[place].heading)) return price;
  if (cells.setting('pricePaid', 'price', 'It may be the price of one share or of all') !== 'all')
    return price;
  const units = toUnits(price.amount, LIMITS.decimals);
  if (units % BigInt(quantity) > 0) return cells.refuse('price', 'This gives no exact price per share');
  return { ...price, amount: fromUnits(units / BigInt(quantity), LIMITS.decimals) };
}
