import { useMemo, type ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { Page } from '@/components/base/Page';
import { RecordList } from '@/components/base/RecordList';
import { CorrectionFacts } from '@/components/corrections/CorrectionFacts';
import { PutBack } from '@/components/corrections/PutBack';
import { EntryRow } from '@/components/ledger/EntryRow';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useCommands } from '@/hooks/base/useCommands';
import { useFigures } from '@/hooks/base/useFigures';
import type { ScreenProps } from '@/navigation/routes';
import { correctionById, describeParties, entriesOfMerge, recordOf } from '@/services/register';

export function CorrectionDetailScreen({ navigation, route }: ScreenProps<'CorrectionDetail'>): ReactElement {
  const { id } = route.params;
  const state = useRegisterState();
  const { count } = useFigures();
  const { run, refusal } = useCommands();
  // No item ever leaves the log.
  const item = useMemo(() => correctionById(state.corrections, id)!, [state.corrections, id]);
  const { entry, holder } = useMemo(() => recordOf(state, item), [state, item]);
  const merged = useMemo(() => entriesOfMerge(state, item), [state, item]);
  const openEntry = (entryId: string) => () => navigation.push('TransactionDetail', { id: entryId });

  const header = (
    <>
      <CorrectionFacts item={item}>
        <PutBack item={item} run={run} onDone={navigation.goBack} />
        {entry && <Button look="quiet" label="Open transaction" onPress={openEntry(entry.id)} />}
        {holder && (
          <Button
            look="quiet"
            label="Open shareholder"
            onPress={() => navigation.push('ShareholderDetail', { id: holder.id })}
          />
        )}
      </CorrectionFacts>
      {merged.length > 0 && (
        <AppText kind="strong" muted role="heading" aria-level={2}>
          The duplicate’s transactions
        </AppText>
      )}
    </>
  );

  return (
    <Page title="Correction" onBack={navigation.goBack} refusal={refusal}>
      <RecordList
        header={header}
        items={merged}
        keyOf={(each) => each.entry.id}
        rowFor={(each) => (
          <EntryRow
            entry={each.entry}
            parties={describeParties(state, each.entry)}
            figure={count(each.entry.quantity)}
            caption={each.isDropped ? 'Dropped' : 'Moved'}
            onPress={each.isDropped ? undefined : openEntry(each.entry.id)}
          />
        )}
      />
    </Page>
  );
}
