// Exact arithmetic on plain decimals: strings such as "1234.5", with no grouping or spare zeros.

export function plainDecimal(whole: string, fraction: string): string {
  const decimals = fraction.replace(/0+$/, '');
  return (whole.replace(/^0+/, '') || '0') + (decimals && `.${decimals}`);
}

export const isDecimal = (text: string): boolean => /^\d+(\.\d+)?$/.test(text);

export const decimalPlaces = (decimal: string): number => decimal.split('.')[1]?.length ?? 0;

/** The decimal × 10^places, where `places` covers all of its decimals. */
export function toUnits(decimal: string, places: number): bigint {
  const [whole, fraction = ''] = decimal.split('.');
  return BigInt(whole + fraction.padEnd(places, '0'));
}

export function fromUnits(units: bigint | number, places: number): string {
  if (units < 0) return `-${fromUnits(-units, places)}`;
  const digits = String(units).padStart(places + 1, '0');
  const point = digits.length - places;
  return plainDecimal(digits.slice(0, point), digits.slice(point));
}

export function onCommonScale(a: string, b: string): [a: bigint, b: bigint, places: number] {
  const places = Math.max(decimalPlaces(a), decimalPlaces(b));
  return [toUnits(a, places), toUnits(b, places), places];
}

function addDecimals(a: string, b: string): string {
  const [first, second, places] = onCommonScale(a, b);
  return fromUnits(first + second, places);
}

/** What a number of shares comes to at a par value or a price. */
export function valueOfShares(shares: number | bigint, perShare: string): string {
  const places = decimalPlaces(perShare);
  return fromUnits(toUnits(perShare, places) * BigInt(shares), places);
}

/** An amount as a plain decimal. */
export type CurrencyAmount = readonly [currency: string, amount: string];

export function totalsByCurrency(amounts: readonly CurrencyAmount[]): CurrencyAmount[] {
  const totals = new Map<string, string>();
  amounts.forEach(([currency, amount]) =>
    totals.set(currency, addDecimals(totals.get(currency) ?? '0', amount)),
  );
  return [...totals];
}
