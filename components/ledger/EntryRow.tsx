import type { ReactElement } from 'react';

import { Badge } from '@/components/base/Badge';
import type { IconName } from '@/components/base/Icon';
import { Row } from '@/components/base/Row';
import { useFigures } from '@/hooks/base/useFigures';
import { TYPE_LABELS } from '@/services/register';
import type { ShareTransaction, TransactionType } from '@/services/rules';
import type { Tone } from '@/theme';

const LOOKS: Record<TransactionType, { tone: Tone; icon: IconName }> = {
  issue: { tone: 'green', icon: 'add' },
  transfer: { tone: 'blue', icon: 'swap-horizontal' },
  buyback: { tone: 'amber', icon: 'return-down-back' },
};

export const TYPE_OPTIONS = (['issue', 'transfer', 'buyback'] as const).map((value) => ({
  value,
  label: TYPE_LABELS[value],
}));

type Props = { entry: ShareTransaction; parties: string; figure: string; caption?: string; onPress?(): void };

export function EntryRow({ entry, parties, figure, caption, onPress }: Props): ReactElement {
  const { money } = useFigures();
  const look = LOOKS[entry.type];
  const price = entry.pricePerShare && `at ${money(entry.pricePerShare, entry.priceCurrency ?? '')}`;
  return (
    <Row
      badge={<Badge {...look} />}
      title={TYPE_LABELS[entry.type]}
      lines={[parties, entry.date, price]}
      note={entry.reference}
      figure={figure}
      caption={caption}
      onPress={onPress}
    />
  );
}
