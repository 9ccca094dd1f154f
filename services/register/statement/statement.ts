// The company's and each holder's figures for a period.
import {
  balanceOf,
  eveOf,
  flowsIn,
  searchTerms,
  startReplay,
  type Distribution,
  type Flow,
  type HolderIdentity,
  type Period,
  type SearchTerms,
  type Shareholder,
  type Work,
} from '@/services/rules';

import { validPosition } from '../capTable/holdings';
import { paidOn, payeeOf, totalsByCurrency, type CurrencyAmount, type Payment } from '../dividends/payouts';
import { currentIdOf } from '../holders/directory';
import { identityTermsOf } from '../holders/search';
import type { Holders, RegisterState } from '../state';

export type StatementLine = Readonly<
  Flow & {
    /** Someone who was paid and has been deleted since is known from the snapshot alone. */
    holder: Shareholder | HolderIdentity;
    opening: number;
    closing: number;
    payments: readonly Payment[];
  }
>;

type Standing = Readonly<{ outstanding: number; holders: number }>;

export type Statement = Readonly<{
  start: Standing;
  end: Standing;
  issued: number;
  boughtBack: number;
  dividends: readonly CurrencyAmount[];
  /** Everyone who held shares or was paid in the period, by name. */
  lines: readonly StatementLine[];
}>;

const NO_FLOW: Flow = { sharesIn: 0, sharesOut: 0 };

function* paymentsByHolder(paid: readonly Distribution[], holders: Holders): Work<Map<string, Payment[]>> {
  const payments = new Map<string, Payment[]>();
  for (const distribution of paid) {
    yield 0;
    for (const line of distribution.lines) {
      const id = currentIdOf(holders, line.shareholderId);
      (payments.get(id) ?? payments.set(id, []).get(id)!).push({ distribution, line });
    }
  }
  return payments;
}

function lineOfDeleted(payments: Payment[]): StatementLine {
  const holder = payeeOf(payments[payments.length - 1].line);
  return { ...NO_FLOW, holder, opening: 0, closing: 0, payments };
}

/** One replay gives both ends of the period. Dividends count on their payment dates. */
export function* statementFor(state: RegisterState, period: Period): Work<Statement> {
  const { transactions, shareholders } = state;
  const replayTo = startReplay(transactions, state.authorized);
  const start = validPosition(replayTo(eveOf(transactions, period)));
  const end = validPosition(replayTo(period.to));
  const flows = flowsIn(transactions, period);
  const paid = state.distributions.filter((each) => period.from <= paidOn(each) && paidOn(each) <= period.to);
  const unclaimed = yield* paymentsByHolder(paid, shareholders);

  const lines: StatementLine[] = [];
  let [holdersAtStart, holdersAtEnd] = [0, 0];
  for (const holder of shareholders) {
    const opening = balanceOf(start, holder.id);
    const closing = balanceOf(end, holder.id);
    const { sharesIn, sharesOut } = flows.get(holder.id) ?? NO_FLOW;
    const payments = unclaimed.get(holder.id) ?? [];
    unclaimed.delete(holder.id);
    if (opening > 0) holdersAtStart++;
    if (closing > 0) holdersAtEnd++;
    if (opening > 0 || sharesIn > 0 || payments.length > 0) {
      lines.push({ holder, opening, sharesIn, sharesOut, closing, payments });
    }
  }

  return {
    start: { outstanding: start.outstanding, holders: holdersAtStart },
    end: { outstanding: end.outstanding, holders: holdersAtEnd },
    issued: end.issued - start.issued,
    boughtBack: end.treasury - start.treasury,
    dividends: totalsByCurrency(paid.map(({ currency, pool }) => [currency, pool])),
    lines: lines.concat([...unclaimed.values()].map(lineOfDeleted)),
  };
}

export const hasChanged = ({ sharesIn, sharesOut }: StatementLine): boolean => sharesIn > 0 || sharesOut > 0;

export const isInRegister = (holder: StatementLine['holder']): holder is Shareholder => 'createdAt' in holder;

export const statementTermsOf = ({ holder }: StatementLine): SearchTerms =>
  isInRegister(holder)
    ? identityTermsOf(holder)
    : searchTerms({ codes: [holder.registrationNumber], names: [holder.name] });

/** Whether a holder came or went, judged by the two ends of the period. */
export function describeMembership(line: StatementLine): string | undefined {
  if (!isInRegister(line.holder)) return 'Deleted';
  if (line.opening > 0) return line.closing > 0 ? undefined : 'Left';
  if (line.closing > 0) return 'Joined';
  return hasChanged(line) ? 'Joined and left' : undefined;
}
