import type { ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Fact } from '@/components/base/Fact';
import { Surface } from '@/components/base/Surface';
import { useFigures } from '@/hooks/base/useFigures';
import type { Routes } from '@/navigation/routes';
import { describeDerivation } from '@/services/register';

/** How a line's amount comes about. */
export function DerivationFacts({ line, terms, derivation }: Routes['PreviewedPayout']): ReactElement {
  const { shares, outstanding, wholeUnits, remainder, divisor, rank, holders, leftover } = derivation;
  const { count, minor, money } = useFigures();
  const unit = minor(1, terms);
  return (
    <>
      <Surface>
        <Fact label="Record date" value={terms.recordDate} />
        {terms.rate ? (
          <Fact label="Declared rate" value={money(terms.rate, terms.currency)} />
        ) : (
          <Fact label="Pool" value={minor(terms.poolMinor, terms)} />
        )}
        <Fact label="× Shares held" value={count(shares)} />
        {!terms.rate && <Fact label="÷ Shares outstanding" value={count(outstanding)} />}
        <Fact label={remainder === 0 ? '= Exactly' : '= Rounded down'} value={minor(wholeUnits, terms)} />
        {remainder > 0 && (
          <Fact label="Remainder" value={`${count(remainder)} ÷ ${count(divisor)} of ${unit}`} />
        )}
      </Surface>
      <Surface>
        {remainder > 0 && <Fact label="Units left over in all" value={count(leftover)} />}
        {remainder > 0 && (
          <Fact label="Rank of this remainder" value={`${count(rank)} of ${count(holders)}`} />
        )}
        <AppText>{describeDerivation(derivation, unit)}</AppText>
        <Fact label="Amount" value={minor(line.amountMinor, terms)} />
      </Surface>
    </>
  );
}
