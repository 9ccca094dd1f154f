// One holder's accounts on all of the dividends.
import { finished, formatMoney, totalsByCurrency, type Marks, type Shareholder } from '@/services/rules';

import type { RegisterState } from '../base/state';
import { idsOf } from '../holders/directory';
import { accountsOf, savedPayees, settlementsAmong, type Account } from './accounts';
import { inCurrency } from './payouts';
import { reviewing, type Review } from './review';

/** With the duplicates merged into them, in the order of the `reviews`. */
export const accountsOfHolder = (reviews: readonly Review[], holderId: string): Account[] =>
  reviews.flatMap((review) => [...accountsOf(review, [holderId]).values()]);

/** The sum of the amounts above 0, in each currency that has any. */
export function describeTotal(
  accounts: readonly Account[],
  amountOf: (account: Account) => number,
  marks: Marks,
): string {
  const amounts = accounts
    .filter((account) => amountOf(account) > 0)
    .map((account) => inCurrency(account.distribution, amountOf(account)));
  return totalsByCurrency(amounts)
    .map(([currency, total]) => formatMoney(total, currency, marks))
    .join(' and ');
}

/** For the question before archiving or deleting a holder. */
export function describeOpenMoney(
  state: RegisterState,
  holder: Shareholder,
  marks: Marks,
): string | undefined {
  const accounts = accountsOfHolder(finished(reviewing(state)), holder.id);
  const [unpaid, overpaid] = [1, -1].map((sign) => describeTotal(accounts, ({ owed }) => sign * owed, marks));
  const sentences = [
    unpaid && `${unpaid} of dividends is still to pay to them.`,
    overpaid && `They were overpaid ${overpaid} of dividends.`,
  ];
  return sentences.filter(Boolean).join(' ') || undefined;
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
