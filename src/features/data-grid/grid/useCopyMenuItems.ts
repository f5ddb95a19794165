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

/** The copied text always has the complete values. */
export function useCopyMenuItems(columns: readonly GridColumn[]): CopyMenuItems {
  const { t } = useTranslation('dataGrid');
  const copyToClipboard = useCopyToClipboard();

  function copyRow(row: GridRow, format: 'json' | 'csv'): void {
    const rows = [row.cells.map((cell) => cell ?? null)];
    copyToClipboard(formatRows(format, getExportLayout('row', { columns, rows }, null), rows));
  }

  return {
    getCopyCellItem: (row, columnIndex) => ({
      label: t('copy.cell'),
      icon: Copy,
      onPress: () => copyToClipboard(getCellText(row.cells[columnIndex] ?? 'NULL')),
    }),
    listCopyRowItems: (row) => [
      { label: t('copy.rowAsJson'), icon: Braces, onPress: () => copyRow(row, 'json') },
      { label: t('copy.rowAsCsv'), icon: Rows3, onPress: () => copyRow(row, 'csv') },
    ],
  };
}
