import type { ReactElement } from 'react';

import { Page } from '@/components/base/Page';
import type { ScreenProps } from '@/navigation/routes';

export function CorrectionsScreen({ navigation }: ScreenProps<'Corrections'>): ReactElement {
  return <Page title="Corrections" onBack={navigation.goBack} />;
}
