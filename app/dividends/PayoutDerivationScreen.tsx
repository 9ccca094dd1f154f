import type { ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Fact } from '@/components/base/Fact';
import { Page } from '@/components/base/Page';
import { Surface } from '@/components/base/Surface';
import { useFigures } from '@/hooks/base/useFigures';
import type { ScreenProps } from '@/navigation/routes';
import { describeDerivation, nameAndNumber, payeeOf } from '@/services/register';

export function PayoutDerivationScreen({ navigation, route }: ScreenProps<'PayoutDerivation'>): ReactElement {
  const { line, pool, derivation } = route.params;
  const { shares, outstanding, wholeUnits, remainder, rank, holders, leftover } = derivation;
  const { count, minor } = useFigures();
  const unit = minor(1, pool);

  return (
    <Page scrolls title="Why this amount" onBack={navigation.goBack}>
      <Surface>
        <AppText kind="heading">{nameAndNumber(payeeOf(line))}</AppText>
        <Fact label="Record date" value={pool.recordDate} />
        <Fact label="Pool" value={minor(pool.poolMinor, pool)} />
        <Fact label="× Shares held" value={count(shares)} />
        <Fact label="÷ Shares outstanding" value={count(outstanding)} />
        <Fact label="= Rounded down" value={minor(wholeUnits, pool)} />
        <Fact
          label="Remainder"
          value={remainder === 0 ? 'None' : `${count(remainder)} ÷ ${count(outstanding)} of ${unit}`}
        />
      </Surface>
      <Surface>
        <Fact label="Units left over in all" value={count(leftover)} />
        {remainder > 0 && (
          <Fact label="Rank of this remainder" value={`${count(rank)} of ${count(holders)}`} />
        )}
        <AppText>{describeDerivation(derivation, unit)}</AppText>
        <Fact label="Amount" value={minor(line.amountMinor, pool)} />
      </Surface>
    </Page>
  );
}
