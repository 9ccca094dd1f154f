import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { AppText, Caption } from './AppText';
import { TextButton } from './Button';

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
  toggle: { alignSelf: 'flex-start', marginHorizontal: -space.small },
  words: { gap: space.hair },
});
