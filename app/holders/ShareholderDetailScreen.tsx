import { useMemo, useState, type ReactElement } from 'react';

import { Button, ButtonRow, TextButton } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { Page } from '@/components/base/Page';
import { listOptions, Segments } from '@/components/base/Segments';
import { RecordOrigin } from '@/components/corrections/RecordOrigin';
import { HolderDividends } from '@/components/dividends/HolderDividends';
import { HolderMoney, HolderParticulars } from '@/components/holders/HolderDetails';
import { HolderEntries } from '@/components/holders/HolderEntries';
import { HolderMenu } from '@/components/holders/HolderMenu';
import { HolderSummary } from '@/components/holders/HolderSummary';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useCommands } from '@/hooks/base/useCommands';
import type { ScreenProps } from '@/navigation/routes';
import { currentIdOf, holderById, TYPE_LABELS } from '@/services/register';
import { holderHistory } from '@/services/rules';

const SECTIONS = { transactions: 'Transactions', dividends: 'Dividends', details: 'Details' };

export function ShareholderDetailScreen({
  navigation,
  route,
}: ScreenProps<'ShareholderDetail'>): ReactElement {
  const state = useRegisterState();
  const { run, refusal } = useCommands();
  const [section, setSection] = useState<keyof typeof SECTIONS>('transactions');
  // Once a duplicate is merged, their screen is that of the holder who stays.
  const id = currentIdOf(state.shareholders, route.params.id);
  const holder = holderById(state.shareholders, id);
  const history = useMemo(() => holderHistory(state.transactions, id), [state.transactions, id]);

  if (!holder) {
    return (
      <Page scrolls title="Shareholder">
        <EmptyState
          icon="person-outline"
          title="This shareholder is no longer in the register"
          action={{ label: 'Open Corrections', onPress: () => navigation.replace('Corrections') }}
        />
      </Page>
    );
  }

  const header = (
    <>
      <HolderSummary holder={holder} history={history} />
      {!holder.archived && (
        <ButtonRow>
          {listOptions(TYPE_LABELS).map(([type, label]) => (
            <Button
              key={type}
              look="quiet"
              label={label}
              onPress={() => navigation.navigate('TransactionForm', { type, holderId: id })}
            />
          ))}
        </ButtonRow>
      )}
      <Segments label="Section" options={SECTIONS} value={section} onChange={setSection} />
    </>
  );

  return (
    <Page
      title={holder.name}
      action={
        <>
          <TextButton label="Edit" onPress={() => navigation.navigate('ShareholderForm', { id })} />
          <HolderMenu holder={holder} run={run} navigation={navigation} />
        </>
      }
      scrolls={section === 'details'}
      refusal={refusal}
    >
      {section === 'transactions' && (
        <HolderEntries
          history={history}
          header={header}
          onOpen={(entryId) => navigation.navigate('TransactionDetail', { id: entryId })}
        />
      )}
      {section === 'dividends' && (
        <HolderDividends
          holder={holder}
          header={header}
          onOpen={(payout) => navigation.navigate('Payout', payout)}
        />
      )}
      {section === 'details' && (
        <>
          {header}
          <HolderMoney history={history} />
          <HolderParticulars holder={holder} />
          <RecordOrigin record={holder} />
        </>
      )}
    </Page>
  );
}
