import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useTapGuard } from '@/contexts/TapGuard';
import { hideToast } from '@/contexts/Toast';
import { dimmed, size } from '@/theme';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** Whatever can be tapped: large enough for a thumb, deaf to a double tap, and dimmed while pressed or disabled. */
export function Tappable({ style, onPress, ...props }: Props): ReactElement {
  const guard = useTapGuard();

  function press(tap: GestureResponderEvent): void {
    if (!guard.admits(tap)) return;
    hideToast();
    onPress?.(tap);
  }

  return (
    <Pressable
      role="button"
      {...props}
      onPress={press}
      style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' },
});
