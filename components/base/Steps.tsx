import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, space } from '@/theme';

import { AppText } from './AppText';

/** Where the user is in a job of several steps. */
export function Steps({ names, current }: { names: readonly string[]; current: number }): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`Step ${current + 1} of ${names.length}: ${names[current]}`}
      style={styles.steps}
    >
      {names.map((name, place) => (
        <View key={name} style={[styles.step, place <= current && styles.reached]}>
          <AppText
            kind="tiny"
            color={place <= current ? palette.accent : palette.mutedInk}
            maxFontSizeMultiplier={1.4}
          >
            {`${place + 1} ${name}`}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: {
    flexDirection: 'row',
    gap: space.tight,
    paddingHorizontal: space.gutter,
    paddingBottom: space.small,
  },
  step: { flex: 1, borderTopWidth: 3, borderTopColor: palette.rule, paddingTop: space.tight },
  reached: { borderTopColor: palette.accent },
});
