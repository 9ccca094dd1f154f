import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { Spinner } from '@/components/base/Spinner';
import { fieldBox, FieldFrame } from '@/components/form/FieldFrame';
import type { PasteBoxForm } from '@/hooks/paste/usePasteBox';
import { LIMITS } from '@/services/rules';
import { palette, size, space, typography } from '@/theme';

const HINT = 'Touch and hold the field, then choose Paste';

/** Its height is fixed, since a field that grew with a long list would push all else off the screen. */
export function PasteField({ label, box }: { label: string; box: PasteBoxForm }): ReactElement {
  if (box.isReading) return <Spinner label="Reading the list…" />;
  return (
    <FieldFrame label={label} hint={HINT} error={box.error}>
      <TextInput
        aria-label={label}
        accessibilityHint={box.error ?? HINT}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        // One more than the limit, so that a longer paste is refused and not cut to fit.
        maxLength={LIMITS.pasteLength + 1}
        value={box.text}
        onChangeText={box.change}
        style={[fieldBox(box.error), styles.field]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  field: {
    ...typography.body,
    color: palette.ink,
    height: 2.5 * size.control,
    paddingVertical: space.medium,
    textAlignVertical: 'top',
  },
});
