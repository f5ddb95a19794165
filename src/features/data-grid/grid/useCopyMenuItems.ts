import Braces from 'lucide-react-native/icons/braces';
import Copy from 'lucide-react-native/icons/copy';
import Rows3 from 'lucide-react-native/icons/rows-3';
import { useTranslation } from 'react-i18next';
import { getCellText } from '../../../encoding/cells';
import { formatRows } from '../../../formats/export/exportFormats';
import type { MenuItem } from '../../../ui/MenuSheet';
import { useCopyToClipboard } from '../../../ui/useCopyToClipboard';
import { getExportLayout } from '../../export/ExportSource';
import type { GridColumn } from './GridColumn';
import type { GridRow } from './GridRow';

interface CopyMenuItems {
  getCopyCellItem(row: GridRow, columnIndex: number): MenuItem;
  listCopyRowItems(row: GridRow): MenuItem[];
}

/** The copied text has the complete values. A cell that takes its column's default has no value to copy yet. */
export function useCopyMenuItems(columns: readonly GridColumn[]): CopyMenuItems {
  const { t } = useTranslation('dataGrid');
  const copyToClipboard = useCopyToClipboard();

  function copyRow(row: GridRow, format: 'json' | 'csv'): void {
    const copiedColumns = columns.filter((_column, index) => row.cells[index] !== undefined);
    const rows = [row.cells.filter((cell) => cell !== undefined)];
    copyToClipboard(formatRows(format, getExportLayout('row', { columns: copiedColumns, rows }, null), rows));
  }

  return {
    getCopyCellItem: (row, columnIndex) => ({
      label: t('copy.cell'),
      icon: Copy,
      isDisabled: row.cells[columnIndex] === undefined,
      onPress: () => copyToClipboard(getCellText(row.cells[columnIndex] ?? 'NULL')),
    }),
    listCopyRowItems: (row) => [
      { label: t('copy.rowAsJson'), icon: Braces, onPress: () => copyRow(row, 'json') },
      { label: t('copy.rowAsCsv'), icon: Rows3, onPress: () => copyRow(row, 'csv') },
    ],
  };
}
