import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createTapGuard, TapGuardContext, useGuarded, useTapGuard } from '@/contexts/TapGuard';
import { size } from '@/theme';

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
  app: { flex: 1, overflow: 'hidden' },
  spot: { position: 'absolute', width: 2 * size.finger, height: 2 * size.finger },
});
