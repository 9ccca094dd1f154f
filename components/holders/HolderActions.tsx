import type { ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/base/Button';
import { askTo } from '@/contexts/ConfirmContext';
import { useRegister, useRegisterState } from '@/contexts/RegisterContext';
import { showSuccess } from '@/contexts/Toast';
import type { Commands } from '@/hooks/base/useCommands';
import { useFigures } from '@/hooks/base/useFigures';
import {
  deleteShareholder,
  describeHolderDeletion,
  nameAndNumber,
  obstacleToArchiving,
  obstacleToDeleting,
  setArchived,
  type RegisterState,
} from '@/services/register';
import type { Shareholder } from '@/services/rules';

type Props = { holder: Shareholder; run: Commands['run']; onDeleted(): void };

/** Delete, Archive or Unarchive, as the holder's history allows. */
export function HolderActions({ holder, run, onDeleted }: Props): ReactElement | null {
  const register = useRegister();
  const state = useRegisterState();
  const { marks } = useFigures();
  const canDelete = !obstacleToDeleting(state, holder);
  const canArchive = !obstacleToArchiving(state, holder);
  const say = (what: string): void => showSuccess(`${what}: ${nameAndNumber(holder)}`);

  const archive = (archived: boolean) => () =>
    run(() => setArchived(holder.id, archived), { onDone: () => say(archived ? 'Archived' : 'Unarchived') });
  const remove = async (whole: RegisterState): Promise<void> =>
    run(() => deleteShareholder(holder.id), {
      ask: askTo(
        'Delete',
        'this shareholder',
        describeHolderDeletion(whole, holder, marks, await register.hasSetAside().catch(() => true)),
      ),
      onDone() {
        say('Deleted');
        onDeleted();
      },
    });

  if (!canArchive) return null;
  return (
    <ButtonRow>
      {holder.archived && <Button look="quiet" label="Unarchive" onPress={archive(false)} />}
      {!holder.archived && !canDelete && canArchive && (
        <Button look="quiet" label="Archive" onPress={archive(true)} />
      )}

      {/* The question says whether they were paid, which only the history tells. */}
      {canDelete && <Button look="danger" label="Delete shareholder" onPress={() => remove(state)} />}
    </ButtonRow>
  );
}
