// One holder's accounts on all of the dividends.
import {
  finished,
  formatMoney,
  fromUnits,
  groupedBy,
  totalsByCurrency,
  type AccountMerge,
  type CurrencyAmount,
  type Distribution,
  type Marks,
  type Shareholder,
} from '@/services/rules';

import type { Environment } from '../base/environment';
import type { RegisterState } from '../base/state';
import { idsOf } from '../holders/directory';
import { accountOf, accountsOf, forEachAmount, itemsOf, settlementsAmong, type Account } from './accounts';
import { stakeFinder } from './due';
import { reviewing, type Review } from './review';

export type HolderAccount = Readonly<{ review: Review; account: Account }>;

/** With the duplicates merged into them, the latest first. */
export const accountsOfHolder = (reviews: readonly Review[], holderId: string): HolderAccount[] =>
  reviews
    .flatMap((review) => {
      const account = accountOf(review, holderId);
      return account ? { review, account } : [];
    })
    .reverse();

export const inCurrency = ({ currency, currencyDecimals }: Distribution, minor: number): CurrencyAmount => [
  currency,
  fromUnits(minor, currencyDecimals),
];

/** In each currency that has any. */
export const totalOver = (
  accounts: readonly HolderAccount[],
  amountOf: (account: Account) => number,
): CurrencyAmount[] =>
  totalsByCurrency(
    accounts.flatMap(({ review, account }) =>
      amountOf(account) > 0 ? [inCurrency(review.distribution, amountOf(account))] : [],
    ),
  );

/** What they were paid less what came back, by the year in which the money moved, the latest first. */
export function paidByYear(accounts: readonly HolderAccount[]): [year: string, totals: CurrencyAmount[]][] {
  const moved = accounts.flatMap(({ review, account }) =>
    itemsOf(account)
      .filter(({ kind }) => kind !== 'waived')
      .map((item) => ({
        date: item.settlement.date,
        amount: inCurrency(review.distribution, item.amountMinor),
      })),
  );
  return [...groupedBy(moved, ({ date }) => date.slice(0, 4))]
    .sort(([a], [b]) => Number(b) - Number(a))
    .map(([year, items]) => [year, totalsByCurrency(items.map(({ amount }) => amount))]);
}

/** For the question before archiving or deleting a holder. */
export function describeOpenMoney(
  state: RegisterState,
  holder: Shareholder,
  marks: Marks,
): string | undefined {
  const accounts = accountsOfHolder(finished(reviewing(state)), holder.id);
  const [unpaid, overpaid] = [1, -1].map((sign) =>
    totalOver(accounts, ({ owed }) => sign * owed)
      .map(([currency, total]) => formatMoney(total, currency, marks))
      .join(' and '),
  );
  const sentences = [
    unpaid && `${unpaid} of dividends is still to pay to them.`,
    overpaid && `They were overpaid ${overpaid} of dividends.`,
  ];
  return sentences.filter(Boolean).join(' ') || undefined;
}

/** Everyone whom a line or a payment, return or waiver names, by the id that they had then. */
export function payeeIdsOf({ distributions, settlements }: RegisterState): Set<string> {
  const ids = new Set<string>();
  [
    ...distributions.map(({ lines }) => lines),
    ...settlementsAmong(settlements).map(({ amounts }) => amounts),
  ].forEach((payees) => payees.forEach(({ shareholderId }) => ids.add(shareholderId)));
  return ids;
}

/** How many dividends have a line for a holder. */
export function countDividendsOf({ distributions }: RegisterState, holder: Shareholder): number {
  const ids = idsOf(holder);
  return distributions.filter(({ lines }) => lines.some((line) => ids.includes(line.shareholderId))).length;
}

export function hasSettlements({ distributions, settlements }: RegisterState, holder: Shareholder): boolean {
  const ids = idsOf(holder);
  const byId = new Map(distributions.map((each) => [each.id, each]));
  let isNamed = false;
  return settlementsAmong(settlements).some((settlement) => {
    forEachAmount(settlement, byId.get(settlement.distributionId)!, ({ shareholderId }) => {
      isNamed ||= ids.includes(shareholderId);
    });
    return isNamed;
  });
}

/**
 * The settlements to store with a merge, given the state before it. Where a correction or a waiver sets two
 * accounts apart from their lines, they keep how each stood, so that the merge moves no unit and no waiver.
 */
export function joinAccounts(
  state: RegisterState,
  duplicate: Shareholder,
  survivor: Shareholder,
  environment: Environment,
): RegisterState['settlements'] {
  const ids = new Set([duplicate.id, survivor.id]);
  const merges = finished(reviewing(state)).flatMap((review): AccountMerge | [] => {
    if (!review.irregular.some(({ shareholderId }) => ids.has(shareholderId))) return [];
    const accounts = accountsOf(review, ids);
    const stakesOf = stakeFinder(review.records, review.holders);
    return {
      id: environment.newId(),
      distributionId: review.distribution.id,
      kind: 'merged',
      shareholderId: survivor.id,
      stakes: [...accounts.values()].flatMap(({ shareholderId, lines, shares }) =>
        stakesOf(shareholderId, lines, shares),
      ),
      sides: [duplicate, survivor].map((each) => ({
        shareholderIds: idsOf(each),
        due: accounts.get(each.id)?.due ?? 0,
      })),
      createdAt: environment.now().toISOString(),
    };
  });
  return merges.length > 0 ? state.settlements.concat(merges) : state.settlements;
}
