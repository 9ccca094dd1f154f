import { AccessibilityInfo, Platform } from 'react-native';

/** Has a screen reader say something. VoiceOver drops it when the screen changes, unless it is queued. */
export function announce(message: string): void {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  else AccessibilityInfo.announceForAccessibility(message);
}
