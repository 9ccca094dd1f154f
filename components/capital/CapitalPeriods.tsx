import type { ReactElement } from 'react';

import { Card } from '@/components/base/Card';
import { Row } from '@/components/base/Row';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { describeCapital, describeCapitalDays, describeOverissues } from '@/services/register';
import { periodsOf, type CapitalHistory } from '@/services/rules';

type Props = { history: CapitalHistory; onOpen?: (index: number) => void };

/** The capital's periods, newest first. */
export function CapitalPeriods({ history, onOpen }: Props): ReactElement {
  const { marks } = useFigures();
  const overissues = describeOverissues(useRegisterState().transactions, history, marks);
  const rows = periodsOf(history).map((period, index, periods) => (
    <Row
      key={period.from}
      title={describeCapitalDays(period.from, periods[index + 1]?.from, marks)}
      lines={[describeCapital(period, marks), overissues[index]]}
      icon={onOpen && 'chevron-forward'}
      onPress={onOpen && (() => onOpen(index))}
    />
  ));
  return <Card>{rows.reverse()}</Card>;
}
