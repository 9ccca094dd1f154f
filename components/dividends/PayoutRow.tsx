import type { ReactElement } from 'react';

import { Row } from '@/components/base/Row';
import { useFigures, type Figures } from '@/hooks/base/useFigures';
import { isRoundedUp, numberLabel, SETTLEMENT_LABELS, type PayoutSummary } from '@/services/register';
import type { PayoutLine, Settlement } from '@/services/rules';

type Props = { line: PayoutLine; terms: PayoutSummary; onPress(): void };

export const stakeOf = (line: PayoutLine, { countOf, percent }: Figures): string =>
  `${countOf(line.shares, 'share')} · ${percent(line.percentage)}`;

/** A line as its distribution shows it, saved or previewed. */
export function PayoutRow({ line, terms, onPress }: Props): ReactElement {
  const figures = useFigures();
  return (
    <Row
      title={line.nameAtTime}
      lines={[numberLabel(line.registrationNumberAtTime), stakeOf(line, figures)]}
      figure={figures.minor(line.amountMinor, terms)}
      caption={isRoundedUp(line, terms) ? 'rounded up' : undefined}
      onPress={onPress}
    />
  );
}

type SettlementProps = { settlement: Settlement; about?: string; onPress?: () => void };

export function SettlementRow({ settlement, about, onPress }: SettlementProps): ReactElement {
  const { minor } = useFigures();
  const { date, kind, note, amountMinor } = settlement;
  return (
    <Row
      title={date}
      lines={[about, note]}
      figure={minor(amountMinor, settlement)}
      caption={SETTLEMENT_LABELS[kind]}
      onPress={onPress}
    />
  );
}

type TotalProps = { terms: PayoutSummary; matches?: number; isNarrowed?: boolean };

/** `matches` is how many lines a search has left in view. The total is still of them all. */
export function PayoutTotal({ terms, matches, isNarrowed }: TotalProps): ReactElement {
  const { minor, countOf } = useFigures();
  return (
    <Row
      title={matches === undefined && !isNarrowed ? 'Total' : 'Total of all lines'}
      lines={[matches !== undefined && `The search found ${countOf(matches, 'line')}`]}
      figure={minor(terms.totalMinor, terms)}
    />
  );
}
