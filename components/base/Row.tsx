// Enough for a date on one line.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { palette, size, space, tones, type Tone } from '@/theme';

import { AppText } from './AppText';
import { divided } from './Card';
import { Choice } from './Choice';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

const LEAST_TITLE_WIDTH = 110;

type Props = {
  badge?: ReactNode;
  /** In the badge's place, and tapped apart from the row. */
  control?: ReactNode;
  title: string;
  lines?: readonly ReactNode[];
  /** A last line of the user's own text, folded to one line. */
  note?: string;
  figure?: string;
  caption?: string;
  captionTone?: Tone;
  /** A blue word on the right, for a row that opens a chooser. */
  choice?: string;
  /** After all else, such as a chevron. */
  icon?: IconName;
  /** Greys a row that does not count. */
  muted?: boolean;
  expanded?: boolean;
  /** Makes the row a checkbox. */
  checked?: boolean;
  onPress?: () => void;
};

/** One line of a `Card` or a `RecordList`. */
export function Row({ badge, control, checked, expanded, onPress, ...shown }: Props): ReactElement {
  const content = (
    <>
      {checked === undefined ? badge : <Icon name={checked ? 'checkbox' : 'square-outline'} />}
      <RowText {...shown} />
      {shown.icon && <Icon name={shown.icon} color={palette.mutedInk} size={size.smallIcon} />}
    </>
  );
  const style = [styles.row, !!control && styles.afterControl];
  return (
    <View style={[divided, styles.line]}>
      {control && <View style={styles.control}>{control}</View>}
      {onPress ? (
        <Tappable
          testID="row"
          role={checked === undefined ? 'button' : 'checkbox'}
          aria-checked={checked}
          aria-expanded={expanded}
          onPress={() => onPress()}
          style={style}
        >
          {content}
        </Tappable>
      ) : (
        <View testID="row" accessible style={style}>
          {content}
        </View>
      )}
    </View>
  );
}

function RowText({
  title,
  lines = [],
  note,
  figure,
  caption,
  captionTone = 'grey',
  choice,
  muted,
}: Props): ReactElement {
  const flexBasis = LEAST_TITLE_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.body}>
      <View style={[styles.words, { flexBasis }]}>
        <AppText testID="folded" kind="strong" muted={muted} numberOfLines={3}>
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
      <View style={styles.figures}>
        {figure !== undefined && (
          <AppText kind="strong" figure muted={muted}>
            {figure}
          </AppText>
        )}
        {caption !== undefined && (
          <AppText kind="small" figure color={tones[captionTone].ink}>
            {caption}
          </AppText>
        )}
        {choice !== undefined && <Choice text={choice} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    minHeight: size.row - divided.borderTopWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    paddingHorizontal: space.medium,
    paddingVertical: space.tight + space.hair,
  },
  control: { paddingLeft: space.small },
  afterControl: { paddingLeft: space.small },
  // A figure too long to stand beside the words wraps to a line of its own.
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.small },
  words: { flexGrow: 1, flexShrink: 1, gap: space.hair },
  figures: { marginLeft: 'auto', maxWidth: '100%', gap: space.hair },
});
