import { useMemo, useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/base/EmptyState';
import { Fact } from '@/components/base/Fact';
import { Page, Toolbar } from '@/components/base/Page';
import { RecordList } from '@/components/base/RecordList';
import { Segments } from '@/components/base/Segments';
import { Surface } from '@/components/base/Surface';
import { RecoveredRow } from '@/components/recovery/RecoveredRow';
import { useFigures } from '@/hooks/base/useFigures';
import { listRecovered, type RecoveredList, type Salvaged } from '@/services/register';

const LISTS = [
  { value: 'shareholders', label: 'Holders' },
  { value: 'transactions', label: 'Ledger' },
  { value: 'distributions', label: 'Dividends' },
  { value: 'corrections', label: 'Log' },
] as const;

/** Every record that can be read, and no figure that is worked out from them. */
export function RecoveredScreen({ salvaged, onBack }: { salvaged: Salvaged; onBack(): void }): ReactElement {
  const { found } = salvaged;
  const { capital } = found;
  const { count, money } = useFigures();
  const [list, setList] = useState<RecoveredList>('shareholders');
  const [openId, setOpenId] = useState<string>();
  const recovered = useMemo(() => listRecovered(salvaged, list, openId), [salvaged, list, openId]);
  const toggle = (id: string): void => setOpenId(id === openId ? undefined : id);

  return (
    <Page title="What survived" onBack={onBack}>
      <Toolbar>
        <Segments
          label="Records"
          options={LISTS.map((option) => ({ ...option, count: count(found[option.value].length) }))}
          value={list}
          onChange={setList}
        />
      </Toolbar>
      <RecordList
        items={recovered}
        view={list}
        keyOf={({ key }) => key}
        typeOf={({ kind }) => kind}
        rowFor={(record) => <RecoveredRow record={record} state={found} onToggle={toggle} />}
        header={
          list === 'shareholders' &&
          capital && (
            <Surface>
              <Fact label="Company" value={capital.companyName} />
              <Fact label="Authorized capital" value={money(capital.authorizedCapital, capital.currency)} />
              <Fact label="Par value" value={money(capital.parValue, capital.currency)} />
            </Surface>
          )
        }
        empty={
          <EmptyState icon="file-tray-outline" title="None to show" text="Go back to see what is missing." />
        }
      />
    </Page>
  );
}
