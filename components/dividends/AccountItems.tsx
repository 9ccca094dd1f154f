import type { ReactElement } from 'react';

import { Card } from '@/components/base/Card';
import { Row } from '@/components/base/Row';
import { useFigures } from '@/hooks/base/useFigures';
import type { AccountActions } from '@/hooks/dividends/useAccountActions';
import { bareAmount, itemsOf, SETTLEMENT_NOUNS, SETTLEMENT_VERBS, type Account } from '@/services/register';
import type { Distribution } from '@/services/rules';

type Props = { account: Account; distribution: Distribution; actions: AccountActions };

/** What is due on an account, and its payments, returns and waivers. The last can be undone. */
export function AccountItems({ account, distribution, actions }: Props): ReactElement | null {
  const { marks, date } = useFigures();
  const items = itemsOf(account);
  const amount = (minor: number): string => bareAmount(Math.abs(minor), distribution, marks);
  const undo = (): void => actions.undo(distribution, items.at(-1)!.settlement, [account]);
  const isCorrected = account.due !== account.saved;
  if (items.length === 0 && !isCorrected) return null;

  return (
    <Card>
      <Row
        title={isCorrected ? 'Now due' : 'Due'}
        lines={[
          isCorrected && (account.lines.length > 0 ? `Saved as ${amount(account.saved)}` : 'Had no line'),
        ]}
        figure={amount(account.due)}
      />
      {items.map((item, index) => {
        const { kind, settlement, amountMinor } = item;
        const isLapsed = kind === 'waived' && !account.waivers.includes(item);
        return (
          <Row
            key={index}
            title={kind === 'waived' && amountMinor < 0 ? 'Overpayment waived' : SETTLEMENT_VERBS[kind]}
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
      {items.length > 0 && (
        <Row
          title={`Undo the last ${SETTLEMENT_NOUNS[items.at(-1)!.kind].toLowerCase()}`}
          icon="arrow-undo-outline"
          onPress={undo}
        />
      )}
    </Card>
  );
}
