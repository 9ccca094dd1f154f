// An issue to all holders: what each is offered, what they take up, and the entries that record it.
import { entitlementsOf, sumOf, type Price, type Ratio, type Shareholder } from '@/services/rules';

import { refuse, type Command } from '../base/command';
import type { Holding } from '../holders/holdings';
import { addEntries } from '../ledger/commands';
import { hasLedgerGap } from '../ledger/waiting';
import { asBatch } from './batch';

/** `lowerings` has the shares of each holder who takes fewer than they could, by their id. */
export type Offer = Readonly<{ ratio: Ratio; lowerings: ReadonlyMap<string, number> }>;

export type Allotment = Readonly<{
  offer: Offer;
  holdings: readonly Holding[];
  /** What each of the holdings gets. */
  quantities: readonly number[];
  total: number;
  recipients: number;
  notTakenUp: number;
  /** Entitled, but no entry can name them. */
  archived: readonly Holding[];
}>;

export type AllotmentLine = Readonly<{ entitled: number; taken: number }>;

export type IssueTerms = Readonly<{
  recordDate: string;
  issueDate: string;
  price?: Price;
  reference?: string;
}>;

const takenUpBy = (holder: Shareholder, entitled: number, { lowerings }: Offer): number =>
  holder.archived ? 0 : Math.min(entitled, lowerings.get(holder.id) ?? entitled);

/** Gives nothing where the ratio makes more shares than can be counted. */
export function allot(holdings: readonly Holding[], offer: Offer): Allotment | undefined {
  const shares = entitlementsOf(
    holdings.map((holding) => holding.shares),
    offer.ratio,
  );
  if (!shares) return undefined;
  const quantities = holdings.map(({ holder }, index) => takenUpBy(holder, shares[index], offer));
  const total = sumOf(quantities, (quantity) => quantity);
  const notTakenUp = sumOf(shares, (entitled) => entitled) - total;
  const recipients = quantities.filter((quantity) => quantity > 0).length;
  const archived = holdings.filter(({ holder }, index) => holder.archived && shares[index] > 0);
  return { offer, holdings, quantities, total, recipients, notTakenUp, archived };
}

/** One line of an allotment. The screen asks only for those in view. */
export function allotmentLine({ offer }: Allotment, { holder, shares }: Holding): AllotmentLine {
  const [entitled] = entitlementsOf([shares], offer.ratio)!;
  return { entitled, taken: takenUpBy(holder, entitled, offer) };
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
    if (offer.lowerings.has(holder.id)) loweredFrom[holder.id] = entitlementsOf([shares], offer.ratio)![0];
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
