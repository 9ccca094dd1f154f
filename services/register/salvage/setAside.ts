// Entries that wait in the log while the ledger has a gap.
import { entriesThatFail, LIMITS, type Ledger, type LedgerGap } from '@/services/rules';

import type { Change } from '../command';
import type { FirstFigures } from '../state';

export const SET_ASIDE_REASON = 'Set aside after records were lost';

export const settingAside = (entries: Ledger, gap: LedgerGap): NonNullable<Change['logged']> => ({
  items: entries.map((before) => ({ kind: 'entry-deleted', before, gapId: gap.id })),
  covers: entries,
});

/**
 * The entries that must wait for lost ones to be `added`. An entry may have replayed only because a lost one no
 * longer took the same shares, and would otherwise keep that one out for good.
 */
export function displacedIn(
  { gaps }: FirstFigures,
  placed: Ledger,
  added: readonly { id: string }[],
): Ledger {
  if (gaps.length === 0) return [];
  const ids = new Set(added.map(({ id }) => id));
  const failing = entriesThatFail(placed, LIMITS.count);
  return failing.some(({ id }) => ids.has(id)) ? [] : failing;
}
