import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { size, space, tones, typography, type Tone } from '@/theme';

import { AppText, withFixedSpaces } from './AppText';
import { surface } from './Card';

// A bold digit's width, for each point of its size.
const DIGIT_WIDTH = 0.6;
const LEAST_SIZE = typography.label.fontSize;
const GAP = space.small;

export type LeadFigure = { label: string; value: string; tone?: Tone };
type Props = {
  figures: readonly LeadFigure[];
  /** The figures' size, where there is room. */
  kind?: keyof typeof typography;
  /** Gives each its own card. Otherwise they stand inside one `Surface`. */
  asCards?: boolean;
};

/**
 * The large, centred figures that answer a screen's question. They share one width. A long figure first shrinks,
 * and then halves how many stand side by side.
 */
export function LeadFigures({ figures, kind = 'title', asCards }: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const line = Math.min(width, size.widestPage) - (asCards ? 2 : 4) * space.gutter;
  const longest = Math.max(...figures.map(({ value }) => value.length));
  // A date counts as one word, since it does not break.
  const longestWord = Math.max(
    ...figures.flatMap(({ label }) =>
      withFixedSpaces(label)
        .split(' ')
        .map((word) => word.length),
    ),
  );
  const widthIn = (columns: number): number => Math.floor((line - GAP * (columns - 1)) / columns);
  const sizeThatFits = (characters: number, columns: number): number =>
    (widthIn(columns) - 2 * space.hair) / (characters * DIGIT_WIDTH * fontScale);

  let columns = figures.length;
  while (
    columns > 1 &&
    (sizeThatFits(longest, columns) < LEAST_SIZE ||
      sizeThatFits(longestWord, columns) < typography.tiny.fontSize)
  )
    columns = Math.ceil(columns / 2);
  const sizeOf = ({ length }: string): number =>
    Math.max(LEAST_SIZE / fontScale, Math.min(typography[kind].fontSize, sizeThatFits(length, columns)));

  return (
    <View style={styles.line}>
      {figures.map(({ label, value, tone }) => (
        <View
          key={label}
          testID="fact"
          accessible
          style={[asCards && [surface, styles.card], styles.figure, { width: widthIn(columns) }]}
        >
          <AppText kind={figures.length > 2 ? 'tiny' : 'small'} muted style={[styles.centred, styles.label]}>
            {label}
          </AppText>
          <AppText
            kind={kind}
            figure
            selectable
            color={tone && tones[tone].ink}
            style={[styles.centred, { fontSize: sizeOf(value) }]}
          >
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  figure: { flexGrow: 1, justifyContent: 'space-between', gap: space.hair, paddingHorizontal: space.hair },
  card: { paddingVertical: space.small },
  label: { paddingHorizontal: space.tight },
  centred: { textAlign: 'center' },
});
