import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { useFigures } from '@/hooks/base/useFigures';
import { space } from '@/theme';

export function CompanyLine({ name, holders }: { name?: string; holders: number }): ReactElement {
  const { countOf } = useFigures();
  return (
    <View style={styles.line}>
      {name && (
        <AppText testID="folded" kind="strong" numberOfLines={2} style={styles.name}>
          {name}
        </AppText>
      )}
      <AppText kind="label" muted figure>
        {countOf(holders, 'holder')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', gap: space.small, paddingHorizontal: space.tight },
  name: { flex: 1, minWidth: 0 },
});
