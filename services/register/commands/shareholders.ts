import {
  insertInOrder,
  LIMITS,
  readFields,
  shareholderReaders,
  spliced,
  type Shareholder,
  type ShareholderDetails,
} from '@/services/rules';

import { holderById, holderWithNumber } from '../queries/directory';
import { balanceOf, hasTransactions } from '../queries/holdings';
import { byName, refuse, refuseField, type Change, type Command, type RegisterState } from '../state';

function withShareholders(
  state: RegisterState,
  shareholders: readonly Shareholder[],
  recordId: string,
): Change {
  return { ok: true, collection: 'shareholders', state: { ...state, shareholders }, recordId };
}

const without = (holders: readonly Shareholder[], holder: Shareholder): Shareholder[] =>
  spliced(holders, holders.indexOf(holder), 1);

/** Adds a shareholder, or edits the one that `id` names. */
export function saveShareholder(
  { name, registrationNumber, email = '', address = '', notes = '' }: ShareholderDetails,
  id?: string,
): Command {
  return (state, phone) => {
    if (!state.capital) return refuse({ rule: 'no-capital' });
    const existing = holderById(state.shareholders, id);
    if (id && !existing) return refuse({ rule: 'not-found' });
    if (!id && state.shareholders.length >= LIMITS.shareholders) {
      return refuse({ rule: 'too-many', records: 'shareholders' });
    }
    const details = readFields(shareholderReaders, { name, registrationNumber, email, address, notes });
    if (!details.ok) return refuseField(details.field, details);
    const owner = holderWithNumber(state.shareholders, registrationNumber);
    if (owner && owner !== existing) return refuse({ rule: 'number-taken', holder: owner });

    const updatedAt = phone.now().toISOString();
    const base = existing ?? { id: phone.newId(), archived: false, createdAt: updatedAt };
    const holder = { ...base, ...details.value, updatedAt };
    const others = existing ? without(state.shareholders, existing) : state.shareholders;
    return withShareholders(state, insertInOrder(others, holder, byName(phone)), holder.id);
  };
}

export function setArchived(id: string, archived: boolean): Command {
  return (state, { now }) => {
    const holder = holderById(state.shareholders, id);
    if (!holder) return refuse({ rule: 'not-found' });
    const shares = balanceOf(state.position, id);
    if (archived && shares > 0) return refuse({ rule: 'holds-shares', holder, shares });
    const changed = { ...holder, archived, updatedAt: now().toISOString() };
    const { shareholders } = state;
    return withShareholders(state, spliced(shareholders, shareholders.indexOf(holder), 1, [changed]), id);
  };
}

export function deleteShareholder(id: string): Command {
  return (state) => {
    const holder = holderById(state.shareholders, id);
    if (!holder) return refuse({ rule: 'not-found' });
    if (hasTransactions(state, id)) return refuse({ rule: 'has-transactions', holder });
    return withShareholders(state, without(state.shareholders, holder), id);
  };
}
