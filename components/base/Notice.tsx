import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { announce } from '@/contexts/Toast';
import { corner, space, tones, type Tone } from '@/theme';

import { AppText } from './AppText';
import { TextButton, type Action } from './Button';

type Props = { tone: Tone; text: string; detail?: string; action?: Action };

export function Notice({ tone, text, detail, action }: Props): ReactElement {
  const { ink, tint } = tones[tone];
  // On a phone, a role alone does not make a screen reader speak.
  useEffect(() => announce(text), [text]);
  return (
    <View role={tone === 'red' ? 'alert' : 'status'} style={[styles.notice, { backgroundColor: tint }]}>
      <AppText kind="label" color={ink}>
        {text}
      </AppText>
      {detail && (
        <AppText kind="small" color={ink}>
          {detail}
        </AppText>
      )}
      {action && (
        <View style={styles.action}>
          <TextButton {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: corner.control, padding: space.medium, gap: space.tight },
  // The button's touch area takes the place of the padding.
  action: { alignSelf: 'flex-start', margin: -space.small },
});
