import { forwardRef, useCallback, useImperativeHandle, useRef } from 'react';
import type { HostInstance, ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { RevealContext } from '@/contexts/RevealContext';
import { space } from '@/theme';

// Room for the focused field's hint, and for the page's footer, which rides on the keyboard.
const CLEARANCE = 170;

/**
 * Keeps its end and its focused field clear of the keyboard. It is a `forwardRef` because FlashList takes a plain
 * function for a render callback.
 */
export const FormScroller = forwardRef<KeyboardAwareScrollViewRef, ScrollViewProps>(
  function FormScroller(props, ref) {
    const scroller = useRef<KeyboardAwareScrollViewRef>(null);
    useImperativeHandle(ref, () => scroller.current!, []);

    const reveal = useCallback((part: HostInstance) => {
      part.measureLayout(scroller.current!.getInnerViewRef()!, (_left, top) =>
        scroller.current?.scrollTo({ y: Math.max(0, top - space.gutter), animated: false }),
      );
    }, []);

    return (
      <RevealContext value={reveal}>
        <KeyboardAwareScrollView
          {...props}
          ref={scroller}
          bottomOffset={CLEARANCE}
          keyboardShouldPersistTaps="handled"
        />
      </RevealContext>
    );
  },
);
