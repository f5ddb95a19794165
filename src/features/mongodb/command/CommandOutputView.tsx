import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CommandResult } from '../../../engines/mongodb/MongodbExecutor';
import { useFormatters } from '../../../i18n/useFormatters';
import { EmptyState } from '../../../ui/EmptyState';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import type { RowLayout } from '../../data-grid/filter/FilterBar';
import { useExportSheet } from '../../export/useExportSheet';
import type { OutputViewProps } from '../../query-editor/EditorFamily';
import { ResultBar } from '../../query-editor/run/ResultBar';
import { createDocumentSource } from '../documents/createDocumentSource';
import { DocumentBrowser } from '../documents/DocumentBrowser';

const LAYOUTS = ['cards', 'grid'] as const;

export function CommandOutputView({ output, run }: OutputViewProps<CommandResult>): ReactNode {
  const { documents, isCursor, isTruncated } = output;
  const { t } = useTranslation(['mongodb', 'dataGrid', 'editor', 'errors']);
  const { formatDuration } = useFormatters();
  const [layout, setLayout] = useState<RowLayout>('cards');
  const { openExport, exportSheet } = useExportSheet('result');
  const hasDocuments = documents.length > 0;
  const effect = isCursor ? t('command.documentCount', { count: documents.length }) : t('editor:result.done');
  const exportDocuments = (): void => openExport({ result: createDocumentSource(documents, { isTruncated }) });

  return (
    <>
      <ResultBar
        summary={`${effect} · ${formatDuration(run.durationMs)}`}
        isTruncated={isTruncated}
        onExport={hasDocuments ? exportDocuments : undefined}
      >
        {isCursor && hasDocuments && (
          <SegmentedControl
            shouldFitContent
            label={t('dataGrid:layout.label')}
            options={LAYOUTS.map((value) => ({ value, label: t(`dataGrid:layout.${value}`) }))}
            value={layout}
            onChange={setLayout}
          />
        )}
      </ResultBar>
      {hasDocuments ? (
        <DocumentBrowser
          documents={documents}
          layout={layout}
          fallbackTitle={isCursor ? undefined : t('command.reply')}
        />
      ) : (
        <EmptyState
          icon={SearchX}
          title={t('command.emptyTitle')}
          message={t(isTruncated ? 'errors:rowTooLarge' : 'command.emptyMessage')}
        />
      )}
      {exportSheet}
    </>
  );
}
