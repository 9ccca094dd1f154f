import { useMemo, type ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { Fact } from '@/components/base/Fact';
import { Notice } from '@/components/base/Notice';
import { Page } from '@/components/base/Page';
import { Surface } from '@/components/base/Surface';
import { useRegisterState } from '@/contexts/RegisterContext';
import { showSuccess } from '@/contexts/Toast';
import { useCommands } from '@/hooks/base/useCommands';
import { useFigures } from '@/hooks/base/useFigures';
import type { ScreenProps } from '@/navigation/routes';
import { callLedgerMended, putAllBack, setAsideIn } from '@/services/register';

const MENDED =
  'Say so only when every missing transaction is in the ledger again. The warning goes, and dividends are checked against the ledger as it is.';

export function LedgerGapScreen({ navigation }: ScreenProps<'LedgerGap'>): ReactElement {
  const state = useRegisterState();
  const { count, countOf } = useFigures();
  const { run, refusal } = useCommands();
  const { waiting, withEqual } = useMemo(() => setAsideIn(state), [state]);

  const restore = (includesEqual: boolean) => (): Promise<void> =>
    run(() => putAllBack(includesEqual), {
      onDone: (change) =>
        showSuccess(
          `Put back: ${countOf(change.state.transactions.length - state.transactions.length, 'transaction')}`,
        ),
    });
  const aside = waiting.length + withEqual.length;
  const notice =
    aside > 0 ? `Still set aside, and so not counted: ${countOf(aside, 'transaction')}.` : undefined;
  const finish = (): Promise<void> =>
    run(() => callLedgerMended, {
      ask: { title: 'Is the ledger mended?', text: MENDED, notice, takesReason: true, yes: 'It is mended' },
      onDone() {
        showSuccess('The ledger is marked as mended');
        navigation.goBack();
      },
    });

  return (
    <Page scrolls title="Mend the Ledger" onBack={navigation.goBack} refusal={refusal}>
      <Surface>
        <AppText kind="strong">1. Enter or paste what is missing, on Ledger</AppText>
        {state.gaps
          .flatMap(({ losses }) => losses)
          .map((line, index) => (
            <AppText key={index} selectable>
              {line}
            </AppText>
          ))}
      </Surface>
      <Surface>
        <AppText kind="strong">2. Put back what was set aside</AppText>
        <Fact label="Still set aside" value={count(aside)} />
        {withEqual.length === 0 ? (
          <Button label="Put all back" disabled={aside === 0} onPress={restore(false)} />
        ) : (
          <>
            <Notice
              tone="amber"
              text={`You have since entered the equal of ${count(withEqual.length)} of them`}
              detail="Did you enter the same transactions again, or missing ones that are like them?"
            />
            {waiting.length > 0 ? (
              <Button look="quiet" label="The same: put back only the others" onPress={restore(false)} />
            ) : (
              <AppText muted>If they are the same, there is nothing more to put back.</AppText>
            )}
            <Button look="quiet" label="Missing ones: put all back" onPress={restore(true)} />
          </>
        )}
      </Surface>
      <Surface>
        <AppText kind="strong">3. Check the holdings against your papers</AppText>
        <Button look="quiet" label="The ledger is mended" onPress={finish} />
      </Surface>
    </Page>
  );
}
