import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Fact } from '@/components/base/Fact';
import { Surface } from '@/components/base/Surface';
import { useFigures } from '@/hooks/base/useFigures';
import { describeShareAmount, type Allotment } from '@/services/register';
import { valueOfShares, type Price } from '@/services/rules';
import { space } from '@/theme';

type Props = { allotment: Allotment; outstanding: number; price?: Price };

export function AllotmentFigures({ allotment, outstanding, price }: Props): ReactElement {
  const { count, countOf, money, marks } = useFigures();
  const { offer, total, recipients, notTakenUp, dropped } = allotment;
  return (
    <Surface style={styles.card}>
      <Fact label={`To ${countOf(recipients, 'holder')}`} value={countOf(total, 'new share')} />
      <Fact label="Fractions dropped" value={describeShareAmount(dropped, offer.ratio, marks)} />
      {notTakenUp > 0 && <Fact label="Not taken up" value={countOf(notTakenUp, 'share')} />}
      <Fact label="Total price" value={price && money(valueOfShares(total, price.amount), price.currency)} />
      <Fact label="Outstanding afterwards" value={count(BigInt(outstanding) + BigInt(total))} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.tight, paddingVertical: space.medium },
});
