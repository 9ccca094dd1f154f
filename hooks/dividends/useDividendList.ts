import { useCallback, useMemo, useState } from 'react';

import { useRegisterState } from '@/contexts/RegisterContext';
import { useSearch } from '@/hooks/search/useSearch';
import { latestDistributionsFirst, payoutItems, payoutTermsOf, type PayoutItem } from '@/services/register';
import type { Distribution, Position } from '@/services/rules';

import { useContradicted } from './useContradicted';

/** A distribution with more lines than this can be searched, and narrowed to those that differ. */
export const SHORT_DISTRIBUTION = 8;

export type DividendItem =
  | PayoutItem
  /** `position` is there if the distribution is contradicted. */
  | {
      type: 'head';
      distribution: Distribution;
      isExpanded: boolean;
      isNarrowed: boolean;
      position?: Position;
    }
  | { type: 'total'; distribution: Distribution; isNarrowed: boolean; matches?: number };

type DividendList = {
  items: readonly DividendItem[];
  isChecking: boolean;
  toggle(distribution: Distribution): void;
  toggleNarrowed(distribution: Distribution): void;
  /** Offered while a long distribution is expanded. */
  search?: { typed: string; onChange(text: string): void };
  query: string;
};

const toggled = (ids: readonly string[], id: string): string[] =>
  ids.includes(id) ? ids.filter((each) => each !== id) : [...ids, id];

export function useDividendList(): DividendList {
  const { distributions, shareholders } = useRegisterState();
  const contradicted = useContradicted();
  const [expandedIds, setExpandedIds] = useState<readonly string[]>([]);
  const [narrowedIds, setNarrowedIds] = useState<readonly string[]>([]);
  const [typed, setTyped] = useState('');

  const all = useMemo(() => latestDistributionsFirst(distributions), [distributions]);
  const expanded = useMemo(() => all.filter(({ id }) => expandedIds.includes(id)), [all, expandedIds]);
  const canSearch = expanded.some(({ lines }) => lines.length > SHORT_DISTRIBUTION);
  const payouts = useMemo(
    () => expanded.flatMap((each) => payoutItems(each, shareholders, contradicted?.get(each))),
    [expanded, shareholders, contradicted],
  );
  const termsOf = useCallback((item: PayoutItem) => payoutTermsOf(item, shareholders), [shareholders]);
  const { found, query, pending } = useSearch(payouts, canSearch ? typed : '', termsOf);

  const items = useMemo(() => {
    const isSearching = query.trim() !== '';
    return (isSearching ? expanded : all).flatMap((distribution): DividendItem[] => {
      const isExpanded = expanded.includes(distribution);
      const position = contradicted?.get(distribution);
      const isNarrowed = position !== undefined && narrowedIds.includes(distribution.id);
      const head: DividendItem = { type: 'head', distribution, isExpanded, isNarrowed, position };
      if (!isExpanded) return [head];
      const own = found.filter(
        (item) => item.distribution === distribution && (!isNarrowed || item.discrepancy),
      );
      const ofType = (type: PayoutItem['type']): PayoutItem[] => own.filter((item) => item.type === type);
      const total: DividendItem = {
        type: 'total',
        distribution,
        isNarrowed,
        matches: isSearching && !pending ? own.length : undefined,
      };
      return [head, ...ofType('line'), total, ...ofType('unpaid')];
    });
  }, [all, expanded, narrowedIds, contradicted, found, query, pending]);

  return {
    items,
    isChecking: !contradicted,
    toggle({ id }) {
      setExpandedIds(toggled(expandedIds, id));
      setTyped('');
    },
    toggleNarrowed: ({ id }) => setNarrowedIds(toggled(narrowedIds, id)),
    search: canSearch ? { typed, onChange: setTyped } : undefined,
    query,
  };
}
