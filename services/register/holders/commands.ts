import {
  balanceOf,
  insertInOrder,
  LIMITS,
  readHolder,
  registrationKey,
  type HolderInput,
  type Shareholder,
} from '@/services/rules';

import { refuse, refuseField, type Change, type Command, type Refusal, type Refused } from '../base/command';
import { changedFields } from '../base/difference';
import { inNameOrder, type Environment, type RegisterState } from '../base/state';
import { holderById, holderWithNumber } from './directory';

/** Replaces holders by new versions, except those that are no different. */
export function withHolders(
  state: RegisterState,
  versions: readonly Shareholder[],
  environment: Environment,
): Change {
  const updatedAt = environment.now().toISOString();
  const changed = versions
    .filter((holder) => changedFields(holderById(state.shareholders, holder.id)!, holder).length > 0)
    .map((holder) => ({ ...holder, updatedAt }));
  const recordId = versions[versions.length - 1]?.id ?? '';
  if (changed.length === 0) return { ok: true, state, recordId };
  const ids = new Set(changed.map(({ id }) => id));
  const others = state.shareholders.filter(({ id }) => !ids.has(id));
  const shareholders = insertInOrder(others, changed, inNameOrder(environment));
  return { ok: true, state: { ...state, shareholders }, recordId };
}

export function onHolder(id: string, command: (holder: Shareholder) => Command): Command {
  return (state, environment) => {
    const holder = holderById(state.shareholders, id);
    return holder ? command(holder)(state, environment) : refuse({ rule: 'not-found' });
  };
}

/** Adds holders. `recordIds` has their ids in the order given. */
export function addHolders(
  list: readonly HolderInput[],
  batchId?: string,
): (state: RegisterState, environment: Environment) => (Change & { recordIds: string[] }) | Refused {
  return (state, environment) => {
    if (!state.capital) return refuse({ rule: 'no-capital' });
    if (state.shareholders.length + list.length > LIMITS.shareholders) {
      return refuse({ rule: 'too-many', records: 'shareholders' });
    }
    const createdAt = environment.now().toISOString();
    const added = new Map<string, Shareholder>();
    for (const input of list) {
      const checked = readHolder(input);
      if (!checked.ok) return refuseField(checked.field, checked);
      const key = registrationKey(checked.value.registrationNumber);
      const owner = added.get(key) ?? holderWithNumber(state.shareholders, checked.value.registrationNumber);
      if (owner) return refuse({ rule: 'number-taken', holder: owner });
      added.set(key, {
        id: environment.newId(),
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
        ? insertInOrder(state.shareholders, holders, inNameOrder(environment))
        : state.shareholders;
    return { ok: true, state: { ...state, shareholders }, recordId: recordIds.at(-1) ?? '', recordIds };
  };
}

/** A field that the input leaves out stays as it is. A replaced number is kept, unless it gives the former ones. */
function editHolder(id: string, input: HolderInput): Command {
  return onHolder(id, (existing) => (state, environment) => {
    const checked = readHolder({ ...existing, ...input });
    if (!checked.ok) return refuseField(checked.field, checked);
    const owner = holderWithNumber(state.shareholders, checked.value.registrationNumber);
    if (owner && owner !== existing) return refuse({ rule: 'number-taken', holder: owner });
    const edited = { ...existing, ...checked.value };
    const holder = input.formerNumbers ? edited : withFormerNumber(edited, existing.registrationNumber);
    return withHolders(state, [holder], environment);
  });
}

/** Adds a shareholder, or edits the one that `id` names. */
export const saveShareholder = (input: HolderInput, id?: string): Command =>
  id === undefined ? addHolders([input]) : editHolder(id, input);

export function setArchived(id: string, archived: boolean): Command {
  return onHolder(id, (holder) => (state, environment) => {
    const obstacle = archived && obstacleToArchiving(state, holder);
    return obstacle ? refuse(obstacle) : withHolders(state, [{ ...holder, archived }], environment);
  });
}

export function obstacleToArchiving({ position }: RegisterState, holder: Shareholder): Refusal | undefined {
  const shares = balanceOf(position, holder.id);
  return shares > 0 ? { rule: 'holds-shares', holder, shares } : undefined;
}

/** The holder with one more former number, unless they have it or had it already. */
export function withFormerNumber(holder: Shareholder, number: string): Shareholder {
  const { registrationNumber, formerNumbers = [] } = holder;
  if (number === registrationNumber) return holder;
  const isKnown = [registrationNumber, ...formerNumbers]
    .map(registrationKey)
    .includes(registrationKey(number));
  return isKnown ? holder : { ...holder, formerNumbers: [...formerNumbers, number] };
}
