// The company's and each holder's figures for a period.
import {
  balanceOf,
  capitalIn,
  flowsIn,
  lastEntryDateBefore,
  noFlow,
  priceTotalsOf,
  searchTerms,
  startReplay,
  totalsByCurrency,
  type CapitalInPeriod,
  type CurrencyAmount,
  type Distribution,
  type Flow,
  type HolderIdentity,
  type Period,
  type PriceTotals,
  type SearchTerms,
  type Shareholder,
  type Work,
} from '@/services/rules';

import type { RegisterState } from '../base/state';
import {
  asPayments,
  hasMovedMoney,
  isPayable,
  paymentDateOf,
  totalsOf,
  type Payment,
} from '../dividends/payments';
import { payeeOf } from '../dividends/payouts';
import { survivorsByMergedId } from '../holders/directory';
import { validPosition } from '../holders/holdings';
import { identityTermsOf } from '../holders/search';

export type StatementLine = Readonly<
  Flow & {
    /** Someone who was paid and has been deleted since is known from the snapshot alone. */
    holder: Shareholder | HolderIdentity;
    opening: number;
    closing: number;
    /** The money that dividends moved. */
    payments: readonly Payment[];
  }
>;

type Standing = Readonly<{ outstanding: number; holders: number }>;

export type Statement = Readonly<{
  start: Standing;
  end: Standing;
  issued: number;
  boughtBack: number;
  paidIn: PriceTotals;
  paidOut: PriceTotals;
  capital: CapitalInPeriod;
  dividendsPaid: readonly CurrencyAmount[];
  /** At the end of the period. */
  dividendsPayable: readonly CurrencyAmount[];
  /** Everyone who held shares or was paid in the period, by name. */
  lines: readonly StatementLine[];
}>;

const isWithin = ({ from, to }: Period, date: string): boolean => from <= date && date <= to;

export const distributionsIn = ({ distributions }: RegisterState, period: Period): Distribution[] =>
  distributions.filter((each) => isWithin(period, paymentDateOf(each)));

const poolsOf = (distributions: readonly Distribution[]): CurrencyAmount[] =>
  distributions.map(({ currency, pool }) => [currency, pool]);

function lineOfDeleted(payments: Payment[]): StatementLine {
  const holder = payeeOf(payments[payments.length - 1].record);
  return { ...noFlow(), holder, opening: 0, closing: 0, payments };
}

/** One replay gives both ends of the period. Dividends count on the days on which their money moved. */
export function* statementFor(state: RegisterState, period: Period, today: string): Work<Statement> {
  const { transactions, shareholders } = state;
  const replayTo = startReplay(transactions, state.authorized);
  const start = validPosition(replayTo(lastEntryDateBefore(transactions, period.from)));
  const end = validPosition(replayTo(period.to));
  yield 0;
  const flows = flowsIn(transactions, period);

  const paid = distributionsIn(state, period).filter((each) => !isPayable(each, today));
  const payable = state.distributions.filter(
    (each) => each.recordDate <= period.to && (isPayable(each, period.to) || isPayable(each, today)),
  );
  const settled = asPayments(
    state,
    state.settlements.filter(({ date }) => isWithin(period, date)),
  ).filter((each) => hasMovedMoney(each, today));
  const survivors = survivorsByMergedId(shareholders);
  const paymentsById = new Map<string, Payment[]>();
  function count(payment: Payment): void {
    const id = survivors.get(payment.record.shareholderId) ?? payment.record.shareholderId;
    (paymentsById.get(id) ?? paymentsById.set(id, []).get(id)!).push(payment);
  }
  for (const distribution of paid) {
    yield 0;
    distribution.lines.forEach((record) => count({ distribution, record }));
  }
  settled.forEach(count);

  const lines: StatementLine[] = [];
  const none = noFlow();
  shareholders.forEach((holder) => {
    const opening = balanceOf(start, holder.id);
    const { sharesIn, sharesOut, issues, buybacks } = flows.get(holder.id) ?? none;
    const payments = paymentsById.get(holder.id) ?? [];
    paymentsById.delete(holder.id);
    if (opening > 0 || sharesIn > 0 || payments.length > 0) {
      lines.push({
        holder,
        opening,
        sharesIn,
        sharesOut,
        issues,
        buybacks,
        closing: balanceOf(end, holder.id),
        payments,
      });
    }
  });

  return {
    start: { outstanding: start.outstanding, holders: lines.filter(({ opening }) => opening > 0).length },
    end: { outstanding: end.outstanding, holders: lines.filter(({ closing }) => closing > 0).length },
    issued: end.issued - start.issued,
    boughtBack: end.treasury - start.treasury,
    paidIn: priceTotalsOf(lines.flatMap(({ issues }) => issues)),
    paidOut: priceTotalsOf(lines.flatMap(({ buybacks }) => buybacks)),
    capital: capitalIn(state.capital!, period),
    dividendsPaid: totalsByCurrency([...poolsOf(paid), ...totalsOf(settled)]),
    dividendsPayable: totalsByCurrency(poolsOf(payable)),
    lines: lines.concat([...paymentsById.values()].map(lineOfDeleted)),
  };
}

/** Someone who came and went within the period has both joined and left. */
export const STATEMENT_FILTERS = {
  all: (): boolean => true,
  changed: ({ sharesIn, sharesOut }: StatementLine): boolean => sharesIn > 0 || sharesOut > 0,
  joined: ({ opening, sharesIn }: StatementLine): boolean => opening === 0 && sharesIn > 0,
  left: ({ closing, sharesOut }: StatementLine): boolean => closing === 0 && sharesOut > 0,
};

export const isInRegister = (holder: StatementLine['holder']): holder is Shareholder => 'createdAt' in holder;

export const statementTermsOf = ({ holder }: StatementLine): SearchTerms =>
  isInRegister(holder)
    ? identityTermsOf(holder)
    : searchTerms({ codes: [holder.registrationNumber], names: [holder.name] });

/** Whether a holder came or went, judged by the two ends of the period. */
export function describeMembership(line: StatementLine): string | undefined {
  if (!isInRegister(line.holder)) return 'Deleted';
  const [joined, left] = [STATEMENT_FILTERS.joined(line), STATEMENT_FILTERS.left(line)];
  if (joined) return left ? 'Joined and left' : 'Joined';
  return left ? 'Left' : undefined;
}
