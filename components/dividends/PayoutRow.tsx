import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Badge } from '@/components/base/Badge';
import { Row } from '@/components/base/Row';
import { useFigures, type Figures } from '@/hooks/useFigures';
import type { Routes } from '@/navigation/routes';
import {
  nameAndNumber,
  numberLabel,
  paidOn,
  payeeOf,
  termsOf,
  workingOfLine,
  type Payment,
  type PayoutTerms,
} from '@/services/register';
import { gotLeftoverUnit, type PayoutLine, type Working } from '@/services/rules';

type Props = { line: PayoutLine; terms: PayoutTerms; workOut(): Working };

const stakeOf = (line: PayoutLine, { countOf, percent }: Figures): string =>
  `${countOf(line.shares, 'share')} · ${percent(line.percentage)}`;

function useOpenWorking({ line, terms, workOut }: Props): () => void {
  const navigation = useNavigation<NavigationProp<Routes>>();
  const { recordDate, currency, currencyDecimals, poolMinor } = terms;
  return () =>
    navigation.navigate('PayoutWorking', {
      line,
      pool: { recordDate, currency, currencyDecimals, poolMinor },
      working: workOut(),
    });
}

export const savedLine = ({ distribution, line }: Payment): Props => ({
  line,
  terms: termsOf(distribution),
  workOut: () => workingOfLine(distribution, line),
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
      onPress={useOpenWorking(props)}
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
      onPress={useOpenWorking(savedLine(payment))}
    />
  );
}

type TotalProps = { terms: PayoutTerms; matches?: number; isNarrowed?: boolean };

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
