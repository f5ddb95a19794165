import { useCallback, useMemo, useState } from 'react';
import { useTheme } from '../../../ui/theme/ThemeProvider';
import type { GridColumn } from './GridColumn';
import { CELL_PADDING, measureColumns, MIN_COLUMN_WIDTH, type ColumnLayout } from './gridLayout';
import type { GridRow } from './GridRow';

/** Shares of the viewport that the frozen column may take, so that the other columns stay reachable. */
const MAX_FITTED_FROZEN_SHARE = 0.45;
const MAX_RESIZED_FROZEN_SHARE = 0.75;
/** Columns that leave part of the viewport empty grow by at most this factor, so that a row stays easy to follow. */
const MAX_STRETCH_FACTOR = 1.6;

/** Widths in points, by column index. */
export type ColumnWidths = Record<number, number>;
export type ColumnResizeListener = (columnIndex: number, width: number) => void;

interface ColumnLayouts {
  /** The first visible column, or nothing. */
  frozenLayouts: ColumnLayout[];
  /** The other visible columns. `left` is measured from the end of the frozen column. */
  scrollingLayouts: ColumnLayout[];
  frozenWidth: number;
  scrollingWidth: number;
  resizeColumn: ColumnResizeListener;
}

/** Content widths only grow, so that paging, sorting and editing do not move the columns back and forth. */
function useContentWidths(columns: readonly GridColumn[], rows: readonly GridRow[]): number[] {
  const measuredWidths = useMemo(() => measureColumns(columns, rows), [columns, rows]);
  const [widest, setWidest] = useState({ columns, widths: measuredWidths });
  const previousWidths = widest.columns === columns ? widest.widths : [];
  if (measuredWidths.every((width, index) => width <= (previousWidths[index] ?? 0))) return widest.widths;

  const widths = measuredWidths.map((width, index) => Math.max(width, previousWidths[index] ?? 0));
  setWidest({ columns, widths });
  return widths;
}

export function useColumnLayouts(
  columns: readonly GridColumn[],
  rows: readonly GridRow[],
  hiddenColumnIndexes: readonly number[] | undefined,
  viewportWidth: number,
  initialWidths: ColumnWidths = {},
): ColumnLayouts {
  const { fontScale } = useTheme();
  const contentWidths = useContentWidths(columns, rows);
  const [resizedWidths, setResizedWidths] = useState(initialWidths);

  const resizeColumn = useCallback<ColumnResizeListener>((columnIndex, width) => {
    setResizedWidths((widths) => ({ ...widths, [columnIndex]: Math.round(width) }));
  }, []);

  return useMemo(() => {
    const fittedLayouts = columns
      .map((column, columnIndex) => {
        const fittedWidth = Math.ceil((contentWidths[columnIndex] ?? 0) * fontScale) + 2 * CELL_PADDING + 2;
        return { column, columnIndex, left: 0, width: Math.max(fittedWidth, MIN_COLUMN_WIDTH) };
      })
      .filter(({ columnIndex }) => !hiddenColumnIndexes?.includes(columnIndex));

    const totalFittedWidth = fittedLayouts.reduce((total, { width }) => total + width, 0);
    const stretchFactor = Math.min(Math.max(viewportWidth / totalFittedWidth, 1), MAX_STRETCH_FACTOR);
    const layouts = fittedLayouts.map((layout) => {
      const width = resizedWidths[layout.columnIndex] ?? Math.floor(layout.width * stretchFactor);
      return { ...layout, width: Math.max(width, MIN_COLUMN_WIDTH) };
    });

    const frozenLayouts = layouts.slice(0, 1).map((layout) => {
      const maxShare = layout.columnIndex in resizedWidths ? MAX_RESIZED_FROZEN_SHARE : MAX_FITTED_FROZEN_SHARE;
      const maxWidth = Math.floor(viewportWidth * (layouts.length === 1 ? 1 : maxShare));
      return { ...layout, width: Math.min(layout.width, maxWidth) };
    });
    const frozenWidth = frozenLayouts[0]?.width ?? 0;

    const scrollingLayouts: ColumnLayout[] = [];
    let left = 0;
    for (const layout of layouts.slice(1)) {
      scrollingLayouts.push({ ...layout, left });
      left += layout.width;
    }
    const scrollingWidth = Math.max(left, viewportWidth - frozenWidth);
    return { frozenLayouts, scrollingLayouts, frozenWidth, scrollingWidth, resizeColumn };
  }, [columns, contentWidths, fontScale, hiddenColumnIndexes, resizeColumn, resizedWidths, viewportWidth]);
}
