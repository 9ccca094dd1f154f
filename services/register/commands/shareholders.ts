import {
  insertInOrder,
  LIMITS,
  readFields,
  readFormerNames,
  registrationKey,
  shareholderReaders,
  type Shareholder,
  type ShareholderDetails,
} from '@/services/rules';

import { refuse, refuseField, type Change, type Command, type Refused } from '../command';
import { changedFields } from '../corrections/difference';
import { inNameOrder, type Phone } from '../phone';
import { holderById, holderWithNumberKey } from '../queries/directory';
import { obstacleToArchiving, obstacleToDeleting } from '../queries/removal';
import type { RegisterState } from '../state';

/** Without `formerNames`, an edit keeps those that the holder has. */
export type HolderInput = ShareholderDetails & { formerNames?: readonly string[] };

function checkedDetails({
  name,
  registrationNumber,
  email = '',
  address = '',
  notes = '',
  formerNames,
}: HolderInput): { ok: true; details: HolderInput } | Refused {
  const fields = readFields(shareholderReaders, { name, registrationNumber, email, address, notes });
  if (!fields.ok) return refuseField(fields.field, fields);
  if (!formerNames) return { ok: true, details: fields.value };
  const names = readFormerNames(formerNames, name);
  return names.ok
    ? { ok: true, details: { ...fields.value, formerNames: names.value } }
    : refuseField('formerNames', names);
}

/** Replaces a holder by a new version, unless that is no different. */
export function withHolder(
  state: RegisterState,
  old: Shareholder,
  changes: Partial<Shareholder>,
  phone: Phone,
): Change {
  const holder = { ...old, ...changes, updatedAt: phone.now().toISOString() };
  if (changedFields(old, holder).length === 0) return { ok: true, state, recordId: old.id };
  const others = state.shareholders.filter((each) => each !== old);
  const shareholders = insertInOrder(others, [holder], inNameOrder(phone));
  return { ok: true, state: { ...state, shareholders }, recordId: old.id };
}

function onHolder(id: string, command: (holder: Shareholder) => Command): Command {
  return (state, phone) => {
    const holder = holderById(state.shareholders, id);
    return holder ? command(holder)(state, phone) : refuse({ rule: 'not-found' });
  };
}

/** Adds holders. `recordIds` has their ids in the order given. */
export function addHolders(
  list: readonly HolderInput[],
  batchId?: string,
): (state: RegisterState, phone: Phone) => (Change & { recordIds: string[] }) | Refused {
  return (state, phone) => {
    if (!state.capital) return refuse({ rule: 'no-capital' });
    if (state.shareholders.length + list.length > LIMITS.shareholders) {
      return refuse({ rule: 'too-many', records: 'shareholders' });
    }
    const createdAt = phone.now().toISOString();
    const added = new Map<string, Shareholder>();
    for (let index = 0; index < list.length; index++) {
      const checked = checkedDetails(list[index]);
      if (!checked.ok) return { ...checked, index };
      const key = registrationKey(checked.details.registrationNumber);
      const owner = added.get(key) ?? holderWithNumberKey(state.shareholders, key);
      if (owner) return { ...refuse({ rule: 'number-taken', holder: owner }), index };
      added.set(key, {
        id: phone.newId(),
        ...checked.details,
        archived: false,
        batchId,
        createdAt,
        updatedAt: createdAt,
      });
    }

    const holders = [...added.values()];
    const recordIds = holders.map(({ id }) => id);
    const shareholders =
      holders.length > 0
        ? insertInOrder(state.shareholders, holders, inNameOrder(phone))
        : state.shareholders;
    return {
      ok: true,
      state: { ...state, shareholders },
      recordId: recordIds[recordIds.length - 1] ?? '',
      recordIds,
    };
  };
}

/** Adds a shareholder, or edits the one that `id` names. */
export function saveShareholder(input: HolderInput, id?: string): Command {
  if (id === undefined) return addHolders([input]);
  return onHolder(id, (existing) => (state, phone) => {
    const checked = checkedDetails({ ...input, formerNames: input.formerNames ?? existing.formerNames });
    if (!checked.ok) return checked;
    const owner = holderWithNumberKey(state.shareholders, registrationKey(input.registrationNumber));
    if (owner && owner !== existing) return refuse({ rule: 'number-taken', holder: owner });
    return withHolder(state, existing, checked.details, phone);
  });
}

export function setArchived(id: string, archived: boolean): Command {
  return onHolder(id, (holder) => (state, phone) => {
    const obstacle = archived && obstacleToArchiving(state, holder);
    return obstacle ? refuse(obstacle) : withHolder(state, holder, { archived }, phone);
  });
}

export function deleteShareholder(id: string): Command {
  return onHolder(id, (holder) => (state) => {
    const obstacle = obstacleToDeleting(state, holder);
    if (obstacle) return refuse(obstacle);
    const shareholders = state.shareholders.filter((each) => each !== holder);
    return { ok: true, state: { ...state, shareholders }, recordId: id };
  });
}
