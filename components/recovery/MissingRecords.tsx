import type { ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Surface } from '@/components/base/Surface';

type Props = { title: string; lines: readonly string[]; hint?: string | false };

export function MissingRecords({ title, lines, hint }: Props): ReactElement {
  return (
    <Surface>
      <AppText kind="strong" role="heading" aria-level={2}>
        {title}
      </AppText>
      {lines.map((line, index) => (
        <AppText key={index}>{line}</AppText>
      ))}
      {hint && (
        <AppText kind="small" muted>
          {hint}
        </AppText>
      )}
    </Surface>
  );
}
