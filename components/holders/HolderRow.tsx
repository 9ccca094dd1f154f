import type { ReactElement } from 'react';

import { Row } from '@/components/base/Row';
import { useFigures } from '@/hooks/base/useFigures';
import { describeMatch, numberLabel } from '@/services/register';
import type { Shareholder } from '@/services/rules';

import { HolderBadge } from './HolderBadge';

type Props = {
  holder: Shareholder;
  shares: number;
  caption?: string;
  /** The search that found the holder. The row says what matched, if not their name or number. */
  query?: string;
  chooses?: boolean;
  onPress(): void;
};

export function HolderRow({ holder, shares, caption, query, chooses, onPress }: Props): ReactElement {
  const { count } = useFigures();
  const match = query ? describeMatch(holder, query) : [];
  return (
    <Row
      badge={<HolderBadge holder={holder} />}
      title={holder.name}
      lines={[numberLabel(holder.registrationNumber), ...match, holder.archived && 'Archived']}
      figure={count(shares)}
      caption={caption ?? (shares === 1 ? 'share' : 'shares')}
      chooses={chooses}
      onPress={onPress}
    />
  );
}
