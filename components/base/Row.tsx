import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { palette, size, space } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { surface } from './Surface';
import { Tappable } from './Tappable';

// Enough for a date on one line.
const LEAST_TITLE_WIDTH = 110;

type Props = {
  badge?: ReactNode;
  title: string;
  titleColor?: string;
  lines?: readonly (string | false | undefined)[];
  /** A last line of the user's own text, folded to one line. */
  note?: string;
  figure?: string;
  caption?: string;
  expanded?: boolean;
  /** A tap chooses the row and opens nothing, so it has no chevron. */
  chooses?: boolean;
  onPress?: () => void;
};

export function Row({
  badge,
  title,
  titleColor,
  lines = [],
  note,
  figure,
  caption,
  expanded,
  chooses,
  onPress,
}: Props): ReactElement {
  const opens = onPress && !chooses && expanded === undefined;
  const flexBasis = LEAST_TITLE_WIDTH * useWindowDimensions().fontScale;
  const content = (
    <>
      {badge}
      <View style={styles.body}>
        <View style={[styles.words, { flexBasis }]}>
          <AppText kind="strong" color={titleColor}>
            {title}
          </AppText>
          {lines.filter(Boolean).map((line, index) => (
            <AppText key={index} kind="small" muted>
              {line}
            </AppText>
          ))}
          {note && (
            <AppText testID="folded" kind="small" muted numberOfLines={1}>
              {note}
            </AppText>
          )}
        </View>
        {figure !== undefined && (
          <View style={styles.figures}>
            <AppText kind="strong" figure>
              {figure}
            </AppText>
            {caption !== undefined && (
              <AppText kind="small" figure muted>
                {caption}
              </AppText>
            )}
          </View>
        )}
      </View>
      {opens && (
        <View style={styles.chevron}>
          <Icon name="chevron-forward" color={palette.fieldEdge} size={size.smallIcon} />
        </View>
      )}
    </>
  );
  const style = [surface, styles.row];
  return onPress ? (
    <Tappable testID="row" aria-expanded={expanded} onPress={() => onPress()} style={style}>
      {content}
    </Tappable>
  ) : (
    <View testID="row" accessible style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
  },
  chevron: { marginHorizontal: -space.tight },
  // A figure too long to stand beside the words wraps to a line of its own.
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.small },
  words: { flexGrow: 1, flexShrink: 1, gap: space.hair },
  figures: { marginLeft: 'auto', maxWidth: '100%', gap: space.hair },
});
