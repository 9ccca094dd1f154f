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
import { countWhile, type Distribution } from '@/services/rules';

type Section = { distribution: Distribution; start: number };

/** A distribution takes one row, and when expanded one more for each line and for the total. */
function layOut(
  distributions: readonly Distribution[],
  expanded: readonly string[],
): { sections: Section[]; rows: number } {
  let rows = 0;
  const sections = distributions.map((distribution) => {
    const start = rows;
    rows += expanded.includes(distribution.id) ? distribution.lines.length + 2 : 1;
    return { distribution, start };
  });
  return { sections, rows };
}

export function DividendsScreen({ navigation }: TabProps): ReactElement {
  const { distributions } = useRegisterState();
  const { run } = useCommands();
  const [expanded, setExpanded] = useState<readonly string[]>([]);
  const { sections, rows } = layOut(latestDistributionsFirst(distributions), expanded);
  const sectionAt = (index: number): Section =>
    sections[countWhile(sections, ({ start }) => start <= index) - 1];

  function remove({ id, recordDate }: Distribution, pool: string): void {
    const text = `The distribution of ${pool} on ${recordDate} and its payout lines will be removed. This cannot be undone.`;
    void run(() => deleteDistribution(id), {
      ask: { title: 'Delete this distribution?', text, yes: 'Delete', dangerous: true },
    });
  }

  function rowAt(index: number): ReactElement {
    const { distribution, start } = sectionAt(index);
    const { id, lines } = distribution;
    if (index === start) {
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
    const line = lines[index - start - 1];
    const terms = termsOf(distribution);
    return (
      <Indented>{line ? <PayoutRow line={line} terms={terms} /> : <PayoutTotal terms={terms} />}</Indented>
    );
  }

  return (
    <Page inTab title="Dividends">
      <Toolbar>
        <Button label="New distribution" onPress={() => navigation.navigate('NewDistribution')} />
      </Toolbar>
      <RecordList
        count={rows}
        keyAt={(index) => {
          const { distribution, start } = sectionAt(index);
          return `${distribution.id} ${index - start}`;
        }}
        rowAt={rowAt}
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
