import { useMemo, type ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { Surface } from '@/components/base/Surface';
import { askTo } from '@/contexts/ConfirmContext';
import { useRegisterState } from '@/contexts/RegisterContext';
import { showSuccess } from '@/contexts/Toast';
import type { Commands } from '@/hooks/base/useCommands';
import { useNotation } from '@/hooks/base/useNotation';
import {
  describeBatchKind,
  describeBatchRemoval,
  hasAnythingToRemove,
  removeBatch,
  type RegisterState,
} from '@/services/register';

type Props = {
  batchId?: string;
  /** The screen's own, so that a refusal shows on its page. */
  run: Commands['run'];
  onRemoved(state: RegisterState): void;
};

/** Says that a record came in a batch, and offers to remove the batch. */
export function BatchRemoval({ batchId, run, onRemoved }: Props): ReactElement | null {
  const state = useRegisterState();
  const notation = useNotation();
  const isOffered = useMemo(() => !!batchId && hasAnythingToRemove(state, batchId), [state, batchId]);
  if (!batchId || !isOffered) return null;

  const remove = (): Promise<void> =>
    run(() => removeBatch(batchId), {
      ask: askTo('Remove', 'this batch', describeBatchRemoval(state, batchId, notation)),
      onDone(change) {
        showSuccess('Batch removed');
        onRemoved(change.state);
      },
    });

  return (
    <Surface>
      <AppText kind="small" muted>
        {describeBatchKind(state, batchId, notation.marks)}
      </AppText>
      <Button look="danger" label="Remove the whole batch" onPress={remove} />
    </Surface>
  );
}
