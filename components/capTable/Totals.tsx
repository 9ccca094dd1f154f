import type { ReactElement } from 'react';

import { LeadFigures } from '@/components/base/LeadFigures';
import { useFigures } from '@/hooks/base/useFigures';
import { authorizedBy, valueOfShares, type CapitalTerms, type Position } from '@/services/rules';

export function Totals({ position, capital }: { position: Position; capital: CapitalTerms }): ReactElement {
  const { count, money } = useFigures();
  const { issued, treasury, outstanding } = position;
  const authorized = authorizedBy(capital)!;
  const nominal = money(valueOfShares(outstanding, capital.parValue), capital.currency);
  return (
    <>
      <LeadFigures
        asCards
        figures={[
          { label: 'Outstanding shares', value: count(outstanding), tone: 'blue' },
          { label: 'Nominal value of outstanding shares', value: nominal, tone: 'green' },
        ]}
      />
      <LeadFigures
        asCards
        kind="strong"
        figures={[
          { label: 'Authorized shares', value: count(authorized) },
          { label: 'Issued shares', value: count(issued) },
          { label: 'Treasury shares', value: count(treasury) },
          { label: 'Unissued shares', value: count(authorized - issued) },
        ]}
      />
    </>
  );
}
