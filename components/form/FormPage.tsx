import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Button } from '@/components/base/Button';
import { Surface } from '@/components/base/Card';
import { Page, pageContent, type PageProps } from '@/components/base/Page';
import type { FormStatus } from '@/hooks/form/useRecordForm';

import { FormScroller } from './FormScroller';
import { TextField } from './TextField';

type Props = FormStatus &
  Pick<PageProps, 'title' | 'action' | 'notice'> & {
    onSave(): void;
    onSaveAndAdd?: () => void;
    children: ReactNode;
  };

export function FormPage({ onSave, onSaveAndAdd, children, ...rest }: Props): ReactElement {
  const { added, isAwaitingNext, reasonField, ...page } = rest;
  const { goBack } = useNavigation();
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  useEffect(() => void (added > 0 && scroller.current?.scrollTo({ y: 0, animated: false })), [added]);

  const button = <Button label="Save" onPress={isAwaitingNext ? goBack : onSave} />;
  return (
    <Page {...page} footer={button}>
      <FormScroller ref={scroller} testID="form" contentContainerStyle={pageContent}>
        {children}
        {reasonField && (
          <Surface>
            <TextField
              label="Reason"
              optional
              kind="phrase"
              hint="Kept in Corrections, with the change"
              field={reasonField()}
            />
          </Surface>
        )}
        {onSaveAndAdd && (
          <Button
            look="quiet"
            label="Save and add another"
            onPress={() => isAwaitingNext || onSaveAndAdd()}
          />
        )}
      </FormScroller>
    </Page>
  );
}
