import { useMemo, useState, type ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { IconButton, TextButton } from '@/components/base/Button';
import { Notice } from '@/components/base/Notice';
import { Page } from '@/components/base/Page';
import { RecordList } from '@/components/base/RecordList';
import { CompanyLine } from '@/components/capTable/CompanyLine';
import { DateBar } from '@/components/capTable/DateBar';
import { NoHoldings } from '@/components/capTable/NoHoldings';
import { Totals } from '@/components/capTable/Totals';
import { HolderRow } from '@/components/holders/HolderRow';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { useToday } from '@/hooks/base/useToday';
import type { TabProps } from '@/navigation/routes';
import {
  capTable,
  describeFutureEntries,
  describeOverissue,
  EARLIEST_CAPITAL,
  entriesAfter,
  positionOn,
  type Holding,
} from '@/services/register';
import { capitalOn, formatPercentage, isEarliest, readDate, type Position } from '@/services/rules';

function useCapTable(pastDate?: string): { position: Position; holdings: readonly Holding[] } {
  const state = useRegisterState();
  return useMemo(() => {
    const position = pastDate ? positionOn(state, pastDate) : state.position;
    return { position, holdings: capTable(state, position) };
  }, [state, pastDate]);
}

export function RegisterScreen({ navigation }: TabProps): ReactElement {
  const state = useRegisterState();
  const { marks, percent } = useFigures();
  const today = useToday();
  const [picked, setPicked] = useState<string>();
  const date = readDate(picked ?? today, today);
  const pastDate = date.ok && date.value < today ? date.value : undefined;
  const { position, holdings } = useCapTable(pastDate);
  const capital = pastDate ? capitalOn(state.capital!, pastDate) : state.capital!;
  const notice = pastDate
    ? describeOverissue(capital, position.issued, 'by this day', marks)
    : describeFutureEntries(entriesAfter(state.transactions, today), marks);

  return (
    <Page
      inTab
      title="Register"
      action={
        <>
          <TextButton label="Statement" onPress={() => navigation.navigate('Statement')} />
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
            {notice && <Notice tone="amber" text={notice} />}
            <CompanyLine name={state.capital?.companyName} holders={holdings.length} />
            <Totals position={position} capital={capital} />
            {pastDate && isEarliest(state.capital!, capital) && (
              <AppText kind="small" muted>
                {EARLIEST_CAPITAL}
              </AppText>
            )}
          </>
        }
        items={holdings}
        keyOf={({ holder }) => holder.id}
        rowFor={({ holder, shares }) => (
          <HolderRow
            holder={holder}
            shares={shares}
            showsFormerNames={!!pastDate}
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
