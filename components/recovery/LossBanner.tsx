import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { Tappable } from '@/components/base/Tappable';
import { size, space, tones } from '@/theme';

type Props = { text?: string; onReview(): void; children: ReactNode };

/** Stands above every screen for as long as records are missing. */
export function LossBanner({ text, onReview, children }: Props): ReactElement {
  const { ink } = tones.amber;
  return (
    <>
      {text && (
        <SafeAreaView edges={['top', 'left', 'right']} style={styles.band}>
          <Tappable aria-label="Review what is missing" onPress={() => onReview()} style={styles.banner}>
            <View style={styles.words}>
              <AppText kind="small" color={ink} maxFontSizeMultiplier={1.4}>
                {text}
              </AppText>
              <AppText kind="label" color={ink} maxFontSizeMultiplier={1.4}>
                Review what is missing
              </AppText>
            </View>
            <Icon name="chevron-forward" color={ink} size={size.smallIcon} />
          </Tappable>
        </SafeAreaView>
      )}
      {/* The screens below are clear of the status bar already, which a provider of their own tells them. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </>
  );
}

const styles = StyleSheet.create({
  band: { backgroundColor: tones.amber.tint },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingHorizontal: space.gutter,
    paddingVertical: space.small,
  },
  words: { flex: 1, gap: space.hair },
});
