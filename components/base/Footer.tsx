import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RefusalWords } from '@/hooks/base/useCommands';
import { palette, space } from '@/theme';

import { Notice } from './Notice';

type Props = {
  notice?: string;
  refusal?: RefusalWords;
  onHeight(height: number): void;
  children?: ReactNode;
};

/** The foot of a page. It stays in view, and rides on the keyboard. */
export function Footer({ notice, refusal, onHeight, children }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);
  const words = refusal ?? (notice ? { text: notice } : undefined);
  // A refusal and a keyboard do not both fit on a small phone.
  useEffect(() => refusal && Keyboard.dismiss(), [refusal]);

  return (
    <KeyboardStickyView
      testID="footer"
      offset={{ opened: bottom }}
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
      style={styles.footer}
    >
      {words && (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={!refusal && (isTyping ? styles.noticeWhileTyping : styles.notice)}
        >
          <Notice tone={refusal ? 'red' : 'amber'} {...words} />
        </ScrollView>
      )}
      {children}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: {
    maxHeight: '80%',
    paddingHorizontal: space.gutter,
    paddingVertical: space.small,
    gap: space.small,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.rule,
    backgroundColor: palette.page,
  },
  // A long notice scrolls, and leaves the form its room.
  notice: { maxHeight: 160 },
  noticeWhileTyping: { maxHeight: 72 },
});
