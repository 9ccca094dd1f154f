import type { ReactElement } from 'react';

import { MoreMenu } from '@/components/base/Menu';
import { askTo } from '@/contexts/ConfirmContext';
import { useRegister, useRegisterState } from '@/contexts/RegisterContext';
import type { Commands } from '@/hooks/base/useCommands';
import { useFigures } from '@/hooks/base/useFigures';
import { useBatchRemoval } from '@/hooks/batches/useBatchRemoval';
import type { ScreenProps } from '@/navigation/routes';
import {
  deleteShareholder,
  describeHolderDeletion,
  describeOpenMoney,
  hasTransactions,
  holderById,
  nameAndNumber,
  setArchived,
} from '@/services/register';
import type { Shareholder } from '@/services/rules';

type Props = {
  holder: Shareholder;
  run: Commands['run'];
  navigation: ScreenProps<'ShareholderDetail'>['navigation'];
};

export function HolderMenu({ holder, run, navigation }: Props): ReactElement {
  const { id, archived } = holder;
  const register = useRegister();
  const state = useRegisterState();
  const { marks } = useFigures();
  const removeBatch = useBatchRemoval(
    holder.batchId,
    run,
    ({ state: next }) => holderById(next.shareholders, id) ?? navigation.goBack(),
  );

  function archive(): Promise<void> {
    const openMoney = !archived && describeOpenMoney(state, holder, marks);
    return run(() => setArchived(id, !archived), {
      ask: openMoney ? { title: 'Archive this shareholder?', text: openMoney, yes: 'Archive' } : undefined,
      success: `${archived ? 'Unarchived' : 'Archived'}: ${nameAndNumber(holder)}`,
    });
  }

  async function remove(): Promise<void> {
    const hasDamagedData = await register.hasSetAside().catch(() => true);
    await run(() => deleteShareholder(id), {
      ask: askTo('Delete', 'this shareholder', describeHolderDeletion(state, holder, marks, hasDamagedData)),
      success: `Deleted: ${nameAndNumber(holder)}`,
      onDone: navigation.goBack,
    });
  }

  return (
    <MoreMenu
      items={[
        { label: 'Corrections', onPress: () => navigation.push('Corrections', { recordId: id }) },
        state.shareholders.length > 1 && {
          label: 'Merge into another',
          onPress: () => navigation.navigate('MergeHolder', { id }),
        },
        { label: archived ? 'Unarchive' : 'Archive', onPress: archive },
        !hasTransactions(state, id) && {
          label: 'Delete shareholder',
          dangerous: true,
          onPress: remove,
        },
        removeBatch && { label: 'Remove the whole batch', dangerous: true, onPress: removeBatch },
      ]}
    />
  );
}
