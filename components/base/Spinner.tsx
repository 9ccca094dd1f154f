import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { palette, space } from '@/theme';

import { AppText } from './AppText';

/** Says what the app is busy with. `progress` runs from 0 to 1, where it is known. */
export function Spinner({ label, progress }: { label: string; progress?: number }): ReactElement {
  return (
    <View style={styles.spinner}>
      <ActivityIndicator aria-label={label} color={palette.accent} />
      <AppText kind="small" muted style={styles.label}>
        {label}
      </AppText>
      {progress !== undefined && (
        <AppText kind="small" muted figure>{`${Math.floor(progress * 100)}%`}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    padding: space.small,
  },
  label: { flexShrink: 1 },
});
