import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Fact } from '@/components/base/Fact';
import { Notice } from '@/components/base/Notice';
import { Surface } from '@/components/base/Surface';
import { useFigures } from '@/hooks/base/useFigures';
import {
  beforeAndAfter,
  describeAuthorizedNeeded,
  describeCheck,
  describeDividendsTouched,
  describeReading,
  type PastePlan,
} from '@/services/register';
import { space } from '@/theme';

type Props = { plan: PastePlan; onOpenCapital(): void };

/** The totals that would follow from a paste, and what there is to know about it as a whole. */
export function Summary({ plan, onOpenCapital }: Props): ReactElement {
  const { marks } = useFigures();
  const { state, position } = plan;
  const needed = describeAuthorizedNeeded(plan);
  const [check, touched, sentences] = useMemo(
    () => [describeCheck(plan), describeDividendsTouched(plan), describeReading(plan)] as const,
    [plan],
  );
  return (
    <View style={styles.summary}>
      {plan.faults.map((fault) => (
        <Notice key={fault} tone="red" text={fault} />
      ))}
      {needed && (
        <Notice
          tone="red"
          text={needed}
          action={{ label: 'Open Capital Settings', onPress: onOpenCapital }}
        />
      )}
      {check && <Notice tone={check.agrees ? 'green' : 'amber'} text={check.text} />}
      {touched && <Notice tone="amber" text={touched} />}
      <Surface style={styles.totals}>
        <Fact
          label="Outstanding shares"
          value={beforeAndAfter(state.position.outstanding, position.outstanding, marks)}
        />
        {position.treasury > 0 && (
          <Fact
            label="Treasury shares"
            value={beforeAndAfter(state.position.treasury, position.treasury, marks)}
          />
        )}
        {sentences.map((sentence) => (
          <AppText key={sentence} kind="small" muted>
            {sentence}
          </AppText>
        ))}
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.small },
  totals: { gap: space.tight },
});
