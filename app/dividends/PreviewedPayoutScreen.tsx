import type { ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Page } from '@/components/base/Page';
import { DerivationFacts } from '@/components/dividends/DerivationFacts';
import type { ScreenProps } from '@/navigation/routes';
import { nameAndNumber, payeeOf } from '@/services/register';

export function PreviewedPayoutScreen({ navigation, route }: ScreenProps<'PreviewedPayout'>): ReactElement {
  return (
    <Page scrolls title="Why this amount" onBack={navigation.goBack}>
      <AppText kind="heading">{nameAndNumber(payeeOf(route.params.line))}</AppText>
      <DerivationFacts {...route.params} />
    </Page>
  );
}
