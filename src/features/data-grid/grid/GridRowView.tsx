import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { createStyles } from '../../../ui/theme/createStyles';
import { GridCell } from './GridCell';
import type { ColumnLayout } from './gridLayout';
import { getCellStatus, type CellListener, type GridRow } from './GridRow';

interface GridRowFrameProps {
  rowIndex: number;
  height: number;
  children: ReactNode;
}

export function GridRowFrame({ rowIndex, height, children }: GridRowFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, rowIndex % 2 === 1 && styles.stripe, { top: rowIndex * height, height }]}>
      {children}
    </View>
  );
}

interface GridRowViewProps extends Omit<GridRowFrameProps, 'children'> {
  row: GridRow;
  layouts: ColumnLayout[];
  onCellPress?: CellListener;
  onCellLongPress?: CellListener;
}

/** Compares rows by content, because an edit creates new row objects for the whole page. */
function arePropsEqual({ row, ...props }: GridRowViewProps, { row: nextRow, ...nextProps }: GridRowViewProps): boolean {
  return (
    shallow(props, nextProps) &&
    row.status === nextRow.status &&
    shallow(row.cells, nextRow.cells) &&
    shallow(row.replacedCells, nextRow.replacedCells)
  );
}

/** The frozen or the scrolling part of a row. */
export const GridRowView = memo(function GridRowView({
  row,
  rowIndex,
  height,
  layouts,
  onCellPress,
  onCellLongPress,
}: GridRowViewProps): ReactNode {
  const { t } = useTranslation('dataGrid');
  return (
    <GridRowFrame rowIndex={rowIndex} height={height}>
      {layouts.map((layout) => {
        const status = getCellStatus(row, layout.columnIndex);
        return (
          <GridCell
            key={layout.columnIndex}
            cell={row.cells[layout.columnIndex]}
            status={status}
            statusLabel={status && t(`cellStatus.${status}`)}
            rowIndex={rowIndex}
            layout={layout}
            onPress={onCellPress}
            onLongPress={onCellLongPress}
          />
        );
      })}
    </GridRowFrame>
  );
}, arePropsEqual);

const useStyles = createStyles(({ colors }) => ({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  stripe: { backgroundColor: colors.stripe },
}));
