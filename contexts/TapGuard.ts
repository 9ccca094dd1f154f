import { createContext, useContext, useSyncExternalStore } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { observable, type Observable } from '@/services/observable';
import { size } from '@/theme';

type Spot = { x: number; y: number };
type Guarded = { spot?: Spot; isSaving: boolean };

/** Knows where the last tap fell and whether a change is being saved: the two reasons to ignore a tap. */
export type TapGuard = Observable<Guarded> & {
  /** Whether a tap counts. One that does guards its spot until `release`. */
  admits(tap: GestureResponderEvent): boolean;
  release(): void;
  /**
   * Shows "Saving…" and takes no other tap until the save has ended. It starts at once, since a paused Android
   * app gets no timers. `onEnded` runs before anything is drawn again.
   */
  whileSaving<Result>(save: () => Promise<Result>, onEnded: (result: Result) => void): Promise<void>;
};

export function createTapGuard(): TapGuard {
  const [guarded, replace] = observable<Guarded>({ isSaving: false });
  const update = (change: Partial<Guarded>): void => replace({ ...guarded.current(), ...change });

  return {
    ...guarded,
    admits({ nativeEvent: { pageX: x, pageY: y } }) {
      const { spot, isSaving } = guarded.current();
      const isRepeat = spot && Math.max(Math.abs(x - spot.x), Math.abs(y - spot.y)) <= size.finger;
      if (isSaving || isRepeat) return false;
      // A key or a screen reader presses at no spot.
      if (x || y) update({ spot: { x, y } });
      return true;
    },
    release: () => update({ spot: undefined }),
    async whileSaving(save, onEnded) {
      update({ isSaving: true });
      let result;
      try {
        result = await save();
      } finally {
        update({ isSaving: false });
      }
      onEnded(result);
    },
  };
}

export const TapGuardContext = createContext(createTapGuard());

export const useTapGuard = (): TapGuard => useContext(TapGuardContext);

export function useGuarded<Name extends keyof Guarded>(name: Name): Guarded[Name] {
  const { subscribe, current } = useTapGuard();
  return useSyncExternalStore(subscribe, () => current()[name]);
}
