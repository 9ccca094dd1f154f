// A list of transactions against the register.
import {
  groupedBy,
  inSteps,
  oldestFirst,
  SAME_PARTY,
  without,
  type Ledger,
  type ListedParty,
  type ListRow,
  type Work,
} from '@/services/rules';

import type { RegisterState } from '../base/state';
import { isJoiningDateKnown, openingBalancesOf } from '../ledger/openingBalances';
import { identify, type Listed } from './parties';
import { PastePlan, type RowMovement } from './plan';

/**
 * The rows that no entry of a ledger stands for. Each stands for one row: as it is now or, since a list can be
 * older than a correction, as it was.
 */
function notStoredIn(ledger: Ledger, state: RegisterState, movements: RowMovement[]): RowMovement[] {
  const unclaimed = new Set(ledger.map(({ id }) => id));
  const earlier = state.corrections.flatMap((item) => (item.kind === 'entry-edited' ? item.before : []));
  return [ledger, earlier].reduce((left, entries) => {
    if (entries.length === 0) return left;
    const equals = groupedBy(entries, (each) =>
      [each.date, each.quantity, each.fromShareholderId, each.toShareholderId].join(),
    );
    return left.filter(({ row, from, to }) => {
      return !equals.get([row.date, row.quantity, from, to].join())?.some(({ id }) => unclaimed.delete(id));
    });
  }, movements);
}

/** Asks whether a history replaces the opening balances, if they may count any of its rows already. */
function rowsToAdd(plan: PastePlan, movements: RowMovement[]): RowMovement[] {
  const { state } = plan;
  const entries = openingBalancesOf(state);
  const added = notStoredIn(without(state.transactions, entries), state, movements);
  if (entries.length === 0) return added;
  // Holdings that came with joining dates are those of the day on which they were pasted.
  const pastedOn =
    entries.findLast((entry) => isJoiningDateKnown(state, entry))?.createdAt.slice(0, 10) ?? '';
  const [, until] = [pastedOn, entries[entries.length - 1].date].sort();
  const rows = added.flatMap(({ row }) => (row.date! <= until ? row : []));
  const answer = rows.length > 0 && plan.ask({ kind: 'openings', topic: 'openings', key: 'all', rows });
  if (answer !== 'replace') return notStoredIn(state.transactions, state, movements);
  plan.replaced = { entries, until };
  return added;
}

export function* planEntries(plan: PastePlan, ticked: readonly ListRow[]): Work<void> {
  const { problems, newHolders } = plan;
  const rows = oldestFirst(ticked.filter((row) => !problems.has(row)));
  const parties = new Map<string, Listed>();
  function listedFor(row: ListRow, party?: ListedParty): Listed | undefined {
    if (!party) return undefined;
    if (!parties.get(party.key)?.rows.push(row))
      parties.set(party.key, { key: party.key, party, rows: [row] });
    return parties.get(party.key);
  }
  const sides = rows.map((row) => ({ row, from: listedFor(row, row.from), to: listedFor(row, row.to) }));
  yield* identify(plan, [...parties.values()]);
  // New holders are numbered in the order in which they first appear.
  const holders = [...parties.values()].flatMap(({ id = '' }) => newHolders.get(id) ?? []);
  plan.newHolders = new Map(holders.map((holder) => [holder.id, holder]));

  const movements = sides
    .filter(({ from, to }) => (!from || from.id) && (!to || to.id))
    .map(({ row, from, to }) => ({ row, from: from?.id, to: to?.id, quantity: row.quantity }));
  plan.movements = rowsToAdd(plan, movements);
  if (plan.movements !== movements)
    plan.storedRows = new Set(without<RowMovement>(movements, plan.movements).map(({ row }) => row));
  yield* inSteps(plan.movements, (movement) => {
    if (movement.from === movement.to) plan.refuse(movement.row, SAME_PARTY);
    else plan.addEntry(movement, movement.row.date!);
  });
}
