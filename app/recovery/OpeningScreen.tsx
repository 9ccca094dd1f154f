import type { ReactElement } from 'react';

import { Page } from '@/components/base/Page';
import { Spinner } from '@/components/base/Spinner';
import { Surface } from '@/components/base/Surface';

export function OpeningScreen(): ReactElement {
  return (
    <Page scrolls title="Share Register">
      <Surface>
        <Spinner label="Opening the register…" />
      </Surface>
    </Page>
  );
}
