import Scissors from 'lucide-react-native/icons/scissors';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SqlDialect } from '../../engines/sql/SqlDialect';
import type { ExportFormat } from '../../formats/export/exportFormats';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { CodeBlock } from '../../ui/CodeBlock';
import type { CodeSpan } from '../../ui/CodeText';
import { ErrorBanner } from '../../ui/ErrorBanner';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Sheet } from '../../ui/Sheet';
import {
  EXPORT_SCOPES,
  type ExportScope,
  type ExportSource,
  type ExportSources,
  getExportLayout,
  getFormatSource,
} from './ExportSource';
import { FormatPicker } from './FormatPicker';
import { FormulaSheet } from './FormulaSheet';
import { getExportPreview, PREVIEW_LINE_COUNT } from './getExportPreview';
import { RowProgress } from './RowProgress';
import type { ExportRequest } from './runExport';
import { useExport } from './useExport';

const EMPTY_SOURCE: ExportSource = { columns: [], rows: [] };

interface ExportSheetProps {
  /** The base of the file name, and the table of SQL output. */
  name: string;
  sources: ExportSources;
  /** Null for an engine without SQL, which hides that format. */
  dialect: SqlDialect | null;
  onClose: () => void;
}

/** Always has the same number of lines, so that the format tiles stay where they are when one is pressed. */
function ExportPreview({
  name,
  source,
  dialect,
  format,
}: Pick<ExportRequest, 'name' | 'source' | 'dialect' | 'format'>): ReactNode {
  const spans = useMemo(() => {
    const lines = getExportPreview(format, getExportLayout(name, source, dialect), source.rows);
    return Array.from({ length: PREVIEW_LINE_COUNT }, (_, index): CodeSpan => ({
      text: `${index > 0 ? '\n' : ''}${lines[index]?.text ?? ' '}`,
      color: lines[index]?.isHeader ? 'textMuted' : undefined,
    }));
  }, [name, source, dialect, format]);
  return <CodeBlock code={spans} shouldWrap={false} />;
}

/** Mount it to open it. Unmounting cancels a running export. */
export function ExportSheet({ name, sources, dialect, onClose }: ExportSheetProps): ReactNode {
  const { t } = useTranslation('export');
  const scopes = EXPORT_SCOPES.filter((candidate) => sources[candidate]);
  const [scope, setScope] = useState<ExportScope>(scopes[0] ?? 'result');
  const [format, setFormat] = useState<ExportFormat>('csv');
  const { rowCount, error, formulaText, startExport, cancelExport } = useExport(onClose);
  const source = getFormatSource(sources[scope] ?? EMPTY_SOURCE, format);
  const selection = { name, source, dialect, format };
  const isRunning = rowCount !== null;
  const hasRoundedColumn =
    scope === 'result' && source.columns.some(({ typeName }) => dialect?.export?.roundedTypeNames.includes(typeName));

  const footer = isRunning ? (
    <>
      <RowProgress
        label={t('progress', { count: rowCount })}
        rowCount={rowCount}
        totalRowCount={source.streamRows ? source.estimatedRowCount : source.rows.length}
      />
      <Button label={t('cancelExport')} variant="secondary" onPress={cancelExport} />
    </>
  ) : (
    <>
      {error !== null && <ErrorBanner title={t('failed')} error={error} />}
      <Button
        label={source.streamRows ? t('exportAll') : t('exportRows', { count: source.rows.length })}
        icon={Share}
        onPress={() => startExport({ ...selection, formulaHandling: 'ask' })}
      />
    </>
  );

  return (
    <>
      <Sheet title={t('title')} closeButton="cancel" isDismissible={!isRunning} footer={footer} onClose={onClose}>
        <Section label={t('format')}>
          <FormatPicker value={format} hasSqlFormat={dialect !== null} isDisabled={isRunning} onChange={setFormat} />
        </Section>
        {(scopes.length > 1 || source.isFiltered) && (
          <Section label={t('scope')} footer={t(source.isFiltered ? 'filterApplies' : 'noFilterApplies')}>
            <SegmentedControl
              label={t('scope')}
              options={scopes.map((value) => ({
                value,
                label: sources[value]?.label ?? t(`scopes.${value}`),
                isDisabled: isRunning && value !== scope,
              }))}
              value={scope}
              onChange={setScope}
            />
          </Section>
        )}
        {source.isTruncated && (
          <Banner
            tone="warning"
            icon={Scissors}
            title={t('truncated.title')}
            message={t('truncated.message', { count: source.rows.length })}
          />
        )}
        {hasRoundedColumn && (
          <Banner
            tone="warning"
            icon={TriangleAlert}
            title={t('roundedFloats.title')}
            message={t('roundedFloats.message')}
          />
        )}
        <Section label={t('preview')}>
          <ExportPreview {...selection} />
        </Section>
      </Sheet>
      {formulaText !== null && (
        <FormulaSheet
          cellText={formulaText}
          onAnswer={(formulaHandling) => startExport({ ...selection, formulaHandling })}
          onClose={cancelExport}
        />
      )}
    </>
  );
}
