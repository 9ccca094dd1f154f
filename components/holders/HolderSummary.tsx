import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/base/AppText';
import { divided, Surface } from '@/components/base/Card';
import { LeadFigures } from '@/components/base/LeadFigures';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { describeTenure, isolated, numberLabel, positionOn } from '@/services/register';
import {
  balanceOf,
  formatPercentage,
  type HolderHistory,
  type Position,
  type Shareholder,
} from '@/services/rules';
import { space } from '@/theme';

type Props = {
  holder: Shareholder;
  history: HolderHistory;
  /** A past date, whose holding is shown above today's. */
  date?: string;
};

/** What a holder holds, who they are, and since when. */
export function HolderSummary({ holder, history, date: day }: Props): ReactElement {
  const state = useRegisterState();
  const { count, date, percent, marks } = useFigures();
  const past = useMemo(() => day && positionOn(state, day), [state, day]);

  const stake = (when: string, held: number, { outstanding }: Position): ReactElement => (
    <LeadFigures
      figures={[
        { label: `Shares${when}`, value: count(held), tone: 'blue' },
        { label: `Ownership${when}`, value: percent(formatPercentage(held, outstanding)), tone: 'blue' },
      ]}
    />
  );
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
      {past && stake(` on ${date(day!)}`, balanceOf(past, holder.id), past)}
      {stake(day ? ' today' : '', history.balances.at(-1) ?? 0, state.position)}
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
