import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Button } from '@/components/base/Button';
import { Notice } from '@/components/base/Notice';
import { Page, pageContent } from '@/components/base/Page';
import type { RefusalWords } from '@/hooks/useCommands';

import { FormScroller } from './FormScroller';

type Props = {
  title: string;
  onBack?: () => void;
  busy: boolean;
  refusal?: RefusalWords;
  /** What "Save and add another" saved last. */
  added?: { text: string };
  onSave(): void;
  onSaveAndAdd?: () => void;
  children: ReactNode;
};

export function FormPage({
  title,
  onBack,
  busy,
  refusal,
  added,
  onSave,
  onSaveAndAdd,
  children,
}: Props): ReactElement {
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  useEffect(() => {
    if (added) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [added]);

  return (
    <Page title={title} onBack={onBack}>
      <FormScroller
        ref={scroller}
        testID="form"
        contentContainerStyle={pageContent}
        style={[styles.scroller, busy && styles.locked]}
      >
        {added && <Notice tone="green" text={added.text} />}
        {children}
        {refusal && <Notice tone="red" {...refusal} />}
        <Button label="Save" onPress={onSave} />
        {onSaveAndAdd && <Button look="quiet" label="Save and add another" onPress={onSaveAndAdd} />}
      </FormScroller>
    </Page>
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1 },
  // A picker opened during a save would leave the form behind it, saved but still filled in.
  locked: { pointerEvents: 'none' },
});
