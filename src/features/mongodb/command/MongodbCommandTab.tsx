import { useIsFocused } from '@react-navigation/native';
import { useQueries, useQuery } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatJson, isValidJson } from '../../../encoding/formatJson';
import type { CommandRisk } from '../../../engines/mongodb/command/findCommandRisk';
import { getCommandCompletions } from '../../../engines/mongodb/command/getCommandCompletions';
import { DEFAULT_DATABASE_NAME } from '../../../engines/mongodb/command/getCommandDatabaseName';
import { isReadOnlyCommandText } from '../../../engines/mongodb/command/isReadOnlyCommand';
import { listCommandTemplates } from '../../../engines/mongodb/command/listCommandTemplates';
import { maskCommandPasswords } from '../../../engines/mongodb/command/maskCommandPasswords';
import type { CommandResult } from '../../../engines/mongodb/MongodbExecutor';
import { Card } from '../../../ui/Card';
import { highlightJson } from '../../data-grid/viewers/highlightJson';
import type { EditorFamily } from '../../query-editor/EditorFamily';
import { EditorTab } from '../../query-editor/EditorTab';
import { QueryPreview } from '../../query-editor/library/QueryPreview';
import { QueryRunner } from '../../query-editor/run/QueryRunner';
import { DatabaseChip } from '../../workspace/DatabaseChip';
import { useConfirmWrite } from '../../workspace/useConfirmWrite';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import { getCollectionsQuery, getFieldSampleQuery } from '../catalogQueries';
import { JSON_LANGUAGE } from '../jsonEditing';
import { useMongodbScope } from '../useMongodbScope';
import { useRefresh } from '../useRefresh';
import { CommandOutputView } from './CommandOutputView';
import { prepareCommandRun } from './prepareCommandRun';

const SYMBOLS = Array.from('{}":,[]$_.-');
const PLACEHOLDER = '{"ping": 1}';

export function MongodbCommandTab(): ReactNode {
  const { t } = useTranslation(['mongodb', 'editor', 'workspace']);
  const scope = useMongodbScope();
  const { objectName } = useWorkspace();
  const confirmWrite = useConfirmWrite();
  const { refreshDatabase } = useRefresh();
  const [runner] = useState(() => new QueryRunner<CommandResult>());
  const { data: collections = [] } = useQuery(getCollectionsQuery(scope));
  const enabled = useIsFocused();
  const selectedCollections = collections.filter(({ name }) => name === objectName);
  const [sample] = useQueries({
    queries: selectedCollections.map((collection) => ({ ...getFieldSampleQuery(scope, collection), enabled })),
  });
  const names = {
    collectionNames: collections.map(({ name }) => name),
    fieldPaths: sample?.data?.fields.map(({ path }) => path) ?? [],
  };

  function confirmRisk(text: string, risk: CommandRisk, databaseName: string): Promise<boolean> {
    return confirmWrite({
      icon: TriangleAlert,
      title: t('command.riskTitle', { databaseName }),
      message: t(`command.risks.${risk}`),
      confirmLabel: t('editor:risk.confirm'),
      content: (
        <Card isPadded>
          <QueryPreview text={text} lineCount={4} highlightText={highlightJson} />
        </Card>
      ),
    });
  }

  const family: EditorFamily<CommandResult> = {
    editorLabel: t('command.editor'),
    placeholder: PLACEHOLDER,
    language: JSON_LANGUAGE,
    symbols: SYMBOLS,
    templates: listCommandTemplates(objectName ?? collections[0]?.name)
      .filter(({ text }) => !scope.session.isReadOnly || isReadOnlyCommandText(text))
      .map(({ commandName, collectionName, text }) => ({
        title: t(`command.templates.${commandName}`, { name: collectionName }),
        text,
      })),
    getCompletions: (text, cursorIndex) => getCommandCompletions(text, cursorIndex, names),
    maskSecrets: maskCommandPasswords,
    highlightText: highlightJson,
    formatText: async (text) => (isValidJson(text) ? formatJson(text) : text),
    OutputView: CommandOutputView,
    prepareRun: (text) =>
      prepareCommandRun(text, {
        ...scope,
        confirmRisk: (risk, databaseName) => confirmRisk(text, risk, databaseName),
        onDatabaseChanged: () => void refreshDatabase(),
      }),
  };

  return (
    <EditorTab
      title={t('workspace:tabs.Command')}
      family={family}
      runner={runner}
      toolbarControl={<DatabaseChip databaseName={scope.databaseName || DEFAULT_DATABASE_NAME} />}
    />
  );
}
