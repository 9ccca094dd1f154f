import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { palette, typography } from '@/theme';

import { withUnbrokenDates } from './unbrokenDates';

type Props = TextProps & {
  kind?: keyof typeof typography;
  color?: string;
  muted?: boolean;
  figure?: boolean;
};

export function AppText({
  kind = 'body',
  muted,
  color,
  figure,
  style,
  children,
  ...props
}: Props): ReactElement {
  const ink = { color: color ?? (muted ? palette.mutedInk : palette.ink) };
  return (
    <Text {...props} style={[styles.text, typography[kind], ink, figure && styles.figure, style]}>
      {withUnbrokenDates(children)}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { textAlign: 'left', maxWidth: '100%' },
  figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
