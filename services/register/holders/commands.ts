import {
  insertInOrder,
  LIMITS,
  readHolder,
  registrationKey,
  type HolderInput,
  type Shareholder,
} from '@/services/rules';

import { refuse, refuseField, type Change, type Command, type Refused } from '../command';
import { changedFields } from '../corrections/difference';
import { inNameOrder, type Phone } from '../phone';
import type { RegisterState } from '../state';
import { holderById, holderWithNumberKey } from './directory';
import { obstacleToArchiving, obstacleToDeleting } from './removal';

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
      const checked = readHolder(list[index]);
      if (!checked.ok) return { ...refuseField(checked.field, checked), index };
      const key = registrationKey(checked.value.registrationNumber);
      const owner = added.get(key) ?? holderWithNumberKey(state.shareholders, key);
      if (owner) return { ...refuse({ rule: 'number-taken', holder: owner }), index };
      added.set(key, {
        id: phone.newId(),
        ...checked.value,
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

/** Adds a shareholder, or edits the one that `id` names. Without `formerNames`, an edit keeps theirs. */
export function saveShareholder(input: HolderInput, id?: string): Command {
  if (id === undefined) return addHolders([input]);
  return onHolder(id, (existing) => (state, phone) => {
    const checked = readHolder({ ...input, formerNames: input.formerNames ?? existing.formerNames });
    if (!checked.ok) return refuseField(checked.field, checked);
    const owner = holderWithNumberKey(state.shareholders, registrationKey(input.registrationNumber));
    if (owner && owner !== existing) return refuse({ rule: 'number-taken', holder: owner });
    return withHolder(state, existing, checked.value, phone);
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
