import type { ReactElement } from 'react';

import { Row } from '@/components/base/Row';
import { useFigures } from '@/hooks/base/useFigures';
import { describeMatch, isolated, numberLabel } from '@/services/register';
import type { Shareholder } from '@/services/rules';

import { HolderBadge } from './HolderBadge';

type Props = {
  holder: Shareholder;
  shares: number;
  caption?: string;
  /** The search that found the holder. The row says what matched, if not their name or number. */
  query?: string;
  /** For a past date, whose papers may have another name. */
  showsFormerNames?: boolean;
  chooses?: boolean;
  onPress(): void;
};

export function HolderRow({
  holder,
  shares,
  caption,
  query,
  showsFormerNames,
  chooses,
  onPress,
}: Props): ReactElement {
  const { count } = useFigures();
  const match = query ? describeMatch(holder, query) : [];
  const formerly =
    showsFormerNames && holder.formerNames && `Formerly ${holder.formerNames.map(isolated).join(', ')}`;
  return (
    <Row
      badge={<HolderBadge holder={holder} />}
      title={holder.name}
      lines={[numberLabel(holder.registrationNumber), ...match, formerly, holder.archived && 'Archived']}
      figure={count(shares)}
      caption={caption ?? (shares === 1 ? 'share' : 'shares')}
      onPress={onPress}
    />
  );
}
