import { useMemo, type ReactElement } from 'react';

import { Button } from '@/components/base/Button';
import { Page } from '@/components/base/Page';
import { RecordList } from '@/components/base/RecordList';
import { CorrectionFacts } from '@/components/corrections/CorrectionFacts';
import { PutBack } from '@/components/corrections/PutBack';
import { EntryRow } from '@/components/ledger/EntryRow';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useCommands } from '@/hooks/base/useCommands';
import type { ScreenProps } from '@/navigation/routes';
import { correctionById, entriesOfMerge, recordOf } from '@/services/register';

export function CorrectionDetailScreen({ navigation, route }: ScreenProps<'CorrectionDetail'>): ReactElement {
  const { id } = route.params;
  const state = useRegisterState();
  const { run, refusal } = useCommands();
  // No item ever leaves the log.
  const item = useMemo(() => correctionById(state.corrections, id)!, [state.corrections, id]);
  const { entry, holder } = useMemo(() => recordOf(state, item), [state, item]);
  const merged = useMemo(() => entriesOfMerge(state, item), [state, item]);
  const openEntry = (entryId: string) => () => navigation.push('TransactionDetail', { id: entryId });

  const header = (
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
  );

  return (
    <Page title="Correction" onBack={navigation.goBack} refusal={refusal}>
      <RecordList
        header={header}
        items={merged}
        keyOf={(each) => each.entry.id}
        startsCard={(_each, index) => index === 0 && 'The duplicate’s transactions'}
        rowFor={(each) => (
          <EntryRow
            entry={each.entry}
            state={state}
            remark={each.isDropped ? 'dropped' : 'moved'}
            onPress={each.isDropped ? undefined : openEntry(each.entry.id)}
          />
        )}
      />
    </Page>
  );
}
