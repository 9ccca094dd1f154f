import type { ReactElement } from 'react';

import { Row } from '@/components/base/Row';
import { useFigures } from '@/hooks/base/useFigures';
import { allotmentLine, isolated, numberLabel, type Allotment, type Holding } from '@/services/register';

type Props = { allotment: Allotment; holding: Holding; onPress(): void };

export function EntitlementRow({ allotment, holding, onPress }: Props): ReactElement {
  const { count } = useFigures();
  const { holder, shares } = holding;
  const { entitled, taken } = allotmentLine(allotment, holding);
  return (
    <Row
      title={holder.name}
      lines={[
        `${isolated(numberLabel(holder.registrationNumber))} · held ${count(shares)}`,
        taken < entitled && `Entitled to ${count(entitled)}`,
        holder.archived && 'Archived',
      ]}
      figure={count(taken)}
      caption={taken === 0 && entitled > 0 ? 'left out' : 'new'}
      onPress={holder.archived ? undefined : onPress}
    />
  );
}
