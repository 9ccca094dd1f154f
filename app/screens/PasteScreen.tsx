import type { ReactElement } from 'react';

import { Page } from '@/components/base/Page';
import type { ScreenProps } from '@/navigation/routes';

export function PasteScreen({ navigation }: ScreenProps<'Paste'>): ReactElement {
  return <Page title="Paste" onBack={navigation.goBack} />;
}
