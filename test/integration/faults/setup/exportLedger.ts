import type { ExportSource } from '../../../../src/features/export/ExportSource';
import { runExport } from '../../../../src/features/export/runExport';
import type { FileLocation, FileStore } from '../../../../src/services/FileStore';

export const LEDGER_EXPORT_LOCATION: FileLocation = { directory: 'cache', path: 'shared/exports/ledger.csv' };

export async function exportLedger(files: FileStore, source: ExportSource): Promise<void> {
  const { signal } = new AbortController();
  await runExport(files, { name: 'ledger', source, dialect: null, format: 'csv', formulaHandling: 'ask', signal });
}
