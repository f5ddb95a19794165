import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExportSource } from '../export/ExportSource';
import { useExportSheet } from '../export/useExportSheet';

interface ExportAction {
  exportAction: { label: string; onPress: () => void };
  exportSheet: ReactNode;
}

export function useExportAction(name: string, createSource: () => ExportSource): ExportAction {
  const { t } = useTranslation('export');
  const { openExport, exportSheet } = useExportSheet(name);
  return {
    exportAction: { label: t('title'), onPress: () => openExport({ table: createSource() }) },
    exportSheet,
  };
}
