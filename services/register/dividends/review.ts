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

import { cachedBy, cachedByPair } from '../base/cached';
import type { Holders, RegisterState } from '../base/state';
import { validPosition } from '../holders/holdings';
import { amountIn, isPayable } from './payments';
import { earliestDistributionsFirst, isBasisKnown, payoutSummaryOf, rateOf } from './payouts';
import { byHolder, reassess, statusOfLines, type PayoutStatus } from './reassess';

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

function obstacleToReassessing(distribution: Distribution, outstanding: number): Review['obstacle'] {
  const rate = rateOf(distribution);
  if (rate) return roundedDown(outstanding, rate) > LIMITS.count ? 'past-limit' : undefined;
  if (isBasisKnown(distribution)) return undefined;
  // Over the same shares outstanding, or none, a rate and its pool come to the same sum.
  return [0, payoutSummaryOf(distribution).outstanding].includes(outstanding) ? undefined : 'unknown-basis';
}

/** A waiver covers a difference in its own direction. It lapses with that difference, and never makes a debt. */
function afterSettlements(status: PayoutStatus, settlements: readonly Settlement[]): PayoutStatus {
  const sumOf = (counts: (each: Settlement) => boolean): number =>
    settlements.reduce((sum, each) => (counts(each) ? sum + each.amountMinor : sum), 0);
  const paid = status.paid + sumOf(({ kind }) => kind !== 'waived');
  const difference = status.due - paid;
  const waivers = sumOf(({ kind, amountMinor }) => kind === 'waived' && amountMinor * difference > 0);
  const waived = Math.abs(waivers) < Math.abs(difference) ? waivers : difference;
  return { ...status, paid, waived, owed: difference - waived };
}

function reviewAgainst(
  position: Position,
  distribution: Distribution,
  holders: Holders,
  settlements: readonly Settlement[],
): Review {
  const { outstanding } = position;
  const obstacle = obstacleToReassessing(distribution, outstanding);
  if (obstacle) return { isContradicted: true, outstanding, obstacle, statuses: new Map(), unsettled: [] };

  const statuses = reassess(distribution, position, holders, settlements);
  const isContradicted = statuses.size > 0;
  const lines = byHolder(settlements.length > 0 ? distribution.lines : [], holders);
  byHolder(settlements, holders).forEach((own, id) =>
    statuses.set(id, afterSettlements(statuses.get(id) ?? statusOfLines(id, lines.get(id)), own)),
  );
  const unsettled: PayoutStatus[] = [];
  statuses.forEach((status) => status.owed !== 0 && unsettled.push(status));
  return { isContradicted, outstanding, statuses, unsettled };
}

export const settlementsOf = (
  { settlements }: RegisterState,
  { id }: Pick<Distribution, 'id'>,
): Settlement[] => settlements.filter(({ distributionId }) => distributionId === id);

// Dividends, each holder's page and the statement all ask, and a settlement changes one distribution alone.
const lastReviews = cachedByPair(
  (_ledger: Ledger, _holders: Holders) =>
    new WeakMap<Distribution, { review: Review; settlementIds: string }>(),
);
const reviewed = cachedBy((_state: RegisterState) => new Map<Distribution, Review>());

/** Checks the distributions in one pass over the ledger. A ledger with a gap proves nothing, and gives none. */
export function* reviewing(state: RegisterState, distributions = state.distributions): Work<Reviews> {
  const { transactions, authorized, shareholders, gaps } = state;
  if (gaps.length > 0) return new Map();
  const [known, reviews] = [lastReviews(transactions, shareholders), reviewed(state)];
  const replayTo = startReplay(transactions, authorized);
  for (const distribution of earliestDistributionsFirst(distributions)) {
    if (reviews.has(distribution)) continue;
    yield reviews.size / distributions.length;
    const settlements = settlementsOf(state, distribution);
    const settlementIds = settlements.map(({ id }) => id).join();
    if (known.get(distribution)?.settlementIds !== settlementIds) {
      const position = validPosition(replayTo(distribution.recordDate));
      known.set(distribution, {
        settlementIds,
        review: reviewAgainst(position, distribution, shareholders, settlements),
      });
    }
    reviews.set(distribution, known.get(distribution)!.review);
  }
  return new Map(distributions.map((each) => [each, reviews.get(each)!]));
}

/** What one distribution has left unsettled. With an `obstacle`, that is not known. */
export type Debts = Readonly<{ distribution: Distribution }> & Pick<Review, 'unsettled' | 'obstacle'>;

/** Everyone's, or one holder's. Nothing is owed on a dividend before its payment date. */
export const debtsIn = (reviews: Reviews, today: string, holderId?: string): Debts[] =>
  [...reviews].flatMap(([distribution, { obstacle, statuses, ...review }]) => {
    const own = holderId ? statuses.get(holderId) : undefined;
    const unsettled = holderId ? (own?.owed ? [own] : []) : review.unsettled;
    return (obstacle || unsettled.length > 0) && !isPayable(distribution, today)
      ? { distribution, unsettled, obstacle }
      : [];
  });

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
