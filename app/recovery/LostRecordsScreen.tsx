import { useMemo, type ReactElement } from 'react';

import { Button } from '@/components/base/Button';
import { Heading } from '@/components/base/Heading';
import { Page } from '@/components/base/Page';
import { RecordList } from '@/components/base/RecordList';
import { EntryRow } from '@/components/ledger/EntryRow';
import { MissingRecords } from '@/components/recovery/MissingRecords';
import { askTo, type Question } from '@/contexts/ConfirmContext';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useCommands } from '@/hooks/base/useCommands';
import { useFigures } from '@/hooks/base/useFigures';
import type { ScreenProps } from '@/navigation/routes';
import {
  clearLossNotice,
  describeEntryInFull,
  describeLossWarning,
  discardWaiting,
  hasLedgerGap,
  lostCorrectedEntries,
  returnWaiting,
} from '@/services/register';
import type { ShareTransaction } from '@/services/rules';

const HOW =
  'Type them in Ledger, or paste your whole history there. What the register still has is not added twice.';

const RETURN: Question = {
  title: 'Have you entered the lost transactions?',
  text: 'Each waiting transaction that adds up then returns to the ledger.',
  yes: 'Return them',
  no: 'Not yet',
};

/** What is left to do after a loss was accepted. */
export function LostRecordsScreen({ navigation }: ScreenProps<'LostRecords'>): ReactElement {
  const state = useRegisterState();
  const { waiting } = state;
  const { marks, count, countOf } = useFigures();
  const { run, refusal } = useCommands();
  const corrected = useMemo(() => lostCorrectedEntries(state), [state]);
  const inFull = (entry: ShareTransaction): string => describeEntryInFull(state, entry, marks).join(' · ');

  const returnAll = (): Promise<void> =>
    run(() => returnWaiting, {
      ask: RETURN,
      success({ state: next }) {
        const left = next.waiting.length;
        const returned = `Returned ${countOf(waiting.length - left, 'transaction')}`;
        return left > 0 ? `${returned}. ${count(left)} cannot return until more is entered.` : returned;
      },
    });
  const discard = (entry: ShareTransaction): Promise<void> =>
    run(() => discardWaiting(entry.id), {
      ask: askTo('Discard', 'this transaction', { text: `${inFull(entry)}. It stays in Corrections.` }),
    });
  const clear = (): Promise<void> =>
    run(() => clearLossNotice, {
      ask: {
        title: 'Is everything entered again?',
        text: 'Check the register against your own records first. This warning will not show again:',
        notice: describeLossWarning(state),
        takesReason: true,
        yes: 'Clear',
      },
      onDone: navigation.goBack,
    });

  return (
    <Page
      title="Lost records"
      refusal={refusal}
      footer={
        waiting.length > 0 ? (
          <Button label="Return waiting transactions" onPress={returnAll} />
        ) : (
          <Button label="Clear the warning" onPress={clear} />
        )
      }
    >
      <RecordList
        items={waiting}
        keyOf={({ id }) => id}
        rowFor={(entry) => <EntryRow entry={entry} showsReference onPress={() => discard(entry)} />}
        header={
          <>
            <MissingRecords
              title="What to enter again"
              lines={state.gaps.flatMap(({ losses }) => losses)}
              hint={hasLedgerGap(state) && HOW}
            />
            {corrected.length > 0 && (
              <MissingRecords
                title="You had corrected these. The ledger should have:"
                lines={corrected.map(inFull)}
              />
            )}
            {waiting.length > 0 && (
              <Heading text={`${count(waiting.length)} waiting, not counted`} aside="Tap to discard" />
            )}
          </>
        }
      />
    </Page>
  );
}
