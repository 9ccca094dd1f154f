import type { ReactElement } from 'react';

import { Page } from '@/components/base/Page';
import type { ScreenProps } from '@/navigation/routes';

export function IssueToAllScreen({ navigation }: ScreenProps<'IssueToAll'>): ReactElement {
  return <Page title="IssueToAll" onBack={navigation.goBack} />;
}
