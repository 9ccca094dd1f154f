// Each holder's account on a dividend: what is due, and what has been recorded against it.
import {
  accountBalance,
  sumOf,
  type AccountBalance,
  type AccountHistory,
  type AccountItem,
  type AccountRecord,
  type Distribution,
  type HolderIdentity,
  type PayoutLine,
  type SettledAmount,
  type Settlement,
  type Shareholder,
} from '@/services/rules';

import { cachedBy } from '../base/cached';
import type { Holders, RegisterState } from '../base/state';
import { holderById, identitiesIn, idsOf, survivorsByMergedId } from '../holders/directory';
import type { Due } from './due';
import { amountIn, payeeOf, sharesIn } from './payouts';

export type Account = AccountBalance &
  Due &
  Readonly<{
    distribution: Distribution;
    /** Who they are now. */
    shareholderId: string;
    /** None if they were left out, and several if duplicates have been merged since. */
    lines: readonly PayoutLine[];
    /** The sum of those lines. */
    saved: number;
    history: AccountHistory;
    /** The history without its merges. */
    items: readonly AccountItem[];
  }>;

/** All that the accounts of one dividend are made from. `dues` has those that differ from the lines. */
export type Books = Readonly<{
  distribution: Distribution;
  records: readonly AccountRecord[];
  holders: Holders;
  dues: ReadonlyMap<string, Due>;
}>;

export const recordsOn = ({ settlements }: RegisterState, { id }: { id: string }): AccountRecord[] =>
  settlements.filter(({ distributionId }) => distributionId === id);

export const settlementsAmong = (records: readonly AccountRecord[]): Settlement[] =>
  records.filter((record) => record.kind !== 'merged');

/** Visits each holder's part of a settlement. A line of 0.00 needs no payment, and has none. */
export function forEachAmount(
  settlement: Settlement,
  { lines }: Distribution,
  visit: (amount: SettledAmount, lineIndex?: number) => void,
): void {
  for (const [start, end] of settlement.lines)
    for (let index = start; index < end; index++)
      if (lines[index].amountMinor > 0) visit(lines[index], index);
  settlement.amounts.forEach((amount) => visit(amount));
}

/** By holder, in the order of the lines, then those who have none: everyone's, or those of `holderIds`. */
export function accountsOf(books: Books, holderIds?: Iterable<string>): Map<string, Account> {
  const { distribution, records, holders, dues } = books;
  const survivors = survivorsByMergedId(holders);
  const wanted = holderIds && new Set(holderIds);
  survivors.forEach((id, mergedId) => wanted?.has(id) && wanted.add(mergedId));
  type Draft = { lines: PayoutLine[]; history: AccountHistory[number][] };
  const drafts = new Map<string, Draft>();
  function draftOf(savedId: string): Draft | undefined {
    if (wanted && !wanted.has(savedId)) return undefined;
    const id = survivors.get(savedId) ?? savedId;
    return drafts.get(id) ?? drafts.set(id, { lines: [], history: [] }).get(id);
  }

  const owners = distribution.lines.map((line) => {
    const draft = draftOf(line.shareholderId);
    draft?.lines.push(line);
    return draft;
  });
  dues.forEach((_, id) => draftOf(id));
  records.forEach((record) => {
    if (record.kind === 'merged') return draftOf(record.shareholderId)?.history.push(record);
    return forEachAmount(record, distribution, (amount, index) => {
      const draft = index === undefined ? draftOf(amount.shareholderId) : owners[index];
      if (!draft) return;
      const { shareholderId, amountMinor, whileDue } = amount;
      draft.history.push({ kind: record.kind, settlement: record, shareholderId, amountMinor, whileDue });
    });
  });

  const accounts = new Map<string, Account>();
  drafts.forEach(({ lines, history }, id) => {
    const saved = sumOf(lines, amountIn);
    const { shares, due } = dues.get(id) ?? { shares: sumOf(lines, sharesIn), due: saved };
    const items = history.filter((item) => item.kind !== 'merged');
    if (lines.length === 0 && shares === 0 && items.length === 0) return;
    const parts = { distribution, shareholderId: id, lines, saved, shares, due, history, items };
    accounts.set(id, Object.assign(parts, accountBalance(history, due)));
  });
  return accounts;
}

/** With the duplicates merged into them, in the order of the `reviews`. */
export const accountsOfHolder = (reviews: readonly Books[], holderId: string): Account[] =>
  reviews.flatMap((review) => [...accountsOf(review, [holderId]).values()]);

const savedPayees = cachedBy((distributions: RegisterState['distributions']) => {
  const payees = new Map<string, PayoutLine>();
  distributions.forEach(({ lines }) => lines.forEach((line) => payees.set(line.shareholderId, line)));
  return payees;
});

/** Who an account belongs to. Someone who was deleted is known from their last line, or from the log. */
export function payeeById(state: RegisterState, id: string): HolderIdentity {
  const holder = holderById(state.shareholders, id);
  if (holder) return holder;
  const line = savedPayees(state.distributions).get(id);
  const saved = line ? payeeOf(line) : identitiesIn(state.corrections).findLast((each) => each.id === id);
  return saved ?? { id, name: 'A deleted shareholder', registrationNumber: '?' };
}

/** Everyone whom a line or a payment, return or waiver names, by the id that they had then. */
export const payeeIdsOf = ({ distributions, settlements }: RegisterState): Set<string> =>
  new Set([
    ...savedPayees(distributions).keys(),
    ...settlementsAmong(settlements).flatMap(({ amounts }) => amounts.map((each) => each.shareholderId)),
  ]);

/** How many dividends have a line for a holder. */
export function countDividendsOf({ distributions }: RegisterState, holder: Shareholder): number {
  const ids = idsOf(holder);
  return distributions.filter(({ lines }) => lines.some((line) => ids.includes(line.shareholderId))).length;
}
