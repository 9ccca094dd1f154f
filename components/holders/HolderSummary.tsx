import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/base/AppText';
import { divided, Surface } from '@/components/base/Card';
import { LeadFigures } from '@/components/base/LeadFigures';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { describeTenure, isolated, numberLabel } from '@/services/register';
import { formatPercentage, type HolderHistory, type Shareholder } from '@/services/rules';
import { space } from '@/theme';

type Props = { holder: Shareholder; history: HolderHistory };

/** What a holder holds today, who they are, and since when. */
export function HolderSummary({ holder, history }: Props): ReactElement {
  const state = useRegisterState();
  const { count, percent, marks } = useFigures();
  const held = history.balances.at(-1) ?? 0;
  const figures = [
    { label: 'Shares', value: count(held), tone: 'blue' },
    { label: 'Ownership', value: percent(formatPercentage(held, state.position.outstanding)), tone: 'blue' },
  ] as const;
  const lines = [
    [
      numberLabel(holder.registrationNumber),
      describeTenure(state, history, marks),
      holder.archived && 'Archived',
    ],
    [holder.email, holder.address?.replace(/,?\s*\n\s*/g, ', ')],
  ].map((parts) =>
    parts
      .filter((part) => !!part)
      .map((part) => isolated(String(part)))
      .join(' · '),
  );

  return (
    <Surface style={styles.card}>
      <LeadFigures figures={figures} />
      <View style={[divided, styles.lines]}>
        <Caption style={styles.line}>{lines[0]}</Caption>
        {lines[1] !== '' && (
          <Caption numberOfLines={2} style={styles.line}>
            {lines[1]}
          </Caption>
        )}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.medium, gap: space.small },
  lines: { paddingTop: space.small, gap: space.hair },
  line: { textAlign: 'center' },
});
