import { registrationKey, without, type BatchTerms, type Position, type Shareholder } from '@/services/rules';

import { andThen, refuse, type Command } from '../base/command';
import { asBatch } from '../batches/batch';
import { addHolders, withHolders } from '../holders/commands';
import { addEntries, returnWaiting } from '../ledger/commands';
import { sharesAre } from './holders';
import { PastePlan, STAND_IN, type DetailUpdate } from './plan';

/** The user's two figures, for the whole register, without treasury. */
export type ControlFigures = Readonly<{ shares: number; holders: number }>;

export const figuresOf = ({ outstanding, balances }: Position): ControlFigures => ({
  shares: outstanding,
  holders: [...balances.values()].filter((shares) => shares > 0).length,
});

export const agrees = (position: Position, typed?: ControlFigures): boolean =>
  position.outstanding === typed?.shares && figuresOf(position).holders === typed.holders;

export const tickedUpdates = ({ updates, paste }: PastePlan): DetailUpdate[] =>
  updates.filter(({ detail }) => paste.updates[detail]);

export const hasAnythingToSave = (plan: PastePlan): boolean =>
  plan.entries.length + plan.newHolders.size + tickedUpdates(plan).length > 0;

export function canSave(plan: PastePlan, typed?: ControlFigures): boolean {
  const { position, entries, state } = plan;
  if (!position || position.issued > state.authorized) return false;
  return entries.length > 0 ? agrees(position, typed) : hasAnythingToSave(plan);
}

/** A replaced name or number is kept as a former one, unless the number has passed to someone else. */
function updatedHolders(plan: PastePlan): Shareholder[] {
  const updates = tickedUpdates(plan);
  const numbers = updates.filter(({ detail }) => detail === 'registrationNumber').map(({ value }) => value);
  plan.newHolders.forEach(({ registrationNumber }) => numbers.push(registrationNumber));
  const passedOn = new Set(updates.length > 0 ? numbers.map(registrationKey) : []);
  const versions = new Map<string, Shareholder>();
  for (const { holder, detail, value } of updates) {
    const version = { ...(versions.get(holder.id) ?? holder), [detail]: value };
    if (detail === 'name') version.formerNames = [...(holder.formerNames ?? []), holder.name];
    if (detail === 'registrationNumber') {
      const former = [...(holder.formerNumbers ?? []), holder.registrationNumber];
      version.formerNumbers = former.filter((number) => !passedOn.has(registrationKey(number)));
    }
    versions.set(holder.id, version);
  }
  return [...versions.values()];
}

function addBatch(plan: PastePlan, batchId: string): Command {
  const holders = [...plan.newHolders.values()];
  return andThen(addHolders(holders, batchId), (added) => (state, environment) => {
    if (plan.entries.length === 0) return added;
    const ids = new Map<string | undefined, string>(holders.map(({ id }, at) => [id, added.recordIds[at]]));
    const entries = plan.entries.map((entry) => ({
      ...entry,
      fromShareholderId: ids.get(entry.fromShareholderId) ?? entry.fromShareholderId,
      toShareholderId: ids.get(entry.toShareholderId) ?? entry.toShareholderId,
    }));
    const add = andThen(addEntries(entries, batchId), () => returnWaiting);
    const transactions = without(state.transactions, plan.replaced?.entries ?? []);
    const change = add({ ...state, transactions }, environment);
    const standInId = ids.get(STAND_IN.id);
    if (!change.ok || !(standInId || plan.replaced)) return change;
    // Treasury's stand-in is archived once it has its entries, and goes with them if they are replaced.
    const { position, waiting } = change.state;
    const shareholders = state.shareholders
      .map((each): Shareholder =>
        each.id === standInId ? { ...each, archived: true, isStandIn: true } : each,
      )
      .filter(({ id, isStandIn }) => !isStandIn || position.balances.has(id) || waiting.length > 0);
    return { ...change, state: { ...change.state, shareholders } };
  });
}

function termsOf(plan: PastePlan): BatchTerms {
  if (plan.paste.kind === 'entries') return { kind: 'pasted-history' };
  const heldOn = plan.settings.has('heldOn') ? plan.paste.settings.heldOn : undefined;
  return sharesAre(plan) === 'opening' ? { kind: 'opening-balances', heldOn } : { kind: 'pasted-issues' };
}

/** Saves all that Check showed as one change, or nothing. What it adds is one batch, whose id marks its log items. */
export function savePaste(plan: PastePlan, typed?: ControlFigures): Command {
  const add = asBatch(termsOf(plan), (batchId) => addBatch(plan, batchId));
  const stale = refuse({ rule: 'stale-preview' });
  return (state, environment) => {
    if (state !== plan.state || !canSave(plan, typed)) return stale;
    const updated = withHolders(state, updatedHolders(plan), environment);
    const change = plan.newHolders.size + plan.entries.length > 0 ? add(updated.state, environment) : updated;
    if (!change.ok) return change;
    if (plan.entries.length > 0 && !agrees(change.state.position, typed)) return stale;
    return { ...change, pasteId: change.state.batches[state.batches.length]?.id ?? environment.newId() };
  };
}
