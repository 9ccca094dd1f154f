import { countUntil } from '../ledger/order';
import { totalsByCurrency, valueOfShares, type CurrencyAmount } from '../money/decimal';
import type { Ledger, ShareTransaction } from '../records';

/** The same shares can change hands many times, so a sum of movements can pass 2^53. */
export type Turnover = number | bigint;
/** Money passes between a holder and the company in `issues` and `buybacks` alone. */
export type Flow = {
  sharesIn: Turnover;
  sharesOut: Turnover;
  issues: ShareTransaction[];
  buybacks: ShareTransaction[];
};

export const noFlow = (): Flow => ({ sharesIn: 0, sharesOut: 0, issues: [], buybacks: [] });

const plus = (sum: Turnover, quantity: number): Turnover =>
  typeof sum === 'number' && sum + quantity <= Number.MAX_SAFE_INTEGER
    ? sum + quantity
    : BigInt(sum) + BigInt(quantity);

/** A date at whose close the ledger stands as it does when a day starts. */
export const lastEntryDateBefore = (ledger: Ledger, day: string): string =>
  ledger[countUntil(ledger, day) - 1]?.date ?? '';

/** The shares that each party of these entries got and gave. */
export function flowsIn(entries: Ledger): ReadonlyMap<string, Readonly<Flow>> {
  const flows = new Map<string, Flow>();
  const flowOf = (id: string): Flow => flows.get(id) ?? flows.set(id, noFlow()).get(id)!;
  entries.forEach((entry) => {
    const { fromShareholderId, toShareholderId, quantity } = entry;
    if (fromShareholderId) {
      const giver = flowOf(fromShareholderId);
      giver.sharesOut = plus(giver.sharesOut, quantity);
      if (!toShareholderId) giver.buybacks.push(entry);
    }
    if (toShareholderId) {
      const taker = flowOf(toShareholderId);
      taker.sharesIn = plus(taker.sharesIn, quantity);
      if (!fromShareholderId) taker.issues.push(entry);
    }
  });
  return flows;
}

/** `unpriced` counts the entries that have no price, and so are in no total. */
export type PriceTotals = Readonly<{ totals: readonly CurrencyAmount[]; unpriced: number }>;

/** Quantity × price over some entries, exactly, in each currency. */
export function priceTotalsOf(entries: Ledger): PriceTotals {
  // Many entries share a price, and exact products are slow.
  const sharesAt = new Map<string, Turnover>();
  let unpriced = 0;
  entries.forEach(({ pricePerShare, priceCurrency, quantity }) => {
    if (pricePerShare === undefined) return void unpriced++;
    const key = `${priceCurrency} ${pricePerShare}`;
    sharesAt.set(key, plus(sharesAt.get(key) ?? 0, quantity));
  });
  const amounts = [...sharesAt].map(([key, shares]): CurrencyAmount => {
    const [currency, price] = key.split(' ');
    return [currency, valueOfShares(shares, price)];
  });
  return { totals: totalsByCurrency(amounts), unpriced };
}
