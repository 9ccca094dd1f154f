import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { corner, lift, palette, space } from '@/theme';

export function Surface({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[surface, styles.padded, style]} />;
}

export const surface = { backgroundColor: palette.card, borderRadius: corner.card, boxShadow: lift.card };

const styles = StyleSheet.create({
  padded: { padding: space.gutter, gap: space.medium },
});
