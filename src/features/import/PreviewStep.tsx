import FileX from 'lucide-react-native/icons/file-x';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasErrorCode } from '../../errors/hasErrorCode';
import type { CsvPreview } from '../../formats/csv/summarizeCsv';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { ScrollArea } from '../../ui/ScrollArea';
import { SectionHeader } from '../../ui/Section';
import { SkeletonList } from '../../ui/Skeleton';
import { createStyles } from '../../ui/theme/createStyles';
import { RADIUS, SCREEN_MARGIN } from '../../ui/theme/metrics';
import { ResultGrid } from '../data-grid/grid/ResultGrid';
import { RowProgress } from '../export/RowProgress';
import { CsvOptionChips, type PickedOptionName } from './CsvOptionChips';
import type { CsvAnalysis } from './useCsvAnalysis';
import { WizardFrame } from './WizardFrame';

interface PreviewStepProps {
  tableName: string | null;
  fileCard: ReactNode;
  analysis: CsvAnalysis;
  onOptionsChange: CsvAnalysis['changeOptions'];
  onBack: () => void;
  onContinue: () => void;
}

function PreviewGrid({ preview }: { preview: CsvPreview }): ReactNode {
  const { t } = useTranslation('import');
  const styles = useStyles();
  const { columns, rows } = useMemo(() => {
    // Fields beyond the header are shown too, because they reveal a wrong delimiter or title row count.
    const columnCount = Math.max(preview.headers.length, ...preview.rows.map((row) => row.length));
    const indexes = Array.from({ length: columnCount }, (_, index) => index);
    return {
      columns: indexes.map((index) => ({
        name: preview.headers[index] ?? t('columnNumber', { number: index + 1 }),
        typeName: '',
      })),
      rows: preview.rows.map((row) => indexes.map((index) => row[index] ?? null)),
    };
  }, [preview, t]);

  if (rows.length === 0)
    return <EmptyState icon={FileX} title={t('preview.emptyTitle')} message={t('preview.emptyMessage')} />;
  return (
    <View style={styles.body}>
      <SectionHeader label={t('preview.firstRows', { count: rows.length })} />
      <View style={styles.grid}>
        <ResultGrid columns={columns} rows={rows} />
      </View>
    </View>
  );
}

export function PreviewStep({
  tableName,
  fileCard,
  analysis,
  onOptionsChange,
  onBack,
  onContinue,
}: PreviewStepProps): ReactNode {
  const { t } = useTranslation('import');
  const styles = useStyles();
  const [openPickerName, setOpenPickerName] = useState<PickedOptionName | null>(null);
  const { options, preview, summary, readRowCount, error } = analysis;

  const footer = hasErrorCode(error, 'csvUndecodable') ? (
    <Button label={t('preview.chooseEncoding')} onPress={() => setOpenPickerName('encoding')} />
  ) : (
    <>
      {!summary && !error && (
        <RowProgress label={t('preview.progress', { count: readRowCount })} rowCount={readRowCount} />
      )}
      <Button label={t('continue')} isDisabled={!summary?.rowCount} onPress={onContinue} />
    </>
  );

  function renderBody(): ReactNode {
    if (error) return <ErrorState title={t('preview.unreadable')} error={error} />;
    if (preview) return <PreviewGrid preview={preview} />;
    return (
      <View style={styles.body}>
        <SkeletonList />
      </View>
    );
  }

  return (
    <WizardFrame step="preview" tableName={tableName} onBack={onBack} footer={footer}>
      <ScrollArea style={styles.options} contentContainerStyle={styles.optionsContent}>
        {fileCard}
        <CsvOptionChips
          options={options}
          onChange={onOptionsChange}
          openPickerName={openPickerName}
          onOpenPickerChange={setOpenPickerName}
        />
      </ScrollArea>
      {renderBody()}
    </WizardFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  options: { flexGrow: 0, flexShrink: 0, maxHeight: '40%' },
  optionsContent: { paddingBottom: 14 },
  body: { flex: 1, overflow: 'hidden', paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
  grid: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: colors.surface },
}));
