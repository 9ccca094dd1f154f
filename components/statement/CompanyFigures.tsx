import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Fact } from '@/components/base/Fact';
import { Surface } from '@/components/base/Surface';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { describeCapital, describePriceTotals, type Statement } from '@/services/register';
import { isEarliest, type CapitalTerms } from '@/services/rules';
import { space } from '@/theme';

export function CompanyFigures({ statement }: { statement: Statement }): ReactElement {
  const { count, totals, marks } = useFigures();
  const profile = useRegisterState().capital!;
  const { start, end, issued, boughtBack, paidIn, paidOut, capital, dividendsPaid, dividendsPayable } =
    statement;
  const capitalFact = (label: string, terms: CapitalTerms): ReactElement => (
    <Fact key={label} label={label} value={describeCapital(terms, marks, '\n')} />
  );
  return (
    <>
      <Surface style={styles.card}>
        <Fact label="Outstanding at the start" value={count(start.outstanding)} />
        <Fact label="Issued" value={count(issued)} />
        <Fact label="Paid in" value={describePriceTotals(paidIn, 'issue', marks)} />
        <Fact label="Bought back" value={count(boughtBack)} />
        <Fact label="Paid out" value={describePriceTotals(paidOut, 'buyback', marks)} />
        <Fact label="Outstanding at the end" value={count(end.outstanding)} />
        <Fact label="Holders at the start" value={count(start.holders)} />
        <Fact label="Holders at the end" value={count(end.holders)} />
        <Fact label="Dividends paid" value={totals(dividendsPaid) || 'None'} />
        <Fact label="Dividends payable at the end" value={totals(dividendsPayable)} />
      </Surface>
      <Surface style={styles.card}>
        {capitalFact('Capital at the start', capital.start)}
        {capital.changes.map(({ date, terms }) => capitalFact(`From ${date}`, terms))}
        {capitalFact('Capital at the end', capital.end)}
        {isEarliest(profile, capital.start) && (
          <AppText kind="small" muted>
            The first is the earliest capital on record.
          </AppText>
        )}
      </Surface>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.tight, paddingVertical: space.medium },
});
