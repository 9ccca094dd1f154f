import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import FlashMessage, { hideMessage, showMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, tones, typography } from '@/theme';

const SHOWN_MS = 4000;

export function showToast(message: string): void {
  showMessage({ message, backgroundColor: tones.red.ink, color: palette.onAccent, duration: SHOWN_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

export const hideToast = (): void => hideMessage();

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  return <FlashMessage testID="toast" position="top" statusBarHeight={top} titleStyle={typography.strong} />;
}
