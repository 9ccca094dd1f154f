import type { ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { Row } from '@/components/base/Row';
import { useFigures, type Figures } from '@/hooks/useFigures';
import type { Payment, PayoutTerms } from '@/services/register';
import { gotLeftoverUnit, type PayoutLine } from '@/services/rules';

const stakeOf = (line: PayoutLine, { countOf, percent }: Figures): string =>
  `${countOf(line.shares, 'share')} · ${percent(line.percentage)}`;

/** A line as its distribution shows it. */
export function PayoutRow({ line, terms }: { line: PayoutLine; terms: PayoutTerms }): ReactElement {
  const figures = useFigures();
  return (
    <Row
      title={line.nameAtTime}
      lines={[line.registrationNumberAtTime, stakeOf(line, figures)]}
      figure={figures.minor(line.amountMinor, terms)}
      caption={gotLeftoverUnit(line, terms.poolMinor, terms.outstanding) ? 'rounded up' : undefined}
    />
  );
}

/** A line as its holder's history shows it. */
export function PaymentRow({ line, distribution }: Payment): ReactElement {
  const figures = useFigures();
  return (
    <Row
      badge={<Badge tone="green" icon="cash-outline" />}
      title={distribution.recordDate}
      lines={[stakeOf(line, figures), distribution.note]}
      figure={figures.minor(line.amountMinor, distribution)}
    />
  );
}

export function PayoutTotal({ terms }: { terms: PayoutTerms }): ReactElement {
  return <Row title="Total" figure={useFigures().minor(terms.totalMinor, terms)} />;
}

export function RoundingRule({ terms }: { terms: PayoutTerms }): ReactElement {
  const unit = useFigures().minor(1, terms);
  return (
    <AppText kind="small" muted>
      {`A line marked “rounded up” got a leftover ${unit}: these go by largest remainder, then larger balance, then lowest registration number.`}
    </AppText>
  );
}
