// Checks saved distributions against the ledger, and adds up their accounts.
import {
  accountBalance,
  amountsAtRate,
  groupedBy,
  LIMITS,
  startReplay,
  sumOf,
  type AccountRecord,
  type Distribution,
  type Ledger,
  type Position,
  type Work,
} from '@/services/rules';

import type { RegisterState } from '../base/state';
import { currentIdOf } from '../holders/directory';
import { positionOn, validPosition } from '../holders/holdings';
import { hasLedgerGap } from '../ledger/waiting';
import { accountsOf, recordsOn, settlementsAmong, type Account, type Books } from './accounts';
import { agreesWith, correctedDues } from './due';
import { amountIn, distributionById, earliestDistributionsFirst, poolOf, sharesIn } from './payouts';

export type Review = Books &
  Readonly<{
    ledger?: Ledger;
    /** The ledger's figure for the record date, where it now gives other balances than the lines. */
    contradiction?: { outstanding: number };
    /** Why what is due cannot be worked out. The lines stand in for it. */
    obstacle?: 'unknown-basis' | 'past-limit';
    /** Any other account is a line that is unpaid or paid as saved, and so cannot be waived or overpaid. */
    irregular: readonly Account[];
    /** The sum of each payment, and of each return, which is below 0. */
    moved: readonly Readonly<{ date: string; amountMinor: number }>[];
  }>;

function obstacleTo(distribution: Distribution, outstanding: number): Review['obstacle'] {
  const { basis, currencyDecimals, lines } = distribution;
  if (basis.rate)
    return amountsAtRate(basis.rate, currencyDecimals, [outstanding])[0] > LIMITS.count
      ? 'past-limit'
      : undefined;
  // Over the same shares outstanding, or none, a rate and its pool come to the same sum.
  const isSameSum = outstanding === 0 || outstanding === sumOf(lines, sharesIn);
  return basis.kind === 'unknown' && !isSameSum ? 'unknown-basis' : undefined;
}

// A tick changes one dividend. With 6,000 holders on Hermes, checking that one takes 10 ms, and all 20 of them
// take 150 ms, or 2 s if all are contradicted.
const lastReviews = new WeakMap<Distribution, Review>();

/** While transactions are missing there is no ledger to check against, and the lines are taken to be right. */
const soundLedger = (state: RegisterState): Ledger | undefined =>
  hasLedgerGap(state) ? undefined : state.transactions;

function keptReview(
  state: RegisterState,
  distribution: Distribution,
  records: AccountRecord[],
): Review | undefined {
  const last = lastReviews.get(distribution);
  const isCurrent =
    last?.holders === state.shareholders &&
    last.ledger === soundLedger(state) &&
    last.records.length === records.length &&
    last.records.every((record, index) => record === records[index]);
  return isCurrent ? last : undefined;
}

function newReview(
  state: RegisterState,
  distribution: Distribution,
  records: AccountRecord[],
  position: Position,
): Review {
  const [holders, ledger] = [state.shareholders, soundLedger(state)];
  const contradiction =
    ledger && !agreesWith(position, distribution, holders)
      ? { outstanding: position.outstanding }
      : undefined;
  const obstacle = contradiction && obstacleTo(distribution, position.outstanding);
  const dues =
    contradiction && !obstacle ? correctedDues(distribution, position, holders, records) : new Map();
  const books = { distribution, records, holders, dues };

  const irregularIds = new Set(dues.keys());
  const moved = settlementsAmong(records).flatMap((settlement) => {
    settlement.amounts.forEach(({ shareholderId }) => irregularIds.add(currentIdOf(holders, shareholderId)));
    const ofLines = sumOf(settlement.lines, (range) => sumOf(distribution.lines.slice(...range), amountIn));
    const amountMinor = ofLines + sumOf(settlement.amounts, amountIn);
    return settlement.kind === 'waived' ? [] : { date: settlement.date, amountMinor };
  });
  const irregular = irregularIds.size > 0 ? [...accountsOf(books, irregularIds).values()] : [];
  const review = { ...books, ledger, contradiction, obstacle, irregular, moved };
  lastReviews.set(distribution, review);
  return review;
}

export function reviewOf(state: RegisterState, id: string): Review {
  const distribution = distributionById(state, id)!;
  const records = recordsOn(state, distribution);
  const kept = keptReview(state, distribution, records);
  return kept ?? newReview(state, distribution, records, positionOn(state, distribution.recordDate));
}

/** Checks every distribution in one pass over the ledger, the earliest first. */
export function* reviewing(state: RegisterState): Work<readonly Review[]> {
  const recordsById = groupedBy(state.settlements, ({ distributionId }) => distributionId);
  const replayTo = startReplay(state.transactions, state.authorized);
  const reviews: Review[] = [];
  let checked = 0;
  for (const distribution of earliestDistributionsFirst(state.distributions)) {
    const records = recordsById.get(distribution.id) ?? [];
    const kept = keptReview(state, distribution, records);
    // One changed dividend, as after a tick, is done without a pause, so that the screen keeps its figures.
    if (!kept && checked++ > 0) yield;
    reviews.push(
      kept ?? newReview(state, distribution, records, validPosition(replayTo(distribution.recordDate))),
    );
  }
  return reviews;
}

/** In minor units, and none below 0. Due + overpaid + writtenOff = paid + waived + unpaid. */
export type DividendTotals = Readonly<
  Record<'due' | 'paid' | 'waived' | 'unpaid' | 'overpaid' | 'writtenOff', number>
>;

/** Counts the items whose date `isCounted`. What is unpaid is never netted against what was overpaid. */
export function totalsOf(review: Review, isCounted?: (date: string) => boolean): DividendTotals {
  let [due, waived, overpaid, writtenOff] = [poolOf(review.distribution), 0, 0, 0];
  review.irregular.forEach((account) => {
    const history = isCounted
      ? account.history.filter((item) => item.kind === 'merged' || isCounted(item.settlement.date))
      : account.history;
    const balance = history.length < account.history.length ? accountBalance(history, account.due) : account;
    due += account.due - account.saved;
    waived += Math.max(balance.waived, 0);
    writtenOff += Math.max(-balance.waived, 0);
    overpaid += Math.max(-balance.owed, 0);
  });
  const paid = sumOf(review.moved, ({ date, amountMinor }) =>
    isCounted?.(date) === false ? 0 : amountMinor,
  );
  return { due, paid, waived, overpaid, writtenOff, unpaid: due - paid - waived + overpaid + writtenOff };
}
