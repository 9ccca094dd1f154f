// Saved distributions against the ledger as it is now. Their lines never change.
import {
  balanceOf,
  splitPool,
  startReplay,
  type Distribution,
  type Ledger,
  type PayoutLine,
  type Position,
  type Work,
} from '@/services/rules';

import { cachedBy, cachedByPair } from '../cached';
import { validPosition } from '../capTable/holdings';
import { currentIdOf, holderById } from '../holders/directory';
import type { Holders, RegisterState } from '../state';
import { earliestDistributionsFirst, payoutSummaryOf } from './payouts';

/** A holder whose shares or amount the ledger now gives otherwise. Amounts are in minor units. */
export type Discrepancy = Readonly<{
  /** Who they are now. */
  shareholderId: string;
  /** None if they were not paid, and several if duplicates have been merged since. */
  lines: readonly PayoutLine[];
  shares: number;
  due: number;
  /** Due less paid. */
  owed: number;
}>;

/** What the ledger now gives for a record date. The differences sum to zero, unless nothing was outstanding. */
export type Reassessment = Readonly<{ outstanding: number; discrepancies: readonly Discrepancy[] }>;

function linesByHolder({ lines }: Distribution, holders: Holders): Map<string, PayoutLine[]> {
  const grouped = new Map<string, PayoutLine[]>();
  for (const line of lines) {
    const id = currentIdOf(holders, line.shareholderId);
    grouped.set(id, grouped.get(id)?.concat(line) ?? [line]);
  }
  return grouped;
}

const sumOf = (lines: readonly PayoutLine[], field: 'shares' | 'amountMinor'): number =>
  lines.reduce((sum, line) => sum + line[field], 0);

/** With the same total, no one without a line can hold shares if everyone with one holds what it says. */
function agreesWith(position: Position, distribution: Distribution, holders: Holders): boolean {
  if (payoutSummaryOf(distribution).outstanding !== position.outstanding) return false;
  if (distribution.lines.every((line) => line.shares === balanceOf(position, line.shareholderId)))
    return true;
  const paid = [...linesByHolder(distribution, holders)];
  return paid.every(([id, lines]) => sumOf(lines, 'shares') === balanceOf(position, id));
}

/** The contradicted distributions, each with the position that the ledger now gives for its record date. */
export type Contradicted = ReadonlyMap<Distribution, Position>;

type Basis = Pick<RegisterState, 'transactions' | 'authorized' | 'shareholders' | 'distributions'>;

// Dividends and each holder's screen ask the same question.
const answers = cachedBy((_ledger: Ledger) =>
  cachedByPair((_holders: Holders, _distributions: Basis['distributions']): { found?: Contradicted } => ({})),
);

/** Checks every distribution in one pass over the ledger. */
export function* findContradicted({
  transactions,
  authorized,
  shareholders,
  distributions,
}: Basis): Work<Contradicted> {
  const answer = answers(transactions)(shareholders, distributions);
  if (answer.found) return answer.found;
  const contradicted = new Map<Distribution, Position>();
  const replayTo = startReplay(transactions, authorized);
  const oldestFirst = earliestDistributionsFirst(distributions);
  for (const [done, distribution] of oldestFirst.entries()) {
    const position = validPosition(replayTo(distribution.recordDate));
    yield done / oldestFirst.length;
    if (!agreesWith(position, distribution, shareholders)) contradicted.set(distribution, position);
  }
  return (answer.found = contradicted);
}

/** Splits a distribution's pool again, over the position that the ledger now gives for its record date. */
export function reassess(distribution: Distribution, position: Position, holders: Holders): Reassessment {
  const paid = linesByHolder(distribution, holders);
  const claims = [...position.balances]
    .filter(([, shares]) => shares > 0)
    .map(([id, shares]) => ({
      id,
      shares,
      // The number that they had then, so that a new one moves no tie.
      registrationNumber:
        paid.get(id)?.find((line) => line.shareholderId === id)?.registrationNumberAtTime ??
        holderById(holders, id)!.registrationNumber,
    }));
  const amounts = claims.length > 0 ? splitPool(payoutSummaryOf(distribution).poolMinor, claims) : [];
  const dueTo = new Map(claims.map(({ id }, index) => [id, amounts[index]]));

  const discrepancies = [...new Set([...paid.keys(), ...dueTo.keys()])].flatMap((shareholderId) => {
    const lines = paid.get(shareholderId) ?? [];
    const shares = balanceOf(position, shareholderId);
    const due = dueTo.get(shareholderId) ?? 0;
    const owed = due - sumOf(lines, 'amountMinor');
    const isAsPaid = owed === 0 && shares === sumOf(lines, 'shares');
    return isAsPaid ? [] : [{ shareholderId, lines, shares, due, owed }];
  });
  return { outstanding: position.outstanding, discrepancies };
}

/** Where one holder's dividends differ from what the ledger now gives. */
export function* discrepanciesOf(
  shareholderId: string,
  contradicted: Contradicted,
  holders: Holders,
): Work<ReadonlyMap<Distribution, Discrepancy>> {
  const found = new Map<Distribution, Discrepancy>();
  for (const [done, [distribution, position]] of [...contradicted].entries()) {
    yield done / contradicted.size;
    const { discrepancies } = reassess(distribution, position, holders);
    const theirs = discrepancies.find((each) => each.shareholderId === shareholderId);
    if (theirs) found.set(distribution, theirs);
  }
  return found;
}
