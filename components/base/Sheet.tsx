import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';

import { palette, size, space } from '@/theme';

import { AppText } from './AppText';
import { Surface } from './Card';
import { Tappable, TapShield } from './Tappable';

type Props = {
  title: string;
  onClose(): void;
  children?: ReactNode;
  /** Stays in view while the rest scrolls. */ footer?: ReactNode;
};

/** A card over the screen. A tap outside it, or Android's back button, closes it. */
export function Sheet({ title, onClose, children, footer }: Props): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <Tappable aria-label="Close" onPress={onClose} style={styles.scrim} />
        <SafeAreaView style={styles.centre}>
          <Surface testID="dialog" style={styles.card}>
            <ScrollView
              tabIndex={0}
              contentContainerStyle={styles.content}
              keyboardShouldPersistTaps="handled"
            >
              <AppText kind="heading" role="heading">
                {title}
              </AppText>
              {children}
            </ScrollView>
            {footer}
          </Surface>
        </SafeAreaView>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: space.gutter,
    pointerEvents: 'box-none',
  },
  card: { width: '100%', maxWidth: size.widestPage, flexShrink: 1 },
  content: { gap: space.small },
});
