import type { ReactElement } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useField, type FieldHandle } from '@/hooks/useField';
import { palette, size, space, typography } from '@/theme';

import { fieldBox, FieldFrame, type FieldWords } from './FieldFrame';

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
  amount: { ...LITERAL, keyboardType: 'decimal-pad' },
  prose: { autoCapitalize: 'sentences', multiline: true },
} satisfies Record<string, TextInputProps>;

type Props = Omit<FieldWords, 'error'> & {
  field: FieldHandle;
  kind: keyof typeof KINDS;
  /** The field that the keyboard's Next key moves to. */
  next?: FieldHandle;
  autoFocus?: boolean;
};

export function TextField({ field, kind, next, autoFocus, ...words }: Props): ReactElement {
  const { value, error, onChange, onBlur, attach } = useField(field);
  const onward: TextInputProps | undefined = next && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    // react-native-web knows only this older name for staying in focus.
    blurOnSubmit: false,
    onSubmitEditing: next.focus,
  };
  return (
    <FieldFrame {...words} error={error}>
      <TextInput
        ref={attach}
        aria-label={words.label}
        accessibilityHint={error ?? words.hint}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        autoFocus={autoFocus}
        returnKeyType={kind === 'prose' ? 'default' : 'done'}
        {...KINDS[kind]}
        {...onward}
        style={[fieldBox(error), styles.input, kind === 'prose' && styles.prose]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { ...typography.body, color: palette.ink },
  prose: { minHeight: size.control + space.large, paddingVertical: space.medium, textAlignVertical: 'top' },
});
