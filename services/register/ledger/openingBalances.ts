// Shares that were brought forward when the register began. They are stored as issues, but were not issued then.
import type { ShareTransaction } from '@/services/rules';

import { cachedBy } from '../base/cached';
import type { RegisterState } from '../base/state';

const openingBatchIds = cachedBy(
  (batches: RegisterState['batches']) =>
    new Set(batches.filter(({ kind }) => kind === 'opening-shares').map(({ id }) => id)),
);

/** The buyback that stores an opening treasury holding is one too. */
export const isOpeningBalance = (
  { batches }: RegisterState,
  { batchId }: Pick<ShareTransaction, 'batchId'>,
): boolean => batchId !== undefined && openingBatchIds(batches).has(batchId);

/** False where an opening balance took the list's one date, so that its holder held "on or before" it. */
export const isJoiningDateKnown = (state: RegisterState, entry: ShareTransaction): boolean =>
  !isOpeningBalance(state, entry);

/** The day of the opening balances, before which the register cannot say who held what. */
export const recordsBeginOn = (state: RegisterState): string | undefined =>
  state.transactions.find((entry) => isOpeningBalance(state, entry))?.date;
