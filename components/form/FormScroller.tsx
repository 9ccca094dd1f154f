import { forwardRef, useCallback, useContext, useImperativeHandle, useRef } from 'react';
import type { HostInstance, ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { FooterContext, RevealContext } from '@/contexts/FormContexts';
import { space } from '@/theme';

// Room for what stands beneath the focused field.
const CLEARANCE = 64;

/**
 * Keeps its end and its focused field clear of the keyboard. It is a `forwardRef` because FlashList takes a plain
 * function for a render callback.
 */
export const FormScroller = forwardRef<KeyboardAwareScrollViewRef, ScrollViewProps>(
  function FormScroller(props, ref) {
    const footerHeight = useContext(FooterContext);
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
          bottomOffset={footerHeight + CLEARANCE}
          keyboardShouldPersistTaps="handled"
        />
      </RevealContext>
    );
  },
);
