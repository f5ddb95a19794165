import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Cell } from '../../../../modules/database-driver/src';
import { TONE_COLORS } from '../../../ui/theme/colors';
import { createStyles } from '../../../ui/theme/createStyles';
import { CellText, getCellLabel, isNumericCell } from './CellText';
import { CELL_PADDING, type ColumnLayout } from './gridLayout';
import { STATUS_TONES, type CellListener, type CellStatus } from './GridRow';

/** Keeps a cell from flashing at the start of each scroll. */
const PRESS_DELAY_MS = 80;

interface GridCellProps {
  cell: Cell | undefined;
  status: CellStatus | undefined;
  statusLabel: string | undefined;
  rowIndex: number;
  layout: ColumnLayout;
  onPress?: CellListener;
  onLongPress?: CellListener;
}

export const GridCell = memo(function GridCell({
  cell,
  status,
  statusLabel,
  rowIndex,
  layout: { column, columnIndex, left, width },
  onPress,
  onLongPress,
}: GridCellProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={`${column.name}: ${getCellLabel(cell)}`}
      aria-valuetext={statusLabel}
      testID={`cell-${rowIndex}-${column.name}`}
      unstable_pressDelay={PRESS_DELAY_MS}
      style={({ pressed }) => [
        styles.cell,
        { left, width },
        isNumericCell(cell, column.category) && styles.numeric,
        status && styles[status],
        pressed && styles.pressed,
      ]}
      onPress={() => onPress?.(rowIndex, columnIndex)}
      onLongPress={() => onLongPress?.(rowIndex, columnIndex)}
    >
      {status === 'edited' && <View style={styles.editMark} />}
      {(cell !== undefined || status === 'inserted') && (
        <CellText
          cell={cell}
          category={column.category}
          color={status && TONE_COLORS[STATUS_TONES[status]].foreground}
          isStruckOut={status === 'deleted'}
        />
      )}
    </Pressable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  cell: { position: 'absolute', top: 0, bottom: 0, flexDirection: 'row', paddingHorizontal: CELL_PADDING },
  numeric: { justifyContent: 'flex-end' },
  edited: { backgroundColor: colors.warningSoft },
  inserted: { backgroundColor: colors.successSoft },
  deleted: { backgroundColor: colors.dangerSoft },
  pressed: { backgroundColor: colors.accentSoft },
  editMark: {
    position: 'absolute',
    top: 5,
    left: 5,
    width: 5,
    height: 5,
    borderRadius: 3,
    backgroundColor: colors.warning,
  },
}));
