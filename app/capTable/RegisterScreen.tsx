import { useMemo, useState, type ReactElement } from 'react';

import { IconButton, TextButton } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { Notice } from '@/components/base/Notice';
import { Page } from '@/components/base/Page';
import { RecordList } from '@/components/base/RecordList';
import { CompanyLine } from '@/components/capTable/CompanyLine';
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
  hasLedgerGap,
  positionOn,
  recordsBeginOn,
} from '@/services/register';
import { capitalOn, formatPercentage } from '@/services/rules';

export function RegisterScreen({ navigation }: TabProps): ReactElement {
  const state = useRegisterState();
  const { marks, countOf, date, percent } = useFigures();
  const today = useToday();
  const [picked, setPicked] = useState<string>();
  const pastDate = picked && picked < today ? picked : undefined;
  const position = useMemo(
    () => (pastDate ? positionOn(state, pastDate) : state.position),
    [state, pastDate],
  );
  const holdings = useMemo(() => capTable(state, position), [state, position]);
  const beginning = useMemo(() => pastDate && recordsBeginOn(state), [state, pastDate]);
  const capital = pastDate ? capitalOn(state.capital!, pastDate) : state.capital!;
  const isBeforeRecords = !!beginning && pastDate! < beginning;

  const warning = isBeforeRecords
    ? `The records begin later, on ${date(beginning)}. Holdings before then may be missing.`
    : pastDate
      ? describeOverissue(capital, position.issued, 'by this day', marks)
      : describeFutureEntries(state.transactions, today, marks);

  const waysToBegin = {
    action: { label: 'New issue', onPress: () => navigation.navigate('TransactionForm', { type: 'issue' }) },
    otherAction: { label: 'Paste holders', onPress: () => navigation.navigate('Paste', { kind: 'holders' }) },
  };
  const title = position.issued === 0 ? 'No shares issued yet' : 'No shares outstanding';
  const noHoldings = (
    <EmptyState
      icon="pie-chart-outline"
      title={title}
      {...(!pastDate && !hasLedgerGap(state) && waysToBegin)}
    />
  );

  return (
    <Page
      title="Register"
      action={
        <>
          <TextButton label="Statement" onPress={() => navigation.navigate('Statement')} />
          <IconButton
            label="Capital Settings"
            icon="settings-outline"
            onPress={() => navigation.navigate('CapitalSettings')}
          />
        </>
      }
    >
      <CompanyLine
        name={state.capital?.companyName}
        pastDate={pastDate}
        onDate={(day) => setPicked(day < today ? day : undefined)}
      />
      <RecordList
        view={pastDate}
        header={
          <>
            {warning && <Notice tone="amber" text={warning} />}
            <Totals position={position} capital={capital} />
          </>
        }
        items={holdings}
        keyOf={({ holder }) => holder.id}
        startsCard={(_holding, index) => index === 0 && countOf(holdings.length, 'shareholder')}
        rowFor={({ holder, shares }) => (
          <HolderRow
            holder={holder}
            shares={shares}
            showsFormerNames={!!pastDate}
            caption={percent(formatPercentage(shares, position.outstanding))}
            onPress={() => navigation.navigate('ShareholderDetail', { id: holder.id })}
          />
        )}
        empty={isBeforeRecords ? undefined : noHoldings}
      />
    </Page>
  );
}
