import {
  amended,
  calendarDate,
  canMove,
  isDecimal,
  LIMITS,
  moved,
  PARTIES,
  placedLastOnDate,
  placedLatestValid,
  readDate,
  readNotes,
  replayPostings,
  type Direction,
  type Postings,
  type Replay,
  type ShareTransaction,
  type Unplaced,
} from '@/services/rules';

import { holderById } from '../queries/directory';
import { indexOfEntry, isSelectable } from '../queries/entries';
import { balanceOf } from '../queries/holdings';
import {
  refuse,
  refuseField,
  type Change,
  type Command,
  type Refused,
  type RegisterState,
  type Phone,
} from '../state';

export type EntryDetails = Omit<ShareTransaction, 'id' | 'seq' | 'priceCurrency' | 'batchId' | 'createdAt'>;

/** Accepts a changed ledger if it replays, and leaves no archived party of the changed entry with shares. */
function withLedger(
  state: RegisterState,
  postings: Postings,
  versions: readonly Unplaced[],
  position: Replay = replayPostings(postings, state.authorized),
): Change | Refused {
  if (!position.ok) return refuse(position.fault);
  for (const id of versions.flatMap((entry) => [entry.fromShareholderId, entry.toShareholderId])) {
    const holder = holderById(state.shareholders, id);
    const shares = holder ? balanceOf(position, holder.id) : 0;
    if (holder?.archived && shares > 0) return refuse({ rule: 'archived-with-shares', holder, shares });
  }
  const next = { ...state, transactions: postings.entries, postings, position };
  return { ok: true, collection: 'transactions', state: next, recordId: versions[0].id };
}

/** Checks all that a replay cannot see, and drops the party that the type does not have. */
function entryFrom(
  details: EntryDetails,
  state: RegisterState,
  { now, newId }: Phone,
  existing?: ShareTransaction,
): { ok: true; entry: Unplaced } | Refused {
  if (!state.capital) return refuse({ rule: 'no-capital' });
  const { type, quantity, pricePerShare } = details;
  const date = readDate(details.date, calendarDate(now()), existing?.date);
  if (!date.ok) return refuseField('date', date);
  const reference = readNotes(details.reference ?? '');
  if (!reference.ok) return refuseField('reference', reference);
  if (pricePerShare !== undefined && !isDecimal(pricePerShare)) {
    return refuseField('pricePerShare', { message: 'The price must be a number' });
  }

  const parties: { fromShareholderId?: string; toShareholderId?: string } = {};
  for (const party of ['from', 'to'] as const) {
    if (!PARTIES[type][party]) continue;
    const holder = holderById(state.shareholders, details[`${party}ShareholderId`]);
    if (!holder) return refuse({ rule: 'unknown-party', party });
    if (!isSelectable(holder, existing)) return refuse({ rule: 'archived-party', holder });
    parties[`${party}ShareholderId`] = holder.id;
  }

  const priceCurrency = pricePerShare && (existing?.priceCurrency ?? state.capital.currency);
  const { id, createdAt } = existing ?? { id: newId(), createdAt: now().toISOString() };
  const entry = { id, type, date: date.value, ...parties, quantity, pricePerShare, priceCurrency };
  return { ok: true, entry: { ...entry, reference: reference.value, createdAt } };
}

function onEntry(id: string, command: (index: number) => Command): Command {
  return (state, phone) => {
    const index = indexOfEntry(state.transactions, id);
    return index < 0 ? refuse({ rule: 'not-found' }) : command(index)(state, phone);
  };
}

export function addEntry(details: EntryDetails): Command {
  return (state, phone) => {
    if (state.transactions.length >= LIMITS.transactions)
      return refuse({ rule: 'too-many', records: 'transactions' });
    const checked = entryFrom(details, state, phone);
    if (!checked.ok) return checked;
    return withLedger(state, placedLastOnDate(state.postings, checked.entry), [checked.entry]);
  };
}

export function editEntry(id: string, details: EntryDetails): Command {
  return onEntry(id, (index) => (state, phone) => {
    const existing = state.transactions[index];
    const checked = entryFrom(details, state, phone, existing);
    if (!checked.ok) return checked;
    const { entry } = checked;
    if (entry.date === existing.date) {
      const inPlace = amended(state.postings, index, 1, [{ ...entry, seq: existing.seq }]);
      return withLedger(state, inPlace, [entry, existing]);
    }
    const { postings, replay } = placedLatestValid(
      amended(state.postings, index, 1),
      entry,
      state.authorized,
    );
    return withLedger(state, postings, [entry, existing], replay);
  });
}

export function moveEntry(id: string, direction: Direction): Command {
  return onEntry(id, (index) => (state) => {
    const ledger = state.transactions;
    if (!canMove(ledger, index, direction)) return refuse({ rule: 'no-neighbour' });
    return withLedger(state, moved(state.postings, index, direction), [ledger[index]]);
  });
}

export function deleteEntry(id: string): Command {
  return onEntry(id, (index) => (state) => {
    return withLedger(state, amended(state.postings, index, 1), [state.transactions[index]]);
  });
}
