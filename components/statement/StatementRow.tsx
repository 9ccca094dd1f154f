import type { ReactElement } from 'react';

import { Row } from '@/components/base/Row';
import { HolderBadge } from '@/components/holders/HolderRow';
import { useFigures } from '@/hooks/base/useFigures';
import {
  dividendsPaidTo,
  isInRegister,
  isolated,
  numberLabel,
  type Statement,
  type StatementLine,
} from '@/services/register';
import { priceTotalsOf, type CurrencyAmount, type Ledger } from '@/services/rules';

type Props = { line: StatementLine; statement: Statement; onOpen(id: string): void };

export function StatementRow({ line, statement, onOpen }: Props): ReactElement {
  const { count, totals, countOf } = useFigures();
  const { holder, opening, broughtForward, closing, hasJoined, hasLeft } = line;
  const { sharesIn, sharesOut, issues, buybacks } = line.flow;
  const sums = (amounts: readonly CurrencyAmount[]): string => totals(amounts).replace(/\n/g, ', ');
  function priced(label: string, entries: Ledger): string | false {
    const { totals: amounts, unpriced } = priceTotalsOf(entries);
    const rest = unpriced > 0 ? `, and ${countOf(unpriced, entries[0].type)} with no price` : '';
    return amounts.length > 0 && `${label} ${sums(amounts)}${rest}`;
  }
  const paid = sums(dividendsPaidTo(line, statement));
  const membership = hasJoined ? (hasLeft ? 'Joined and left' : 'Joined') : hasLeft && 'Left';
  const before = hasJoined ? closing : opening + broughtForward;
  const isKnown = isInRegister(holder);
  return (
    <Row
      badge={<HolderBadge holder={holder} />}
      title={holder.name}
      lines={[
        [
          isolated(numberLabel(holder.registrationNumber)),
          isKnown ? membership : 'Deleted',
          paid && `Paid ${paid}`,
        ]
          .filter(Boolean)
          .join(' · '),
        sharesIn > 0 && sharesOut > 0 && `${count(sharesIn)} shares in, ${count(sharesOut)} out`,
        priced('Bought new shares for', issues),
        priced('Sold shares back for', buybacks),
      ]}
      figure={count(closing)}
      caption={before === closing ? undefined : `from ${count(before)}`}
      onPress={isKnown ? () => onOpen(holder.id) : undefined}
    />
  );
}
