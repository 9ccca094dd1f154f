import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, space } from '@/theme';

import { AppText } from './AppText';
import { Tappable } from './Tappable';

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
        <AppText kind="small" muted>
          {label}
        </AppText>
        {/* Android lets selectable text scroll instead of folding. */}
        <AppText
          testID={isFolded ? 'folded' : undefined}
          numberOfLines={isFolded ? LINES : undefined}
          selectable={!isFolded}
        >
          {text}
        </AppText>
      </View>
      {isLong && (
        <Tappable aria-label={`${toggle}: ${label}`} onPress={() => setOpen(!isOpen)}>
          <AppText kind="label" color={palette.accent}>
            {toggle}
          </AppText>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.hair },
});
