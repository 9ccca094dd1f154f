import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { createTapGuard, TapGuardContext, useGuarded, useTapGuard } from '@/contexts/TapGuard';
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

const GUARDED_MS = 300;

/**
 * An unseen cover over the spot of the last tap, or over everything during a save. It is drawn together with
 * whatever the tap changed, and stops touches on inputs and native pickers too. A modal needs its own.
 */
export function TapShield(): ReactElement | null {
  const { release } = useTapGuard();
  const spot = useGuarded('spot');
  const isSaving = useGuarded('isSaving');

  // The time counts from the drawing, so that a slow screen does not use it up.
  useEffect(() => {
    if (!spot) return undefined;
    const timer = setTimeout(release, GUARDED_MS);
    return () => clearTimeout(timer);
  }, [spot, release]);

  const area = isSaving
    ? StyleSheet.absoluteFill
    : spot && [styles.spot, { left: spot.x - size.finger, top: spot.y - size.finger }];
  return area ? <View testID="shield" aria-hidden collapsable={false} style={area} /> : null;
}

export function TapGuardHost({ children }: { children: ReactNode }): ReactElement {
  const [guard] = useState(createTapGuard);
  return (
    <TapGuardContext value={guard}>
      <View style={styles.app}>
        {children}
        <TapShield />
      </View>
    </TapGuardContext>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' },
  app: { flex: 1, overflow: 'hidden' },
  spot: { position: 'absolute', width: 2 * size.finger, height: 2 * size.finger },
});
