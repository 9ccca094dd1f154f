import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { announce } from '@/contexts/announce';
import { corner, palette, size, space, tones, type Tone } from '@/theme';

import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

type Props = {
  tone: Tone;
  text: string;
  detail?: string;
  action?: Action;
};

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
        <Tappable onPress={() => void action.onPress()} style={styles.action}>
          <AppText kind="label" color={palette.accent} style={styles.actionLabel}>
            {action.label}
          </AppText>
          <Icon name="chevron-forward" size={size.smallIcon} />
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: corner.control, padding: space.medium, gap: space.tight },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.tight,
    marginTop: -space.tight,
    marginBottom: -space.medium,
  },
  actionLabel: { flexShrink: 1 },
});
