// Every saved distribution against the ledger and the settlements.
import {
  LIMITS,
  roundedDown,
  startReplay,
  totalsByCurrency,
  type CurrencyAmount,
  type Distribution,
  type Ledger,
  type Position,
  type Settlement,
  type Work,
} from '@/services/rules';

import { cachedBy, cachedByPair } from '../cached';
import { validPosition } from '../capTable/holdings';
import { currentIdOf } from '../holders/directory';
import type { Holders, RegisterState } from '../state';
import { amountIn, isPayable } from './payments';
import { earliestDistributionsFirst, payoutSummaryOf, rateOf } from './payouts';
import { linesByHolder, reassess, statusOfLines, type PayoutStatus } from './reassess';

export type Review = Readonly<{
  /** Whether the ledger now gives other balances on the record date. */
  isContradicted: boolean;
  /** On the record date, by the ledger. */
  outstanding: number;
  /** Why nothing can be said about what is due. */
  obstacle?: 'unknown-basis' | 'past-limit';
  /** By holder, for those who have a difference or a settlement. */
  statuses: ReadonlyMap<string, PayoutStatus>;
  /** Those of them whose `owed` is not 0. */
  unsettled: readonly PayoutStatus[];
}>;

export type Reviews = ReadonlyMap<Distribution, Review>;

function unsettledIn(statuses: Review['statuses']): PayoutStatus[] {
  const unsettled: PayoutStatus[] = [];
  statuses.forEach((status) => status.owed !== 0 && unsettled.push(status));
  return unsettled;
}

function obstacleToReassessing(distribution: Distribution, outstanding: number): Review['obstacle'] {
  const rate = rateOf(distribution);
  if (rate) return roundedDown(outstanding, rate) > LIMITS.count ? 'past-limit' : undefined;
  if (distribution.declaredAs || distribution.isPoolConfirmed) return undefined;
  // Over the same shares outstanding, or none, a rate and its pool come to the same sum.
  return [0, payoutSummaryOf(distribution).outstanding].includes(outstanding) ? undefined : 'unknown-basis';
}

function reviewAgainst(position: Position, distribution: Distribution, holders: Holders): Review {
  const { outstanding } = position;
  const obstacle = obstacleToReassessing(distribution, outstanding);
  const statuses = obstacle ? new Map<string, PayoutStatus>() : reassess(distribution, position, holders);
  return {
    isContradicted: !!obstacle || statuses.size > 0,
    outstanding,
    obstacle,
    statuses,
    unsettled: unsettledIn(statuses),
  };
}

function withSettlements(review: Review, distribution: Distribution, state: RegisterState): Review {
  const settlements = settlementsOf(state, distribution);
  if (settlements.length === 0 || review.obstacle) return review;
  const lines = linesByHolder(distribution, state.shareholders);
  const statuses = new Map(review.statuses);
  settlements.forEach(({ shareholderId, kind, amountMinor }) => {
    const id = currentIdOf(state.shareholders, shareholderId);
    const status = { ...(statuses.get(id) ?? statusOfLines(id, lines.get(id))) };
    status[kind === 'waived' ? 'waived' : 'paid'] += amountMinor;
    status.owed -= amountMinor;
    statuses.set(id, status);
  });
  return { ...review, statuses, unsettled: unsettledIn(statuses) };
}

export const settlementsOf = (
  { settlements }: RegisterState,
  { id }: Pick<Distribution, 'id'>,
): Settlement[] => settlements.filter(({ distributionId }) => distributionId === id);

// Dividends, each holder's page and the statement all ask, and a settlement changes nothing that is due.
const beforeSettlements = cachedByPair(
  (_ledger: Ledger, _holders: Holders) => new WeakMap<Distribution, Review>(),
);
const reviewed = cachedBy((_state: RegisterState) => new Map<Distribution, Review>());

/** Checks the distributions in one pass over the ledger. A ledger with a gap proves nothing, and gives none. */
export function* reviewing(state: RegisterState, distributions = state.distributions): Work<Reviews> {
  const { transactions, authorized, shareholders, gaps } = state;
  if (gaps.length > 0) return new Map();
  const [known, reviews] = [beforeSettlements(transactions, shareholders), reviewed(state)];
  const replayTo = startReplay(transactions, authorized);
  for (const distribution of earliestDistributionsFirst(distributions)) {
    if (reviews.has(distribution)) continue;
    yield reviews.size / distributions.length;
    if (!known.has(distribution)) {
      known.set(
        distribution,
        reviewAgainst(validPosition(replayTo(distribution.recordDate)), distribution, shareholders),
      );
    }
    reviews.set(distribution, withSettlements(known.get(distribution)!, distribution, state));
  }
  return new Map(distributions.map((each) => [each, reviews.get(each)!]));
}

/** What one distribution has left unsettled. */
export type Debts = Readonly<{ distribution: Distribution; unsettled: readonly PayoutStatus[] }>;

/** Nothing is owed on a dividend before its payment date. */
export const debtsIn = (reviews: Reviews, today: string): Debts[] =>
  [...reviews]
    .map(([distribution, { unsettled }]) => ({ distribution, unsettled }))
    .filter(({ distribution, unsettled }) => unsettled.length > 0 && !isPayable(distribution, today));

/** What is owed to holders (`sign` 1) or by them (−1), and how many they are. The two are never netted. */
export function totalOwed(
  debts: readonly Debts[],
  sign: 1 | -1,
): { totals: CurrencyAmount[]; holders: number } {
  const holders = new Set<string>();
  const amounts = debts.flatMap(({ distribution, unsettled }) => {
    let sum = 0;
    unsettled.forEach(({ shareholderId, owed }) => {
      if (sign * owed <= 0) return;
      sum += sign * owed;
      holders.add(shareholderId);
    });
    return sum > 0 ? [amountIn(distribution, sum)] : [];
  });
  return { totals: totalsByCurrency(amounts), holders: holders.size };
}
