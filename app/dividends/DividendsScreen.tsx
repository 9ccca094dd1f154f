import type { ReactElement } from 'react';

import { Button } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { Page, Toolbar } from '@/components/base/Page';
import { RecordList } from '@/components/base/RecordList';
import { SearchBox } from '@/components/base/SearchBox';
import { Spinner } from '@/components/base/Spinner';
import { DistributionHead, Indented } from '@/components/dividends/DistributionHead';
import { Due } from '@/components/dividends/Due';
import { PayoutRow, PayoutTotal, savedLine } from '@/components/dividends/PayoutRow';
import { askTo } from '@/contexts/ConfirmContext';
import { useRegisterState } from '@/contexts/RegisterContext';
import { showSuccess } from '@/contexts/Toast';
import { useCommands } from '@/hooks/base/useCommands';
import { useDividendList, type DividendItem } from '@/hooks/dividends/useDividendList';
import type { TabProps } from '@/navigation/routes';
import { deleteDistribution, describeParty, keyOfPayout, payoutSummaryOf } from '@/services/register';
import type { Distribution } from '@/services/rules';

const keyOf = (item: DividendItem): string =>
  item.type === 'line' || item.type === 'unpaid' ? keyOfPayout(item) : `${item.distribution.id} ${item.type}`;

export function DividendsScreen({ navigation }: TabProps): ReactElement {
  const state = useRegisterState();
  const { run, refusal } = useCommands();
  const { items, isChecking, toggle, toggleNarrowed, search, query } = useDividendList();

  function remove({ id, recordDate }: Distribution, pool: string): void {
    const text = `The payout lines of ${pool} on ${recordDate} go for good. Corrections keeps only the dates, the pool and the number of recipients.`;
    void run(() => deleteDistribution(id), {
      ask: askTo('Delete', 'this distribution', { text }),
      onDone: () => showSuccess(`Deleted: ${pool}, record date ${recordDate}`),
    });
  }

  function rowFor(item: DividendItem): ReactElement {
    const { distribution } = item;
    if (item.type === 'head') {
      return (
        <DistributionHead
          {...item}
          onToggle={() => toggle(distribution)}
          onToggleNarrowed={() => toggleNarrowed(distribution)}
          onDelete={(pool) => remove(distribution, pool)}
        />
      );
    }
    return (
      <Indented>
        {item.type === 'total' && <PayoutTotal {...item} terms={payoutSummaryOf(distribution)} />}
        {item.type === 'unpaid' && (
          <Due {...item} subject={describeParty(state, item.discrepancy.shareholderId)} />
        )}
        {item.type === 'line' && (
          <Due {...item}>
            <PayoutRow {...savedLine(item)} />
          </Due>
        )}
      </Indented>
    );
  }

  return (
    <Page inTab title="Dividends" action={isChecking && <Spinner label="Checking…" />} refusal={refusal}>
      <Toolbar>
        <Button label="New distribution" onPress={() => navigation.navigate('NewDistribution')} />
      </Toolbar>
      {search && <SearchBox label="Search name or number" value={search.typed} onChange={search.onChange} />}
      <RecordList
        view={query}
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
