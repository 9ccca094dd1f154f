import { useCallback, useMemo, useState } from 'react';

import { useRegister, useRegisterState } from '@/contexts/RegisterContext';
import { useSearch } from '@/hooks/search/useSearch';
import {
  accountsOf,
  currentIdOf,
  earliestDistributionsFirst,
  linesInOrder,
  payoutTermsOf,
  reviewOf,
  type Account,
  type LineOrder,
  type Review,
} from '@/services/register';
import { matcherFor, trimmedQuery, type Distribution, type PayoutLine } from '@/services/rules';

import { useReviews } from './useReviews';

/** An expanded dividend: all of its accounts, and those that its search and filter leave in view. */
export type OpenDividend = Readonly<{
  review: Review;
  accounts: readonly Account[];
  shown: readonly Account[];
  isUnpaidOnly: boolean;
}>;

/** A payout without a `line` is that of a holder whom the dividend left out. */
export type DividendItem = { distribution: Distribution } & (
  | { type: 'head'; review?: Review; isExpanded: boolean }
  | { type: 'actions' | 'total'; open: OpenDividend }
  | { type: 'payout'; open: OpenDividend; account: Account; line?: PayoutLine }
);

export type DividendList = {
  items: readonly DividendItem[];
  toggle(distribution: Distribution): void;
  toggleUnpaidOnly(distribution: Distribution): void;
  order: LineOrder;
  setOrder(order: LineOrder): void;
  /** Absent while the search is closed. */
  typed?: string;
  setTyped(text?: string): void;
  query: string;
};

const toggled = (ids: readonly string[], id: string): string[] =>
  ids.includes(id) ? ids.filter((each) => each !== id) : [...ids, id];

export function useDividendList(): DividendList {
  const state = useRegisterState();
  const { distributions, shareholders } = state;
  const { compareNames } = useRegister();
  const reviews = useReviews();
  const [expandedIds, setExpandedIds] = useState<readonly string[]>([]);
  const [unpaidOnlyIds, setUnpaidOnlyIds] = useState<readonly string[]>([]);
  const [order, setOrder] = useState<LineOrder>('shares');
  // A search ends when a distribution is saved or deleted, since it would hide the others.
  const [search, setSearch] = useState<{ text?: string; count: number }>();
  const typed = search?.count === distributions.length ? search.text : undefined;

  const all = useMemo(() => earliestDistributionsFirst(distributions).reverse(), [distributions]);
  const expanded = useMemo(() => all.filter(({ id }) => expandedIds.includes(id)), [all, expandedIds]);
  // The lines alone are searched, so that a tick does not start the search again.
  const lines = useMemo(
    () =>
      expanded.flatMap((distribution) =>
        linesInOrder(distribution, order, compareNames).map((line) => ({ distribution, line })),
      ),
    [expanded, order, compareNames],
  );
  const searchTermsOf = useCallback(
    ({ line }: { line: PayoutLine }) => payoutTermsOf(shareholders, line.shareholderId, line),
    [shareholders],
  );
  const { found, query } = useSearch(lines, typed ?? '', searchTermsOf);

  const items = useMemo(() => {
    const matches = trimmedQuery(query) ? matcherFor(trimmedQuery(query)) : undefined;

    function itemsOfExpanded(distribution: Distribution): DividendItem[] {
      const review = reviewOf(state, distribution);
      const byId = accountsOf(review);
      const accounts = [...byId.values()];
      const isUnpaidOnly = unpaidOnlyIds.includes(distribution.id);
      const isKept = ({ account }: { account: Account }): boolean => !isUnpaidOnly || account.owed !== 0;
      const listed = found
        .filter((each) => each.distribution === distribution)
        .map(({ line }) => ({ line, account: byId.get(currentIdOf(shareholders, line.shareholderId))! }))
        .filter(isKept);
      const unlisted = accounts
        .filter((account) => account.lines.length === 0)
        .filter(({ shareholderId }) => matches?.(payoutTermsOf(shareholders, shareholderId)) ?? true)
        .map((account) => ({ account }))
        .filter(isKept);
      const shown = [...new Set([...listed, ...unlisted].map(({ account }) => account))];
      const open = { review, accounts, shown, isUnpaidOnly };
      const payout = ({ account, line }: { account: Account; line?: PayoutLine }): DividendItem => ({
        type: 'payout',
        distribution,
        open,
        account,
        line,
      });
      return [
        { type: 'head', distribution, review, isExpanded: true },
        { type: 'actions', distribution, open },
        ...listed.map(payout),
        { type: 'total', distribution, open },
        ...unlisted.map(payout),
      ];
    }

    return (matches && expanded.length > 0 ? expanded : all).flatMap((distribution) => {
      if (expanded.includes(distribution)) return itemsOfExpanded(distribution);
      const review = reviews?.find((each) => each.distribution === distribution);
      return { type: 'head' as const, distribution, review, isExpanded: false };
    });
  }, [state, shareholders, all, expanded, unpaidOnlyIds, reviews, found, query]);

  return {
    items,
    toggle: ({ id }) => setExpandedIds(toggled(expandedIds, id)),
    toggleUnpaidOnly: ({ id }) => setUnpaidOnlyIds(toggled(unpaidOnlyIds, id)),
    order,
    setOrder,
    typed,
    setTyped(text) {
      setSearch({ text, count: distributions.length });
      if (text !== undefined && expanded.length === 0) setExpandedIds([all[0].id]);
    },
    query,
  };
}
