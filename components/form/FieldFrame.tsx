import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View, type HostInstance } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { corner, palette, size, space, tones } from '@/theme';

export type FieldWords = {
  label: string;
  optional?: boolean;
  /** The label stands beside the input, where height is scarce. */
  isInline?: boolean;
  /** Shown beneath the field, unless it has an error. */
  hint?: string;
};
export type FrameProps = FieldWords & { error?: string; frameRef?: Ref<HostInstance> };

export function FieldFrame({
  label,
  optional,
  isInline,
  hint,
  error,
  frameRef,
  children,
}: FrameProps & { children: ReactNode }): ReactElement {
  return (
    <View ref={frameRef} style={styles.field}>
      <View style={isInline ? styles.inline : styles.field}>
        <AppText kind="label" muted maxFontSizeMultiplier={isInline ? 1.3 : undefined}>
          {optional ? `${label} (optional)` : label}
        </AppText>
        {children}
      </View>
      {error ? (
        <AppText kind="small" role="alert" color={tones.red.ink}>
          {error}
        </AppText>
      ) : hint ? (
        <AppText kind="small" muted>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

type FieldBox = Record<'minHeight' | 'borderWidth' | 'borderRadius' | 'paddingHorizontal', number> &
  Record<'borderColor' | 'backgroundColor', string>;

export const fieldBox = (error?: string): FieldBox => ({
  minHeight: size.control,
  borderWidth: 1,
  borderColor: error ? tones.red.ink : palette.fieldEdge,
  borderRadius: corner.control,
  backgroundColor: palette.card,
  paddingHorizontal: space.medium,
});

const styles = StyleSheet.create({
  field: { gap: space.tight },
  inline: { flexDirection: 'row', alignItems: 'center', gap: space.small },
});
