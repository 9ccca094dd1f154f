import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Icon, type IconName } from '@/components/base/Icon';
import { Tappable } from '@/components/base/Tappable';
import { space } from '@/theme';

import { fieldBox } from './FieldFrame';

type Props = { label: string; shown?: string; error?: string; icon: IconName; onPress(): void };

/** Looks like a text field, and opens a picker. */
export function ChoiceBox({ label, shown, error, icon, onPress }: Props): ReactElement {
  const text = shown ?? 'Choose…';
  return (
    <Tappable
      aria-label={`${label}: ${text}`}
      onPress={() => onPress()}
      style={[fieldBox(error), styles.box]}
    >
      <AppText muted={!shown} style={styles.text}>
        {text}
      </AppText>
      <Icon name={icon} size={20} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: space.small, paddingVertical: space.small },
  text: { flex: 1 },
});
