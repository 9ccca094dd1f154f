import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Icon, type IconName } from '@/components/base/Icon';
import { Tappable } from '@/components/base/Tappable';
import { useField, type FieldHandle } from '@/hooks/form/useField';
import { space } from '@/theme';

import { fieldBox, FieldFrame } from './FieldFrame';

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

type ChoiceFieldProps = { field: FieldHandle; label: string; shown?: string; hint?: string; onPress(): void };

export function ChoiceField({ field, label, shown, hint, onPress }: ChoiceFieldProps): ReactElement {
  const { error, refusal, frameRef } = useField(field, label);
  return (
    <FieldFrame frameRef={frameRef} refusal={refusal} label={label} hint={hint} error={error}>
      <ChoiceBox label={label} shown={shown} error={error} icon="chevron-forward" onPress={onPress} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: space.small, paddingVertical: space.small },
  text: { flex: 1 },
});
