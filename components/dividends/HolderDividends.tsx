import { useMemo, type ReactElement, type ReactNode } from 'react';

import { Card, CardSection } from '@/components/base/Card';
import { EmptyState } from '@/components/base/EmptyState';
import { Fact } from '@/components/base/Fact';
import { Notice } from '@/components/base/Notice';
import { RecordList } from '@/components/base/RecordList';
import { Row } from '@/components/base/Row';
import { Spinner } from '@/components/base/Spinner';
import { Surface } from '@/components/base/Surface';
import { useFigures } from '@/hooks/base/useFigures';
import { useReviews } from '@/hooks/dividends/useReviews';
import type { Routes } from '@/navigation/routes';
import {
  accountsOfHolder,
  dividendTitle,
  nameAndNumber,
  paidByYear,
  payeeOf,
  statusOfAccount,
  totalOver,
  type HolderAccount,
} from '@/services/register';
import type { PayoutLine, Shareholder } from '@/services/rules';

import { describeStake } from './PayoutRow';

type Props = { holder: Shareholder; header: ReactNode; onOpen(payout: Routes['Payout']): void };

/** A holder's dividends, with what was paid and what is open, beneath the screen's `header`. */
export function HolderDividends({ holder, header, onOpen }: Props): ReactElement {
  const figures = useFigures();
  const { marks, totals, minor, date, countOf } = figures;
  const reviews = useReviews();
  const accounts = useMemo(() => accountsOfHolder(reviews ?? [], holder.id), [reviews, holder.id]);

  function rowFor({ review: { distribution, dues }, account }: HolderAccount): ReactElement {
    const { text, isOpen } = statusOfAccount(account, distribution, marks);
    const savedAs = (line: PayoutLine): string =>
      line.shareholderId === holder.id ? '' : `, as ${nameAndNumber(payeeOf(line))}`;
    return (
      <Row
        title={dividendTitle(distribution, marks)}
        lines={[
          distribution.note && date(distribution.recordDate),
          ...(dues.has(holder.id)
            ? [`Corrected to ${countOf(account.shares, 'share')}`]
            : account.lines.map((line) => describeStake(line, figures) + savedAs(line))),
        ]}
        figure={minor(account.due, distribution)}
        caption={text}
        captionTone={isOpen ? 'amber' : undefined}
        onPress={() => onOpen({ distributionId: distribution.id, shareholderId: holder.id })}
      />
    );
  }

  const summary = (
    <Card>
      <CardSection>
        <Fact label="Total paid" value={totals(totalOver(accounts, ({ paid }) => paid)) || 'Nothing'} />
        <Fact label="To pay" value={totals(totalOver(accounts, ({ owed }) => owed))} />
        <Fact label="Overpaid" value={totals(totalOver(accounts, ({ owed }) => -owed))} />
      </CardSection>
    </Card>
  );
  const years = paidByYear(accounts);
  const unknown = reviews?.find(({ obstacle }) => obstacle)?.distribution;
  return (
    <RecordList
      header={
        <>
          {header}
          {accounts.length > 0 && summary}
          {unknown && (
            <Notice
              tone="amber"
              text={`What is due for ${date(unknown.recordDate)} is not known. Open it on Dividends.`}
            />
          )}
        </>
      }
      items={accounts}
      keyOf={({ review }) => review.distribution.id}
      rowFor={rowFor}
      footer={
        years.length > 0 && (
          <Surface>
            {years.map(([year, paid]) => (
              <Fact key={year} label={`Paid in ${year}`} value={totals(paid)} />
            ))}
          </Surface>
        )
      }
      empty={
        reviews ? <EmptyState icon="cash-outline" title="No dividends yet" /> : <Spinner label="Checking…" />
      }
    />
  );
}
