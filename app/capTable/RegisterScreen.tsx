import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/base/Button';
import { Notice } from '@/components/base/Notice';
import { Page } from '@/components/base/Page';
import { RecordList } from '@/components/base/RecordList';
import { CompanyLine } from '@/components/capTable/CompanyLine';
import { DateBar } from '@/components/capTable/DateBar';
import { NoHoldings } from '@/components/capTable/NoHoldings';
import { Totals } from '@/components/capTable/Totals';
import { HolderRow } from '@/components/holders/HolderRow';
import { useFirstFigures } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { useToday } from '@/hooks/base/useToday';
import type { TabProps } from '@/navigation/routes';
import { capTable, describeFutureEntries, entriesAfter, positionOn } from '@/services/register';
import { formatPercentage, readDate } from '@/services/rules';

export function RegisterScreen({ navigation }: TabProps): ReactElement {
  const state = useFirstFigures();
  const { marks, percent } = useFigures();
  const today = useToday();
  const [picked, setPicked] = useState<string>();
  const date = readDate(picked ?? today, today);
  const pastDate = date.ok && date.value < today ? date.value : undefined;
  const position = pastDate ? positionOn(state, pastDate) : state.position;
  const holdings = capTable(state, position);
  const future = pastDate ? undefined : describeFutureEntries(entriesAfter(state.transactions, today), marks);

  return (
    <Page
      inTab
      title="Register"
      action={
        <>
          <IconButton
            label="Statement"
            icon="document-text-outline"
            onPress={() => navigation.navigate('Statement')}
          />
          <IconButton
            label="View another date"
            icon="calendar-outline"
            onPress={() => setPicked(picked ?? today)}
          />
          <IconButton
            label="Capital Settings"
            icon="settings-outline"
            onPress={() => navigation.navigate('CapitalSettings')}
          />
        </>
      }
    >
      {picked !== undefined && (
        <DateBar
          picked={picked}
          pastDate={pastDate}
          today={today}
          error={date.ok ? undefined : date.message}
          onChange={setPicked}
        />
      )}
      <RecordList
        view={picked}
        header={
          <>
            {future && <Notice tone="amber" text={future} />}
            <CompanyLine name={state.capital?.companyName} holders={holdings.length} />
            <Totals position={position} capital={pastDate ? undefined : state.capital} />
          </>
        }
        items={holdings}
        keyOf={({ holder }) => holder.id}
        rowFor={({ holder, shares }) => (
          <HolderRow
            holder={holder}
            shares={shares}
            caption={percent(formatPercentage(shares, position.outstanding))}
            onPress={() => navigation.navigate('ShareholderDetail', { id: holder.id, date: pastDate })}
          />
        )}
        empty={
          <NoHoldings
            issued={position.issued}
            isPast={pastDate !== undefined}
            onIssue={() => navigation.navigate('TransactionForm', { type: 'issue' })}
            onPaste={() => navigation.navigate('Paste', { kind: 'holders' })}
          />
        }
      />
    </Page>
  );
}
