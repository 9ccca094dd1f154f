// What an entry must be on its own, wherever it stands in the ledger.
import type { TransactionType } from '../records';

export type Party = 'from' | 'to';
export const PARTIES: Readonly<Record<TransactionType, Readonly<Record<Party, boolean>>>> = {
  issue: { from: false, to: true },
  transfer: { from: true, to: true },
  buyback: { from: true, to: false },
};

export type Flaw = 'bad-quantity' | 'bad-parties' | 'same-party';

const { isSafeInteger } = Number;

export function flawOf(
  type: TransactionType,
  quantity: number,
  from?: string,
  to?: string,
): Flaw | undefined {
  if (!(isSafeInteger(quantity) && quantity >= 1)) return 'bad-quantity';
  const parties = PARTIES[type];
  if (parties?.from !== !!from || parties.to !== !!to) return 'bad-parties';
  return from === to ? 'same-party' : undefined;
}
