import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { corner, space, tones, type Tone } from '@/theme';

import { AppText } from './AppText';

type Props = { tone: Tone; text: string; detail?: string; children?: ReactNode };

export function Notice({ tone, text, detail, children }: Props): ReactElement {
  const { ink, tint } = tones[tone];
  // On a phone, a role alone does not make a screen reader speak.
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <View role={tone === 'red' ? 'alert' : 'status'} style={[styles.notice, { backgroundColor: tint }]}>
      <AppText kind="label" color={ink}>
        {text}
      </AppText>
      {detail ? (
        <AppText kind="small" color={ink}>
          {detail}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: corner.control, padding: space.medium, gap: space.tight },
});
