import { useMemo, type ReactElement, type ReactNode } from 'react';

import { EmptyState } from '@/components/base/EmptyState';
import { Fact } from '@/components/base/Fact';
import { Notice } from '@/components/base/Notice';
import { RecordList } from '@/components/base/RecordList';
import { Row } from '@/components/base/Row';
import { Spinner } from '@/components/base/Spinner';
import { Surface } from '@/components/base/Surface';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { useToday } from '@/hooks/base/useToday';
import { useReviews } from '@/hooks/dividends/useReviews';
import type { Routes } from '@/navigation/routes';
import {
  debtsIn,
  describeDebts,
  hasMovedMoney,
  holderDividendItems,
  isPayable,
  isSettlement,
  keyOfPayout,
  nameAndNumber,
  payeeIdOf,
  payeeOf,
  paymentDateOf,
  paymentsTo,
  totalOwed,
  totalsOf,
  type HolderDividendItem,
} from '@/services/register';
import type { Shareholder } from '@/services/rules';

import { SettlementRow, stakeOf } from './PayoutRow';
import { StatusNote } from './StatusNote';

type Props = { holder: Shareholder; header: ReactNode; onOpen(payout: Routes['Payout']): void };

function keyOf(item: HolderDividendItem): string {
  if (item.type === 'year') return item.year;
  return item.type === 'settlement' ? item.settlement.id : keyOfPayout(item);
}

/** A holder's dividends, with what was paid, is payable and is owed, beneath the screen's `header`. */
export function HolderDividends({ holder, header, onOpen }: Props): ReactElement {
  const state = useRegisterState();
  const figures = useFigures();
  const { totals, minor } = figures;
  const today = useToday();
  const reviews = useReviews();
  const payments = useMemo(() => paymentsTo(state, holder), [state, holder]);
  const items = useMemo(
    () => holderDividendItems(holder.id, payments, reviews ?? new Map(), today),
    [holder.id, payments, reviews, today],
  );
  const debts = reviews ? debtsIn(reviews, today, holder.id) : [];
  const [unknown] = describeDebts(
    debts.filter(({ obstacle }) => obstacle),
    figures.marks,
  );

  function rowFor(item: HolderDividendItem): ReactElement {
    if (item.type === 'year')
      return <Fact label={`Paid in ${item.year}`} value={totals(item.paid) || 'Nothing'} />;
    const { distribution } = item;
    const open = (shareholderId: string) => () => onOpen({ distributionId: distribution.id, shareholderId });
    const recordDate = `Record date ${distribution.recordDate}`;
    if (item.type === 'settlement')
      return <SettlementRow settlement={item.settlement} about={recordDate} onPress={open(holder.id)} />;

    const line = item.type === 'line' ? item.line : undefined;
    return (
      <StatusNote {...item} today={today}>
        <Row
          title={paymentDateOf(distribution)}
          lines={[
            line ? stakeOf(line, figures) : 'No line was saved',
            distribution.paymentDate && recordDate,
            line && line.shareholderId !== holder.id && `Saved as ${nameAndNumber(payeeOf(line))}`,
          ]}
          note={distribution.note}
          figure={line && minor(line.amountMinor, distribution)}
          caption={isPayable(distribution, today) ? 'Payable' : undefined}
          onPress={open(payeeIdOf(item))}
        />
      </StatusNote>
    );
  }

  return (
    <RecordList
      header={
        <>
          {header}
          {items.length > 0 && (
            <Surface>
              <Fact
                label="Total paid"
                value={totals(totalsOf(payments.filter((each) => hasMovedMoney(each, today)))) || 'Nothing'}
              />
              <Fact
                label="Payable"
                value={totals(
                  totalsOf(
                    payments.filter((each) => !isSettlement(each.record) && !hasMovedMoney(each, today)),
                  ),
                )}
              />
              <Fact label="Owed to them" value={totals(totalOwed(debts, 1).totals)} />
              <Fact label="Owed by them" value={totals(totalOwed(debts, -1).totals)} />
            </Surface>
          )}
          {unknown && <Notice tone="amber" text="Something may be owed" detail={unknown} />}
          {!reviews && <Spinner label="Checking the dividends against the ledger…" />}
        </>
      }
      items={items}
      keyOf={keyOf}
      typeOf={({ type }) => type}
      rowFor={rowFor}
      empty={reviews && <EmptyState icon="cash-outline" title="No dividends yet" />}
    />
  );
}
