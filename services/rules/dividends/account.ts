// What is owed on one holder's account. Amounts are in minor units.
import { sumOf } from '../lists';
import type { AccountMerge, SettledAmount, Settlement, SettlementKind } from '../records';

export type AccountItem = Omit<SettledAmount, 'registrationNumber'> &
  Readonly<{ kind: SettlementKind; settlement: Settlement }>;

/** In the order of entry. */
export type AccountHistory = readonly (AccountItem | AccountMerge)[];

/** Due = paid + waived + owed. Below 0, `owed` is an overpayment, and `waived` one that the company gave up. */
export type AccountBalance = Readonly<{
  /** Less what came back. */
  paid: number;
  waived: number;
  owed: number;
  /** The waivers that count. */
  waivers: readonly AccountItem[];
}>;

/** While the same is due as at a merge, the waivers before it cover only their own holder's difference. */
function sidesOfMerge(history: AccountHistory, index: number): AccountBalance[] {
  const earlier = history.slice(0, index);
  return (history[index] as AccountMerge).sides.map(({ shareholderIds, due }) =>
    accountBalance(
      earlier.filter(({ shareholderId }) => shareholderIds.includes(shareholderId)),
      due,
    ),
  );
}

export function accountBalance(history: AccountHistory, due: number): AccountBalance {
  const mergedAt = history.findLastIndex(
    (item) => item.kind === 'merged' && sumOf(item.sides, (side) => side.due) === due,
  );
  // Waivers cover any difference from `least` to `most`.
  let least = 0;
  let most = 0;
  let paid = 0;
  let waivers: AccountItem[] = [];
  if (mergedAt >= 0) {
    const sides = sidesOfMerge(history, mergedAt);
    const covered = sumOf(sides, ({ waived }) => waived);
    // One holder's debt must not use up the other's waiver in the opposite direction.
    const isOpposed = covered * sumOf(sides, ({ owed }) => owed) < 0;
    [least, most] = isOpposed ? [covered, covered] : [Math.min(covered, 0), Math.max(covered, 0)];
    waivers = sides.flatMap((side) => side.waivers);
  }

  history.forEach((item, index) => {
    if (item.kind === 'paid' || item.kind === 'returned') paid += item.amountMinor;
    if (item.kind !== 'waived' || index < mergedAt || (item.whileDue ?? due) !== due) return;
    waivers.push(item);
    if (item.amountMinor > 0) most += item.amountMinor;
    else least += item.amountMinor;
  });
  const waived = Math.max(least, Math.min(most, due - paid));
  return { paid, waived, owed: due - paid - waived, waivers };
}
