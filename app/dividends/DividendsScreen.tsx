import { useState, type ReactElement } from 'react';

import { TextButton } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { Badge } from '@/components/base/Icon';
import { Page } from '@/components/base/Page';
import { RecordList } from '@/components/base/RecordList';
import { Row } from '@/components/base/Row';
import { AccountRow } from '@/components/dividends/AccountRow';
import { DistributionActions } from '@/components/dividends/DistributionActions';
import { PayoutTotal } from '@/components/dividends/PayoutRow';
import { SearchBox, SearchToggle } from '@/components/search/SearchBox';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { useAccountActions } from '@/hooks/dividends/useAccountActions';
import { useDividendList, type DividendItem, type DividendView } from '@/hooks/dividends/useDividendList';
import type { TabProps } from '@/navigation/routes';
import {
  dividendTitle,
  earliestDistributionsFirst,
  poolOf,
  statusOfDividend,
  termsOf,
} from '@/services/register';

const FIRST_VIEW: DividendView = { order: 'shares' };

function keyOf(item: DividendItem): string {
  if (item.type === 'head') return item.distribution.id;
  const part = item.type === 'payout' ? (item.line ?? item.account).shareholderId : item.type;
  return `${item.open.review.distribution.id} ${part}`;
}

export function DividendsScreen({ navigation }: TabProps): ReactElement {
  const { position, distributions } = useRegisterState();
  const { marks, countOf, date, minor } = useFigures();
  const actions = useAccountActions();
  const [views, setViews] = useState<Record<string, DividendView | undefined>>({});
  const [typed, setTyped] = useState<string>();
  const items = useDividendList(views, typed ?? '');
  const setView = (id: string, view?: DividendView): void => setViews({ ...views, [id]: view });

  function search(text?: string): void {
    setTyped(text);
    if (!distributions.some(({ id }) => views[id]))
      setView(earliestDistributionsFirst(distributions).at(-1)!.id, FIRST_VIEW);
  }
  function begin(): void {
    setTyped(undefined);
    navigation.navigate('NewDistribution');
  }

  function rowFor(item: DividendItem): ReactElement {
    if (item.type === 'payout') return <AccountRow {...item} actions={actions} navigation={navigation} />;
    if (item.type === 'actions')
      return <DistributionActions {...item} onView={setView} actions={actions} navigation={navigation} />;
    if (item.type !== 'head') {
      const { review, accounts, shown } = item.open;
      return <PayoutTotal terms={termsOf(review.distribution)} isNarrowed={shown.length < accounts.length} />;
    }
    const { distribution, review, isExpanded } = item;
    const status = review && statusOfDividend(review, marks);
    return (
      <Row
        badge={<Badge tone="blue" icon={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        title={dividendTitle(distribution, marks)}
        lines={[
          distribution.note && date(distribution.recordDate),
          countOf(distribution.lines.length, 'recipient'),
        ]}
        figure={minor(poolOf(distribution), distribution)}
        caption={status?.text ?? 'Checking…'}
        captionTone={status && (status.isOpen ? 'amber' : 'green')}
        expanded={isExpanded}
        onPress={() => setView(distribution.id, isExpanded ? undefined : FIRST_VIEW)}
      />
    );
  }

  const buttons = (
    <>
      <TextButton label="New" name="New distribution" onPress={begin} />
      {distributions.length > 0 && <SearchToggle typed={typed} onChange={search} />}
    </>
  );
  const advice =
    position.outstanding > 0
      ? 'Tap New to split an amount among the shareholders.'
      : 'A distribution needs outstanding shares. Issue some first.';
  return (
    <Page title="Dividends" action={buttons} refusal={actions.refusal}>
      {typed !== undefined && (
        <SearchBox autoFocus label="Search name, number or notes" value={typed} onChange={setTyped} />
      )}
      <RecordList
        view={typed}
        items={items}
        keyOf={keyOf}
        typeOf={({ type }) => type}
        startsCard={({ type }) => type === 'head'}
        rowFor={rowFor}
        empty={<EmptyState icon="cash-outline" title="No dividends yet" text={advice} />}
      />
    </Page>
  );
}
