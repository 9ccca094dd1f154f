import { useState, type ReactElement } from 'react';

import { Button } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { Page, Toolbar } from '@/components/base/Page';
import { RecordList } from '@/components/base/RecordList';
import { DistributionHead, Indented } from '@/components/dividends/DistributionHead';
import { PayoutRow, PayoutTotal } from '@/components/dividends/PayoutRow';
import { useRegisterState } from '@/contexts/RegisterContext';
import type { TabProps } from '@/navigation/routes';
import { useCommands } from '@/hooks/useCommands';
import { deleteDistribution, latestDistributionsFirst, termsOf } from '@/services/register';
import type { Distribution, PayoutLine } from '@/services/rules';

type Item = { key: string; distribution: Distribution } & (
  { type: 'head' | 'total' } | { type: 'line'; line: PayoutLine }
);

const itemsOf = (distribution: Distribution, isExpanded: boolean): Item[] => [
  { type: 'head', key: distribution.id, distribution },
  ...(isExpanded
    ? [
        ...distribution.lines.map((line): Item => ({
          type: 'line',
          key: `${distribution.id} ${line.shareholderId}`,
          distribution,
          line,
        })),
        { type: 'total', key: `${distribution.id} total`, distribution } as const,
      ]
    : []),
];

export function DividendsScreen({ navigation }: TabProps): ReactElement {
  const { distributions } = useRegisterState();
  const { run } = useCommands();
  const [expanded, setExpanded] = useState<readonly string[]>([]);
  const items = latestDistributionsFirst(distributions).flatMap((each) =>
    itemsOf(each, expanded.includes(each.id)),
  );

  function remove({ id, recordDate }: Distribution, pool: string): void {
    const text = `The distribution of ${pool} on ${recordDate} and its payout lines will be removed. This cannot be undone.`;
    void run(() => deleteDistribution(id), {
      ask: { title: 'Delete this distribution?', text, yes: 'Delete', dangerous: true },
    });
  }

  function rowFor(item: Item): ReactElement {
    const { distribution } = item;
    const { id } = distribution;
    if (item.type === 'head') {
      const isExpanded = expanded.includes(id);
      return (
        <DistributionHead
          distribution={distribution}
          expanded={isExpanded}
          onToggle={() =>
            setExpanded(isExpanded ? expanded.filter((each) => each !== id) : [...expanded, id])
          }
          onDelete={(pool) => remove(distribution, pool)}
        />
      );
    }
    const terms = termsOf(distribution);
    return (
      <Indented>
        {item.type === 'line' ? <PayoutRow line={item.line} terms={terms} /> : <PayoutTotal terms={terms} />}
      </Indented>
    );
  }

  return (
    <Page inTab title="Dividends">
      <Toolbar>
        <Button label="New distribution" onPress={() => navigation.navigate('NewDistribution')} />
      </Toolbar>
      <RecordList
        items={items}
        keyOf={({ key }) => key}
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
