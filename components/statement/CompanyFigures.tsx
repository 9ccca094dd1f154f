import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Fact } from '@/components/base/Fact';
import { Surface } from '@/components/base/Surface';
import { useFigures } from '@/hooks/base/useFigures';
import type { Statement } from '@/services/register';
import { space } from '@/theme';

export function CompanyFigures({ statement }: { statement: Statement }): ReactElement {
  const { count, money } = useFigures();
  const { start, end, issued, boughtBack, dividends } = statement;
  const paid = dividends.map(([currency, total]) => money(total, currency));
  return (
    <Surface style={styles.card}>
      <Fact label="Outstanding at the start" value={count(start.outstanding)} />
      <Fact label="Issued" value={count(issued)} />
      <Fact label="Bought back" value={count(boughtBack)} />
      <Fact label="Outstanding at the end" value={count(end.outstanding)} />
      <Fact label="Holders at the start" value={count(start.holders)} />
      <Fact label="Holders at the end" value={count(end.holders)} />
      <Fact label="Dividends paid" value={paid.join('\n') || 'None'} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.tight, paddingVertical: space.medium },
});
