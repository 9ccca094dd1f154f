import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { Tappable } from '@/components/base/Tappable';
import { across, size, space, tones } from '@/theme';

type Props = { text: string; onReview(): void; children: ReactNode };

/** Stands above every screen until the user clears the notice of a loss. */
export function LossBanner({ text, onReview, children }: Props): ReactElement {
  const { ink } = tones.amber;
  return (
    <>
      {text !== '' && (
        <SafeAreaView edges={['top', 'left', 'right']} style={styles.band}>
          <Tappable onPress={() => onReview()} style={styles.banner}>
            <View style={styles.words}>
              <AppText kind="small" color={ink} maxFontSizeMultiplier={1.4}>
                {text}
              </AppText>
              <AppText kind="label" color={ink} maxFontSizeMultiplier={1.4}>
                See what to do
              </AppText>
            </View>
            <Icon name="chevron-forward" color={ink} size={size.smallIcon} />
          </Tappable>
        </SafeAreaView>
      )}
      {/* A second provider keeps the screens from leaving room for the status bar again. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </>
  );
}

const styles = StyleSheet.create({
  band: { backgroundColor: tones.amber.tint },
  banner: { ...across, paddingHorizontal: space.gutter, paddingVertical: space.small },
  words: { flex: 1, gap: space.hair },
});
