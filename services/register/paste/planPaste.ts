import {
  groupedBy,
  isTicked,
  LIMITS,
  type Marks,
  type Paste,
  type PastedList,
  type PasteOptions,
  type Work,
} from '@/services/rules';

import type { RegisterState } from '../base/state';
import { currenciesUsed } from '../capital/currencies';
import { describeRefusal } from '../corrections/refusalWording';
import { planEntries } from './entries';
import { planHolders } from './holders';
import { assignNumbers } from './numbers';
import { PastePlan } from './plan';
import { tryLedger } from './trial';

export function pasteOptionsOf(state: RegisterState, marks: Marks, today: string): PasteOptions {
  const { capital } = state;
  return { marks, today, capital, currency: capital!.currency, currencies: currenciesUsed(state) };
}

export function* planPaste(state: RegisterState, list: PastedList, paste: Paste): Work<PastePlan> {
  const plan = new PastePlan(state, list, paste);
  if (list.fault) return plan;
  const rows = list.rows.filter((row) => isTicked(row, paste.ticks));
  rows.forEach((row) => row.problems.length > 0 && plan.problems.set(row, row.problems));
  const mayBeTreasury = rows.filter(({ treasury }) => treasury);
  for (const [key, each] of groupedBy(mayBeTreasury, ({ treasury }) => treasury!.key))
    plan.ask({ kind: 'treasury', topic: 'treasury', key, rows: each, party: each[0].treasury });
  yield* paste.kind === 'holders' ? planHolders(plan, rows) : planEntries(plan, rows);
  assignNumbers(plan);

  const added = { shareholders: plan.newHolders.size, transactions: plan.entries.length };
  for (const records of ['shareholders', 'transactions'] as const)
    if (state[records].length + added[records] > LIMITS[records])
      plan.fault = describeRefusal({ rule: 'too-many', records }, state, plan.marks);
  const isSet = [...plan.settings].every((key) => key === 'sharesAre' || paste.settings[key]);
  // Until all is settled, a holder may be short only because another row waits.
  const isSettled = isSet && plan.problems.size === 0 && plan.doubts.every(({ answer }) => answer);
  if (isSettled && !plan.fault) plan.position = yield* tryLedger(plan);
  return plan;
}
