import type { ReactElement } from 'react';
import { Platform, StyleSheet, TextInput, type HostInstance, type TextInputProps } from 'react-native';

import { useFigures } from '@/hooks/base/useFigures';
import { useField, type FieldHandle } from '@/hooks/form/useField';
import { LIMITS } from '@/services/rules';
import { palette, size, space, typography } from '@/theme';

import { fieldBox, FieldFrame, type FieldWords, type FrameProps } from './FieldFrame';

const LITERAL = { autoCorrect: false, spellCheck: false, autoComplete: 'off' } as const;

const KINDS = {
  name: { ...LITERAL, autoCapitalize: 'words' },
  code: { ...LITERAL, autoCapitalize: 'characters' },
  // A browser's email input would rewrite müller.de as Punycode.
  email: {
    ...LITERAL,
    autoCapitalize: 'none',
    keyboardType: Platform.OS === 'web' ? 'default' : 'email-address',
  },
  count: { ...LITERAL, keyboardType: 'number-pad' },
  amount: { ...LITERAL, autoCapitalize: 'none', keyboardType: 'decimal-pad' },
  phrase: { autoCapitalize: 'sentences' },
  lines: { ...LITERAL, autoCapitalize: 'words', multiline: true },
  // One more than the limit, so that a longer list is refused and not cut to fit.
  list: { ...LITERAL, autoCapitalize: 'none', multiline: true, maxLength: LIMITS.pasteLength + 1 },
  prose: { autoCapitalize: 'sentences', multiline: true },
} satisfies Record<string, TextInputProps>;

export type TextKind = keyof typeof KINDS;

type Props = FrameProps & TextInputProps & { kind: TextKind; inputRef?(input: HostInstance | null): void };

/** A labelled input with the keyboard that its kind of text needs. */
export function TextBox({ inputRef, kind, ...props }: Props): ReactElement {
  const { label, optional, hint, option, error, refusal, frameRef, ...input } = props;
  const { marks } = useFigures();
  const isMultiline = 'multiline' in KINDS[kind];
  // Samsung's decimal pad has only a dot, whatever the language.
  const lacksMark = kind === 'amount' && marks.decimal !== '.' && Platform.OS !== 'ios';
  return (
    <FieldFrame {...{ label, optional, hint, option, error, refusal, frameRef }}>
      <TextInput
        ref={inputRef}
        aria-label={label}
        accessibilityHint={error ?? hint}
        returnKeyType={isMultiline ? 'default' : 'done'}
        {...KINDS[kind]}
        {...(lacksMark && { keyboardType: 'default' })}
        {...input}
        style={[
          fieldBox(error),
          styles.input,
          isMultiline && styles.multiline,
          kind === 'list' && styles.list,
        ]}
      />
    </FieldFrame>
  );
}

type TextFieldProps = FieldWords & {
  field: FieldHandle;
  kind: TextKind;
  /** The field that the keyboard's Next key moves to. */
  next?: FieldHandle;
  autoFocus?: boolean;
  selectTextOnFocus?: boolean;
};

export function TextField({ field, next, ...box }: TextFieldProps): ReactElement {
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

const styles = StyleSheet.create({
  input: { ...typography.body, color: palette.ink },
  // A field that grew with a long list would push all else off the screen.
  list: { height: 2.5 * size.control },
  multiline: {
    minHeight: size.control + space.large,
    paddingVertical: space.medium,
    textAlignVertical: 'top',
  },
});
