import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, size, space } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

/** What is chosen, in blue, with the sign that it can be changed. */
export function Choice({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.choice}>
      <AppText kind="label" color={palette.accent} style={styles.text}>
        {text}
      </AppText>
      <Icon name="chevron-down" size={size.smallIcon} />
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', alignItems: 'center', gap: space.hair },
  text: { flexShrink: 1 },
});
