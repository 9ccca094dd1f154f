import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Page, type PageProps } from '@/components/base/Page';
import { TapShield } from '@/components/base/TapShield';

/** A page over the preview, which keeps its place beneath. A modal has insets of its own. */
export function Overlay(props: PageProps & { onBack(): void }): ReactElement {
  return (
    <Modal aria-label={props.title} onRequestClose={props.onBack}>
      <SafeAreaProvider>
        <Page {...props} />
        <TapShield />
      </SafeAreaProvider>
    </Modal>
  );
}
