// What a change did to existing records, found by comparing the states, so that no command can forget to say.
import {
  byLedgerOrder,
  countBefore,
  inOrder,
  placeOnDate,
  type Alteration,
  type Ledger,
  type ShareTransaction,
} from '@/services/rules';
import type { Collection, RecordOf } from '@/services/storage/repository';

import type { Change } from '../base/command';
import { changedFields, differenceBetween, type Difference, type Edit } from '../base/difference';
import { recordsOf, type RegisterState } from '../base/state';
import { recordsOn, settlementsAmong } from '../dividends/accounts';
import { withoutLines } from '../dividends/payouts';
import { identityOf } from '../holders/directory';

type LoggedCollection = Exclude<Collection, 'corrections'>;

type Logger<Item> = (difference: Difference<Item>, old: RegisterState, change: Change) => Alteration[];

const isEdited = <Item extends object>({ before, after }: Edit<Item>): boolean =>
  changedFields(before, after).some((field) => field !== 'seq');

/** Entries that got a new seq only to let the change's own entry by have not moved. */
function movesAmong(renumbered: Edit<ShareTransaction>[], oldLedger: Ledger, change: Change): Alteration[] {
  const own = renumbered.filter(({ after }) => after.id === change.recordId);
  const others = renumbered.filter((edit) => !own.includes(edit));
  const othersKeptOrder = inOrder(others, (a, b) => byLedgerOrder(a.before, b.before)) === others;
  const placeIn = (ledger: Ledger, entry: ShareTransaction): number =>
    placeOnDate(ledger, countBefore(ledger, entry)).place;

  return (othersKeptOrder ? own : renumbered).flatMap((edit): Alteration[] => {
    const places = [placeIn(oldLedger, edit.before), placeIn(change.state.transactions, edit.after)] as const;
    const passedId = oldLedger[countBefore(oldLedger, edit.before) + places[1] - places[0]]?.id;
    return places[0] === places[1] ? [] : [{ kind: 'entry-moved', ...edit, places, passedId }];
  });
}

const LOGGERS: { [C in LoggedCollection]: Logger<RecordOf[C]> } = {
  capital: ({ replaced }) => replaced.filter(isEdited).map((edit) => ({ kind: 'capital-edited', ...edit })),
  shareholders: ({ replaced, removed }) => [
    ...replaced.filter(isEdited).map((edit) => ({ kind: 'holder-edited' as const, ...edit })),
    ...removed.map((holder) => ({ kind: 'holder-deleted' as const, before: identityOf(holder) })),
  ],
  transactions: ({ replaced, removed }, old, change) => [
    ...replaced.filter(isEdited).map((edit) => ({ kind: 'entry-edited' as const, ...edit })),
    ...movesAmong(
      replaced.filter((edit) => !isEdited(edit)),
      old.transactions,
      change,
    ),
    ...removed.map((before) => ({ kind: 'entry-deleted' as const, before })),
  ],
  distributions: ({ replaced, removed }, old) => [
    ...replaced.map(({ before, after }) => ({
      kind: 'distribution-edited' as const,
      before: withoutLines(before),
      after: withoutLines(after),
    })),
    ...removed.map(({ lines, note: _note, ...before }) => ({
      kind: 'distribution-deleted' as const,
      before,
      recipients: lines.length,
      settlements: settlementsAmong(recordsOn(old, before)).length || undefined,
    })),
  ],
  // An undo hands over its own item, since a record can hold many holders' payments. The rest go with their dividend.
  settlements: () => [],
  gaps: ({ removed }) => removed.map(({ losses }) => ({ kind: 'ledger-mended', losses })),
  waiting({ removed }, _old, { state }) {
    const returned = new Set(removed.length > 0 ? state.transactions.map(({ id }) => id) : []);
    return removed.filter(({ id }) => !returned.has(id)).map((before) => ({ kind: 'entry-deleted', before }));
  },
  // A batch's description comes and goes with its records, whose removal is logged.
  batches: () => [],
};

export function alterationsOf(old: RegisterState, change: Change): Alteration[] {
  const covered = change.logged?.covers.map(({ id }) => id);
  function itemsIn<C extends LoggedCollection>(collection: C): Alteration[] {
    const [before, after] = [recordsOf(old, collection), recordsOf(change.state, collection)];
    return LOGGERS[collection](differenceBetween(before, after, covered), old, change);
  }
  return (Object.keys(LOGGERS) as LoggedCollection[]).flatMap(itemsIn).concat(change.logged?.items ?? []);
}
