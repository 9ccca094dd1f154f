import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/base/Badge';
import { Button, IconButton } from '@/components/base/Button';
import { FoldedText } from '@/components/base/FoldedText';
import { Row } from '@/components/base/Row';
import { useFigures } from '@/hooks/base/useFigures';
import { SHORT_DISTRIBUTION } from '@/hooks/dividends/useDividendList';
import { payoutSummaryOf } from '@/services/register';
import { formatMoney, type Distribution, type Position } from '@/services/rules';
import { space, tones } from '@/theme';

import { DueNote } from './Due';
import { PerShare } from './PerShare';

type Props = {
  distribution: Distribution;
  isExpanded: boolean;
  /** Whether only the lines that differ are shown. */
  isNarrowed: boolean;
  /** What the ledger now gives for the record date, if that contradicts the lines. */
  position?: Position;
  onToggle(): void;
  onToggleNarrowed(): void;
  onDelete(pool: string): void;
};

function explanationOf({ outstanding }: Position, recordDate: string): string {
  return outstanding === 0
    ? `No shares were outstanding on ${recordDate} after all, so nothing was due.`
    : 'The lines are as they were saved. Beneath each that differs is what the same pool gives now. The differences sum to zero.';
}

export function DistributionHead({
  distribution,
  isExpanded,
  isNarrowed,
  position,
  onToggle,
  onToggleNarrowed,
  onDelete,
}: Props): ReactElement {
  const { marks, countOf } = useFigures();
  const { recordDate, paymentDate, lines, note } = distribution;
  const pool = formatMoney(distribution.pool, distribution.currency, marks, distribution.currencyDecimals);
  const row = (
    <Row
      badge={<Badge tone={position ? 'amber' : 'green'} icon={isExpanded ? 'chevron-up' : 'chevron-down'} />}
      title={recordDate}
      lines={[countOf(lines.length, 'recipient'), paymentDate && `Payment date ${paymentDate}`]}
      note={isExpanded ? undefined : note}
      figure={pool}
      expanded={isExpanded}
      onPress={onToggle}
    />
  );
  return (
    <View style={styles.head}>
      {position ? (
        <DueNote
          title="The ledger now gives other holdings"
          text={isExpanded ? explanationOf(position, recordDate) : undefined}
        >
          {row}
        </DueNote>
      ) : (
        row
      )}
      {isExpanded && position && lines.length > SHORT_DISTRIBUTION && (
        <Button
          look="quiet"
          label={isNarrowed ? 'Show all lines' : 'Show only the differences'}
          onPress={onToggleNarrowed}
        />
      )}
      {isExpanded && (
        <View style={[styles.indented, styles.beside]}>
          <View style={styles.terms}>
            <FoldedText label="Note" text={note} />
            <PerShare terms={payoutSummaryOf(distribution)} />
          </View>
          <IconButton
            label="Delete distribution"
            icon="trash-outline"
            color={tones.red.ink}
            onPress={() => onDelete(pool)}
          />
        </View>
      )}
    </View>
  );
}

/** Sets what belongs to an expanded distribution in from its head. */
export function Indented({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.indented}>{children}</View>;
}

const styles = StyleSheet.create({
  head: { gap: space.small },
  indented: { marginLeft: space.gutter },
  beside: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  terms: { flex: 1, gap: space.small },
});
