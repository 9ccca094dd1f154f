import { andThen, refuse, type Command } from '../base/command';
import { asBatch } from '../batches/commands';
import { addHolders, editHolders, setArchived } from '../holders/commands';
import { addEntries } from '../ledger/commands';
import type { PasteChanges } from './changes';
import type { PastePlan } from './plan';

function addBatch({ holders, entries, archivedId }: PasteChanges, batchId: string): Command {
  return andThen(addHolders([...holders.values()], batchId), ({ recordIds }) => {
    const savedIds = new Map<string | undefined, string>();
    holders.forEach(({ id }) => savedIds.set(id, recordIds[savedIds.size]));
    const details = entries.map(({ entry }) => ({
      ...entry,
      fromShareholderId: savedIds.get(entry.fromShareholderId) ?? entry.fromShareholderId,
      toShareholderId: savedIds.get(entry.toShareholderId) ?? entry.toShareholderId,
    }));
    const add = addEntries(details, batchId);
    return archivedId ? andThen(add, () => setArchived(savedIds.get(archivedId)!, true)) : add;
  });
}

/** Saves all that the preview showed as one change, or nothing. What it adds is one batch. */
export function savePaste({ state: shown, context, changes, canSave }: PastePlan): Command {
  const kind = context.list.kind === 'holders' ? 'opening-balances' : 'pasted-history';
  const edit = editHolders([...changes.edits.values()]);
  const addsAny = changes.holders.size + changes.entries.length > 0;
  const saveAll = addsAny
    ? andThen(edit, () => asBatch({ kind }, (batchId) => addBatch(changes, batchId)))
    : edit;
  return (state, environment) => {
    const isCurrent = (['capital', 'shareholders', 'transactions', 'corrections'] as const).every(
      (name) => state[name] === shown[name],
    );
    return canSave && isCurrent ? saveAll(state, environment) : refuse({ rule: 'stale-preview' });
  };
}
