import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Badge } from '@/components/base/Badge';
import { Row } from '@/components/base/Row';
import { useFigures, type Figures } from '@/hooks/base/useFigures';
import type { Routes } from '@/navigation/routes';
import {
  derivationOfLine,
  nameAndNumber,
  numberLabel,
  paidOn,
  payeeOf,
  payoutSummaryOf,
  type Payment,
  type PayoutSummary,
} from '@/services/register';
import { gotLeftoverUnit, type Derivation, type PayoutLine } from '@/services/rules';

type Props = { line: PayoutLine; terms: PayoutSummary; derive(): Derivation };

const stakeOf = (line: PayoutLine, { countOf, percent }: Figures): string =>
  `${countOf(line.shares, 'share')} · ${percent(line.percentage)}`;

function useOpenDerivation({ line, terms, derive }: Props): () => void {
  const navigation = useNavigation<NavigationProp<Routes>>();
  const { recordDate, currency, currencyDecimals, poolMinor } = terms;
  return () =>
    navigation.navigate('PayoutDerivation', {
      line,
      pool: { recordDate, currency, currencyDecimals, poolMinor },
      derivation: derive(),
    });
}

export const savedLine = ({ distribution, line }: Payment): Props => ({
  line,
  terms: payoutSummaryOf(distribution),
  derive: () => derivationOfLine(distribution, line),
});

/** A line as its distribution shows it, saved or previewed. */
export function PayoutRow(props: Props): ReactElement {
  const { line, terms } = props;
  const figures = useFigures();
  return (
    <Row
      title={line.nameAtTime}
      lines={[numberLabel(line.registrationNumberAtTime), stakeOf(line, figures)]}
      figure={figures.minor(line.amountMinor, terms)}
      caption={gotLeftoverUnit(line, terms.poolMinor, terms.outstanding) ? 'rounded up' : undefined}
      onPress={useOpenDerivation(props)}
    />
  );
}

/** A line as its holder's history shows it. */
export function PaymentRow({ holderId, ...payment }: Payment & { holderId: string }): ReactElement {
  const { line, distribution } = payment;
  const figures = useFigures();
  return (
    <Row
      badge={<Badge tone="green" icon="cash-outline" />}
      title={paidOn(distribution)}
      lines={[
        stakeOf(line, figures),
        distribution.paymentDate && `Record date ${distribution.recordDate}`,
        line.shareholderId !== holderId && `Paid as ${nameAndNumber(payeeOf(line))}`,
      ]}
      note={distribution.note}
      figure={figures.minor(line.amountMinor, distribution)}
      onPress={useOpenDerivation(savedLine(payment))}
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
