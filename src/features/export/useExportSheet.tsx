import { type ReactNode, useState } from 'react';
import type { SqlDialect } from '../../engines/sql/SqlDialect';
import { ExportSheet } from './ExportSheet';
import type { ExportSources } from './ExportSource';

interface ExportSheetControls {
  /** The sheet keeps `sources`, also when the data behind them is reloaded. */
  openExport: (sources: ExportSources) => void;
  exportSheet: ReactNode;
}

export function useExportSheet(name: string, dialect: SqlDialect | null = null): ExportSheetControls {
  const [sources, setSources] = useState<ExportSources | null>(null);
  return {
    openExport: setSources,
    exportSheet: sources && (
      <ExportSheet name={name} sources={sources} dialect={dialect} onClose={() => setSources(null)} />
    ),
  };
}
