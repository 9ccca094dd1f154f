import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import FlashMessage, { hideMessage, showMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { corner, lift, palette, size, space, tones, typography, type Tone } from '@/theme';

export const NOTHING_CHANGED = 'Nothing was changed';

const SHOWN_MS = 5000;
const UNDER_TITLE_CARD = space.medium + size.bar + space.tight;

function show(message: string, tone: Tone): void {
  showMessage({ message, backgroundColor: tones[tone].ink, color: palette.onAccent });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Says what was saved, since the record may be out of view. */
export const showSuccess = (message: string): void => show(message, 'green');
export const showFailure = (message: string): void => show(message, 'red');
export const hideToast = (): void => hideMessage();

/** A toast leaves Back and the title's actions clear, and taps pass through it. */
export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <FlashMessage
      testID="toast"
      position={{ top: top + UNDER_TITLE_CARD, left: space.gutter, right: space.gutter }}
      duration={SHOWN_MS}
      // The end of a fade would clear a message that was shown during it.
      animated={false}
      style={styles.toast}
      titleStyle={styles.words}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.widestPage - 2 * space.gutter,
    paddingVertical: space.medium,
    paddingHorizontal: space.medium,
    borderRadius: corner.control,
    boxShadow: lift.floating,
    pointerEvents: 'none',
  },
  words: typography.label,
});
