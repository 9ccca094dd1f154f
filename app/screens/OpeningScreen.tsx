import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Page } from '@/components/base/Page';
import { Surface } from '@/components/base/Surface';
import { COLLECTION_NAMES, FIRST_COLLECTIONS } from '@/services/register';
import type { Collection } from '@/services/storage';
import { palette } from '@/theme';

export function OpeningScreen({ reading }: { reading: Collection }): ReactElement {
  const step = `${FIRST_COLLECTIONS.indexOf(reading) + 1} of ${FIRST_COLLECTIONS.length}`;
  return (
    <Page scrolls title="Share Register">
      <Surface>
        <ActivityIndicator aria-label="Opening the register" color={palette.accent} size="large" />
        <AppText muted>{`Reading the ${COLLECTION_NAMES[reading]} (${step})…`}</AppText>
      </Surface>
    </Page>
  );
}
