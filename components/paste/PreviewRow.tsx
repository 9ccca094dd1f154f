import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import type { IconName } from '@/components/base/Icon';
import { Row } from '@/components/base/Row';
import { useFigures } from '@/hooks/base/useFigures';
import {
  describePastedParty,
  describeRow,
  partyLabel,
  statusOf,
  type PastePlan,
  type PreviewItem,
  type RowStatus,
} from '@/services/register';
import { space, type Tone } from '@/theme';

const BADGES: Record<RowStatus, { tone: Tone; icon: IconName }> = {
  problem: { tone: 'red', icon: 'alert' },
  added: { tone: 'green', icon: 'add' },
  already: { tone: 'grey', icon: 'checkmark' },
  'left-out': { tone: 'grey', icon: 'close' },
  'passed-over': { tone: 'grey', icon: 'remove' },
};

type Props = { plan: PastePlan; item: PreviewItem; onPress(): void };

export function PreviewRow({ plan, item, onPress }: Props): ReactElement {
  const { count } = useFigures();
  if (typeof item === 'string') {
    return (
      <AppText kind="label" muted role="heading" aria-level={2} style={styles.section}>
        {item}
      </AppText>
    );
  }
  if (typeof item === 'object') {
    const badge = <Badge tone={item.ref === undefined ? 'red' : 'blue'} icon="person" />;
    return (
      <Row
        badge={badge}
        title={partyLabel(item)}
        lines={[describePastedParty(plan, item)]}
        onPress={onPress}
      />
    );
  }
  const { shares, ...words } = describeRow(plan, item);
  return (
    <Row
      {...words}
      badge={<Badge {...BADGES[statusOf(plan.lines[item])]} />}
      figure={shares === undefined ? undefined : count(shares)}
      caption={shares === 1 ? 'share' : 'shares'}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: space.small },
});
