import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FormScroller } from '@/components/form/FormScroller';
import { size, space } from '@/theme';

type Props<Item> = {
  items: readonly Item[];
  keyOf(item: Item): string;
  rowFor(item: Item, index: number): ReactElement;
  /** Where rows are of several kinds, so that a cell is reused only for its own. */
  typeOf?(item: Item): string;
  /** Names the search, sort or filter. The list returns to its top when that changes. */
  view?: string;
  header?: ReactNode;
  empty?: ReactElement;
  underFloatingButton?: boolean;
};

// FlashList draws only the rows in view, but lays out all that it is given. So it is given more as needed.
const FIRST_REACH = 200;
const REACH_GROWTH = 8;
// What FlashList draws beyond the screen on a phone. In a browser it would draw twice as much.
const DRAWN_AHEAD = 250;
const KEEP_OFFSET = { disabled: true };

export function RecordList<Item>(props: Props<Item>): ReactElement {
  const { items, keyOf, rowFor, typeOf, view, header, empty, underFloatingButton } = props;
  const list = useRef<FlashListRef<Item>>(null);
  const [reach, setReach] = useState({ view, rows: FIRST_REACH });
  const rows = Math.min(items.length, reach.view === view ? reach.rows : FIRST_REACH);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [view]);

  return (
    <FlashList
      ref={list}
      testID="list"
      tabIndex={0}
      data={items.slice(0, rows)}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={({ item, index }) => <View style={styles.cell}>{rowFor(item, index)}</View>}
      drawDistance={DRAWN_AHEAD}
      onEndReached={() => rows < items.length && setReach({ view, rows: rows * REACH_GROWTH })}
      onEndReachedThreshold={4}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : undefined}
      ListEmptyComponent={empty && <View style={styles.cell}>{empty}</View>}
      contentContainerStyle={underFloatingButton ? styles.clearOfButton : styles.content}
      maintainVisibleContentPosition={KEEP_OFFSET}
      renderScrollComponent={FormScroller}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.medium },
  clearOfButton: { paddingBottom: size.floating + space.large },
  header: {
    paddingHorizontal: space.gutter,
    paddingTop: space.tight,
    paddingBottom: space.small,
    gap: space.small,
  },
  cell: { paddingHorizontal: space.gutter, paddingVertical: space.tight },
});
