import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, useWindowDimensions, View, type HostInstance } from 'react-native';

import { AppText, Caption } from '@/components/base/AppText';
import { Notice } from '@/components/base/Notice';
import type { RefusalWords } from '@/hooks/base/useCommands';
import { corner, palette, size, space, tones } from '@/theme';

export type FieldWords = {
  label: string;
  optional?: boolean;
  /** Shown beneath the field, unless it has an error. */
  hint?: string;
  /** A small control beside the input. */
  option?: ReactNode;
};
export type FrameProps = FieldWords & {
  error?: string;
  refusal?: RefusalWords;
  frameRef?: Ref<HostInstance>;
};

export function FieldFrame(props: FrameProps & { children: ReactNode }): ReactElement {
  const { label, optional, hint, option, error, refusal, frameRef, children } = props;
  return (
    <View ref={frameRef} style={styles.field}>
      <AppText kind="label" muted>
        {optional ? `${label} (optional)` : label}
      </AppText>
      <View style={styles.line}>
        <View style={styles.input}>{children}</View>
        {option}
      </View>
      {refusal && <Notice tone="red" {...refusal} />}
      {error ? (
        <AppText kind="small" role="alert" color={tones.red.ink}>
          {error}
        </AppText>
      ) : hint ? (
        <Caption>{hint}</Caption>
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

// Room for a date and its picker's icon.
const LEAST_WIDTH = 148;

/** Two short fields side by side, or one above the other where they do not fit. */
export function FieldPair({ children }: { children: [ReactElement, ReactElement] }): ReactElement {
  const half = { flexGrow: 1, flexShrink: 1, flexBasis: LEAST_WIDTH * useWindowDimensions().fontScale };
  return (
    <View style={styles.pair}>
      <View style={half}>{children[0]}</View>
      <View style={half}>{children[1]}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  input: { flex: 1 },
  field: { gap: space.tight },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small },
});
