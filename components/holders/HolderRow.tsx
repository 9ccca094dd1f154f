import type { ReactElement } from 'react';

import { Badge } from '@/components/base/Icon';
import { Row } from '@/components/base/Row';
import { useFigures } from '@/hooks/base/useFigures';
import { describeMatch, isolated, numberLabel } from '@/services/register';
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

type HolderRowProps = {
  holder: Shareholder;
  shares: number;
  caption?: string;
  /** The search that found the holder. The row says what matched, if not their name or number. */
  query?: string;
  /** For a past date, whose papers may have another name. */
  showsFormerNames?: boolean;
  onPress(): void;
};

export function HolderRow(props: HolderRowProps): ReactElement {
  const { holder, shares, caption, query, showsFormerNames, onPress } = props;
  const { count } = useFigures();
  const formerly =
    showsFormerNames && holder.formerNames && `Formerly ${holder.formerNames.map(isolated).join(', ')}`;
  return (
    <Row
      badge={<HolderBadge holder={holder} isFormer={shares === 0} />}
      title={holder.name}
      lines={[numberLabel(holder.registrationNumber), formerly, holder.archived && 'Archived']}
      note={query && describeMatch(holder, query)}
      figure={shares > 0 ? count(shares) : undefined}
      caption={caption ?? (shares === 0 ? 'No shares' : shares === 1 ? 'share' : 'shares')}
      onPress={onPress}
    />
  );
}
