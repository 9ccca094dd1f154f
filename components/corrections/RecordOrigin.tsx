import type { ReactElement } from 'react';

import { Caption } from '@/components/base/AppText';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { describeBatchKind } from '@/services/register';

type Props = { record: { createdAt: string; batchId?: string } };

/** When and how a transaction or a holder was entered. */
export function RecordOrigin({ record: { createdAt, batchId } }: Props): ReactElement {
  const state = useRegisterState();
  const { moment, marks } = useFigures();
  const how = batchId ? ` ${describeBatchKind(state, batchId, marks)}` : '';
  return <Caption>{`Entered ${moment(createdAt)}.${how}`}</Caption>;
}
