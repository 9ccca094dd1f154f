import { forwardRef } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

// Room above the keyboard for what stands beneath the focused field.
const CLEARANCE = 96;

/** Keeps the focused field clear of the keyboard. FlashList takes a plain function for a render callback. */
export const FormScroller = forwardRef<KeyboardAwareScrollViewRef, ScrollViewProps>(
  function FormScroller(props, ref) {
    return (
      <KeyboardAwareScrollView
        {...props}
        ref={ref}
        bottomOffset={CLEARANCE}
        keyboardShouldPersistTaps="handled"
      />
    );
  },
);
