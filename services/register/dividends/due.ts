// What is due on a saved distribution, by the ledger as it is now. Its lines never change.
import {
  amountsAtRate,
  balanceOf,
  splitPool,
  sumOf,
  type AccountRecord,
  type Distribution,
  type PayoutLine,
  type Position,
  type Stake,
} from '@/services/rules';

import type { Holders } from '../base/state';
import { holderById } from '../holders/directory';
import { amountIn, byHolder, poolOf, sharesIn } from './payouts';

export type Due = Readonly<{ shares: number; due: number }>;

/** With the same total, no one without a line can hold shares if everyone with one holds what it says. */
export function agreesWith(position: Position, { lines }: Distribution, holders: Holders): boolean {
  const { balances, outstanding } = position;
  const agreeing = sumOf(lines, ({ shareholderId, shares }) =>
    balances.get(shareholderId) === shares ? shares : NaN,
  );
  if (agreeing === outstanding) return true;
  if (sumOf(lines, sharesIn) !== outstanding) return false;
  return [...byHolder(lines, holders)].every(([id, own]) => sumOf(own, sharesIn) === balanceOf(position, id));
}

export const stakeOf = (lines: readonly PayoutLine[], registrationNumber: string, shares: number): Stake => ({
  registrationNumber,
  shares,
  savedShares: sumOf(lines, sharesIn),
  savedMinor: sumOf(lines, amountIn),
});

/**
 * Gives a holder's stakes. Holders who were merged keep their separate stakes and numbers while their shares
 * agree with their lines, or with what they held at the merge. So neither a merge nor a new number moves a unit.
 */
export function stakeFinder(
  records: readonly AccountRecord[],
  holders: Holders,
): (id: string, lines: readonly PayoutLine[], shares: number) => readonly Stake[] {
  const merges = byHolder(
    records.filter((record) => record.kind === 'merged'),
    holders,
  );
  const amounts = records.flatMap((record) => (record.kind === 'merged' ? [] : record.amounts));
  const settled = byHolder(amounts, holders);
  return (id, lines, shares) => {
    if (sumOf(lines, sharesIn) === shares)
      return lines.map((line) => stakeOf([line], line.registrationNumberAtTime, line.shares));
    const merge = merges.get(id)?.findLast(({ stakes }) => sumOf(stakes, sharesIn) === shares);
    if (merge) return merge.stakes;
    const number =
      (lines.find((line) => line.shareholderId === id) ?? lines.at(0))?.registrationNumberAtTime ??
      settled.get(id)?.[0].registrationNumber ??
      holderById(holders, id)!.registrationNumber;
    return [stakeOf(lines, number, shares)];
  };
}

function amountsFor(stakes: readonly Stake[], distribution: Distribution): number[] {
  const { rate } = distribution.basis;
  if (!rate)
    return stakes.some(({ shares }) => shares > 0)
      ? splitPool(poolOf(distribution), stakes)
      : stakes.map(() => 0);
  return amountsAtRate(rate, distribution.currencyDecimals, stakes.map(sharesIn)).map((amount, index) => {
    const { shares, savedShares, savedMinor } = stakes[index];
    if (shares === savedShares) return savedMinor;
    return shares > savedShares ? Math.max(amount, savedMinor) : amount;
  });
}

/** The holders whose shares or amount differ from their lines, given the position on the record date. */
export function correctedDues(
  distribution: Distribution,
  position: Position,
  holders: Holders,
  records: readonly AccountRecord[],
): Map<string, Due> {
  const everyone = byHolder(distribution.lines, holders);
  position.balances.forEach((shares, id) => shares > 0 && !everyone.has(id) && everyone.set(id, []));

  const stakesOf = stakeFinder(records, holders);
  const stakes: Stake[] = [];
  const owners: string[] = [];
  everyone.forEach((lines, id) =>
    stakesOf(id, lines, balanceOf(position, id)).forEach((stake) => (owners[stakes.push(stake) - 1] = id)),
  );
  const amounts = amountsFor(stakes, distribution);

  const dues = new Map<string, Due>();
  let next = 0;
  everyone.forEach((lines, id) => {
    const shares = balanceOf(position, id);
    let due = 0;
    while (owners[next] === id) due += amounts[next++];
    if (shares !== sumOf(lines, sharesIn) || due !== sumOf(lines, amountIn)) dues.set(id, { shares, due });
  });
  return dues;
}
