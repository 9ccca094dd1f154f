import { useCallback, useMemo, useState } from 'react';

import { useRegisterState } from '@/contexts/RegisterContext';
import { latestDistributionsFirst, payoutItems, payoutTermsOf, type PayoutItem } from '@/services/register';
import type { Distribution, Position } from '@/services/rules';

import { useContradicted } from './useContradicted';
import { useSearch } from './useSearch';

/** A distribution with more lines than this can be searched. */
export const SHORT_DISTRIBUTION = 8;

export type DividendItem =
  | PayoutItem
  /** `position` is there if the distribution is contradicted. */
  | { type: 'head'; distribution: Distribution; isExpanded: boolean; position?: Position }
  | { type: 'total'; distribution: Distribution; matches?: number };

type DividendList = {
  items: readonly DividendItem[];
  isChecking: boolean;
  toggle(distribution: Distribution): void;
  /** Offered while a long distribution is expanded. */
  search?: { typed: string; onChange(text: string): void };
  query: string;
};

export function useDividendList(): DividendList {
  const { distributions, shareholders } = useRegisterState();
  const contradicted = useContradicted();
  const [expandedIds, setExpandedIds] = useState<readonly string[]>([]);
  const [typed, setTyped] = useState('');

  const all = latestDistributionsFirst(distributions);
  const expanded = useMemo(() => all.filter(({ id }) => expandedIds.includes(id)), [all, expandedIds]);
  const canSearch = expanded.some(({ lines }) => lines.length > SHORT_DISTRIBUTION);
  const payouts = useMemo(
    () => expanded.flatMap((each) => payoutItems(each, shareholders, contradicted?.get(each))),
    [expanded, shareholders, contradicted],
  );
  const termsOf = useCallback((item: PayoutItem) => payoutTermsOf(item, shareholders), [shareholders]);
  const { found, query } = useSearch(payouts, canSearch ? typed : '', termsOf);

  const items = useMemo(() => {
    const isSearching = query.trim() !== '';
    return (isSearching ? expanded : all).flatMap((distribution): DividendItem[] => {
      const isExpanded = expanded.includes(distribution);
      const head: DividendItem = {
        type: 'head',
        distribution,
        isExpanded,
        position: contradicted?.get(distribution),
      };
      if (!isExpanded) return [head];
      const own = found.filter((item) => item.distribution === distribution);
      const ofType = (type: PayoutItem['type']): PayoutItem[] => own.filter((item) => item.type === type);
      const total: DividendItem = {
        type: 'total',
        distribution,
        matches: isSearching ? own.length : undefined,
      };
      return [head, ...ofType('line'), total, ...ofType('unpaid')];
    });
  }, [all, expanded, contradicted, found, query]);

  return {
    items,
    isChecking: !contradicted,
    toggle({ id }) {
      setExpandedIds(
        expandedIds.includes(id) ? expandedIds.filter((each) => each !== id) : [...expandedIds, id],
      );
      setTyped('');
    },
    search: canSearch ? { typed, onChange: setTyped } : undefined,
    query,
  };
}
