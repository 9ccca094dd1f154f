import type { ReactElement } from 'react';

import { TextButton } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { Page } from '@/components/base/Page';
import { RecordList } from '@/components/base/RecordList';
import { SearchBox } from '@/components/base/SearchBox';
import { AccountRow } from '@/components/dividends/AccountRow';
import { DistributionActions } from '@/components/dividends/DistributionActions';
import { DistributionHead } from '@/components/dividends/DistributionHead';
import { PayoutTotal } from '@/components/dividends/PayoutRow';
import { SearchToggle } from '@/components/dividends/SearchToggle';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useAccountActions } from '@/hooks/dividends/useAccountActions';
import { useDividendList, type DividendItem } from '@/hooks/dividends/useDividendList';
import type { TabProps } from '@/navigation/routes';
import { termsOf } from '@/services/register';

function keyOf(item: DividendItem): string {
  const part = item.type === 'payout' ? (item.line ?? item.account).shareholderId : item.type;
  return `${item.distribution.id} ${part}`;
}

export function DividendsScreen({ navigation }: TabProps): ReactElement {
  const { position } = useRegisterState();
  const list = useDividendList();
  const actions = useAccountActions();
  const { items, typed, setTyped, query } = list;
  const begin = (): void => navigation.navigate('NewDistribution');

  function rowFor(item: DividendItem): ReactElement {
    const { distribution } = item;
    switch (item.type) {
      case 'head':
        return <DistributionHead {...item} onToggle={() => list.toggle(distribution)} />;
      case 'actions':
        return <DistributionActions open={item.open} list={list} actions={actions} navigation={navigation} />;
      case 'payout':
        return <AccountRow {...item} actions={actions} navigation={navigation} />;
      case 'total': {
        const { accounts, shown } = item.open;
        return <PayoutTotal terms={termsOf(distribution)} isNarrowed={shown.length < accounts.length} />;
      }
    }
  }

  const buttons = (
    <>
      <TextButton label="New" name="New distribution" onPress={begin} />
      {items.length > 0 && <SearchToggle typed={typed} onChange={setTyped} />}
    </>
  );
  return (
    <Page inTab title="Dividends" action={buttons} refusal={actions.refusal}>
      {typed !== undefined && (
        <SearchBox autoFocus label="Search name, number or notes" value={typed} onChange={setTyped} />
      )}
      <RecordList
        view={query}
        items={items}
        keyOf={keyOf}
        typeOf={({ type }) => type}
        startsCard={({ type }) => type === 'head'}
        rowFor={rowFor}
        empty={
          <EmptyState
            icon="cash-outline"
            title="No dividends yet"
            text={
              position.outstanding > 0
                ? 'Tap New to split an amount among the shareholders.'
                : 'A distribution needs outstanding shares. Issue some first.'
            }
          />
        }
      />
    </Page>
  );
}
