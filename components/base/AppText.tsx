import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { palette, typography } from '@/theme';

type Props = TextProps & {
  kind?: keyof typeof typography;
  color?: string;
  muted?: boolean;
  figure?: boolean;
};

const DATE = /\b(\d\d? [A-Z][a-z]{2}|[A-Z][a-z]{2} \d\d?,) \d{4}\b/g;

export const withFixedSpaces = (text: string): string =>
  text.replace(DATE, (date) => date.replace(/ /g, '\u00a0'));

/** A date never breaks across lines, except in text that can be copied, which stays as it was typed. */
export function AppText({ kind = 'body', style, children, ...rest }: Props): ReactElement {
  const { muted, color, figure, ...props } = rest;
  const ink = { color: color ?? (muted ? palette.mutedInk : palette.ink) };
  return (
    <Text
      testID={props.numberOfLines ? 'folded' : undefined}
      {...props}
      style={[styles.text, typography[kind], ink, figure && styles.figure, style]}
    >
      {typeof children === 'string' && !props.selectable ? withFixedSpaces(children) : children}
    </Text>
  );
}

/** Small grey words that explain something. */
export const Caption = (props: Props): ReactElement => <AppText kind="small" muted {...props} />;

const styles = StyleSheet.create({
  text: { textAlign: 'left', maxWidth: '100%' },
  figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
