import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RefusalWords } from '@/hooks/useCommands';
import { palette, space } from '@/theme';

import { Notice } from './Notice';

type Props = { refusal?: RefusalWords; onHeight(height: number): void; children?: ReactNode };

/** The foot of a page. It stays in view, and rides on the keyboard. */
export function Footer({ refusal, onHeight, children }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  // A refusal and a keyboard do not both fit on a small phone.
  useEffect(() => refusal && Keyboard.dismiss(), [refusal]);

  return (
    <KeyboardStickyView
      testID="footer"
      offset={{ opened: bottom }}
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
      style={styles.footer}
    >
      {refusal && (
        <ScrollView tabIndex={0}>
          <Notice tone="red" {...refusal} />
        </ScrollView>
      )}
      {children}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: {
    maxHeight: '75%',
    paddingHorizontal: space.gutter,
    paddingVertical: space.small,
    gap: space.small,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.rule,
    backgroundColor: palette.page,
  },
});
