import { useMemo } from 'react';

import { useRegister, useRegisterState } from '@/contexts/RegisterContext';
import { useSearch } from '@/hooks/search/useSearch';
import {
  accountsOf,
  currentIdOf,
  earliestDistributionsFirst,
  linesInOrder,
  payeesToSearch,
  payeeTermsOf,
  reviewOf,
  type Account,
  type LineOrder,
  type Review,
} from '@/services/register';
import type { Distribution, PayoutLine } from '@/services/rules';

import { useReviews } from './useReviews';

export type DividendView = Readonly<{ order: LineOrder; isUnpaidOnly?: boolean }>;

/** An expanded dividend: all of its accounts, and those that the search and its view leave in sight. */
export type OpenDividend = { review: Review; view: DividendView; accounts: Account[]; shown: Account[] };

/** A payout with no `line` is that of a holder whom the dividend left out. */
export type DividendItem =
  | { type: 'head'; distribution: Distribution; review?: Review; isExpanded: boolean }
  | { type: 'actions' | 'total'; open: OpenDividend }
  | { type: 'payout'; open: OpenDividend; account: Account; line?: PayoutLine };

function itemsOfExpanded(
  review: Review,
  view: DividendView,
  lines: readonly PayoutLine[],
  foundIds?: Set<string>,
): DividendItem[] {
  const { distribution, holders } = review;
  const byId = accountsOf(review);
  const accounts = [...byId.values()];
  const isShown = ({ shareholderId, owed }: Account): boolean =>
    (foundIds?.has(shareholderId) ?? true) && (!view.isUnpaidOnly || owed !== 0);
  const accountOn = (line: PayoutLine): Account => byId.get(currentIdOf(holders, line.shareholderId))!;
  const listed = lines.filter((line) => isShown(accountOn(line)));
  const unlisted = accounts.filter((account) => account.lines.length === 0 && isShown(account));
  const open = { review, view, accounts, shown: [...new Set(listed.map(accountOn)), ...unlisted] };
  return [
    { type: 'head', distribution, review, isExpanded: true },
    { type: 'actions', open },
    ...listed.map((line) => ({ type: 'payout' as const, open, account: accountOn(line), line })),
    { type: 'total', open },
    ...unlisted.map((account) => ({ type: 'payout' as const, open, account })),
  ];
}

/** `views` has the expanded dividends, by id. A search narrows their lines, and hides the other dividends. */
export function useDividendList(views: Partial<Record<string, DividendView>>, typed: string): DividendItem[] {
  const state = useRegisterState();
  const { distributions, shareholders } = state;
  const { compareNames } = useRegister();
  const reviews = useReviews();
  // Lines are ordered and searched apart from their accounts, so that a tick does neither again.
  const lines = useMemo(() => {
    const expanded = distributions.filter(({ id }) => views[id]);
    return new Map(expanded.map((each) => [each, linesInOrder(each, views[each.id]!.order, compareNames)]));
  }, [distributions, views, compareNames]);
  const payees = useMemo(() => payeesToSearch(shareholders, [...lines.keys()]), [shareholders, lines]);
  const { found, query } = useSearch(payees, typed, payeeTermsOf);

  return useMemo(() => {
    const foundIds = query.trim() ? new Set(found.map(({ id }) => currentIdOf(shareholders, id))) : undefined;
    const latestFirst = earliestDistributionsFirst(distributions).reverse();
    return latestFirst.flatMap((distribution): DividendItem[] => {
      const view = views[distribution.id];
      if (view)
        return itemsOfExpanded(reviewOf(state, distribution.id), view, lines.get(distribution)!, foundIds);
      const review = reviews?.find((each) => each.distribution === distribution);
      return foundIds && lines.size > 0 ? [] : [{ type: 'head', distribution, review, isExpanded: false }];
    });
  }, [state, distributions, shareholders, views, lines, reviews, found, query]);
}
