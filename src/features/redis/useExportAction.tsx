import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportSheet } from '../export/ExportSheet';
import type { ExportSource, ExportSources } from '../export/ExportSource';

interface ExportAction {
  exportAction: { label: string; onPress: () => void };
  exportSheet: ReactNode;
}

export function useExportAction(name: string, createSource: () => ExportSource): ExportAction {
  const { t } = useTranslation('export');
  const [sources, setSources] = useState<ExportSources | null>(null);
  return {
    exportAction: { label: t('title'), onPress: () => setSources({ table: createSource() }) },
    exportSheet: sources && (
      <ExportSheet name={name} sources={sources} dialect={null} onClose={() => setSources(null)} />
    ),
  };
}
