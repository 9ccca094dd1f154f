import type { ReactElement } from 'react';

import { AppText, Caption } from '@/components/base/AppText';
import { Surface } from '@/components/base/Card';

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
      {hint && <Caption>{hint}</Caption>}
    </Surface>
  );
}
