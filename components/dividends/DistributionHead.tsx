import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/base/Badge';
import { IconButton } from '@/components/base/Button';
import { Row } from '@/components/base/Row';
import { useFigures } from '@/hooks/useFigures';
import { termsOf } from '@/services/register';
import { formatMoney, type Distribution } from '@/services/rules';
import { space, tones } from '@/theme';

import { RoundingRule } from './PayoutRow';

type Props = {
  distribution: Distribution;
  expanded: boolean;
  onToggle(): void;
  onDelete(pool: string): void;
};

export function DistributionHead({ distribution, expanded, onToggle, onDelete }: Props): ReactElement {
  const { marks, countOf } = useFigures();
  const pool = formatMoney(distribution.pool, distribution.currency, marks, distribution.currencyDecimals);
  return (
    <View style={styles.head}>
      <Row
        badge={<Badge tone="green" icon={expanded ? 'chevron-up' : 'chevron-down'} />}
        title={distribution.recordDate}
        lines={[countOf(distribution.lines.length, 'recipient'), distribution.note]}
        figure={pool}
        expanded={expanded}
        onPress={onToggle}
      />
      {expanded && (
        <View style={[styles.indented, styles.beside]}>
          <View style={styles.rule}>
            <RoundingRule terms={termsOf(distribution)} />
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
  rule: { flex: 1 },
});
