import type { ReactElement } from 'react';

import { Card } from '@/components/base/Card';
import { Row } from '@/components/base/Row';
import { useFigures } from '@/hooks/base/useFigures';
import type { AccountActions } from '@/hooks/dividends/useAccountActions';
import { bareAmount, SETTLEMENT_NOUNS, type Account } from '@/services/register';

/** What is due on an account, and its payments, returns and waivers. The last can be undone. */
export function AccountItems({
  account,
  actions,
}: {
  account: Account;
  actions: AccountActions;
}): ReactElement {
  const { marks, date } = useFigures();
  const { distribution, items, due, saved, waivers } = account;
  const amount = (minor: number): string => bareAmount(Math.abs(minor), distribution, marks);
  const last = items.at(-1)?.settlement;
  return (
    <Card>
      <Row title="Due" lines={[due !== saved && `Corrected from ${amount(saved)}`]} figure={amount(due)} />
      {items.map((item, index) => {
        const { kind, settlement, amountMinor } = item;
        const isLapsed = kind === 'waived' && !waivers.includes(item);
        return (
          <Row
            key={index}
            title={kind === 'waived' && amountMinor < 0 ? 'Overpayment waived' : SETTLEMENT_NOUNS[kind]}
            lines={[
              date(settlement.date),
              isLapsed && 'No longer counts: what is due has changed',
              settlement.note,
            ]}
            figure={amount(amountMinor)}
            muted={isLapsed}
          />
        );
      })}
      {last && <Row title="Undo the last" icon="arrow-undo" onPress={() => actions.undo(last, [account])} />}
    </Card>
  );
}
