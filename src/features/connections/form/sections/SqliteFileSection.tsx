import { useQuery } from '@tanstack/react-query';
import Database from 'lucide-react-native/icons/database';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useFormatters } from '../../../../i18n/useFormatters';
import { useServices } from '../../../../services/ServicesContext';
import { Card } from '../../../../ui/Card';
import { ListRow } from '../../../../ui/ListRow';
import { RowError } from '../../../../ui/RowError';
import { Section } from '../../../../ui/Section';
import { SEPARATOR_INSET } from '../../../../ui/Separator';
import { TextPromptSheet } from '../../../../ui/TextPromptSheet';
import { useTheme } from '../../../../ui/theme/ThemeProvider';
import { shareSqliteFile, stageNewSqliteFile, stagePickedSqliteFile } from '../../sqlite/sqliteFiles';
import { getSqliteFileName, getSqliteLocation, isStagedPath } from '../../sqlite/sqlitePaths';
import { useProfileContext } from '../../useProfileContext';
import { useTask } from '../../useTask';
import { useProfileField } from '../useProfileField';

function FileRow({ sqlitePath }: { sqlitePath: string }): ReactNode {
  const { files } = useServices();
  const { formatByteCount } = useFormatters();
  const { data: byteCount = null } = useQuery({
    queryKey: ['sqliteFileSize', sqlitePath],
    queryFn: () => files.getSize(getSqliteLocation(sqlitePath)),
    gcTime: 0,
  });
  const size = byteCount === null ? undefined : formatByteCount(byteCount);
  return <ListRow icon={Database} iconColor="textMuted" title={getSqliteFileName(sqlitePath)} value={size} />;
}

/** A saved file is the only copy of its data, so it can be shared but not replaced. */
export function SqliteFileSection(): ReactNode {
  const { t } = useTranslation(['connections', 'shared']);
  const { colors } = useTheme();
  const context = useProfileContext();
  const sqlitePath = useProfileField('sqlitePath');
  const { runTask, isRunning, errorText } = useTask();
  const [isNamingFile, setIsNamingFile] = useState(false);
  const savedPath = sqlitePath.value !== null && !isStagedPath(sqlitePath.value) ? sqlitePath.value : null;

  async function pickFile(): Promise<void> {
    const stagedPath = await stagePickedSqliteFile(context);
    if (stagedPath !== null) sqlitePath.setValue(stagedPath);
  }

  async function createFile(name: string): Promise<void> {
    sqlitePath.setValue(await stageNewSqliteFile(context, name.trim()));
  }

  const fileAction = savedPath
    ? {
        icon: Share,
        title: t('actions.shareDatabase'),
        onPress: () => runTask(() => shareSqliteFile(context, savedPath)),
      }
    : { icon: FolderOpen, title: t('files.choose'), onPress: () => runTask(pickFile) };

  return (
    <Section label={t('editor.sections.file')} footer={savedPath ? t('files.savedNote') : t('files.copyNote')}>
      <Card separatorInset={SEPARATOR_INSET.icon}>
        {sqlitePath.value !== null && <FileRow sqlitePath={sqlitePath.value} />}
        <>
          <ListRow
            {...fileAction}
            titleColor="accent"
            isDisabled={isRunning}
            trailing={
              isRunning && (
                <ActivityIndicator accessible accessibilityLabel={t('shared:loading')} color={colors.accent} />
              )
            }
          />
          <RowError message={errorText ?? sqlitePath.errorText} />
        </>
        {!savedPath && (
          <ListRow
            icon={FilePlus}
            title={t('files.create')}
            titleColor="accent"
            isDisabled={isRunning}
            onPress={() => setIsNamingFile(true)}
          />
        )}
      </Card>
      {isNamingFile && (
        <TextPromptSheet
          title={t('files.create')}
          label={t('files.fileName')}
          placeholder="notes.sqlite"
          submitLabel={t('files.createLabel')}
          onSubmit={(name) => runTask(() => createFile(name))}
          onClose={() => setIsNamingFile(false)}
        />
      )}
    </Section>
  );
}
