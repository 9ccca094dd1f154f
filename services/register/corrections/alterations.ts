// What a change did to existing records, found by comparing the states, so that no command can forget to say.
import {
  byLedgerOrder,
  changeFor,
  compareText,
  countBefore,
  inOrder,
  placeOnDate,
  type Alteration,
  type HolderIdentity,
  type Ledger,
  type Shareholder,
  type ShareTransaction,
} from '@/services/rules';

import type { Change } from '../command';
import { inNameOrder, type Phone } from '../phone';
import { totalsOfBatch } from '../queries/batches';
import type { RegisterState } from '../state';
import { changedFields, differenceBetween, type Difference, type Edit } from './difference';

type Differences = { holders: Difference<Shareholder>; entries: Difference<ShareTransaction> };
/** One item that stands for many records, and the differences that it does not account for. */
type Summary = { items: Alteration[]; rest: Differences };

export const identityOf = ({ id, name, registrationNumber }: HolderIdentity): HolderIdentity => ({
  id,
  name,
  registrationNumber,
});

const isEdited = <Item extends object>({ before, after }: Edit<Item>): boolean =>
  changedFields(before, after).some((field) => field !== 'seq');

function partition<Item>(items: readonly Item[], passes: (item: Item) => boolean): [Item[], Item[]] {
  return [items.filter(passes), items.filter((item) => !passes(item))];
}

function summarizeBatch({ holders, entries }: Differences, batchId?: string): Summary {
  if (batchId === undefined) return { items: [], rest: { holders, entries } };
  const [batchHolders, otherHolders] = partition(holders.removed, (each) => each.batchId === batchId);
  const [batchEntries, otherEntries] = partition(entries.removed, (each) => each.batchId === batchId);
  return {
    items: [{ kind: 'batch-removed', ...totalsOfBatch(batchHolders, batchEntries) }],
    rest: { holders: { ...holders, removed: otherHolders }, entries: { ...entries, removed: otherEntries } },
  };
}

function summarizeMerge({ holders, entries }: Differences): Summary {
  const takesIn = ({ after }: Edit<Shareholder>, { id }: Shareholder): boolean =>
    !!after.mergedIds?.includes(id);
  const survivor = holders.replaced.find((edit) => holders.removed.some((gone) => takesIn(edit, gone)));
  if (!survivor) return { items: [], rest: { holders, entries } };

  const duplicate = holders.removed.find((gone) => takesIn(survivor, gone))!;
  const names = ({ id }: Shareholder, entry: ShareTransaction): boolean => changeFor(id, entry) !== 0;
  const [moved, otherEdits] = partition(
    entries.replaced,
    ({ before, after }) =>
      names(duplicate, before) && names(survivor.after, after) && changedFields(before, after).length === 1,
  );
  const [droppedEntries, otherDeletions] = partition(
    entries.removed,
    (entry) => names(duplicate, entry) && names(survivor.after, entry),
  );
  const movedEntryIds = moved.map(({ after }) => after.id);
  return {
    items: [{ kind: 'holders-merged', duplicate, ...survivor, movedEntryIds, droppedEntries }],
    rest: {
      holders: {
        ...holders,
        removed: holders.removed.filter((each) => each !== duplicate),
        replaced: holders.replaced.filter((each) => each !== survivor),
      },
      entries: { ...entries, removed: otherDeletions, replaced: otherEdits },
    },
  };
}

/** Entries that got a new seq only to let the change's own entry by have not moved. */
function movesAmong(renumbered: Edit<ShareTransaction>[], oldLedger: Ledger, change: Change): Alteration[] {
  const [own, others] = partition(renumbered, ({ after }) => after.id === change.recordId);
  const othersKeptOrder = inOrder(others, (a, b) => byLedgerOrder(a.before, b.before)) === others;
  const placeIn = (ledger: Ledger, entry: ShareTransaction): number =>
    placeOnDate(ledger, countBefore(ledger, entry)).place;

  return (othersKeptOrder ? own : renumbered).flatMap((edit): Alteration[] => {
    const places = [placeIn(oldLedger, edit.before), placeIn(change.state.transactions, edit.after)] as const;
    return places[0] === places[1] ? [] : [{ kind: 'entry-moved', ...edit, places }];
  });
}

export function alterationsOf(
  old: RegisterState,
  change: Change,
  phone: Phone,
): { alterations: Alteration[]; deletedHolders: Shareholder[] } {
  const next = change.state;
  const merge = summarizeMerge({
    holders: differenceBetween(old.shareholders, next.shareholders, inNameOrder(phone)),
    entries: differenceBetween(old.transactions, next.transactions, byLedgerOrder),
  });
  const batch = summarizeBatch(merge.rest, change.removedBatchId);
  const { holders, entries } = batch.rest;
  const [edited, renumbered] = partition(entries.replaced, isEdited);
  const distributions = differenceBetween(old.distributions, next.distributions, (a, b) =>
    compareText(a.createdAt, b.createdAt),
  );
  const capital = old.capital && next.capital ? [{ before: old.capital, after: next.capital }] : [];

  const alterations: Alteration[] = [
    ...capital.filter(isEdited).map((edit) => ({ kind: 'capital-edited' as const, ...edit })),
    ...holders.replaced.filter(isEdited).map((edit) => ({ kind: 'holder-edited' as const, ...edit })),
    ...merge.items,
    ...batch.items,
    ...edited.map((edit) => ({ kind: 'entry-edited' as const, ...edit })),
    ...movesAmong(renumbered, old.transactions, change),
    ...entries.removed.map((before) => ({ kind: 'entry-deleted' as const, before })),
    ...entries.added
      .filter(({ id }) => id === change.restoredId)
      .map((after) => ({ kind: 'entry-restored' as const, after })),
    ...holders.removed.map((holder) => ({ kind: 'holder-deleted' as const, before: identityOf(holder) })),
    ...distributions.removed.map(({ lines, note: _note, ...before }) => ({
      kind: 'distribution-deleted' as const,
      before,
      recipients: lines.length,
    })),
  ];
  return { alterations, deletedHolders: merge.rest.holders.removed };
}
