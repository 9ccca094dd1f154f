import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, size, tones, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = { tone: Tone; icon?: IconName; letters?: string };

/** The round mark that starts a row. */
export function Badge({ tone, icon, letters }: Props): ReactElement {
  const { ink, tint } = tones[tone];
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: tint }]}>
      {icon ? (
        <Icon name={icon} color={ink} size={20} />
      ) : (
        <AppText kind="label" color={ink} allowFontScaling={false}>
          {letters}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: size.badge,
    height: size.badge,
    borderRadius: corner.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
