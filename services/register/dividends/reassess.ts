// What a saved distribution should have been, by the ledger as it is now. Its lines never change.
import {
  balanceOf,
  roundedDown,
  splitPool,
  type Claim,
  type Distribution,
  type PayoutLine,
  type Position,
} from '@/services/rules';

import { holderById, survivorsByMergedId } from '../holders/directory';
import type { Holders } from '../state';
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

const NO_LINES: readonly PayoutLine[] = [];

export function linesByHolder({ lines }: Distribution, holders: Holders): Map<string, readonly PayoutLine[]> {
  const survivors = survivorsByMergedId(holders);
  const grouped = new Map<string, PayoutLine[]>();
  lines.forEach((line) => {
    const id = survivors.get(line.shareholderId) ?? line.shareholderId;
    grouped.set(id, grouped.get(id)?.concat(line) ?? [line]);
  });
  return grouped;
}

function sumOf(lines: readonly PayoutLine[], field: 'shares' | 'amountMinor'): number {
  let sum = 0;
  for (let i = 0; i < lines.length; i++) sum += lines[i][field];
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
  const saved = [...linesByHolder(distribution, holders)];
  return saved.every(([id, lines]) => sumOf(lines, 'shares') === balanceOf(position, id));
}

/** The holders whose shares or amount differ, given the position that the ledger now has for the record date. */
export function reassess(
  distribution: Distribution,
  position: Position,
  holders: Holders,
): Map<string, PayoutStatus> {
  const statuses = new Map<string, PayoutStatus>();
  if (agreesWith(position, distribution, holders)) return statuses;

  const everyone = linesByHolder(distribution, holders);
  position.balances.forEach((shares, id) => shares > 0 && !everyone.has(id) && everyone.set(id, NO_LINES));
  const parties: {
    id: string;
    lines: readonly PayoutLine[];
    shares: number;
    agrees: boolean;
    due: number;
  }[] = [];
  everyone.forEach((lines, id) => {
    const shares = balanceOf(position, id);
    parties.push({ id, lines, shares, agrees: shares === sumOf(lines, 'shares'), due: 0 });
  });

  const rate = rateOf(distribution);
  if (rate) {
    parties.forEach((party) => {
      party.due = party.agrees ? sumOf(party.lines, 'amountMinor') : roundedDown(party.shares, rate);
    });
  } else if (position.outstanding > 0) {
    // Lines stay apart and keep their numbers, so that neither a merge nor a new number moves a leftover unit.
    const claims: (Claim & { party: (typeof parties)[number] })[] = [];
    parties.forEach((party) => {
      const { id, lines, shares, agrees } = party;
      const claim = (held: number, line?: PayoutLine): number =>
        claims.push({
          party,
          shares: held,
          registrationNumber: line?.registrationNumberAtTime ?? holderById(holders, id)!.registrationNumber,
        });
      if (agrees) lines.forEach((line) => claim(line.shares, line));
      else if (shares > 0) claim(shares, lines.find((line) => line.shareholderId === id) ?? lines[0]);
    });
    const amounts = splitPool(sumOf(distribution.lines, 'amountMinor'), claims);
    claims.forEach(({ party }, index) => (party.due += amounts[index]));
  }

  parties.forEach(({ id, lines, shares, agrees, due }) => {
    if (!agrees || due !== sumOf(lines, 'amountMinor'))
      statuses.set(id, statusOfLines(id, lines, shares, due));
  });
  return statuses;
}
