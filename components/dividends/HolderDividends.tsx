import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';

import { EmptyState } from '@/components/base/EmptyState';
import { Fact } from '@/components/base/Fact';
import { RecordList } from '@/components/base/RecordList';
import { Spinner } from '@/components/base/Spinner';
import { Surface } from '@/components/base/Surface';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { useWork } from '@/hooks/base/useWork';
import { useContradicted } from '@/hooks/dividends/useContradicted';
import {
  discrepanciesOf,
  holderDividendItems,
  keyOfPayout,
  paidOn,
  paymentsTo,
  totalsOf,
  type PayoutItem,
  type YearItem,
} from '@/services/register';
import type { Shareholder } from '@/services/rules';

import { Due } from './Due';
import { PaymentRow } from './PayoutRow';

type Props = { holder: Shareholder; header: ReactNode };

/** A holder's dividends, with their totals and what the ledger now makes due, beneath the screen's `header`. */
export function HolderDividends({ holder, header }: Props): ReactElement {
  const { distributions, shareholders } = useRegisterState();
  const { money } = useFigures();
  const payments = paymentsTo(distributions, holder);
  const contradicted = useContradicted();
  const { result: discrepancies } = useWork(
    useCallback(
      () => discrepanciesOf(holder.id, contradicted ?? new Map(), shareholders),
      [holder.id, contradicted, shareholders],
    ),
  );
  const items = useMemo(
    () => holderDividendItems(payments, discrepancies ?? new Map()),
    [payments, discrepancies],
  );
  const isSettled = contradicted && discrepancies;

  function rowFor(item: PayoutItem | YearItem): ReactElement {
    if (item.type !== 'year') {
      return (
        <Due {...item} subject={paidOn(item.distribution)}>
          {item.type === 'line' ? <PaymentRow {...item} holderId={holder.id} /> : undefined}
        </Due>
      );
    }
    const { year, totals } = item;
    return (
      <>
        {totals.length === 0 && <Fact label={`Year ${year}`} value="Nothing paid" />}
        {totals.map(([currency, total]) => (
          <Fact
            key={currency}
            label={`Year ${year}${totals.length > 1 ? `, in ${currency}` : ''}`}
            value={money(total, currency)}
          />
        ))}
      </>
    );
  }

  return (
    <RecordList
      header={
        <>
          {header}
          {payments.length > 0 && (
            <Surface>
              {totalsOf(payments).map(([currency, total]) => (
                <Fact key={currency} label={`Total in ${currency}`} value={money(total, currency)} />
              ))}
            </Surface>
          )}
          {!isSettled && <Spinner label="Checking the dividends against the ledger…" />}
        </>
      }
      items={items}
      keyOf={(item) => (item.type === 'year' ? item.year : keyOfPayout(item))}
      typeOf={({ type }) => type}
      rowFor={rowFor}
      empty={isSettled ? <EmptyState icon="cash-outline" title="No dividends yet" /> : undefined}
    />
  );
}
