import type { ReactElement } from 'react';

import { Row } from '@/components/base/Row';
import { useFigures } from '@/hooks/base/useFigures';
import {
  describeMembership,
  describePriceTotals,
  isolated,
  numberLabel,
  totalsOf,
  type StatementLine,
} from '@/services/register';
import { formatPercentage, priceTotalsOf, type Ledger } from '@/services/rules';

type Props = { line: StatementLine; outstanding: number; onPress?: () => void };

export function StatementRow({ line, outstanding, onPress }: Props): ReactElement {
  const { count, money, percent, marks } = useFigures();
  const { holder, opening, sharesIn, sharesOut, closing, issues, buybacks, payments } = line;
  const priced = (label: string, entries: Ledger): string | false =>
    entries.length > 0 &&
    `${label}: ${describePriceTotals(priceTotalsOf(entries), entries[0].type, marks).replace(/\n/g, ', ')}`;
  return (
    <Row
      title={holder.name}
      lines={[
        [isolated(numberLabel(holder.registrationNumber)), describeMembership(line)]
          .filter(Boolean)
          .join(' · '),
        `Opening ${count(opening)}`,
        `In ${count(sharesIn)} · Out ${count(sharesOut)}`,
        priced('Paid in', issues),
        priced('Paid out', buybacks),
        ...totalsOf(payments).map(([currency, total]) => `Dividends ${money(total, currency)}`),
      ]}
      figure={`Closing ${count(closing)}`}
      caption={percent(formatPercentage(closing, outstanding))}
      onPress={onPress}
    />
  );
}
