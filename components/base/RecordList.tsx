import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FormScroller } from '@/components/form/FormScroller';
import { corner, lift, palette, size, space } from '@/theme';

import { underFirstDivider } from './Card';
import { Heading } from './Heading';

type Props<Item> = {
  items: readonly Item[];
  keyOf(item: Item): string;
  rowFor(item: Item, index: number): ReactElement;
  /** Where rows are of several kinds, so that a cell is reused only for its own. */
  typeOf?(item: Item): string;
  /** The list is one card, unless an item starts another: under a heading, or with none if this gives true. */
  startsCard?(item: Item, index: number): string | boolean | undefined;
  /** Names the search, sort or filter. The list returns to its top when that changes. */
  view?: string;
  header?: ReactNode;
  /** Beneath the last card. */
  footer?: ReactNode;
  empty?: ReactElement;
  underFloatingButton?: boolean;
};

// FlashList draws only the rows in view, but lays out all that it is given. So it is given more as needed.
const FIRST_REACH = 200;
const REACH_GROWTH = 8;
// What FlashList draws beyond the screen on a phone. In a browser it would draw twice as much.
const DRAWN_AHEAD = 250;
const KEEP_OFFSET = { disabled: true };

/**
 * FlashList changes its own state while it renders, so a render that React drops leaves it pointing at rows that
 * its data lacks. No list may be part of a deferred render or a transition, and lint bars both.
 */
export function RecordList<Item>(props: Props<Item>): ReactElement {
  const { items, keyOf, rowFor, typeOf, startsCard, view, header, footer, empty, underFloatingButton } =
    props;
  const list = useRef<FlashListRef<Item>>(null);
  const [reach, setReach] = useState({ view, rows: FIRST_REACH });
  const rows = Math.min(items.length, reach.view === view ? reach.rows : FIRST_REACH);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [view]);

  const startAt = (index: number): string | boolean | undefined =>
    index === items.length || startsCard?.(items[index], index) || index === 0;

  function cellFor({ item, index }: { item: Item; index: number }): ReactElement {
    const start = startAt(index);
    return (
      <View style={[styles.gutters, !!start && index > 0 && styles.afterCard]}>
        {typeof start === 'string' && (
          <View style={styles.heading}>
            <Heading text={start} />
          </View>
        )}
        <View style={[styles.piece, !!start && styles.top, !!startAt(index + 1) && styles.bottom]}>
          <View style={!!start && underFirstDivider}>{rowFor(item, index)}</View>
        </View>
      </View>
    );
  }

  return (
    <FlashList
      ref={list}
      testID="list"
      tabIndex={0}
      data={items.slice(0, rows)}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={cellFor}
      drawDistance={DRAWN_AHEAD}
      onEndReached={() => rows < items.length && setReach({ view, rows: rows * REACH_GROWTH })}
      onEndReachedThreshold={4}
      ListHeaderComponent={header ? <View style={[styles.gutters, styles.header]}>{header}</View> : undefined}
      ListFooterComponent={footer ? <View style={[styles.gutters, styles.footer]}>{footer}</View> : undefined}
      ListEmptyComponent={empty && <View style={styles.gutters}>{empty}</View>}
      contentContainerStyle={underFloatingButton ? styles.clearOfButton : styles.content}
      maintainVisibleContentPosition={KEEP_OFFSET}
      renderScrollComponent={FormScroller}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.medium },
  clearOfButton: { paddingBottom: size.floating + space.large },
  gutters: { paddingHorizontal: space.gutter },
  header: { paddingBottom: space.small, gap: space.small },
  footer: { paddingTop: space.small, gap: space.small },
  afterCard: { paddingTop: space.small },
  heading: { paddingBottom: space.tight },
  piece: { backgroundColor: palette.card, overflow: 'hidden' },
  top: { borderTopLeftRadius: corner.card, borderTopRightRadius: corner.card },
  bottom: { borderBottomLeftRadius: corner.card, borderBottomRightRadius: corner.card, boxShadow: lift.card },
});
