import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { IconButton, type Action } from '@/components/base/Button';
import { Tappable } from '@/components/base/Tappable';
import { palette, space } from '@/theme';

/** The right of Ledger's title card. No icon says "Corrections", so that one is a word. */
export function LedgerActions({
  paste,
  onCorrections,
}: {
  paste?: Action;
  onCorrections(): void;
}): ReactElement {
  return (
    <>
      <Tappable onPress={() => onCorrections()} style={styles.word}>
        <AppText kind="label" color={palette.accent} maxFontSizeMultiplier={1.3}>
          Corrections
        </AppText>
      </Tappable>
      {paste && <IconButton icon="clipboard-outline" {...paste} />}
    </>
  );
}

const styles = StyleSheet.create({
  word: { paddingHorizontal: space.small },
});
