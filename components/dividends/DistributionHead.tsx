import { useMemo, type ReactElement } from 'react';

import { Badge } from '@/components/base/Badge';
import { Row } from '@/components/base/Row';
import { useFigures } from '@/hooks/base/useFigures';
import { dividendTitle, poolOf, statusOfDividend, type Review } from '@/services/register';
import type { Distribution } from '@/services/rules';

type Props = { distribution: Distribution; review?: Review; isExpanded: boolean; onToggle(): void };

/** It has no `review` until the dividend has been checked against the ledger. */
export function DistributionHead({ distribution, review, isExpanded, onToggle }: Props): ReactElement {
  const { marks, countOf, date, minor } = useFigures();
  const { recordDate, lines, note } = distribution;
  const status = useMemo(() => review && statusOfDividend(review, marks), [review, marks]);
  const recipients = countOf(lines.length, 'recipient');
  return (
    <Row
      badge={<Badge tone="blue" icon={isExpanded ? 'chevron-up' : 'chevron-down'} />}
      title={dividendTitle(distribution, marks)}
      lines={[note ? `${date(recordDate)} · ${recipients}` : recipients]}
      figure={minor(poolOf(distribution), distribution)}
      caption={status?.text ?? 'Checking…'}
      captionTone={status && (status.isOpen ? 'amber' : 'green')}
      expanded={isExpanded}
      onPress={onToggle}
    />
  );
}
