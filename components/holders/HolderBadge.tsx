import type { ReactElement } from 'react';

import { Badge } from '@/components/base/Badge';
import type { Shareholder } from '@/services/rules';

// Only scripts with capitals have initials. In others, two first letters would join or spell a word.
function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  const [first = '', ...rest] = letters;
  const hasCapitals = first.toUpperCase() !== first.toLowerCase();
  return (hasCapitals ? first + (rest.pop() ?? '') : first).toUpperCase();
}

type Props = {
  holder: Pick<Shareholder, 'name'> & { archived?: boolean };
  /** Holds no shares. */ isFormer?: boolean;
};

export function HolderBadge({ holder, isFormer }: Props): ReactElement {
  if (holder.archived) return <Badge tone="grey" icon="archive-outline" />;
  const letters = initialsOf(holder.name);
  return (
    <Badge
      tone={isFormer ? 'grey' : 'blue'}
      letters={letters}
      icon={letters ? undefined : 'person-outline'}
    />
  );
}
