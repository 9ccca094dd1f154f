import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Fact } from '@/components/base/Fact';
import { Surface } from '@/components/base/Surface';
import { useFigures } from '@/hooks/useFigures';
import {
  formatPercentage,
  valueOfShares,
  type CapitalProfile,
  type HolderHistory,
  type Shareholder,
} from '@/services/rules';
import { palette, space } from '@/theme';

import { HolderBadge } from './HolderBadge';

type Props = {
  holder: Shareholder;
  history: HolderHistory;
  shares: number;
  outstanding: number;
  capital: CapitalProfile;
};

export function HolderSummary({ holder, history, shares, outstanding, capital }: Props): ReactElement {
  const { count, money, percent } = useFigures();
  const { entries, since, ceased } = history;
  const firstHeld = entries[0]?.date;
  return (
    <Surface>
      <View style={styles.identity}>
        <HolderBadge holder={holder} />
        <View style={styles.words}>
          <AppText kind="heading" selectable>
            {holder.name}
          </AppText>
          {[holder.registrationNumber, holder.email, holder.archived && 'Archived']
            .filter(Boolean)
            .map((line, index) => (
              <AppText key={index} kind="small" muted selectable>
                {line}
              </AppText>
            ))}
        </View>
      </View>
      {holder.notes && <AppText selectable>{holder.notes}</AppText>}
      <View style={styles.rule} />
      <Fact label="Shares" value={count(shares)} />
      <Fact label="Ownership" value={percent(formatPercentage(shares, outstanding))} />
      <Fact label="Nominal value" value={money(valueOfShares(shares, capital.parValue), capital.currency)} />
      {(ceased || firstHeld !== since) && <Fact label="First held" value={firstHeld} />}
      <Fact label={ceased ? 'Ceased on' : 'Holder since'} value={ceased ?? since} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: space.medium },
  words: { flex: 1, gap: space.hair },
  rule: { height: 1, backgroundColor: palette.rule },
});
