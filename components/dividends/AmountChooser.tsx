import type { ReactElement } from 'react';

import { Card } from '@/components/base/Card';
import { Row } from '@/components/base/Row';
import { useFigures } from '@/hooks/base/useFigures';
import { amountFor, type Account, type AmountToSettle } from '@/services/register';
import { sumOf } from '@/services/rules';

type Props = { accounts: readonly Account[]; value?: AmountToSettle; onChange(value: 'saved' | 'due'): void };

export function AmountChooser({ accounts, value, onChange }: Props): ReactElement {
  const { minor } = useFigures();
  const option = (title: string, amount: 'saved' | 'due'): ReactElement => (
    <Row
      title={title}
      figure={minor(
        sumOf(accounts, (account) => amountFor(account, 'paid', amount)),
        accounts[0].distribution,
      )}
      checked={value === amount}
      onPress={() => onChange(amount)}
    />
  );
  return (
    <Card>
      <Row title="Which went out?" lines={['The holdings were corrected after this was saved.']} />
      {option('As saved', 'saved')}
      {option('As now due', 'due')}
    </Card>
  );
}
