import FileX from 'lucide-react-native/icons/file-x';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { hasErrorCode } from '../../errors/hasErrorCode';
import type { CsvPreview } from '../../formats/csv/readCsvPreview';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { SectionHeader } from '../../ui/Section';
import { SkeletonList } from '../../ui/Skeleton';
import { createStyles } from '../../ui/theme/createStyles';
import { RADIUS, READABLE_COLUMN, SCREEN_MARGIN } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { ResultGrid } from '../data-grid/grid/ResultGrid';
import { RowProgress } from '../export/RowProgress';
import { CsvOptionChips, type PickedOptionName } from './CsvOptionChips';
import type { CsvAnalysis } from './useCsvAnalysis';
import { WizardFrame } from './WizardFrame';

/** In a window shorter than this at the default text size, the file card and wrapped chips would crowd out the rows. */
const COMPACT_WINDOW_HEIGHT = 600;
const CENTERED_COLUMN = {
  ...READABLE_COLUMN,
  paddingHorizontal: SCREEN_MARGIN,
} as const;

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
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT * useTheme().fontScale;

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
      <View style={styles.options}>
        {!isCompact && fileCard}
        <CsvOptionChips
          options={options}
          shouldWrap={!isCompact}
          onChange={onOptionsChange}
          openPickerName={openPickerName}
          onOpenPickerChange={setOpenPickerName}
        />
      </View>
      {renderBody()}
    </WizardFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  options: { ...CENTERED_COLUMN, gap: 10, paddingVertical: 4 },
  body: { ...CENTERED_COLUMN, flex: 1, overflow: 'hidden', paddingTop: 4, paddingBottom: 12 },
  grid: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: colors.surface },
}));
