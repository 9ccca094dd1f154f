import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { AppText } from './AppText';
import { surface } from './Surface';
import { Tappable } from './Tappable';

type Props = {
  badge?: ReactNode;
  title: string;
  titleColor?: string;
  lines?: readonly (string | false | undefined)[];
  figure?: string;
  caption?: string;
  expanded?: boolean;
  onPress?: () => void;
};

export function Row({
  badge,
  title,
  titleColor,
  lines = [],
  figure,
  caption,
  expanded,
  onPress,
}: Props): ReactElement {
  const content = (
    <>
      {badge}
      <View style={styles.body}>
        <View style={styles.words}>
          <AppText kind="strong" color={titleColor}>
            {title}
          </AppText>
          {lines.filter(Boolean).map((line, index) => (
            <AppText key={index} kind="small" muted>
              {line}
            </AppText>
          ))}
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
  row: { flexDirection: 'row', alignItems: 'center', gap: space.medium, padding: space.medium },
  // A figure too long to stand beside the words wraps to a line of its own.
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.small },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 110, gap: space.hair },
  figures: { marginLeft: 'auto', maxWidth: '100%', gap: space.hair },
});
