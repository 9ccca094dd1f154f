import { useMemo, useState, type ReactElement } from 'react';

import { Button, ButtonRow, IconButton } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { Page } from '@/components/base/Page';
import { Segments } from '@/components/base/Segments';
import { Surface } from '@/components/base/Surface';
import { BatchRemoval } from '@/components/batches/BatchRemoval';
import { RecordHistory } from '@/components/corrections/RecordHistory';
import { HolderDividends } from '@/components/dividends/HolderDividends';
import { HolderActions } from '@/components/holders/HolderActions';
import { HolderEntries } from '@/components/holders/HolderEntries';
import { HolderIdentity } from '@/components/holders/HolderIdentity';
import { HolderParticulars } from '@/components/holders/HolderParticulars';
import { HolderSummary } from '@/components/holders/HolderSummary';
import { TYPE_OPTIONS } from '@/components/ledger/EntryRow';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useCommands } from '@/hooks/base/useCommands';
import { useFigures } from '@/hooks/base/useFigures';
import { useCorrections } from '@/hooks/corrections/useCorrections';
import type { ScreenProps } from '@/navigation/routes';
import { countDividendsOf, currentIdOf, holderById } from '@/services/register';
import { holderHistory } from '@/services/rules';

type Section = 'overview' | 'dividends' | 'corrections';

export function ShareholderDetailScreen({
  navigation,
  route,
}: ScreenProps<'ShareholderDetail'>): ReactElement {
  const state = useRegisterState();
  const { count } = useFigures();
  const { run, refusal } = useCommands();
  const [section, setSection] = useState<Section>('overview');
  // Once a duplicate is merged, their screen is that of the holder who stays.
  const id = currentIdOf(state.shareholders, route.params.id);
  const holder = holderById(state.shareholders, id);
  const history = useMemo(() => holderHistory(state.transactions, id), [state.transactions, id]);
  const corrections = useCorrections(id);
  const dividends = useMemo(() => holder && countDividendsOf(state, holder), [state, holder]);

  if (!holder) {
    return (
      <Page scrolls title="Shareholder" onBack={navigation.goBack}>
        <EmptyState
          icon="person-outline"
          title="This shareholder is no longer in the register"
          text="Corrections, on Ledger, says when they were removed."
        />
      </Page>
    );
  }

  const sections = (
    <Segments
      label="Section"
      options={[
        { value: 'overview', label: 'Overview' },
        // No 0 is shown, since a holder whom a dividend left out may be owed a part of it.
        { value: 'dividends', label: 'Dividends' },
        { value: 'corrections', label: 'Corrections' },
      ]}
      value={section}
      onChange={setSection}
    />
  );
  const shortHeader = (
    <>
      {sections}
      <Surface>
        <HolderIdentity holder={holder} />
      </Surface>
    </>
  );

  const overview = (
    <>
      {sections}
      <HolderSummary holder={holder} history={history} date={route.params.date} />
      {!holder.archived && (
        <ButtonRow>
          {TYPE_OPTIONS.map(({ value: type, label }) => (
            <Button
              key={type}
              label={label}
              onPress={() => navigation.navigate('TransactionForm', { type, holderId: id })}
            />
          ))}
        </ButtonRow>
      )}
      <HolderParticulars holder={holder} />
      <HolderActions holder={holder} run={run} onDeleted={navigation.goBack} />
    </>
  );

  return (
    <Page
      title="Shareholder"
      onBack={navigation.goBack}
      action={
        <IconButton
          label="Edit"
          icon="create-outline"
          onPress={() => navigation.navigate('ShareholderForm', { id })}
        />
      }
      scrolls={section === 'corrections'}
      refusal={refusal}
    >
      {section === 'overview' && (
        <HolderEntries
          history={history}
          header={overview}
          onOpen={(entryId) => navigation.navigate('TransactionDetail', { id: entryId })}
        />
      )}
      {section === 'dividends' && (
        <HolderDividends
          holder={holder}
          header={shortHeader}
          onOpen={(payout) => navigation.navigate('Payout', payout)}
        />
      )}
      {section === 'corrections' && (
        <>
          {shortHeader}
          <RecordHistory record={holder} />
          <BatchRemoval
            batchId={holder.batchId}
            run={run}
            onRemoved={({ shareholders }) => holderById(shareholders, id) ?? navigation.goBack()}
          />
        </>
      )}
    </Page>
  );
}
