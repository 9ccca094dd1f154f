import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { corner, lift, palette, space } from '@/theme';

export function Surface({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[surface, styles.padded, style]} />;
}

export const surface = { backgroundColor: palette.card, borderRadius: corner.card, boxShadow: lift.card };

/** Rows in one card, with a divider between them. A long list is a `RecordList`. */
export function Card({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={[surface, styles.card]}>
      <View style={underFirstDivider}>{children}</View>
    </View>
  );
}

/** Every row draws the divider above it. */
export const divided = { borderTopWidth: 1, borderTopColor: palette.rule };
/** Moves the first row's divider out of its card. */
export const underFirstDivider = { marginTop: -divided.borderTopWidth };

/** A part of a card that is no `Row`. */
export function CardSection({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[divided, styles.section, style]} />;
}

const styles = StyleSheet.create({
  padded: { padding: space.gutter, gap: space.medium },
  card: { overflow: 'hidden' },
  section: { padding: space.medium, gap: space.small },
});
