import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { AppText } from './AppText';

/** A label and its value, in a detail card. It shows nothing where there is no value. */
export function Fact({ label, value }: { label: string; value?: string }): ReactElement | null {
  if (!value) return null;
  return (
    <View testID="fact" style={styles.fact}>
      <AppText muted>{label}</AppText>
      <AppText kind="strong" figure selectable style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.medium, rowGap: space.hair },
  value: { marginLeft: 'auto' },
});
