import { useMemo } from 'react';

import { askTo } from '@/contexts/ConfirmContext';
import { useRegisterState } from '@/contexts/RegisterContext';
import type { Commands, RunOptions } from '@/hooks/base/useCommands';
import { useFigures } from '@/hooks/base/useFigures';
import { describeBatchRemoval, hasAnythingToRemove, removeBatch } from '@/services/register';

/** The way to remove the batch that a record came in, if it did. `run` is the screen's own, so that a refusal shows there. */
export function useBatchRemoval(
  batchId: string | undefined,
  run: Commands['run'],
  onDone: RunOptions['onDone'],
): (() => Promise<void>) | undefined {
  const state = useRegisterState();
  const notation = useFigures();
  const isOffered = useMemo(() => !!batchId && hasAnythingToRemove(state, batchId), [state, batchId]);
  if (!batchId || !isOffered) return undefined;

  return () =>
    run(() => removeBatch(batchId), {
      ask: askTo('Remove', 'this batch', describeBatchRemoval(state, batchId, notation)),
      success: 'Batch removed',
      onDone,
    });
}
