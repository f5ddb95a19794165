import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isNumericCategory } from '../../../engines/sql/catalog/catalogLookup';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import type { GridSort } from './GridColumn';
import { CELL_PADDING, type ColumnLayout } from './gridLayout';
import { KeyMark } from './KeyMark';
import { ResizeHandle } from './ResizeHandle';
import type { ColumnResizeListener } from './useColumnLayouts';

export interface GridHeaderProps {
  sort?: GridSort | null;
  onHeaderPress?: (columnIndex: number) => void;
  onHeaderLongPress?: (columnIndex: number) => void;
  onColumnResizeEnd?: ColumnResizeListener;
}

function HeaderCell({
  layout,
  sort,
  onHeaderPress,
  onHeaderLongPress,
}: GridHeaderProps & { layout: ColumnLayout }): ReactNode {
  const { t } = useTranslation('dataGrid');
  const { column, columnIndex, left, width } = layout;
  const direction = sort?.columnIndex === columnIndex ? sort.direction : null;
  const typeName = column.shortTypeName ?? column.typeName;
  const details = [
    typeName,
    column.isPrimaryKey && t('grid.primaryKey'),
    column.isForeignKey && t('grid.foreignKey'),
    direction && t(`grid.sorted.${direction}`),
  ];
  return (
    <Touchable
      role={onHeaderPress ? 'button' : 'columnheader'}
      label={column.name}
      aria-valuetext={details.filter(Boolean).join(', ')}
      testID={`column-header-${column.name}`}
      feedback="highlight"
      style={[styles.cell, { left, width }, isNumericCategory(column.category ?? 'other') && styles.numeric]}
      onPress={() => onHeaderPress?.(columnIndex)}
      onLongPress={onHeaderLongPress && (() => onHeaderLongPress(columnIndex))}
    >
      <View style={styles.nameLine}>
        <KeyMark column={column} />
        <Text variant="label" numberOfLines={1} style={styles.name}>
          {column.name}
        </Text>
        {direction && <Icon icon={direction === 'asc' ? ArrowUp : ArrowDown} size={13} />}
      </View>
      {typeName !== '' && (
        <Text variant="monoSmall" color="textMuted" numberOfLines={1}>
          {typeName}
        </Text>
      )}
    </Touchable>
  );
}

interface HeaderCellsProps extends GridHeaderProps {
  layouts: ColumnLayout[];
  onResize: ColumnResizeListener;
}

export const HeaderCells = memo(function HeaderCells({
  layouts,
  onResize,
  onColumnResizeEnd,
  ...headerProps
}: HeaderCellsProps): ReactNode {
  return (
    <>
      {layouts.map((layout) => (
        <HeaderCell key={layout.columnIndex} layout={layout} {...headerProps} />
      ))}
      {layouts.map((layout) => (
        <ResizeHandle key={layout.columnIndex} layout={layout} onResize={onResize} onResizeEnd={onColumnResizeEnd} />
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  cell: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingHorizontal: CELL_PADDING,
  },
  numeric: { alignItems: 'flex-end' },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: 3, maxWidth: '100%' },
  name: { flexShrink: 1 },
});
