import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { space } from '@/theme';

// Room for a date and its picker's icon.
const LEAST_WIDTH = 148;

/** Two short fields side by side, or one above the other where they do not fit. */
export function FieldPair({ children }: { children: [ReactElement, ReactElement] }): ReactElement {
  const half = { flexGrow: 1, flexShrink: 1, flexBasis: LEAST_WIDTH * useWindowDimensions().fontScale };
  return (
    <View style={styles.pair}>
      <View style={half}>{children[0]}</View>
      <View style={half}>{children[1]}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small },
});
