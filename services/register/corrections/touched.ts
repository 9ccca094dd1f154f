// What rests on the holdings of a date, and so is touched by a change to the ledger before it.
import {
  byLedgerOrder,
  changeFor,
  closeOf,
  formatDate,
  inOrder,
  LIMITS,
  partiesOf,
  type Distribution,
  type LedgerPoint,
  type Marks,
  type Movement,
} from '@/services/rules';

import type { RegisterState } from '../base/state';
import { countOf } from '../base/wording';
import { savedIssuesToAll } from '../batches/savedIssues';

/** Without a seq, an entry is last on its date. */
type Changed = Movement & { seq?: number };

/** The items at whose point in the ledger someone holds more or less once entries are removed and added. */
function touchedAmong<Item>(
  items: readonly Item[],
  pointOf: (item: Item) => LedgerPoint,
  removed: readonly Changed[],
  added: readonly Changed[],
): Item[] {
  if (items.length === 0) return [];
  const signed = (sign: number) => (entry: Changed) => ({
    entry,
    sign,
    date: entry.date,
    seq: entry.seq ?? LIMITS.count,
  });
  const steps = inOrder([...removed.map(signed(-1)), ...added.map(signed(1))], byLedgerOrder);
  const changes = new Map<string, number>();
  let next = 0;
  return inOrder(items, (a, b) => byLedgerOrder(pointOf(a), pointOf(b)) || 0).filter((item) => {
    for (const point = pointOf(item); next < steps.length && byLedgerOrder(steps[next], point) < 0; next++) {
      const { entry, sign } = steps[next];
      for (const id of partiesOf(entry)) {
        const change = (changes.get(id) ?? 0) + sign * changeFor(id, entry);
        if (change === 0) changes.delete(id);
        else changes.set(id, change);
      }
    }
    return changes.size > 0;
  });
}

export const distributionsTouched = (
  distributions: readonly Distribution[],
  removed: readonly Changed[],
  added: readonly Changed[],
): Distribution[] => touchedAmong(distributions, ({ recordDate }) => closeOf(recordDate), removed, added);

/** The notice before a change to the ledger that touches saved dividends, or an issue to all holders. */
export function describeTouched(
  state: RegisterState,
  removed: readonly Changed[],
  added: readonly Changed[],
  marks: Marks,
): string | undefined {
  const dividends = distributionsTouched(state.distributions, removed, added);
  const issues = touchedAmong(savedIssuesToAll(state), ({ basis }) => basis, removed, added);
  const notices = [
    dividends.length > 0 &&
      `This changes who held what for ${countOf(dividends.length, 'saved dividend', marks)}. Check Dividends afterwards.`,
    issues.length > 0 &&
      `This changes who held what for the issue to all holders of ${formatDate(issues[0].issueDate, marks)}${issues.length > 1 ? ', and later ones' : ''}. Check those shares afterwards.`,
  ];
  return notices.filter(Boolean).join('\n') || undefined;
}
