import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { numberLabel } from '@/services/register';
import type { Shareholder } from '@/services/rules';
import { space } from '@/theme';

import { HolderBadge } from './HolderBadge';

/** Who a card is about. */
export function HolderIdentity({ holder }: { holder: Shareholder }): ReactElement {
  const lines = [numberLabel(holder.registrationNumber), holder.email, holder.archived && 'Archived'];
  return (
    <View style={styles.identity}>
      <HolderBadge holder={holder} />
      <View style={styles.words}>
        <AppText kind="heading" selectable>
          {holder.name}
        </AppText>
        {lines.filter(Boolean).map((line, index) => (
          <AppText key={index} kind="small" muted selectable>
            {line}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: space.medium },
  words: { flex: 1, gap: space.hair },
});
