import type { ReactElement } from 'react';

import { Button } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { Page } from '@/components/base/Page';

type Props = { title: string; text: string; onRetry(): void; onRecover?: () => void };

export function FailureScreen({ title, text, onRetry, onRecover }: Props): ReactElement {
  return (
    <Page scrolls title="Share Register">
      <EmptyState
        icon="warning-outline"
        title={title}
        text={text}
        action={{ label: 'Retry', onPress: onRetry }}
      />
      {onRecover && <Button look="quiet" label="Open what can be read" onPress={onRecover} />}
    </Page>
  );
}
