import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { announce } from '@/contexts/Toast';
import { across, corner, palette, size, space, tones } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

type Props = { notice?: string; children?: ReactNode };

/** The foot of a page: its one button, under a notice of two lines, which a tap unfolds. It rides on the keyboard. */
export function Footer({ notice, children }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [isOpen, setOpen] = useState(false);
  useEffect(() => void (notice && announce(notice)), [notice]);

  return (
    <KeyboardStickyView testID="footer" offset={{ opened: bottom }} style={styles.footer}>
      {notice && (
        <Tappable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.notice}>
          <AppText
            kind="small"
            color={tones.amber.ink}
            numberOfLines={isOpen ? undefined : 2}
            maxFontSizeMultiplier={1.4}
            style={styles.words}
          >
            {notice}
          </AppText>
          <Icon name={isOpen ? 'chevron-down' : 'chevron-up'} color={tones.amber.ink} size={size.smallIcon} />
        </Tappable>
      )}
      {children}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.small,
    gap: space.small,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.rule,
    backgroundColor: palette.page,
  },
  notice: {
    ...across,
    paddingHorizontal: space.medium,
    borderRadius: corner.control,
    backgroundColor: tones.amber.tint,
  },
  words: { flex: 1 },
});
