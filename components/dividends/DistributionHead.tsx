import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/base/Badge';
import { FoldedText } from '@/components/base/FoldedText';
import { Row } from '@/components/base/Row';
import { useFigures } from '@/hooks/base/useFigures';
import {
  describeBasis,
  describeDebts,
  isPayable,
  paymentDateOf,
  payoutSummaryOf,
  type Review,
} from '@/services/register';
import { formatMoney, type Distribution } from '@/services/rules';
import { space } from '@/theme';

import { PerShare } from './PerShare';
import { RowNote } from './StatusNote';

type Props = {
  distribution: Distribution;
  review?: Review;
  isExpanded: boolean;
  today: string;
  onToggle(): void;
  /** What follows the terms while it is expanded. */
  children: ReactNode;
};

export function DistributionHead({
  distribution,
  review,
  isExpanded,
  today,
  onToggle,
  children,
}: Props): ReactElement {
  const { marks, countOf } = useFigures();
  const { recordDate, paymentDate, lines, note, pool, currency, currencyDecimals } = distribution;
  const payable = isPayable(distribution, today);
  const warning = useMemo(() => {
    if (!review) return '';
    if (payable || review.obstacle)
      return review.isContradicted ? 'The holdings have changed since it was declared' : '';
    return describeDebts([{ distribution, unsettled: review.unsettled }], marks).join('\n');
  }, [distribution, review, payable, marks]);

  return (
    <View style={styles.head}>
      <RowNote
        tone={warning ? 'amber' : 'grey'}
        title={warning}
        text={isExpanded && review ? describeBasis(distribution, review, marks) : undefined}
      >
        <Row
          badge={
            <Badge
              tone={warning ? 'amber' : payable ? 'blue' : 'green'}
              icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            />
          }
          title={recordDate}
          lines={[
            countOf(lines.length, 'recipient'),
            payable ? `Payable on ${paymentDateOf(distribution)}` : paymentDate && `Paid on ${paymentDate}`,
          ]}
          note={isExpanded ? undefined : note}
          figure={formatMoney(pool, currency, marks, currencyDecimals)}
          expanded={isExpanded}
          onPress={onToggle}
        />
      </RowNote>
      {isExpanded && (
        <Indented>
          <FoldedText label="Note" text={note} />
          <PerShare terms={payoutSummaryOf(distribution)} />
          {children}
        </Indented>
      )}
    </View>
  );
}

/** Sets what belongs to an expanded distribution in from its head. */
export function Indented({ children }: { children: ReactNode }): ReactElement {
  return <View style={[styles.head, styles.indented]}>{children}</View>;
}

const styles = StyleSheet.create({
  head: { gap: space.small },
  indented: { marginLeft: space.gutter },
});
