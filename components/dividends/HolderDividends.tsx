import { useMemo, type ReactElement, type ReactNode } from 'react';

import { Surface } from '@/components/base/Card';
import { EmptyState } from '@/components/base/EmptyState';
import { Fact } from '@/components/base/Fact';
import { Notice } from '@/components/base/Notice';
import { RecordList } from '@/components/base/RecordList';
import { Row } from '@/components/base/Row';
import { Spinner } from '@/components/base/Spinner';
import { useFigures } from '@/hooks/base/useFigures';
import { useReviews } from '@/hooks/dividends/useReviews';
import type { Routes } from '@/navigation/routes';
import {
  accountsOfHolder,
  describeTotal,
  describeUnknownDues,
  dividendTitle,
  statusOfAccount,
  type Account,
} from '@/services/register';
import type { Shareholder } from '@/services/rules';

type Props = { holder: Shareholder; header: ReactNode; onOpen(payout: Routes['Payout']): void };

/** A holder's dividends, with what was paid and what is open, beneath the screen's `header`. */
export function HolderDividends({ holder, header, onOpen }: Props): ReactElement {
  const { marks, minor, date, countOf } = useFigures();
  const reviews = useReviews();
  const accounts = useMemo(() => accountsOfHolder(reviews ?? [], holder.id).reverse(), [reviews, holder.id]);
  const unknown = describeUnknownDues(reviews ?? [], marks);

  function rowFor(account: Account): ReactElement {
    const { distribution, shareholderId, shares, due, saved } = account;
    const { text, isOpen } = statusOfAccount(account, marks);
    const held = `${countOf(shares, 'share')}${due === saved ? '' : ', as corrected'}`;
    return (
      <Row
        title={dividendTitle(distribution, marks)}
        lines={[distribution.note ? `${date(distribution.recordDate)} · ${held}` : held]}
        figure={minor(due, distribution)}
        caption={text}
        captionTone={isOpen ? 'amber' : undefined}
        onPress={() => onOpen({ distributionId: distribution.id, shareholderId })}
      />
    );
  }

  return (
    <RecordList
      header={
        <>
          {header}
          {accounts.length > 0 && (
            <Surface>
              <Fact
                label="Total paid"
                value={describeTotal(accounts, ({ paid }) => paid, marks) || 'Nothing'}
              />
              <Fact label="To pay" value={describeTotal(accounts, ({ owed }) => owed, marks)} />
              <Fact label="Overpaid" value={describeTotal(accounts, ({ owed }) => -owed, marks)} />
            </Surface>
          )}
          {unknown && <Notice tone="amber" text={unknown} />}
        </>
      }
      items={accounts}
      keyOf={({ distribution }) => distribution.id}
      rowFor={rowFor}
      empty={
        reviews ? <EmptyState icon="cash-outline" title="No dividends yet" /> : <Spinner label="Checking…" />
      }
    />
  );
}
