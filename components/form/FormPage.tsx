import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useKeyboardState, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { AppText } from '@/components/base/AppText';
import { Button, ButtonRow } from '@/components/base/Button';
import { Notice } from '@/components/base/Notice';
import { Page, pageContent } from '@/components/base/Page';
import type { FormStatus } from '@/hooks/form/useRecordForm';

import { FormScroller } from './FormScroller';
import { TextField } from './TextField';

type Props = FormStatus & {
  title: string;
  onBack?: () => void;
  notice?: string;
  onSave(): void;
  onSaveAndAdd?: () => void;
  /** What saving would do, in a line above the button. */
  summary?: string;
  children: ReactNode;
};

export function FormPage(props: Props): ReactElement {
  const {
    title,
    onBack,
    notice,
    refusal,
    added,
    isAwaitingNext,
    reason,
    onSave,
    onSaveAndAdd,
    summary,
    children,
  } = props;
  // Above a small phone's keyboard there is room for a notice or the summary, but not both.
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  useEffect(() => {
    if (added) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [added]);

  const footer = (
    <>
      {summary && !(isTyping && notice) && (
        <AppText testID="summary" kind="small" muted maxFontSizeMultiplier={1.3}>
          {summary}
        </AppText>
      )}
      {reason && <TextField label="Reason" optional isInline kind="phrase" field={reason} />}
      <ButtonRow>
        {onSaveAndAdd && (
          <Button
            look="quiet"
            label="Save and add another"
            onPress={() => isAwaitingNext || onSaveAndAdd()}
          />
        )}
        <Button label="Save" onPress={isAwaitingNext && onBack ? onBack : onSave} />
      </ButtonRow>
    </>
  );

  return (
    <Page title={title} onBack={onBack} notice={notice} refusal={refusal} footer={footer}>
      <FormScroller ref={scroller} testID="form" contentContainerStyle={pageContent}>
        {added && <Notice tone="green" text={added.text} />}
        {children}
      </FormScroller>
    </Page>
  );
}
