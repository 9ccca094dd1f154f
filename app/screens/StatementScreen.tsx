import type { ReactElement } from 'react';

import { Page } from '@/components/base/Page';
import type { ScreenProps } from '@/navigation/routes';

export function StatementScreen({ navigation }: ScreenProps<'Statement'>): ReactElement {
  return <Page title="Statement" onBack={navigation.goBack} />;
}
