import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { across, palette, space } from '@/theme';

import { Caption } from './AppText';

/** Says what the app is busy with. */
export function Spinner({ label }: { label: string }): ReactElement {
  return (
    <View style={styles.spinner}>
      <ActivityIndicator aria-label={label} color={palette.accent} />
      <Caption style={styles.label}>{label}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: { ...across, justifyContent: 'center', padding: space.small },
  label: { flexShrink: 1 },
});
