// What is left of a damaged register, and the sound register that can be made of it.
import {
  authorizedBy,
  balanceOf,
  byLedgerOrder,
  compareText,
  entriesThatFail,
  inOrder,
  insertInOrder,
  LIMITS,
  replay,
  without,
  type Ledger,
  type LedgerGap,
  type Shareholder,
  type ShareTransaction,
} from '@/services/rules';
import { COLLECTIONS, type Salvage } from '@/services/storage/repository';

import { inNameOrder, type Environment } from '../base/environment';
import type { RegisterState } from '../base/state';
import { validPosition } from '../holders/holdings';
import { lossesIn, mayHoldEntries, type Loss } from './losses';
import { placeholdersFor } from './placeholders';

export type Remnant = Readonly<{
  losses: readonly Loss[];
  isLastChangeInDoubt: boolean;
  /** Every record that survived, and the placeholders. Its position is that of the entries that still replay. */
  found: RegisterState;
  /** The same without the failing entries, and the settlements of lost distributions. */
  sound: RegisterState;
  placeholders: readonly Shareholder[];
  /** Those that no longer replay, or that lost entries may have to precede on their date. */
  failingEntries: Ledger;
  /** Where transactions are lost, or may be. */
  gap?: LedgerGap;
  /** What cannot be read, and would be written over. */
  overwritten: Salvage['overwritten'];
  /** Archived holders who are left with shares, which an archived holder cannot have. */
  unarchived: readonly Shareholder[];
  /** Nothing that the balances rest on is lost. */
  isCapTableRight: boolean;
}>;

function inTimeOrder<Item>(
  { records, isShuffled }: { records: readonly Item[]; isShuffled: boolean },
  timeOf: (item: Item) => string,
): readonly Item[] {
  return isShuffled ? inOrder(records, (a, b) => compareText(timeOf(a), timeOf(b))) : records;
}

export function remnantOf(
  { recovered, isLastChangeInDoubt, overwritten }: Salvage,
  environment: Environment,
): Remnant {
  const capital = recovered.capital.records.find(authorizedBy);
  const authorized = (capital && authorizedBy(capital)) ?? LIMITS.count;
  const losses: Loss[] = COLLECTIONS.flatMap((collection) => {
    if (collection !== 'capital') return lossesIn(recovered, collection);
    return capital ? [] : [{ collection }];
  });

  const records = {
    shareholders: inOrder(recovered.shareholders.records, inNameOrder(environment)),
    transactions: inOrder(recovered.transactions.records, byLedgerOrder),
    distributions: inTimeOrder(recovered.distributions, (each) => each.createdAt),
    corrections: inTimeOrder(recovered.corrections, (each) => each.at),
    batches: recovered.batches.records,
    settlements: inTimeOrder(recovered.settlements, (each) => each.createdAt),
    gaps: recovered.gaps.records,
  };
  const placeholders = placeholdersFor(records, environment);
  const shareholders = insertInOrder(records.shareholders, placeholders, inNameOrder(environment));

  const resumptions = losses.flatMap((loss) => (loss.collection === 'transactions' && loss.before) || []);
  const followsLost = (entry: ShareTransaction): boolean =>
    entry.type !== 'issue' && resumptions.some(({ date, seq }) => entry.date === date && entry.seq >= seq);
  const kept = records.transactions.filter((entry) => !followsLost(entry));
  const transactions = without(kept, entriesThatFail(kept, authorized));
  const failingEntries = without(records.transactions, transactions);
  const hasGap = failingEntries.length > 0 || losses.some((loss) => mayHoldEntries(loss, records.gaps));
  const gap = hasGap
    ? { id: environment.newId(), losses: [], lastDates: resumptions.map(({ date }) => date) }
    : undefined;
  const distributionIds = new Set(records.distributions.map(({ id }) => id));
  const settlements = records.settlements.filter(({ distributionId }) => distributionIds.has(distributionId));
  const position = validPosition(replay(transactions, authorized));
  const found = { ...records, capital, shareholders, authorized, position };

  const mustUnarchive = (holder: Shareholder): boolean =>
    holder.archived && balanceOf(position, holder.id) > 0;
  const updatedAt = environment.now().toISOString();
  const active = shareholders.map((each) =>
    mustUnarchive(each) ? { ...each, archived: false, updatedAt } : each,
  );

  return {
    losses,
    isLastChangeInDoubt,
    gap,
    overwritten,
    found,
    sound: { ...found, shareholders: active, transactions, settlements },
    placeholders,
    failingEntries,
    unarchived: shareholders.filter(mustUnarchive),
    isCapTableRight:
      !isLastChangeInDoubt &&
      !gap &&
      placeholders.length === 0 &&
      losses.every(({ collection }) => !['capital', 'shareholders', 'transactions'].includes(collection)),
  };
}
