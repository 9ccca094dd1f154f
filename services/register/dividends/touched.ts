import {
  changeFor,
  compareText,
  inOrder,
  partiesOf,
  type Distribution,
  type Marks,
  type Movement,
} from '@/services/rules';

import type { RegisterState } from '../state';
import { countOf } from '../wording';
import { earliestDistributionsFirst } from './payouts';

/** The distributions on whose record date someone holds more or less once entries are removed and added. */
export function distributionsTouched(
  distributions: readonly Distribution[],
  removed: readonly Movement[],
  added: readonly Movement[],
): Distribution[] {
  if (distributions.length === 0) return [];
  const undone = removed.map((entry) => ({ ...entry, quantity: -entry.quantity }));
  const movements = inOrder([...undone, ...added], (a, b) => compareText(a.date, b.date));
  const changes = new Map<string, number>();
  let next = 0;
  return earliestDistributionsFirst(distributions).filter(({ recordDate }) => {
    for (; next < movements.length && movements[next].date <= recordDate; next++) {
      for (const id of partiesOf(movements[next])) {
        const change = (changes.get(id) ?? 0) + changeFor(id, movements[next]);
        if (change === 0) changes.delete(id);
        else changes.set(id, change);
      }
    }
    return changes.size > 0;
  });
}

/** The notice before a change to the ledger that touches saved dividends. */
export function describeTouched(
  { distributions }: RegisterState,
  removed: readonly Movement[],
  added: readonly Movement[],
  marks: Marks,
): string | undefined {
  const touched = distributionsTouched(distributions, removed, added);
  if (touched.length === 0) return undefined;
  const dividends = countOf(touched.length, 'saved dividend', marks);
  return `This changes the holdings behind ${dividends}, from ${touched[0].recordDate}. The lines stay as saved, and Dividends shows any difference.`;
}
