import type { ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Button, ButtonRow } from '@/components/base/Button';
import { Notice } from '@/components/base/Notice';
import { Page } from '@/components/base/Page';
import { Surface } from '@/components/base/Surface';
import { useFigures } from '@/hooks/base/useFigures';
import { describeGoingOn, NOTHING_MISSING, type Salvaged } from '@/services/register';

type Props = { salvaged: Salvaged; onRead(): void; onRetry(): void; onGoOn(): void };

function Section({ title, lines }: { title: string; lines: readonly string[] }): ReactElement {
  return (
    <Surface>
      <AppText kind="strong" role="heading" aria-level={2}>
        {title}
      </AppText>
      {lines.map((line, index) => (
        <AppText key={index} selectable>
          {line}
        </AppText>
      ))}
    </Surface>
  );
}

export function LossScreen({ salvaged, onRead, onRetry, onGoOn }: Props): ReactElement {
  const { missing, isCapTableRight } = salvaged;
  const { marks } = useFigures();
  return (
    <Page scrolls title="Damaged register">
      <Section title="What is missing" lines={missing.length > 0 ? missing : [NOTHING_MISSING]} />
      <Notice
        tone="amber"
        text={isCapTableRight ? 'The balances are right.' : 'No balance is shown, since it could be wrong.'}
        detail="Nothing has been changed, and nothing can be until you go on."
      />
      <Button label={isCapTableRight ? 'Read the register' : 'Read what survived'} onPress={onRead} />
      <Section title="If you go on" lines={describeGoingOn(salvaged, marks)} />
      <ButtonRow>
        <Button look="quiet" label="Retry" onPress={onRetry} />
        <Button look="danger" label="Go on with what is left" onPress={onGoOn} />
      </ButtonRow>
    </Page>
  );
}
