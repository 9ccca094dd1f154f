import {
  changeFor,
  countThrough,
  entriesOn,
  holderHistory,
  type Ledger,
  type Shareholder,
  type ShareTransaction,
  type TransactionType,
  type Unplaced,
} from '@/services/rules';

import type { RegisterState } from '../state';
import { cachedBy, cachedByKey } from './cached';

// From the end, where the entries that people open mostly are. A form and its command then share one search.
const findEntry = cachedByKey((ledger: Ledger, id: string): number => {
  let index = ledger.length - 1;
  while (index >= 0 && ledger[index].id !== id) index--;
  return index;
});

export const indexOfEntry = (ledger: Ledger, id?: string): number =>
  id === undefined ? -1 : findEntry(ledger, id);

export const entryById = (ledger: Ledger, id?: string): ShareTransaction | undefined =>
  ledger[indexOfEntry(ledger, id)];

/** An archived holder can be a party only of an entry that names them already. */
export const isSelectable = (holder: Shareholder, edited?: ShareTransaction): boolean =>
  !holder.archived || (edited !== undefined && changeFor(holder.id, edited) !== 0);

export const entriesOfType = cachedByKey((ledger: Ledger, type: TransactionType): Ledger =>
  ledger.filter((entry) => entry.type === type),
);

export const historyOf = cachedByKey(holderHistory);

/** The entries that are dated after a day, as they are when the clock was wrong or the phone flew west. */
export const entriesAfter = (ledger: Ledger, date: string): Ledger =>
  ledger.slice(countThrough(ledger, date));

/** The entries with this date, type, parties and quantity. */
export function entriesLike(
  ledger: Ledger,
  like: Pick<Unplaced, 'date' | 'type' | 'fromShareholderId' | 'toShareholderId' | 'quantity'>,
): Ledger {
  const { date, type, fromShareholderId: from, toShareholderId: to, quantity } = like;
  return entriesOn(ledger, date).filter(
    (entry) =>
      entry.quantity === quantity &&
      entry.type === type &&
      entry.fromShareholderId === from &&
      entry.toShareholderId === to,
  );
}

/** The company's currency, then every other that a price, a dividend or an earlier capital profile was in. */
export const currenciesUsed = cachedBy((state: RegisterState): readonly string[] => {
  const used = new Set([state.capital?.currency]);
  state.corrections.forEach((item) => item.kind === 'capital-edited' && used.add(item.before.currency));
  state.distributions.forEach(({ currency }) => used.add(currency));
  state.transactions.forEach(({ priceCurrency }) => priceCurrency && used.add(priceCurrency));
  return [...used].filter((code) => code !== undefined);
});
