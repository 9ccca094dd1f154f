import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, size as sizes } from '@/theme';
import { corner, size, tones, type Tone } from '@/theme';

import { AppText } from './AppText';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; color?: string; size?: number };

export function Icon({ name, color = palette.accent, size = sizes.icon }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} color={color} size={size} />;
}

type BadgeProps = { tone: Tone; icon?: IconName; letters?: string };

/** The round mark that starts a row. */
export function Badge({ tone, icon, letters }: BadgeProps): ReactElement {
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
