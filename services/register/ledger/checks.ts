// What every change to the ledger must pass.
import {
  accept,
  balanceOf,
  capitalOn,
  isDecimal,
  LIMITS,
  PARTIES,
  partiesOf,
  placedNearestValid,
  readCurrency,
  readDate,
  readNotes,
  replay,
  splicedLedger,
  without,
  type Ledger,
  type Replay,
  type ShareTransaction,
  type Unplaced,
} from '@/services/rules';

import { refuse, refuseField, type Change, type Refused } from '../base/command';
import type { RegisterState } from '../base/state';
import { holderById } from '../holders/directory';
import type { EntryDetails } from './fields';
import { isSelectable } from './queries';
import { hasLedgerGap } from './waiting';

type Origin = Pick<ShareTransaction, 'id' | 'batchId' | 'createdAt'>;
type Context = Readonly<{ state: RegisterState; today: string; existing?: ShareTransaction }>;

/** Checks all that a replay cannot see, and drops the party that the type does not have. */
export function checkedEntry(
  details: EntryDetails,
  { id, batchId, createdAt }: Origin,
  { state, today, existing }: Context,
): { ok: true; entry: Unplaced } | Refused {
  if (!state.capital) return refuse({ rule: 'no-capital' });
  const { type, date, quantity, pricePerShare } = details;
  const day = readDate(date, today, existing?.date);
  if (!day.ok) return refuseField('date', day);
  if (pricePerShare !== undefined && !isDecimal(pricePerShare))
    return refuseField('pricePerShare', { message: 'The price must be a number' });
  const currency = pricePerShare
    ? readCurrency(
        details.priceCurrency ?? existing?.priceCurrency ?? capitalOn(state.capital, date).currency,
      )
    : accept(undefined);
  if (!currency.ok) return refuseField('priceCurrency', currency);
  const reference = readNotes(details.reference);
  if (!reference.ok) return refuseField('reference', reference);

  const entry = {
    id,
    type,
    date,
    fromShareholderId: PARTIES[type].from ? details.fromShareholderId : undefined,
    toShareholderId: PARTIES[type].to ? details.toShareholderId : undefined,
    quantity,
    pricePerShare,
    priceCurrency: currency.value,
    reference: reference.value,
    batchId,
    createdAt,
  } satisfies Record<keyof Unplaced, unknown>;

  for (const party of ['from', 'to'] as const) {
    if (!PARTIES[entry.type][party]) continue;
    const holder = holderById(state.shareholders, entry[`${party}ShareholderId`]);
    if (!holder) return refuse({ rule: 'unknown-party', party });
    if (!isSelectable(holder, existing) && !hasLedgerGap(state))
      return refuse({ rule: 'archived-party', holder });
  }
  return { ok: true, entry };
}

/**
 * Accepts a ledger if it replays, and leaves no archived holder with shares. `changed` has every version of the
 * entries that differ. Any of them that was waiting waits no more.
 */
export function withLedger(
  state: RegisterState,
  transactions: Ledger,
  changed: readonly Unplaced[],
  position: Replay = replay(transactions, state.authorized),
): Change | Refused {
  if (!position.ok) return refuse(position.fault);
  const ids = new Set(changed.map(({ id }) => id));
  const returned = state.waiting.filter(({ id }) => ids.has(id));
  const next = { ...state, transactions, position, waiting: without(state.waiting, returned) };
  // While a gap is being filled, an archived holder may hold shares that they gave up later.
  const refused = !hasLedgerGap(state) && archivedWithShares(next, changed.flatMap(partiesOf));
  return refused || { ok: true, state: next, recordId: changed.at(-1)?.id ?? '' };
}

/** Refuses if one of these holders is archived and has shares. */
export function archivedWithShares(state: RegisterState, ids: Iterable<string>): Refused | undefined {
  for (const id of ids) {
    const holder = holderById(state.shareholders, id);
    const shares = holder?.archived ? balanceOf(state.position, id) : 0;
    if (holder && shares > 0) return refuse({ rule: 'archived-with-shares', holder, shares });
  }
}

/** An entry keeps its place unless its date changes. */
export function replaceEntry(
  state: RegisterState,
  index: number,
  entry: Unplaced & { seq?: number },
): Change | Refused {
  const { transactions, authorized } = state;
  const existing = transactions[index];
  const changed = [entry, existing];
  if (entry.date === existing.date)
    return withLedger(
      state,
      splicedLedger(transactions, index, 1, [{ ...entry, seq: existing.seq }]),
      changed,
    );
  const { ledger, result } = placedNearestValid(splicedLedger(transactions, index, 1), entry, authorized);
  return withLedger(state, ledger, changed, result);
}

export const pastEntryLimit = ({ transactions }: RegisterState, added: number): Refused | false =>
  transactions.length + added > LIMITS.transactions && refuse({ rule: 'too-many', records: 'transactions' });
