import type { ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Page } from '@/components/base/Page';
import { Surface } from '@/components/base/Surface';
import type { ScreenProps } from '@/navigation/routes';

export function PreviewedPayoutScreen({ navigation, route }: ScreenProps<'PreviewedPayout'>): ReactElement {
  const { payee, working } = route.params;
  return (
    <Page scrolls title="Why this amount" onBack={navigation.goBack}>
      <Surface>
        <AppText kind="strong">{payee}</AppText>
        {working.map((text) => (
          <AppText key={text}>{text}</AppText>
        ))}
      </Surface>
    </Page>
  );
}
