import { countThrough, countUntil } from '../ledger/order';
import type { Ledger } from '../records';
import type { Period } from './period';

/** The same shares can change hands many times, so a sum of movements can pass 2^53. */
export type Turnover = number | bigint;
export type Flow = { sharesIn: Turnover; sharesOut: Turnover };

const plus = (sum: Turnover, quantity: number): Turnover =>
  typeof sum === 'number' && sum + quantity <= Number.MAX_SAFE_INTEGER
    ? sum + quantity
    : BigInt(sum) + BigInt(quantity);

/** A date at whose close the ledger stands as it does when the period starts. */
export const eveOf = (ledger: Ledger, { from }: Period): string =>
  ledger[countUntil(ledger, from) - 1]?.date ?? '';

/** The shares that each party of a period's entries got and gave. */
export function flowsIn(ledger: Ledger, { from, to }: Period): ReadonlyMap<string, Readonly<Flow>> {
  const flows = new Map<string, Flow>();
  const flowOf = (id: string): Flow => flows.get(id) ?? flows.set(id, { sharesIn: 0, sharesOut: 0 }).get(id)!;
  const start = countUntil(ledger, from);
  const end = countThrough(ledger, to);

  for (let i = start; i < end; i++) {
    const { fromShareholderId, toShareholderId, quantity } = ledger[i];
    if (fromShareholderId) {
      const giver = flowOf(fromShareholderId);
      giver.sharesOut = plus(giver.sharesOut, quantity);
    }
    if (toShareholderId) {
      const taker = flowOf(toShareholderId);
      taker.sharesIn = plus(taker.sharesIn, quantity);
    }
  }
  return flows;
}
