import { useSyncExternalStore, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import FlashMessage, { hideMessage, showMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { observable } from '@/services/observable';
import { corner, lift, palette, size, space, tones, typography } from '@/theme';

const SHOWN_MS = 5000;
const UNDER_TITLE_CARD = space.small + size.titleCard + space.tight;

const [success, replaceSuccess] = observable<string | undefined>(undefined);
let expiry: ReturnType<typeof setTimeout> | undefined;

function setSuccess(message?: string): void {
  clearTimeout(expiry);
  if (message) expiry = setTimeout(() => setSuccess(), SHOWN_MS);
  replaceSuccess(message);
}

/** What was saved last. Each page makes room for it, so that it covers no control. */
export const useSuccess = (): string | undefined => useSyncExternalStore(success.subscribe, success.current);

/** Says what was saved, since the record may be out of view. */
export function showSuccess(message: string): void {
  setSuccess(message);
  announce(message);
}

export function showFailure(message: string): void {
  showMessage({ message, backgroundColor: tones.red.ink, color: palette.onAccent });
  announce(message);
}

export function hideToast(): void {
  setSuccess();
  hideMessage();
}

/** The toast of a failure leaves Back and the title's actions clear, and taps pass through it. */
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

/** Has a screen reader say something. VoiceOver drops it when the screen changes, unless it is queued. */
export function announce(message: string): void {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  else AccessibilityInfo.announceForAccessibility(message);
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
