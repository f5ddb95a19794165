import type { TFunction } from 'i18next';
import { hasErrorCode } from '../../errors/hasErrorCode';
import type { ImportReport } from './job/ImportReport';

function describeCommit(t: TFunction<'import'>, report: ImportReport, tableName: string): string {
  const divertedRowCount = report.validRowCount - report.insertedRowCount;
  const sentences = [
    report.failedRowCount > 0 && t('report.skippedMessage', { count: report.failedRowCount }),
    divertedRowCount > 0 && t('report.divertedMessage', { count: divertedRowCount }),
  ];
  return sentences.filter(Boolean).join(' ') || t('report.committedMessage', { tableName });
}

export function describeReport(
  t: TFunction<'import'>,
  report: ImportReport,
  tableName: string,
): { title: string; message: string } {
  switch (report.outcome) {
    case 'committed':
      return {
        title: t('report.committedTitle', { count: report.insertedRowCount }),
        message: describeCommit(t, report, tableName),
      };
    case 'partial':
      return {
        title: t('report.partialTitle'),
        message: t('report.partialMessage', { count: report.insertedRowCount }),
      };
    case 'unknown':
      return { title: t('report.unknownTitle'), message: t('report.unknownMessage') };
    case 'rolledBack': {
      const sentences = [
        report.error === null && t('report.rolledBackMessage', { count: report.failedRowCount }),
        t('report.unchanged'),
      ];
      const isCancelled = hasErrorCode(report.error, 'cancelled');
      return {
        title: t(isCancelled ? 'report.cancelledTitle' : 'report.rolledBackTitle'),
        message: sentences.filter(Boolean).join(' '),
      };
    }
  }
}
