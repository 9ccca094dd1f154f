import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Fact } from '@/components/base/Fact';
import { Surface } from '@/components/base/Surface';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { describePriceTotals, positionOn, tenureOf } from '@/services/register';
import {
  balanceOf,
  capitalOn,
  formatPercentage,
  priceTotalsOf,
  valueOfShares,
  type CapitalTerms,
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
  const state = useRegisterState();
  const { count, money, percent, marks } = useFigures();
  const capital = state.capital!;
  const paidIn = useMemo(
    () => priceTotalsOf(history.entries.filter(({ type }) => type === 'issue')),
    [history],
  );
  const shares = history.balances[history.balances.length - 1] ?? 0;
  const { firstHeld, since, ceased } = tenureOf(history);

  const stake = (
    when: string,
    held: number,
    outstanding: number,
    { parValue, currency }: CapitalTerms,
  ): ReactElement => (
    <>
      <View style={styles.rule} />
      <Fact label={`Shares${when}`} value={count(held)} />
      <Fact label={`Ownership${when}`} value={percent(formatPercentage(held, outstanding))} />
      <Fact label={`Nominal value${when}`} value={money(valueOfShares(held, parValue), currency)} />
    </>
  );
  const past = date && positionOn(state, date);

  return (
    <Surface>
      <HolderIdentity holder={holder} />
      {past && stake(` on ${date}`, balanceOf(past, holder.id), past.outstanding, capitalOn(capital, date))}
      {stake(date ? ' today' : '', shares, state.position.outstanding, capital)}
      <Fact label="Paid the company" value={describePriceTotals(paidIn, 'issue', marks)} />
      {(ceased || firstHeld !== since) && <Fact label="First held" value={firstHeld} />}
      <Fact label={ceased ? 'Ceased on' : 'Holder since'} value={ceased ?? since} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  rule: { height: 1, backgroundColor: palette.rule },
});
