import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, lift, palette, size, space, tones } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

const LOOKS = {
  main: { ink: palette.onAccent, tint: palette.accent },
  quiet: tones.blue,
  danger: tones.red,
};

export type Action = { label: string; onPress(): void };
type Props = Action & { look?: keyof typeof LOOKS; disabled?: boolean };

export function Button({ label, onPress, look = 'main', disabled }: Props): ReactElement {
  const { ink, tint } = LOOKS[look];
  return (
    <Tappable
      onPress={() => void onPress()}
      disabled={disabled}
      style={[styles.button, { backgroundColor: tint }]}
    >
      <AppText kind="strong" color={ink} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

/** Buttons side by side, wrapping where they do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

export function IconButton({ label, icon, onPress }: Action & { icon: IconName }): ReactElement {
  return (
    <Tappable aria-label={label} onPress={() => void onPress()} style={styles.icon}>
      <Icon name={icon} />
    </Tappable>
  );
}

/** An action in words alone, for a title card or a seldom-used choice. `name` is its longer spoken name. */
export function TextButton({ label, name, onPress }: Action & { name?: string }): ReactElement {
  return (
    <Tappable aria-label={name} onPress={() => void onPress()} style={styles.text}>
      <AppText kind="label" color={palette.accent} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Tappable>
  );
}

export function FloatingButton({ label, onPress }: Action): ReactElement {
  return (
    <Tappable aria-label={label} onPress={() => void onPress()} style={styles.floating}>
      <Icon name="add" color={palette.onAccent} size={30} />
    </Tappable>
  );
}

type CheckboxProps = Action & { checked: boolean; look?: ComponentProps<typeof Icon> };

/** A tick that is tapped apart from its row. */
export function Checkbox({ label, checked, look, onPress }: CheckboxProps): ReactElement {
  return (
    <Tappable role="checkbox" aria-label={label} aria-checked={checked} onPress={onPress} style={styles.icon}>
      <Icon name={checked ? 'checkbox' : 'square-outline'} {...look} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minHeight: size.control,
    maxWidth: '100%',
    borderRadius: corner.control,
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
  },
  label: { textAlign: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small },
  icon: { alignItems: 'center' },
  text: { paddingHorizontal: space.small },
  floating: {
    position: 'absolute',
    right: space.gutter,
    bottom: space.gutter,
    width: size.floating,
    height: size.floating,
    alignItems: 'center',
    borderRadius: corner.round,
    backgroundColor: palette.accent,
    boxShadow: lift.floating,
  },
});
