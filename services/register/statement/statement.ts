// The company's and each holder's figures for a period.
import {
  balanceOf,
  capitalsIn,
  countThrough,
  countUntil,
  flowsIn,
  lastEntryDateBefore,
  noFlow,
  priceTotalsOf,
  startReplay,
  sumOf,
  totalsByCurrency,
  valueOfShares,
  without,
  type CapitalPeriod,
  type CurrencyAmount,
  type Flow,
  type HolderIdentity,
  type Ledger,
  type Period,
  type PriceTotals,
  type SearchTerms,
  type TransactionType,
} from '@/services/rules';

import type { RegisterState } from '../base/state';
import { payeeById } from '../dividends/accounts';
import { isInRegister, payeeTermsOf } from '../dividends/lists';
import { inCurrency } from '../dividends/payouts';
import type { Review } from '../dividends/review';
import { idsOf } from '../holders/directory';
import { validPosition } from '../holders/holdings';
import { isJoiningDateKnown, openingBalancesOf } from '../ledger/openingBalances';
import { dividendFigures, receiptsByPayee, type DividendFigures, type Receipts } from './dividends';

/** Opening + broughtForward + sharesIn − sharesOut = closing. */
export type StatementLine = Readonly<{
  /** Someone who was paid and has been deleted since is known by name and number alone. */
  holder: HolderIdentity;
  opening: number;
  /** Their opening balances within the period. */
  broughtForward: number;
  flow: Flow;
  closing: number;
  /** Someone who came and went within the period has done both. */
  hasJoined: boolean;
  hasLeft: boolean;
  /** Their own, and those of duplicates merged into them. */
  receipts: readonly Receipts[];
}>;

export type Statement = Readonly<{
  /** The shares outstanding. */
  opening: number;
  broughtForward: number;
  issued: number;
  boughtBack: number;
  closing: number;
  /** At the end, at par, treasury shares included. */
  issuedCapital: string;
  treasury: number;
  paidIn: PriceTotals;
  paidOut: PriceTotals;
  capitals: readonly CapitalPeriod[];
  dividends: readonly DividendFigures[];
  reviews: readonly Review[];
  /** Everyone who held shares or was paid in the period, by name. */
  lines: readonly StatementLine[];
}>;

const ofType = (entries: Ledger, type: TransactionType): Ledger =>
  entries.filter((entry) => entry.type === type);
const sharesOf = (entries: Ledger): number => sumOf(entries, ({ quantity }) => quantity);

/** One replay gives both ends of the period. `reviews` are those of every dividend. */
export function statementFor(state: RegisterState, period: Period, reviews: readonly Review[]): Statement {
  const { transactions, shareholders } = state;
  const replayTo = startReplay(transactions, state.authorized);
  const start = validPosition(replayTo(lastEntryDateBefore(transactions, period.from)));
  const end = validPosition(replayTo(period.to));
  const entries = transactions.slice(
    countUntil(transactions, period.from),
    countThrough(transactions, period.to),
  );
  const balances = openingBalancesOf(state).filter(({ date }) => period.from <= date && date <= period.to);
  const dealings = without(entries, balances);
  const [forwarded, flows] = [flowsIn(balances), flowsIn(dealings)];
  const receiptsById = receiptsByPayee(reviews, period);
  const none = noFlow();

  function lineOf(holder: StatementLine['holder']): StatementLine {
    const flow = flows.get(holder.id) ?? none;
    const own = forwarded.get(holder.id) ?? none;
    const opening = balanceOf(start, holder.id);
    const closing = balanceOf(end, holder.id);
    const broughtForward = Number(own.sharesIn) - Number(own.sharesOut);
    const heldBefore = opening > 0 || own.issues.some((entry) => !isJoiningDateKnown(state, entry));
    const hasJoined = !heldBefore && (flow.sharesIn > 0 || broughtForward > 0);
    const hasLeft = closing === 0 && flow.sharesOut > 0;
    const ids = (isInRegister(holder) ? idsOf(holder) : [holder.id]).filter((id) => receiptsById.has(id));
    const receipts = ids.map((id) => receiptsById.get(id)!);
    ids.forEach((id) => receiptsById.delete(id));
    return { holder, opening, broughtForward, flow, closing, hasJoined, hasLeft, receipts };
  }
  const lines = shareholders
    .map(lineOf)
    .filter(
      (line) =>
        line.opening > 0 || line.broughtForward > 0 || line.flow.sharesIn > 0 || line.receipts.length > 0,
    );

  const [issues, buybacks] = [ofType(dealings, 'issue'), ofType(dealings, 'buyback')];
  const capitals = capitalsIn(state.capital!, period);
  return {
    opening: start.outstanding,
    broughtForward: sharesOf(ofType(balances, 'issue')) - sharesOf(ofType(balances, 'buyback')),
    issued: sharesOf(issues),
    boughtBack: sharesOf(buybacks),
    closing: end.outstanding,
    issuedCapital: valueOfShares(end.issued, capitals.at(-1)!.parValue),
    treasury: end.treasury,
    paidIn: priceTotalsOf(issues),
    paidOut: priceTotalsOf(buybacks),
    capitals,
    dividends: dividendFigures(reviews, period),
    reviews,
    lines: lines.concat([...receiptsById.keys()].map((id) => lineOf(payeeById(state, id)))),
  };
}

/** What a holder was paid in the period, less what came back. */
export function dividendsPaidTo({ receipts }: StatementLine, { reviews }: Statement): CurrencyAmount[] {
  const amounts = receipts.flatMap((own) =>
    own.map((minor, index) => inCurrency(reviews[index].distribution, minor)),
  );
  return totalsByCurrency(amounts).filter(([, total]) => total !== '0');
}

export const statementTermsOf = ({ holder }: StatementLine): SearchTerms => payeeTermsOf(holder);
