import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Fact } from '@/components/base/Fact';
import { Heading } from '@/components/base/Heading';
import { Notice } from '@/components/base/Notice';
import { Surface } from '@/components/base/Surface';
import { useFigures } from '@/hooks/base/useFigures';
import type { DividendFigures, Statement } from '@/services/register';
import {
  currencyDecimals,
  formatDayAndMonth,
  formatDecimal,
  type CapitalTerms,
  type Period,
  type PriceTotals,
} from '@/services/rules';
import { space } from '@/theme';

function Section({
  title,
  aside,
  children,
}: {
  title: string;
  aside?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <>
      <Heading text={title} aside={aside} />
      <Surface style={styles.card}>{children}</Surface>
    </>
  );
}

/** Shares, money and dividends. The first and the last each run from the start of the period to its end. */
export function CompanyFigures({
  statement,
  period,
}: {
  statement: Statement;
  period: Period;
}): ReactElement {
  const { count, countOf, date, money, marks } = useFigures();
  const { opening, broughtForward, issued, boughtBack, closing, treasury, capital, dividends } = statement;
  const isOneYear = period.from.slice(0, 4) === period.to.slice(0, 4);
  const [start, end] = [period.from, period.to].map((day) =>
    isOneYear ? formatDayAndMonth(day, marks) : date(day),
  );
  const { currency } = capital.end;

  const bare = (amount: string, code: string): string => formatDecimal(amount, marks, currencyDecimals(code));
  const amount = (sum: string, code: string): string =>
    code === currency ? bare(sum, code) : money(sum, code);
  const signed = (figure: string): string => (/^(−|[^1-9]*$)/.test(figure) ? figure : `+${figure}`);

  const priced = (label: string, { totals, unpriced }: PriceTotals, type: string): ReactElement => (
    <Fact
      label={label}
      value={
        totals.map(([code, sum]) => amount(sum, code)).join('\n') ||
        (unpriced ? 'Not recorded' : bare('0', currency))
      }
      note={unpriced && totals.length ? `${countOf(unpriced, type)} with no price left out` : undefined}
    />
  );
  const authorized = (label: string, terms: CapitalTerms): ReactElement => (
    <Fact
      key={label}
      label={label}
      value={amount(terms.authorizedCapital, terms.currency)}
      note={capital.changes.length > 0 ? `par ${amount(terms.parValue, terms.currency)}` : undefined}
    />
  );

  function dividendSection(figures: DividendFigures): ReactElement {
    const value = (name: keyof DividendFigures): string => bare(figures[name], figures.currency);
    const ifAny = (name: keyof DividendFigures): string | undefined =>
      figures[name] === '0' ? undefined : signed(value(name));
    return (
      <Section key={figures.currency} title="Dividends" aside={figures.currency}>
        <Fact label={`Unpaid on ${start}`} value={value('unpaidAtStart')} />
        <Fact label="Declared" value={signed(value('declared'))} />
        <Fact label="Corrections to what is due" value={ifAny('corrections')} />
        <Fact label="Paid" value={value('paid')} />
        <Fact label="Came back" value={ifAny('returned')} />
        <Fact label="Waived" value={ifAny('waived')} />
        <Fact label="Overpayments" value={ifAny('overpaid')} />
        <Fact
          isTotal
          label={`Unpaid on ${end}`}
          value={value('unpaidAtEnd')}
          note={ifAny('overpaidAtEnd') && `and ${value('overpaidAtEnd')} overpaid, not yet returned`}
        />
      </Section>
    );
  }

  const unknown = statement.reviews.find(
    (each) => each.obstacle && each.distribution.recordDate <= period.to,
  );
  return (
    <>
      <Section title="Shares">
        <Fact label={`Outstanding on ${start}`} value={count(opening)} />
        <Fact label="Opening balances" value={broughtForward ? signed(count(broughtForward)) : undefined} />
        <Fact label="Issued" value={signed(count(issued))} />
        <Fact label="Bought back" value={count(-boughtBack)} />
        <Fact isTotal label={`Outstanding on ${end}`} value={count(closing)} />
      </Section>
      <Section title="Money" aside={currency}>
        <Fact
          label={`Issued share capital on ${end}`}
          value={bare(statement.issuedCapital, currency)}
          note={treasury > 0 ? `with ${countOf(treasury, 'treasury share')}` : undefined}
        />
        {priced('Paid in for shares', statement.paidIn, 'issue')}
        {priced('Paid out for buybacks', statement.paidOut, 'buyback')}
        {authorized(`Authorized capital${capital.changes.length > 0 ? ' at first' : ''}`, capital.start)}
        {capital.changes.map((change) =>
          authorized(`Authorized capital from ${date(change.date)}`, change.terms),
        )}
      </Section>
      {dividends.map(dividendSection)}
      {dividends.length === 0 && <Heading text="Dividends" aside="None in this period" />}
      {unknown && (
        <Notice
          tone="amber"
          text={`What is due for ${date(unknown.distribution.recordDate)} is not known. Open it on Dividends.`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.tight + space.hair, padding: space.medium },
});
