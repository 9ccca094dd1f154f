// What every change to the ledger must pass.
import {
  balanceOf,
  isDecimal,
  PARTIES,
  partiesOf,
  readCurrency,
  readDate,
  readNotes,
  remedyFor,
  replay,
  type Ledger,
  type Replay,
  type ShareTransaction,
  type Unplaced,
} from '@/services/rules';

import { refuse, refuseField, type Change, type Refused } from '../command';
import { holderById } from '../queries/directory';
import { isSelectable } from '../queries/entries';
import type { RegisterState } from '../state';

type Origin = Pick<ShareTransaction, 'id' | 'batchId' | 'createdAt'>;

/** Without a `priceCurrency`, a price keeps the one that it had, or takes the company's. */
export type EntryDetails = Omit<Unplaced, keyof Origin>;

/** Checks all that a replay cannot see, and drops the party that the type does not have. */
export function checkedEntry(
  details: EntryDetails,
  { id, batchId, createdAt }: Origin,
  { capital, shareholders }: RegisterState,
  today: string,
  existing?: ShareTransaction,
): { ok: true; entry: Unplaced } | Refused {
  if (!capital) return refuse({ rule: 'no-capital' });
  const { type, quantity, pricePerShare } = details;
  const date = readDate(details.date, today, existing?.date);
  if (!date.ok) return refuseField('date', date);
  const reference = readNotes(details.reference ?? '');
  if (!reference.ok) return refuseField('reference', reference);
  if (pricePerShare !== undefined && !isDecimal(pricePerShare)) {
    return refuseField('pricePerShare', { message: 'The price must be a number' });
  }
  const currency = readCurrency(details.priceCurrency ?? existing?.priceCurrency ?? capital.currency);
  if (!currency.ok) return refuseField('priceCurrency', currency);

  const from = PARTIES[type].from ? details.fromShareholderId : undefined;
  const to = PARTIES[type].to ? details.toShareholderId : undefined;
  for (const party of ['from', 'to'] as const) {
    if (!PARTIES[type][party]) continue;
    const holder = holderById(shareholders, party === 'from' ? from : to);
    if (!holder) return refuse({ rule: 'unknown-party', party });
    if (!isSelectable(holder, existing)) return refuse({ rule: 'archived-party', holder });
  }

  const entry = {
    id,
    type,
    date: date.value,
    fromShareholderId: from,
    toShareholderId: to,
    quantity,
    pricePerShare,
    priceCurrency: pricePerShare && currency.value,
    reference: reference.value,
    batchId,
    createdAt,
  };
  return { ok: true, entry };
}

/**
 * Accepts a ledger if it replays, and leaves no archived holder with shares. `changed` has every version of the
 * entries that differ, and a refusal's `index` points into it.
 */
export function withLedger(
  state: RegisterState,
  transactions: Ledger,
  changed: readonly Unplaced[],
  position: Replay = replay(transactions, state.authorized),
): Change | Refused {
  if (!position.ok) {
    const { fault } = position;
    const index = changed.findIndex(({ id }) => id === fault.transactionId);
    const remedy = remedyFor(transactions, fault, state.authorized, index >= 0);
    return { ...refuse({ ...fault, remedy }), index: index < 0 ? undefined : index };
  }
  for (const id of changed.flatMap(partiesOf)) {
    const holder = holderById(state.shareholders, id);
    const shares = holder?.archived ? balanceOf(position, id) : 0;
    if (holder && shares > 0) return refuse({ rule: 'archived-with-shares', holder, shares });
  }
  const recordId = changed[changed.length - 1]?.id ?? '';
  return { ok: true, state: { ...state, transactions, position }, recordId };
}
