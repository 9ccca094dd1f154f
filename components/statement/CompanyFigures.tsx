import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Fact } from '@/components/base/Fact';
import { Surface } from '@/components/base/Surface';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { describeCapital, describePriceTotals, type Statement } from '@/services/register';
import { isEarliest } from '@/services/rules';
import { space } from '@/theme';

export function CompanyFigures({ statement }: { statement: Statement }): ReactElement {
  const { count, totals, marks } = useFigures();
  const profile = useRegisterState().capital!;
  const { start, end, issued, boughtBack, paidIn, paidOut, capital, dividendsPaid, dividendsPayable } =
    statement;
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
        <Fact label="Dividends payable" value={totals(dividendsPayable)} />
      </Surface>
      <Surface style={styles.card}>
        <Fact
          label={capital.changes.length > 0 ? 'Capital at the start' : 'Capital at the start and the end'}
          value={describeCapital(capital.start, marks)}
        />
        {capital.changes.map(({ date, terms }) => (
          <Fact
            key={date}
            label={terms === capital.end ? `From ${date} to the end` : `From ${date}`}
            value={describeCapital(terms, marks)}
          />
        ))}
        {isEarliest(profile, capital.start) && (
          <AppText kind="small" muted>
            No earlier capital is recorded.
          </AppText>
        )}
      </Surface>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.tight, paddingVertical: space.medium },
});
