import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Page } from '@/components/base/Page';
import { Surface } from '@/components/base/Surface';
import { COLLECTION_NAMES } from '@/services/register';
import { COLLECTIONS, type Collection } from '@/services/storage';
import { palette } from '@/theme';

export function OpeningScreen({ reading }: { reading: Collection }): ReactElement {
  const step = `${COLLECTIONS.indexOf(reading) + 1} of ${COLLECTIONS.length}`;
  return (
    <Page scrolls title="Share Register">
      <Surface>
        <ActivityIndicator aria-label="Opening the register" color={palette.accent} size="large" />
        <AppText muted>{`Reading the ${COLLECTION_NAMES[reading]} (${step})…`}</AppText>
      </Surface>
    </Page>
  );
}
