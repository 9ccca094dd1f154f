import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';

import { useGuarded } from '@/contexts/TapGuard';
import { useSuccess } from '@/contexts/Toast';
import type { RefusalWords } from '@/hooks/base/useCommands';
import { corner, palette, size, space, tones } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './Button';
import { surface } from './Card';
import { Footer } from './Footer';
import { Notice } from './Notice';
import { Spinner } from './Spinner';

export type PageProps = {
  title: string;
  action?: ReactNode;
  /** Without it, the content is a list or a form that scrolls itself. */
  scrolls?: boolean;
  floating?: ReactNode;
  /** Stays in view, above the keyboard too. */
  footer?: ReactNode;
  /** What to know before saving. It stands in the footer, which shows two lines and the rest on a tap. */
  notice?: string;
  /** Stands under the title. A form shows its own beside the field. */
  refusal?: RefusalWords;
  children?: ReactNode;
};

// The tab bar keeps clear of the home bar itself.
const ABOVE_TABS: Edge[] = ['top', 'left', 'right'];

function SavingSign(): ReactElement | false {
  return (
    useGuarded('isSaving') && (
      <View style={styles.saving}>
        <Spinner label="Saving…" />
      </View>
    )
  );
}

function SuccessNote({ isBesideButton }: { isBesideButton: boolean }): ReactNode {
  const message = useSuccess();
  return (
    message && (
      <View testID="saved" style={[styles.success, isBesideButton && styles.besideButton]}>
        <AppText kind="label" color={palette.onAccent} numberOfLines={4} maxFontSizeMultiplier={1.3}>
          {message}
        </AppText>
      </View>
    )
  );
}

/** The frame of every screen. */
export function Page(props: PageProps): ReactElement {
  const { title, action, scrolls, floating, footer, notice, refusal, children } = props;
  const navigation = useContext(NavigationContext);
  const inTab = useContext(BottomTabBarHeightContext) !== undefined;
  const [hasBack] = useState(() => !inTab && navigation?.canGoBack());
  return (
    <SafeAreaView style={styles.page} edges={inTab ? ABOVE_TABS : undefined}>
      <View style={styles.column}>
        <View style={[surface, styles.titleCard]}>
          {hasBack && <IconButton label="Back" icon="chevron-back" onPress={navigation!.goBack} />}
          <AppText
            numberOfLines={2}
            kind="title"
            role="heading"
            aria-level={1}
            maxFontSizeMultiplier={1.4}
            style={[styles.title, !hasBack && styles.inset]}
          >
            {title}
          </AppText>
          {action}
          <SavingSign />
        </View>
        {refusal && (
          <ScrollView tabIndex={0} style={styles.refusal}>
            <Notice tone="red" {...refusal} />
          </ScrollView>
        )}
        <View style={styles.body}>
          {scrolls ? (
            <ScrollView tabIndex={0} contentContainerStyle={pageContent}>
              {children}
            </ScrollView>
          ) : (
            children
          )}

          <SuccessNote isBesideButton={!!floating} />
          {floating}
        </View>
        {(footer || notice) && <Footer notice={notice}>{footer}</Footer>}
      </View>
    </SafeAreaView>
  );
}

export const pageContent = { padding: space.gutter, paddingTop: 0, gap: space.small };

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  column: { flex: 1, width: '100%', maxWidth: size.widestPage, alignSelf: 'center' },
  titleCard: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.titleCard,
    marginHorizontal: space.gutter,
    marginVertical: space.small,
    padding: space.tight,
  },
  title: { flex: 1, minWidth: 0 },
  saving: { position: 'absolute', right: space.tight, backgroundColor: palette.card },
  refusal: { flexGrow: 0, maxHeight: '40%', marginHorizontal: space.gutter, marginBottom: space.small },
  body: { flex: 1 },
  success: {
    marginHorizontal: space.gutter,
    marginVertical: space.small,
    padding: space.medium,
    borderRadius: corner.control,
    backgroundColor: tones.green.ink,
  },
  besideButton: { marginRight: space.gutter + size.floating + space.small },
  inset: { marginLeft: space.medium },
});
