// Shares that were brought forward when the register began. They are stored as issues, but were not issued then.
import type { Batch, ShareTransaction } from '@/services/rules';

import { cachedBy } from '../base/cached';
import type { RegisterState } from '../base/state';

type OpeningBatch = Batch & { kind: 'opening-balances' };

const openingBatches = cachedBy((batches: RegisterState['batches']) => {
  const byId = new Map<string | undefined, OpeningBatch>();
  batches.forEach((batch) => batch.kind === 'opening-balances' && byId.set(batch.id, batch));
  return byId;
});

/** The buyback that stores an opening treasury holding is one too. */
export const isOpeningBalance = (
  { batches }: RegisterState,
  { batchId }: Pick<ShareTransaction, 'batchId'>,
): boolean => openingBatches(batches).has(batchId);

export const openingBalancesOf = (state: RegisterState): ShareTransaction[] =>
  openingBatches(state.batches).size > 0
    ? state.transactions.filter((entry) => isOpeningBalance(state, entry))
    : [];

/** The date that each edited entry was entered with. */
const firstDates = cachedBy((log: RegisterState['corrections']) => {
  const versions = log.flatMap((item) => (item.kind === 'entry-edited' ? item.before : []));
  return new Map(versions.reverse().map(({ id, date }) => [id, date]));
});

/** False where an opening balance took the list's one date, so that its holder held "on or before" it. */
export function isJoiningDateKnown(state: RegisterState, { id, batchId, date }: ShareTransaction): boolean {
  const heldOn = openingBatches(state.batches).get(batchId)?.heldOn;
  return !heldOn || heldOn !== (firstDates(state.corrections).get(id) ?? date);
}

/** The day of the opening balances, before which the register cannot say who held what. */
export function recordsBeginOn(state: RegisterState): string | undefined {
  const balances = openingBalancesOf(state);
  return (balances.find((entry) => !isJoiningDateKnown(state, entry)) ?? balances[0])?.date;
}
