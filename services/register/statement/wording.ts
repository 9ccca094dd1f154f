// The Statement's sections as they are shown. Shares and dividends each run from the start of the period to its end.
import {
  currencyDecimals,
  formatCount,
  formatDate,
  formatDayAndMonth,
  formatDecimal,
  formatMoney,
  type Marks,
  type Period,
  type PriceTotals,
} from '@/services/rules';

import { countOf } from '../base/wording';
import type { DividendFigures } from './dividends';
import type { Statement } from './statement';

export type StatementFact = Readonly<{ label: string; value?: string; note?: string; isTotal?: boolean }>;
export type StatementSection = Readonly<{ title: string; aside?: string; facts: readonly StatementFact[] }>;

const isZero = (figure: string): boolean => !/[1-9]/.test(figure);
const signed = (figure: string): string => (isZero(figure) || figure.startsWith('−') ? figure : `+${figure}`);
const unlessZero = (figure: string): string | undefined => (isZero(figure) ? undefined : signed(figure));

export function describeStatement(
  statement: Statement,
  { from, to }: Period,
  marks: Marks,
): StatementSection[] {
  const { capitals, treasury } = statement;
  const { currency, parValue } = capitals.at(-1)!;
  const [start, end] = [from, to].map((day) =>
    (from.slice(0, 4) === to.slice(0, 4) ? formatDayAndMonth : formatDate)(day, marks).replace(
      / /g,
      '\u00a0',
    ),
  );
  const count = (shares: number): string => formatCount(shares, marks);
  const bare = (sum: string, code = currency): string => formatDecimal(sum, marks, currencyDecimals(code));
  const money = (sum: string, code: string): string =>
    code === currency ? bare(sum) : formatMoney(sum, code, marks);

  function priced(label: string, { totals, unpriced }: PriceTotals, type: string): StatementFact {
    if (totals.length === 0) return { label, value: unpriced > 0 ? 'Not recorded' : bare('0') };
    const note = unpriced > 0 ? `and ${countOf(unpriced, type, marks)} with no price` : undefined;
    return { label, value: totals.map(([code, sum]) => money(sum, code)).join('\n'), note };
  }
  const authorized = capitals.map((terms, index) => ({
    label: `Authorized capital${capitals.length > 1 ? ` from ${formatDate(index > 0 ? terms.from : from, marks)}` : ''}`,
    value: money(terms.authorizedCapital, terms.currency),
    note: terms.parValue === parValue ? undefined : `at par ${money(terms.parValue, terms.currency)}`,
  }));

  const shares = [
    { label: `Outstanding on ${start}`, value: count(statement.opening) },
    { label: 'Opening balances', value: unlessZero(count(statement.broughtForward)) },
    { label: 'Issued', value: signed(count(statement.issued)) },
    { label: 'Bought back', value: count(-statement.boughtBack) },
    { label: `Outstanding on ${end}`, value: count(statement.closing), isTotal: true },
  ];
  const withTreasury = treasury > 0 ? `with ${countOf(treasury, 'treasury share', marks)}` : undefined;
  const capitalAndPrices = [
    { label: `Issued share capital on ${end}`, value: bare(statement.issuedCapital), note: withTreasury },
    priced('Paid in for shares', statement.paidIn, 'issue'),
    priced('Paid out for buybacks', statement.paidOut, 'buyback'),
    ...authorized,
  ];
  const dividends = statement.dividends.map((figures): StatementSection => {
    const shown = (name: keyof DividendFigures): string => bare(figures[name], figures.currency);
    const overpaid =
      unlessZero(figures.overpaidAtEnd) && `and ${shown('overpaidAtEnd')} overpaid, not yet returned`;
    const facts = [
      { label: `Unpaid on ${start}`, value: shown('unpaidAtStart') },
      { label: 'Declared', value: signed(shown('declared')) },
      { label: 'Corrections to what is due', value: unlessZero(shown('corrections')) },
      { label: 'Paid', value: shown('paid') },
      { label: 'Came back', value: unlessZero(shown('returned')) },
      { label: 'Waived', value: unlessZero(shown('waived')) },
      { label: 'Overpayments', value: unlessZero(shown('overpaid')) },
      { label: `Unpaid on ${end}`, value: shown('unpaidAtEnd'), note: overpaid, isTotal: true },
    ];
    return { title: 'Dividends', aside: figures.currency, facts };
  });
  return [
    { title: 'Shares', facts: shares },
    { title: 'Money', aside: currency, facts: capitalAndPrices },
    ...(dividends.length > 0
      ? dividends
      : [{ title: 'Dividends', facts: [{ label: 'Declared or paid', value: 'None' }] }]),
  ];
}
