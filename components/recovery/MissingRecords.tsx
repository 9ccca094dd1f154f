import type { ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Surface } from '@/components/base/Surface';

export function MissingRecords({ title, lines }: { title: string; lines: readonly string[] }): ReactElement {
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
