import { FlashList } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardItem } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { Sheet } from '../../../ui/Sheet';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import type { GridColumn } from '../grid/GridColumn';
import type { CellListener, CellPosition, GridRow } from '../grid/GridRow';
import { ValueSheet } from '../viewers/ValueSheet';
import { FieldRow, type FieldActions } from './FieldRow';

/** This many fields fit on the smallest phone, so the list does not scroll to them. */
const INITIALLY_VISIBLE_FIELD_COUNT = 7;

interface RowSheetProps {
  columns: readonly GridColumn[];
  rows: readonly GridRow[];
  /** The row to show, and the field to scroll to. */
  position: CellPosition;
  header?: ReactNode;
  /** Content under the fields. */
  children?: ReactNode;
  getFieldActions?: (columnIndex: number) => FieldActions;
  onNavigate: CellListener;
  onFieldLongPress: CellListener;
  onClose: () => void;
}

export function RowSheet({
  columns,
  rows,
  position: { rowIndex, columnIndex },
  header,
  children,
  getFieldActions,
  onNavigate,
  onFieldLongPress,
  onClose,
}: RowSheetProps): ReactNode {
  const { t } = useTranslation('dataGrid');
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const row = rows[rowIndex];
  if (!row) return null;
  const viewedCell = row.cells[viewedIndex ?? -1] ?? null;

  function showRow(nextRowIndex: number): void {
    setViewedIndex(null);
    onNavigate(nextRowIndex, columnIndex);
  }

  return (
    <Sheet
      title={t('row.title', { position: rowIndex + 1, total: rows.length })}
      layout="fill"
      closeButton="done"
      leading={
        <>
          <IconButton
            icon={ChevronUp}
            label={t('row.previous')}
            isDisabled={rowIndex === 0}
            onPress={() => showRow(rowIndex - 1)}
          />
          <IconButton
            icon={ChevronDown}
            label={t('row.next')}
            isDisabled={rowIndex === rows.length - 1}
            onPress={() => showRow(rowIndex + 1)}
          />
        </>
      }
      onClose={onClose}
    >
      {header ? <View style={styles.header}>{header}</View> : null}
      <FlashList
        data={columns}
        initialScrollIndex={columnIndex < INITIALLY_VISIBLE_FIELD_COUNT ? undefined : columnIndex - 1}
        contentContainerStyle={styles.content}
        ListFooterComponent={<View style={styles.footer}>{children}</View>}
        renderItem={({ item: column, index }) => (
          <CardItem isFirst={index === 0} isLast={index === columns.length - 1}>
            <FieldRow
              column={column}
              columnIndex={index}
              row={row}
              onView={() => setViewedIndex(index)}
              onLongPress={() => onFieldLongPress(rowIndex, index)}
              {...getFieldActions?.(index)}
            />
          </CardItem>
        )}
      />
      {viewedCell !== null && (
        <ValueSheet
          title={columns[viewedIndex ?? -1]?.name ?? ''}
          cell={viewedCell}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
  content: { paddingHorizontal: SCREEN_MARGIN },
  footer: { gap: 16, paddingVertical: 16 },
});
