import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { AppText, Caption } from './AppText';
import { divided } from './Card';

type Props = {
  label: string;
  value?: string;
  /** A word of caution beneath the value. */
  note?: string;
  /** Bold, under a line. */
  isTotal?: boolean;
};

/** A label and its value, in a `Surface`. It shows nothing where there is no value. */
export function Fact({ label, value, note, isTotal }: Props): ReactElement | null {
  if (!value) return null;
  return (
    <View testID="fact" style={[styles.fact, isTotal && [divided, styles.total]]}>
      <AppText kind={isTotal ? 'strong' : 'body'}>{label}</AppText>
      <AppText kind="strong" figure selectable style={styles.value}>
        {value}
      </AppText>
      {note && (
        <Caption figure style={styles.note}>
          {note}
        </Caption>
      )}
    </View>
  );
}

/** A label over the user's own text. It shows nothing where there is no text. */
export function TextFact({ label, text }: { label: string; text?: string }): ReactElement | null {
  if (!text) return null;
  return (
    <View testID="fact" style={styles.words}>
      <Caption>{label}</Caption>
      <AppText selectable>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.medium, rowGap: space.hair },
  total: { paddingTop: space.small },
  value: { marginLeft: 'auto' },
  note: { width: '100%' },
  words: { gap: space.hair },
});
