import {
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useContentWidth, useDisplay } from '@/hooks/useDisplay';
import { spacing } from '@/styles/tokens';

import { layoutStyles } from '../layoutStyles';
import { GridCell } from './GridCell';
import { buildGridRows, getGridMetrics, GRID_GAP, type GridRow } from './gridLayout';
import type { GridSection, SelectItem } from './gridTypes';
import { HeadingRow } from './HeadingRow';

/** A heading and one row of cards; the rest of the viewport mounts after the first layout. */
const INITIAL_ROW_COUNT = 2;

/** In viewport heights: the viewport, one above it and one below it. */
const WINDOW_SIZE = 3;

export interface CardGridHandle {
  /** Animated. `useScrollToTop` calls it on a second tab press. */
  scrollToTop(): void;
  jumpToTop(): void;
  jumpToSection(sectionKey: string): void;
}

export interface CardGridProps {
  /** Compared by reference: pass a memoized value. */
  sections: GridSection[];
  /** Compared by reference, like `sections`. */
  onSelect: SelectItem;
  header?: ReactNode;
  footer?: ReactElement;
  /** Replaces the rows if no section has an item. */
  emptyState?: ReactElement;
  ref?: Ref<CardGridHandle>;
}

/** A virtualized grid of cards and silhouettes under section headings. */
export function CardGrid(props: CardGridProps): ReactElement {
  const { sections, onSelect, header, footer, emptyState, ref } = props;
  const { fontScale, isLargeText, isReducedMotion } = useDisplay();
  const contentWidth = useContentWidth();
  const listRef = useRef<FlatList<GridRow>>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const metrics = useMemo(
    () => getGridMetrics(contentWidth, { fontScale, isLargeText }),
    [contentWidth, fontScale, isLargeText],
  );
  const rows = useMemo(() => buildGridRows(sections, metrics), [sections, metrics]);

  useImperativeHandle(ref, () => ({
    scrollToTop: () => listRef.current?.scrollToOffset({ offset: 0, animated: !isReducedMotion }),
    jumpToTop: () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
    jumpToSection(sectionKey) {
      const index = rows.findIndex(({ key }) => key === sectionKey);
      listRef.current?.scrollToIndex({ index, animated: false });
    },
  }));

  const renderRow = useCallback(
    ({ item: row }: { item: GridRow }) => (
      <View style={[styles.row, { height: row.height }]}>
        {'heading' in row ? (
          <HeadingRow {...row.heading} />
        ) : (
          row.items.map((item) => (
            <GridCell
              key={item.card.id}
              item={item}
              width={metrics.cardWidth}
              onSelect={onSelect}
            />
          ))
        )}
      </View>
    ),
    [metrics, onSelect],
  );

  return (
    <FlatList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      getItemLayout={(_, index) => ({
        index,
        length: rows[index].height,
        offset: headerHeight + rows[index].offset,
      })}
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={1}
      windowSize={WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
          {header}
        </View>
      }
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      style={layoutStyles.fill}
      contentContainerStyle={[layoutStyles.column, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  row: { flexDirection: 'row', gap: GRID_GAP },
});
