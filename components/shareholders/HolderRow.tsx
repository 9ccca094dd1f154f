import type { ReactElement } from 'react';

import { Row } from '@/components/base/Row';
import { useFigures } from '@/hooks/useFigures';
import { numberLabel } from '@/services/register';
import type { Shareholder } from '@/services/rules';

import { HolderBadge } from './HolderBadge';

type Props = { holder: Shareholder; shares: number; caption?: string; onPress(): void };

export function HolderRow({ holder, shares, caption, onPress }: Props): ReactElement {
  const { count } = useFigures();
  return (
    <Row
      badge={<HolderBadge holder={holder} />}
      title={holder.name}
      lines={[numberLabel(holder.registrationNumber), holder.archived && 'Archived']}
      figure={count(shares)}
      caption={caption ?? (shares === 1 ? 'share' : 'shares')}
      onPress={onPress}
    />
  );
}
