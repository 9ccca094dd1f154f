import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { AppText, Caption } from './AppText';
import { TextButton } from './Button';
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

const LINES = 3;
// A little more than those lines hold on a phone.
const LONG_FROM = 140;

/** A label over the user's own text. Long text is folded until asked for, and no text shows nothing. */
export function FoldedText({ label, text }: { label: string; text?: string }): ReactElement | null {
  const [isOpen, setOpen] = useState(false);
  if (!text) return null;
  const isLong = text.length >= LONG_FROM || text.split('\n').length > LINES;
  const isFolded = isLong && !isOpen;
  const toggle = isOpen ? 'Show less' : 'Show more';
  return (
    <View>
      <View testID="fact" style={styles.words}>
        <Caption>{label}</Caption>
        {/* Android lets selectable text scroll instead of folding. */}
        <AppText numberOfLines={isFolded ? LINES : undefined} selectable={!isFolded}>
          {text}
        </AppText>
      </View>
      {isLong && (
        <View style={styles.toggle}>
          <TextButton label={toggle} name={`${toggle}: ${label}`} onPress={() => setOpen(!isOpen)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.medium, rowGap: space.hair },
  total: { paddingTop: space.small },
  value: { marginLeft: 'auto' },
  note: { width: '100%' },
  toggle: { alignSelf: 'flex-start', marginHorizontal: -space.small },
  words: { gap: space.hair },
});
