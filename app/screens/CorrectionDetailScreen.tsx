import type { ReactElement } from 'react';

import { Page } from '@/components/base/Page';
import type { ScreenProps } from '@/navigation/routes';

export function CorrectionDetailScreen({ navigation }: ScreenProps<'CorrectionDetail'>): ReactElement {
  return <Page title="CorrectionDetail" onBack={navigation.goBack} />;
}
