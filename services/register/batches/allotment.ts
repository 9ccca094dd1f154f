// An issue to all holders: what each is offered, what they take up, and the entries that record it.
import {
  accept,
  entitlementsOf,
  readTakenUp,
  type Marks,
  type Price,
  type Ratio,
  type Reading,
  type ShareAmount,
  type Shareholder,
} from '@/services/rules';

import { refuse, type Command } from '../base/command';
import type { Holding } from '../holders/holdings';
import { addEntries } from '../ledger/commands';
import { hasLedgerGap } from '../ledger/waiting';
import { asBatch } from './commands';

/** `lowerings` has what was typed on each line that the user changed, by the holder's id. */
export type Offer = Readonly<{ ratio: Ratio; lowerings: ReadonlyMap<string, string>; marks: Marks }>;

export type Allotment = Readonly<{
  offer: Offer;
  holdings: readonly Holding[];
  /** What each of the holdings gets. It is 0 on a line that cannot be read. */
  quantities: readonly number[];
  total: number;
  recipients: number;
  notTakenUp: number;
  dropped: ShareAmount;
  /** The first holder whose line cannot be read. */
  misread?: Shareholder;
  /** Entitled, but no entry can name them. */
  archived: readonly Shareholder[];
}>;

export type AllotmentLine = Readonly<{ entitled: number; dropped: ShareAmount; taken: Reading<number> }>;

export type IssueTerms = Readonly<{
  recordDate: string;
  issueDate: string;
  price?: Price;
  reference?: string;
}>;

function takenUpBy(holder: Shareholder, entitled: number, { lowerings, marks }: Offer): Reading<number> {
  if (holder.archived) return accept(0);
  const typed = lowerings.get(holder.id);
  return typed === undefined ? accept(entitled) : readTakenUp(typed, entitled, marks);
}

/** Gives nothing where the ratio makes more shares than can be counted. */
export function allot(holdings: readonly Holding[], offer: Offer): Allotment | undefined {
  const entitlements = entitlementsOf(
    holdings.map(({ shares }) => shares),
    offer.ratio,
  );
  if (!entitlements) return undefined;
  const archived: Shareholder[] = [];
  let misread: Shareholder | undefined;
  let [total, recipients] = [0, 0];

  const quantities = entitlements.shares.map((entitled, index) => {
    const { holder } = holdings[index];
    const taken = takenUpBy(holder, entitled, offer);
    if (holder.archived && entitled > 0) archived.push(holder);
    if (!taken.ok) misread ??= holder;
    const quantity = taken.ok ? taken.value : 0;
    total += quantity;
    if (quantity > 0) recipients++;
    return quantity;
  });
  const { total: offered, dropped } = entitlements;
  return {
    offer,
    holdings,
    quantities,
    total,
    recipients,
    notTakenUp: offered - total,
    dropped,
    misread,
    archived,
  };
}

/** One line of an allotment. The screen asks only for those in view. */
export function allotmentLine({ offer }: Allotment, { holder, shares }: Holding): AllotmentLine {
  const { total: entitled, dropped } = entitlementsOf([shares], offer.ratio)!;
  return { entitled, dropped, taken: takenUpBy(holder, entitled, offer) };
}

/** Saves an ordinary Issue for each holder who gets shares, all as one batch. */
export function issueToAll(
  { holdings, quantities, offer }: Allotment,
  { recordDate, issueDate, price, reference }: IssueTerms,
): Command {
  const entries = holdings.map(({ holder }, index) => ({
    type: 'issue' as const,
    date: issueDate,
    toShareholderId: holder.id,
    quantity: quantities[index],
    pricePerShare: price?.amount,
    priceCurrency: price?.currency,
    reference,
  }));
  const loweredFrom: Record<string, number> = {};
  holdings.forEach(({ holder, shares }) => {
    if (offer.lowerings.has(holder.id)) loweredFrom[holder.id] = entitlementsOf([shares], offer.ratio)!.total;
  });
  const addAll = asBatch(
    { kind: 'issue-to-all', ...offer.ratio, recordDate, issueDate, loweredFrom },
    (batchId) =>
      addEntries(
        entries.filter(({ quantity }) => quantity > 0),
        batchId,
      ),
  );
  return (state, environment) =>
    hasLedgerGap(state) ? refuse({ rule: 'ledger-incomplete' }) : addAll(state, environment);
}
