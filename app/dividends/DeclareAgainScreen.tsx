import { useMemo, type ReactElement } from 'react';

import { Button } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { Fact } from '@/components/base/Fact';
import { Heading } from '@/components/base/Heading';
import { Page } from '@/components/base/Page';
import { RecordList } from '@/components/base/RecordList';
import { Row } from '@/components/base/Row';
import { Surface } from '@/components/base/Surface';
import { useRegisterState } from '@/contexts/RegisterContext';
import { showSuccess } from '@/contexts/Toast';
import { useCommands } from '@/hooks/base/useCommands';
import { useFigures } from '@/hooks/base/useFigures';
import type { ScreenProps } from '@/navigation/routes';
import {
  bareAmount,
  changedLines,
  declareAgain,
  describeRefusal,
  distributionById,
  nameAndNumber,
  obstacleToDeclaringAgain,
  poolOf,
  previewAgain,
  type LineChange,
} from '@/services/register';

/** Shows every line that would change, before new lines replace the saved ones. */
export function DeclareAgainScreen({ navigation, route }: ScreenProps<'DeclareAgain'>): ReactElement {
  const { id } = route.params;
  const state = useRegisterState();
  const { marks, count, countOf, minor } = useFigures();
  const { run, refusal } = useCommands();
  const saved = distributionById(state, id)!;
  const { obstacle, preview, changes } = useMemo(() => {
    const refused = obstacleToDeclaringAgain(state, saved);
    const again = refused ? undefined : previewAgain(state, saved);
    return { obstacle: refused, preview: again, changes: again ? changedLines(saved, again) : [] };
  }, [state, saved]);

  function declare(): Promise<void> {
    const text =
      'Declare it again only if no one has been paid. Otherwise, mark those payments first, and pay the differences.';
    return run(() => declareAgain(id), {
      ask: { title: 'Has none of it gone out?', text, takesReason: true, yes: 'None has' },
      onDone() {
        const { poolMinor, holdings } = preview!;
        showSuccess(`Declared again: ${minor(poolMinor, saved)} to ${countOf(holdings.length, 'recipient')}`);
        navigation.goBack();
      },
    });
  }

  function rowFor({ holder, before, after }: LineChange): ReactElement {
    const amount = (payout: LineChange['before']): string =>
      payout ? bareAmount(payout.amountMinor, saved, marks) : 'No line';
    return (
      <Row
        title={nameAndNumber(holder)}
        lines={[`${count(before?.shares ?? 0)} → ${countOf(after?.shares ?? 0, 'share')}`]}
        figure={amount(after)}
        caption={before ? `was ${amount(before)}` : 'New line'}
      />
    );
  }

  const header = preview && changes.length > 0 && (
    <>
      <Surface>
        <Fact label="Pool as saved" value={minor(poolOf(saved), saved)} />
        <Fact label="New pool" value={minor(preview.poolMinor, saved)} />
      </Surface>
      <Heading text={`${countOf(changes.length, 'line')} would change`} />
    </>
  );
  return (
    <Page
      title="Declare again"
      onBack={navigation.goBack}
      refusal={refusal}
      footer={changes.length > 0 && <Button label="Declare again" onPress={declare} />}
    >
      <RecordList
        header={header}
        items={changes}
        keyOf={({ holder }) => holder.id}
        rowFor={rowFor}
        empty={
          <EmptyState
            icon="cash-outline"
            title={obstacle ? 'It cannot be declared again' : 'No line would change'}
            text={
              obstacle ? describeRefusal(obstacle, state, marks) : 'The saved lines agree with the ledger.'
            }
          />
        }
      />
    </Page>
  );
}
