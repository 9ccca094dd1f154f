import type { ReactElement } from 'react';

import { Button } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { Notice } from '@/components/base/Notice';
import { Page } from '@/components/base/Page';

type Props = { title: string; text: string; retries?: number; onRetry(): void; onRecover?: () => void };

export function FailureScreen({ title, text, retries, onRetry, onRecover }: Props): ReactElement {
  return (
    <Page scrolls title="Share Register">
      <EmptyState
        icon="warning-outline"
        title={title}
        text={text}
        action={{ label: 'Retry', onPress: onRetry }}
      />
      {!!retries && (
        <Notice
          tone="red"
          text={`Tried again ${retries === 1 ? 'once' : `${retries} times`}, and it still does not open.`}
        />
      )}
      {onRecover && <Button look="quiet" label="Open what can be read" onPress={onRecover} />}
    </Page>
  );
}
