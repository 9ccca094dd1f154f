import { useCallback, useMemo, useState } from 'react';

import { useRegister, useRegisterState } from '@/contexts/RegisterContext';
import { useSearch } from '@/hooks/search/useSearch';
import {
  earliestDistributionsFirst,
  linesInOrder,
  payoutItems,
  payoutTermsOf,
  type LineOrder,
  type PayoutItem,
  type Review,
  type Reviews,
} from '@/services/register';
import type { Distribution } from '@/services/rules';

import { useReviews } from './useReviews';

/** A distribution with more lines than this can be searched, ordered, and narrowed to those that differ. */
export const SHORT_DISTRIBUTION = 8;

export type DividendItem =
  | PayoutItem
  | { type: 'head'; distribution: Distribution; isExpanded: boolean; isNarrowed: boolean; review?: Review }
  | { type: 'total'; distribution: Distribution; isNarrowed: boolean; matches?: number };

type DividendList = {
  items: readonly DividendItem[];
  reviews?: Reviews;
  toggle(distribution: Distribution): void;
  toggleNarrowed(distribution: Distribution): void;
  order: LineOrder;
  setOrder(order: LineOrder): void;
  /** Offered while a long distribution is expanded. */
  search?: { typed: string; onChange(text: string): void };
  query: string;
};

const toggled = (ids: readonly string[], id: string): string[] =>
  ids.includes(id) ? ids.filter((each) => each !== id) : [...ids, id];

export function useDividendList(): DividendList {
  const { distributions, shareholders } = useRegisterState();
  const { compareNames } = useRegister();
  const reviews = useReviews();
  const [expandedIds, setExpandedIds] = useState<readonly string[]>([]);
  const [narrowedIds, setNarrowedIds] = useState<readonly string[]>([]);
  const [order, setOrder] = useState<LineOrder>('shares');
  // A search ends when a distribution is saved, since it would hide the new one.
  const newestId = distributions.at(-1)?.id;
  const [sought, setSought] = useState({ text: '', newestId });
  const typed = sought.newestId === newestId ? sought.text : '';
  const setTyped = (text: string): void => setSought({ text, newestId });

  const all = useMemo(() => earliestDistributionsFirst(distributions).reverse(), [distributions]);
  const expanded = useMemo(() => all.filter(({ id }) => expandedIds.includes(id)), [all, expandedIds]);
  const canSearch = expanded.some(({ lines }) => lines.length > SHORT_DISTRIBUTION);
  const payouts = useMemo(
    () =>
      expanded.flatMap((each) =>
        payoutItems(each, linesInOrder(each, order, compareNames), shareholders, reviews?.get(each)),
      ),
    [expanded, order, compareNames, shareholders, reviews],
  );
  const termsOf = useCallback((item: PayoutItem) => payoutTermsOf(item, shareholders), [shareholders]);
  const { found, query, pending } = useSearch(payouts, canSearch ? typed : '', termsOf);

  const items = useMemo(() => {
    const isSearching = query.trim() !== '';
    return (isSearching ? expanded : all).flatMap((distribution): DividendItem[] => {
      const isExpanded = expanded.includes(distribution);
      const review = reviews?.get(distribution);
      const isNarrowed = !!review?.statuses.size && narrowedIds.includes(distribution.id);
      const head: DividendItem = { type: 'head', distribution, isExpanded, isNarrowed, review };
      if (!isExpanded) return [head];

      const own = found.filter((item) => item.distribution === distribution && (!isNarrowed || item.status));
      const ofType = (type: PayoutItem['type']): PayoutItem[] => own.filter((item) => item.type === type);
      const matches = isSearching && !pending ? own.length : undefined;
      return [
        head,
        ...ofType('line'),
        { type: 'total', distribution, isNarrowed, matches },
        ...ofType('unlisted'),
      ];
    });
  }, [all, expanded, narrowedIds, reviews, found, query, pending]);

  return {
    items,
    reviews,
    toggle({ id }) {
      setExpandedIds(toggled(expandedIds, id));
      setTyped('');
    },
    toggleNarrowed: ({ id }) => setNarrowedIds(toggled(narrowedIds, id)),
    order,
    setOrder,
    search: canSearch ? { typed, onChange: setTyped } : undefined,
    query,
  };
}
