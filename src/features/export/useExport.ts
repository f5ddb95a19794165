import { useState } from 'react';
import { EXPORT_FORMATS } from '../../formats/export/exportFormats';
import { useServices } from '../../services/ServicesContext';
import { type ExportRequest, FormulaFoundError, runExport } from './runExport';
import { useRowTask } from './useRowTask';

interface ExportState {
  /** The rows written so far, or null when no export is running. */
  rowCount: number | null;
  error: unknown;
  /** The cell that the user has to decide about. */
  formulaText: string | null;
  startExport: (request: Omit<ExportRequest, 'signal' | 'onProgress'>) => Promise<void>;
  cancelExport: () => void;
}

/** Writes an export file and opens the share sheet with it. */
export function useExport(onShared: () => void): ExportState {
  const services = useServices();
  const { rowCount, runTask, cancelTask } = useRowTask();
  const [failure, setFailure] = useState<unknown>(null);

  const startExport: ExportState['startExport'] = (request) =>
    runTask(async (controls) => {
      setFailure(null);
      try {
        const location = await runExport(services.files, { ...request, ...controls });
        await services.shareSheet.shareFile(location, EXPORT_FORMATS[request.format].mimeType);
        onShared();
      } catch (error) {
        if (controls.signal.aborted) return;
        if (!(error instanceof FormulaFoundError)) services.playHaptic('error');
        setFailure(error);
      }
    });

  function cancelExport(): void {
    cancelTask();
    setFailure(null);
  }

  const isFormula = failure instanceof FormulaFoundError;
  return {
    rowCount,
    error: isFormula ? null : failure,
    formulaText: isFormula ? failure.cellText : null,
    startExport,
    cancelExport,
  };
}
