import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Button, IconButton } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { Page } from '@/components/base/Page';
import { RecordList } from '@/components/base/RecordList';
import { Surface } from '@/components/base/Surface';
import { DateInput } from '@/components/form/DateInput';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Totals } from '@/components/register/Totals';
import { HolderRow } from '@/components/shareholders/HolderRow';
import { useRegisterState } from '@/contexts/RegisterContext';
import type { TabProps } from '@/navigation/routes';
import { useFigures } from '@/hooks/useFigures';
import { useToday } from '@/hooks/useToday';
import { capTable, positionOn } from '@/services/register';
import { formatPercentage, readDate } from '@/services/rules';

export function RegisterScreen({ navigation }: TabProps): ReactElement {
  const state = useRegisterState();
  const { percent } = useFigures();
  const today = useToday();
  const [picked, setPicked] = useState<string>();
  const date = readDate(picked ?? today, today);
  const error = date.ok ? undefined : date.message;
  const pastDate = date.ok && date.value < today ? date.value : undefined;
  const position = pastDate ? positionOn(state, pastDate) : state.position;
  const holdings = capTable(state, position);

  const header = (
    <>
      {state.capital?.companyName && <AppText kind="heading">{state.capital.companyName}</AppText>}
      {picked !== undefined && (
        <Surface>
          <FieldFrame label="Register date" error={error}>
            <DateInput
              label="Register date"
              value={picked}
              today={today}
              error={error}
              onChange={setPicked}
            />
          </FieldFrame>
          <AppText kind="strong">{pastDate ? `As at the close of ${pastDate}` : 'As at today'}</AppText>
          <Button look="quiet" label="Back to today" onPress={() => setPicked(undefined)} />
        </Surface>
      )}
      <Totals position={position} capital={pastDate ? undefined : state.capital} />
    </>
  );
  const newIssue = {
    label: 'New issue',
    onPress: () => navigation.navigate('TransactionForm', { type: 'issue' }),
  };

  return (
    <Page
      inTab
      title="Register"
      action={
        <>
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
      <RecordList
        view={picked}
        header={header}
        items={holdings}
        keyOf={({ holder }) => holder.id}
        rowFor={({ holder, shares }) => {
          return (
            <HolderRow
              holder={holder}
              shares={shares}
              caption={percent(formatPercentage(shares, position.outstanding))}
              onPress={() => navigation.navigate('ShareholderDetail', { id: holder.id })}
            />
          );
        }}
        empty={
          <EmptyState
            icon="pie-chart-outline"
            title={position.issued === 0 ? 'No shares issued yet' : 'No shares outstanding'}
            text={position.issued === 0 ? undefined : 'Every issued share is in treasury.'}
            action={pastDate ? undefined : newIssue}
          />
        }
      />
    </Page>
  );
}
