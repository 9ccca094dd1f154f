// What a saved distribution should have been, by the ledger as it is now. Its lines never change.
import {
  balanceOf,
  groupedBy,
  roundedDown,
  splitPool,
  type Claim,
  type Distribution,
  type Payee,
  type PayoutLine,
  type Position,
  type Settlement,
} from '@/services/rules';

import type { Holders } from '../base/state';
import { holderById, survivorsByMergedId } from '../holders/directory';
import { isSettlement } from './payments';
import { rateOf } from './payouts';

/** One holder's part in a distribution. In minor units, due = paid + waived + owed. */
export type PayoutStatus = Readonly<{
  /** Who they are now. */
  shareholderId: string;
  /** None if they were left out, and several if duplicates have been merged since. */
  lines: readonly PayoutLine[];
  shares: number;
  due: number;
  /** The lines, and the money that has moved since. */
  paid: number;
  waived: number;
  /** Below 0 where the holder owes it. */
  owed: number;
}>;

/** A record of the shares that one holder was paid on. */
type Stake = PayoutLine | Settlement;

const NO_LINES: readonly PayoutLine[] = [];

/** Lines or settlements, by whom they belong to now. */
export function byHolder<Item extends Payee>(
  records: readonly Item[],
  holders: Holders,
): Map<string, readonly Item[]> {
  const survivors = survivorsByMergedId(holders);
  return groupedBy(records, ({ shareholderId: id }) => survivors.get(id) ?? id);
}

function sumOf(records: readonly Stake[], field: 'shares' | 'amountMinor'): number {
  let sum = 0;
  for (let i = 0; i < records.length; i++) sum += records[i][field];
  return sum;
}

/** Before any settlement. By default, what is due is what the lines say. */
export function statusOfLines(
  shareholderId: string,
  lines = NO_LINES,
  shares = sumOf(lines, 'shares'),
  due = sumOf(lines, 'amountMinor'),
): PayoutStatus {
  const paid = sumOf(lines, 'amountMinor');
  return { shareholderId, lines, shares, due, paid, waived: 0, owed: due - paid };
}

/** With the same total, no one without a line can hold shares if everyone with one holds what it says. */
function agreesWith(position: Position, distribution: Distribution, holders: Holders): boolean {
  if (sumOf(distribution.lines, 'shares') !== position.outstanding) return false;
  if (distribution.lines.every((line) => line.shares === balanceOf(position, line.shareholderId)))
    return true;
  const saved = [...byHolder(distribution.lines, holders)];
  return saved.every(([id, lines]) => sumOf(lines, 'shares') === balanceOf(position, id));
}

/**
 * The records that add up to a holder's shares: their lines, or else with settlements in place of those that
 * they corrected. Holders who were merged since have one each.
 */
function stakesFor(
  shares: number,
  lines: readonly Stake[],
  settlements?: readonly Stake[],
): readonly Stake[] | undefined {
  let stakes = lines;
  settlements?.forEach((settlement) => {
    const earlier = stakes.find(({ shareholderId }) => shareholderId === settlement.shareholderId);
    if (sumOf(stakes, 'shares') !== shares && earlier?.shares !== settlement.shares)
      stakes = stakes.filter((stake) => stake !== earlier).concat(settlement);
  });
  return sumOf(stakes, 'shares') === shares ? stakes : undefined;
}

/** The holders whose shares or amount differ, given the position that the ledger now has for the record date. */
export function reassess(
  distribution: Distribution,
  position: Position,
  holders: Holders,
  settlements: readonly Settlement[] = [],
): Map<string, PayoutStatus> {
  const statuses = new Map<string, PayoutStatus>();
  if (agreesWith(position, distribution, holders)) return statuses;

  const everyone = byHolder(distribution.lines, holders);
  const settled = byHolder(settlements, holders);
  position.balances.forEach((shares, id) => shares > 0 && !everyone.has(id) && everyone.set(id, NO_LINES));

  // Stakes stay apart and keep their first numbers, so that neither a merge nor a new number moves a unit.
  const claims: (Claim & { id: string; line?: Stake })[] = [];
  everyone.forEach((lines, id) => {
    const shares = balanceOf(position, id);
    const own = settled.get(id);
    const records: readonly Stake[] = own ? [...lines, ...own] : lines;
    const stakes = stakesFor(shares, lines, own);
    stakes?.forEach((stake) => {
      const first = records.find(({ shareholderId }) => shareholderId === stake.shareholderId)!;
      const line = !isSettlement(first) && first.shares === stake.shares ? first : undefined;
      if (stake.shares > 0)
        claims.push({ id, line, shares: stake.shares, registrationNumber: first.registrationNumberAtTime });
    });
    if (stakes || shares === 0) return;
    const first: Stake | undefined = lines.find((line) => line.shareholderId === id) ?? records[0];
    claims.push({
      id,
      shares,
      registrationNumber: first?.registrationNumberAtTime ?? holderById(holders, id)!.registrationNumber,
    });
  });

  const rate = rateOf(distribution);
  const amounts =
    rate || claims.length === 0
      ? claims.map(({ line, shares }) => line?.amountMinor ?? roundedDown(shares, rate!))
      : splitPool(sumOf(distribution.lines, 'amountMinor'), claims);

  let next = 0;
  everyone.forEach((lines, id) => {
    const shares = balanceOf(position, id);
    let due = 0;
    while (claims[next]?.id === id) due += amounts[next++];
    if (shares !== sumOf(lines, 'shares') || due !== sumOf(lines, 'amountMinor'))
      statuses.set(id, statusOfLines(id, lines, shares, due));
  });
  return statuses;
}
