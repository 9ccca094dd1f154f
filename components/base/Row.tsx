import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { across, palette, size, space, tones, type Tone } from '@/theme';

import { AppText, Caption } from './AppText';
import { divided } from './Card';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

// Enough for a date on one line.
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
  const style = [styles.row, !!control && styles.control];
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

function RowText(props: Props): ReactElement {
  const { title, lines = [], note, figure, caption, captionTone = 'grey', choice, muted } = props;
  const flexBasis = LEAST_TITLE_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.body}>
      <View style={[styles.words, { flexBasis }]}>
        <AppText kind="strong" muted={muted} numberOfLines={3}>
          {title}
        </AppText>
        {lines.filter(Boolean).map((line, index) => (
          <Caption key={index}>{line}</Caption>
        ))}
        {note && <Caption numberOfLines={1}>{note}</Caption>}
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

/** What is chosen, in blue, with the sign that it can be changed. */
export function Choice({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.choice}>
      <AppText kind="label" color={palette.accent} style={styles.choiceText}>
        {text}
      </AppText>
      <Icon name="chevron-down" size={size.smallIcon} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    minHeight: size.row - divided.borderTopWidth,
    ...across,
    gap: space.medium,
    paddingHorizontal: space.medium,
    paddingVertical: space.tight + space.hair,
  },
  control: { paddingLeft: space.small },
  // A figure too long to stand beside the words wraps to a line of its own.
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.small },
  words: { flexGrow: 1, flexShrink: 1, gap: space.hair },
  figures: { marginLeft: 'auto', maxWidth: '100%', gap: space.hair },
  choice: { flexDirection: 'row', alignItems: 'center', gap: space.hair },
  choiceText: { flexShrink: 1 },
});
