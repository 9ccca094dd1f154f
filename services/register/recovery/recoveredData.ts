// What is left of a damaged register, made into one that opens.
import {
  authorizedBy,
  byLedgerOrder,
  compareText,
  entriesThatFail,
  inOrder,
  insertInOrder,
  LIMITS,
  replay,
  without,
} from '@/services/rules';
import { COLLECTIONS, type Collection, type RecordOf, type Salvage } from '@/services/storage/repository';

import { inNameOrder, type Environment, type RegisterState } from '../base/state';
import { validPosition } from '../holders/holdings';
import { upgraded } from '../open/upgrade';
import { withPlaceholders } from './placeholders';

/** Records that are gone. `after` and `before` are the survivors on either side, where their place is known. */
export type Loss = {
  [C in Collection]: { collection: C; count?: number; after?: RecordOf[C]; before?: RecordOf[C] };
}[Collection];

export type RecoveredData = Pick<Salvage, 'isLastChangeInDoubt' | 'overwritten'> &
  Readonly<{
    losses: readonly Loss[];
    /** Every record that survived, and the placeholders. Its ledger stops before the first lost transaction. */
    state: RegisterState;
    placeholders: number;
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

/** Every record that can be used. The transactions that do not replay are among those that wait. */
function survivorsIn({ recovered }: Salvage, environment: Environment): RegisterState {
  const capital = recovered.capital.records.find(authorizedBy);
  const authorized = capital ? authorizedBy(capital)! : LIMITS.count;
  const ledger = inOrder(recovered.transactions.records, byLedgerOrder);
  const failing = entriesThatFail(ledger, authorized);
  const transactions = without(ledger, failing);
  const dividendIds = new Set(recovered.distributions.records.map(({ id }) => id));
  const settlements = inTimeOrder(recovered.settlements, ({ createdAt }) => createdAt);
  return {
    capital,
    shareholders: inOrder(recovered.shareholders.records, inNameOrder(environment)),
    transactions,
    distributions: inTimeOrder(recovered.distributions, ({ createdAt }) => createdAt),
    corrections: inTimeOrder(recovered.corrections, ({ at }) => at),
    batches: recovered.batches.records,
    settlements: settlements.filter(({ distributionId }) => dividendIds.has(distributionId)),
    gaps: recovered.gaps.records,
    waiting: inOrder(failing.concat(recovered.waiting.records), byLedgerOrder),
    authorized,
    position: validPosition(replay(transactions, authorized)),
  };
}

export function recoveredDataOf(salvage: Salvage, environment: Environment): RecoveredData {
  const { recovered, isLastChangeInDoubt, overwritten } = salvage;
  const stored = survivorsIn(salvage, environment);
  // The upgrade needs the holders, and can bring waiting transactions that name more of them.
  const found = withPlaceholders(upgraded(withPlaceholders(stored, environment), environment), environment);
  const placeholders = found.shareholders.length - stored.shareholders.length;

  // Where the place of a loss is unknown, it may be the very start.
  const { records, gaps } = recovered.transactions;
  const firstLost = Math.min(records.length, ...gaps.map(({ at = 0 }) => at));
  const replays = replay(inOrder(records.slice(0, firstLost), byLedgerOrder), found.authorized).ok;
  const transactions = found.transactions.slice(0, replays ? firstLost : 0);
  const waiting = insertInOrder(found.waiting, found.transactions.slice(transactions.length), byLedgerOrder);
  const position = validPosition(replay(transactions, found.authorized));

  // Collections that read without fault can still disagree, which shows a loss too.
  const orphans = recovered.settlements.records.length - stored.settlements.length;
  const implied: { [C in Collection]?: false | { count?: number } } = {
    capital: !found.capital && {},
    shareholders: placeholders > 0 && { count: placeholders },
    transactions: !replays && {},
    settlements: orphans > 0 && { count: orphans },
  };
  const losses = COLLECTIONS.flatMap((collection) => {
    const known = lossesIn(recovered, collection);
    return known.length === 0 && implied[collection] ? [{ collection, ...implied[collection] }] : known;
  });

  const state = { ...found, transactions, waiting, position };
  return { losses, state, placeholders, isLastChangeInDoubt, overwritten };
}
