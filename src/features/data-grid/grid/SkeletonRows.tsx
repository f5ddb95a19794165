import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Pulse } from '../../../ui/Pulse';
import { Skeleton } from '../../../ui/Skeleton';
import { CELL_PADDING, type ColumnLayout } from './gridLayout';
import { GridRowFrame } from './GridRowView';

const BAR_HEIGHT = 11;
const BAR_WIDTH_SHARES = [0.55, 0.8, 0.65, 0.9, 0.7];

interface SkeletonRowsProps {
  rowCount: number;
  rowHeight: number;
  layouts: ColumnLayout[];
}

export function SkeletonRows({ rowCount, rowHeight, layouts }: SkeletonRowsProps): ReactNode {
  return (
    <Pulse style={StyleSheet.absoluteFill}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <GridRowFrame key={rowIndex} rowIndex={rowIndex} height={rowHeight}>
          {layouts.map(({ columnIndex, left, width }) => (
            <Skeleton
              key={columnIndex}
              height={BAR_HEIGHT}
              width={
                (width - 2 * CELL_PADDING) *
                (BAR_WIDTH_SHARES[(rowIndex + 2 * columnIndex) % BAR_WIDTH_SHARES.length] ?? 1)
              }
              style={{
                position: 'absolute',
                top: (rowHeight - BAR_HEIGHT) / 2,
                left: left + CELL_PADDING,
                opacity: 1 - (0.8 * rowIndex) / rowCount,
              }}
            />
          ))}
        </GridRowFrame>
      ))}
    </Pulse>
  );
}
