import CircleX from 'lucide-react-native/icons/circle-x';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExportRow } from '../../formats/export/RowWriter';
import { splitList } from '../../formats/splitRows';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { SEPARATOR_INSET } from '../../ui/Separator';
import type { ExportSource } from '../export/ExportSource';
import { PREVIEW_LINE_COUNT } from '../export/getExportPreview';
import { useExportSheet } from '../export/useExportSheet';
import { describeFailure } from './describeFailure';
import type { ImportReport, RowFailure } from './job/ImportReport';

const MAX_SHOWN_FAILURES = 100;

/** Streams the failures, because translating thousands of reasons at once would block the screen. */
function createFailureSource(t: TFunction<'import'>, failures: RowFailure[]): ExportSource {
  const convertFailure = (failure: RowFailure): ExportRow => [
    String(failure.lineNumber),
    failure.columnName,
    failure.value,
    describeFailure(t, failure),
  ];
  return {
    columns: (['line', 'column', 'value', 'reason'] as const).map((key) => ({
      name: t(`report.exportColumns.${key}`),
      typeName: '',
      category: key === 'line' ? 'integer' : 'text',
    })),
    rows: failures.slice(0, PREVIEW_LINE_COUNT).map(convertFailure),
    estimatedRowCount: failures.length,
    async streamRows(onRows) {
      for (const group of splitList(failures, MAX_SHOWN_FAILURES)) await onRows(group.map(convertFailure));
    },
  };
}

export function FailureSection({ report, tableName }: { report: ImportReport; tableName: string }): ReactNode {
  const { t } = useTranslation('import');
  const { openExport, exportSheet } = useExportSheet(`${tableName}-failed-rows`);
  const { failures, failedRowCount } = report;

  return (
    <Section
      label={t('report.failedRows')}
      action={{ label: t('report.export'), onPress: () => openExport({ result: createFailureSource(t, failures) }) }}
      footer={
        failedRowCount > MAX_SHOWN_FAILURES
          ? t('report.moreFailures', { shownCount: MAX_SHOWN_FAILURES, listedCount: failures.length })
          : undefined
      }
    >
      <Card separatorInset={SEPARATOR_INSET.icon}>
        {failures.slice(0, MAX_SHOWN_FAILURES).map((failure) => {
          const { lineNumber, columnName } = failure;
          return (
            <ListRow
              key={lineNumber}
              icon={CircleX}
              iconColor="danger"
              title={
                columnName === null
                  ? t('report.line', { lineNumber })
                  : t('report.lineAndColumn', { lineNumber, columnName })
              }
              subtitle={describeFailure(t, failure)}
            />
          );
        })}
      </Card>
      {exportSheet}
    </Section>
  );
}
