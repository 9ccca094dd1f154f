import type { ReactElement } from 'react';

import { Surface } from '@/components/base/Card';
import { Fact } from '@/components/base/Fact';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import type { Allotment } from '@/services/register';
import { valueOfShares, type Price } from '@/services/rules';

type Props = { allotment: Allotment; price?: Price };

export function AllotmentFigures({ allotment, price }: Props): ReactElement {
  const { count, countOf, money } = useFigures();
  const { outstanding } = useRegisterState().position;
  const { total, recipients, notTakenUp } = allotment;
  return (
    <Surface>
      <Fact
        label={`To ${countOf(recipients, 'holder')}`}
        value={countOf(total, 'new share')}
        note="Each holder’s shares are rounded down"
      />
      {notTakenUp > 0 && <Fact label="Not taken up" value={countOf(notTakenUp, 'share')} />}
      <Fact label="Total price" value={price && money(valueOfShares(total, price.amount), price.currency)} />
      <Fact label="Outstanding afterwards" value={count(BigInt(outstanding) + BigInt(total))} />
    </Surface>
  );
}
