import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { scrollTo, useAnimatedRef, useAnimatedScrollHandler } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../../services/ServicesContext';
import { createStyles } from '../../../ui/theme/createStyles';
import { useTheme } from '../../../ui/theme/ThemeProvider';
import type { GridColumn } from './GridColumn';
import { getMountedColumns, getMountedRows, getRowHeight, type ColumnLayout } from './gridLayout';
import type { CellListener, GridRow } from './GridRow';
import { GridRowView } from './GridRowView';
import { HeaderCells, type GridHeaderProps } from './HeaderCells';
import { SkeletonRows } from './SkeletonRows';
import { type ColumnWidths, useColumnLayouts } from './useColumnLayouts';
import { useMountedRange } from './useMountedRange';

/** `columns`, `rows` and the cell listeners must keep their identity between renders, or every cell renders again. */
export interface DataGridProps extends GridHeaderProps {
  columns: readonly GridColumn[];
  rows: readonly GridRow[];
  hiddenColumnIndexes?: readonly number[];
  /** The other columns are fitted to their content. */
  initialColumnWidths?: ColumnWidths;
  /** Shows skeleton rows in place of `rows`. */
  isLoading?: boolean;
  /** Is shown under the header when there are no rows. */
  emptyState?: ReactNode;
  /** A change scrolls back to the first row. */
  pageKey?: string;
  isRefreshing?: boolean;
  onRefresh?: () => void;
  onCellPress?: CellListener;
  onCellLongPress?: CellListener;
}

/**
 * A table that mounts only the rows and columns near the viewport. One vertical scroll view holds the frozen column and
 * a horizontal scroll view of the other columns, so the platform keeps them aligned. The header follows on the UI thread.
 */
export function DataGrid({
  columns,
  rows,
  hiddenColumnIndexes,
  initialColumnWidths,
  isLoading = false,
  emptyState,
  pageKey,
  isRefreshing = false,
  onRefresh,
  onCellPress,
  onCellLongPress,
  ...headerProps
}: DataGridProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const services = useServices();
  const { colors, fontScale } = useTheme();
  const window = useWindowDimensions();
  const [viewport, setViewport] = useState({ width: window.width, height: window.height });
  const { frozenLayouts, scrollingLayouts, frozenWidth, scrollingWidth, resizeColumn } = useColumnLayouts(
    columns,
    rows,
    hiddenColumnIndexes,
    viewport.width,
    initialColumnWidths,
  );

  const rowHeight = getRowHeight(fontScale);
  const rowCount = isLoading ? Math.ceil(viewport.height / rowHeight) : rows.length;
  const scrollingViewportWidth = viewport.width - frozenWidth;
  const [rowRange, handleScrollY] = useMountedRange(
    (offset) => getMountedRows(offset, viewport.height, rowHeight),
    rowCount * rowHeight - viewport.height,
  );
  const [columnRange, handleScrollX] = useMountedRange(
    (offset) => getMountedColumns(offset, scrollingViewportWidth, scrollingLayouts),
    scrollingWidth - scrollingViewportWidth,
  );
  const mountedLayouts = useMemo(
    () => scrollingLayouts.slice(columnRange.start, columnRange.end),
    [scrollingLayouts, columnRange.start, columnRange.end],
  );

  const verticalScrollRef = useRef<ScrollView>(null);
  const headerScrollRef = useAnimatedRef<Animated.ScrollView>();
  const handleBodyScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollTo(headerScrollRef, contentOffset.x, 0, false);
    scheduleOnRN(handleScrollX, contentOffset.x);
  });
  useEffect(() => verticalScrollRef.current?.scrollTo({ y: 0, animated: false }), [pageKey]);

  const handleCellLongPress = useCallback<CellListener>(
    (rowIndex, columnIndex) => {
      if (!onCellLongPress) return;
      services.playHaptic('longPress');
      onCellLongPress(rowIndex, columnIndex);
    },
    [onCellLongPress, services],
  );

  function renderRows(layouts: ColumnLayout[]): ReactNode {
    if (isLoading) return <SkeletonRows rowCount={rowCount} rowHeight={rowHeight} layouts={layouts} />;
    return rows
      .slice(rowRange.start, rowRange.end)
      .map((row, index) => (
        <GridRowView
          key={rowRange.start + index}
          row={row}
          rowIndex={rowRange.start + index}
          height={rowHeight}
          layouts={layouts}
          onCellPress={onCellPress}
          onCellLongPress={handleCellLongPress}
        />
      ));
  }

  return (
    <View testID="data-grid" aria-busy={isLoading} style={styles.grid}>
      <View style={styles.header}>
        <View style={[styles.frozenColumn, { width: frozenWidth }]}>
          <HeaderCells layouts={frozenLayouts} onResize={resizeColumn} {...headerProps} />
        </View>
        <Animated.ScrollView
          ref={headerScrollRef}
          horizontal
          scrollEnabled={false}
          scrollsToTop={false}
          showsHorizontalScrollIndicator={false}
        >
          <View style={{ width: scrollingWidth }}>
            <HeaderCells layouts={mountedLayouts} onResize={resizeColumn} {...headerProps} />
          </View>
        </Animated.ScrollView>
      </View>
      <ScrollView
        ref={verticalScrollRef}
        testID="data-grid-rows"
        nestedScrollEnabled
        scrollEventThrottle={16}
        contentContainerStyle={styles.content}
        refreshControl={
          onRefresh && <RefreshControl refreshing={isRefreshing} tintColor={colors.textMuted} onRefresh={onRefresh} />
        }
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setViewport(layout)}
        onScroll={({ nativeEvent }) => handleScrollY(nativeEvent.contentOffset.y)}
      >
        <View
          accessible={isLoading}
          aria-label={isLoading ? t('loading') : undefined}
          style={[styles.body, rowCount > 0 && styles.filledBody, { height: rowCount * rowHeight }]}
        >
          <View style={[styles.frozenColumn, { width: frozenWidth }]}>{renderRows(frozenLayouts)}</View>
          <Animated.ScrollView
            testID="data-grid-columns"
            horizontal
            bounces={false}
            overScrollMode="never"
            scrollsToTop={false}
            showsHorizontalScrollIndicator={false}
            onScroll={handleBodyScroll}
          >
            <View style={{ width: scrollingWidth }}>{renderRows(mountedLayouts)}</View>
          </Animated.ScrollView>
        </View>
        {rowCount === 0 && emptyState}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors, fontScale }) => ({
  grid: { flex: 1, backgroundColor: colors.surface },
  header: {
    flexDirection: 'row',
    height: Math.round(32 * fontScale) + 14,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  frozenColumn: { zIndex: 1, borderRightWidth: 1, borderRightColor: colors.border },
  content: { flexGrow: 1 },
  body: { flexDirection: 'row' },
  // A swipe under the last row also scrolls the columns.
  filledBody: { flexGrow: 1 },
}));
