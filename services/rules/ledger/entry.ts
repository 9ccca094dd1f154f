// What an entry must be on its own, wherever it stands in the ledger.
import type { ShareTransaction, TransactionType } from '../records';

export type Party = 'from' | 'to';
export const PARTIES: Readonly<Record<TransactionType, Readonly<Record<Party, boolean>>>> = {
  issue: { from: false, to: true },
  transfer: { from: true, to: true },
  buyback: { from: true, to: false },
};

export type Flaw = 'bad-quantity' | 'bad-parties' | 'same-party';

export const SAME_PARTY = 'A transfer needs two different shareholders';

/** Who gets or gives how many shares, and when. */
export type Movement = Pick<ShareTransaction, 'date' | 'fromShareholderId' | 'toShareholderId' | 'quantity'>;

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

/** What an entry adds to a holder's balance: less than 0 if they give, and 0 if they are no party. */
export function changeFor(shareholderId: string, entry: Movement): number {
  if (entry.toShareholderId === shareholderId) return entry.quantity;
  return entry.fromShareholderId === shareholderId ? -entry.quantity : 0;
}

export const partiesOf = (entry: Movement): string[] =>
  [entry.fromShareholderId, entry.toShareholderId].filter((id) => id !== undefined);
