// Tries the ledger with a paste's entries, through the one replay. The authorized shares are checked apart.
import {
  formatDate,
  groupedBy,
  LIMITS,
  placedLast,
  replay,
  without,
  type Ledger,
  type LedgerFault,
  type Position,
  type Work,
} from '@/services/rules';

import { countOf, isolated } from '../base/wording';
import { describeRefusal } from '../corrections/refusalWording';
import { matchWaiting, withWaiting } from '../ledger/waiting';
import { PastePlan } from './plan';

/** Refuses the row that overdraws a holder, or else the last that took their shares before a stored entry. */
function blame(plan: PastePlan, fault: LedgerFault): undefined {
  const { state, entries, list, marks } = plan;
  if (fault.rule !== 'overdrawn') plan.fault = describeRefusal({ rule: 'too-many-shares' }, state, marks);
  if (fault.rule !== 'overdrawn') return;
  const { id, date, fromShareholderId: from } = fault.transaction;
  const [name, left] = [isolated(plan.holder(from!)!.name), countOf(-fault.shortfall, 'share', marks)];
  const cause = `This leaves ${name} with ${left} on ${formatDate(date, marks)}`;
  const given = entries.filter((each) => each.fromShareholderId === from && each.date <= date);
  const entry = given.find((each) => each.id === id) ?? given.pop();
  const row = list.rows.find(({ number }) => String(number) === entry?.id);
  if (row) plan.refuse(row, cause);
  else plan.fault = `${cause}, at a transaction that is in the register.`;
}

/** Lists each holder whose history does not arrive at their opening balance. */
function compareWithOpenings({ state, differences }: PastePlan, ledger: Ledger, until: string): void {
  const [before, after] = [state.transactions, ledger].map((each) => replay(each, LIMITS.count, until));
  if (!before.ok || !after.ok) return;
  for (const id of new Set([...before.balances.keys(), ...after.balances.keys()])) {
    const [held = 0, listed = 0] = [before.balances.get(id), after.balances.get(id)];
    if (held !== listed) differences.push({ id, listed, held });
  }
}

/** The position afterwards, if the ledger is valid. */
export function* tryLedger(plan: PastePlan): Work<Position | undefined> {
  const { state, replaced } = plan;
  if (plan.entries.length === 0) return state.position;
  const stored = without(state.transactions, replaced?.entries ?? []);
  let ledger = placedLast(stored, plan.entries);
  let result = replay(ledger, LIMITS.count);
  // A date whose rows fail is turned round, and so are the later ones, since most lists keep to one order.
  while (!result.ok) {
    const { fault } = result;
    const days = [...groupedBy(plan.entries, ({ date }) => date)];
    const entries = days.flatMap(([date, each]) => (date < fault.transaction.date ? each : each.reverse()));
    ledger = placedLast(stored, entries);
    result = replay(ledger, LIMITS.count);
    if (!result.ok && result.fault.transaction.date <= fault.transaction.date) return blame(plan, fault);
    plan.entries = entries;
    yield;
  }
  if (replaced) compareWithOpenings(plan, ledger, replaced.until);
  if (state.waiting.length === 0) return result;
  const waiting = without(state.waiting, matchWaiting(state, plan.entries)) as Ledger;
  const withThose = replay(withWaiting(ledger, waiting, state.authorized), LIMITS.count);
  return withThose.ok ? withThose : result;
}
