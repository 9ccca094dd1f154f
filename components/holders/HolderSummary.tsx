import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Fact } from '@/components/base/Fact';
import { Surface } from '@/components/base/Surface';
import { useFirstFigures } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { positionOn, tenureOf } from '@/services/register';
import {
  balanceOf,
  formatPercentage,
  valueOfShares,
  type HolderHistory,
  type Shareholder,
} from '@/services/rules';
import { palette } from '@/theme';

import { HolderIdentity } from './HolderIdentity';

type Props = {
  holder: Shareholder;
  history: HolderHistory;
  /** A past date, whose holding is shown beside today's. */
  date?: string;
};

/** Who a holder is, what they hold and since when. */
export function HolderSummary({ holder, history, date }: Props): ReactElement {
  const state = useFirstFigures();
  const { count, money, percent } = useFigures();
  const { parValue, currency } = state.capital!;
  const shares = history.balances[history.balances.length - 1] ?? 0;
  const { firstHeld, since, ceased } = tenureOf(history);

  const stake = (when: string, held: number, outstanding: number): ReactElement => (
    <>
      <View style={styles.rule} />
      <Fact label={`Shares${when}`} value={count(held)} />
      <Fact label={`Ownership${when}`} value={percent(formatPercentage(held, outstanding))} />
    </>
  );
  const past = date && positionOn(state, date);

  return (
    <Surface>
      <HolderIdentity holder={holder} />
      {past && stake(` on ${date}`, balanceOf(past, holder.id), past.outstanding)}
      {stake(date ? ' today' : '', shares, state.position.outstanding)}
      <Fact label="Nominal value" value={money(valueOfShares(shares, parValue), currency)} />
      {(ceased || firstHeld !== since) && <Fact label="First held" value={firstHeld} />}
      <Fact label={ceased ? 'Ceased on' : 'Holder since'} value={ceased ?? since} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  rule: { height: 1, backgroundColor: palette.rule },
});
