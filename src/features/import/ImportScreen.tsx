import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { WorkspaceScreenProps } from '../../navigation/routes';
import { ErrorState } from '../../ui/ErrorState';
import { ScrollArea } from '../../ui/ScrollArea';
import { SkeletonList } from '../../ui/Skeleton';
import { useCatalog } from '../data-grid/catalogQuery';
import { FileStep } from './FileStep';
import { ImportWizard } from './ImportWizard';
import { useImportFile } from './useImportFile';
import { WizardFrame } from './WizardFrame';

export function ImportScreen({ route }: WorkspaceScreenProps<'Import'>): ReactNode {
  const { t } = useTranslation('import');
  const { data: catalog, error, refetch } = useCatalog();
  const fileState = useImportFile();
  const [tableName, setTableName] = useState(route.params.tableName ?? null);
  const { file } = fileState;

  // Values are checked against the catalog's column types, which another client may have changed.
  useEffect(() => void refetch(), [refetch]);

  if (!catalog) {
    return (
      <WizardFrame step="file" tableName={tableName}>
        {error ? (
          <ErrorState title={t('catalogFailed')} error={error} onRetry={() => refetch()} />
        ) : (
          <ScrollArea>
            <SkeletonList rowCount={2} />
          </ScrollArea>
        )}
      </WizardFrame>
    );
  }
  const fileStepProps = { catalog, tableName, fileState, onTableChange: setTableName };
  return file ? (
    <ImportWizard key={file.location.path} file={file} {...fileStepProps} />
  ) : (
    <FileStep {...fileStepProps} />
  );
}
