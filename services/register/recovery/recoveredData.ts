// What is left of a damaged register, made into one that opens.
import {
  authorizedBy,
  byLedgerOrder,
  compareText,
  inOrder,
  insertInOrder,
  LIMITS,
  replay,
} from '@/services/rules';
import { COLLECTIONS, type Collection, type RecordOf, type Salvage } from '@/services/storage/repository';

import { inNameOrder, type Environment } from '../base/environment';
import type { Holders, RegisterState } from '../base/state';
import { validPosition } from '../holders/holdings';
import { upgraded } from '../open/upgrade';
import { placeholdersFor } from './placeholders';

/** Records that are gone. `after` and `before` are the survivors on either side, where their place is known. */
export type Loss = {
  [C in Collection]: { collection: C; count?: number; after?: RecordOf[C]; before?: RecordOf[C] };
}[Collection];

export type RecoveredData = Pick<Salvage, 'isLastChangeInDoubt' | 'overwritten'> &
  Readonly<{
    losses: readonly Loss[];
    /** Every record that survived, and the placeholders. Its ledger stops before the first lost transaction. */
    state: RegisterState;
    placeholders: Holders;
  }>;

function lossesIn(recovered: Salvage['recovered'], collection: Collection): Loss[] {
  const { records, gaps } = recovered[collection];
  return gaps.map(({ at, count }) => {
    const neighbours = at === undefined ? {} : { after: records[at - 1], before: records[at] };
    return { collection, count, ...neighbours } as Loss;
  });
}

function inTimeOrder<Item>(
  { records, isShuffled }: { records: readonly Item[]; isShuffled: boolean },
  timeOf: (item: Item) => string,
): readonly Item[] {
  return isShuffled ? inOrder(records, (a, b) => compareText(timeOf(a), timeOf(b))) : records;
}

export function recoveredDataOf(salvage: Salvage, environment: Environment): RecoveredData {
  const { recovered, isLastChangeInDoubt, overwritten } = salvage;
  const capital = recovered.capital.records.find(authorizedBy);
  const authorized = capital ? authorizedBy(capital)! : LIMITS.count;
  const ledger = inOrder(recovered.transactions.records, byLedgerOrder);
  const distributionIds = new Set(recovered.distributions.records.map(({ id }) => id));
  const settlements = inTimeOrder(recovered.settlements, ({ createdAt }) => createdAt);

  // Where the place of a loss is unknown, it may be the very start.
  const firstLost = Math.min(ledger.length, ...recovered.transactions.gaps.map(({ at = 0 }) => at));
  const replays = replay(ledger.slice(0, firstLost), authorized).ok;
  const transactions = ledger.slice(0, replays ? firstLost : 0);

  const found = upgraded(
    {
      capital,
      shareholders: inOrder(recovered.shareholders.records, inNameOrder(environment)),
      transactions: ledger,
      distributions: inTimeOrder(recovered.distributions, ({ createdAt }) => createdAt),
      corrections: inTimeOrder(recovered.corrections, ({ at }) => at),
      batches: recovered.batches.records,
      settlements: settlements.filter(({ distributionId }) => distributionIds.has(distributionId)),
      gaps: recovered.gaps.records,
      waiting: inOrder(recovered.waiting.records, byLedgerOrder),
      authorized,
      position: validPosition(replay(transactions, authorized)),
    },
    environment,
  );
  const placeholders = placeholdersFor(found, environment);
  const shareholders = insertInOrder(found.shareholders, placeholders, inNameOrder(environment));
  const waiting = insertInOrder(found.waiting, ledger.slice(transactions.length), byLedgerOrder);

  // Collections that read without fault can still disagree, which shows a loss too.
  const orphans = settlements.filter(({ distributionId }) => !distributionIds.has(distributionId));
  const implied: { [C in Collection]?: false | { count?: number } } = {
    capital: !capital && {},
    shareholders: placeholders.length > 0 && { count: placeholders.length },
    transactions: !replays && {},
    settlements: orphans.length > 0 && { count: orphans.length },
  };
  const losses = COLLECTIONS.flatMap((collection) => {
    const known = lossesIn(recovered, collection);
    return known.length === 0 && implied[collection] ? [{ collection, ...implied[collection] }] : known;
  });

  const state = { ...found, shareholders, transactions, waiting };
  return { losses, state, placeholders, isLastChangeInDoubt, overwritten };
}
