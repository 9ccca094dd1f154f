import { CURRENCY_TABLE } from './currencyTable';

export type Currency = Readonly<{ code: string; name: string; decimals: number; signs: readonly string[] }>;

export const CURRENCIES: readonly Currency[] = Object.entries(CURRENCY_TABLE).map(
  ([code, [decimals, name, ...signs]]) => ({ code, name, decimals, signs }),
);

const byCode = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export const findCurrency = (code: string): Currency | undefined => byCode.get(code);

export function currencyDecimals(code: string): number {
  const currency = findCurrency(code);
  if (!currency) throw new RangeError(`${code} is not an ISO 4217 currency with a minor unit`);
  return currency.decimals;
}
