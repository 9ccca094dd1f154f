import type { ReactElement } from 'react';

import { Row } from '@/components/base/Row';
import { useFigures } from '@/hooks/base/useFigures';
import { describeMembership, isolated, numberLabel, totalsOf, type StatementLine } from '@/services/register';
import { formatPercentage } from '@/services/rules';

type Props = { line: StatementLine; outstanding: number; onPress?: () => void };

export function StatementRow({ line, outstanding, onPress }: Props): ReactElement {
  const { count, money, percent } = useFigures();
  const { holder, opening, sharesIn, sharesOut, closing, payments } = line;
  return (
    <Row
      title={holder.name}
      lines={[
        [isolated(numberLabel(holder.registrationNumber)), describeMembership(line)]
          .filter(Boolean)
          .join(' · '),
        `Opening ${count(opening)}`,
        `In ${count(sharesIn)} · Out ${count(sharesOut)}`,
        ...totalsOf(payments).map(([currency, total]) => `Dividends ${money(total, currency)}`),
      ]}
      figure={`Closing ${count(closing)}`}
      caption={percent(formatPercentage(closing, outstanding))}
      onPress={onPress}
    />
  );
}
