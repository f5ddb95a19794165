import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Rows3 from 'lucide-react-native/icons/rows-3';
import Table2 from 'lucide-react-native/icons/table-2';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../ui/Chip';
import { MenuSheet } from '../../../ui/MenuSheet';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { RowSheet } from '../row-sheet/RowSheet';
import { DataGrid, type DataGridProps } from './DataGrid';
import type { GridRow } from './GridRow';
import { RowCards } from './RowCards';
import { useCellSelection } from './useCellSelection';
import { useCopyMenuItems } from './useCopyMenuItems';

interface ResultGridProps extends Pick<DataGridProps, 'columns' | 'emptyState'> {
  rows: readonly GridRow['cells'][];
}

/** A read-only grid with a row sheet, a copy menu, and a header menu for hidden columns and the card layout. */
export function ResultGrid({ columns, rows: resultRows, emptyState }: ResultGridProps): ReactNode {
  const { t } = useTranslation('dataGrid');
  const rows = useMemo(() => resultRows.map((cells) => ({ cells })), [resultRows]);
  const { getCopyCellItem, listCopyRowItems } = useCopyMenuItems(columns);
  const sheet = useCellSelection(rows.length);
  const menu = useCellSelection(rows.length);
  const menuRow = rows[menu.position?.rowIndex ?? -1];
  const [menuColumnIndex, setMenuColumnIndex] = useState<number | null>(null);
  const [hiddenColumnIndexes, setHiddenColumnIndexes] = useState<number[]>([]);
  const [hasCards, setHasCards] = useState(false);
  const hasHiddenColumns = hiddenColumnIndexes.length > 0;
  const Rows = hasCards ? RowCards : DataGrid;

  return (
    <>
      {(hasCards || hasHiddenColumns) && (
        <View style={styles.chips}>
          {hasCards && <Chip label={t('layout.showGrid')} icon={Table2} onPress={() => setHasCards(false)} />}
          {hasHiddenColumns && (
            <Chip label={t('grid.showHiddenColumns')} icon={Eye} onPress={() => setHiddenColumnIndexes([])} />
          )}
        </View>
      )}
      <Rows
        columns={columns}
        rows={rows}
        hiddenColumnIndexes={hiddenColumnIndexes}
        emptyState={emptyState}
        onHeaderPress={setMenuColumnIndex}
        onCellPress={sheet.selectCell}
        onCellLongPress={menu.selectCell}
      />
      {sheet.position && (
        <RowSheet
          columns={columns}
          rows={rows}
          position={sheet.position}
          onNavigate={sheet.selectCell}
          onFieldLongPress={menu.selectCell}
          onClose={sheet.clearSelection}
        />
      )}
      {menu.position && menuRow && (
        <MenuSheet
          title={columns[menu.position.columnIndex]?.name ?? ''}
          items={[getCopyCellItem(menuRow, menu.position.columnIndex), ...listCopyRowItems(menuRow)]}
          onClose={menu.clearSelection}
        />
      )}
      {menuColumnIndex !== null && (
        <MenuSheet
          title={columns[menuColumnIndex]?.name ?? ''}
          items={[
            columns.length - hiddenColumnIndexes.length > 1 && {
              label: t('table.hideColumn'),
              icon: EyeOff,
              onPress: () => setHiddenColumnIndexes([...hiddenColumnIndexes, menuColumnIndex]),
            },
            { label: t('layout.showCards'), icon: Rows3, onPress: () => setHasCards(true) },
          ]}
          onClose={() => setMenuColumnIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
});
