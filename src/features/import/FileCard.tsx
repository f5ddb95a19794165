import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { DELIMITER_KEYS } from './csvOptionLabels';
import type { ImportFile } from './pickImportFile';
import type { CsvAnalysis } from './useCsvAnalysis';

export function FileCard({
  file,
  analysis: { options, summary },
}: {
  file: ImportFile;
  analysis: CsvAnalysis;
}): ReactNode {
  const { t } = useTranslation('import');
  const { formatByteCount } = useFormatters();
  const facts = [
    summary && t('rows', { count: summary.rowCount }),
    t(DELIMITER_KEYS[options.delimiter]),
    options.encoding,
    formatByteCount(file.byteCount),
  ];
  return (
    <Card>
      <ListRow
        leading={<IconTile icon={FileSpreadsheet} tone="success" size={40} />}
        title={file.name}
        titleVariant="bodyStrong"
        subtitle={facts.filter(Boolean).join(' · ')}
      />
    </Card>
  );
}
