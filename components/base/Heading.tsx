import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { AppText } from './AppText';

type Props = {
  text: string;
  /** A word or a figure on the right. */
  aside?: string;
  /** Choosers or a text button, on the right. */
  children?: ReactNode;
};

/** The grey line over a card. */
export function Heading({ text, aside, children }: Props): ReactElement {
  return (
    <View style={[styles.line, !!children && styles.withControls]}>
      <AppText kind="label" muted role="heading" aria-level={2} style={styles.text}>
        {text}
      </AppText>
      {aside && (
        <AppText kind="label" muted figure>
          {aside}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: space.tight,
  },
  // The controls' touch area reaches into the gaps above and below.
  withControls: { marginVertical: -space.small, paddingRight: 0 },
  text: { flexGrow: 1, flexShrink: 1 },
});
