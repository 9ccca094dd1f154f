import type { ReactElement } from 'react';

import { EmptyState } from '@/components/base/EmptyState';
import { Page } from '@/components/base/Page';

export function FailureScreen({
  title,
  text,
  onRetry,
}: {
  title: string;
  text: string;
  onRetry(): void;
}): ReactElement {
  return (
    <Page scrolls title="Share Register">
      <EmptyState
        icon="warning-outline"
        title={title}
        text={text}
        action={{ label: 'Retry', onPress: onRetry }}
      />
    </Page>
  );
}
