import type { ReactElement } from 'react';

import { Button, TextButton } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { Page, Toolbar } from '@/components/base/Page';
import { RecordList } from '@/components/base/RecordList';
import { Row } from '@/components/base/Row';
import { SearchBox } from '@/components/base/SearchBox';
import { Segments } from '@/components/base/Segments';
import { Spinner } from '@/components/base/Spinner';
import { DistributionActions } from '@/components/dividends/DistributionActions';
import { DistributionHead, Indented } from '@/components/dividends/DistributionHead';
import { OwedNotice } from '@/components/dividends/OwedNotice';
import { PayoutRow, PayoutTotal } from '@/components/dividends/PayoutRow';
import { StatusNote } from '@/components/dividends/StatusNote';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useCommands } from '@/hooks/base/useCommands';
import { useToday } from '@/hooks/base/useToday';
import { SHORT_DISTRIBUTION, useDividendList, type DividendItem } from '@/hooks/dividends/useDividendList';
import { useDebts } from '@/hooks/dividends/useReviews';
import type { TabProps } from '@/navigation/routes';
import {
  holderOfStatus,
  keyOfPayout,
  numberLabel,
  payeeIdOf,
  payoutSummaryOf,
  type PayoutItem,
} from '@/services/register';

const ORDERS = [
  { value: 'shares', label: 'Shares' },
  { value: 'name', label: 'Name' },
  { value: 'number', label: 'Number' },
] as const;

const keyOf = (item: DividendItem): string =>
  item.type === 'line' || item.type === 'unlisted'
    ? keyOfPayout(item)
    : `${item.distribution.id} ${item.type}`;

export function DividendsScreen({ navigation }: TabProps): ReactElement {
  const state = useRegisterState();
  const today = useToday();
  const { run, refusal } = useCommands();
  const { items, reviews, toggle, toggleNarrowed, order, setOrder, search, query } = useDividendList();
  const debts = useDebts(reviews);

  function payoutRow(item: PayoutItem): ReactElement {
    const { distribution } = item;
    const open = (): void =>
      navigation.navigate('Payout', { distributionId: distribution.id, shareholderId: payeeIdOf(item) });
    if (item.type === 'line')
      return <PayoutRow line={item.line} terms={payoutSummaryOf(distribution)} onPress={open} />;
    const { name, registrationNumber } = holderOfStatus(state, item.status);
    return <Row title={name} lines={[numberLabel(registrationNumber), 'No line was saved']} onPress={open} />;
  }

  function rowFor(item: DividendItem): ReactElement {
    const { distribution } = item;
    if (item.type !== 'head') {
      return (
        <Indented>
          {item.type === 'total' ? (
            <PayoutTotal {...item} terms={payoutSummaryOf(distribution)} />
          ) : (
            <StatusNote {...item} today={today}>
              {payoutRow(item)}
            </StatusNote>
          )}
        </Indented>
      );
    }
    const isLong = distribution.lines.length > SHORT_DISTRIBUTION;
    return (
      <DistributionHead {...item} today={today} onToggle={() => toggle(distribution)}>
        <DistributionActions {...item} today={today} run={run} navigation={navigation} />
        {isLong && (
          <Segments label="Order by" showsLabel options={ORDERS} value={order} onChange={setOrder} />
        )}
        {isLong && !!item.review?.statuses.size && (
          <TextButton
            label={item.isNarrowed ? 'Show all lines' : 'Show only the differences'}
            onPress={() => toggleNarrowed(distribution)}
          />
        )}
      </DistributionHead>
    );
  }

  return (
    <Page inTab title="Dividends" action={!reviews && <Spinner label="Checking…" />} refusal={refusal}>
      <Toolbar>
        <Button label="New distribution" onPress={() => navigation.navigate('NewDistribution')} />
      </Toolbar>
      {search && <SearchBox label="Search name or number" value={search.typed} onChange={search.onChange} />}
      <RecordList
        view={query}
        header={
          debts.length > 0 &&
          !query && <OwedNotice title="Still owed" debts={debts} navigation={navigation} />
        }
        items={items}
        keyOf={keyOf}
        typeOf={({ type }) => type}
        rowFor={rowFor}
        empty={
          <EmptyState
            icon="cash-outline"
            title="No distributions yet"
            text="A distribution needs outstanding shares. Once shares are issued, a pool is split among their holders."
          />
        }
      />
    </Page>
  );
}
