import type { ReactElement } from 'react';

import { EmptyState } from '@/components/base/EmptyState';
import type { IconName } from '@/components/base/Icon';
import { useRegister } from '@/contexts/RegisterContext';
import type { Collection } from '@/services/storage';

type Props = { collection: Collection; icon: IconName; title: string; text?: string };

/** A list's empty state, unless it is empty because its records are lost. */
export function NoneYet({ collection, ...empty }: Props): ReactElement {
  const isLost = useRegister().lost?.includes(collection);
  return isLost ? (
    <EmptyState icon="warning-outline" title="None could be read" />
  ) : (
    <EmptyState {...empty} />
  );
}
