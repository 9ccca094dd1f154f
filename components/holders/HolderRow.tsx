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
  onPress(): void;
};

export function HolderRow(props: Props): ReactElement {
  const { holder, shares, caption, query, showsFormerNames, onPress } = props;
  const { count } = useFigures();
  const match = query ? describeMatch(holder, query) : [];
  const formerly =
    showsFormerNames && holder.formerNames && `Formerly ${holder.formerNames.map(isolated).join(', ')}`;
  return (
    <Row
      badge={<HolderBadge holder={holder} isFormer={shares === 0} />}
      title={holder.name}
      lines={[numberLabel(holder.registrationNumber), ...match, formerly, holder.archived && 'Archived']}
      figure={shares > 0 ? count(shares) : undefined}
      caption={caption ?? (shares === 0 ? 'No shares' : shares === 1 ? 'share' : 'shares')}
      onPress={onPress}
    />
  );
}
