// Entries that wait while the ledger has a gap.
import {
  entriesThatFail,
  LIMITS,
  placedLast,
  type Correction,
  type Ledger,
  type LedgerGap,
  type Marks,
  type ShareTransaction,
  type Unplaced,
} from '@/services/rules';

import type { Change } from '../base/command';
import type { RegisterState } from '../base/state';
import { countOf } from '../base/wording';
import { undoneIn, withPresentParties } from './queries';

export type Waiting = Readonly<{ item: Correction; entry: ShareTransaction }>;

/** The entries that were set aside since the ledger was last whole, bar those put back or removed as a batch. */
export function allSetAside(state: RegisterState): Waiting[] {
  const { gaps, corrections } = state;
  if (gaps.length === 0) return [];
  const log = corrections.slice(corrections.findLastIndex(({ kind }) => kind === 'ledger-mended') + 1);
  const undone = undoneIn(corrections);
  const removed = log.flatMap((item) => (item.kind === 'batch-removed' && item.batchId) || []);
  return log.flatMap((item) =>
    item.kind === 'entry-deleted' &&
    item.gapId &&
    !undone.has(item.id) &&
    !removed.includes(item.before.batchId ?? '')
      ? { item, entry: withPresentParties(state, item.before) }
      : [],
  );
}

export const settingAside = (entries: Ledger, gap: LedgerGap): NonNullable<Change['logged']> => ({
  items: entries.map((before) => ({ kind: 'entry-deleted', before, gapId: gap.id })),
  covers: entries,
});

/**
 * The entries that must wait for lost ones to be `added`. An entry may have replayed only because a lost one no
 * longer took the same shares, and would otherwise keep that one out for good.
 */
export function displacedIn(
  { gaps }: RegisterState,
  placed: Ledger,
  added: readonly { id: string }[],
): Ledger {
  if (gaps.length === 0) return [];
  const ids = new Set(added.map(({ id }) => id));
  const failing = entriesThatFail(placed, LIMITS.count);
  return failing.some(({ id }) => ids.has(id)) ? [] : failing;
}

/** The notice before adding entries for which others would be set aside. */
export function describeDisplaced(
  state: RegisterState,
  added: readonly Unplaced[],
  marks: Marks,
): string | undefined {
  if (state.gaps.length === 0) return undefined;

  const { length } = displacedIn(state, placedLast(state.transactions, added), added);
  return length > 0
    ? `Saving this sets aside ${countOf(length, 'later transaction', marks)} that would no longer add up, until you put all back.`
    : undefined;
}
