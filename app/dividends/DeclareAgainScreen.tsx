import { useMemo, type ReactElement } from 'react';

import { Button } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { Heading } from '@/components/base/Heading';
import { Page } from '@/components/base/Page';
import { RecordList } from '@/components/base/RecordList';
import { Row } from '@/components/base/Row';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useCommands } from '@/hooks/base/useCommands';
import { useFigures } from '@/hooks/base/useFigures';
import type { ScreenProps } from '@/navigation/routes';
import {
  declareAgain,
  describeChangedLines,
  describeRefusal,
  obstacleToDeclaringAgain,
  previewAgain,
  reviewOf,
} from '@/services/register';

const QUESTION = {
  title: 'Has none of it gone out?',
  text: 'If anyone has been paid, go back and mark that instead.',
  takesReason: true,
  yes: 'None has',
};

/** Shows every line that would change, before new lines replace the saved ones. */
export function DeclareAgainScreen({ navigation, route }: ScreenProps<'DeclareAgain'>): ReactElement {
  const { id } = route.params;
  const state = useRegisterState();
  const { marks, minor } = useFigures();
  const { run, refusal } = useCommands();
  const review = useMemo(() => reviewOf(state, id), [state, id]);
  const saved = review.distribution;
  const preview = useMemo(() => previewAgain(state, saved), [state, saved]);
  const changes = useMemo(() => describeChangedLines(saved, preview, marks), [saved, preview, marks]);
  const obstacle = obstacleToDeclaringAgain(review);
  const pool = minor(preview.poolMinor, saved);

  const declare = (): Promise<void> =>
    run(() => declareAgain(id), {
      ask: QUESTION,
      success: `Declared again: ${pool}`,
      onDone: navigation.goBack,
    });

  return (
    <Page
      title="Declare again"
      refusal={obstacle ? { text: describeRefusal(obstacle, state, marks) } : refusal}
      footer={changes.length > 0 && !obstacle && <Button label="Declare again" onPress={declare} />}
    >
      <RecordList
        header={<Heading text="Lines that would change" aside={`New pool ${pool}`} />}
        items={changes}
        keyOf={({ id }) => id}
        rowFor={(change) => <Row {...change} />}
        empty={<EmptyState icon="checkmark" title="None: the lines agree with the ledger" />}
      />
    </Page>
  );
}
