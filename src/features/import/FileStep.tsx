import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import Table2 from 'lucide-react-native/icons/table-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Catalog } from '../../engines/sql/catalog/Catalog';
import { useFormatters } from '../../i18n/useFormatters';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ErrorBanner } from '../../ui/ErrorBanner';
import { Message } from '../../ui/Message';
import { PickerRow } from '../../ui/PickerRow';
import { ScrollArea } from '../../ui/ScrollArea';
import { Section } from '../../ui/Section';
import { MAX_IMPORT_BYTE_COUNT } from './pickImportFile';
import type { ImportFileState } from './useImportFile';
import { WizardFrame } from './WizardFrame';

export interface FileStepProps {
  catalog: Catalog;
  tableName: string | null;
  onTableChange: (tableName: string | null) => void;
  fileState: ImportFileState;
  /** Set, with `fileCard`, once a file has been picked. */
  onContinue?: () => void;
  fileCard?: ReactNode;
}

export function FileStep({
  catalog,
  tableName,
  onTableChange,
  fileState,
  onContinue,
  fileCard,
}: FileStepProps): ReactNode {
  const { t } = useTranslation('import');
  const { formatByteCount } = useFormatters();
  const tableOptions = [
    { value: null, label: t('file.newTable'), icon: Plus },
    ...catalog.tables
      .filter(({ kind }) => kind === 'table')
      .map(({ name }) => ({ value: name, label: name, icon: Table2 })),
  ];

  return (
    <WizardFrame
      step="file"
      tableName={tableName}
      footer={
        <>
          <Button
            label={t(onContinue ? 'file.chooseAnother' : 'file.choose')}
            variant={onContinue ? 'secondary' : 'primary'}
            isLoading={fileState.isPicking}
            onPress={fileState.pickFile}
          />
          {onContinue && <Button label={t('continue')} isDisabled={fileState.isPicking} onPress={onContinue} />}
        </>
      }
    >
      <ScrollArea>
        {fileCard ?? (
          <View style={styles.introduction}>
            <Message
              icon={FileUp}
              title={t('file.title')}
              message={t('file.message', { size: formatByteCount(MAX_IMPORT_BYTE_COUNT) })}
            />
          </View>
        )}
        {fileState.error !== null && <ErrorBanner title={t('file.failed')} error={fileState.error} />}
        <Section label={t('file.destination')}>
          <Card>
            <PickerRow<string | null>
              icon={Table2}
              label={t('file.table')}
              options={tableOptions}
              value={tableName}
              onSelect={onTableChange}
            />
          </Card>
        </Section>
      </ScrollArea>
    </WizardFrame>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingTop: 24, paddingBottom: 8 },
});
