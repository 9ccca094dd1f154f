import type { ReactElement } from 'react';

import { Page } from '@/components/base/Page';
import type { ScreenProps } from '@/navigation/routes';

export function MergeHolderScreen({ navigation }: ScreenProps<'MergeHolder'>): ReactElement {
  return <Page title="MergeHolder" onBack={navigation.goBack} />;
}
