import type { ReactElement } from 'react';
import type { TextInputProps } from 'react-native';

import { useField, type FieldHandle } from '@/hooks/form/useField';

import type { FieldWords } from './FieldFrame';
import { TextBox, type TextKind } from './TextBox';

type Props = FieldWords & {
  field: FieldHandle;
  kind: TextKind;
  /** The field that the keyboard's Next key moves to. */
  next?: FieldHandle;
  autoFocus?: boolean;
  selectTextOnFocus?: boolean;
};

export function TextField({ field, next, ...box }: Props): ReactElement {
  const { value, error, refusal, onChange, onBlur, attach, frameRef } = useField(field, box.label);
  const onward: TextInputProps | undefined = next && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    // react-native-web knows only this older name for staying in focus.
    blurOnSubmit: false,
    onSubmitEditing: next.focus,
  };
  return (
    <TextBox
      {...box}
      {...onward}
      frameRef={frameRef}
      refusal={refusal}
      inputRef={attach}
      value={value}
      error={error}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
