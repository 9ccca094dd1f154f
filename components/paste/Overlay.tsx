import type { ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Page, type PageProps } from '@/components/base/Page';
import { TapShield } from '@/components/base/TapShield';

/** Hides a page from screen readers while another lies over it. It keeps its place beneath. */
export function Covered({ by, children }: { by?: ReactElement; children: ReactElement }): ReactElement {
  return (
    <>
      <View aria-hidden={by !== undefined} style={styles.page}>
        {children}
      </View>
      {by}
    </>
  );
}

/** A page over the preview. A modal has insets of its own, and on iOS a further one must be its child. */
export function Overlay({
  over,
  ...page
}: PageProps & { over?: ReactElement; onBack(): void }): ReactElement {
  return (
    <Modal aria-label={page.title} onRequestClose={page.onBack}>
      <SafeAreaProvider>
        <Covered by={over}>
          <Page {...page} />
        </Covered>
        <TapShield />
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
